import type { ReactNode } from 'react';
import { useColors } from '@/contexts/theme';
import type { Point } from '@/lib/plot/view/viewport';
import { plot, radius } from '@/lib/theme';
import { centred, Pinned } from './pinned';

export function CursorMark({ at, color }: { at: Point; color: string }): ReactNode {
  const colors = useColors();
  return (
    <Pinned
      testID="cursor"
      x={at.x}
      y={at.y}
      style={{
        ...centred(plot.marker + plot.curve),
        borderRadius: radius.pill,
        borderWidth: plot.curve,
        borderColor: colors.ink,
        backgroundColor: color,
      }}
    />
  );
}
