import { plot } from '../../theme';
import { createPen, type Strokes } from './pen';
import { arcStray, extremesIndex, LONG_SPAN, plotted, rawAt, reachOf, type Track } from './track';
import type { Frame, Point } from '../view/viewport';

/** One track against another: a variable against x, or against a second variable. */
export interface Curve {
  across: Track;
  up: Track;
}

export function pointAt({ across, up }: Curve, row: number): Point {
  return { x: across.values[row], y: up.values[row] };
}

/** In pixels. A picture is drawn finely unless one of its curves then needs more than FINE_SPANS spans. */
const FINE = 0.12;
const COARSE = 0.9;
const FINE_SPANS = 500;

const DEEPEST_ARC = 50;

/** Draws a curve to within `tolerance`; null if that takes more than `spans` spans. */
function traceWithin({ across, up }: Curve, frame: Frame, tolerance: number, spans: number): Strokes | null {
  const { width, height, view } = frame;
  const { strokes, line, strokeBetween } = createPen(frame);
  const near = -plot.overscan;
  const right = width + plot.overscan;
  const bottom = height + plot.overscan;
  const { values: xs, stray: strayX } = across;
  const { values: ys, stray: strayY, extremes } = up;
  const { centre: centreX, radius: radiusX } = view.x;
  const { centre: centreY, radius: radiusY } = view.y;
  const halfWidth = width / 2;
  const halfHeight = height / 2;
  const squaredTolerance = tolerance * tolerance;
  const isBent = across.bends !== null || up.bends !== null;
  // Straight steps, in a view whose scale is a double.
  const isPlain = !isBent && width / radiusX + height / radiusY < Infinity && radiusX + radiusY < 1e300;
  let spansLeft = spans;

  const pixelX = (value: number): number => ((value / 2 - centreX / 2) / radiusX) * width + halfWidth;
  const pixelY = (value: number): number => halfHeight - ((value / 2 - centreY / 2) / radiusY) * height;

  /** Deals with a piece that strays by up to dx and dy pixels, if it is out of sight or as good as straight. */
  function settles(x0: number, y0: number, x1: number, y1: number, dx: number, dy: number): boolean {
    if (x0 < x1 ? x1 + dx < near || x0 - dx > right : x0 + dx < near || x1 - dx > right) return true;
    if (y0 < y1 ? y1 + dy < near || y0 - dy > bottom : y0 + dy < near || y1 - dy > bottom) return true;
    if (dx * dx + dy * dy > squaredTolerance) return --spansLeft < 0;
    line(x0, y0, x1, y1);
    return true;
  }

  /** Part of one step, from θ to θ + share, between the raw points (u0, v0) and (u1, v1). */
  function arc(
    step: number,
    theta: number,
    depth: number,
    u0: number,
    v0: number,
    u1: number,
    v1: number,
  ): void {
    const share = 2 ** -depth;
    const reachU = reachOf(across, step) * share * share;
    const reachV = reachOf(up, step) * share * share;
    if (depth > DEEPEST_ARC || (up.log && Math.max(v0, v1) + reachV <= 0)) return;
    const dx = (reachU / radiusX) * halfWidth;
    const dy = (arcStray(up, v0, v1, reachV) / radiusY) * halfHeight;
    if (settles(pixelX(u0), pixelY(plotted(v0, up.log)), pixelX(u1), pixelY(plotted(v1, up.log)), dx, dy))
      return;
    const middle = theta + share / 2;
    const u = rawAt(across, step, middle);
    const v = rawAt(up, step, middle);
    arc(step, theta, depth + 1, u0, v0, u, v);
    arc(step, middle, depth + 1, u, v, u1, v1);
  }

  /** A span narrower than a pixel, as a stroke through its extremes, so that no spike is lost. */
  function column(x0: number, y0: number, x1: number, y1: number, top: number, foot: number): void {
    const x = (x0 + x1) / 2;
    const first = y0 < y1 ? top : foot;
    const second = y0 < y1 ? foot : top;
    const passesFirst = first !== y0;
    const passesSecond = second !== y1;
    if (passesFirst) line(x0, y0, x, first);
    line(passesFirst ? x : x0, first, passesSecond ? x : x1, second);
    if (passesSecond) line(x, second, x1, y1);
  }

  function isOnCanvas(at: number): boolean {
    return (
      pixelX(across.extremes[at]) >= near &&
      pixelX(across.extremes[at + 1]) <= right &&
      pixelY(extremes[at + 1]) >= near &&
      pixelY(extremes[at]) <= bottom
    );
  }

  /** An orbit's span that lies wholly on the canvas. Without culling, clipping or calls it takes half the time. */
  function spanInside(
    first: number,
    last: number,
    straysX: Float64Array,
    straysY: Float64Array,
    stroke: number[],
  ): void {
    const ends = [last];
    const scaleX = halfWidth / radiusX;
    const scaleY = halfHeight / radiusY;
    for (let a = first, b = last, pending = 0; a < last; a = b, b = ends[pending--], spansLeft--) {
      while (b - a > 1) {
        const middle = (a + b) >> 1;
        const dx = straysX[middle] * scaleX;
        const dy = straysY[middle] * scaleY;
        if (dx * dx + dy * dy <= squaredTolerance) break;
        ends[++pending] = b;
        b = middle;
      }
      stroke.push(halfWidth + (xs[b] - centreX) * scaleX, halfHeight - (ys[b] - centreY) * scaleY);
    }
  }

  function span(a: number, b: number, x0: number, y0: number, x1: number, y1: number): void {
    if (b - a <= 1) {
      if (isBent && b > a) arc(a, 0, 0, across.raw[a], up.raw[a], across.raw[b], up.raw[b]);
      else line(x0, y0, x1, y1);
      return;
    }
    const middle = (a + b) >> 1;
    const dx = strayX ? (strayX[middle] / radiusX) * halfWidth : 0;
    const dy = strayY ? (strayY[middle] / radiusY) * halfHeight : 0;
    if (settles(x0, y0, x1, y1, dx, dy)) return;
    if (b - a >= LONG_SPAN) {
      const at = extremesIndex(middle);
      if (extremes[at] > extremes[at + 1]) return;
      if (!strayX && x1 - x0 <= COARSE && x0 - x1 <= COARSE) {
        return column(x0, y0, x1, y1, pixelY(extremes[at + 1]), pixelY(extremes[at]));
      }
      if (strayX && strayY && isPlain && b - a <= spansLeft * LONG_SPAN && isOnCanvas(at)) {
        return spanInside(a, b, strayX, strayY, strokeBetween(x0, y0, x1, y1));
      }
    }
    const x = pixelX(xs[middle]);
    const y = pixelY(ys[middle]);
    span(a, middle, x0, y0, x, y);
    span(middle, b, x, y, x1, y1);
  }

  const last = xs.length - 1;
  span(0, last, pixelX(xs[0]), pixelY(ys[0]), pixelX(xs[last]), pixelY(ys[last]));
  return spansLeft >= 0 ? strokes : null;
}

/** The strokes of each curve, within a pixel of the full curve. */
export function trace(curves: readonly Curve[], frame: Frame): Strokes[] {
  const fine: Strokes[] = [];
  for (const curve of curves) {
    const strokes = traceWithin(curve, frame, FINE, FINE_SPANS);
    if (!strokes) return curves.map((each) => traceWithin(each, frame, COARSE, Infinity) ?? []);
    fine.push(strokes);
  }
  return fine;
}
