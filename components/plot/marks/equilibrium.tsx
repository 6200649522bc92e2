import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/contexts/theme';
import type { MarkOf } from '@/lib/plot/scenes/scene';
import { plot, radius, space } from '@/lib/theme';
import { Callout } from './callout';
import { centred, Pinned } from '../pinned';
import { Text } from '../../ui/text';
import { EquilibriumGlyph } from './equilibrium-glyph';

export function EquilibriumMark({ at, shape, side, spoken }: MarkOf<'equilibrium'>): ReactNode {
  return (
    <Pinned testID="equilibrium" accessible role="img" aria-label={spoken} {...at} style={centred(side)}>
      <EquilibriumGlyph kind={shape} side={side} />
    </Pinned>
  );
}

/** The card, and a ring round the mark that it tells of. */
export function EquilibriumCallout({ about, shape, title, figures, spoken }: MarkOf<'card'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Pinned testID="chosen-equilibrium" {...about} style={styles.ring} />
      <Callout testID="equilibrium-info" about={about} spoken={spoken}>
        <View style={styles.heading}>
          <EquilibriumGlyph kind={shape} />
          <Text variant="label" style={styles.kind}>
            {title}
          </Text>
        </View>
        <Text variant="figure">{figures.join('\n')}</Text>
      </Callout>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    ...centred(plot.glyph + space.m),
    borderRadius: radius.pill,
    borderWidth: plot.curve,
    borderColor: colors.ink,
    backgroundColor: colors.chalkWash,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  kind: { flexShrink: 1 },
}));
