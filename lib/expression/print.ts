import type { Model } from './model';
import type { Tree } from './tree';

const BINDING = { '+': 1, '-': 1, '*': 2, '/': 2, negate: 3, '^': 4, atom: 5 };

/** A tree with shared nodes can be far longer in print than in memory. */
const MOST_NODES = 2000;

export type Names = Omit<Model, 'rightSides'>;

function bindingOf(tree: Tree): number {
  if (tree.kind === 'binary') return BINDING[tree.operator];
  return tree.kind === 'negate' ? BINDING.negate : BINDING.atom;
}

/** Writes a tree with every product visible, and brackets wherever precedence decided. */
export function print(root: Tree, { independent, variables, constants }: Names): string {
  let nodesLeft = MOST_NODES;

  /** `followed` says that a factor or divisor comes next, which a bare exponent would seem to include. */
  function write(tree: Tree, followed = false): string {
    if (nodesLeft-- <= 0) return '…';
    switch (tree.kind) {
      case 'number':
        return String(tree.value);
      case 'constant':
        return tree.name;
      case 'x':
        return independent;
      case 'variable':
        return variables[tree.index];
      case 'parameter':
        return constants[tree.index].name;
      case 'choice':
        return `if(${write(tree.args[0])} > 0, ${write(tree.args[1])}, ${write(tree.args[2])})`;
      case 'call':
        return `${tree.name}(${tree.args.map((argument) => write(argument)).join(', ')})`;
      case 'negate':
        return `-${atLeast(BINDING.atom, tree.operand)}`;
      case 'binary':
        break;
    }
    const { operator, left, right } = tree;
    if (operator === '^') {
      const power = `${atLeast(BINDING.atom, left)}^${atLeast(BINDING.atom, right)}`;
      return followed && bindingOf(right) === BINDING.atom ? `(${power})` : power;
    }
    if (operator === '+' || operator === '-') {
      return `${write(left)} ${operator} ${atLeast(BINDING['*'], right)}`;
    }
    const afterQuotient = left.kind === 'binary' && left.operator === '/';
    const first = atLeast(afterQuotient ? BINDING.atom : BINDING['*'], left, true);
    return `${first}${operator === '*' ? '·' : '/'}${atLeast(BINDING['^'], right, followed)}`;
  }

  function atLeast(binding: number, tree: Tree, followed = false): string {
    return bindingOf(tree) >= binding ? write(tree, followed) : `(${write(tree)})`;
  }

  return write(root);
}
