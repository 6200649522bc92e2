import { call, isNumber, number, ONE, over, times } from '../../expression/build';
import { rewrite, type Tree } from '../../expression/tree';

// Books write friction as v/|v|. That has no value at v = 0, where a block sticks, so it is solved as sign(v).

/** How far down a product its factors are looked for. */
const DEPTH = 5;

interface Factor {
  tree: Tree;
  isDivisor: boolean;
}

function factorsOf(tree: Tree, isDivisor: boolean, depth: number): Factor[] {
  if (depth > 0 && tree.kind === 'negate')
    return [{ tree: number(-1), isDivisor: false }, ...factorsOf(tree.operand, isDivisor, depth - 1)];
  if (depth === 0 || tree.kind !== 'binary' || !'*/'.includes(tree.operator)) return [{ tree, isDivisor }];
  return [
    ...factorsOf(tree.left, isDivisor, depth - 1),
    ...factorsOf(tree.right, isDivisor !== (tree.operator === '/'), depth - 1),
  ];
}

/** The a of abs(a) or of sqrt(a²); null for any other tree. */
function signedOf(tree: Tree): Tree | null {
  if (tree.kind !== 'call') return null;
  const [a] = tree.args;
  const isSquare = a.kind === 'binary' && a.operator === '^' && isNumber(a.right, 2);
  return tree.name === 'abs' ? a : tree.name === 'sqrt' && isSquare ? a.left : null;
}

/** Whether two shared trees are the same, or are a − b and b − a. */
function areSameSize(one: Tree, other: Tree): boolean {
  if (one.kind !== 'binary' || other.kind !== 'binary' || one === other) return one === other;
  return (
    one.operator === '-' && other.operator === '-' && one.left === other.right && one.right === other.left
  );
}

function withSignQuotient(product: Tree): Tree {
  const factors = factorsOf(product, false, DEPTH);
  for (const size of factors) {
    const signed = signedOf(size.tree);
    const own =
      signed &&
      factors.find(({ tree, isDivisor }) => isDivisor !== size.isDivisor && areSameSize(tree, signed));
    if (!own) continue;
    const others = factors.filter((factor) => factor !== size && factor !== own);
    const rest = others.reduce((all, { tree, isDivisor }) => (isDivisor ? over : times)(all, tree), ONE);
    return times(rest, call('sign', own.tree));
  }
  return product;
}

/** Shared trees, with sign(a) for each a/|a| and |a|/a. */
export function withSignQuotients(trees: readonly Tree[]): Tree[] {
  let hasSize = false;
  return rewrite(trees, (node) => {
    hasSize ||= signedOf(node) !== null;
    return hasSize && node.kind === 'binary' ? withSignQuotient(node) : node;
  });
}
