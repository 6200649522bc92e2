import { extentBetween, union, type Extent } from '../extent';
import { finish, type Job } from '../job';
import { rowAtOrBefore } from '../solver/trajectory';
import { OFF_SHARE, type Off, type OffCause, type Verdict } from '../solver/verdict';
import { followsSlopes } from './branch';
import { errorsBetween } from './exact';
import type { Run } from './run';
import { isUnstable, stopCauseOf, type StopCause } from './stop-cause';
import { sampling, truthOf, type Truth } from './truth';

/** A run held against Automatic. */
export interface Check extends Verdict {
  /** Nothing is off, the solution does not end, and Automatic has its five digits. Only this earns a tick. */
  isSound: boolean;
  /** Null for a run of Automatic itself. */
  truth: Truth | null;
  /** |y − truth| at the run's points; NaN where the truth is not known. Null for a run of Automatic. */
  errors: Float64Array[] | null;
  /** The variables whose typed exact solution is not the true one. */
  wrongExact: number[];
  stopCause: StopCause | null;
  /** The run is off, and its method is unstable at this h. */
  isUnstable: boolean;
}

const ROWS_PER_CHUNK = 8192;
/** A typed exact solution may have rounded constants; it is at fault from this share of the range. */
const EXACT_SHARE = 1e-3;
/** The truth's error on the way, as a share of its value. */
const TRUTH_SHARE = 1e-6;
/** A run keeps the shape if its extremes are within this share of the range of the true solution's. */
const SHAPE_SHARE = 0.25;

function* extentOf(column: Float64Array, from = 0): Job<Extent> {
  const parts: Extent[] = [];
  for (let first = from; first < column.length; first += ROWS_PER_CHUNK) {
    parts.push(extentBetween(column, first, Math.min(first + ROWS_PER_CHUNK, column.length) - 1));
    yield 1;
  }
  return union(parts);
}

/** The first and the last row at which some error is above its variable's limit; null if there is none. */
function* rowsAbove(errors: Float64Array[], limits: number[]): Job<[first: number, last: number] | null> {
  let [first, last] = [Infinity, -1];
  for (let i = 0; i < errors.length; i++) {
    const [column, limit] = [errors[i], limits[i]];
    for (let row = 0; row < column.length; row++) {
      if (column[row] > limit) [first, last] = [Math.min(first, row), Math.max(last, row)];
      if (row % ROWS_PER_CHUNK === 0) yield 1;
    }
  }
  return last < 0 ? null : [first, last];
}

/** A share of each variable's range, and above the truth's own errors and the rounding of `steps` steps. */
function limitsOf(extents: Extent[], share: number, { selfCheck }: Truth, steps: number): number[] {
  return extents.map(({ low, high }, i) => {
    const rounding = Number.EPSILON * (steps + 100) * Math.max(Math.abs(low), Math.abs(high));
    return Math.max(share * (high - low), selfCheck.spreads[i] + rounding);
  });
}

/** Whether the run goes on covering the ground that the true solution does, as it does on a strange attractor. */
function* keepsShape(run: Run, truth: Truth, from: number): Job<boolean> {
  if (!truth.selfCheck.isChaotic || run.status !== 'done' || truth.status !== 'done') return false;
  for (let i = 0; i < run.points.y.length; i++) {
    const { low, high } = yield* extentOf(run.points.y[i], rowAtOrBefore(run.points.x, from));
    // The ground is that of the later half of the stretch on which the truth is known.
    const knownTo = rowAtOrBefore(truth.points.x, truth.selfCheck.verdict.off?.from ?? truth.spec.xEnd);
    const { low: trueLow, high: trueHigh } = yield* extentOf(
      truth.points.y[i].subarray(0, knownTo + 1),
      knownTo >> 1,
    );
    const slack = SHAPE_SHARE * (trueHigh - trueLow);
    if (!(low >= trueLow - slack && high <= trueHigh + slack && high - low >= slack)) return false;
  }
  return run.points.y.length > 1;
}

