import { folded } from './build';
import { foldAll, withChildren, type Tree } from './tree';

/** A distinct node, with its children's places in the list. */
export interface Step {
  node: Tree;
  operands: number[];
}

/** Trees in which equal parts are one node, and parts that need only numbers are numbers. */
export interface Shared {
  trees: Tree[];
  /** Every distinct node, children first. A few may be left over from folding. */
  steps: Step[];
  /** Each tree's place among the steps. */
  roots: number[];
  /** Equal exactly for trees that compute the same thing in the same way. */
  key: string;
}

/** What a node does, apart from its children. */
export function operationOf(node: Tree): string {
  if (node.kind === 'number') return Object.is(node.value, -0) ? '-0' : `${node.value}`;
  if (node.kind === 'binary') return node.operator;
  if (node.kind === 'call') return node.name;
  return 'index' in node ? node.kind + node.index : node.kind;
}

export function share(trees: readonly Tree[]): Shared {
  const steps: Step[] = [];
  const places = new Map<string, number>();
  const roots = foldAll<number>(trees, (typed, children) => {
    const rebuilt = withChildren(
      typed,
      children.map((place) => steps[place].node),
    );
    const node = folded(
      rebuilt.kind === 'call' && rebuilt.name === 'pow'
        ? { kind: 'binary', operator: '^', left: rebuilt.args[0], right: rebuilt.args[1] }
        : rebuilt,
    );
    const operands = node.kind === 'number' ? [] : children;
    const key = `${operationOf(node)} ${operands}`;
    if (!places.has(key)) places.set(key, steps.push({ node, operands }) - 1);
    return places.get(key) as number;
  });
  return {
    trees: roots.map((place) => steps[place].node),
    steps,
    roots,
    key: [...places.keys(), roots].join(';'),
  };
}
