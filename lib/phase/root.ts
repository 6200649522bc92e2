import type { Point } from '../plot/view/viewport';
import type { Linearisation, Tangent } from './flow';

// Lengths here are in cells of the sampling grid, so that neither axis's scale matters.

const MAX_ITERATIONS = 120;
/** Steps may grow this often before the search is given up; a multiple root's steps shrink slowly but surely. */
const MAX_SETBACKS = 4;
/** How far a search may wander, the step that ends it, and the distance that rounding noise may leave. */
const FARTHEST = 4;
const CONVERGED = 1e-10;
const NOISE = 1e-4;
/** The sine of the angle below which two nullclines do not cross. */
const PARALLEL = 1e-12;

export interface Root extends Point {
  /** A unit vector along the steeper nullcline; NaN if both right sides are flat. */
  along: Point;
}

/** A nullcline as it is seen from a point: the straight line on which the right side's tangent plane is 0. */
interface Line {
  /** A unit vector across the line, or 0 if the right side is flat. */
  normal: Point;
  /** How far the point lies from the line, along the normal. */
  distance: number;
  /** The right side's change over one cell along the normal. */
  steepness: number;
}

function lineOf({ value, byU, byV }: Tangent, cell: Point): Line {
  // On a jump, as dry friction has at v = 0, the search goes on along it.
  const x = Number.isFinite(byU) ? byU * cell.x : 0;
  const y = Number.isFinite(byV) ? byV * cell.y : 0;
  const steepness = Math.hypot(x, y);
  return {
    normal: { x: x / steepness || 0, y: y / steepness || 0 },
    distance: value === 0 ? 0 : value / steepness,
    steepness,
  };
}

/** How far the point lies from where two lines cross. Parallel lines are met straight across, midway between them. */
function offsetFromCrossing(f: Line, g: Line): Point {
  const sine = f.normal.x * g.normal.y - f.normal.y * g.normal.x;
  if (Math.abs(sine) < PARALLEL) {
    const lines = f.steepness && g.steepness ? 2 : 1;
    return {
      x: (f.normal.x * f.distance + g.normal.x * g.distance) / lines,
      y: (f.normal.y * f.distance + g.normal.y * g.distance) / lines,
    };
  }
  return {
    x: (g.normal.y * f.distance - f.normal.y * g.distance) / sine,
    y: (f.normal.x * g.distance - g.normal.x * f.distance) / sine,
  };
}

/** A search can also come to rest between nullclines that never meet. */
function liesOnBoth(f: Line, g: Line, at: Point, cell: Point): boolean {
  const rounding = 8 * Number.EPSILON * (Math.abs(at.x / cell.x) + Math.abs(at.y / cell.y));
  return Math.abs(f.distance) + Math.abs(g.distance) < NOISE + rounding;
}

function alongSteeper(f: Line, g: Line): Point {
  const { normal, steepness } = f.steepness > g.steepness ? f : g;
  return { x: steepness ? -normal.y : NaN, y: normal.x };
}

/**
 * Newton's method for f = g = 0 near `seed`: it takes both nullclines to be straight, and steps to where they cross.
 * It steps across parallel ones, and so also lands on a line of equilibria.
 */
export function rootNear(linearise: Linearisation, seed: Point, cell: Point): Root | null {
  let at = seed;
  let before = seed;
  let lastStep = Infinity;
  let setbacks = 0;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const tangents = linearise(at.x, at.y);
    // A step that leaves the domain, as past the edge of a sqrt, is taken back by half.
    if (at !== seed && !Number.isFinite(tangents.f.value + tangents.g.value)) {
      at = { x: (at.x + before.x) / 2, y: (at.y + before.y) / 2 };
      continue;
    }

    const f = lineOf(tangents.f, cell);
    const g = lineOf(tangents.g, cell);
    const isExact = tangents.f.value === 0 && tangents.g.value === 0;
    if (!isExact && !Number.isFinite(f.distance + g.distance + f.steepness + g.steepness)) return null;

    const offset = offsetFromCrossing(f, g);
    const next = { x: at.x - offset.x * cell.x, y: at.y - offset.y * cell.y };
    const step = Math.hypot(offset.x, offset.y);
    const isStuck = step >= lastStep && ++setbacks > MAX_SETBACKS;
    if (step < CONVERGED || isStuck) {
      const { x, y } = isStuck ? at : next;
      return liesOnBoth(f, g, at, cell) ? { x, y, along: alongSteeper(f, g) } : null;
    }

    const staysNear =
      Math.abs(next.x - seed.x) <= FARTHEST * cell.x && Math.abs(next.y - seed.y) <= FARTHEST * cell.y;
    if (!staysNear) return null;
    before = at;
    at = next;
    lastStep = step;
  }
  return null;
}
