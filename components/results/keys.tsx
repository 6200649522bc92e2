import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Key } from '@/lib/plot/scenes/scene';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { KeyLine } from '../plot/key-line';
import { Text } from '../ui/text';

interface Props extends PropsWithChildren {
  keys: Key[];
  /** It follows other controls in its row, and needs no margin. */
  isBeside?: boolean;
}

/** What a plot's lines stand for, two to a column, after any switches. It keeps to one row, and scrolls. */
export function Keys({ keys, isBeside, children }: Props): ReactNode {
  const pairs = keys.flatMap((_, k) => (k % 2 === 0 ? [keys.slice(k, k + 2)] : []));
  return (
    <ScrollView
      testID="plot-key"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={isBeside && styles.beside}
      contentContainerStyle={[styles.row, !isBeside && styles.margin]}
    >
      {children}
      {pairs.map((pair, column) => (
        <View key={column}>
          {pair.map(({ label, style }) => (
            <View key={label} testID="legend-key" style={styles.key}>
              {style && <KeyLine look={style} />}
              <Text variant="tab" tone="quiet" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1 },
  row: { alignItems: 'center', gap: space.xs, minHeight: size.target },
  margin: { paddingLeft: space.l },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.hair, paddingLeft: space.hair },
});
