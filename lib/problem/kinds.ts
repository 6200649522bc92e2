import { constantNamed } from '../expression/builtins';
import { ExpressionError } from '../expression/error';
import { functionNamed } from '../expression/functions';
import { isDerivative } from '../expression/primes';
import { endAt, type Token } from '../expression/tokens';
import { lastLetter } from '../expression/words';
import { partsOf, type Statement } from './statements';

/** What may stand before the `=` of a definition or an initial value: `k`, `f(t)`, `y'(0)`. */
export interface Head {
  name: Token;
  /** What its bracket holds, with an `end`. */
  inside?: Token[];
}

/** `k = 2` or `f(t) = sin t`. Of `m = k = 1` there are two. */
export interface Definition {
  statement: Statement;
  name: Token;
  args?: Token[];
  value: Token[];
}

/** `y'(0) = 1` */
export interface Condition {
  statement: Statement;
  name: Token;
  at: Token[];
  value: Token[];
}

export interface Sorted {
  equations: Statement[];
  definitions: Definition[];
  conditions: Condition[];
}

const LONGEST_CHAIN = 10;

export function headOf(side: readonly Token[]): Head | undefined {
  const [name, opener] = side;
  if (name.kind !== 'name') return undefined;
  if (opener.kind === 'end') return { name };
  const last = side.length - 2;
  let open = 0;
  const closer = side.findIndex(({ kind }) => (kind === '(' ? !++open : kind === ')' && --open === 0));
  if (opener.kind !== '(' || closer !== last) return undefined;
  // y(t = 0)
  const from = side[2].kind === 'name' && side[3].kind === '=' ? 4 : 2;
  return { name, inside: [...side.slice(from, last), endAt(side[last].index)] };
}

/** The names in `f(x, y)`, if that is all there is. */
export function argumentsOf(inside: readonly Token[]): Token[] | undefined {
  const parts = partsOf(inside, ',');
  const areNames = parts.every(
    (part) => part.length === 2 && part[0].kind === 'name' && !constantNamed(part[0].text),
  );
  return areNames ? parts.map(([name]) => name) : undefined;
}

const lettersOf = (tokens: readonly Token[]): string[] =>
  tokens.filter(isDerivative).map(({ text }) => lastLetter(text));

function formless(tokens: readonly Token[]): ExpressionError {
  const [equals, extra] = tokens.filter(({ kind }) => kind === '=');
  if (extra) return new ExpressionError('error.equalsSign', extra.index);
  const isRange = !equals && tokens.some(({ kind }) => kind === '<');
  return new ExpressionError(isRange ? 'error.interval' : 'error.statementForm', tokens[0].index);
}

/** Tells equations, definitions and initial values apart by their form. What is none of them gets a fault. */
export function sortStatements(statements: Statement[]): Sorted {
  const shapes = statements.map((statement) => {
    const sides = partsOf(statement.tokens, '=');
    const heads = sides.slice(0, -1).map(headOf);
    const isHeaded = heads.length > 0 && heads.length <= LONGEST_CHAIN && !heads.includes(undefined);
    return {
      statement,
      isChain: sides.length > 2,
      heads: isHeaded ? (heads as Head[]) : [],
      value: sides[sides.length - 1],
    };
  });
  const primed = statements.flatMap(({ tokens }) => tokens.filter(isDerivative));
  const isPrimed = (word: string): boolean => primed.some(({ text }) => text === word);
  const plain = new Set(
    shapes.flatMap(({ heads }) =>
      heads.flatMap(({ name, inside }) => (inside || name.order ? [] : name.text)),
    ),
  );
  const isFixed = ({ kind, text, order }: Token): boolean =>
    kind !== 'name' ||
    (order === 0 && !isPrimed(text) && (plain.has(text) || !!(constantNamed(text) ?? functionNamed(text))));

  // y'(0) = 1 is an initial value, but y'(t) = 1 is an equation.
  const leadsEquation = ({ name, inside }: Head): boolean => {
    if (isDerivative(name)) return !inside?.every(isFixed);
    // f(y, y') = … is a formula, but k(y' + y) = … and sin(y') = … are equations.
    return !!inside?.some(isDerivative) && (!argumentsOf(inside) || isFixed(name) || isPrimed(name.text));
  };
  const isSurelyEquation = ({ statement, heads }: (typeof shapes)[number]): boolean =>
    heads.length > 0
      ? heads.some(leadsEquation)
      : statement.tokens.some((token) => isDerivative(token) || token.kind === "'");
  const sure = shapes.filter(isSurelyEquation);
  const governed = new Set(sure.flatMap(({ statement }) => lettersOf(statement.tokens)));

  const sorted: Sorted = { equations: [], definitions: [], conditions: [] };
  for (const shape of shapes) {
    const { statement, isChain, heads, value } = shape;
    // v = x' is a formula beside x'' = -x, and the equation of x beside v' = -x.
    const isEquation =
      sure.includes(shape) ||
      (heads.length > 0 &&
        !isDerivative(heads[0].name) &&
        value.some(isDerivative) &&
        (isPrimed(heads[0].name.text) || lettersOf(value).some((letter) => !governed.has(letter))));
    if (isEquation) sorted.equations.push(statement);
    if (isEquation ? isChain : heads.length === 0) statement.fault ??= formless(statement.tokens);
    for (const { name, inside } of isEquation ? [] : heads) {
      const args = inside && argumentsOf(inside);
      const isVariable = isPrimed(name.text) || governed.has(name.text);
      const isCondition =
        inside && (!args || isDerivative(name) || (isVariable && !/^[xt]$/.test(args[0].text)));
      if (isCondition) sorted.conditions.push({ statement, name, at: inside, value });
      else sorted.definitions.push({ statement, name, args, value });
    }
  }
  return sorted;
}
