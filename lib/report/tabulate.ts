import { isInterpolated, isOffAt, onSolution, quantitiesAt } from '../analysis/reading';
import type { Run } from '../analysis/run';
import { slopesOf } from '../codegen/slopes';
import type { Study } from '../plot/scenes/study';
import { smallestStep } from '../solver/grid';
import { valuesAt } from '../solver/trajectory';
import type { Off } from '../solver/verdict';
import { columnsOf, type Column } from './columns';
import { hasFixedStep, lastX, rowsOf, type Rows, type Spacing } from './rows';

/** One run in one row. */
interface Reading {
  quantities: number[];
  isInterpolated: boolean;
  isOff: boolean;
}

export interface Row {
  /** One for each column. One that is not finite is an empty cell. */
  values: number[];
  readings: Reading[];
}

/** What the table shows and the CSV holds. Rows are worked out when they are asked for. */
export interface Tabulation {
  study: Study;
  xs: Float64Array;
  columns: Column[];
  /** For each run: some row may be interpolated. */
  interpolates: boolean[];
  rowAt: (row: number) => Row;
}

const NO_VARIABLES = new Float64Array(0);
const PAST_THE_STOP: Reading = { quantities: [], isInterpolated: false, isOff: false };

function mayInterpolate(run: Run, { xs, stride }: Rows): boolean {
  if (!hasFixedStep(run) || xs === run.points.x) return false;
  const steps = (stride ?? NaN) / run.spec.h;
  return !(Math.abs(steps - Math.round(steps)) <= 2 * Number.EPSILON * steps);
}

function isPastStop(run: Run, x: number): boolean {
  const { x0, xEnd } = run.spec;
  return Math.sign(xEnd - x0) * (x - lastX(run)) > (hasFixedStep(run) ? smallestStep(x0, x) / 2 : 0);
}

function readerOf(run: Run, off: Off | null, xs: Float64Array): (row: number) => Reading {
  // A long export of the run's own steps would spend most of its time in finding them again.
  if (xs === run.points.x)
    return (row) => ({
      quantities: quantitiesAt(run, xs[row], valuesAt(run.points, row)),
      isInterpolated: false,
      isOff: isOffAt(run, off, xs[row]),
    });
  return (row) => {
    if (isPastStop(run, xs[row])) return PAST_THE_STOP;
    const x = onSolution(run, xs[row]);
    return {
      quantities: quantitiesAt(run, x),
      isInterpolated: isInterpolated(run, x),
      isOff: isOffAt(run, off, x),
    };
  };
}

export function tabulate(study: Study, spacing: Spacing): Tabulation {
  const { runs, checks } = study;
  const rows = rowsOf(study, spacing);
  const { xs } = rows;
  const columns = columnsOf(study);
  const readers = runs.map((run, k) => readerOf(run, checks[k]?.off ?? null, xs));
  const [{ exactTrees, spec }] = runs;
  const evaluateExact = exactTrees && slopesOf(exactTrees, spec.parameters);
  const exact = new Float64Array(spec.y0.length);

  function rowAt(row: number): Row {
    evaluateExact?.(xs[row], NO_VARIABLES, exact);
    const readings: Reading[] = [];
    for (let k = 0; k < readers.length; k++) readings[k] = readers[k](row);
    const values: number[] = [];
    for (let k = 0; k < columns.length; k++) {
      const { run, index, isError } = columns[k];
      const value = run === null ? exact[index] : (readings[run].quantities[index] ?? NaN);
      values[k] = isError ? Math.abs(value - exact[index]) : value;
    }
    return { values, readings };
  }

  return { study, xs, columns, interpolates: runs.map((run) => mayInterpolate(run, rows)), rowAt };
}
