import { Block } from '../expression/block';
import type { FunctionName } from '../expression/builtins';
import { compile } from '../expression/compile';
import { parse } from '../expression/parse';
import { tokenize } from '../expression/tokens';
import { fold, withChildren, type Operator, type Tree } from '../expression/tree';

/** Writes f, ∂f/∂u, ∂f/∂v, g, ∂g/∂u and ∂g/∂v at (u, v) into `out`. */
export type Linearisation = (u: number, v: number, out: Float64Array) => void;

/** Where the four derivatives stand in `out`. */
export const SLOPES = [1, 2, 4, 5];

const OF_POWER = ['b*a^(b - 1)', 'a^b*ln(a)'];

/** Each operation's derivatives with respect to its operands a and b. */
const PARTIALS: Record<Operator | FunctionName | 'negate', string[]> = {
  '+': ['1', '1'],
  '-': ['1', '-1'],
  '*': ['b', 'a'],
  '/': ['1/b', '-a/b/b'],
  '^': OF_POWER,
  pow: OF_POWER,
  negate: ['-1'],
  sin: ['cos(a)'],
  cos: ['-sin(a)'],
  tan: ['1/cos(a)^2'],
  asin: ['1/sqrt(1 - a^2)'],
  acos: ['-1/sqrt(1 - a^2)'],
  atan: ['1/(1 + a^2)'],
  sinh: ['cosh(a)'],
  cosh: ['sinh(a)'],
  tanh: ['1/cosh(a)^2'],
  exp: ['exp(a)'],
  ln: ['1/a'],
  log10: ['1/(a*ln(10))'],
  sqrt: ['1/(2sqrt(a))'],
  abs: ['sign(a)'],
  // 0, but infinite at the jump.
  sign: ['1/abs(sign(a)) - 1'],
  floor: ['0'],
  min: ['(1 + sign(b - a))/2', '(1 + sign(a - b))/2'],
  max: ['(1 + sign(a - b))/2', '(1 + sign(b - a))/2'],
};

/** Added to exponentials, whose underflow to 0 would look like a line of equilibria. */
const NEVER_ZERO = 1e-150;

const OPERANDS = ['a', 'b'];

/** The code of a value, and of its derivatives with respect to u and v; null where one is always 0. */
interface Dual {
  value: string;
  slopes: (string | null)[];
}

function dualOf(block: Block, node: Tree, operands: Dual[]): Dual {
  if (node.kind === 'variable')
    return { value: 'uv'[node.index], slopes: node.index === 0 ? ['1', null] : [null, '1'] };
  const held = (tree: Tree): string =>
    block.hold(block.expression(tree, { x: () => '0', y: (i) => operands[i].value }));
  const value = held(
    withChildren(
      node,
      operands.map((_, index) => ({ kind: 'variable', index })),
    ),
  );
  if (node.kind !== 'negate' && node.kind !== 'binary' && node.kind !== 'call')
    return { value, slopes: [null, null] };

  const partials =
    PARTIALS[node.kind === 'binary' ? node.operator : node.kind === 'call' ? node.name : node.kind];
  const partial = (i: number): string =>
    held(parse(tokenize(partials[i]), { kind: 'equation', variables: OPERANDS }).tree);
  const slopes = [0, 1].map((axis) => {
    // An operand at rest contributes nothing, even through an infinite partial as in sqrt(u^2) at 0.
    const terms = operands.flatMap(({ slopes: { [axis]: slope } }, i) =>
      slope ? `(${slope} === 0 ? 0 : ${partial(i)} * ${slope})` : [],
    );
    return terms.length > 0 ? block.hold(terms.join(' + ')) : null;
  });
  const isExponential =
    node.kind === 'call'
      ? node.name === 'exp'
      : node.kind === 'binary' && node.operator === '^' && node.left.kind === 'constant';
  return { value: isExponential ? block.hold(`${value} + ${NEVER_ZERO}`) : value, slopes };
}

/** Differentiates exactly, by the chain rule: differences could not tell a centre from a slow spiral at every zoom. */
export function compileLinearisation(rightSides: readonly Tree[]): Linearisation {
  const block = new Block();
  rightSides
    .map((tree) => fold<Dual>(tree, (node, operands) => dualOf(block, node, operands)))
    .flatMap(({ value, slopes }) => [value, ...slopes])
    .forEach((code, at) => block.add(`out[${at}] = ${code ?? 0};`));
  return compile('u, v, out', block.source);
}
