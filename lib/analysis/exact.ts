import { perSystem, systemOf } from '../codegen/system';
import type { Tree } from '../expression/tree';
import type { Job } from '../job';
import type { Solution } from '../solver/solution';
import { WORK_PER_CHUNK, workOf } from '../solver/work';

export interface ExactComparison {
  /** The exact solution as typed, one tree for each variable. */
  exactTrees: Tree[] | null;
  /** One column for each variable; NaN where the expression is not finite. */
  exact: Float64Array[] | null;
  /** |y − exact|, in the same form. */
  exactErrors: Float64Array[] | null;
  maxError: number | null;
  endError: number | null;
  /** Points at which some exact expression is not finite. */
  pointsLeftOut: number;
}

export const NO_COMPARISON: ExactComparison = {
  exactTrees: null,
  exact: null,
  exactErrors: null,
  maxError: null,
  endError: null,
  pointsLeftOut: 0,
};

const ROWS_PER_CHUNK = 8192;

type ExactLoop = (xs: Float64Array, columns: Float64Array[], from: number, to: number) => void;

const loopOf = perSystem((system) =>
  system.compile<ExactLoop>(
    'xs, columns, n, to',
    `${system.each((i) => `var column${i} = columns[${i}], value${i};`)}
    for (; n < to; n++) {
      ${system.assignSlopes(
        (i) => `value${i}`,
        'xs[n]',
        () => 'NaN',
      )}
      ${system.each((i) => `column${i}[n] = value${i} + 0 * value${i};`)}
    }`,
  ),
);

/** |values − others|, column by column. */
export function* errorsBetween(values: Float64Array[], others: Float64Array[]): Job<Float64Array[]> {
  const errors = values.map(({ length }) => new Float64Array(length));
  for (let i = 0; i < values.length; i++) {
    const [column, other, error] = [values[i], others[i], errors[i]];
    for (let from = 0; from < column.length; from += ROWS_PER_CHUNK) {
      const to = Math.min(from + ROWS_PER_CHUNK, column.length);
      for (let row = from; row < to; row++) error[row] = Math.abs(column[row] - other[row]);
      yield 1;
    }
  }
  return errors;
}

export function* comparing({ points, spec }: Solution, exactTrees: Tree[]): Job<ExactComparison> {
  const system = systemOf(exactTrees);
  const loop = loopOf(system)(spec.parameters);
  const rows = points.x.length;
  const exact = exactTrees.map(() => new Float64Array(rows));
  const chunk = Math.ceil(WORK_PER_CHUNK / (2 * workOf(system)));
  for (let from = 0; from < rows; from += chunk) {
    loop(points.x, exact, from, Math.min(from + chunk, rows));
    yield 1;
  }

  const exactErrors = yield* errorsBetween(points.y, exact);
  let [maxError, endError, pointsLeftOut] = [-1, -1, 0];
  for (let row = 0; row < rows; row++) {
    let isComplete = true;
    endError = -1;
    for (let i = 0; i < exact.length; i++) {
      const error = exactErrors[i][row];
      if (error > endError) endError = error;
      else if (error !== error) isComplete = false;
    }
    if (!isComplete) pointsLeftOut++;
    if (endError > maxError) maxError = endError;
    if (row % chunk === 0) yield 1;
  }
  const known = (error: number): number | null => (error < 0 ? null : error);
  return {
    exactTrees,
    exact,
    exactErrors,
    maxError: known(maxError),
    endError: known(endError),
    pointsLeftOut,
  };
}
