import { dot, dotOfSizes, orthogonalised, type Orthogonal } from '../rows';
import { HAIR, hairsAt, type Surface } from '../surface';

const MAX_ITERATIONS = 200;
/** Steps may grow this often before the search ends; a multiple root's steps shrink slowly but surely. */
const MAX_SETBACKS = 4;
/** Steps that are too short to see, which give a coordinate of 1e-20 its digits. */
const MAX_POLISHINGS = 3;
/** How far a coordinate may be rounded: in pixels, in pixels at a multiple root, and in doubts. */
const TIDY = 1e-9;
const TIDY_SINGULAR = 1e-3;
const TIDY_DOUBTS = 16;

/** One factor of each right side, to be 0 together. */
export interface Equations {
  factors: Surface[];
  wholes: Surface[];
  pixel: number[];
}

export interface Root {
  at: number[];
  /** How far rounding may have moved each coordinate. */
  doubt: number[];
  /** The factors' rates there, for a pixel. */
  rates: Orthogonal;
}

/** The values and the rates for a pixel. On a jump, as dry friction has at v = 0, only the rates along it count. */
function tangentsAt(
  surfaces: Surface[],
  point: number[],
  pixel: number[],
): { values: number[]; rates: Orthogonal } {
  const values: number[] = [];
  const rows = surfaces.map((surface, i) => {
    const tangent = surface.at(point);
    values[i] = tangent[0];
    return pixel.map((size, j) => (tangent[1 + j] * 0 === 0 ? tangent[1 + j] * size : 0));
  });
  return { values, rates: orthogonalised(rows) };
}

/** The number with the fewest digits within about `reach` of a value. */
export function roundedWithin(value: number, reach: number): number {
  if (Math.abs(value) <= reach) return 0;
  const digits = Math.floor(Math.log10(Math.abs(value))) - Math.floor(Math.log10(reach));
  return digits < 16 ? Number(value.toPrecision(Math.max(1, digits))) : value;
}

/** Rounding leaves 1e-17 where 0 is meant. The coordinates are made round where that is as good a root. */
function tidied(factors: Surface[], root: number[], errors: number[], reaches: number[]): number[] {
  const round = root.map((value, j) => roundedWithin(value, reaches[j]));
  const isAsGood = (point: number[]): boolean =>
    factors.every((factor, i) => Math.abs(factor.at(point)[0]) <= errors[i]);
  if (isAsGood(round)) return round;
  return root.reduce((best, _, j) => {
    const mixed = best.map((value, k) => (k === j ? round[j] : value));
    return isAsGood(mixed) ? mixed : best;
  }, root);
}

/** Newton's method, with the shortest step where the rates are singular: it also lands on a line of equilibria. */
export function converged(
  { factors, pixel }: Equations,
  seed: number[],
): { at: number[]; rates: Orthogonal } | null {
  let found = null;
  let at = seed;
  for (
    let iteration = 0, setbacks = 0, polishings = 0, lastStep = Infinity;
    iteration < MAX_ITERATIONS;
    iteration++
  ) {
    const { values, rates } = tangentsAt(factors, at, pixel);
    if (!values.every(Number.isFinite)) {
      if (!found) return null;
      // A step that leaves the domain, as past the edge of a sqrt, is taken back by half.
      const before: number[] = found.at;
      at = at.map((value, j) => (value + before[j]) / 2);
      continue;
    }
    found = { at, rates };
    const offsets = rates.inverse.map((row) => dot(row, values));
    const step = Math.sqrt(dot(offsets, offsets));
    if (!(step > HAIR / 16) && !(step > 0 && ++polishings <= MAX_POLISHINGS)) break;
    if (step >= lastStep && ++setbacks > MAX_SETBACKS) break;
    const next = at.map((value, j) => value - offsets[j] * pixel[j]);
    if (next.every((value, j) => value === at[j])) break;
    [at, lastStep] = [next, step];
  }
  return found;
}

/** The root that Newton's method finds from `seed`; null unless every right side is 0 there to within rounding. */
export function rootFrom(equations: Equations, seed: number[], mayBeOnLine = false): Root | null {
  const { factors, wholes, pixel } = equations;
  const found = converged(equations, seed);
  if (!found) return null;
  const { rates } = found;
  const errors = factors.map((factor) => factor.noiseAt(found.at) + Math.abs(factor.at(found.at)[0]));
  const doubt = rates.inverse.map((row, j) => dotOfSizes(row, errors) * pixel[j]);
  const tidy = rates.isRegular || mayBeOnLine ? TIDY : TIDY_SINGULAR;
  const reaches = doubt.map((size, j) => Math.max(tidy * pixel[j], TIDY_DOUBTS * size));
  const at = tidied(factors, found.at, errors, reaches);
  const hairs = hairsAt(at, pixel);
  const isRoot = factors.every(
    (factor, i) =>
      wholes[i].isDefinedAt(at, hairs) && (factor.vanishesAt(at, hairs) || factor.isZeroOnJump(at, hairs)),
  );
  return isRoot ? { at, doubt: doubt.map((size, j) => Math.max(size, hairs[j])), rates } : null;
}
