import { FUNCTIONS } from '../expression/builtins';
import type { Shared, Step } from '../expression/share';
import type { Tree } from '../expression/tree';
import { absolute, Block, literal } from './block';

/** Where generated code finds x and each variable. They are asked for only if a tree uses them. */
export interface Inputs {
  x: () => string;
  y: (index: number) => string;
  /** Stands in for `x`: the names of the forcing terms, if they are known there already. */
  forcing?: readonly string[];
}

// Hermes refuses source that nests too deeply, and a long product nests once per factor.
const DEEPEST_EXPRESSION = 32;
const HIGHEST_UNROLLED_POWER = 4;

const ON_X = 1;
const ON_Y = 2;

/** How many factors a power is written as, or 0 if it is a call. */
function unrolledFactors(node: Tree): number {
  if (node.kind !== 'binary' || node.operator !== '^' || node.right.kind !== 'number') return 0;
  const { value } = node.right;
  return Number.isInteger(value) && value >= 1 && value <= HIGHEST_UNROLLED_POWER ? value : 0;
}

function repeatsFirstOperand(node: Tree): boolean {
  return node.kind === 'choice' || (node.kind === 'call' && node.name === 'abs') || unrolledFactors(node) > 1;
}

function codeOf(node: Tree, operands: string[], inputs: Inputs): string {
  const [a, b, c] = operands;
  switch (node.kind) {
    case 'x':
      return inputs.x();
    case 'variable':
      return inputs.y(node.index);
    case 'parameter':
      return `parameters[${node.index}]`;
    case 'negate':
      return `(-${a})`;
    case 'choice':
      return `(${a} > 0 ? ${b} : ${a} <= 0 ? ${c} : NaN)`;
    case 'call':
      return node.name === 'abs' ? absolute(a) : `${FUNCTIONS[node.name]}(${operands.join(', ')})`;
    case 'binary':
      if (node.operator !== '^') return `(${a} ${node.operator} ${b})`;
      return unrolledFactors(node)
        ? `(${Array(unrolledFactors(node)).fill(a).join(' * ')})`
        : `pow(${a}, ${b})`;
    default:
      // `share` has turned pi and e into numbers.
      return literal((node as { value: number }).value);
  }
}

/** An input may be a sum, and all other code brings its own brackets. */
function asOperand(node: Tree, code: string): string {
  const isInput = node.kind === 'x' || node.kind === 'variable';
  return isInput && code.includes(' ') ? `(${code})` : code;
}

/**
 * Trees as source. Hermes does not optimise what `new Function` compiles, so only what is used twice gets a name,
 * and what needs neither x nor y is worked out once, in `constants`.
 */
export class Formulas {
  readonly usesX: boolean;
  /** Whether each variable is used, up to the last that is. */
  readonly variables: boolean[] = [];
  /** Statements for all that depends on the parameters alone. */
  readonly constants: string;
  /** The operations in one evaluation. */
  readonly size: number;
  private readonly steps: Step[];
  private readonly roots: number[];
  private readonly isNamed: boolean[];
  private readonly constantCodes: string[] = [];
  /** Places of the steps that depend on x alone, of the largest of those, and of the steps that depend on y. */
  private readonly onX: number[] = [];
  private readonly forcing: number[] = [];
  private readonly onY: number[] = [];

  constructor({ steps, roots }: Shared) {
    this.steps = steps;
    this.roots = roots;
    const needs: number[] = [];
    for (const { node, operands } of steps) {
      const own = node.kind === 'x' ? ON_X : node.kind === 'variable' ? ON_Y : 0;
      if (node.kind === 'variable') this.variables[node.index] = true;
      needs.push(operands.reduce((all, place) => all | needs[place], own));
    }

    // A largest part that needs less than its parent is computed apart from it.
    const uses = steps.map(() => 0);
    const standsApart = steps.map(() => false);
    const use = (place: number, times: number, parentNeeds: number): void => {
      uses[place] += times;
      if (needs[place] < ON_Y && needs[place] < parentNeeds) standsApart[place] = true;
    };
    roots.forEach((place) => use(place, 1, ON_Y));
    steps.forEach(({ node, operands }, parent) =>
      operands.forEach((place, i) => use(place, i === 0 && repeatsFirstOperand(node) ? 2 : 1, needs[parent])),
    );

    const depths: number[] = [];
    this.isNamed = steps.map(({ node, operands }, place) => {
      const depth = operands.reduce((deepest, operand) => Math.max(deepest, depths[operand] + 1), 0);
      const isNamed =
        node.kind !== 'number' && (uses[place] > 1 || standsApart[place] || depth >= DEEPEST_EXPRESSION);
      depths.push(isNamed ? 0 : depth);
      return isNamed;
    });

    const constant: number[] = [];
    needs.forEach((need, place) => {
      (need === 0 ? constant : need === ON_X ? this.onX : this.onY).push(place);
      if (need === ON_X && standsApart[place]) this.forcing.push(place);
    });
    const block = new Block('constant');
    this.write(constant, this.constantCodes, block, { x: () => 'NaN', y: () => 'NaN' });
    this.constants = block.source;
    this.usesX = this.onX.length > 0;
    this.size = this.onX.length + this.onY.length;
  }

  /** The names of the forcing terms at `x`: the largest parts that depend on x alone. */
  forcingAt(block: Block, x: string): string[] {
    const codes = [...this.constantCodes];
    this.write(this.onX, codes, block, { x: () => x, y: () => 'NaN' });
    return this.forcing.map((place) => codes[place]);
  }

  /** The code of each tree; what they need first goes into `block`. */
  at(block: Block, inputs: Inputs): string[] {
    const codes = [...this.constantCodes];
    const forcing = inputs.forcing ?? (this.usesX ? this.forcingAt(block, inputs.x()) : []);
    this.forcing.forEach((place, k) => (codes[place] = forcing[k]));
    this.write(this.onY, codes, block, inputs);
    return this.roots.map((place) => codes[place]);
  }

  private write(places: number[], codes: string[], block: Block, inputs: Inputs): void {
    for (const place of places) {
      const { node, operands } = this.steps[place];
      const code = codeOf(
        node,
        operands.map((operand) => codes[operand]),
        inputs,
      );
      codes[place] = this.isNamed[place] ? block.hold(code) : asOperand(node, code);
    }
  }
}
