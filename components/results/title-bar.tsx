import { router, useNavigation } from 'expo-router';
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

/** Returns to the editor. Going there by name renders every tab again, so that is kept for when another tab lies below. */
function useBackToEditor(): () => void {
  const navigation = useNavigation();
  return () => {
    const tabs = navigation.getState()?.routes[0].state;
    if (tabs?.routes[tabs.index ?? 0].name === 'index') router.back();
    else router.dismissTo('/');
  };
}

/** The problem's title, or its first equation. The view switch stands below it, or beside it in landscape. */
export function TitleBar({ result: { title, problem }, viewSwitch, share }: Props): ReactNode {
  const t = useTranslate();
  const back = useBackToEditor();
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
          onPress={back}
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
