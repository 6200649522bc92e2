import type { Job } from '../../job';
import { loopOf, modesOf } from '../eigenvalues';
import { rowAtOrBefore } from '../trajectory';
import { jacobianAt } from './jacobian';
import type { Pass } from './pass';
import { pointAt } from './points';

// A variable that has underflowed, or has come closer to a rest than a double can tell, stays there in every pass.
// The true one is still a little apart, and leaves again if that rest turns unstable.

const SAMPLES = 128;
const SAMPLES_PER_CHUNK = 16;
/** In e-folds: from a rounding error up to the fifth digit. A variable that underflowed is lost once it is back in range. */
const GROWTH_THAT_SHOWS = 25;

/** The row from which a variable that has moved stands still up to the end; null if it does not. */
function frozenFrom(column: Float64Array, last: number): number | null {
  const rounding = 4 * Number.EPSILON * Math.abs(column[last]);
  let row = last;
  while (row > 0 && Math.abs(column[row - 1] - column[last]) <= rounding) row--;
  return row > 0 && row < last ? row : null;
}

/** The fastest growth, over a signed length, in the loop of frozen variables that i belongs to. */
function growthOf(jacobian: number[][], i: number, frozen: number[], length: number): number {
  return Math.max(...modesOf(jacobian, loopOf(jacobian, i, frozen)).map(({ real }) => length * real)) || 0;
}

/** The first x at which some frozen variable's true value would show again; null if none would. */
export function* regrowthOf(pass: Pass): Job<number | null> {
  const { path, phases, lastX } = pass;
  const starts = path.y.map((column) => frozenFrom(column, path.steps) ?? Infinity);
  const from = path.x[Math.min(...starts)];
  if (from === undefined) return null;
  const isSteady = starts.every(Number.isFinite) && phases.length === 1 && !phases[0].regime.system.usesX;
  const samples = isSteady ? 4 : SAMPLES;
  const length = (lastX - from) / samples;
  const growths = starts.map(() => 0);
  for (let k = 0; k < samples; k++) {
    const point = pointAt(path, from + (k + 1 / 2) * length);
    const row = rowAtOrBefore(path.x, point.x, path.steps);
    const { regime, parameters } = pass.phaseAt(point.x);
    const jacobian = jacobianAt(regime.system, parameters, point);
    const frozen = starts.flatMap((start, i) => (start <= row ? i : []));
    for (const i of frozen) growths[i] += growthOf(jacobian, i, frozen, length);
    if (frozen.some((i) => growths[i] > (point.y[i] === 0 ? 1 : GROWTH_THAT_SHOWS))) return from + k * length;
    if (k % SAMPLES_PER_CHUNK === 0) yield 1;
  }
  return null;
}
