import { plot } from '../../theme';
import type { Strokes } from './pen';
import { isWithin, toPixels, toValues, type Frame, type Point } from '../view/viewport';

/** A place on a curve and a point a little further along it, as values, so that it can be drawn in any view. */
export interface Arrow {
  at: Point;
  towards: Point;
}

/** Arrows of later laps keep this share of the spacing away from those already placed. */
const CLEARANCE = 0.7;

/** Arrows at even distances along strokes. `direction` is −1 if the strokes run against increasing x. */
export function arrowsAlong(curves: { strokes: Strokes; direction: number }[], frame: Frame): Arrow[] {
  const placed: Point[] = [];
  const arrows: Arrow[] = [];
  const clearance = CLEARANCE * plot.arrowSpacing;
  const directed = curves.flatMap(({ strokes, direction }) =>
    strokes.map((stroke) => ({ stroke, direction })),
  );
  for (const { stroke, direction } of directed) {
    let untilNext = plot.arrowSpacing / 2;
    for (let k = 2; k < stroke.length; k += 2) {
      const dx = stroke[k] - stroke[k - 2];
      const dy = stroke[k + 1] - stroke[k - 1];
      const length = Math.sqrt(dx * dx + dy * dy);
      for (; untilNext < length; untilNext += plot.arrowSpacing) {
        const at = {
          x: stroke[k - 2] + (dx * untilNext) / length,
          y: stroke[k - 1] + (dy * untilNext) / length,
        };
        if (
          placed.some(
            ({ x, y }) => Math.abs(x - at.x) < clearance && Math.hypot(x - at.x, y - at.y) < clearance,
          )
        )
          continue;
        const ahead = (direction * plot.arrowSpacing) / length;
        placed.push(at);
        arrows.push({
          at: toValues(frame, at),
          towards: toValues(frame, { x: at.x + dx * ahead, y: at.y + dy * ahead }),
        });
      }
      untilNext -= length;
    }
  }
  return arrows;
}

/** Each arrow's head, as a triangle to be filled. */
export function arrowHeads(arrows: readonly Arrow[], frame: Frame): Strokes {
  return arrows.flatMap((arrow) => {
    const { x, y } = toPixels(frame, arrow.at);
    const towards = toPixels(frame, arrow.towards);
    const scale = plot.arrow / Math.hypot(towards.x - x, towards.y - y);
    const [dx, dy] = [(towards.x - x) * scale, (towards.y - y) * scale];
    if (!isWithin(frame, { x, y }, plot.overscan - 2 * plot.arrow) || !Number.isFinite(dx + dy)) return [];
    const [backX, backY, wingX, wingY] = [x - 0.8 * dx, y - 0.8 * dy, 0.75 * dy, -0.75 * dx];
    return [[x + dx, y + dy, backX + wingX, backY + wingY, backX - wingX, backY - wingY]];
  });
}
