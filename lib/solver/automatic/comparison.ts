import { rangeOf } from '../../extent';
import { BEND_SIZE, bendReach } from '../bend';
import { rowAtOrBefore } from '../trajectory';
import { OFF_SHARE } from '../verdict';
import { UNDERFLOW } from './floors';
import { noiseOver } from './noise';
import type { Pass } from './pass';
import { pointAt, pointAtRow, valueIn, type Path } from './points';

/** Errors are about in proportion to the tolerance. This share of the ratio of two tolerances is relied on. */
const TRUST = 0.4;
const GAIN_AT_ROOT = 1;
/** The fine pass's error may be this share of a value at the end, and this on the way. */
const END_SHARE = 4e-6;
const WAY_SHARE = 1e-5;
/** The passes may differ by this share of a variable's range. */
const RANGE_SHARE = 1e-2;
/** A steep front, or an ending, may stand this share of the way travelled to one side. */
const SHIFT_SHARE = 3e-7;
/** Points this many times a singularity's uncertainty from it are left out. */
const TRIMMED = 100;
/** In the shortest steps: this close to a blow-up that errors have made, they outweigh the solution's own change. */
const CLOSE = 3e3;
/** A value this far below its recent size is crossing 0. */
const CROSSING_SHARE = 3e-4;
/** On the way, values this far below a variable's range have only their steps' own error control. */
const UNSEEN_SHARE = 1e-13;
/** The end's error is not taken for less than that of these last rows, in case it happens to be crossing 0. */
export const RECENT_ROWS = 6;
/** Over this share of the way, a start from beside y0 still shows. */
const HAIR_SHARE = 1e-3;
/** Passes that have not settled scatter, and two of them may lie this many times closer to each other than to the truth. */
const UNSETTLED = 4;
/** Gathered noise is a sum of worst cases. */
export const NOISE_OVERSTATED = 10;

const isSingular = ({ halt }: Pass): boolean => halt?.cause === 'blowUp' || halt?.cause === 'infiniteSlope';

/** Whether variable i comes within `allowed` of `value`, somewhere within `shift` of x. */
function passesNear(
  path: Path,
  i: number,
  x: number,
  shift: number,
  value: number,
  allowed: number,
): boolean {
  const ends = [x - shift, x + shift];
  const values = ends.map(
    (end) => pointAt(path, (end - path.x[0]) * (path.x[path.steps] - path.x[0]) > 0 ? end : path.x[0]).y[i],
  );
  const rows = ends.map((end) => rowAtOrBefore(path.x, end, path.steps));
  let [low, high] = [Math.min(...values), Math.max(...values)];
  const isNear = (): boolean => value >= low - allowed && value <= high + allowed;
  for (let row = Math.min(...rows) + 1, last = Math.max(...rows); row <= last && !isNear(); row++) {
    // A peak lies between the rows.
    const reach = bendReach(path.bends[i], (row - 1) * BEND_SIZE);
    low = Math.min(low, path.y[i][row] - reach);
    high = Math.max(high, path.y[i][row] + reach);
  }
  return isNear();
}

/** Whether both passes grow alike into their singularities. One that only their errors have made does not. */
function growAlike(coarse: Pass, fine: Pass, margin: number): boolean {
  const i = fine.halt?.variable ?? 0;
  const riseAlike = (near: number, far: number): boolean => {
    const [first, second] = [coarse, fine].map(
      ({ path, lastX }) => pointAt(path, lastX - near).y[i] - pointAt(path, lastX - far).y[i],
    );
    return Math.abs(first - second) <= Math.abs(second) / 2;
  };
  const far = Math.min(100, Math.abs((fine.lastX - fine.path.x[0]) / margin) / 2);
  const close = Math.sign(margin) * CLOSE * fine.resolution;
  const hasRoomClose = fine.halt?.cause === 'blowUp' && 10 * Math.abs(close) < Math.abs(margin);
  return riseAlike(margin, far * margin) && (!hasRoomClose || riseAlike(close, 10 * close));
}

/** Two passes side by side. */
export class Comparison {
  /** The first row of the coarse pass to compare. */
  readonly firstRow: number;
  readonly lastRow: number;
  readonly spreads: number[];
  /** How many times as accurate the fine pass is taken to be. */
  private readonly gain: number;
  private ranges: number[];
  /** The passes end at the same x, as far as it can be told. */
  readonly endsAlike: boolean;
  /** The largest relative difference in the recent rows. */
  private readonly recent: number[];

  constructor(
    readonly coarse: Pass,
    readonly fine: Pass,
    private readonly noiseTimes: number,
  ) {
    const { x: xs, steps, y } = fine.path;
    const travelled = fine.lastX - xs[0];
    const gap = Math.abs(fine.lastX - coarse.lastX);
    const gain = (TRUST * coarse.effort.tolerance) / fine.effort.tolerance;
    this.gain = fine.roots.isTouched ? Math.min(gain, GAIN_AT_ROOT) : gain;
    // Where doubles run out says nothing of the solution, so the earlier of two such stops serves for both.
    const areBothSpent = [coarse, fine].every(
      ({ halt }) => halt && !halt.cause && halt.reason !== 'maxPoints',
    );
    this.endsAlike =
      areBothSpent || gap <= SHIFT_SHARE * this.gain * Math.abs(travelled) + 100 * fine.resolution;
    const margin = areBothSpent
      ? gap
      : Math.max((TRIMMED * gap) / this.gain, 1e-9 * Math.abs(travelled), 100 * fine.resolution);
    const isTrimmed = areBothSpent || (isSingular(fine) && this.endsAlike);
    this.lastRow = isTrimmed ? rowAtOrBefore(xs, fine.lastX - Math.sign(travelled) * margin, steps) : steps;
    if (this.endsAlike && isSingular(fine))
      this.endsAlike = growAlike(coarse, fine, Math.sign(travelled) * margin);
    const settled = xs[0] + (fine.isBeside ? HAIR_SHARE * travelled : 0);
    this.firstRow = rowAtOrBefore(coarse.path.x, settled, coarse.path.steps) + 1;
    this.ranges = y.map((column) => rangeOf(column, this.lastRow));
    this.spreads = y.map(() => 0);
    this.recent = y.map(() => 0);
  }

