import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/contexts/theme';
import type { Paint } from '@/lib/plot/scenes/scene';
import { plot, radius } from '@/lib/theme';
import { usePaint } from './use-paint';

/** A dot of a colour; a ring for what is hidden. */
export function Swatch({ paint, isHollow }: { paint: Paint; isHollow?: boolean }): ReactNode {
  const colors = useColors();
  const color = usePaint(paint);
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
