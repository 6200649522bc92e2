import { perSystem, System, systemOf, type Watcher } from '../codegen/system';
import { applyNode, type Place } from '../expression/evaluate';
import type { Model } from '../expression/model';
import { share } from '../expression/share';
import { fold, type Tree } from '../expression/tree';
import { METHODS } from './method-table';
import type { RunSpec } from './spec';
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
function trace(tree: Tree, place: Place): Traced {
  return fold<Traced>(tree, (node, children) => {
    const operands = children.map(({ value }) => value);
    const value = applyNode(node, operands, place);
    if (Number.isFinite(value)) return { value };
    const inherited = children.find(({ cause }) => cause)?.cause;
    // An infinity made from a zero is a pole: 1/0, ln(0) or 0^-1.
    return {
      value,
      cause: inherited ?? (Number.isNaN(value) || operands.includes(0) ? 'undefined' : 'overflow'),
    };
  });
}

const watchedTwin = perSystem(({ trees }) => {
  const watcher: { current: Watcher } = { current: () => {} };
  return { watcher, system: new System(share(trees), watcher) };
});

/** Takes the failed step of size `h` again, watching for the first value that is not finite. */
export function diagnoseDivergence(
  { variables, rightSides }: Model,
  spec: RunSpec,
  path: Trajectory,
  h: number,
): Divergence {
  const { watcher, system } = watchedTwin(systemOf(rightSides));
  let first: Divergence | undefined;
  watcher.current = (x, y) => {
    const overflowed = y.findIndex((value) => !Number.isFinite(value));
    if (overflowed >= 0) first ??= { variable: variables[overflowed], cause: 'overflow' };
    rightSides.forEach((tree, i) => {
      const { cause } = trace(tree, { x, y, parameters: spec.parameters });
      if (cause) first ??= { variable: variables[i], cause };
    });
  };
  const replay = { ...path };
  METHODS[spec.method].stepper(system, { ...spec, h, hMin: 0 }).advance(replay, 1);

  // With every slope finite, it was their sum that overflowed.
  const overflowed = replay.y.findIndex((column) => !Number.isFinite(column[path.steps + 1]));
  return first ?? { variable: variables[Math.max(0, overflowed)], cause: 'overflow' };
}
