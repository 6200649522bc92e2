import { pointAt, type Curve } from './trace';
import { toPixels, type Frame, type Point } from '../view/viewport';

/** The last row whose x is not past `x`, in the run's direction; the first row if all are. */
export function rowAtOrBefore(xs: Float64Array, x: number): number {
  const direction = xs[xs.length - 1] < xs[0] ? -1 : 1;
  let low = 0;
  let high = xs.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (direction * xs[middle] <= direction * x) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function rowNearestX(xs: Float64Array, x: number): number {
  const row = rowAtOrBefore(xs, x);
  return Math.abs(xs[row + 1] - x) < Math.abs(xs[row] - x) ? row + 1 : row;
}

/** How far `at` lies outside the range of two ends widened by `slack`. Unknown ends give 0. */
function gap(at: number, end: number, otherEnd: number, slack: number): number {
  return Math.max(0, Math.min(end, otherEnd) - slack - at, at - Math.max(end, otherEnd) - slack) || 0;
}

/** Rows closer than this to the best so far, in pixels, are not worth searching for. */
const CLOSE_ENOUGH = 0.25;

/** The row of the computed point that is drawn nearest to a pixel, or null if no point can be drawn. */
export function nearestRow(curves: readonly Curve[], frame: Frame, target: Point): number | null {
  let best: number | null = null;
  let bestDistance = Infinity;

  for (const curve of curves) {
    const { across, up } = curve;
    const consider = (row: number): Point => {
      const point = toPixels(frame, pointAt(curve, row));
      const distance = Math.hypot(point.x - target.x, point.y - target.y);
      if (distance < bestDistance) [best, bestDistance] = [row, distance];
      return point;
    };
    const leastDistance = (a: number, b: number, start: Point, end: Point): number => {
      if (b - a <= 1) return Infinity;
      const middle = (a + b) >> 1;
      const slackX = ((across.stray?.[middle] ?? 0) / frame.view.x.radius) * (frame.width / 2);
      const slackY = ((up.stray?.[middle] ?? 0) / frame.view.y.radius) * (frame.height / 2);
      return Math.hypot(gap(target.x, start.x, end.x, slackX), gap(target.y, start.y, end.y, slackY));
    };
    const search = (a: number, b: number, start: Point, end: Point): void => {
      const middle = (a + b) >> 1;
      const point = consider(middle);
      const left = leastDistance(a, middle, start, point);
      const right = leastDistance(middle, b, point, end);
      if (left <= right && left < bestDistance - CLOSE_ENOUGH) search(a, middle, start, point);
      if (right < bestDistance - CLOSE_ENOUGH) search(middle, b, point, end);
      if (left > right && left < bestDistance - CLOSE_ENOUGH) search(a, middle, start, point);
    };
    const last = across.values.length - 1;
    search(0, last, consider(0), consider(last));
  }
  return best;
}
