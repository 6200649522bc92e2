import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { plot, space } from '@/lib/theme';
import { Callout } from './callout';
import { centred, Pinned } from '../pinned';
import { Text } from '../../ui/text';
import { EquilibriumGlyph } from './equilibrium-glyph';

export function EquilibriumMark({ at, shape, spoken }: MarkOf<'equilibrium'>): ReactNode {
  return (
    <Pinned
      testID="equilibrium"
      accessible
      role="img"
      aria-label={spoken}
      {...at}
      style={centred(plot.glyph)}
    >
      <EquilibriumGlyph kind={shape} />
    </Pinned>
  );
}

export function EquilibriumCallout({ about, shape, title, figures, spoken }: MarkOf<'card'>): ReactNode {
  return (
    <Callout testID="equilibrium-info" about={about} spoken={spoken}>
      <View style={styles.heading}>
        <EquilibriumGlyph kind={shape} />
        <Text variant="label" style={styles.kind}>
          {title}
        </Text>
      </View>
      <Text variant="figure">{figures.join('\n')}</Text>
    </Callout>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  kind: { flexShrink: 1 },
});
