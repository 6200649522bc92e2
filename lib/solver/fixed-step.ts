import type { Prepared } from '../problem/prepare';
import { gridOf } from './grid';
import { resize, type Stepper, type StopReason, type Trajectory } from './trajectory';

/** Steps towards row `to` with the signed step h, and may stop short. The grid is already in `run.x`. */
export type Kernel = (run: Trajectory, to: number, h: number, shortened: boolean) => StopReason | null;

/** Fills the rows after `run.steps` up to `to`, finite or not. */
export type ExplicitLoop = (run: Trajectory, to: number, h: number) => void;

/** A value that is not finite stays so, which lets the loop run unchecked and be cut back afterwards. */
export function keepFinite(run: Trajectory, to: number): StopReason | null {
  let last = to;
  for (const column of run.y) {
    while (!Number.isFinite(column[last])) last--;
  }
  run.steps = last;
  return last < to ? 'divergence' : null;
}

function fillGrid(xs: Float64Array, from: number, to: number, x0: number, h: number): void {
  for (let n = from; n <= to; n++) xs[n] = x0 + n * h;
}

export function fixedStepper({ x0, xEnd, h: size }: Prepared, kernel: Kernel): Stepper {
  const { steps, shortened } = gridOf(x0, xEnd, size);
  const h = xEnd > x0 ? size : -size;
  return {
    advance(run, budget) {
      resize(run, steps + 1);
      if (run.steps < steps - 1) {
        const to = Math.min(run.steps + budget, steps - 1);
        fillGrid(run.x, run.steps + 1, to, x0, h);
        return kernel(run, to, h, false);
      }
      run.x[steps] = xEnd;
      return kernel(run, steps, xEnd - run.x[steps - 1], shortened) ?? 'done';
    },
  };
}
