import { finish, type Job } from '../job';
import type { ParseError, ProblemInput } from '../problem/input';
import { prepare, type Prepared } from '../problem/prepare';
import type { SolveOptions } from '../solver/method';
import { integrate, type Solution } from '../solver/solution';
import type { Limits } from '../solver/spec';
import { comparing, NO_COMPARISON, type ExactComparison } from './exact';

/** A Solution beside its exact one. */
export interface Run extends Solution, ExactComparison {
  elapsedMs: number;
}

/** What `solve` gives for a problem with faults in it. */
export interface Refusal extends Pick<
  Solution,
  'stopReason' | 'stopX' | 'points' | 'stepsTaken' | 'rejectedSteps'
> {
  status: 'error';
  errors: ParseError[];
  exact: null;
  maxError: null;
  endError: null;
  elapsedMs: number;
}

export type SolveRun = (Run | Refusal) & { problemSnapshot: ProblemInput };

export function* running({ model, spec, exact }: Prepared, options?: SolveOptions): Job<Run> {
  const startedAt = Date.now();
  const solution = yield* integrate(model, spec, options);
  const comparison = exact ? yield* comparing(solution, exact) : NO_COMPARISON;
  return { ...solution, ...comparison, elapsedMs: Date.now() - startedAt };
}

/** Text in, points out. The app runs this job in slices; `solve` runs it in one go. */
export function* solving(problem: ProblemInput, limits: Limits, options?: SolveOptions): Job<SolveRun> {
  const { prepared, errors } = prepare(problem, limits);
  if (prepared) return { ...(yield* running(prepared, options)), problemSnapshot: problem };
  return {
    status: 'error',
    problemSnapshot: problem,
    errors,
    stopReason: null,
    stopX: null,
    points: { x: new Float64Array(0), y: [] },
    exact: null,
    maxError: null,
    endError: null,
    stepsTaken: 0,
    rejectedSteps: 0,
    elapsedMs: 0,
  };
}

export function solve(problem: ProblemInput, limits: Limits): SolveRun {
  return finish(solving(problem, limits));
}
