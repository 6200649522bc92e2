import { centreOf, type Cell } from '../cell';
import { dot, dotOfSizes, orthogonalised } from '../rows';
import { UNBROKEN, type Surface } from '../surface';

// Nullclines cling to each other where right sides share a term, as those of a reaction do, or touch to third order.
// Some mix of them then bends far less than each does, which only their second derivatives can show.

const ROUNDING = 16 * Number.EPSILON;

/** Entry k of several surfaces over a cell, as middles and doubts. */
interface Ranges {
  middles: number[];
  doubts: number[];
}

function rangesOver(surfaces: Surface[], cell: Cell): Ranges[] {
  const entries = Array.from({ length: cell.lows.length + 1 }, (): Ranges => ({ middles: [], doubts: [] }));
  for (const surface of surfaces) {
    const { lows, highs } = surface.over(cell);
    entries.forEach(({ middles, doubts }, k) => {
      middles.push((lows[k] + highs[k]) / 2);
      const doubt = (highs[k] - lows[k]) / 2 + ROUNDING * Math.abs(lows[k]);
      doubts.push(surface.brokenBy === UNBROKEN ? doubt : Infinity);
    });
  }
  return entries;
}

const largestMix = (mix: number[], { middles, doubts }: Ranges): number =>
  Math.abs(dot(mix, middles)) + dotOfSizes(mix, doubts);

/** Whether, by Taylor's theorem, some mix of the surfaces has no zero in a cell. */
export function areApart(surfaces: Surface[], cell: Cell, pixel: number[]): boolean {
  if (!surfaces.every((surface) => surface.isWholeOver(cell))) return false;
  const centre = centreOf(cell);
  const radii = cell.highs.map((high, j) => Math.max(high - centre[j], centre[j] - cell.lows[j]));
  const [values, ...rates] = rangesOver(surfaces, { lows: centre, highs: centre });
  const bends = radii.map((_, j) =>
    rangesOver(
      surfaces.map((surface) => surface.rateBy(j)),
      cell,
    ).slice(1),
  );
  const { mixes } = orthogonalised(
    surfaces.map((_, i) => rates.map(({ middles }, j) => middles[i] * pixel[j])),
  );
  return mixes.slice(1).some((mix) => {
    const steepest = radii.map((_, j) => {
      const changes = bends[j].map((ranges) => largestMix(mix, ranges));
      return largestMix(mix, rates[j]) + dot(changes, radii) / 2;
    });
    return Math.abs(dot(mix, values.middles)) > dotOfSizes(mix, values.doubts) + dot(steepest, radii);
  });
}
