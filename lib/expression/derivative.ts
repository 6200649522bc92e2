import {
  call,
  choice,
  isNumber,
  minus,
  negative,
  number,
  ONE,
  over,
  plus,
  power,
  square,
  sum,
  times,
  ZERO,
} from './build';
import type { FunctionName } from './builtins';
import { childrenOf, foldAll, type Operator, type Tree } from './tree';

/** An operation's derivative with respect to each operand, given the operands a and b and its own value. */
type Partials = (a: Tree, b: Tree, value: Tree) => Tree[];

const HALF = number(1 / 2);
const MINUS_ONE = number(-1);

const inverse = (a: Tree): Tree => over(ONE, a);
const ofArcsine = (a: Tree): Tree => inverse(call('sqrt', minus(ONE, square(a))));
/** 1 where a is above b, 0 where it is below, and a half at a tie. */
const isAbove = (a: Tree, b: Tree): Tree => times(HALF, plus(ONE, call('sign', minus(a, b))));
const ofPower: Partials = (a, b, value) => [times(b, power(a, minus(b, ONE))), times(value, call('ln', a))];

const PARTIALS: Record<Operator | FunctionName, Partials> = {
  '+': () => [ONE, ONE],
  '-': () => [ONE, MINUS_ONE],
  '*': (a, b) => [b, a],
  '/': (_, b, value) => [inverse(b), negative(over(value, b))],
  '^': ofPower,
  pow: ofPower,
  sin: (a) => [call('cos', a)],
  cos: (a) => [negative(call('sin', a))],
  tan: (_, __, value) => [plus(ONE, square(value))],
  asin: (a) => [ofArcsine(a)],
  acos: (a) => [negative(ofArcsine(a))],
  atan: (a) => [inverse(plus(ONE, square(a)))],
  sinh: (a) => [call('cosh', a)],
  cosh: (a) => [call('sinh', a)],
  tanh: (a) => [inverse(square(call('cosh', a)))],
  asinh: (a) => [inverse(call('sqrt', plus(square(a), ONE)))],
  acosh: (a) => [inverse(call('sqrt', minus(square(a), ONE)))],
  atanh: (a) => [inverse(minus(ONE, square(a)))],
  atan2: (a, b) => [b, negative(a)].map((top) => over(top, plus(square(a), square(b)))),
  cbrt: (_, __, value) => [inverse(times(number(3), square(value)))],
  exp: (_, __, value) => [value],
  ln: (a) => [inverse(a)],
  log10: (a) => [over(number(Math.LOG10E), a)],
  sqrt: (_, __, value) => [over(HALF, value)],
  abs: (a) => [call('sign', a)],
  sign: (a) => [choice(call('abs', a), ZERO, number(Infinity))],
  floor: () => [ZERO],
  min: (a, b) => [isAbove(b, a), isAbove(a, b)],
  max: (a, b) => [isAbove(a, b), isAbove(b, a)],
};

/** Functions whose slope can be infinite where their value is not. */
const STEEP: FunctionName[] = ['sqrt', 'cbrt', 'asin', 'acos', 'acosh', 'sign', 'pow'];

function canBeSteep(node: Tree): boolean {
  if (node.kind === 'call') return STEEP.includes(node.name);
  if (node.kind !== 'binary' || node.operator !== '^') return false;
  return !(node.right.kind === 'number' && node.right.value >= 1);
}

/**
 * How much `node` changes when its children change by `changes`, to first order. `weigh` is applied to each partial
 * derivative: taking its size turns the chain rule into a bound on an error.
 */
function chainRule(node: Tree, changes: Tree[], weigh = (partial: Tree): Tree => partial): Tree {
  if (changes.every((change) => isNumber(change, 0))) return ZERO;
  const [a, b] = childrenOf(node);
  if (node.kind === 'choice') return choice(a, changes[1], changes[2]);
  const operation = node.kind === 'binary' ? node.operator : node.kind === 'call' ? node.name : null;
  const partials = operation ? PARTIALS[operation](a, b, node) : [MINUS_ONE];
  return sum(
    changes.map((change, i) => {
      const term = times(weigh(partials[i]), change);
      // An operand at rest contributes nothing, even through an infinite partial as in sqrt(u^2) at 0.
      return canBeSteep(node) ? choice(call('abs', change), term, ZERO) : term;
    }),
  );
}

/** Each tree's rate of change when x changes at `ofX`, and each variable at `ofVariable` of its index. */
export function ratesOf(trees: readonly Tree[], ofX: Tree, ofVariable: (index: number) => Tree): Tree[] {
  return foldAll<Tree>(trees, (node, rates) =>
    node.kind === 'x' ? ofX : node.kind === 'variable' ? ofVariable(node.index) : chainRule(node, rates),
  );
}

export interface Jacobian {
  /** ∂fᵢ/∂yⱼ at [i][j]. An entry that is always 0 is the number 0. */
  byY: Tree[][];
  byX: Tree[];
}

/** Exact, by the chain rule: differences could not tell a centre from a slow spiral at every zoom. */
export function jacobianOf(rightSides: readonly Tree[]): Jacobian {
  const columns = rightSides.map((_, j) => ratesOf(rightSides, ZERO, (index) => (index === j ? ONE : ZERO)));
  return {
    byY: rightSides.map((_, i) => columns.map((column) => column[i])),
    byX: ratesOf(rightSides, ONE, () => ZERO),
  };
}
