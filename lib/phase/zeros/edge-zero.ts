import { narrowed } from '../../solver/bracket';
import { HAIR, hairsAt, type Surface } from '../surface';
import { roundedWithin } from './root';

/** A stretch of one variable, from a point up to the value `to`. */
export interface Edge {
  from: number[];
  axis: number;
  to: number;
}

function pointOn({ from, axis }: Edge, value: number): number[] {
  return axis === 0 ? [value, from[1]] : [from[0], value];
}

/** Where a nearly straight function is 0, given its values of opposite sign at the ends: two steps of false position. */
export function plainZero(surface: Surface, edge: Edge, atStart: number, atEnd: number): number[] {
  const start = edge.from[edge.axis];
  const first = start + (edge.to - start) * (atStart / (atStart - atEnd) || 0);
  const point = pointOn(edge, first);
  const value = surface.at(point)[0];
  const isPast = value > 0 !== atStart > 0;
  const share = value / (value - (isPast ? atStart : atEnd));
  if (share > 0) point[edge.axis] = first + share * ((isPast ? start : edge.to) - first);
  return point;
}

/**
 * A zero on a short edge along which a factor may turn, jump or end; null if there is none. The edge is cut at those
 * places, which are candidates themselves: that is where a function touches 0 without changing sign.
 */
export function hiddenZero(factor: Surface, whole: Surface, edge: Edge, pixel: number[]): number[] | null {
  const { from, axis, to } = edge;
  const start = from[axis];
  const width = (HAIR * pixel[axis]) / 4;
  const entryAt = (value: number, entry: number): number => factor.at(pointOn(edge, value))[entry];

  function changeOf(entry: number, low: number, high: number): number[] {
    const atLow = entryAt(low, entry);
    const atHigh = entryAt(high, entry);
    const along = (value: number): number => entryAt(value, entry);
    if (atLow >= 0 && atHigh < 0) return narrowed(along, low, high, width);
    return atLow < 0 && atHigh >= 0 ? narrowed(along, high, low, width) : [];
  }

  const cuts = changeOf(1 + axis, start, to);
  for (let entry = 3, count = factor.at(from).length; entry < count; entry++)
    cuts.push(...changeOf(entry, start, to));
  const ends = [start, ...cuts.sort((a, b) => a - b), to];
  const candidates = [
    ...cuts.filter((_, k) => k % 2 === 0),
    ...[start, to].filter((end) => entryAt(end, 0) === 0),
  ];
  for (let k = 0; k < ends.length; k += 2) candidates.push(...changeOf(0, ends[k], ends[k + 1]).slice(0, 1));

  for (const value of candidates) {
    const hairs = hairsAt(pointOn(edge, value), pixel);
    const point = pointOn(edge, roundedWithin(value, hairs[axis] / 4));
    // A piece may end at 0 on a jump. The 0 that sign takes on its own jump has no rate, and does not count.
    const tangent = factor.at(point);
    const isExact = tangent[0] === 0 && factor.canBreak && Number.isFinite(tangent[1 + axis]);
    if ((isExact || factor.vanishesAt(point, hairs)) && whole.isDefinedAt(point, hairs)) return point;
  }
  return null;
}
