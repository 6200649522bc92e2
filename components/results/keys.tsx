import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Key } from '@/lib/plot/scenes/scene';
import { size, space } from '@/lib/theme';
import { KeyLine } from '../plot/key-line';
import { Text } from '../ui/text';

/** What a plot's lines stand for, after any switches. It keeps to one row, and scrolls. */
export function Keys({ keys, children }: PropsWithChildren<{ keys: Key[] }>): ReactNode {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {children}
      {keys.map(({ label, style }) => (
        <View key={label} testID="legend-key" style={styles.key}>
          <KeyLine look={style} />
          <Text variant="note" tone="quiet">
            {label}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
