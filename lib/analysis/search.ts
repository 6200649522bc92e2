import { slopesOf } from '../codegen/slopes';
import type { Job } from '../job';
import { narrowed } from '../solver/bracket';
import type { Solution } from '../solver/solution';
import { rowAtOrBefore } from '../solver/trajectory';

// A quantity is sampled along the run to bracket what is sought, which is then a root on the method's interpolant.

type Along = (x: number) => number;

interface Sample {
  x: number;
  value: number;
}

/** A short run is sampled within its steps too: about this often in all, and at most so often in one step. */
const SAMPLES = 8000;
const MOST_PER_STEP = 32;
const SAMPLES_PER_CHUNK = 128;
/** A search starts this share of a sample past the cursor, so that it does not find the cursor's own place again. */
const HAIR = 1e-6;
/** Slopes are differences across this share of a bracket. */
const NUDGE = 1e-4;
/** A swing below this share of the value is rounding, or for an adaptive method its tolerance at work. */
const ROUNDING = 1e-13;
const TOLERANCE = 1e-7;

function quantityAlong({ model, spec, at }: Solution, quantity: number): Along {
  const formula = model.formulas[quantity - model.variables.length];
  if (!formula) return (x) => at(x)[quantity];
  const evaluate = slopesOf([formula.tree], spec.parameters);
  const out = new Float64Array(1);
  return (x) => (evaluate(x, Float64Array.from(at(x)), out), out[0]);
}

/** Offers each sample past `from` to `visit`, until that finds something. With no `from` it starts at the first point. */
function* scanning(
  { points: { x: xs }, stepsTaken }: Solution,
  along: Along,
  from: number | null,
  visit: (sample: Sample) => number | null,
): Job<number | null> {
  const pieces = Math.min(MOST_PER_STEP, Math.ceil(SAMPLES / stepsTaken));
  const firstStep = from === null ? 0 : rowAtOrBefore(xs, from);
  if (firstStep >= stepsTaken) return null;
  const length = xs[firstStep + 1] - xs[firstStep];
  const start = from === null ? xs[0] : from + (HAIR * length) / pieces;
  let found = visit({ x: start, value: along(start) });
  for (let count = firstStep * pieces + 1; found === null && count <= stepsTaken * pieces; count++) {
    const [step, piece] = [Math.floor(count / pieces), count % pieces];
    const x = piece === 0 ? xs[step] : xs[step] + ((xs[step + 1] - xs[step]) * piece) / pieces;
    if ((x - start) / length > 0) found = visit({ x, value: along(x) });
    if (count % SAMPLES_PER_CHUNK === 0) yield step / stepsTaken;
  }
  return found;
}

/** The top of `along` between two x, given a sample between them that is above both. */
function peakBetween(along: Along, before: number, highest: Sample, after: number): Sample {
  const nudge = NUDGE * (after - before);
  const rise: Along = (x) => along(x + nudge) - along(x - nudge);
  const [inside, outside] = [before + 2 * nudge, after - 2 * nudge];
  if (!(rise(inside) >= 0 && rise(outside) < 0)) return highest;
  const [x] = narrowed(rise, inside, outside, Math.abs(nudge) * NUDGE * NUDGE);
  const value = along(x);
  // Between straight steps the top is a computed point.
  return value > highest.value ? { x, value } : highest;
}

function peakAfter(run: Solution, along: Along, from: number | null): Job<number | null> {
  const noise = run.bends ? TOLERANCE : ROUNDING;
  let lowest = Infinity;
  let last = NaN;
  let top: { before: number; highest: Sample; after?: number } | null = null;
  return scanning(run, along, from, (sample) => {
    const { x, value } = sample;
    const slack = noise * Math.abs(value);
    if (value > (top ? top.highest.value : lowest + slack)) top = { before: last, highest: sample };
    else if (top) top.after ??= x;
    else if (value < lowest) lowest = value;
    last = x;
    return top && value < top.highest.value - slack
      ? peakBetween(along, top.before, top.highest, top.after ?? x).x
      : null;
  });
}

/**
 * The x of the next maximum of a quantity, or with `sign` −1 its next minimum. The run's ends do not count.
 * After the last one comes the first again.
 */
export function* nextExtremum(
  run: Solution,
  quantity: number,
  sign: 1 | -1,
  from: number | null,
): Job<number | null> {
  const plain = quantityAlong(run, quantity);
  const along: Along = (x) => sign * plain(x);
  const later = yield* peakAfter(run, along, from);
  return later === null && from !== null ? yield* peakAfter(run, along, null) : later;
}

function crossingAfter(run: Solution, offset: Along, from: number | null): Job<number | null> {
  let [before, last]: (Sample | undefined)[] = [];

  function rootBetween(start: Sample, end: Sample): number | null {
    const side = Math.sign(start.value);
    if (!(side * end.value < 0)) return end.value === 0 && side !== 0 ? end.x : null;
    const [x] = narrowed((at) => side * offset(at), start.x, end.x);
    // A formula can change its sign at a pole.
    return Math.abs(offset(x)) <= Math.abs(start.value) ? x : null;
  }

  /** Near a peak the level can be crossed twice between two samples. */
  function rootAtTurn(start: Sample, middle: Sample, end: Sample): number | null {
    const side = Math.sign(middle.value);
    const [first, gap, second] = [start, middle, end].map(({ value }) => side * value);
    if (!(gap < first && gap <= second && 2 * gap < Math.max(first, second))) return null;
    const { x, value } = peakBetween(
      (at) => -side * offset(at),
      start.x,
      { x: middle.x, value: -gap },
      end.x,
    );
    return rootBetween(start, { x, value: -side * value });
  }

  return scanning(run, offset, from, (sample) => {
    const found = last
      ? (rootBetween(last, sample) ?? (before ? rootAtTurn(before, last, sample) : null))
      : null;
    [before, last] = [last, sample];
    return found;
  });
}

/**
 * The next x at which a quantity has a value. After the last one comes the first again.
 * The start, whose values the user gave, comes only then: y = 0 is a throw's landing.
 */
export function* nextCrossing(
  run: Solution,
  quantity: number,
  level: number,
  from: number | null,
): Job<number | null> {
  const along = quantityAlong(run, quantity);
  const offset: Along = (x) => along(x) - level;
  const later = yield* crossingAfter(run, offset, from);
  if (later !== null) return later;
  if (offset(run.spec.x0) === 0) return run.spec.x0;
  return from === null ? null : yield* crossingAfter(run, offset, null);
}
