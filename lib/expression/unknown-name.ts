import { ExpressionError } from './error';
import { derivativeName, type Token } from './tokens';
import type { Cover, Vocabulary } from './words';

const OTHER_NOTATIONS = new Map([
  ['arctg', 'atan(…)'],
  ['arcsinh', 'asinh(…)'],
  ['arccosh', 'acosh(…)'],
  ['arctanh', 'atanh(…)'],
  ['arsinh', 'asinh(…)'],
  ['arcosh', 'acosh(…)'],
  ['artanh', 'atanh(…)'],
  ['tg', 'tan(…)'],
  ['sen', 'sin(…)'],
  ['lg', 'log10(…)'],
  ['cosec', 'csc(…)'],
  ['cotg', 'cot(…)'],
  ['ctg', 'cot(…)'],
]);

const CYRILLIC_TWINS = 'хуеасор';
const LATIN_TWINS = 'xyeacop';
const SPELLED_LETTER = /^(?:eta|phi|psi|rho|tau)/;

function inLatinLetters(name: string): string {
  return name.replace(/./g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter);
}

/** What a word lacks: k in `ky`, m and c in `mcy'`, but all of `rate`. */
function missingNames({ text, order }: Token, cover: Cover | undefined): string[] {
  if (!cover || SPELLED_LETTER.test(text) || cover.unknown.includes('e')) return [text];
  const { parts, unknown } = cover;
  return order > 0 || unknown.length <= parts.length / 2 ? unknown : [text];
}

/** `(t)`, `(t - 2)` or `(t - π)` */
function isCalledAtLetter([opener, argument, third, shift]: Token[], letter: string): boolean {
  if (opener.kind !== '(' || argument.text !== letter) return false;
  return third.kind === ')' || (third.kind === '-' && (shift.kind === 'number' || shift.text === 'pi'));
}

/** The most helpful reason why the word at `at` cannot be read. `cover` is the nearest that it comes to a product. */
export function unknownName(
  tokens: readonly Token[],
  at: number,
  cover: Cover | undefined,
  { names }: Vocabulary,
  letter: string,
): ExpressionError {
  const { text, order, index } = tokens[at];
  const known = ['pi', 'e', ...names];
  const twin = known.find((candidate) => inLatinLetters(candidate) === inLatinLetters(text));
  if (twin && twin !== text)
    return new ExpressionError('error.otherAlphabet', index, { name: text, cure: twin });
  if (order > 0 && !cover)
    return new ExpressionError('error.noEquationFor', index, {
      name: text,
      derivative: derivativeName(text, order),
    });
  if (/^.?log.?$/i.test(text)) return new ExpressionError('error.log', index);

  // As constants, the g of g(t) and the u that books call the unit step would make products.
  const isCalled = isCalledAtLetter(tokens.slice(at + 1, at + 5), letter);
  const isStep = isCalled && /^[uUH]$/.test(text) && tokens[at + 3].kind !== ')';
  const cure = isStep ? 'step(…)' : OTHER_NOTATIONS.get(text.toLowerCase());
  if (cure) return new ExpressionError('error.unknownNameTry', index, { name: text, cure });

  const missing = missingNames(tokens[at], cover);
  const [name] = missing;
  const place = index + text.indexOf(name);
  // A constant called x would turn the independent variable into t.
  if (name === 'x' || name === 't') return new ExpressionError('error.otherLetter', place, { name, letter });
  if (isCalled && text.endsWith(name))
    return new ExpressionError('error.unknownFunction', place, { name, letter });
  const other = [...names].find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  return other
    ? new ExpressionError('error.otherCase', place, { name, other }, missing)
    : new ExpressionError('error.unknownName', place, { name }, missing);
}
