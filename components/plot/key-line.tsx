import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Style } from '@/lib/plot/scenes/scene';
import { plot } from '@/lib/theme';
import { Line } from './line';

/** A short piece of a line, for a legend. */
export function KeyLine({ look }: { look: Style }): ReactNode {
  return (
    <Svg aria-hidden width={plot.keyLine} height={plot.swatch}>
      <Line path={`M${plot.curve} ${plot.swatch / 2}H${plot.keyLine - plot.curve}`} look={look} />
    </Svg>
  );
}
