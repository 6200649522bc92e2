import type { System } from '../codegen/system';
import type { RunSpec } from './spec';
import type { StopReason, Trajectory } from './trajectory';

/** One run of a method. It keeps its own state between calls, so slicing cannot change a result. */
export interface Stepper {
  /** Tries at most `budget` steps. Null means that there are more to take. */
  advance: (path: Trajectory, budget: number) => StopReason | 'done' | null;
  /** The size of the step that was last tried. */
  lastStep: () => number;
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
  /** It chooses its steps by the tolerances, and keeps each step's bend. Otherwise every step is h. */
  adapts: boolean;
  /** About how often one step evaluates the right sides of `size` equations; it sizes the slices. */
  evaluations: (size: number) => number;
  stepper: (system: System, spec: RunSpec) => Stepper;
  interpolant: Interpolant;
}
