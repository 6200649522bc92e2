import { pixelsApart, type Cell } from '../cell';
import { nullVectorOf } from '../rows';
import type { Segment } from './nullclines';
import { rootFrom, type Equations, type Root } from './root';

/** Shares of the way through the cell at which the line is tried. The inner one fits no period. */
const TRIED_AT = [0, 0.381966, 1];
/** How far a try may land from the tangent: in pixels, and as a share of the piece. */
const STRAIGHT = 0.75;
export const STAYS_PUT = 0.1;

/**
 * The piece of a line of equilibria that crosses a cell, by way of a root with singular rates; null if none is found. A search that starts along the tangent
 * comes back to an isolated root, and stays put on a line.
 */
export function lineThrough(equations: Equations, root: Root, cell: Cell): Segment | null {
  const { pixel } = equations;
  const along = nullVectorOf(root.rates).map((share, j) => share * pixel[j]);
  const crossings = along.map((rate, j) =>
    [cell.lows[j], cell.highs[j]].map((end) => (end - root.at[j]) / rate),
  );
  const enters = Math.max(...crossings.map((pair) => Math.min(...pair)));
  const leaves = Math.min(...crossings.map((pair) => Math.max(...pair)));
  if (!(enters < leaves)) return null;

  const points: number[][] = [];
  for (const share of TRIED_AT) {
    const seed = root.at.map((value, j) => value + (enters + share * (leaves - enters)) * along[j]);
    const other = rootFrom(equations, seed, true);
    const allowed = Math.min(STRAIGHT, STAYS_PUT * (leaves - enters));
    if (!other || other.rates.isRegular || pixelsApart(other.at, seed, pixel) > allowed) return null;
    points.push(other.at);
  }
  return [points[0], points[points.length - 1]];
}

/** The point of a segment that is nearest to another point. */
export function nearestOn([from, to]: Segment, point: readonly number[], pixel: readonly number[]): number[] {
  const [toStart, toEnd, length] = [
    pixelsApart(point, from, pixel),
    pixelsApart(point, to, pixel),
    pixelsApart(from, to, pixel),
  ];
  const share = Math.min(1, Math.max(0, (1 + (toStart ** 2 - toEnd ** 2) / length ** 2) / 2 || 0));
  return from.map((value, j) => value + share * (to[j] - value));
}
