import { extentBetween, union, type Extent } from '../../extent';
import {
  LEAF_STEPS,
  middleOf,
  plotted,
  rawAt,
  reachOf,
  WHOLE_RUN,
  type IndexedTrack,
  type Track,
} from './track';

const PEAK_SAMPLES = 16;

function widenByPeak(extent: Extent, track: Track, step: number): void {
  // A bend of reach r tilts the curve by at most 4r, so a steeper step has no peak.
  const rise = track.raw[step + 1] - track.raw[step];
  if (4 * reachOf(track, step) <= (rise < 0 ? -rise : rise)) return;
  for (let sample = 1; sample < PEAK_SAMPLES; sample++) {
    const between = plotted(rawAt(track, step, sample / PEAK_SAMPLES), track.log);
    if (between < extent.low) extent.low = between;
    if (between > extent.high) extent.high = between;
  }
}

/** The extremes of some rows and of the peaks between them, given the most that any of their steps strays. */
export function extentOfRows(track: Track, first: number, last: number, stray = Infinity): Extent {
  const { values } = track;
  const extent = extentBetween(values, first, last);
  const { low, high } = extent;
  if (!track.bends || stray === 0) return extent;
  const floor = low + stray;
  const ceiling = high - stray;
  for (let row = first, wasClear = true; row <= last; row++) {
    const value = values[row];
    const isClear = value > floor && value < ceiling;
    if (!(isClear && wasClear) && row > first) widenByPeak(extent, track, row - 1);
    wasClear = isClear;
  }
  return extent;
}

/** The curve's extremes from its start up to row `until`. */
export function extentOf(track: IndexedTrack, until = track.values.length - 1): Extent {
  const { spans } = track;
  function within(span: number, first: number, last: number): Extent {
    if (last <= until) return { low: spans.lows[span], high: spans.highs[span] };
    if (last - first <= LEAF_STEPS) return extentOfRows(track, first, until);
    const middle = middleOf(first, last);
    const left = within(2 * span, first, middle);
    return until <= middle ? left : union([left, within(2 * span + 1, middle, last)]);
  }
  return within(WHOLE_RUN, 0, track.values.length - 1);
}
