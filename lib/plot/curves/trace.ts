import { plot } from '../../theme';
import { valueAt, type Axis, type Frame } from '../view/viewport';
import { extentOfRows } from './extent';
import type { Strokes } from './pen';
import { createPlotter } from './plotter';
import { LEAF_STEPS, middleOf, WHOLE_RUN, type Curve, type Track } from './track';

/** In pixels. A picture is drawn finely unless one of its curves then needs more than FINE_LINES lines. */
const FINE = 0.12;
const COARSE = 0.9;
const FINE_LINES = 500;

/** A column takes up to three lines, so it pays only where it replaces more chords than that. */
const CHORDS_PER_COLUMN = 4;

type Place = 'outside' | 'astride' | 'inside';

/** Tells where a track's spans lie against the canvas, along one axis that is `length` pixels long. */
function placer(
  { values, spans, bends }: Track,
  axis: Axis,
  length: number,
): (span: number, first: number, last: number) => Place {
  const floor = valueAt(axis, -plot.overscan / length);
  const ceiling = valueAt(axis, 1 + plot.overscan / length);
  const isRising = values[0] < values[values.length - 1];
  return (span, first, last) => {
    const low = spans ? spans.lows[span] : values[isRising ? first : last];
    const high = spans ? spans.highs[span] : values[isRising ? last : first];
    if (low > floor && high < ceiling) return low <= high ? 'inside' : 'outside';
    // Peaks between rows are only sampled, so a bent span may reach a little past its extremes.
    const doubt = spans && bends ? spans.strays[span] : 0;
    return high + doubt < floor || low - doubt > ceiling ? 'outside' : 'astride';
  };
}

/** Draws a curve to within `tolerance` pixels; null if that takes more than `mostLines` lines. */
function traceWithin(curve: Curve, frame: Frame, tolerance: number, mostLines: number): Strokes | null {
  const { across, up } = curve;
  const { view, width, height } = frame;
  const { strokes, chords, column, arc } = createPlotter(curve, frame, tolerance);
  const placeAcross = placer(across, view.x, width);
  const placeUp = placer(up, view.y, height);
  const xs = across.values;
  const straysAcross = across.spans?.strays;
  const { strays: straysUp, lows, highs } = up.spans;
  const [radiusX, radiusY, halfWidth, halfHeight] = [view.x.radius, view.y.radius, width / 2, height / 2];
  const isBent = across.bends !== null || up.bends !== null;
  // Only a graph, whose x never turns back, can be drawn in columns.
  const isGraph = across.spans === null;
  const columnWidth = (radiusX / halfWidth) * COARSE;
  let linesLeft = mostLines;

  function isNarrow(first: number, last: number): boolean {
    const run = xs[last] - xs[first];
    return run <= columnWidth && -run <= columnWidth;
  }

  /** Halves part of a leaf until each piece is narrow enough for a column. */
  function drawColumns(first: number, last: number, stepStray: number): void {
    if (isNarrow(first, last)) {
      column(first, last, extentOfRows(up, first, last, stepStray));
      linesLeft--;
    } else if (last - first === 1) {
      drawSteps(first, last, 0);
    } else {
      drawColumns(first, middleOf(first, last), stepStray);
      drawColumns(middleOf(first, last), last, stepStray);
    }
  }

  /** A stride of 0 means that even one step's chord may not be true. */
  function drawSteps(first: number, last: number, stride: number): void {
    if (stride === 0 && isBent) {
      for (let step = first; step < last; step++) linesLeft -= arc(step);
    } else {
      chords(first, last, stride || 1);
      linesLeft -= (last - first) / (stride || 1);
    }
  }

  function drawLeaf(span: number, first: number, last: number, stray: number): void {
    // A share s of a leaf strays by s² times as much, which gives the longest stride whose chords are true.
    const stride = ((last - first) * Math.sqrt(tolerance / stray)) | 0;
    const suitsColumns = isGraph && isNarrow(first, first + CHORDS_PER_COLUMN * (stride || 1));
    if (!suitsColumns) return drawSteps(first, last, stride);
    // Where chords of two steps are true, a peak between two rows is too small to see.
    drawColumns(first, last, stride >= 2 ? 0 : straysUp[span] / (last - first) ** 2);
  }

  /** Takes the longest spans that are as good as straight. The halves of a span on the canvas need no placing. */
  function drawSpan(span: number, first: number, last: number, isParentInside: boolean): void {
    let isInside = isParentInside;
    if (!isInside) {
      const placeX = placeAcross(span, first, last);
      const placeY = placeUp(span, first, last);
      if (placeX === 'outside' || placeY === 'outside') return;
      isInside = placeX === 'inside' && placeY === 'inside';
    }
    const dx = straysAcross ? (straysAcross[span] / radiusX) * halfWidth : 0;
    const dy = (straysUp[span] / radiusY) * halfHeight;
    if (dx * dx + dy * dy <= tolerance * tolerance) {
      chords(first, last, last - first);
      linesLeft--;
    } else if (isGraph && last - first >= CHORDS_PER_COLUMN && isNarrow(first, last)) {
      column(first, last, { low: lows[span], high: highs[span] });
      linesLeft--;
    } else if (last - first <= LEAF_STEPS) {
      drawLeaf(span, first, last, Math.sqrt(dx * dx + dy * dy));
    } else if (linesLeft >= 0) {
      const middle = middleOf(first, last);
      drawSpan(2 * span, first, middle, isInside);
      drawSpan(2 * span + 1, middle, last, isInside);
    }
  }

  drawSpan(WHOLE_RUN, 0, xs.length - 1, false);
  return linesLeft >= 0 ? strokes : null;
}

/** The strokes of each curve, within a pixel of the full curve. */
export function trace(curves: readonly Curve[], frame: Frame): Strokes[] {
  const fine: Strokes[] = [];
  for (const curve of curves) {
    const strokes = traceWithin(curve, frame, FINE, FINE_LINES);
    if (!strokes) return curves.map((each) => traceWithin(each, frame, COARSE, Infinity) ?? []);
    fine.push(strokes);
  }
  return fine;
}
