import { BEND_SIZE } from './bend';

export type StopReason = 'divergence' | 'stepTooSmall' | 'newtonFailed' | 'maxPoints';

export interface Points {
  x: Float64Array;
  /** One column for each variable. */
  y: Float64Array[];
}

/** The points of a run under way. Rows past `steps` are scratch space. */
export interface Trajectory extends Points {
  /** Each variable's bend in every step, if the method keeps them. */
  bends: Float64Array[] | null;
  steps: number;
  rejected: number;
}

export function valuesAt({ y }: Points, row: number): number[] {
  return y.map((column) => column[row]);
}

/** The last of the rows up to `last` whose x is not past `x`, in the run's direction; the first row if all are. */
export function rowAtOrBefore(xs: Float64Array, x: number, last = xs.length - 1): number {
  const direction = xs[last] < xs[0] ? -1 : 1;
  let low = 0;
  let high = last;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (direction * xs[middle] <= direction * x) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function startTrajectory(x0: number, y0: readonly number[], keepsBends = false): Trajectory {
  return {
    x: Float64Array.of(x0),
    y: y0.map((value) => Float64Array.of(value)),
    bends: keepsBends ? y0.map(() => new Float64Array(0)) : null,
    steps: 0,
    rejected: 0,
  };
}

/** A column of `rows` rows, keeping those that fit. */
function resized(column: Float64Array, rows: number): Float64Array {
  if (rows === column.length) return column;
  const copy = new Float64Array(rows);
  copy.set(column.subarray(0, rows));
  return copy;
}

export function resize(path: Trajectory, rows: number): void {
  if (rows === path.x.length) return;
  path.x = resized(path.x, rows);
  path.y = path.y.map((column) => resized(column, rows));
  path.bends &&= path.bends.map((column) => resized(column, (rows - 1) * BEND_SIZE));
}

/** Makes room for `steps` more, of at most `limit` in all. */
export function reserve(path: Trajectory, steps: number, limit: number): void {
  const rows = path.steps + steps + 1;
  if (rows > path.x.length) resize(path, Math.max(rows, Math.min(2 * rows, limit + 1)));
}

/** Source that opens a loop over the Trajectory `path`. It writes the columns xs, ys0… and the last row n, y0… */
export function openingSource(size: number): string {
  const column = (i: number): string => `var ys${i} = path.y[${i}], y${i} = ys${i}[n];`;
  return `var n = path.steps, xs = path.x;\n${Array.from({ length: size }, (_, i) => column(i)).join('\n')}\n`;
}
