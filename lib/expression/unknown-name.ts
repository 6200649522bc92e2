import { FUNCTION_NAMES } from './builtins';
import { ExpressionError } from './error';
import type { Token } from './tokens';

/** The names that an expression may use. */
export interface Scope {
  /** A field allows no unknowns, an exact solution x, and an equation x and the variables. */
  kind: 'field' | 'exact' | 'equation';
  variables: readonly string[];
}

const OTHER_NOTATIONS = new Map([
  ['arcsin', 'asin(…)'],
  ['arccos', 'acos(…)'],
  ['arctan', 'atan(…)'],
  ['arctg', 'atan(…)'],
  ['tg', 'tan(…)'],
  ['sen', 'sin(…)'],
  ['lg', 'log10(…)'],
  ['sgn', 'sign(…)'],
  ['sec', '1/cos(…)'],
  ['csc', '1/sin(…)'],
  ['cot', '1/tan(…)'],
  ['cotg', '1/tan(…)'],
]);

const CYRILLIC_TWINS = 'хуеасор';
const LATIN_TWINS = 'xyeacop';
const LONGEST_HINTED_NAME = 24;

function inLatinLetters(name: string): string {
  return name.replace(/./g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter);
}

/** Reads `xy` as `x*y` and `xsinx` as `x*sin(x)`, longest names first. */
function asProduct(name: string, known: readonly string[]): string | undefined {
  if (known.includes(name)) return name;
  const [digits] = /^\d*/.exec(name) ?? [''];
  if (digits && digits !== name) {
    const factor = asProduct(name.slice(digits.length), known);
    return factor && `${digits}*${factor}`;
  }
  const first = [...known, ...FUNCTION_NAMES]
    .filter((candidate) => candidate !== '' && name.startsWith(candidate))
    .sort((a, b) => b.length - a.length)[0];
  if (first === undefined) return undefined;
  if (first === name) return `${name}(…)`;
  const rest = asProduct(name.slice(first.length), known);
  return rest && (known.includes(first) ? `${first}*${rest}` : `${first}(${rest})`);
}

/** The most helpful reason why a name cannot be used. */
export function unknownName({ text: name, index }: Token, scope: Scope, isPrimed: boolean): ExpressionError {
  if (name === 'x') return new ExpressionError('error.xInField', index);
  if (scope.variables.includes(name)) return new ExpressionError('error.variableInExact', index, { name });
  if (name.toLowerCase() === 'log') return new ExpressionError('error.log', index);
  if (name === 't' && scope.kind !== 'field') return new ExpressionError('error.useX', index, { name });

  const known = ['pi', 'e'];
  if (scope.kind !== 'field') known.push('x');
  if (scope.kind === 'equation') known.push(...scope.variables);

  const twin = known.find((candidate) => inLatinLetters(candidate) === inLatinLetters(name));
  if (twin) return new ExpressionError('error.otherAlphabet', index, { name, cure: twin });

  const cure =
    OTHER_NOTATIONS.get(name.toLowerCase()) ??
    known.find((candidate) => candidate.toLowerCase() === name.toLowerCase()) ??
    (name.length <= LONGEST_HINTED_NAME ? asProduct(name, known) : undefined);
  if (cure)
    return new ExpressionError('error.unknownNameTry', index, { name, cure: isPrimed ? `${cure}'` : cure });
  return new ExpressionError(
    scope.kind === 'equation' ? 'error.unknownName' : 'error.unknownConstant',
    index,
    { name },
  );
}
