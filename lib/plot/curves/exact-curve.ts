import { slopesOf } from '../../codegen/slopes';
import type { Tree } from '../../expression/tree';
import { plot } from '../../theme';
import { createPen, type Strokes } from './pen';
import { plotted } from './track';
import { clamp, fractionOf, unplotted, valueAt, type Frame } from '../view/viewport';

export type ExactFunction = (x: number) => number;

/** Pixels between samples; each interval is also sampled at its middle. */
const INTERVAL = 2;
/** A jump that survives this many halvings is a pole or a step, and is not bridged. */
const DEEPEST = 20;
/** Halvings earned by each interval and the most that can be saved up, which bounds the work on a wild function. */
const HALVINGS_EARNED = 2;
const HALVINGS_SAVED = 200;

export function compileExact(tree: Tree, parameters: number[] = []): ExactFunction {
  const evaluate = slopesOf([tree], parameters);
  const out = new Float64Array(1);
  return (x) => {
    evaluate(x, out, out);
    return out[0];
  };
}

/** What has no logarithm lies infinitely far to the left. */
export function pixelOfX({ view, width }: Frame, x: number): number {
  return view.x.log && x <= 0 ? -Infinity : fractionOf(view.x, plotted(x, view.x.log)) * width;
}

/** Samples an exact solution at screen resolution between two values of x, and breaks it at poles and gaps. */
export function exactStrokes(exact: ExactFunction, [x0, xEnd]: [number, number], frame: Frame): Strokes {
  const { view, width, height } = frame;
  const { strokes, line } = createPen(frame);
  const top = -plot.overscan;
  const bottom = height + plot.overscan;
  const [lowest, highest] = [Math.min(x0, xEnd), Math.max(x0, xEnd)];
  let halvings = HALVINGS_SAVED;

  function heightAt(pixel: number): number {
    // Rounding must not carry an end of the interval out of the expression's domain.
    const x = unplotted(view.x, valueAt(view.x, pixel / width));
    const value = exact(clamp(x, lowest, highest));
    return value * 0 === 0 ? (1 - fractionOf(view.y, plotted(value, view.y.log))) * height : NaN;
  }

  function piece(xa: number, ya: number, xb: number, yb: number, depth: number, outerBulge: number): void {
    const x = (xa + xb) / 2;
    const y = heightAt(x);
    const isHidden = !(ya >= top || y >= top || yb >= top) || !(ya <= bottom || y <= bottom || yb <= bottom);
    if (isHidden) return;
    const bulge = Math.abs(y - (ya + yb) / 2);
    if (bulge < 0.1) return line(xa, ya, xb, yb);
    // Halving a smooth arc quarters its bulge.
    const isSmooth = bulge < 0.5 || (bulge > outerBulge / 5 && bulge < outerBulge / 3);
    if (isSmooth || halvings <= 0) {
      line(xa, ya, x, y);
      line(x, y, xb, yb);
    } else if (depth < DEEPEST) {
      halvings--;
      piece(xa, ya, x, y, depth + 1, bulge);
      piece(x, y, xb, yb, depth + 1, bulge);
    }
  }

  const from = Math.max(-plot.overscan, pixelOfX(frame, lowest));
  const to = Math.min(width + plot.overscan, pixelOfX(frame, highest));
  for (let xa = from, ya = heightAt(from); xa < to;) {
    const xb = Math.min(xa + INTERVAL, to);
    const yb = heightAt(xb);
    halvings = Math.min(halvings + HALVINGS_EARNED, HALVINGS_SAVED);
    piece(xa, ya, xb, yb, 0, 0);
    xa = xb;
    ya = yb;
  }
  return strokes;
}
