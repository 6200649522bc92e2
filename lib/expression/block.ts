import { FUNCTIONS } from './builtins';
import { applyNode } from './evaluate';
import { fold, type Tree } from './tree';

/** Where generated code finds x and each variable. They are asked for only if the tree uses them. */
export interface Inputs {
  x: () => string;
  y: (index: number) => string;
}

/** A folded constant, or source text and how deeply it nests. */
type Value = number | { code: string; depth: number };

// Hermes refuses source that nests too deeply, and a long product nests once per factor.
const DEEPEST_EXPRESSION = 32;
const HIGHEST_UNROLLED_POWER = 4;

export function literal(value: number): string {
  if (Object.is(value, -0)) return '(-0)';
  return value < 0 ? `(${value})` : `${value}`;
}

/** |name| without a call, which costs Hermes more than the comparison. */
export function absolute(name: string): string {
  return `(${name} > 0 ? ${name} : 0 - ${name})`;
}

function codeOf(value: Value): string {
  return typeof value === 'number' ? literal(value) : value.code;
}

/**
 * A straight run of generated statements in which no input is reassigned, so that a value computed once
 * can be used again. Its source holds only numbers, operators and names made here, never typed text.
 */
export class Block {
  private readonly statements: string[] = [];
  private readonly names = new Map<string, string>();

  get source(): string {
    return this.statements.join('\n');
  }

  add(statement: string): void {
    this.statements.push(statement);
  }

  /** A name that holds the value of `code`. */
  hold(code: string): string {
    if (/^[\w.]+$/.test(code)) return code;
    let name = this.names.get(code);
    if (name === undefined) {
      name = `t${this.names.size}`;
      this.names.set(code, name);
      this.add(`var ${name} = ${code};`);
    }
    return name;
  }

  expression(tree: Tree, inputs: Inputs): string {
    return codeOf(fold<Value>(tree, (node, operands) => this.value(node, operands, inputs)));
  }

  private held(code: string): Value {
    return { code: this.hold(code), depth: 0 };
  }

  private value(tree: Tree, operands: Value[], inputs: Inputs): Value {
    if (tree.kind === 'x') return this.held(inputs.x());
    if (tree.kind === 'variable') return this.held(inputs.y(tree.index));
    if (operands.every((operand) => typeof operand === 'number')) return applyNode(tree, operands);

    const [first, second] = operands.map(codeOf);
    if (tree.kind === 'call') {
      if (tree.name === 'pow') return this.power(first, operands[1]);
      if (tree.name === 'abs') return this.held(absolute(this.hold(first)));
      return this.held(`${FUNCTIONS[tree.name]}(${operands.map(codeOf).join(', ')})`);
    }
    if (tree.kind === 'binary' && tree.operator === '^') return this.power(first, operands[1]);

    const code = tree.kind === 'binary' ? `(${first} ${tree.operator} ${second})` : `(-${first})`;
    const depth =
      1 + Math.max(...operands.map((operand) => (typeof operand === 'number' ? 0 : operand.depth)));
    return depth < DEEPEST_EXPRESSION ? { code, depth } : this.held(code);
  }

  private power(base: string, exponent: Value): Value {
    const isSmall = typeof exponent === 'number' && exponent >= 1 && exponent <= HIGHEST_UNROLLED_POWER;
    if (!isSmall || !Number.isInteger(exponent)) return this.held(`pow(${base}, ${codeOf(exponent)})`);
    return { code: `(${Array(exponent).fill(this.hold(base)).join(' * ')})`, depth: exponent };
  }
}
