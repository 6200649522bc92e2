import { number, ONE, ZERO } from './build';
import { constantNamed, FUNCTION_NAMES, takesTwoArguments, type FunctionName } from './builtins';
import type { Operator, Tree } from './tree';

/** A function as it can be typed. All that are not primitive are built from those that are. */
export interface TypedFunction {
  name: string;
  arity: number;
  apply: (args: Tree[]) => Tree;
}

export interface Comparison {
  /** One of < > ≤ ≥. */
  sign: string;
  right: Tree;
}

/** How a node that stands for something else was typed: as another tree, or as text around trees. */
export const TYPED_AS = new WeakMap<Tree, Tree | (string | Tree)[]>();

// These make a new node each time, unlike those of build.ts, so that it can be a key of TYPED_AS.
export const binary = (operator: Operator, left: Tree, right: Tree): Tree => ({
  kind: 'binary',
  operator,
  left,
  right,
});
export const negate = (operand: Tree): Tree => ({ kind: 'negate', operand });
const call = (name: FunctionName, ...args: Tree[]): Tree => ({ kind: 'call', name, args });
const choice = (...args: Tree[]): Tree => ({ kind: 'choice', args });

const step = (a: Tree): Tree => choice(negate(a), ZERO, ONE);

const DERIVED: Record<string, (a: Tree, b: Tree) => Tree> = {
  sec: (a) => binary('/', ONE, call('cos', a)),
  csc: (a) => binary('/', ONE, call('sin', a)),
  cot: (a) => binary('/', call('cos', a), call('sin', a)),
  sech: (a) => binary('/', ONE, call('cosh', a)),
  csch: (a) => binary('/', ONE, call('sinh', a)),
  coth: (a) => binary('/', ONE, call('tanh', a)),
  ceil: (a) => binary('-', ZERO, call('floor', negate(a))),
  round: (a) => call('floor', binary('+', a, number(1 / 2))),
  mod: (a, b) => binary('-', a, binary('*', b, call('floor', binary('/', a, b)))),
  step,
  heaviside: step,
};

const ALIASES: Record<string, FunctionName> = { arcsin: 'asin', arccos: 'acos', arctan: 'atan', sgn: 'sign' };

/** The primitives whose names a problem may take for its own, as it may those of all other functions. */
const YIELDING: FunctionName[] = ['asinh', 'acosh', 'atanh', 'atan2', 'cbrt'];

/** The integer that a tree is typed as, with or without a sign. */
function integerOf(tree: Tree): number {
  if (tree.kind === 'negate') return -integerOf(tree.operand);
  return tree.kind === 'number' && Number.isInteger(tree.value) ? tree.value : NaN;
}

/** A power. With an exponent typed as a fraction with an odd denominator, it is the real root of a negative base too. */
export function raised(base: Tree, exponent: Tree): Tree {
  const plain = binary('^', base, exponent);
  const fraction = exponent.kind === 'negate' ? exponent.operand : exponent;
  if (fraction.kind !== 'binary' || fraction.operator !== '/' || base.kind === 'number') return plain;
  const [top, bottom] = [integerOf(fraction.left), integerOf(fraction.right)];
  if (Math.abs(bottom % 2) !== 1 || !(Math.abs(top % bottom) > 0)) return plain;
  const root =
    top % 2 === 0
      ? binary('^', call('abs', base), exponent)
      : choice(negate(base), negate(binary('^', negate(base), exponent)), binary('^', base, exponent));
  TYPED_AS.set(root, plain);
  return root;
}

/** if(first < … < …, ifSo, otherwise) */
export function conditional(first: Tree, comparisons: Comparison[], ifSo: Tree, otherwise: Tree): Tree {
  const tree = comparisons.reduceRight((rest, { sign, right }, at) => {
    const left = at === 0 ? first : comparisons[at - 1].right;
    const [low, high] = sign === '<' || sign === '≤' ? [left, right] : [right, left];
    return sign === '<' || sign === '>'
      ? choice(binary('-', high, low), rest, otherwise)
      : choice(binary('-', low, high), otherwise, rest);
  }, ifSo);
  const test = comparisons.flatMap(({ sign, right }) => [` ${sign} `, right]);
  TYPED_AS.set(tree, ['if(', first, ...test, ', ', ifSo, ', ', otherwise, ')']);
  return tree;
}

function primitive(name: FunctionName): TypedFunction {
  const apply = (args: Tree[]): Tree => (name === 'pow' ? raised(args[0], args[1]) : call(name, ...args));
  return { name, arity: takesTwoArguments(name) ? 2 : 1, apply };
}

function derived(name: string): TypedFunction {
  const apply = ([a, b]: Tree[]): Tree => {
    const tree = DERIVED[name](a, b);
    TYPED_AS.set(tree, [`${name}(`, a, ...(b ? [', ', b] : []), ')']);
    return tree;
  };
  return { name, arity: name === 'mod' ? 2 : 1, apply };
}

/** The parser builds it with `conditional`, since its first argument is no expression. */
export const IF: TypedFunction = { name: 'if', arity: 3, apply: (args) => choice(...args) };

const BY_NAME = new Map<string, TypedFunction>([
  ...FUNCTION_NAMES.map((name) => [name, primitive(name)] as const),
  ...Object.entries(ALIASES).map(([alias, name]) => [alias, primitive(name)] as const),
  ...Object.keys(DERIVED).map((name) => [name, derived(name)] as const),
  ['if', IF],
]);
const RESERVED = new Set<string>(FUNCTION_NAMES.filter((name) => !YIELDING.includes(name)));

export const TYPED_FUNCTION_NAMES = [...BY_NAME.keys()];

export function functionNamed(name: string): TypedFunction | undefined {
  return name.length > 1 ? BY_NAME.get(name.toLowerCase()) : undefined;
}

/** Whether a problem may not define this name. */
export function isReserved(name: string): boolean {
  return constantNamed(name) !== undefined || RESERVED.has(name.toLowerCase());
}