  /** Takes the ranges only up to x, since values that are off may have widened them beyond measure. */
  trustUpTo(x: number): void {
    const { path } = this.fine;
    this.ranges = path.y.map((column) => rangeOf(column, rowAtOrBefore(path.x, x, path.steps)));
    this.spreads.fill(0);
  }

  /** The rows of the coarse pass that can be compared. */
  get rows(): number {
    return rowAtOrBefore(this.coarse.path.x, this.fine.path.x[this.lastRow], this.coarse.path.steps);
  }

  /** Whether the coarse pass's row agrees with the fine pass's step that holds it: to five digits, or else to the eye. */
  agrees(row: number, step: number, isStrict: boolean, isRecent: boolean): boolean {
    const { path: coarse } = this.coarse;
    const { path: fine } = this.fine;
    const { gain } = this;
    const x = coarse.x[row];
    const shift = SHIFT_SHARE * (isStrict ? gain : 1) * Math.abs(x - fine.x[0]) + this.fine.blur;
    const theta = (x - fine.x[step]) / (fine.x[step + 1] - fine.x[step]);
    for (let i = 0; i < coarse.y.length; i++) {
      const value = coarse.y[i][row];
      const range = this.ranges[i];
      const difference = Math.abs(value - valueIn(fine, i, step, theta));
      const size = Math.abs(value) + 4 * Math.abs(value - coarse.y[i][row - 1]);
      const digits = WAY_SHARE * gain * size + UNSEEN_SHARE * range + UNDERFLOW;
      const allowed = !isStrict
        ? OFF_SHARE * range + UNDERFLOW
        : digits < RANGE_SHARE * range
          ? digits
          : RANGE_SHARE * range + UNDERFLOW;
      if (difference <= allowed) {
        if (isRecent && difference <= WAY_SHARE * gain * size)
          this.recent[i] = Math.max(this.recent[i], difference / size || 0);
      } else {
        const slope = (fine.y[i][step + 1] - fine.y[i][step]) / (fine.x[step + 1] - fine.x[step]);
        const isShifted = difference <= shift * Math.abs(slope) && difference <= OFF_SHARE * range;
        if (isShifted || passesNear(fine, i, x, shift, value, allowed)) continue;
        if (!this.isNoise(i, x, difference)) return false;
      }
      if ((difference > allowed || !isStrict) && difference > this.spreads[i]) this.spreads[i] = difference;
    }
    return true;
  }

  /** Each variable's estimated error at the last row, and whether all have five digits there. */
  end(isConverged: boolean): { errors: number[]; isPrecise: boolean } {
    const { path } = this.fine;
    const { x, y } = pointAtRow(path, this.lastRow);
    const other = pointAt(this.coarse.path, x).y;
    let isPrecise = this.endsAlike;
    const errors = path.y.map((column, i) => {
      const own = Math.abs(y[i]);
      // The last step may be a sliver. A step is about the fifth root of the tolerance of the time in which things change.
      const change = Math.abs(y[i] - column[Math.max(0, this.lastRow - 2)]);
      const nearby = Math.min(change / this.fine.effort.tolerance ** 0.2, this.ranges[i]);
      const size = own + Math.min(4 * change, this.ranges[i]);
      const difference = Math.abs(y[i] - other[i]);
      const doubt = Math.max(difference, this.recent[i] * size);
      const hasDigits = doubt <= END_SHARE * this.gain * Math.max(own, CROSSING_SHARE * nearby) + UNDERFLOW;
      if (!hasDigits && !this.fine.halt && !this.isNoise(i, x, doubt)) isPrecise = false;
      const least = size * Math.max(this.fine.effort.tolerance, Number.EPSILON * Math.sqrt(this.lastRow + 1));
      const error = Math.max(!hasDigits ? UNSETTLED * doubt : isConverged ? doubt / this.gain : doubt, least);
      // Rounding can be the same in both passes, as in 1 − cos(x) near 0.
      const gathered = this.fine.floors.gathered[i] / NOISE_OVERSTATED;
      return gathered > error ? Math.max(error, Math.min(gathered, this.noiseAt(i, x, true))) : error;
    });
    return { errors, isPrecise };
  }

  private isNoise(i: number, x: number, difference: number): boolean {
    // The undamped noise is the larger, and needs no Jacobian.
    return [false, true].every((isDamped) => difference <= this.noiseTimes * this.noiseAt(i, x, isDamped));
  }

  private noiseAt(i: number, x: number, isDamped: boolean): number {
    const { path } = this.fine;
    const point = pointAt(path, x);
    const noise = noiseOver(this.fine.phaseAt(x), point, Math.abs(x - path.x[0]), isDamped);
    return noise[i] + Number.EPSILON * Math.abs(point.y[i]);
  }
}
