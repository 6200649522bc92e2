import { systemOf, type System } from '../codegen/system';
import type { Model } from '../expression/model';
import type { Job } from '../job';
import { diagnoseDivergence } from './divergence';
import { METHODS } from './method-table';
import { solutionOf, type Solution } from './solution';
import type { RunSpec } from './spec';
import { startTrajectory, type Trajectory } from './trajectory';

/** Operations between two looks at the clock: about a millisecond on a phone. */
const WORK_PER_CHUNK = 70_000;
const WORK_PER_VARIABLE = 7;

/** Work that keeps up with a run, at `work` operations a step. */
export interface Follower {
  work: number;
  catchUp: (path: Trajectory) => void;
}

export interface DriverOptions {
  /** Asked between chunks. */
  isCancelled?: () => boolean;
  /** Steps in a chunk. It never changes the result. */
  chunk?: number;
  follower?: Follower;
}

export function workOf({ work, size }: System): number {
  return work + WORK_PER_VARIABLE * size;
}

export function* integrate(
  model: Model,
  spec: RunSpec,
  { isCancelled, chunk, follower }: DriverOptions = {},
): Job<Solution> {
  const { x0, xEnd } = spec;
  const method = METHODS[spec.method];
  const system = systemOf(model.rightSides);
  const stepWork = method.evaluations(system.size) * workOf(system) + (follower?.work ?? 0);
  const stepper = method.stepper(system, spec);
  const path = startTrajectory(x0, spec.y0, method.adapts);

  let end;
  do {
    end = stepper.advance(path, chunk ?? Math.ceil(WORK_PER_CHUNK / stepWork));
    follower?.catchUp(path);
    // An adaptive run ends at x end or at the point limit, whichever comes first.
    if (!end) yield Math.max((path.x[path.steps] - x0) / (xEnd - x0), path.steps / spec.maxPoints);
  } while (!end && !isCancelled?.());

  const divergence = end === 'divergence' ? diagnoseDivergence(model, spec, path, stepper.lastStep()) : null;
  return solutionOf(model, spec, path, end, divergence);
}
