import type { ParseError, ProblemInput } from '../problem/model';
import type { Prepared } from '../problem/prepare';
import type { Divergence } from './divergence';
import type { ExactComparison } from './exact';
import type { Points, StopReason } from './trajectory';

/** What integrating a valid problem gave. It always holds at least the initial point. */
export interface Solution extends ExactComparison {
  status: 'done' | 'stopped' | 'cancelled';
  prepared: Prepared;
  stopReason: StopReason | null;
  /** The x of the last point, unless the run reached x end. */
  stopX: number | null;
  divergence: Divergence | null;
  points: Points;
  stepsTaken: number;
  rejectedSteps: number;
  elapsedMs: number;
}

export interface FinishedRun extends Solution {
  problemSnapshot: ProblemInput;
}

export interface RefusedRun extends Omit<FinishedRun, 'status' | 'prepared'> {
  status: 'error';
  prepared: null;
  errors: ParseError[];
}

export type SolveRun = FinishedRun | RefusedRun;
