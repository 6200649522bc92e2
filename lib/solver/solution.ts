import { systemOf } from '../codegen/system';
import type { Model } from '../expression/model';
import type { Divergence } from './divergence';
import { METHODS } from './method-table';
import type { RunSpec } from './spec';
import { resize, rowAtOrBefore, valuesAt, type Points, type StopReason, type Trajectory } from './trajectory';

/** What integrating a Model gave. It always holds at least the initial point. */
export interface Solution {
  model: Model;
  spec: RunSpec;
  status: 'done' | 'stopped' | 'cancelled';
  stopReason: StopReason | null;
  /** The x of the last point, unless the run reached x end. */
  stopX: number | null;
  divergence: Divergence | null;
  points: Points;
  /** Each variable's bend in every step; null for a fixed-step method, whose steps are drawn straight. */
  bends: Float64Array[] | null;
  stepsTaken: number;
  rejectedSteps: number;
  /** The variables at any x from the first point to the last, by the method's interpolant; NaN elsewhere. */
  at: (x: number) => number[];
}

/** Closes `path`. A run with no `end` was cancelled. */
export function solutionOf(
  model: Model,
  spec: RunSpec,
  path: Trajectory,
  end: StopReason | 'done' | null,
  divergence: Divergence | null,
): Solution {
  resize(path, path.steps + 1);
  const { x: xs, steps } = path;
  return {
    model,
    spec,
    status: end === 'done' ? 'done' : end ? 'stopped' : 'cancelled',
    stopReason: end === 'done' ? null : end,
    stopX: end === 'done' ? null : xs[steps],
    divergence,
    points: { x: xs, y: path.y },
    bends: path.bends,
    stepsTaken: steps,
    rejectedSteps: path.rejected,
    at(x) {
      const row = rowAtOrBefore(xs, x);
      if (x === xs[row]) return valuesAt(path, row);
      const theta = (x - xs[row]) / (xs[row + 1] - xs[row]);
      if (!(theta >= 0)) return path.y.map(() => NaN);
      return METHODS[spec.method].interpolant(systemOf(model.rightSides), spec, path, row, theta);
    },
  };
}
