import { rowAtOrBefore } from '../../solver/trajectory';
import { LEAF_STEPS, middleOf, pointAt, WHOLE_RUN, type Curve, type Track } from './track';
import { fractionOf, toPixels, type Axis, type Frame, type Point } from '../view/viewport';

export function rowNearestX(xs: Float64Array, x: number): number {
  const row = rowAtOrBefore(xs, x);
  return Math.abs(xs[row + 1] - x) < Math.abs(xs[row] - x) ? row + 1 : row;
}

interface Stretch {
  span: number;
  first: number;
  last: number;
}

/** How far a span lies from a place on an axis, both as fractions of that axis. */
function gap({ values, spans }: Track, axis: Axis, place: number, { span, first, last }: Stretch): number {
  const low = spans ? spans.lows[span] : Math.min(values[first], values[last]);
  const high = spans ? spans.highs[span] : Math.max(values[first], values[last]);
  return Math.max(0, fractionOf(axis, low) - place, place - fractionOf(axis, high));
}

/** Rows closer than this to the best so far, in pixels, are not worth searching for. */
const CLOSE_ENOUGH = 0.25;

/** The row of the computed point that is drawn nearest to a pixel, or null if no point can be drawn. */
export function nearestRow(curves: readonly Curve[], frame: Frame, target: Point): number | null {
  const { view, width, height } = frame;
  let best: number | null = null;
  let bestDistance = Infinity;

  function distanceToBox({ across, up }: Curve, stretch: Stretch): number {
    return Math.hypot(
      gap(across, view.x, target.x / width, stretch) * width,
      gap(up, view.y, 1 - target.y / height, stretch) * height,
    );
  }

  function search(curve: Curve, { span, first, last }: Stretch): void {
    if (last - first <= LEAF_STEPS) {
      for (let row = first; row <= last; row++) {
        const { x, y } = toPixels(frame, pointAt(curve, row));
        const distance = Math.hypot(x - target.x, y - target.y);
        if (distance < bestDistance) [best, bestDistance] = [row, distance];
      }
      return;
    }
    const middle = middleOf(first, last);
    const halves = [
      { span: 2 * span, first, last: middle },
      { span: 2 * span + 1, first: middle, last },
    ].map((half) => ({ half, distance: distanceToBox(curve, half) }));
    if (halves[1].distance < halves[0].distance) halves.reverse();
    for (const { half, distance } of halves) if (distance < bestDistance - CLOSE_ENOUGH) search(curve, half);
  }

  for (const curve of curves) search(curve, { span: WHOLE_RUN, first: 0, last: curve.up.values.length - 1 });
  return best;
}

/** The x of that point, for curves whose rows lie at `xs`. */
export function nearestX(
  xs: Float64Array,
  curves: readonly Curve[],
  frame: Frame,
  target: Point,
): number | null {
  const row = nearestRow(curves, frame, target);
  return row === null ? null : xs[row];
}

/** How far an orbit may lead away from the finger, in pixels, before the cursor gives up following it. */
const DETOUR = 12;

/** The x to which a drag carries a cursor that is at `from`. It slides along the orbit, and so stays on its own lap. */
export function draggedX(xs: Float64Array, curve: Curve, frame: Frame, target: Point, from: number): number {
  const pixelOf = (row: number): Point => toPixels(frame, pointAt(curve, row));
  const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
  const first = rowNearestX(xs, from);
  const start = pixelOf(first);
  let best = { row: first, distance: apart(start, target) };
  // Half a circle is the longest way round that the finger can mean.
  const longest = (Math.PI / 2) * best.distance + DETOUR;
  for (const direction of [1, -1]) {
    let [before, nearest, way] = [start, apart(start, target), 0];
    for (let row = first + direction; row >= 0 && row < xs.length && way <= longest; row += direction) {
      const pixel = pixelOf(row);
      const distance = apart(pixel, target);
      if (!(distance <= nearest + DETOUR)) break;
      if (distance < best.distance) best = { row, distance };
      [way, before, nearest] = [way + apart(pixel, before), pixel, Math.min(nearest, distance)];
    }
  }
  return xs[best.row];
}
