import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import type { Result } from '@/contexts/run';
import { filledLines } from '@/lib/problem/lines';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

interface Props {
  result: Result;
  viewSwitch: ReactNode;
  share: ReactNode;
}

/** The problem's title, or its first equation. The view switch stands below it, or beside it in landscape. */
export function TitleBar({ result: { title, problem }, viewSwitch, share }: Props): ReactNode {
  const t = useTranslate();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={styles.rest}>
      <View style={styles.row}>
        <Button
          testID="back"
          kind="onBoard"
          iconOnly
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => router.dismissTo('/')}
        />
        <Text
          testID="results-title"
          role="heading"
          variant={title ? 'heading' : 'answer'}
          tone="onBoard"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          style={styles.rest}
        >
          {title || filledLines(problem.equations)[0]?.text.trim()}
        </Text>
        {isLandscape && <View style={styles.beside}>{viewSwitch}</View>}
        {share}
      </View>
      {!isLandscape && <View style={styles.below}>{viewSwitch}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  rest: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  beside: { flexDirection: 'row', width: size.sidePanel },
  below: { flexDirection: 'row', paddingHorizontal: space.m, paddingBottom: space.xs },
});
