import { CONSTANTS, FUNCTIONS } from './builtins';
import { fold, type Operator, type Tree } from './tree';

const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': Math.pow,
};

/** Where a tree is evaluated. What the tree does not use may be left out. */
export interface Place {
  x?: number;
  y?: ArrayLike<number>;
  parameters?: ArrayLike<number>;
}

/** The value of one node, given the values of its children. */
export function applyNode(tree: Tree, operands: number[], place: Place = {}): number {
  switch (tree.kind) {
    case 'number':
      return tree.value;
    case 'constant':
      return CONSTANTS[tree.name];
    case 'x':
      return place.x ?? NaN;
    case 'variable':
      return place.y?.[tree.index] ?? NaN;
    case 'parameter':
      return place.parameters?.[tree.index] ?? NaN;
    case 'negate':
      return -operands[0];
    case 'binary':
      return OPERATIONS[tree.operator](operands[0], operands[1]);
    case 'call':
      return (Math[FUNCTIONS[tree.name]] as (...args: number[]) => number)(...operands);
    case 'choice':
      return operands[0] > 0 ? operands[1] : operands[0] <= 0 ? operands[2] : NaN;
  }
}

/** Walks the tree. For single values; anything in a loop goes through generated code. */
export function evaluate(tree: Tree, place?: Place): number {
  return fold<number>(tree, (node, operands) => applyNode(node, operands, place));
}
