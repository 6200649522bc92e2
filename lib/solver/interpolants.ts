import { compiledSlopes } from '../codegen/slopes';
import { bendOf, valueInStep } from './bend';
import type { Interpolant } from './method';
import { valuesAt } from './trajectory';

/** The chord, plus the bend if the method kept one. A chord alone is as accurate as a method of order 2. */
export const kept: Interpolant = (_, __, { y, bends }, step, theta) =>
  y.map((column, i) => valueInStep(column, bends?.[i] ?? null, step, theta));

/** Hermite's cubic through both points with the equations' slopes there, for methods of order 4. */
export const cubic: Interpolant = (system, { parameters }, path, step, theta) => {
  const slopes = compiledSlopes(system)(parameters);
  const h = path.x[step + 1] - path.x[step];
  const [first, last] = [step, step + 1].map((row) => {
    const out = new Float64Array(system.size);
    slopes(path.x[row], Float64Array.from(valuesAt(path, row)), out);
    return out;
  });
  return path.y.map((column, i) => {
    const rise = column[step + 1] - column[step];
    const bend = bendOf(h * first[i] - rise, rise - h * last[i], 0, theta);
    // The last point of a stopped run may have no slope.
    return column[step] + theta * rise + (Number.isFinite(bend) ? bend : 0);
  });
};
