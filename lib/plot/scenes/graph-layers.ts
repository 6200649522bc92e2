import type { Run } from '../../analysis/run';
import type { Off } from '../../solver/verdict';
import { plot } from '../../theme';
import { compileExact, exactStrokes, pixelOfX, type ExactFunction } from '../curves/exact-curve';
import { stretched, type Lens } from '../curves/lens';
import { pathOf } from '../curves/path';
import { createPen } from '../curves/pen';
import { plotted } from '../curves/track';
import { clamp, fractionOf, unplotted, valueAt, type Frame } from '../view/viewport';
import { EXACT_LOOK } from './run-looks';
import type { Layer, Mark } from './scene';

const BEYOND_SAMPLES = 48;

export function stopLine(x: number): Layer {
  return {
    id: 'stop-mark',
    style: { paint: 'error', width: plot.hairline, dashes: plot.stopDashes },
    path: (frame) => {
      const { strokes, line } = createPen(frame);
      const pixel = pixelOfX(frame, x);
      line(pixel, -plot.overscan, pixel, frame.height + plot.overscan);
      return pathOf(strokes);
    },
  };
}

/** The pixels of a stretch's ends, kept within `margin` of the plot. */
function endsOf({ from, to }: Off, frame: Frame, margin: number): number[] {
  return [from, to].map((x) => clamp(pixelOfX(frame, x), -margin, frame.width + margin));
}

export function offBand(off: Off): Layer {
  return {
    id: 'off-stretch',
    style: { paint: 'offWash', width: 0, isFilled: true },
    path: (frame) => {
      const [from, to] = endsOf(off, frame, plot.overscan);
      const [top, foot] = [-plot.overscan, frame.height + plot.overscan];
      return from === to ? '' : pathOf([[from, top, to, top, to, foot, from, foot]]);
    },
  };
}

/** The band's word, if the view shows enough of the band to hold it. */
export function offMarks(off: Off, word: string, frame: Frame): Mark[] {
  const [from, to] = endsOf(off, frame, 0);
  if (Math.abs(to - from) < 2 * plot.keyLine) return [];
  return [{ kind: 'off', x: valueAt(frame.view.x, (from + to) / 2 / frame.width), word }];
}

/** An arrow to an exact curve that is wholly above or wholly below the view. */
function beyondMarks(solution: ExactFunction, ends: [number, number], frame: Frame): Mark[] {
  const { view, width } = frame;
  const [from, to] = endsOf({ from: ends[0], to: ends[1] }, frame, 0);
  const placeAt = (share: number): number => valueAt(view.x, (from + share * (to - from)) / width);
  const heights = Array.from({ length: from === to ? 0 : BEYOND_SAMPLES + 1 }, (_, k) =>
    placeAt(k / BEYOND_SAMPLES),
  )
    .map((place) => fractionOf(view.y, plotted(solution(unplotted(view.x, place)), view.y.log)))
    .filter((height) => !Number.isNaN(height));
  const isHigh = heights[0] > 1;
  const isBeyond = heights.length > 0 && heights.every((height) => (isHigh ? height > 1 : height < 0));
  return isBeyond ? [{ kind: 'beyond', x: placeAt(1 / 2), isHigh, paint: EXACT_LOOK.paint }] : [];
}

export function exactCurves(
  { exactTrees, spec: { x0, xEnd, parameters } }: Run,
  shown: number[],
  lens: Lens,
): { layer: Layer; marks: (frame: Frame) => Mark[] }[] {
  if (!exactTrees) return [];
  return shown.map((variable) => {
    const exact = compileExact(exactTrees[variable], parameters);
    const solution: ExactFunction = lens.stretches ? (x) => stretched(lens, variable, exact(x)) : exact;
    return {
      layer: {
        id: `exact-curve-${variable}`,
        style: EXACT_LOOK,
        path: (frame) => pathOf(exactStrokes(solution, [x0, xEnd], frame)),
      },
      marks: (frame) => beyondMarks(solution, [x0, xEnd], frame),
    };
  });
}
