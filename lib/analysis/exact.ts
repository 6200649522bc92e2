import { perSystem, systemOf } from '../codegen/system';
import type { Tree } from '../expression/tree';
import { workOf, type Follower } from '../solver/driver';
import { resized, type Trajectory } from '../solver/trajectory';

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

type ExactLoop = (xs: Float64Array, columns: Float64Array[], from: number, to: number) => void;

const loopOf = perSystem((system) =>
  system.compile<ExactLoop>(
    'xs, columns, n, to',
    `${system.each((i) => `var column${i} = columns[${i}];`)}
    for (; n < to; n++) {
      ${system.assignSlopes(
        (i) => `column${i}[n]`,
        'xs[n]',
        () => 'NaN',
      )}
    }`,
  ),
);

/** Compares a run with its exact solution as it grows, so that a cancelled run has its errors at once. */
export class Comparer implements Follower {
  readonly work: number;
  private readonly loop: ExactLoop;
  private exact: Float64Array[];
  private errors: Float64Array[];
  private rows = 0;
  private maxError = -1;
  private endError = -1;
  private pointsLeftOut = 0;

  constructor(
    private readonly trees: Tree[],
    parameters: number[],
  ) {
    const system = systemOf(trees);
    this.work = 2 * workOf(system);
    this.loop = loopOf(system)(parameters);
    this.exact = trees.map(() => new Float64Array(0));
    this.errors = trees.map(() => new Float64Array(0));
  }

  catchUp(path: Trajectory): void {
    this.resize(path.x.length);
    this.loop(path.x, this.exact, this.rows, path.steps + 1);
    for (; this.rows <= path.steps; this.rows++) this.compareRow(path.y, this.rows);
  }

  result(): ExactComparison {
    this.resize(this.rows);
    return {
      exactTrees: this.trees,
      exact: this.exact,
      exactErrors: this.errors,
      maxError: this.maxError < 0 ? null : this.maxError,
      endError: this.endError < 0 ? null : this.endError,
      pointsLeftOut: this.pointsLeftOut,
    };
  }

  private resize(rows: number): void {
    this.exact = this.exact.map((column) => resized(column, rows));
    this.errors = this.errors.map((column) => resized(column, rows));
  }

  private compareRow(y: Float64Array[], row: number): void {
    const { exact, errors } = this;
    let largest = -1;
    let complete = true;
    for (let i = 0; i < y.length; i++) {
      if (exact[i][row] * 0 !== 0) {
        exact[i][row] = NaN;
        complete = false;
      }
      const error = (errors[i][row] = Math.abs(y[i][row] - exact[i][row]));
      if (error > largest) largest = error;
    }
    if (!complete) this.pointsLeftOut++;
    if (largest > this.maxError) this.maxError = largest;
    this.endError = largest;
  }
}
