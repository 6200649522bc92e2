export type StopReason = 'divergence' | 'stepTooSmall' | 'newtonFailed' | 'maxPoints';

export interface Points {
  x: Float64Array;
  /** One column for each variable. */
  y: Float64Array[];
}

/** All that a run remembers between slices. Rows past `steps` are scratch space. */
export interface Trajectory extends Points {
  steps: number;
  rejected: number;
  /** Dormand–Prince: the size of the next step, and the squared error norm of the last trial. */
  h: number;
  norm: number;
  /** Implicit methods: each variable's largest |y| so far. */
  sizes: number[];
}

export interface Stepper {
  /** Tries at most `budget` steps. Null means that there are more to take. */
  advance: (trajectory: Trajectory, budget: number) => StopReason | 'done' | null;
}

export function valuesAt({ y }: Points, row: number): number[] {
  return y.map((column) => column[row]);
}

export function startTrajectory(x0: number, y0: readonly number[], h: number): Trajectory {
  const y = y0.map((value) => Float64Array.of(value));
  return { x: Float64Array.of(x0), y, steps: 0, rejected: 0, h, norm: 0, sizes: y0.map(() => 0) };
}

/** A column of `rows` rows, keeping those that fit. */
export function resized(column: Float64Array, rows: number): Float64Array {
  if (rows === column.length) return column;
  const copy = new Float64Array(rows);
  copy.set(column.subarray(0, rows));
  return copy;
}

export function resize(points: Points, rows: number): void {
  points.x = resized(points.x, rows);
  points.y = points.y.map((column) => resized(column, rows));
}
