import { BEND_SIZE, bendReach, valueInStep } from '../../solver/bend';
import type { Point } from '../view/viewport';

/** One quantity along a run, as it is plotted. */
export interface Track {
  /** The plotted values: log10 of `raw` on a logarithmic track. NaN is a gap. */
  values: Float64Array;
  raw: Float64Array;
  log: boolean;
  /** The logarithm has left out a value that is not positive. */
  leavesOut: boolean;
  /** How the method's interpolant bends each step of `raw`; null if steps are straight. */
  bends: Float64Array | null;
  /** Null for x itself, which never strays and has its extremes at its ends. */
  spans: Spans | null;
}

export interface IndexedTrack extends Track {
  spans: Spans;
}

/**
 * The index that makes drawing cost what the picture needs, and not what the run holds.
 *
 * The steps are halved again and again, down to leaves. Span 1 is the whole run, and span k has the halves 2k and
 * 2k + 1, which share the row `middleOf` its ends.
 */
export interface Spans {
  /**
   * The most that the curve strays from each span's chord; infinite if it has a gap.
   * Within a leaf, a share s of the steps strays by at most s² times as much.
   */
  strays: Float64Array;
  /** Each span's extremes. Low is above high if it has no values. */
  lows: Float64Array;
  highs: Float64Array;
}

export const WHOLE_RUN = 1;

/** Spans of at most this many steps are not halved. */
export const LEAF_STEPS = 48;

export function middleOf(first: number, last: number): number {
  return (first + last) >> 1;
}

/** One track against another: a variable against x, or against a second variable. */
export interface Curve {
  across: Track;
  up: IndexedTrack;
}

export function pointAt({ across, up }: Curve, row: number): Point {
  return { x: across.values[row], y: up.values[row] };
}

export function trackOfX(xs: Float64Array): Track {
  return { values: xs, raw: xs, log: false, leavesOut: false, bends: null, spans: null };
}

export function plotted(raw: number, log: boolean): number {
  return log ? (raw > 0 ? Math.log10(raw) : NaN) : raw;
}

/** The raw value a share θ of the way through a step. */
export function rawAt({ raw, bends }: Track, step: number, theta: number): number {
  return valueInStep(raw, bends, step, theta);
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
