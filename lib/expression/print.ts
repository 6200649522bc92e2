import { TYPED_AS } from './functions';
import type { Model } from './model';
import { childrenOf, type Tree } from './tree';

const BINDING = { '+': 1, '-': 1, '*': 2, '/': 2, negate: 3, '^': 4, atom: 5 };

/** A tree with shared nodes can be far longer in print than in memory. */
const MOST_NODES = 2000;

export type Names = Omit<Model, 'rightSides' | 'constantsAsTyped'>;

/** Writes a tree with every product visible, and brackets wherever precedence decided. Formulas go by their names. */
export function print(root: Tree, { independent, variables, constants, formulas }: Names): string {
  let nodesLeft = MOST_NODES;

  /** What to write for a node: another node, or text around nodes. */
  function formOf(tree: Tree): Tree | (string | Tree)[] {
    const formula = formulas.find((named) => named.tree === tree && childrenOf(tree).length > 0);
    return formula ? [formula.name] : (TYPED_AS.get(tree) ?? tree);
  }

  function bindingOf(node: Tree): number {
    const tree = formOf(node);
    if (Array.isArray(tree)) return BINDING.atom;
    if (tree.kind === 'binary') return BINDING[tree.operator];
    return tree.kind === 'negate' || (tree.kind === 'number' && tree.value < 0)
      ? BINDING.negate
      : BINDING.atom;
  }

  /** `followed` says that a factor or divisor comes next, which a bare exponent would seem to include. */
  function write(node: Tree, followed = false): string {
    if (nodesLeft-- <= 0) return '…';
    const tree = formOf(node);
    if (Array.isArray(tree))
      return tree.map((part) => (typeof part === 'string' ? part : write(part))).join('');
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
