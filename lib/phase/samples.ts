import { fractionOf, valueAt, type Axis, type Frame } from '../plot/view/viewport';
import { plot } from '../theme';
import type { Flow } from './flow';

/** Pixels between samples. The field's arrows stand on every second one. */
const CELL = plot.fieldSpacing / 2;

/** Keeps samples off round values, where poles and zeros like to lie. */
const SHIFT = 0.0137;

/** The right sides on a grid over the canvas, row by row from the top left. */
export interface Samples {
  frame: Frame;
  /** Each column's and row's pixel and value. */
  xs: number[];
  ys: number[];
  us: number[];
  vs: number[];
  slopes: [f: number[], g: number[]];
}

/** Pixels from an axis's low end. They are tied to the value 0, so the grid moves with the picture in a drag. */
function gridLines(axis: Axis, length: number): number[] {
  const period = 2 * CELL;
  const first =
    -plot.overscan + ((((fractionOf(axis, 0) * length + plot.overscan + CELL) % period) + period) % period);
  const count = 2 * Math.floor((length + plot.overscan - first - CELL / 2) / period) + 1;
  return Array.from({ length: count }, (_, k) => first + (k + SHIFT) * CELL);
}

export function sample(flow: Flow, frame: Frame): Samples {
  const { view, width, height } = frame;
  const xs = gridLines(view.x, width);
  const fromBottom = gridLines(view.y, height).reverse();
  const us = xs.map((pixel) => valueAt(view.x, pixel / width));
  const vs = fromBottom.map((pixel) => valueAt(view.y, pixel / height));
  const f: number[] = [];
  const g: number[] = [];
  const point = new Float64Array(2);
  const out = new Float64Array(2);
  const { slopes } = flow;
  for (let row = 0, at = 0; row < vs.length; row++) {
    point[1] = vs[row];
    for (let column = 0, columns = us.length; column < columns; column++, at++) {
      point[0] = us[column];
      slopes(0, point, out);
      f[at] = out[0];
      g[at] = out[1];
    }
  }
  return { frame, xs, ys: fromBottom.map((pixel) => height - pixel), us, vs, slopes: [f, g] };
}
