import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Key } from '@/lib/plot/scenes/scene';
import { size, space, TIGHT_FONT_SCALE } from '@/lib/theme';
import { KeyLine } from '../../plot/key-line';
import { Text } from '../../ui/text';

/** What the lines stand for, two to a column, as they come in pairs and have little room beside the pickers. */
export function PairedKeys({ keys }: { keys: Key[] }): ReactNode {
  const pairs = keys.flatMap((_, k) => (k % 2 === 0 ? [keys.slice(k, k + 2)] : []));
  return (
    <ScrollView
      testID="plot-key"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.window}
      contentContainerStyle={styles.row}
    >
      {pairs.map((pair) => (
        <View key={pair[0].label}>
          {pair.map(({ label, style }) => (
            <View key={label} style={styles.key}>
              <KeyLine look={style} />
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
  window: { flex: 1, height: size.target },
  row: { alignItems: 'center', gap: space.xs, paddingLeft: space.hair },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
});
