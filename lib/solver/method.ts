import type { System } from '../codegen/system';
import type { Job } from '../job';
import type { Fault } from './fault';
import type { RunSpec } from './spec';
import type { StopReason, Trajectory } from './trajectory';
import type { SelfCheck } from './verdict';

export interface SolveOptions {
  /** Asked between chunks. */
  isCancelled?: () => boolean;
  /** Steps in a chunk. It never changes the result. */
  chunk?: number;
  /** For a method that checks itself: one loose pass, unchecked, for a picture that is wanted at once. */
  isDraft?: boolean;
  /** For a method that checks itself: the tolerance of its first pass, which is a draft's only one. */
  tolerance?: number;
  /** For a method that checks itself: its tightest pass is not thinned to the point limit. */
  keepsAll?: boolean;
  /** For a method that checks itself: whether a path that has five digits, with these errors at its end, will do. */
  isEnough?: (path: Trajectory, endErrors: number[], tolerance: number) => boolean;
}

export interface Outcome {
  path: Trajectory;
  /** Null if the run was cancelled. */
  end: StopReason | 'done' | null;
  fault: Fault | null;
  selfCheck: SelfCheck | null;
}

/** The solution a share θ of the way through a step. */
export type Interpolant = (
  system: System,
  spec: RunSpec,
  path: Trajectory,
  step: number,
  theta: number,
) => number[];

/** All that differs between methods. */
export interface Method {
  order: number;
  /** What the user sets: nothing, the size of every step, or the first step and the tolerances. */
  control: 'none' | 'step' | 'tolerances';
  /** The largest h·|λ| at which a decaying solution still decays. */
  stableUpTo: number;
  solve: (system: System, spec: RunSpec, options: SolveOptions) => Job<Outcome>;
  interpolant: Interpolant;
}
