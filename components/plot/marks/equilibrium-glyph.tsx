import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/contexts/theme';
import type { Kind } from '@/lib/phase/zeros/classify';
import { plot } from '@/lib/theme';

const SQUARE = 'M-4.5 -4.5h9v9h-9z';
const DISC = 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z';
const DIAMOND = 'M0 -6L6 0L0 6L-6 0z';
const CROSS = 'M-5 -5L5 5M-5 5L5 -5';

/** Stable kinds are filled and unstable ones hollow; nodes are square and spirals round. */
const SHAPES: Record<Kind, string> = {
  saddle: CROSS,
  saddleFocus: CROSS,
  stableNode: SQUARE,
  unstableNode: SQUARE,
  stableSpiral: DISC,
  unstableSpiral: DISC,
  centre: DISC,
  degenerate: DIAMOND,
  line: 'M-6 0H6',
};

export const EquilibriumGlyph = memo(function EquilibriumGlyph({
  kind,
  side = plot.glyph,
}: {
  kind: Kind;
  side?: number;
}): ReactNode {
  const colors = useColors();
  const ink = colors.equilibrium;
  return (
    <Svg width={side} height={side} viewBox="-9 -9 18 18">
      <Path
        d={SHAPES[kind]}
        stroke={colors.surface}
        strokeWidth={2 * plot.curve + plot.hairline}
        strokeLinecap="round"
      />
      <Path
        d={SHAPES[kind]}
        stroke={ink}
        strokeWidth={plot.curve}
        strokeLinecap="round"
        fill={kind.startsWith('stable') ? ink : colors.surface}
      />
      {kind === 'centre' && <Circle r={plot.nullcline} fill={ink} />}
    </Svg>
  );
});
