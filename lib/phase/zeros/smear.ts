import { cellAround } from '../cell';
import { dot, nullVectorOf } from '../rows';
import { STAYS_PUT } from './equilibrium-line';
import { converged, rootFrom, roundedWithin, type Equations, type Root } from './root';

// Around a multiple root there is a stretch in which the right sides are 0, and their rates singular, to within
// rounding. It looks like a piece of a line of equilibria, but a true line ends only on a break or a kink.

/** A search is started this many times, from this far along the stretch on, each this many times as far out. */
const TRIES = 36;
const NEAREST = 1e-3;
const OUTWARD = 4;
/** Within this many of a root's doubts, rounding would decide which way a search moves. */
const PAST_DOUBT = 100;
/** The cosine above which a search has moved along the tangent, and not across to a curve. */
const ALONG = 0.9;

/** Where a search from far enough along a tangent comes back to; null if none does. */
function endBeyond(equations: Equations, { at: from, doubt }: Root, tangent: number[]): number[] | null {
  const { pixel } = equations;
  const nearest = Math.max(NEAREST, ...doubt.map((size, j) => (PAST_DOUBT * size) / pixel[j]));
  for (let k = 0, distance = nearest; k < TRIES; k++, distance *= OUTWARD) {
    const seed = from.map((value, j) => value + distance * tangent[j] * pixel[j]);
    const end = converged(equations, seed)?.at;
    if (!end) return null;
    const move = end.map((value, j) => (value - seed[j]) / pixel[j]);
    const moved = Math.hypot(...move);
    if (moved > STAYS_PUT * distance) return Math.abs(dot(tangent, move)) > ALONG * moved ? end : null;
  }
  return null;
}

/** The multiple root that a root with singular rates stands for, with the stretch as its doubt; null if it is none. */
export function unsmeared(equations: Equations, root: Root): Root | null {
  const tangent = nullVectorOf(root.rates);
  const first = endBeyond(equations, root, tangent);
  const last =
    first &&
    endBeyond(
      equations,
      root,
      tangent.map((share) => -share),
    );
  if (!first || !last) return null;
  const doubt = root.at.map((value, j) =>
    Math.max(root.doubt[j], Math.abs(first[j] - value), Math.abs(last[j] - value)),
  );
  const around = cellAround(
    root.at,
    doubt.map((size) => 2 * size),
  );
  if (!equations.wholes.every((whole) => whole.isSmoothOver(around))) return null;
  const middle = first.map((value, j) => roundedWithin((value + last[j]) / 2, doubt[j]));
  return { ...(rootFrom(equations, middle) ?? root), doubt };
}
