import { nearestRow } from '../curves/nearest';
import type { Strokes } from '../curves/pen';
import { trace } from '../curves/trace';
import { pointAt, type Curve } from '../curves/track';
import { viewShowing } from '../view/follow';
import {
  clamp,
  isWithin,
  moved,
  toPixels,
  zoomedAt,
  type Frame,
  type Point,
  type View,
} from '../view/viewport';
import type { Scene } from './scene';

export interface Zoom {
  view: View;
  /** The pixel that it is about. */
  focus: Point;
}

/** A curve that only grazes the frame is drawn in to this share of it from the edge. */
const INSET = 0.15;
const ROUNDING = 1e-9;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function nearestOn(strokes: Strokes, target: Point): Point | null {
  let best: Point | null = null;
  for (const stroke of strokes) {
    for (let k = 2; k < stroke.length; k += 2) {
      const [x, y] = [stroke[k - 2], stroke[k - 1]];
      const [dx, dy] = [stroke[k] - x, stroke[k + 1] - y];
      const share = clamp(((target.x - x) * dx + (target.y - y) * dy) / (dx * dx + dy * dy) || 0, 0, 1);
      const point = { x: x + share * dx, y: y + share * dy };
      if (!best || distance(point, target) < distance(best, target)) best = point;
    }
  }
  return best;
}

/** Series without dots, such as the true solution and a ghost, only stand beside the user's own. */
function curvesOf({ series, orbits }: Scene): Curve[] {
  const own = series.filter(({ dotsId }) => dotsId);
  return [
    ...(own.length > 0 ? own : series).map(({ curve }) => curve),
    ...orbits.flatMap(({ pieces }) => pieces),
  ];
}

/** Each curve's computed point that is nearest to a pixel. */
function pointsNear(curves: Curve[], frame: Frame, pixel: Point): Point[] {
  return curves.flatMap((curve) => {
    const row = nearestRow([curve], frame, pixel) ?? 0;
    return Number.isFinite(curve.up.values[row]) ? pointAt(curve, row) : [];
  });
}

/** Whether the view, before and after a zoom, holds the whole first view about its middle. */
function isFarOut({ axes: { home } }: Scene, { view }: Frame, factor: number): boolean {
  return (['x', 'y'] as const).every((axis) => {
    const radius = view[axis].radius / Math.max(1, factor);
    const offset = Math.abs(view[axis].centre - home[axis].centre);
    return radius >= (1 - ROUNDING) * home[axis].radius && offset <= radius / 2;
  });
}

/**
 * What + and − do: zoom about the cursor if it shows, and otherwise about the curve where it passes nearest to `aim`.
 * From the first view outwards they keep to the middle, or the curve would shrink into a corner.
 * A curve that is out of sight is fetched back, unless the user is looking at a phase plane's field.
 */
export function zoomOn(scene: Scene, cursors: Point[], frame: Frame, aim: Point, factor: number): Zoom {
  const [cursor] = cursors
    .map((at) => toPixels(frame, at))
    .filter((pixel) => isWithin(frame, pixel, 0))
    .sort((a, b) => distance(a, aim) - distance(b, aim));
  if (cursor) return { view: zoomedAt(frame, cursor, factor), focus: cursor };

  const middle = { x: frame.width / 2, y: frame.height / 2 };
  if (isFarOut(scene, frame, factor)) return { view: zoomedAt(frame, middle, factor), focus: middle };

  const curves = curvesOf(scene);
  const onCurve = nearestOn(trace(curves, frame).flat(), aim);
  const showsField = scene.orbits.length > 0 && scene.under.length > 0;
  if (onCurve && (!showsField || isWithin(frame, onCurve, 0))) {
    const inset = (pixel: number, length: number): number =>
      clamp(pixel, INSET * length, (1 - INSET) * length);
    const focus = { x: inset(onCurve.x, frame.width), y: inset(onCurve.y, frame.height) };
    return { view: moved(frame, onCurve, focus, { x: factor, y: factor }), focus };
  }

  const view = zoomedAt(frame, aim, factor);
  const wanted = showsField ? [] : pointsNear(curves, frame, aim);
  return { view: viewShowing({ ...frame, view }, wanted, scene.axes.equalScales) ?? view, focus: aim };
}
