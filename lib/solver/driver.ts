import { sizeOf } from '../expression/tree';
import { finish, type Job } from '../job';
import type { Limits, ProblemInput } from '../problem/model';
import { prepare, type Prepared } from '../problem/prepare';
import { diagnoseDivergence } from './divergence';
import { Comparer, NO_COMPARISON } from './exact';
import { METHODS } from './methods';
import type { Solution, SolveRun } from './run';
import { System } from './system';
import { resize, startTrajectory } from './trajectory';

/** Tree nodes evaluated between two looks at the clock: about a millisecond on a phone. */
const WORK_PER_CHUNK = 100_000;
const WORK_PER_VARIABLE = 8;

export interface DriverOptions {
  /** Asked between chunks. */
  isCancelled?: () => boolean;
  /** Steps in a chunk. It never changes the result. */
  chunk?: number;
}

export function stepsPerChunk({ rightSides, exact, method }: Prepared): number {
  const [slopeWork, exactWork] = [rightSides, exact ?? []].map((trees) =>
    trees.reduce((sum, tree) => sum + sizeOf(tree) + WORK_PER_VARIABLE, 0),
  );
  const stepWork = METHODS[method].evaluations(rightSides.length) * slopeWork + 2 * exactWork;
  return Math.ceil(WORK_PER_CHUNK / stepWork);
}

export function* integrate(
  problem: Prepared,
  { isCancelled, chunk = stepsPerChunk(problem) }: DriverOptions = {},
): Job<Solution> {
  const startedAt = Date.now();
  const { x0, xEnd } = problem;
  const stepper = METHODS[problem.method].stepper(problem, new System(problem.rightSides));
  const comparer = problem.exact && new Comparer(problem.exact);
  const run = startTrajectory(x0, problem.y0, Math.max(problem.h, problem.hMin));

  let end;
  do {
    end = stepper.advance(run, chunk);
    comparer?.catchUp(run);
    // An adaptive run ends at x end or at the point limit, whichever comes first.
    if (!end) yield Math.max((run.x[run.steps] - x0) / (xEnd - x0), run.steps / problem.maxPoints);
  } while (!end && !isCancelled?.());

  const stopReason = end === 'done' ? null : end;
  const divergence = end === 'divergence' ? diagnoseDivergence(problem, run) : null;
  resize(run, run.steps + 1);
  return {
    status: stopReason ? 'stopped' : end === 'done' ? 'done' : 'cancelled',
    prepared: problem,
    stopReason,
    stopX: end === 'done' ? null : run.x[run.steps],
    divergence,
    points: { x: run.x, y: run.y },
    ...(comparer?.result() ?? NO_COMPARISON),
    stepsTaken: run.steps,
    rejectedSteps: run.rejected,
    elapsedMs: Date.now() - startedAt,
  };
}

/** Text in, points out. The app runs this job in slices; `solve` runs it in one go. */
export function* solving(problem: ProblemInput, limits: Limits, options?: DriverOptions): Job<SolveRun> {
  const { prepared, errors } = prepare(problem, limits);
  if (prepared) return { ...(yield* integrate(prepared, options)), problemSnapshot: problem };
  return {
    status: 'error',
    problemSnapshot: problem,
    prepared,
    errors,
    stopReason: null,
    stopX: null,
    divergence: null,
    points: { x: new Float64Array(0), y: [] },
    ...NO_COMPARISON,
    stepsTaken: 0,
    rejectedSteps: 0,
    elapsedMs: 0,
  };
}

export function solve(problem: ProblemInput, limits: Limits): SolveRun {
  return finish(solving(problem, limits));
}