function hasForked({ points, spec }: Run, { selfCheck: { forksFrom } }: Truth, row: number): boolean {
  return forksFrom !== null && Math.abs(points.x[row] - spec.x0) > Math.abs(forksFrom - spec.x0);
}

function* wrongExactOf(run: Run, truth: Truth, columns: Float64Array[], extents: Extent[]): Job<number[]> {
  const { exact, stepsTaken } = run;
  const errors = exact ? yield* errorsBetween(exact, columns) : [];
  // Beside a blow-up the truth itself has only two digits.
  const limits = limitsOf(
    extents,
    truth.selfCheck.verdict.ending ? OFF_SHARE : EXACT_SHARE,
    truth,
    stepsTaken,
  );
  const wrong: number[] = [];
  for (let i = 0; i < errors.length; i++) {
    const rows = yield* rowsAbove([errors[i]], [limits[i]]);
    if (!rows) continue;
    const isOtherSolution =
      hasForked(run, truth, rows[0]) && rows.every((row) => followsSlopes(run, columns, i, row));
    if (!isOtherSolution) wrong.push(i);
  }
  return wrong;
}

/** The verdict on a run of one of the eight methods. */
function* judging(
  run: Run,
  truth: Truth,
  columns: Float64Array[],
  errors: Float64Array[],
  limits: number[],
): Job<Verdict> {
  const { points, stepsTaken: last } = run;
  const own = truth.selfCheck.verdict;
  const wrong = yield* rowsAbove(errors, limits);
  const unknownFrom = Number.isNaN(columns[0][last]) ? columns[0].findIndex(Number.isNaN) : Infinity;
  const first = Math.min(wrong?.[0] ?? Infinity, unknownFrom);
  const off: Off | null =
    first > last
      ? null
      : {
          from: points.x[Math.max(0, first - 1)],
          to: points.x[unknownFrom <= last || !wrong ? last : wrong[1]],
        };
  const unknownCause: OffCause = own.ending ? 'ended' : (own.offCause ?? 'unchecked');
  const onTheWay = truth.selfCheck.spreads.map(
    (spread, i) => spread + TRUTH_SHARE * Math.abs(columns[i][last]),
  );
  const doubts = run.status === 'done' && own.endErrors ? own.endErrors : onTheWay;
  return {
    off,
    offCause: off && (!wrong ? unknownCause : hasForked(run, truth, wrong[0]) ? 'forked' : 'wrong'),
    endErrors: unknownFrom <= last ? null : errors.map((column, i) => column[last] + doubts[i]),
    ending: own.ending,
  };
}

export function* checking(run: Run): Job<Check> {
  const truth = yield* truthOf(run);
  const isOwn = run.selfCheck !== null;
  const columns = isOwn && !run.exact ? [] : yield* sampling(truth, run.points.x);
  const extents: Extent[] = [];
  for (const column of columns) extents.push(yield* extentOf(column));

  const errors = isOwn ? null : yield* errorsBetween(run.points.y, columns);
  const verdict = errors
    ? yield* judging(run, truth, columns, errors, limitsOf(extents, OFF_SHARE, truth, run.stepsTaken))
    : truth.selfCheck.verdict;
  const { off, offCause, ending } = verdict;
  const isChaos = off && offCause !== 'unchecked' && (yield* keepsShape(run, truth, off.from));
  const wasUnstable = (offCause === 'wrong' || run.status === 'stopped') && isUnstable(run, truth, off);
  return {
    ...verdict,
    offCause: isChaos ? 'chaos' : offCause,
    isSound: run.status === 'done' && !off && !ending && (!isOwn || truth.selfCheck.isPrecise),
    truth: isOwn ? null : truth,
    errors,
    wrongExact: yield* wrongExactOf(run, truth, columns, extents),
    isUnstable: offCause === 'wrong' && wasUnstable,
    stopCause: stopCauseOf(run, truth, verdict, wasUnstable),
  };
}

/** The app runs `checking` in slices, after the first picture; this runs it in one go. */
export function check(run: Run): Check {
  return finish(checking(run));
}
