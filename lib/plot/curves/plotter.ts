import type { Extent } from '../../extent';
import { plot } from '../../theme';
import type { Frame } from '../view/viewport';
import { createPen, type Strokes } from './pen';
import { arcStray, plotted, rawAt, reachOf, type Curve } from './track';

/** Draws stretches of one curve, given by their rows and in their order, in the way that it is told. */
export interface Plotter {
  strokes: Strokes;
  /** A chord for each `stride` steps. */
  chords: (first: number, last: number, stride: number) => void;
  /** Rows within one pixel's width, as a stroke through their extremes, so that no spike is lost. */
  column: (first: number, last: number, extent: Extent) => void;
  /** One step along its bend, to within the tolerance. Returns how many lines that took. */
  arc: (step: number) => number;
}

const DEEPEST_ARC = 50;

export function createPlotter({ across, up }: Curve, frame: Frame, tolerance: number): Plotter {
  const { strokes, line, strokeFrom } = createPen(frame);
  const { values: xs } = across;
  const { values: ys, log } = up;
  const { width, height, view } = frame;
  const [halfCentreX, radiusX, halfWidth] = [view.x.centre / 2, view.x.radius, width / 2];
  const [halfCentreY, radiusY, halfHeight] = [view.y.centre / 2, view.y.radius, height / 2];

  // `toPixels`, without an object for each point.
  const pixelX = (value: number): number => halfWidth + ((value / 2 - halfCentreX) / radiusX) * width;
  const pixelY = (value: number): number => halfHeight - ((value / 2 - halfCentreY) / radiusY) * height;

  const [near, right, bottom] = [-plot.overscan, width + plot.overscan, height + plot.overscan];
  // Where the last chord ended, and its stroke if that was on the canvas.
  let endRow = -1;
  let stroke: number[] | null = null;

  function chords(first: number, last: number, stride: number): void {
    if (first !== endRow) stroke = null;
    let row = first;
    do {
      const from = row;
      row = row + stride < last ? row + stride : last;
      // Nearly every point passes here, so it is projected and added without a call of ours.
      const x = halfWidth + ((xs[row] / 2 - halfCentreX) / radiusX) * width;
      const y = halfHeight - ((ys[row] / 2 - halfCentreY) / radiusY) * height;
      const isOnCanvas = x >= near && x <= right && y >= near && y <= bottom;
      if (isOnCanvas && stroke) {
        stroke.push(x, y);
      } else {
        line(pixelX(xs[from]), pixelY(ys[from]), x, y);
        stroke = isOnCanvas ? strokeFrom(x, y) : null;
      }
    } while (row < last);
    endRow = last;
  }

  function column(first: number, last: number, { low, high }: Extent): void {
    if (low > high) return;
    const x0 = pixelX(xs[first]);
    const y0 = pixelY(ys[first]);
    const x1 = pixelX(xs[last]);
    const y1 = pixelY(ys[last]);
    const x = (x0 + x1) / 2;
    // A falling stroke visits the top first, and a rising one the foot. An extreme that is an end needs no visit.
    const nearer = pixelY(y0 < y1 ? high : low);
    const farther = pixelY(y0 < y1 ? low : high);
    if (nearer !== y0) line(x0, y0, x, nearer);
    line(nearer !== y0 ? x : x0, nearer, farther !== y1 ? x : x1, farther);
    if (farther !== y1) line(x, farther, x1, y1);
  }

  function isBeyond(from: number, to: number, stray: number, length: number): boolean {
    const margin = plot.overscan + stray;
    return (from < -margin && to < -margin) || (from > length + margin && to > length + margin);
  }

  /** A step that cannot leave the canvas needs no halving, and takes equal pieces. Returns 0 for any other. */
  function evenArc(step: number, strayX: number, strayY: number): number {
    const x0 = pixelX(xs[step]);
    const y0 = pixelY(ys[step]);
    const x1 = pixelX(xs[step + 1]);
    const y1 = pixelY(ys[step + 1]);
    if (!isInside(x0, x1, strayX, right) || !isInside(y0, y1, strayY, bottom)) return 0;
    const count = 1 + (Math.sqrt(Math.sqrt(strayX * strayX + strayY * strayY) / tolerance) | 0);
    const points = strokeFrom(x0, y0);
    for (let k = 1; k < count; k++) {
      const x = pixelX(rawAt(across, step, k / count));
      const y = pixelY(rawAt(up, step, k / count));
      // An overflowed bend has no reach, and is drawn straight.
      if (x * 0 * y === 0) points.push(x, y);
    }
    points.push(x1, y1);
    return count;
  }

  function isInside(from: number, to: number, stray: number, far: number): boolean {
    return from - stray >= near && to - stray >= near && from + stray <= far && to + stray <= far;
  }

  function arc(step: number): number {
    const reachU = reachOf(across, step);
    const reachV = reachOf(up, step);
    const isPlain = !log && !across.log;
    const lines = isPlain
      ? evenArc(step, (reachU / radiusX) * halfWidth, (reachV / radiusY) * halfHeight)
      : 0;
    if (lines > 0) return lines;

    /** The piece from θ to θ + share, between the raw points (u0, v0) and (u1, v1), halved until it is straight. */
    function piece(theta: number, share: number, u0: number, v0: number, u1: number, v1: number): number {
      const strayV = reachV * share * share;
      if (share < 2 ** -DEEPEST_ARC || (log && Math.max(v0, v1) + strayV <= 0)) return 0;
      const dx = ((reachU * share * share) / radiusX) * halfWidth;
      const dy = (arcStray(up, v0, v1, strayV) / radiusY) * halfHeight;
      const x0 = pixelX(u0);
      const y0 = pixelY(plotted(v0, log));
      const x1 = pixelX(u1);
      const y1 = pixelY(plotted(v1, log));
      if (isBeyond(x0, x1, dx, width) || isBeyond(y0, y1, dy, height)) return 0;
      if (!(dx * dx + dy * dy > tolerance * tolerance)) {
        line(x0, y0, x1, y1);
        return 1;
      }
      const half = share / 2;
      const u = rawAt(across, step, theta + half);
      const v = rawAt(up, step, theta + half);
      return piece(theta, half, u0, v0, u, v) + piece(theta + half, half, u, v, u1, v1);
    }
    return piece(0, 1, across.raw[step], up.raw[step], across.raw[step + 1], up.raw[step + 1]);
  }

  return { strokes, chords, column, arc };
}
