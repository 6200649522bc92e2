import { eigenvaluesOf, type Eigenvalue } from '../../solver/eigenvalues';
import { PARALLEL } from '../rows';
import { hairsAt, type Surface } from '../surface';
import { roundedWithin, type Root } from './root';

export type Kind =
  | 'saddle'
  | 'saddleFocus'
  | 'stableNode'
  | 'unstableNode'
  | 'stableSpiral'
  | 'unstableSpiral'
  | 'centre'
  | 'degenerate'
  | 'line';

export interface Equilibrium {
  at: number[];
  /** How far rounding may have moved each coordinate. */
  doubt: number[];
  kind: Kind;
  /** Null where there is no linearisation: on a kink, a jump or an infinite slope. */
  linear: { jacobian: Matrix; eigenvalues: Eigenvalue[] } | null;
}

type Matrix = number[][];

const ROUNDING = 1e-14;
/** In pixels. A root that is smeared out farther is not marked. */
const MOST_DOUBT = 0.5;
/** A part of an eigenvalue whose doubt is below this share of it is given as it is. */
const SHARP = 1e-6;
/** The Jacobian is also read this many doubts from the root, and `FARTHER` times as far. */
const NEAR = 8;
const FARTHER = 1e4;
/** A change of a row that is smaller than this share of it is no kink. */
const LEAST_KINK = 1e-7;

/** Numbers between ½ and 1 in size that follow no pattern, so that no symmetry of the equations hides a change. */
const uneven = (k: number): number => (k % 3 === 1 ? -1 : 1) * (0.5 + ((0.309017 * (k + 1)) % 0.5));

function jacobianAt(wholes: Surface[], point: number[]): Matrix {
  return wholes.map((whole) => {
    const tangent = whole.at(point);
    return point.map((_, j) => tangent[1 + j]);
  });
}

const largestOf = (values: number[]): number => Math.max(...values.map(Math.abs));

/** At a kink the Jacobian changes as much over a tiny distance as over a longer one. */
function isKink(here: Matrix, near: Matrix, far: Matrix): boolean {
  return here.some((row, i) => {
    const [small, large] = [near, far].map((other) => largestOf(row.map((rate, j) => other[i][j] - rate)));
    return small > large / 2 && small > LEAST_KINK * largestOf(row);
  });
}

/** The eigenvalues, in the digits that hold. A real or imaginary part counts as 0 if it changes by half its size among the `others`. */
function sureEigenvalues(jacobian: Matrix, others: Matrix[], rounding: number): Eigenvalue[] {
  // Rates are measured in a power of 2 near the largest, so that their products neither overflow nor vanish.
  const unit = 2 ** Math.round(Math.log2(largestOf(jacobian.map(largestOf)) || 1));
  const [own, ...shaken] = [jacobian, ...others].map((matrix, k) =>
    eigenvaluesOf(
      matrix.map((row, i) =>
        row.map((rate, j) => (rate / unit) * (1 + k * rounding * uneven(k + 4 * i + j))),
      ),
    ),
  );
  return own
    .map((value) => {
      const gap = (other: Eigenvalue): number =>
        Math.abs(other.real - value.real) + Math.abs(other.imaginary - value.imaginary);
      const twins = shaken.map((values) => values.reduce((a, b) => (gap(b) < gap(a) ? b : a)));
      const size = Math.abs(value.real) + Math.abs(value.imaginary);
      const isZero = twins.some((twin) => gap(twin) >= size / 2);
      const sure = (part: keyof Eigenvalue): number => {
        const doubt = 2 * largestOf(twins.map((twin) => twin[part] - value[part])) + ROUNDING * size;
        if (isZero || Math.abs(value[part]) <= doubt) return 0;
        const isSharp = doubt < SHARP * Math.abs(value[part]);
        return isSharp ? value[part] * unit : roundedWithin(value[part] * unit, doubt * unit);
      };
      return { real: sure('real'), imaginary: sure('imaginary') };
    })
    .sort((a, b) => Math.abs(b.real) - Math.abs(a.real) || b.real - a.real || b.imaginary - a.imaginary);
}

