import type { Point } from '../plot/view/viewport';
import { SLOPES, type Linearisation } from './jacobian';

const MAX_ITERATIONS = 120;
/** Steps may grow this often before the search is given up; a multiple root's steps shrink slowly but surely. */
const MAX_SETBACKS = 4;
/** In cells: how far a search may wander, the step that ends it, and the step that rounding noise may leave. */
const FARTHEST = 4;
const CONVERGED = 1e-10;
const NOISE = 1e-4;
const PARALLEL = 1e-12;

export interface Root extends Point {
  /** A unit vector, in cells, along the steeper nullcline; NaN if both right sides are flat. */
  along: Point;
}

/**
 * Newton's method for f = g = 0 near `seed`, measured in grid cells of size `cell` so that neither axis's scale matters.
 * Where the nullclines are parallel it steps straight across them, and so also lands on a line of equilibria.
 */
export function rootNear(linearise: Linearisation, seed: Point, cell: Point, out: Float64Array): Root | null {
  let { x, y } = seed;
  let lastStep = Infinity;
  let last = seed;
  for (let iteration = 0, setbacks = 0; iteration < MAX_ITERATIONS; iteration++) {
    linearise(x, y, out);
    // A step that leaves the domain, as past the edge of a sqrt, is taken back by half.
    if (iteration > 0 && (out[0] + out[3]) * 0 !== 0) {
      x = (x + last.x) / 2;
      y = (y + last.y) / 2;
      continue;
    }
    // On a jump, as dry friction has at v = 0, the search goes on along it.
    for (const at of SLOPES) if (out[at] * 0 !== 0) out[at] = 0;
    // Each row is scaled to unit length, which makes f and g the distances to their nullclines.
    const sizeF = Math.hypot(out[1] * cell.x, out[2] * cell.y);
    const sizeG = Math.hypot(out[4] * cell.x, out[5] * cell.y);
    const f = out[0] === 0 ? 0 : out[0] / sizeF;
    const g = out[3] === 0 ? 0 : out[3] / sizeG;
    const a = (out[1] * cell.x) / sizeF || 0;
    const b = (out[2] * cell.y) / sizeF || 0;
    const c = (out[4] * cell.x) / sizeG || 0;
    const d = (out[5] * cell.y) / sizeG || 0;
    const isExact = out[0] === 0 && out[3] === 0;
    if (!isExact && (f + g + sizeF + sizeG) * 0 !== 0) return null;

    const determinant = a * d - b * c;
    const isParallel = Math.abs(determinant) < PARALLEL;
    const dx = isParallel ? (a * f + c * g) / (sizeF && sizeG ? 2 : 1) : (d * f - b * g) / determinant;
    const dy = isParallel ? (b * f + d * g) / (sizeF && sizeG ? 2 : 1) : (a * g - c * f) / determinant;
    const step = Math.hypot(dx, dy);
    const isNear =
      Math.abs(f) + Math.abs(g) < NOISE + 8 * Number.EPSILON * (Math.abs(x / cell.x) + Math.abs(y / cell.y));
    const isStuck = step >= lastStep && ++setbacks > MAX_SETBACKS;
    if (step < CONVERGED || isStuck) {
      const along = sizeF > sizeG ? { x: -b, y: a } : { x: sizeG ? -d : NaN, y: c };
      return isNear
        ? { x: x - (isStuck ? 0 : dx * cell.x), y: y - (isStuck ? 0 : dy * cell.y), along }
        : null;
    }
    last = { x, y };
    x -= dx * cell.x;
    y -= dy * cell.y;
    lastStep = step;
    if (!(Math.abs(x - seed.x) <= FARTHEST * cell.x && Math.abs(y - seed.y) <= FARTHEST * cell.y))
      return null;
  }
  return null;
}
