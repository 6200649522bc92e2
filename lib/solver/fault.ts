import { applyNode, type Place } from '../expression/evaluate';
import { foldAll, type Tree } from '../expression/tree';

/** A value that is not finite. */
export interface Fault {
  /** The index of the variable whose value or slope it is. */
  variable: number;
  cause: 'overflow' | 'undefined';
  /** The part of the right side where it arose; null if the variable itself overflowed. */
  part: Tree | null;
  x: number;
  y: number[];
}

interface Traced {
  value: number;
  origin?: Pick<Fault, 'cause' | 'part'>;
}

/**
 * The first variable or slope that is not finite at a place, and why. The value alone cannot tell: 1/0 is infinite
 * without overflow, and y² − y³ overflows to NaN.
 */
export function faultAt(rightSides: readonly Tree[], place: Required<Place>): Fault | null {
  const at = { x: place.x, y: Array.from(place.y) };
  const overflowed = at.y.findIndex((value) => !Number.isFinite(value));
  if (overflowed >= 0) return { variable: overflowed, cause: 'overflow', part: null, ...at };

  const traced = foldAll<Traced>(rightSides, (node, children) => {
    const operands = children.map(({ value }) => value);
    const value = applyNode(node, operands, place);
    if (Number.isFinite(value)) return { value };
    const used = node.kind === 'choice' ? [children[0], children[operands[0] > 0 ? 1 : 2]] : children;
    // An infinity made from a zero is a pole: 1/0, ln(0) or 0^-1. It may have been worked out to a number already.
    const cause =
      Number.isNaN(value) || operands.includes(0) || node.kind === 'number' ? 'undefined' : 'overflow';
    return { value, origin: used.find(({ origin }) => origin)?.origin ?? { cause, part: node } };
  });
  const variable = traced.findIndex(({ origin }) => origin);
  const origin = traced[variable]?.origin;
  return origin ? { variable, ...origin, ...at } : null;
}
