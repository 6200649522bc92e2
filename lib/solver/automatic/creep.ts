import type { System } from '../../codegen/system';
import { narrowed } from '../bracket';
import { valuesOf, type Point } from './points';

// y′ = x − cbrt(y) follows y = x³ through 0, where it is infinitely stiff: no step that relies on the Jacobian gets
// away from there. One short step of implicit Euler does, if it is solved by bracketing.

const SWEEPS = 3;
/** The step as a share of the interval, in square roots of the tolerance: its error is then far below that. */
export const CREEP_LENGTH = 1e-3;
/** A variable that moves by more than this share of its peak is not creeping. */
const MOST_MOVED = 1e-3;

/** The point at x, a short way on from `start`; null if the solution does not creep there. */
export function crept(
  system: System,
  parameters: number[],
  start: Point,
  x: number,
  peaks: number[],
): Point | null {
  const y = Float64Array.from(start.y);
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    start.y.forEach((old, i) => {
      const reachedFrom = (value: number): number => {
        y[i] = value;
        return old + (x - start.x) * valuesOf(system, parameters, { x, y })[i];
      };
      const explicit = reachedFrom(old);
      const shortfall = (value: number): number => Math.sign(explicit - old) * (reachedFrom(value) - value);
      y[i] = shortfall(explicit) < 0 ? narrowed(shortfall, old, explicit)[0] : explicit;
    });
  }
  const isNear = y.every((value, i) => Math.abs(value - start.y[i]) <= MOST_MOVED * peaks[i]);
  return isNear && valuesOf(system, parameters, { x, y }).every(Number.isFinite) ? { x, y } : null;
}
