import type { FunctionName } from './builtins';
import { applyNode } from './evaluate';
import { childrenOf, type Operator, type Tree } from './tree';

// These drop terms that are 0 and factors that are 1, which a typed tree may not do: 0·ln(x) is undefined at 0.

export const number = (value: number): Tree => ({ kind: 'number', value });
export const variable = (index: number): Tree => ({ kind: 'variable', index });
export const parameter = (index: number): Tree => ({ kind: 'parameter', index });

export const X: Tree = { kind: 'x' };
export const ZERO = number(0);
export const ONE = number(1);

export function isNumber(tree: Tree, value: number): boolean {
  return tree.kind === 'number' && tree.value === value;
}

/** The node as a number, if it needs nothing but numbers. */
export function folded(node: Tree): Tree {
  const operands = childrenOf(node);
  const values = operands.map((operand) => (operand.kind === 'number' ? operand.value : null));
  const isKnown = node.kind === 'constant' || (operands.length > 0 && !values.includes(null));
  return isKnown ? number(applyNode(node, values as number[])) : node;
}

const binary = (operator: Operator, left: Tree, right: Tree): Tree =>
  folded({ kind: 'binary', operator, left, right });

export const call = (name: FunctionName, ...args: Tree[]): Tree => folded({ kind: 'call', name, args });

export function negative(a: Tree): Tree {
  if (isNumber(a, 0)) return a;
  return a.kind === 'negate' ? a.operand : folded({ kind: 'negate', operand: a });
}

export function plus(a: Tree, b: Tree): Tree {
  if (b.kind === 'negate') return minus(a, b.operand);
  return isNumber(a, 0) ? b : isNumber(b, 0) ? a : binary('+', a, b);
}

export function minus(a: Tree, b: Tree): Tree {
  return isNumber(b, 0) ? a : isNumber(a, 0) ? negative(b) : binary('-', a, b);
}

export function times(a: Tree, b: Tree): Tree {
  if (b.kind === 'number' && a.kind !== 'number') return times(b, a);
  if (isNumber(a, 0) || isNumber(b, 0)) return ZERO;
  return isNumber(a, 1) ? b : isNumber(a, -1) ? negative(b) : binary('*', a, b);
}

export function over(a: Tree, b: Tree): Tree {
  return isNumber(a, 0) || isNumber(b, 1) ? a : binary('/', a, b);
}

export function power(a: Tree, b: Tree): Tree {
  return isNumber(b, 0) ? ONE : isNumber(b, 1) ? a : binary('^', a, b);
}

export const square = (a: Tree): Tree => power(a, number(2));

export const sum = (terms: readonly Tree[]): Tree => terms.reduce(plus, ZERO);

export function choice(test: Tree, ifPositive: Tree, otherwise: Tree): Tree {
  if (test.kind === 'number' && !Number.isNaN(test.value)) return test.value > 0 ? ifPositive : otherwise;
  const areAlike =
    ifPositive === otherwise || (otherwise.kind === 'number' && isNumber(ifPositive, otherwise.value));
  return areAlike ? otherwise : { kind: 'choice', args: [test, ifPositive, otherwise] };
}
