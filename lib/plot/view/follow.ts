import {
  finestRadius,
  fractionOf,
  withEqualScales,
  type Axis,
  type Frame,
  type Point,
  type View,
} from './viewport';

/** How far past the axis's ends a value lies, in lengths of the axis. A value that cannot be plotted is never past. */
function excess(axis: Axis, value: number): number {
  return Number.isFinite(value) ? Math.max(0, Math.abs(fractionOf(axis, value) - 1 / 2) - 1 / 2) : 0;
}

function axisShowing(axis: Axis, value: number): Axis {
  if (excess(axis, value) === 0) return axis;
  const centred = { ...axis, centre: value };
  return { ...centred, radius: Math.max(axis.radius, finestRadius(centred)) };
}

/** The view panned to show the nearest of `points`, and centred on it along each axis that moves; null if one shows. */
export function viewShowing(frame: Frame, points: Point[], equalScales: boolean): View | null {
  const { x, y } = frame.view;
  const plotted = points.filter((point) => Number.isFinite(point.y));
  const distanceTo = (point: Point): number => excess(x, point.x) + excess(y, point.y);
  const [nearest] = [...(plotted.length > 0 ? plotted : points)].sort(
    (a, b) => distanceTo(a) - distanceTo(b),
  );
  if (!nearest || distanceTo(nearest) === 0) return null;
  const view = { x: axisShowing(x, nearest.x), y: axisShowing(y, nearest.y) };
  return equalScales ? withEqualScales({ ...frame, view }) : view;
}
