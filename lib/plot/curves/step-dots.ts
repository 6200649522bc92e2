import { plot } from '../../theme';
import { rowAtOrBefore } from '../../solver/trajectory';
import { createPen, type Strokes } from './pen';
import type { Curve } from './track';
import { toPixels, valueAt, type Frame } from '../view/viewport';

const LEAST_GAP = 1.5 * plot.stepDot;

/** A dot on each computed point of a graph whose neighbours are far enough away. */
export function stepDots({ across, up }: Curve, frame: Frame): Strokes {
  const { strokes, line } = createPen(frame);
  const xs = across.values;
  const beyond = plot.overscan / frame.width;
  const ends = [-beyond, 1 + beyond].map((fraction) => rowAtOrBefore(xs, valueAt(frame.view.x, fraction)));
  const [first, last] = [Math.min(...ends), Math.min(Math.max(...ends) + 1, xs.length - 1)];
  const pixels = (from: number, to: number): number =>
    (Math.abs(to - from) / frame.view.x.radius) * (frame.width / 2);
  // Judged over all the rows near the view, so that dots come and go together.
  if (pixels(xs[first], xs[last]) < LEAST_GAP * (last - first)) return strokes;

  let previous = -Infinity;
  for (let row = first; row <= last; row++) {
    const { x, y } = toPixels(frame, { x: xs[row], y: up.values[row] });
    if (Math.abs(x - previous) < plot.stepDot) continue;
    line(x, y, x, y);
    previous = x;
  }
  return strokes;
}
