import { call, choice, isNumber, negative, number, ONE, over, times } from '../../expression/build';
import { childrenOf, rewrite, withChildren, type Tree } from '../../expression/tree';

// Books write friction as v/|v|. That has no value at v = 0, where a block sticks, so it is solved as sign(v).
// And sign(k·v) is solved as sign(k)·sign(v): what jumps at one place has to be one switch, to slide as one.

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

/** The sign of a product as the product of its factors' signs; null if it has only one that may vary. */
function signOfFactors(product: Tree): Tree | null {
  const isOddPower = (tree: Tree): boolean =>
    tree.kind === 'binary' &&
    tree.operator === '^' &&
    tree.right.kind === 'number' &&
    tree.right.value % 2 === 1;
  const factors = factorsOf(product, false, DEPTH);
  const trees = factors.map(({ tree }) => tree);
  if (trees.filter(({ kind }) => kind !== 'number').length < 2 && !trees.some(isOddPower)) return null;
  const signs = factors.map(({ tree, isDivisor }) => {
    const base = isOddPower(tree) ? childrenOf(tree)[0] : tree;
    // a/0 has the sign of a, as it has for the other methods.
    return isDivisor ? choice(negative(base), number(-1), ONE) : call('sign', base);
  });
  return signs.reduce(times);
}

/** Shared trees, in which whatever jumps at a = 0 does so through sign(a), as far as can be seen. */
export function withPlainSigns(trees: readonly Tree[]): Tree[] {
  let hasSize = false;
  return rewrite(trees, (node) => {
    hasSize ||= signedOf(node) !== null;
    if (node.kind === 'binary') return hasSize ? withSignQuotient(node) : node;
    const [test, ...branches] = childrenOf(node);
    if (node.kind === 'choice') return withChildren(node, [signOfFactors(test) ?? test, ...branches]);
    return (node.kind === 'call' && node.name === 'sign' && signOfFactors(test)) || node;
  });
}
