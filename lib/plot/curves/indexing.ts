import type { Job } from '../../job';
import { extentOfRows } from './extent';
import {
  arcStray,
  LEAF_STEPS,
  middleOf,
  plotted,
  reachOf,
  WHOLE_RUN,
  type IndexedTrack,
  type Track,
} from './track';

// This file reads every point of a run. It compares where it could call Math, whose calls are slow on Hermes.

/** A quantity at each x of a run. */
export interface Column {
  xs: Float64Array;
  raw: Float64Array;
  bends: Float64Array | null;
  /** The steps are straight, and all but the last are equally long. */
  isEven: boolean;
}

const STEPS_PER_CHUNK = 4096;

/** The largest second difference of some rows; infinite if they have a gap. */
function sharpestEvenTurn(values: Float64Array, first: number, last: number): number {
  let most = 0;
  let least = 0;
  let value = values[first + 1];
  let rise = value - values[first];
  for (let row = first + 2; row <= last; row++) {
    const next = values[row];
    const nextRise = next - value;
    const turn = nextRise - rise;
    if (turn > most) most = turn;
    else if (!(turn >= least)) least = turn < 0 ? turn : -Infinity;
    rise = nextRise;
    value = next;
  }
  return most > -least ? most : -least;
}

/** The same for steps of any length: the largest change of slope, over the longest step. */
function sharpestTurn(xs: Float64Array, values: Float64Array, first: number, last: number): number {
  let most = 0;
  let least = 0;
  let longest = 0;
  const direction = xs[last] < xs[first] ? -1 : 1;
  let x = xs[first];
  let value = values[first];
  let slope = (values[first + 1] - value) / ((xs[first + 1] - x) * direction);
  for (let row = first + 1; row <= last; row++) {
    const nextX = xs[row];
    const next = values[row];
    const length = (nextX - x) * direction;
    const nextSlope = (next - value) / length;
    const turn = nextSlope - slope;
    if (turn > most) most = turn;
    else if (!(turn >= least)) least = turn < 0 ? turn : -Infinity;
    if (length > longest) longest = length;
    x = nextX;
    value = next;
    slope = nextSlope;
  }
  return (most > -least ? most : -least) * longest;
}

/** The most that any one of some steps strays from its own chord. */
function widestArc(track: Track, first: number, last: number): number {
  const { raw, log } = track;
  let widest = 0;
  for (let step = first; step < last; step++) {
    const reach = reachOf(track, step);
    const stray = log ? arcStray(track, raw[step], raw[step + 1], reach) : reach;
    if (stray > widest) widest = stray;
  }
  return widest;
}

export function* indexing({ xs, raw, bends, isEven }: Column, log: boolean): Job<IndexedTrack> {
  const steps = raw.length - 1;
  const values = log ? new Float64Array(raw.length) : raw;
  const spanCount = 2 << Math.ceil(Math.log2(Math.max(1, steps / LEAF_STEPS)));
  const strays = new Float64Array(spanCount);
  const lows = new Float64Array(spanCount);
  const highs = new Float64Array(spanCount);
  const track: IndexedTrack = { values, raw, log, leavesOut: false, bends, spans: { strays, lows, highs } };

  /** k steps that each turn by at most t stray from their chord by at most k²t/8, as a parabola does. */
  function indexLeaf(span: number, first: number, last: number): void {
    const count = last - first;
    const isEvenLeaf = isEven && last < steps;
    const turn = isEvenLeaf ? sharpestEvenTurn(values, first, last) : sharpestTurn(xs, values, first, last);
    const arc = bends ? widestArc(track, first, last) : 0;
    const stray = (strays[span] = count * count * (turn / 8 + arc));

    // A leaf that rises by more than its turns can undo has its extremes at its ends.
    const start = values[first];
    const end = values[last];
    const low = start < end ? start : end;
    const high = start < end ? end : start;
    if (isEvenLeaf && high - low - 4 * stray >= 0) {
      lows[span] = low;
      highs[span] = high;
    } else {
      ({ low: lows[span], high: highs[span] } = extentOfRows(track, first, last, arc));
    }
  }

  /** A span strays by no more than its middle row does, plus what the farther of its halves strays. */
  function joinHalves(span: number, first: number, middle: number, last: number): void {
    const left = 2 * span;
    const right = left + 1;
    const start = values[first];
    const x = xs[first];
    const offset = values[middle] - start - (values[last] - start) * ((xs[middle] - x) / (xs[last] - x));
    const distance = offset >= 0 ? offset : offset < 0 ? -offset : Infinity;
    strays[span] = distance + strays[strays[left] > strays[right] ? left : right];
    lows[span] = lows[lows[left] < lows[right] ? left : right];
    highs[span] = highs[highs[left] > highs[right] ? left : right];
  }

  function indexSpan(span: number, first: number, last: number): void {
    if (last - first <= LEAF_STEPS) return indexLeaf(span, first, last);
    const middle = middleOf(first, last);
    indexSpan(2 * span, first, middle);
    indexSpan(2 * span + 1, middle, last);
    joinHalves(span, first, middle, last);
  }

  function takeLogarithms(first: number, last: number): void {
    for (let row = first; row <= last; row++) {
      values[row] = plotted(raw[row], true);
      if (raw[row] <= 0) track.leavesOut = true;
    }
  }

  function* indexInChunks(span: number, first: number, last: number): Job<void> {
    if (last - first <= STEPS_PER_CHUNK) {
      if (log) takeLogarithms(first, last);
      indexSpan(span, first, last);
      return yield first / (steps || 1);
    }
    const middle = middleOf(first, last);
    yield* indexInChunks(2 * span, first, middle);
    yield* indexInChunks(2 * span + 1, middle, last);
    joinHalves(span, first, middle, last);
  }

  yield* indexInChunks(WHOLE_RUN, 0, steps);
  return track;
}
