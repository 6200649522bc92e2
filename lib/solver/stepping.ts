import { perSystem, System, type Watcher } from '../codegen/system';
import type { Job } from '../job';
import { faultAt, type Fault } from './fault';
import type { Outcome, SolveOptions } from './method';
import type { RunSpec } from './spec';
import { startTrajectory, valuesAt, type StopReason, type Trajectory } from './trajectory';
import { WORK_PER_CHUNK, workOf } from './work';

/** One run of a method. It keeps its own state between calls, so slicing cannot change a result. */
export interface Stepper {
  /** Tries at most `budget` steps. Null means that there are more to take. */
  advance: (path: Trajectory, budget: number) => StopReason | 'done' | null;
  /** The size of the step that was last tried. */
  lastStep: () => number;
}

/** A method that goes from x0 to x end once. */
export interface Stepping {
  stepper: (system: System, spec: RunSpec) => Stepper;
  /** About how often one step evaluates the right sides of `size` equations; it sizes the slices. */
  evaluations: (size: number) => number;
  keepsBends: boolean;
}

const watchedTwin = perSystem(({ shared }) => {
  const watcher: { current: Watcher } = { current: () => {} };
  return { watcher, twin: new System(shared, watcher) };
});

/** Takes the failed step again, watching for the first value that is not finite. */
function faultOfNextStep({ stepper }: Stepping, system: System, spec: RunSpec, path: Trajectory): Fault {
  const { watcher, twin } = watchedTwin(system);
  let first: Fault | null = null;
  watcher.current = (x, y) => (first ??= faultAt(system.trees, { x, y, parameters: spec.parameters }));
  const replay = { ...path };
  stepper(twin, spec).advance(replay, 1);

  // With every slope finite, it was their sum that overflowed.
  const y = valuesAt(replay, path.steps + 1);
  const variable = Math.max(
    0,
    y.findIndex((value) => !Number.isFinite(value)),
  );
  return first ?? { variable, cause: 'overflow', part: null, x: path.x[path.steps], y };
}

export function stepping(method: Stepping) {
  return function* (system: System, spec: RunSpec, { isCancelled, chunk }: SolveOptions): Job<Outcome> {
    const { x0, xEnd } = spec;
    const budget = chunk ?? Math.ceil(WORK_PER_CHUNK / (method.evaluations(system.size) * workOf(system)));
    const stepper = method.stepper(system, spec);
    const path = startTrajectory(x0, spec.y0, method.keepsBends);

    let end;
    do {
      end = stepper.advance(path, budget);
      // An adaptive run ends at x end or at the point limit, whichever comes first.
      if (!end) yield Math.max((path.x[path.steps] - x0) / (xEnd - x0), path.steps / spec.maxPoints);
    } while (!end && !isCancelled?.());

    const retry = { ...spec, h: stepper.lastStep(), hMin: 0 };
    return {
      path,
      end,
      fault: end === 'divergence' ? faultOfNextStep(method, system, retry, path) : null,
      selfCheck: null,
    };
  };
}
