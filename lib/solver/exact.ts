import type { Tree } from '../expression/tree';
import { System } from './system';
import { resized, type Trajectory } from './trajectory';

export interface ExactComparison {
  /** One column for each variable; NaN where the expression is not finite. */
  exact: Float64Array[] | null;
  maxError: number | null;
  endError: number | null;
  /** Points at which some exact expression is not finite. */
  pointsLeftOut: number;
}

export const NO_COMPARISON: ExactComparison = {
  exact: null,
  maxError: null,
  endError: null,
  pointsLeftOut: 0,
};

type ExactLoop = (xs: Float64Array, columns: Float64Array[], from: number, to: number) => void;

function compileExactLoop(trees: readonly Tree[]): ExactLoop {
  const system = new System(trees);
  return system.compile(
    'xs, columns, n, to',
    `${system.each((i) => `var column${i} = columns[${i}];`)}
    for (; n < to; n++) {
      ${system.assignSlopes(
        (i) => `column${i}[n]`,
        'xs[n]',
        () => 'NaN',
      )}
    }`,
  );
}

/** Compares a run with its exact solution as it grows, so that a cancelled run has its errors at once. */
export class Comparer {
  private readonly loop: ExactLoop;
  private columns: Float64Array[];
  private rows = 0;
  private maxError = -1;
  private endError = -1;
  private pointsLeftOut = 0;

  constructor(trees: readonly Tree[]) {
    this.loop = compileExactLoop(trees);
    this.columns = trees.map(() => new Float64Array(0));
  }

  catchUp(run: Trajectory): void {
    const columns = this.columns.map((column) => resized(column, run.x.length));
    this.columns = columns;
    this.loop(run.x, columns, this.rows, run.steps + 1);
    for (; this.rows <= run.steps; this.rows++) this.compareRow(run.y, columns, this.rows);
  }

  result(): ExactComparison {
    return {
      exact: this.columns.map((column) => resized(column, this.rows)),
      maxError: this.maxError < 0 ? null : this.maxError,
      endError: this.endError < 0 ? null : this.endError,
      pointsLeftOut: this.pointsLeftOut,
    };
  }

  private compareRow(y: Float64Array[], exact: Float64Array[], row: number): void {
    let largest = -1;
    let complete = true;
    for (let i = 0; i < y.length; i++) {
      const value = exact[i][row];
      if (value * 0 === 0) {
        const error = Math.abs(y[i][row] - value);
        if (error > largest) largest = error;
      } else {
        exact[i][row] = NaN;
        complete = false;
      }
    }
    if (!complete) this.pointsLeftOut++;
    if (largest > this.maxError) this.maxError = largest;
    this.endError = largest;
  }
}
