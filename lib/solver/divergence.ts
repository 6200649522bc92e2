import { applyNode } from '../expression/evaluate';
import { fold, type Tree } from '../expression/tree';
import type { Prepared } from '../problem/prepare';
import { LEAST_FACTOR } from './dormand-prince';
import { METHODS } from './methods';
import { System } from './system';
import type { Trajectory } from './trajectory';

type Cause = 'overflow' | 'undefined';

export interface Divergence {
  variable: string;
  cause: Cause;
}

interface Traced {
  value: number;
  cause?: Cause;
}

/**
 * The tree's value, and why it is not finite. The value alone cannot tell: 1/0 is infinite without
 * overflow, and y² − y³ overflows to NaN.
 */
function trace(tree: Tree, x: number, y: number[]): Traced {
  return fold<Traced>(tree, (node, children) => {
    const operands = children.map(({ value }) => value);
    const value = applyNode(node, operands, x, y);
    if (Number.isFinite(value)) return { value };
    const inherited = children.find(({ cause }) => cause)?.cause;
    // An infinity made from a zero is a pole: 1/0, ln(0) or 0^-1.
    return {
      value,
      cause: inherited ?? (Number.isNaN(value) || operands.includes(0) ? 'undefined' : 'overflow'),
    };
  });
}

/** Takes the failed step again, watching for the first value that is not finite. */
export function diagnoseDivergence(problem: Prepared, run: Trajectory): Divergence {
  const { variables, rightSides } = problem;
  let first: Divergence | undefined;
  const watched = new System(rightSides, (x, y) => {
    const overflowed = y.findIndex((value) => !Number.isFinite(value));
    if (overflowed >= 0) first ??= { variable: variables[overflowed], cause: 'overflow' };
    rightSides.forEach((tree, i) => {
      const { cause } = trace(tree, x, y);
      if (cause) first ??= { variable: variables[i], cause };
    });
  });
  const replay = { ...run, h: run.h / LEAST_FACTOR };
  METHODS[problem.method].stepper({ ...problem, hMin: 0 }, watched).advance(replay, 1);

  // With every slope finite, it was their sum that overflowed.
  const overflowed = replay.y.findIndex((column) => !Number.isFinite(column[run.steps + 1]));
  return first ?? { variable: variables[Math.max(0, overflowed)], cause: 'overflow' };
}
