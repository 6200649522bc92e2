import type { Run } from '../analysis/run';
import type { Study } from '../plot/scenes/study';
import { decimal } from '../plot/view/tick-labels';
import { smallestStep } from '../solver/grid';
import { METHODS } from '../solver/method-table';
import { rowAtOrBefore } from '../solver/trajectory';

/** A row every so much of x, or one at each of the solver's steps. */
export type Spacing = number | 'steps';

/** Where the table and the CSV have rows: from x0 to the last point that any run reached. */
export interface Rows {
  xs: Float64Array;
  /** All rows but the last lie at x0 plus whole multiples of this; null if there is no such number. */
  stride: number | null;
}

const FEWEST_ROUND_ROWS = 12;
/** An interval up to this long has a row at every whole number. */
const LONGEST_IN_ONES = 200;

export const lastX = ({ points, stepsTaken }: Run): number => points.x[stepsTaken];
const reachOf = (run: Run): number => Math.abs(lastX(run) - run.spec.x0);
const furthestOf = ({ runs }: Study): Run =>
  runs.reduce((far, run) => (reachOf(run) > reachOf(far) ? run : far));

export const hasFixedStep = ({ spec }: Run): boolean => METHODS[spec.method].control === 'step';

/** The value as units · 10^exponent, in the fewest digits. */
function digitsOf(value: number): { units: number; exponent: number } {
  const [, whole, fraction, power] = /^(-?\d)\.?(\d*)e(.+)$/.exec(value.toExponential()) ?? [];
  return { units: Number(whole + fraction), exponent: Number(power) - fraction.length };
}

/** Rows count from x0 unless it has finer digits than Δ: a start at 1e-6 still has a row at 1. */
function originOf(x0: number, delta: number): number {
  return digitsOf(x0).exponent >= digitsOf(delta).exponent ? x0 : 0;
}

/** origin + k · Δ as decimals add up, so that 3 × 0.1 is 0.3. */
function gridFrom(origin: number, delta: number): (k: number) => number {
  const { units, exponent } = digitsOf(delta);
  const scale = decimal(1, Math.max(0, -exponent));
  const [first, step] = [Math.round(origin * scale), exponent < 0 ? units : delta];
  return (k) => (Number.isSafeInteger(first + k * step) ? (first + k * step) / scale : origin + k * delta);
}

/** The least Δ that keeps the rows within the limit on points, and apart as doubles. */
export function leastSpacing(study: Study): number {
  const run = furthestOf(study);
  return Math.max(reachOf(run) / run.spec.maxPoints, smallestStep(run.spec.x0, lastX(run)));
}

/** 1, 2 or 5 times a power of ten, with rows on its own multiples. */
export function roundSpacing(study: Study): number {
  const run = furthestOf(study);
  const { x0, xEnd } = run.spec;
  const reach = reachOf(run) || Math.abs(xEnd - x0);
  const most = Math.min(reach / FEWEST_ROUND_ROWS, reach <= LONGEST_IN_ONES ? 1 : Infinity);
  const power = Math.floor(Math.log10(most));
  const suits = (delta: number): boolean => {
    const count = Math.abs(originOf(x0, delta) / delta);
    return delta <= most && Math.abs(count - Math.round(count)) <= 4 * Number.EPSILON * count;
  };
  const round = [5, 2].map((units) => decimal(units, power)).find(suits) ?? decimal(1, power);
  return round >= leastSpacing(study) ? round : decimal(1, Math.ceil(Math.log10(leastSpacing(study))));
}

/** A method's own steps are what its user came to see. Automatic's are no one's choice. */
export function firstSpacing(study: Study): Spacing {
  return METHODS[study.runs[0].spec.method].control === 'none' ? roundSpacing(study) : 'steps';
}

function rowsEvery(delta: number, run: Run): Rows {
  const [x0, end] = [run.spec.x0, lastX(run)];
  const direction = end < x0 ? -1 : 1;
  const origin = originOf(x0, delta);
  const grid = gridFrom(origin, delta);
  // A row that only rounding parts from an end is that end.
  const slack = (at: number): number => Math.min(delta / 2, smallestStep(origin, at));
  const first = Math.floor((direction * (x0 - origin) + slack(x0)) / delta) + 1;
  const last = Math.ceil((direction * (end - origin) - slack(end)) / delta) - 1;
  const xs = new Float64Array(end === x0 ? 1 : Math.max(0, last - first + 1) + 2);
  for (let row = 1; row < xs.length - 1; row++) xs[row] = grid(direction * (first + row - 1));
  xs[0] = x0;
  xs[xs.length - 1] = end;
  return { xs, stride: origin === x0 ? delta : null };
}

/** The first run's steps, and past its stop those of the run that got furthest. */
function rowsAtSteps(run: Run, furthest: Run): Rows {
  if (run === furthest) return { xs: run.points.x, stride: hasFixedStep(run) ? run.spec.h : null };
  const { x0, xEnd } = run.spec;
  const justPast = lastX(run) + (Math.sign(xEnd - x0) * smallestStep(x0, lastX(run))) / 2;
  const later = furthest.points.x.subarray(rowAtOrBefore(furthest.points.x, justPast) + 1);
  const xs = new Float64Array(run.points.x.length + later.length);
  xs.set(run.points.x);
  xs.set(later, run.points.x.length);
  return { xs, stride: null };
}

/** A Δ below `leastSpacing` gives way to the round one. */
export function rowsOf(study: Study, spacing: Spacing): Rows {
  const furthest = furthestOf(study);
  if (spacing === 'steps') return rowsAtSteps(study.runs[0], furthest);
  return rowsEvery(spacing >= leastSpacing(study) ? spacing : roundSpacing(study), furthest);
}
