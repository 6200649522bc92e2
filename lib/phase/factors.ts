import { call, minus, number, ONE, plus, power, square, times, ZERO } from '../expression/build';
import type { FunctionName } from '../expression/builtins';
import { share } from '../expression/share';
import { childrenOf, fold, type Tree } from '../expression/tree';

// A right side is 0 where one of its factors is. Factors have no poles, cross no other factor's zeros, and change
// sign where a square would only touch 0, so they are far easier to search than the right side itself.

/** A product, as each base's whole exponent. */
type Powers = Map<Tree, number>;

const HIGHEST_POWER = 12;
/** In distinct nodes. A larger right side is searched as it stands. */
const LARGEST_FACTORED = 400;
const ZERO_WITH_ARGUMENT: FunctionName[] = ['abs', 'sqrt', 'cbrt', 'sinh', 'tanh', 'atan', 'asin', 'asinh'];

function combined(a: Powers, b: Powers, exponent: (inA: number, inB: number) => number): Powers {
  const bases = [...a.keys(), ...b.keys()];
  const entries = bases.map((base) => [base, exponent(a.get(base) ?? 0, b.get(base) ?? 0)] as const);
  return new Map(entries.filter(([, count]) => count !== 0));
}

const divided = (a: Powers, b: Powers): Powers => combined(a, b, (inA, inB) => inA - inB);
const multiplied = (a: Powers, b: Powers): Powers => combined(a, b, (inA, inB) => inA + inB);
const alone = (base: Tree): Powers => new Map([[base, 1]]);
const MINUS = alone(number(-1));

function treeOf(powers: Powers): Tree {
  return [...powers].reduce((product, [base, count]) => times(product, power(base, number(count))), ONE);
}

function powersOf(tree: Tree, canVanish: (base: Tree) => boolean): Powers {
  // Clearing a divisor such as 1 + exp(u), which has no zero, would only make the rest overflow.
  function summed(a: Powers, b: Powers, join: typeof plus): Powers {
    const common = combined(a, b, Math.min);
    for (const [base, count] of common) if (count < 0 && !canVanish(base)) common.delete(base);
    return multiplied(common, alone(join(treeOf(divided(a, common)), treeOf(divided(b, common)))));
  }

  return fold<Powers>(tree, (node, [a, b]) => {
    if (node.kind === 'negate') return multiplied(MINUS, a);
    if (node.kind === 'call' && node.name === 'tan')
      return divided(alone(call('sin', ...node.args)), alone(call('cos', ...node.args)));
    if (node.kind !== 'binary') return alone(node);
    if (node.operator === '*') return multiplied(a, b);
    if (node.operator === '/') return divided(a, b);
    if (node.operator !== '^') return summed(a, b, node.operator === '+' ? plus : minus);
    const exponent = node.right.kind === 'number' ? node.right.value : NaN;
    const isWhole = Number.isInteger(exponent) && Math.abs(exponent) <= HIGHEST_POWER;
    return isWhole ? combined(a, a, (count) => count * exponent) : alone(node);
  });
}

export function isExponential(node: Tree): boolean {
  if (node.kind === 'call') return node.name === 'exp';
  return (
    node.kind === 'binary' && node.operator === '^' && node.left.kind === 'number' && node.left.value > 0
  );
}

/** Trees whose zeros, wherever `tree` is defined, are together its zeros. */
export function factorsOf(tree: Tree, canVanish: (base: Tree) => boolean): Tree[] {
  const { trees, steps } = share([tree]);
  if (steps.length > LARGEST_FACTORED) return trees;
  const factors = [...powersOf(trees[0], canVanish)].flatMap(([base, count]): Tree[] => {
    if (count < 0 || isExponential(base) || (base.kind === 'number' && base.value !== 0)) return [];
    const [first, second] = childrenOf(base);
    const isZeroWithFirst =
      base.kind === 'call'
        ? ZERO_WITH_ARGUMENT.includes(base.name)
        : base.kind === 'binary' && base.operator === '^' && second.kind === 'number' && second.value > 0;
    return isZeroWithFirst ? factorsOf(first, canVanish) : [base];
  });
  return [...new Set(share(factors).trees)];
}

/** A tree is continuous, and either defined throughout or not at all, wherever no break's test is 0. */
export interface Break {
  test: Tree;
  isJump: boolean;
}

function breakAt(node: Tree): Break | null {
  const [a, b] = childrenOf(node);
  const edge = (test: Tree): Break => ({ test, isJump: false });
  const jump = (test: Tree): Break => ({ test, isJump: true });
  if (node.kind === 'choice') return jump(a);
  if (node.kind === 'binary') {
    const isPolynomial = b.kind === 'number' && Number.isInteger(b.value) && b.value >= 0;
    return node.operator === '/' ? edge(b) : node.operator === '^' && !isPolynomial ? edge(a) : null;
  }
  switch (node.kind === 'call' && node.name) {
    case 'sqrt':
    case 'ln':
    case 'log10':
      return edge(a);
    case 'asin':
    case 'acos':
    case 'atanh':
    case 'acosh':
      return edge(minus(ONE, square(a)));
    case 'tan':
      return edge(call('cos', a));
    case 'sign':
      return jump(a);
    case 'floor':
      return jump(call('sin', times(number(Math.PI), a)));
    case 'atan2':
      return jump(plus(call('abs', a), call('max', b, ZERO)));
    default:
      return null;
  }
}

export function breaksOf(tree: Tree): Break[] {
  return share([tree]).steps.flatMap(({ node }) => breakAt(node) ?? []);
}
