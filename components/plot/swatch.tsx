import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { plot, radius } from '@/lib/theme';

/** A dot in a variable's colour; a ring if the variable is hidden. */
export function Swatch({ variable, isHollow }: { variable: number; isHollow?: boolean }): ReactNode {
  const colors = useColors();
  const color = colors.series[variable];
  return (
    <View
      style={{
        width: plot.swatch,
        height: plot.swatch,
        borderRadius: radius.pill,
        borderWidth: plot.curve,
        borderColor: color,
        backgroundColor: isHollow ? colors.clear : color,
      }}
    />
  );
}
