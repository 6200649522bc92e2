import { plot } from '../../theme';
import { clamp, type Size } from '../view/viewport';

/** Runs of connected points in pixels, each as x0, y0, x1, y1, … */
export type Strokes = number[][];

export interface Pen {
  strokes: Strokes;
  /** Draws what lies on the canvas of a segment. An end that is NaN leaves only the other end, as a dot. */
  line: (x0: number, y0: number, x1: number, y1: number) => void;
  /** The stroke that ends at a point on the canvas, to be extended with more such points. */
  strokeFrom: (x: number, y: number) => number[];
}

// Far enough to be beyond any canvas, near enough that differences stay finite.
const FAR = 1e300;

/** The v at which a segment reaches u, measured from its nearer end, which loses the fewest digits. */
function crossing(u: number, u0: number, v0: number, u1: number, v1: number): number {
  return Math.abs(u - u0) <= Math.abs(u - u1)
    ? v0 + (v1 - v0) * ((u - u0) / (u1 - u0))
    : v1 + (v0 - v1) * ((u - u1) / (u0 - u1));
}

type Segment = [u0: number, v0: number, u1: number, v1: number];

/** Cuts a segment to low ≤ u ≤ high, and returns it with u and v swapped, ready for the other axis. */
function cutAndSwap([u0, v0, u1, v1]: Segment, low: number, high: number): Segment | null {
  if ((u0 < low && u1 < low) || (u0 > high && u1 > high)) return null;
  const from = clamp(u0, low, high);
  const to = clamp(u1, low, high);
  return [
    from === u0 ? v0 : crossing(from, u0, v0, u1, v1),
    from,
    to === u1 ? v1 : crossing(to, u0, v0, u1, v1),
    to,
  ];
}

/** A pen for the plot and its overscan. It clips in doubles, since native paths hold only floats. */
export function createPen({ width, height }: Size): Pen {
  const near = -plot.overscan;
  const right = width + plot.overscan;
  const bottom = height + plot.overscan;
  const strokes: Strokes = [];
  let stroke: number[] = [];

  function strokeFrom(x: number, y: number): number[] {
    const end = stroke.length;
    if (end === 0 || stroke[end - 2] !== x || stroke[end - 1] !== y) strokes.push((stroke = [x, y]));
    return stroke;
  }

  function line(x0: number, y0: number, x1: number, y1: number): void {
    const startsInside = x0 >= near && x0 <= right && y0 >= near && y0 <= bottom;
    if (startsInside && x1 >= near && x1 <= right && y1 >= near && y1 <= bottom)
      strokeFrom(x0, y0).push(x1, y1);
    else if (!isOffOneSide(x0, x1, right) && !isOffOneSide(y0, y1, bottom)) clippedLine(x0, y0, x1, y1);
  }

  function isOffOneSide(from: number, to: number, far: number): boolean {
    return (from < near && to < near) || (from > far && to > far);
  }

  function clippedLine(x0: number, y0: number, x1: number, y1: number): void {
    const hasStart = !Number.isNaN(x0) && !Number.isNaN(y0);
    const hasEnd = !Number.isNaN(x1) && !Number.isNaN(y1);
    if (!hasStart && !hasEnd) return;
    if (!hasStart) return line(x1, y1, x1, y1);
    if (!hasEnd) return line(x0, y0, x0, y0);
    const segment: Segment = [
      clamp(x0, -FAR, FAR),
      clamp(y0, -FAR, FAR),
      clamp(x1, -FAR, FAR),
      clamp(y1, -FAR, FAR),
    ];
    const across = cutAndSwap(segment, near, right);
    const cut = across && cutAndSwap(across, near, bottom);
    if (cut) line(clamp(cut[0], near, right), cut[1], clamp(cut[2], near, right), cut[3]);
  }

  return { strokes, line, strokeFrom };
}