function kindOf(eigenvalues: Eigenvalue[]): Kind {
  const turns = eigenvalues.some(({ imaginary }) => imaginary !== 0);
  if (eigenvalues.every(({ real, imaginary }) => real === 0 && imaginary !== 0)) return 'centre';
  if (!eigenvalues.every(({ real }) => real > 0 || real < 0)) return 'degenerate';
  if (eigenvalues.every(({ real }) => real < 0)) return turns ? 'stableSpiral' : 'stableNode';
  if (eigenvalues.every(({ real }) => real > 0)) return turns ? 'unstableSpiral' : 'unstableNode';
  return turns ? 'saddleFocus' : 'saddle';
}

/** The kind of the equilibrium at a root, from the exact Jacobian: differences could not tell a centre from a slow spiral. */
export function classify(wholes: Surface[], root: Root, pixel: number[]): Equilibrium {
  const { at, rates } = root;
  // Rates that are all but singular give a doubt without bound.
  const doubt = root.doubt.map((size, j) => Math.min(size, MOST_DOUBT * pixel[j]));
  const jacobian = jacobianAt(wholes, at);
  const beside = (doubts: number): Matrix =>
    jacobianAt(
      wholes,
      at.map((value, j) => value + doubts * Math.abs(uneven(j)) * doubt[j]),
    );
  const isFinite = (matrix: Matrix): boolean => matrix.every((row) => row.every(Number.isFinite));
  // On the edge of the domain there is only one side.
  const sides = [NEAR, -NEAR]
    .map((doubts) => ({ near: beside(doubts), far: beside(FARTHER * doubts) }))
    .filter(({ near }) => isFinite(near));
  const hairs = hairsAt(at, pixel);
  const isSmooth =
    isFinite(jacobian) &&
    sides.length > 0 &&
    !sides.some(({ near, far }) => isKink(jacobian, near, far)) &&
    !wholes.some((whole) => whole.jumpsAt(at, hairs));
  if (!isSmooth) return { at, doubt, kind: 'degenerate', linear: null };
  const eigenvalues = sureEigenvalues(
    jacobian,
    sides.map(({ near }) => near),
    rates.isRegular ? ROUNDING : 16 * PARALLEL,
  );
  return { at, doubt, kind: kindOf(eigenvalues), linear: { jacobian, eigenvalues } };
}

export interface Eigenvector {
  eigenvalue: number;
  /** Its larger entry is 1. */
  vector: number[];
}

/** In the plane, one for each real eigenvalue; none where every direction is one. */
export function eigenvectorsOf({ linear }: Equilibrium): Eigenvector[] {
  if (linear?.jacobian.length !== 2 || linear.eigenvalues[0].imaginary !== 0) return [];
  const [[a, b], [c, d]] = linear.jacobian;
  const [first, second] = linear.eigenvalues.map(({ real }) => real);
  const isDouble = Math.abs(first - second) <= LEAST_KINK * Math.abs(first);
  return (isDouble ? [first] : [first, second]).flatMap((eigenvalue) => {
    const past = (rate: number): number =>
      Math.abs(eigenvalue - rate) <= ROUNDING * Math.abs(rate) ? 0 : eigenvalue - rate;
    // The row in which less has cancelled gives the better vector.
    const rows = [
      [b, past(a)],
      [past(d), c],
    ];
    const vector = rows[Math.abs(past(a)) > Math.abs(past(d)) || largestOf(rows[1]) === 0 ? 0 : 1];
    const larger = Math.abs(vector[0]) >= Math.abs(vector[1]) ? vector[0] : vector[1];
    return larger === 0 ? [] : { eigenvalue, vector: vector.map((entry) => entry / larger + 0) };
  });
}
