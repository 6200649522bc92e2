import { ExpressionError } from './error';
import { functionNamed } from './functions';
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
  ['sh', 'sinh(…)'],
  ['ch', 'cosh(…)'],
  ['th', 'tanh(…)'],
  ['in', 'ln(…)'],
  ['fabs', 'abs(…)'],
  ['power', 'pow(…)'],
  ['sqr', 'sqrt(…)'],
  ['unitstep', 'step(…)'],
  ['heavisidetheta', 'step(…)'],
]);

const TWINS = 'хуеасорß';
const USUAL_TWINS = 'xyeacopβ';
const SPELLED_LETTER = /^(?:eta|phi|psi|rho|tau)/;

/** With each letter that only looks like a usual one, as Cyrillic х does, replaced by that. */
export function inUsualLetters(name: string): string {
  return name.replace(/./g, (letter) => USUAL_TWINS[TWINS.indexOf(letter)] ?? letter);
}

/** What a word lacks: k in `ky`, m and c in `mcy'`, but all of `rate`. */
function missingNames({ text, order }: Token, next: Token, cover: Cover | undefined): string[] {
  if (!cover || SPELLED_LETTER.test(text) || cover.unknown.includes('e')) return [text];
  const { parts, unknown } = cover;
  // sinc is no sin c.
  if (
    parts.some((part, at) => functionNamed(part) && unknown.includes(parts[at + 1])) &&
    parts.length === 2 &&
    next.kind === '('
  )
    return [text];
  return order > 0 || unknown.length <= parts.length / 2 ? unknown : [text];
}

/** `(t)`, `(t - 2)` or `(t - π)` */
function isCalledAtLetter([opener, argument, third, shift]: Token[], letter: string): boolean {
  if (opener.kind !== '(' || argument.text !== letter) return false;
  return third.kind === ')' || (third.kind === '-' && (shift.kind === 'number' || shift.text === 'pi'));
}

/** The variable that a word would be in the other letter case, as after a keyboard's automatic capital. */
export function inOtherCase(word: string, { variables }: Vocabulary): string | undefined {
  return [...variables].find((name) => name !== word && name.toLowerCase() === word.toLowerCase());
}

/** What the word at `at` most likely stands for in this app's notation. */
function likelyForm(
  tokens: readonly Token[],
  at: number,
  { names, variables }: Vocabulary,
  letter: string,
): string | undefined {
  const [{ text }, next] = tokens.slice(at, at + 2);
  const lower = text.toLowerCase();
  // As a constant, the u that books call the unit step would make a product.
  const isShifted = isCalledAtLetter(tokens.slice(at + 1, at + 5), letter) && tokens[at + 3].kind !== ')';
  if (isShifted && /^[uUH]$/.test(text)) return 'step(…)';
  if (next.kind === '(' || next.kind === 'name' || next.kind === 'number') {
    const cure = OTHER_NOTATIONS.get(lower);
    if (cure) return cure;
  }
  if (text.length > 2 && text.endsWith(letter)) {
    const start = lower.slice(0, -letter.length);
    const cure = OTHER_NOTATIONS.get(start) ?? (functionNamed(start) && `${start}(…)`);
    if (cure) return cure;
  }
  // Exponents that a PDF has lowered: x2, e2x, xe−x.
  const [, base, power] = /^(.+?)([2-9])$/.exec(text) ?? [];
  if (base === letter || base === 't' || variables.has(base)) return `${base}^${power}`;
  const [, factor, exponent] = /^(.?)e(\d*.?)$/.exec(text) ?? [];
  const isRaised = exponent ? exponent.endsWith(letter) : next.kind === '-' && next.gap === 'none';
  return isRaised && (factor === '' || names.has(factor)) ? `${factor}e^(…)` : undefined;
}

/** The most helpful reason why the word at `at` cannot be read. `cover` is the nearest that it comes to a product. */
export function unknownName(
  tokens: readonly Token[],
  at: number,
  cover: Cover | undefined,
  vocabulary: Vocabulary,
  letter: string,
): ExpressionError {
  const { names } = vocabulary;
  const { text, order, index } = tokens[at];
  const usual = inUsualLetters(text);
  const isProduct = [...usual].every((part) => names.has(part));
  const twin = ['pi', 'e', ...names].find((name) => inUsualLetters(name) === usual) ?? (isProduct && usual);
  if (twin && twin !== text)
    return new ExpressionError('error.otherAlphabet', index, { name: text, cure: twin });
  if (order > 0 && !cover) {
    if (names.has(text) || functionNamed(text)) return new ExpressionError('error.derivativeForm', index);
    const cure = inOtherCase(text, vocabulary);
    return cure
      ? new ExpressionError('error.unknownNameTry', index, { name: text, cure })
      : new ExpressionError('error.noEquationFor', index, {
          name: text,
          derivative: derivativeName(text, order),
        });
  }
  if (/^.?log(?:_.+|\d+.?|.)?$/i.test(text)) return new ExpressionError('error.log', index);
  const cure = likelyForm(tokens, at, vocabulary, letter);
  if (cure) return new ExpressionError('error.unknownNameTry', index, { name: text, cure });

  // As a constant, the g of g(t) would make a product.
  const isCalled = isCalledAtLetter(tokens.slice(at + 1, at + 5), letter);
  if (isCalled && /^(δ|delta|dirac(delta)?)$/i.test(text))
    return new ExpressionError('error.impulse', index, { letter });
  const missing = missingNames(tokens[at], tokens[at + 1], cover);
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
