import { memo, useMemo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { arrowHeads, arrowsAlong } from '@/lib/plot/curves/arrows';
import { pathOf } from '@/lib/plot/curves/path';
import { trace, type Curve } from '@/lib/plot/curves/trace';
import { Line } from '../../plot/line';
import { useDrawing } from '../../plot/surface-context';

/** `direction` is −1 for a curve whose rows run against increasing x. */
export type DirectedCurve = Curve & { direction: number };

interface Props {
  testID: string;
  curves: DirectedCurve[];
  color: string;
  width: number;
}

export const OrbitPicture = memo(function OrbitPicture({ testID, curves, color, width }: Props): ReactNode {
  const { frame, resting } = useDrawing();
  const atRest = useMemo(() => trace(curves, resting), [curves, resting]);
  const arrows = useMemo(
    () =>
      arrowsAlong(
        atRest.map((strokes, k) => ({ strokes, direction: curves[k].direction })),
        resting,
      ),
    [atRest, curves, resting],
  );
  return (
    <>
      <Line
        testID={testID}
        strokes={(frame === resting ? atRest : trace(curves, frame)).flat()}
        color={color}
        width={width}
      />
      <Path testID={`arrows-${testID}`} d={pathOf(arrowHeads(arrows, frame))} fill={color} />
    </>
  );
});
