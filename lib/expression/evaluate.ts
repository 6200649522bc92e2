import { CONSTANTS, FUNCTIONS } from './builtins';
import { fold, type Operator, type Tree } from './tree';

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': Math.pow,
};

/** The value of one node, given the values of its children. */
export function applyNode(tree: Tree, operands: number[], x = NaN, y: ArrayLike<number> = []): number {
  switch (tree.kind) {
    case 'number':
      return tree.value;
    case 'constant':
      return CONSTANTS[tree.name];
    case 'x':
      return x;
    case 'variable':
      return y[tree.index];
    case 'negate':
      return -operands[0];
    case 'binary':
      return OPERATIONS[tree.operator](operands[0], operands[1]);
    case 'call':
      return (Math[FUNCTIONS[tree.name]] as (...args: number[]) => number)(...operands);
  }
}

/** Walks the tree. For single values; anything in a loop goes through generated code. */
export function evaluate(tree: Tree, x?: number, y?: ArrayLike<number>): number {
  return fold<number>(tree, (node, operands) => applyNode(node, operands, x, y));
}
