import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/contexts/theme';
import { size } from '@/lib/theme';
import { Summary } from './summary';

interface Props extends PropsWithChildren {
  choices?: ReactNode;
  controls?: ReactNode;
}

/** Gives a view all the free space: the summary and its controls stand above and below it, or beside it in landscape. */
export function ViewLayout({ choices, controls, children }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View
      style={[styles.layout, isLandscape && styles.beside, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      <View style={isLandscape ? styles.side : styles.top}>
        <ScrollView persistentScrollbar style={isLandscape ? styles.view : styles.shrinking}>
          <Summary />
          {choices}
        </ScrollView>
        {isLandscape && controls}
      </View>
      <View style={[styles.view, !isLandscape && styles.roomy]}>{children}</View>
      {!isLandscape && controls}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.surface },
  beside: { flexDirection: 'row' },
  top: { flexShrink: 1 },
  shrinking: { flexGrow: 0 },
  side: { width: size.sidePanel },
  view: { flex: 1 },
  roomy: { minHeight: size.leastView },
}));
