import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PlotState } from '@/contexts/plot';
import { formatSpan } from '@/lib/format';
import type { GraphChoices, GraphScene } from '@/lib/plot/scenes/graph';
import { valueAt } from '@/lib/plot/view/viewport';
import { space } from '@/lib/theme';
import { KeyLine } from '../../plot/key-line';
import { Swatch } from '../../plot/swatch';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';

interface Props extends Pick<PlotState<GraphChoices>, 'choices' | 'choose'> {
  variables: string[];
  scene: GraphScene;
}

/** A switch for each variable, and a key to the other lines. It keeps to one row, and scrolls. */
export function Legend({ variables, scene: { keys, ownAxes }, choices, choose }: Props): ReactNode {
  const toggle = (variable: number): void =>
    choose(({ hidden }) => ({
      hidden: hidden.includes(variable) ? hidden.filter((i) => i !== variable) : [...hidden, variable],
    }));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {variables.map((name, i) => (
        <Chip
          key={name}
          testID={`legend-${i}`}
          role="switch"
          label={ownAxes ? `${name}: ${formatSpan(valueAt(ownAxes[i], 0), valueAt(ownAxes[i], 1))}` : name}
          isOn={!choices.hidden.includes(i)}
          onPress={() => toggle(i)}
        >
          <Swatch paint={i} isHollow={choices.hidden.includes(i)} />
        </Chip>
      ))}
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
  row: { alignItems: 'center', gap: space.xs, paddingLeft: space.l, paddingRight: space.s },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
