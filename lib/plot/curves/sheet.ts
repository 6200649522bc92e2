import { BEND_SIZE, bendAt } from '../../solver/bend';
import { METHODS } from '../../solver/method-table';
import type { Solution } from '../../solver/solution';
import { rowAtOrBefore } from '../../solver/trajectory';

/** Quantities at the same rows of x, ready to be indexed. */
export interface Sheet {
  xs: Float64Array;
  columns: Float64Array[];
  bends: Float64Array[] | null;
  /** The steps are straight, and all but the last are equally long. */
  isEven: boolean;
  /** Below about this size, the method's interpolant is noise. */
  floor: number;
}

const FLOOR_IN_ATOLS = 10;
const DIP_SAMPLES = 8;
/** About as many as a plot is wide in pixels. */
const FINE_STEPS = 300;

export function sheetOf({ points, bends, spec }: Solution): Sheet {
  const isEven = METHODS[spec.method].control === 'step';
  return { xs: points.x, columns: points.y, bends, isEven, floor: FLOOR_IN_ATOLS * spec.atol };
}

/** For a draft, which is gone in a frame: if no step is much wider than a pixel of the first view, all are straight. */
export function roughSheetOf(run: Solution): Sheet {
  const sheet = sheetOf(run);
  const { xs } = sheet;
  if (!sheet.bends) return sheet;
  const span = xs[xs.length - 1] - xs[0];
  for (let row = 1; row < xs.length; row++) if ((xs[row] - xs[row - 1]) / span > 1 / FINE_STEPS) return sheet;
  return { ...sheet, columns: [...sheet.columns], bends: null };
}

/** Errors are known only at the points, so their steps are straight. */
export function errorSheetOf(run: Solution, errors: Float64Array[]): Sheet {
  return { ...sheetOf(run), columns: errors, bends: null };
}

/** The rows from one x to another, in the run's direction. It shares the sheet's numbers. */
export function sheetBetween(sheet: Sheet, from: number, to: number): Sheet {
  const [first, last] = [from, to].map((x) => rowAtOrBefore(sheet.xs, x));
  return {
    ...sheet,
    xs: sheet.xs.subarray(first, last + 1),
    columns: sheet.columns.map((column) => column.subarray(first, last + 1)),
    bends: sheet.bends?.map((bends) => bends.subarray(first * BEND_SIZE, last * BEND_SIZE)) ?? null,
  };
}

/** A logarithm shows a bend that dips to 0 between two positive rows as a plunge. Such a step is drawn straight. */
export function bendsForLog(raw: Float64Array, bends: Float64Array, floor: number): Float64Array {
  const kept = bends.slice();
  for (let step = 0, at = 0; step < raw.length - 1; step++, at += BEND_SIZE) {
    const from = raw[step];
    const to = raw[step + 1];
    const least = from < to ? from : to;
    const depth = Math.abs(bends[at]) + Math.abs(bends[at + 1]) + Math.abs(bends[at + 2]);
    if (!(least > 0) || (least > floor && least > depth)) continue;
    let dips = least <= floor;
    for (let theta = 1 / DIP_SAMPLES; theta < 1 && !dips; theta += 1 / DIP_SAMPLES)
      dips = from + theta * (to - from) + bendAt(bends, at, theta) <= 0;
    if (dips) kept.fill(0, at, at + BEND_SIZE);
  }
  return kept;
}
