import { evaluate } from '../../expression/evaluate';
import { fold, foldAll, type Tree } from '../../expression/tree';
import type { Fault } from '../fault';
import type { Point } from './points';
import { featuresOf, isCalm } from './watches';

/** What a tree divides by, apart from plain numbers and constants. */
export function divisorsIn(tree: Tree): Tree[] {
  const divisors: Tree[] = [];
  fold<void>(tree, (node) => {
    for (const watch of featuresOf(node))
      if (watch.kind === 'divisor' && !['number', 'parameter'].includes(watch.tree.kind))
        divisors.push(watch.tree);
  });
  return divisors;
}

/** The part that divides by something that is 0 between two points, although no double may hit that place. */
export function vanishingDivisor(
  trees: readonly Tree[],
  [from, to]: Point[],
  parameters: number[],
): Fault | null {
  const middle = { x: (from.x + to.x) / 2, y: Array.from(from.y, (value, i) => (value + to.y[i]) / 2) };
  const vanishes = (divisor: Tree): boolean => {
    const values = [from, middle, to].map((point) => evaluate(divisor, { ...point, parameters }));
    return !isCalm({ kind: 'divisor', tree: divisor }, Math.min(...values), Math.max(...values), 0);
  };
  const parts = foldAll<Tree | undefined>(
    trees,
    (node, children) =>
      children.find(Boolean) ??
      (featuresOf(node).some(({ kind, tree }) => kind === 'divisor' && vanishes(tree)) ? node : undefined),
  );
  const variable = parts.findIndex(Boolean);
  const part = parts[variable];
  return part ? { variable, cause: 'undefined', part, ...middle } : null;
}
