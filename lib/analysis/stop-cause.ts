import { systemOf } from '../codegen/system';
import { jacobianAt } from '../solver/automatic/jacobian';
import { eigenvaluesOf } from '../solver/eigenvalues';
import { METHODS } from '../solver/method-table';
import type { Solution } from '../solver/solution';
import type { Off, Verdict } from '../solver/verdict';
import type { Truth } from './truth';

/**
 * Why a run stopped. With `ending` it is the true solution's, in the verdict; the others are the run's own.
 *
 * - `overflow`: the true solution, or a part of its equations, outgrows a double. The run's fault says which.
 * - `domain`: a step left the equations' domain, which the true solution does not. The run's fault says where.
 * - `undefinedStart`: the slope is undefined at x0 alone.
 * - `unstable`: the method is unstable at this h.
 * - `stiff`: stability keeps an explicit method's steps short.
 * - `chatter`: the solution sticks to a switch, and the method jumps to and fro across it.
 * - `longStep`: the step is too long to follow the solution.
 * - `shortStep`: the solution needs steps below h min.
 * - `tooFast`: it changes within the last digit of x.
 * - `pointLimit`: it needs more points than the limit.
 * - `workLimit`: Automatic has spent the work that the point limit allows, on fewer points.
 * - `lost`: the run had left the true solution before it stopped.
 */
export type StopCause =
  | 'ending'
  | 'overflow'
  | 'domain'
  | 'undefinedStart'
  | 'unstable'
  | 'stiff'
  | 'chatter'
  | 'longStep'
  | 'shortStep'
  | 'tooFast'
  | 'pointLimit'
  | 'workLimit'
  | 'lost';

/** A run that stops within this share of its way, or these many steps, of the true solution's end has met that end. */
const NEAR_SHARE = 0.05;
const NEAR_STEPS = 10;
const SAMPLES = 8;

/** The largest h·|λ| of a mode that does not grow, on the true solution at x. */
function stiffnessAt({ model, spec, at }: Truth, x: number, h: number): number {
  const y = Float64Array.from(at(x));
  const modes = eigenvaluesOf(jacobianAt(systemOf(model.rightSides), spec.parameters, { x, y }));
  const direction = Math.sign(spec.xEnd - spec.x0);
  const sizes = modes.map(
    ({ real, imaginary }) => (direction * real <= 0 && h * Math.hypot(real, imaginary)) || 0,
  );
  return Math.max(...sizes);
}

/** Whether h is beyond the method's limit where the run went off, or at its last point. */
export function isUnstable({ spec, points, stepsTaken }: Solution, truth: Truth, off: Off | null): boolean {
  const { control, stableUpTo } = METHODS[spec.method];
  if (control !== 'step' || stableUpTo === Infinity) return false;
  const from = off?.from ?? points.x[stepsTaken];
  const step = Math.sign(spec.xEnd - spec.x0) * spec.h;
  const places = [...Array.from({ length: SAMPLES }, (_, k) => from + (k * step) / 2), points.x[stepsTaken]];
  return places.some((x) => stiffnessAt(truth, x, spec.h) > stableUpTo);
}

export function stopCauseOf(
  run: Solution,
  truth: Truth,
  { off, offCause, ending }: Verdict,
  wasUnstable: boolean,
): StopCause | null {
  const { spec, stopX, stopReason, fault, points, stepsTaken } = run;
  if (stopX === null || !stopReason) return null;
  const { control, stableUpTo } = METHODS[spec.method];
  const travelled = (x: number): number => Math.abs(x - spec.x0);
  const hasReached = (x: number): boolean =>
    travelled(stopX) >= (1 - NEAR_SHARE) * travelled(x) - (control === 'step' ? NEAR_STEPS * spec.h : 0);

  if (
    ending &&
    hasReached(ending.x) &&
    !(wasUnstable && travelled(off?.from ?? stopX) < travelled(ending.x) / 2)
  )
    return 'ending';
  if (control === 'none' && off) return 'lost';
  if (control === 'none' && stopReason === 'maxPoints')
    return stepsTaken < spec.maxPoints ? 'workLimit' : 'pointLimit';
  if (control === 'none') return fault ? 'overflow' : 'tooFast';
  if (stepsTaken === 0 && fault?.cause === 'undefined' && fault.x === spec.x0) return 'undefinedStart';
  if (fault?.cause === 'undefined') return 'domain';
  if (wasUnstable) return 'unstable';
  if (truth.stopReason === 'divergence' && !ending && hasReached(truth.stopX as number)) return 'overflow';

  const { sticksFrom } = truth.selfCheck;
  if (sticksFrom !== null && hasReached(sticksFrom)) return 'chatter';
  if (control === 'step') return 'longStep';
  if (offCause === 'wrong' && off?.to === stopX) return 'lost';
  const lastStep = Math.abs(stopX - points.x[Math.max(0, stepsTaken - SAMPLES)]) / SAMPLES;
  const step = stopReason === 'maxPoints' ? lastStep : spec.hMin;
  if (truth.selfCheck.isStiff && stiffnessAt(truth, stopX, step) > stableUpTo / 4) return 'stiff';
  return stopReason === 'maxPoints' ? 'pointLimit' : 'shortStep';
}
