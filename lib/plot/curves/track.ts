import type { Job } from '../../job';
import { BEND_SIZE, bendAt, bendReach } from '../../solver/extension';

/**
 * One quantity along a run, indexed so that drawing it costs what the picture needs and not what the run holds.
 *
 * The steps are halved again and again into spans. Each span is known by its middle row, and records how far the
 * curve strays from the span's chord. Drawing takes the chord of the longest span that strays too little to see.
 */
export interface Track {
  /** The plotted values: log10 of `raw` on a logarithmic track. NaN is a gap. */
  values: Float64Array;
  raw: Float64Array;
  log: boolean;
  /** The logarithm has left out a value that is not positive. */
  leavesOut: boolean;
  /** Dormand–Prince's continuous extension of `raw`; null if steps are straight. */
  bends: Float64Array | null;
  /** Infinite for a span with a gap. Null for x itself, which never strays. */
  stray: Float64Array | null;
  /** The extremes of each long span, at `extremesIndex` of its middle row and the place after. */
  extremes: Float64Array;
}

export type Extent = [low: number, high: number];

/** Spans of at least this many steps record their extremes. Their middle rows are at least 4 apart. */
export const LONG_SPAN = 8;

const STEPS_PER_CHUNK = 2048;
const PEAK_SAMPLES = 16;

export function extremesIndex(middle: number): number {
  return (middle >> 2) << 1;
}

export function plotted(raw: number, log: boolean): number {
  return log ? (raw > 0 ? Math.log10(raw) : NaN) : raw;
}

/** The raw value a share θ of the way through a step. */
export function rawAt({ raw, bends }: Track, step: number, theta: number): number {
  const chord = raw[step] + theta * (raw[step + 1] - raw[step]);
  return bends ? chord + bendAt(bends, step * BEND_SIZE, theta) : chord;
}

/** How far a step's raw curve strays from its chord. An overflowed bend is drawn straight. */
export function reachOf({ bends }: Track, step: number): number {
  const reach = bends ? bendReach(bends, step * BEND_SIZE) : 0;
  return reach < Infinity ? reach : 0;
}

/** How far an arc between two raw values, of the given raw reach, strays from its plotted chord. */
export function arcStray({ log }: Track, from: number, to: number, reach: number): number {
  if (!log) return reach;
  const least = Math.min(from, to);
  if (least <= reach) return Infinity;
  return Math.log10(least / (least - reach)) + (Math.LN10 / 8) * Math.log10(to / from) ** 2;
}

export function trackOfX(xs: Float64Array): Track {
  return {
    values: xs,
    raw: xs,
    log: false,
    leavesOut: false,
    bends: null,
    stray: null,
    extremes: new Float64Array(0),
  };
}

/** Widens `extent` to a span's rows, and to the peaks that lie between them. */
function widenBySpan(extent: Extent, track: Track, a: number, b: number): void {
  const { values, raw, bends, extremes } = track;
  let low = extent[0];
  let high = extent[1];
  if (b - a >= LONG_SPAN) {
    const at = extremesIndex((a + b) >> 1);
    if (extremes[at] < low) low = extremes[at];
    if (extremes[at + 1] > high) high = extremes[at + 1];
  } else {
    for (let row = a; row <= b; row++) {
      const value = values[row];
      if (value < low) low = value;
      if (value > high) high = value;
      // A bend of reach r tilts the curve by at most 4r, so a steeper step has no peak.
      const mayPeak =
        bends !== null && row < b && 4 * reachOf(track, row) > Math.abs(raw[row + 1] - raw[row]);
      for (let sample = 1; mayPeak && sample < PEAK_SAMPLES; sample++) {
        const between = plotted(rawAt(track, row, sample / PEAK_SAMPLES), track.log);
        if (between < low) low = between;
        if (between > high) high = between;
      }
    }
  }
  extent[0] = low;
  extent[1] = high;
}

/** The curve's extremes from its start up to row `last`. Low is above high if it has no values there. */
export function extentOf(track: Track, last = track.values.length - 1): Extent {
  const extent: Extent = [Infinity, -Infinity];
  let a = 0;
  let b = track.values.length - 1;
  while (b > last && b - a >= LONG_SPAN) {
    const middle = (a + b) >> 1;
    if (middle > last) b = middle;
    else widenBySpan(extent, track, a, (a = middle));
  }
  widenBySpan(extent, track, a, Math.min(b, last));
  return extent;
}

export function* indexing(
  xs: Float64Array,
  raw: Float64Array,
  bends: Float64Array | null,
  log: boolean,
): Job<Track> {
  const steps = raw.length - 1;
  const values = log ? new Float64Array(raw.length) : raw;
  const stray = new Float64Array(raw.length);
  const extremes = new Float64Array(extremesIndex(steps) + 2);
  const track: Track = { values, raw, log, leavesOut: false, bends, stray, extremes };
  const extent: Extent = [0, 0];

  /** Indexes a span, given how far its two halves stray. */
  function join(a: number, b: number, left: number, right: number): number {
    const middle = (a + b) >> 1;
    const start = values[a];
    const x = xs[a];
    const offset = values[middle] - start - (values[b] - start) * ((xs[middle] - x) / (xs[b] - x));
    if (b - a >= LONG_SPAN) {
      extent[0] = Infinity;
      extent[1] = -Infinity;
      widenBySpan(extent, track, a, middle);
      widenBySpan(extent, track, middle, b);
      extremes[extremesIndex(middle)] = extent[0];
      extremes[extremesIndex(middle) + 1] = extent[1];
    }
    return (stray[middle] =
      (offset >= 0 ? offset : offset < 0 ? -offset : Infinity) + (left > right ? left : right));
  }

  function indexShort(a: number, b: number): number {
    if (b - a === 1) return bends ? arcStray(track, raw[a], raw[b], reachOf(track, a)) : 0;
    const middle = (a + b) >> 1;
    return join(a, b, indexShort(a, middle), indexShort(middle, b));
  }

  function* indexLong(a: number, b: number): Job<number> {
    const middle = (a + b) >> 1;
    if (b - a > STEPS_PER_CHUNK) return join(a, b, yield* indexLong(a, middle), yield* indexLong(middle, b));
    for (let row = a; log && row <= b; row++) {
      values[row] = plotted(raw[row], true);
      if (raw[row] <= 0) track.leavesOut = true;
    }
    yield a / steps;
    return a === b ? 0 : indexShort(a, b);
  }

  yield* indexLong(0, steps);
  return track;
}
