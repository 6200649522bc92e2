import { onSolution } from '../../analysis/reading';
import type { Translate } from '../../i18n/translate';
import { METHODS } from '../../solver/method-table';
import { plot } from '../../theme';
import { pixelOfX } from '../curves/exact-curve';
import { placeOf, type Lens } from '../curves/lens';
import { nearestRow, rowNearestX } from '../curves/nearest';
import type { Sheet } from '../curves/sheet';
import { plotted, pointAt, type Curve } from '../curves/track';
import { toPixels, toValues, unplotted, type Frame, type Point } from '../view/viewport';
import type { Mark, Scene } from './scene';
import type { Study } from './study';
import { readoutOf } from './words';

/** What the cursor runs along: the first run's curves of the variables that are shown. */
export interface Path {
  shown: number[];
  curves: Curve[];
  lens: Lens;
  /** Set if the curves are errors, which are known only at the points. */
  errors: Sheet | null;
}

/** A finger this near to a point of a fixed-step method, in pixels, means that point. */
const SNAP = plot.marker;

/** The x under a pixel, with no more digits than a pixel resolves. */
function roundXAt(frame: Frame, pixel: number): number {
  const [x, next] = [pixel, pixel + 1]
    .map((along) => toValues(frame, { x: along, y: 0 }).x)
    .map((place) => unplotted(frame.view.x, place));
  const exponent = Math.round(Math.log10(next - x));
  const rounded = Number(`${Math.round(x / 10 ** exponent)}e${exponent}`);
  return Number.isFinite(rounded) ? rounded : x;
}

export function graphCursor(
  study: Study,
  { shown, curves, lens, errors }: Path,
  t: Translate,
): Pick<Scene, 'cursorAt' | 'xTapped' | 'xDragged'> {
  const [run] = study.runs;
  const { x: xs } = run.points;
  const hasGrid = METHODS[run.spec.method].control === 'step';

  function xAt(pixel: number, frame: Frame): number {
    const x = roundXAt(frame, pixel);
    const point = xs[rowNearestX(xs, x)];
    return errors || (hasGrid && Math.abs(pixelOfX(frame, point) - pixel) <= SNAP)
      ? point
      : onSolution(run, x);
  }

  /** On a steep or crowded curve the nearest point is not the one straight above the finger. */
  function xTapped(pixel: Point, frame: Frame): number | null {
    const row = nearestRow(curves, frame, pixel);
    if (row === null) return null;
    const drawn = toPixels(frame, pointAt(curves[0], row)).x;
    return xAt(hasGrid && Math.abs(drawn - pixel.x) <= SNAP ? drawn : pixel.x, frame);
  }

  function cursorAt(wanted: number, digits: number): Mark[] {
    const row = rowNearestX(xs, wanted);
    const x = errors ? xs[row] : onSolution(run, wanted);
    const values = errors ? errors.columns.map((column) => column[row]) : run.at(x);
    const points = shown.map((i) => placeOf(lens, i, x, values[i]));
    const place = plotted(x, lens.logX);
    return [
      { kind: 'rule', x: place },
      ...points.map((at, k): Mark => ({ kind: 'cursor', at, paint: shown[k] })),
      readoutOf(study, { x, variables: shown, about: points[0] ?? { x: place, y: 0 }, digits }, t),
    ];
  }

  return { cursorAt, xTapped, xDragged: ({ x }, frame) => xAt(x, frame) };
}
