import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PlotState } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { PhaseChoices } from '@/lib/plot/scenes/phase-choices';
import { space } from '@/lib/theme';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';

interface Props extends Pick<PlotState<PhaseChoices>, 'choose'>, Pick<PhaseChoices, 'axes'> {
  variables: readonly string[];
  /** Stands beside the pickers while both are closed. */
  children: ReactNode;
}

/** An open picker's variables take the other picker's place, so that the plot keeps its size and its view. */
export function AxisPickers({ variables, axes, choose, children }: Props): ReactNode {
  const t = useTranslate();
  const [openAxis, setOpenAxis] = useState<number | null>(null);

  function pick(axis: number, variable: number): void {
    setOpenAxis(null);
    const other = axes[1 - axis] === variable ? axes[axis] : axes[1 - axis];
    choose(() => ({ axes: axis === 0 ? [variable, other] : [other, variable] }));
  }

  return (
    <View style={styles.row}>
      {(openAxis === null ? [0, 1] : [openAxis]).map((axis) => (
        <View key={axis} style={styles.picker}>
          <Chip
            testID={`pick-${axis === 0 ? 'horizontal' : 'vertical'}`}
            role="button"
            label={variables[axes[axis]]}
            aria-label={t(axis === 0 ? 'phase.horizontal' : 'phase.vertical', {
              name: variables[axes[axis]],
            })}
            aria-expanded={openAxis === axis}
            isOn={openAxis === axis}
            onPress={() => setOpenAxis(openAxis === axis ? null : axis)}
          >
            <Icon name={axis === 0 ? 'arrow-right' : 'arrow-up'} scale="smallIcon" />
          </Chip>
        </View>
      ))}
      {openAxis === null ? (
        children
      ) : (
        <ScrollView
          horizontal
          persistentScrollbar
          style={styles.list}
          contentContainerStyle={styles.variables}
        >
          {variables.map((name, i) => (
            <Chip
              key={name}
              testID={`component-${i}`}
              label={name}
              isOn={axes[openAxis] === i}
              onPress={() => pick(openAxis, i)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingLeft: space.l },
  picker: { flexShrink: 1, maxWidth: '50%' },
  list: { flex: 1 },
  variables: { gap: space.xs },
});
