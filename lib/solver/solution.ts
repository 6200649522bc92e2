import { systemOf } from '../codegen/system';
import type { Model } from '../expression/model';
import type { Job } from '../job';
import type { Fault } from './fault';
import type { SolveOptions } from './method';
import { METHODS } from './method-table';
import type { RunSpec } from './spec';
import { resize, rowAtOrBefore, valuesAt, type Points, type StopReason } from './trajectory';
import type { SelfCheck } from './verdict';

/** What integrating a Model gave. It always holds at least the initial point. */
export interface Solution {
  model: Model;
  spec: RunSpec;
  status: 'done' | 'stopped' | 'cancelled';
  stopReason: StopReason | null;
  /** The x of the last point, unless the run reached x end. */
  stopX: number | null;
  /** The value that was not finite, if that is what stopped the run. */
  fault: Fault | null;
  points: Points;
  /** Each variable's bend in every step; null for a fixed-step method, whose steps are drawn straight. */
  bends: Float64Array[] | null;
  stepsTaken: number;
  rejectedSteps: number;
  /** Null unless the method checks itself. */
  selfCheck: SelfCheck | null;
  /** The variables at any x from the first point to the last, by the method's interpolant; NaN elsewhere. */
  at: (x: number) => number[];
}

export function* integrate(model: Model, spec: RunSpec, options: SolveOptions = {}): Job<Solution> {
  const system = systemOf(model.rightSides);
  const { solve, interpolant } = METHODS[spec.method];
  const { path, end, fault, selfCheck } = yield* solve(system, spec, options);
  resize(path, path.steps + 1);
  const { x: xs, steps } = path;
  return {
    model,
    spec,
    status: end === 'done' ? 'done' : end ? 'stopped' : 'cancelled',
    stopReason: end === 'done' ? null : end,
    stopX: end === 'done' ? null : xs[steps],
    fault,
    points: { x: xs, y: path.y },
    bends: path.bends,
    stepsTaken: steps,
    rejectedSteps: path.rejected,
    selfCheck,
    at(x) {
      const row = rowAtOrBefore(xs, x);
      if (x === xs[row]) return valuesAt(path, row);
      const theta = (x - xs[row]) / (xs[row + 1] - xs[row]);
      return theta >= 0 ? interpolant(system, spec, path, row, theta) : path.y.map(() => NaN);
    },
  };
}
