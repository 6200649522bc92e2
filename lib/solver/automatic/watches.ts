import {
  call,
  choice,
  minus,
  negative,
  number,
  ONE,
  parameter,
  plus,
  square,
  times,
} from '../../expression/build';
import { childrenOf, foldAll, type Tree } from '../../expression/tree';
import type { Locked, Switch } from './lock';

/**
 * A quantity that each step is held against, by interval arithmetic, since samples can miss anything narrow.
 *
 * - `switch`, `release` and `edge` must stay at 0 or above: a mode holds, sliding goes on, a root is defined.
 * - An `exponent` or a `divisor` must change little. Only these make narrow peaks, sharp fronts and poles.
 */
export type Watch =
  | { kind: 'switch'; tree: Tree; of: Switch }
  | { kind: 'release'; tree: Tree; of: Switch; keepsMode: boolean }
  | { kind: 'edge' | 'exponent' | 'divisor'; tree: Tree };

/** Beyond this an exponential is negligible or saturated. */
const LARGEST_EXPONENT = 50;
const EXPONENT_CHANGE = 8;
const DIVISOR_RATIO = 20;
/** From this power on, sin(x)^p is a comb. */
const HIGH_POWER = 8;

const SIGMOIDS = ['exp', 'tanh', 'sinh', 'cosh', 'atan', 'asinh'];

export function isGuard({ kind }: Watch): boolean {
  return kind !== 'exponent' && kind !== 'divisor';
}

/** Whether a step may see the watch range from `low` to `high`. A guard may go down to `least`. */
export function isCalm({ kind }: Watch, low: number, high: number, least: number): boolean {
  if (kind === 'divisor')
    return low > 0 ? high <= DIVISOR_RATIO * low : high < 0 && low >= DIVISOR_RATIO * high;
  if (kind !== 'exponent') return low >= least;
  return Math.min(high, LARGEST_EXPONENT) - Math.max(low, -LARGEST_EXPONENT) <= EXPONENT_CHANGE;
}

export function guardsOf(of: Switch): Watch[] {
  const { test, isFloor } = of;
  const mode = parameter(of.mode);
  const trees = isFloor
    ? [minus(test, mode), minus(plus(mode, ONE), test)]
    : [choice(call('abs', mode), times(mode, test), negative(call('abs', test)))];
  return trees.map((tree) => ({ kind: 'switch', tree, of }));
}

/** An even power plus a constant, whose root is a corner that has been rounded off. */
function isRounded(tree: Tree): boolean {
  const terms = tree.kind === 'binary' && tree.operator === '+' ? childrenOf(tree) : [];
  const baseOf = (term: Tree): Tree =>
    term.kind === 'binary' &&
    term.operator === '^' &&
    term.right.kind === 'number' &&
    term.right.value % 2 === 0
      ? term.left
      : term;
  const isConstant = (term: Tree): boolean => ['number', 'parameter'].includes(baseOf(term).kind);
  return terms.some(isConstant) && terms.some((term) => baseOf(term) !== term && !isConstant(term));
}

export function featuresOf(node: Tree): Watch[] {
  const [a, b] = childrenOf(node);
  const divisor = (tree: Tree): Watch => ({ kind: 'divisor', tree });
  if (node.kind === 'binary' && node.operator === '/') return [divisor(b)];
  if (node.kind === 'binary' && node.operator === '^') {
    const exponent = times(b, call('ln', call('abs', a)));
    const isHigh =
      b.kind === 'number' || b.kind === 'parameter' ? minus(call('abs', b), number(HIGH_POWER)) : ONE;
    return [divisor(choice(negative(b), a, ONE)), { kind: 'exponent', tree: choice(isHigh, exponent, ONE) }];
  }
  if (node.kind !== 'call') return [];
  if (['ln', 'log10', 'acosh'].includes(node.name)) return [divisor(a)];
  if (node.name === 'atan2') return [divisor(plus(square(a), square(b)))];
  if (node.name === 'tan') return [divisor(call('cos', a))];
  if (node.name === 'atanh') return [divisor(minus(ONE, square(a)))];
  return SIGMOIDS.includes(node.name) ? [{ kind: 'exponent', tree: a }] : [];
}

/** Each node, parents first, with a tree that is positive while its value is used: a choice's other branch may be undefined. */
function usesOf(rightSides: readonly Tree[]): Map<Tree, Tree> {
  const nodes: Tree[] = [];
  foldAll(rightSides, (node) => nodes.push(node));
  const uses = new Map(rightSides.map((tree) => [tree, ONE]));
  for (const node of nodes.reverse()) {
    const used = uses.get(node) as Tree;
    const children = childrenOf(node);
    children.forEach((child, i) => {
      const unused = number(0);
      const here =
        node.kind !== 'choice' || i === 0
          ? used
          : i === 1
            ? choice(children[0], used, unused)
            : choice(children[0], unused, used);
      const elsewhere = uses.get(child) ?? here;
      uses.set(child, here === ONE || elsewhere === ONE ? ONE : choice(here, here, elsewhere));
    });
  }
  return uses;
}

/** All but the guards of the switches. */
export function shapeWatchesOf({ rightSides, edges, cubeRoots }: Locked): Watch[] {
  const varying = new Set<Tree>();
  const mark = (trees: readonly Tree[]): unknown =>
    foldAll<boolean>(trees, (node, children) => {
      const varies = node.kind === 'x' || node.kind === 'variable' || children.includes(true);
      if (varies) varying.add(node);
      return varies;
    });
  const candidates = [...usesOf(rightSides)].flatMap(([node, used]) => {
    const margin = edges.get(node);
    const watches = featuresOf(node);
    if (margin) watches.push({ kind: 'edge', tree: margin });
    const radicand = margin ?? cubeRoots.get(node);
    if (radicand && isRounded(radicand)) watches.push({ kind: 'divisor', tree: radicand });
    return watches.map((watch) => ({ watch, used }));
  });
  mark(candidates.map(({ watch }) => watch.tree));
  return candidates
    .filter(({ watch }) => watch.kind === 'edge' || varying.has(watch.tree))
    .map(({ watch, used }) => ({ ...watch, tree: choice(used, watch.tree, ONE) }));
}
