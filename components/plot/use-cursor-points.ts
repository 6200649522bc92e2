import { useMemo } from 'react';
import { useCursor } from '@/contexts/plot';
import { pointAt, type Curve } from '@/lib/plot/curves/trace';
import type { Point } from '@/lib/plot/view/viewport';

/** The cursor's point on each curve; none while it is hidden. */
export function useCursorPoints(curves: readonly Curve[]): Point[] {
  const { row } = useCursor();
  return useMemo(() => (row === null ? [] : curves.map((curve) => pointAt(curve, row))), [row, curves]);
}
