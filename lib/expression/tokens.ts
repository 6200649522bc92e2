import { ExpressionError } from './error';
import { functionNamed } from './functions';
import type { Operator } from './tree';

const MAX_LINE_LENGTH = 2000;

type Punctuation = Operator | '(' | ')' | '|' | '√' | '<' | ',' | ';' | '=' | "'";

export interface Token {
  /** Every bracket is of kind `(` or `)`, and every comparison of kind `<`. */
  kind: Punctuation | 'number' | 'name' | 'end';
  /** The plain form: `-` for `−`, `0.5` for `0,5`, `pi` for `π`. */
  text: string;
  /** Where the token starts and ends in the line as typed. */
  index: number;
  end: number;
  /** What stands before it. `joined` is a later part of a word that was split. */
  gap: 'space' | 'none' | 'joined';
  /** Of a name: which derivative it is. */
  order: number;
  /** Of a derivative that was not written with primes: how it was. */
  notation?: 'leibniz' | 'dot' | 'bracket';
  /** The letter that a derivative's notation makes independent. */
  letter?: string;
  /** Of a number: the name that its exponent also spells, as E in `2E-3`. */
  rival?: string;
}

export interface Scan {
  /** As far as the line could be read. The last is of kind `end`. */
  tokens: Token[];
  fault?: ExpressionError;
}

const SPELLINGS: [kind: Punctuation, typed: string, text?: string][] = [
  ['+', '+＋'],
  ['-', '-−–‐‑‒－'],
  ['*', '*×·⋅∙•∗＊'],
  ['/', '/÷∕⁄／'],
  ['^', '^ˆ＾'],
  ['(', '(（'],
  ['(', '[', '['],
  ['(', '{', '{'],
  [')', ')）'],
  [')', ']', ']'],
  [')', '}', '}'],
  ['|', '|∣｜'],
  ['√', '√'],
  ['√', '∛', '∛'],
  ['<', '<'],
  ['<', '>', '>'],
  ['<', '≤⩽', '≤'],
  ['<', '≥⩾', '≥'],
  [',', ','],
  [';', ';'],
  ['=', '=＝'],
  ["'", "'’‘′´`ʹʼ＇"],
];
const PUNCTUATION = new Map(
  SPELLINGS.flatMap(([kind, spellings, text = kind]) =>
    spellings.split('').map((typed) => [typed, { kind, text }] as const),
  ),
);
const OTHER_NOTATIONS = [
  [':', '/'],
  ['⁻⁺⁽ˣʸⁿᵗᵏᵃ', '^(…)'],
  ['½', '(1/2)'],
  ['∂', 'd'],
];
const PRIME_COUNTS: Record<string, number> = { '"': 2, '″': 2, '”': 2, '“': 2, '„': 2, '‴': 3, '⁗': 4 };
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

// Pasted text often carries zero-width and direction marks.
const SPACE = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]+/y;
const PI = /π|𝜋/y;
// Raised letters are left out, or eˣ would be one name.
const NAME =
  /(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])\p{L}(?:(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])[\p{L}\p{M}\d₀-₉_])*/uy;
const SUPERSCRIPT = /[⁻⁺]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/y;
const RAISED_ORDER = /⁽[¹²³⁴⁵⁶⁷⁸⁹]⁾/y;
const POINT_MANTISSA = /\d[\d.]*|\.\d[\d.]*/y;
const COMMA_MANTISSA = /\.?\d(?:[\d.]|,\d)*/y;
const EXPONENT = /[eE][+\-−–]?\d+/y;

function matchAt(pattern: RegExp, line: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(line)?.[0] ?? '';
}

export function isBlank(line: string): boolean {
  return matchAt(SPACE, line, 0).length === line.length;
}

/** Makes `y₁` and `y1`, or `µ` and `μ`, one name. */
function plainName(typed: string): string {
  return /^\w*$/.test(typed) ? typed : typed.normalize('NFKC');
}

/** 2·10⁻³ as it is written with a point for the product, or as a PDF gives it up without its raised exponent. */
const POWER_OF_TEN = /(?:(\d+)\.10(?:\s*\^\s*\(?[-−–]|⁻)|(\d[\d.,]*)\s*[×·⋅]\s*10[-−–])([\d⁰¹²³⁴⁵⁶⁷⁸⁹]+)/y;

function plainDigits(typed: string): string {
  return typed.replace(/\D/g, (digit) => `${SUPERSCRIPT_DIGITS.indexOf(digit)}`);
}

function checkPowerOfTen(line: string, index: number): void {
  POWER_OF_TEN.lastIndex = index;
  const match = POWER_OF_TEN.exec(line);
  if (!match) return;
  const [text, beforePoint, beforeTimes, digits] = match;
  const exponent = plainDigits(digits);
  const other = beforePoint ? `${beforePoint}.1^-${exponent}` : `${beforeTimes}*10 - ${exponent}`;
  throw new ExpressionError('error.twoReadings', index, {
    text,
    one: `${beforePoint ?? beforeTimes}*10^-${exponent}`,
    other,
  });
}

function plainNumber(line: string, index: number, mantissa: string): string {
  if (/^[1-9]\d{0,2},\d{3}(?!\d)/.test(mantissa)) {
    const params = { text: mantissa, whole: mantissa.replace(/,/g, ''), decimal: mantissa.replace(',', '.') };
    throw new ExpressionError('error.thousandOrOne', index, params);
  }
  if (/[.,].*[.,]/.test(mantissa)) throw new ExpressionError('error.badNumber', index, { text: mantissa });

  const exponent = matchAt(EXPONENT, line, index + mantissa.length);
  const text = mantissa.replace(',', '.') + exponent.replace(/[−–]/, '-');
  if (!Number.isFinite(Number(text))) throw new ExpressionError('error.numberTooLarge', index);
  return text;
}

function unreadable(line: string, index: number): ExpressionError {
  const text = String.fromCodePoint(line.codePointAt(index) ?? 0);
  if (text === '—') return new ExpressionError('error.longDash', index);
  const cure = OTHER_NOTATIONS.find(([characters]) => characters.includes(text))?.[1];
  if (cure) return new ExpressionError('error.writeAs', index, { text, cure });
  const code = `U+${text.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  return new ExpressionError('error.character', index, { text: /[\p{Cc}\p{Cf}]/u.test(text) ? code : text });
}

export function endAt(index: number): Token {
  return { kind: 'end', text: '', index, end: index, gap: 'none', order: 0 };
}

/** `Amax(0,5)` holds a call too. */
function separatesArguments(before: Token | undefined): boolean {
  if (before?.kind !== 'name') return false;
  return [0, -2, -3, -5].some((from) => (functionNamed(before.text.slice(from))?.arity ?? 1) > 1);
}

function readTokens(line: string, tokens: Token[]): void {
  // For each open bracket, whether a comma directly inside it separates arguments.
  const commaSeparates: boolean[] = [];
  let index = 0;
  let gap: Token['gap'] = 'none';
  const push = (kind: Token['kind'], text: string, length: number): void => {
    tokens.push({ kind, text, index, end: index + length, gap, order: 0 });
    index += length;
    gap = 'none';
  };
  const pushPrimes = (count: number, length: number): void => {
    for (let left = count; left > 0; left--) push("'", "'", left === 1 ? length : 0);
  };

  while (index < line.length && line[index] !== '#') {
    const character = line[index];
    const punctuation = PUNCTUATION.get(character);
    let typed: string;
    if (punctuation?.kind === '*' && line[index + 1] === '*') {
      push('^', '^', 2);
    } else if ((character === '<' || character === '>') && line[index + 1] === '=') {
      push('<', character === '<' ? '≤' : '≥', 2);
    } else if (punctuation) {
      if (punctuation.kind === '(') commaSeparates.push(separatesArguments(tokens[tokens.length - 1]));
      if (punctuation.kind === ')') commaSeparates.pop();
      push(punctuation.kind, punctuation.text, 1);
    } else if ((typed = matchAt(SPACE, line, index))) {
      index += typed.length;
      gap = 'space';
    } else if ((typed = matchAt(NAME, line, index))) {
      push('name', plainName(typed), typed.length);
    } else if (
      (typed = matchAt(
        commaSeparates[commaSeparates.length - 1] ? POINT_MANTISSA : COMMA_MANTISSA,
        line,
        index,
      ))
    ) {
      checkPowerOfTen(line, index);
      const text = plainNumber(line, index, typed);
      const rival = text.length > typed.length && matchAt(NAME, line, index + typed.length);
      push('number', text, text.length);
      if (rival) tokens[tokens.length - 1].rival = rival;
    } else if ((typed = matchAt(PI, line, index))) {
      push('name', 'pi', typed.length);
    } else if ((typed = matchAt(SUPERSCRIPT, line, index))) {
      // x²⁺¹ is one exponent to the eye, but would be read as x^2^1.
      if (matchAt(SUPERSCRIPT, line, index + typed.length)) throw unreadable(line, index + typed.length);
      const digits = plainDigits(typed.replace(/[⁻⁺]/, ''));
      push('^', typed, 0);
      if (typed[0] === '⁻') push('-', '-', 0);
      push('number', digits, typed.length);
    } else if ((typed = matchAt(RAISED_ORDER, line, index))) {
      pushPrimes(Number(plainDigits(typed[1])), typed.length);
    } else if (character in PRIME_COUNTS) {
      pushPrimes(PRIME_COUNTS[character], 1);
    } else {
      throw unreadable(line, index);
    }
  }
  tokens.push(endAt(index));
}

/** Splits one line into tokens, up to its comment or its first fault. */
export function scan(line: string): Scan {
  const tokens: Token[] = [];
  let fault: ExpressionError | undefined;
  try {
    readTokens(line.slice(0, MAX_LINE_LENGTH), tokens);
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    fault = error;
    tokens.push(endAt(error.index));
  }
  if (line.length > MAX_LINE_LENGTH)
    fault = new ExpressionError('error.lineTooLong', MAX_LINE_LENGTH, { limit: MAX_LINE_LENGTH });
  return { tokens, fault };
}

export function derivativeName(name: string, order: number): string {
  return order === 0 ? name : name + "'".repeat(order);
}

/** Tokens as text that reads the same. */
export function spell(tokens: readonly Token[]): string {
  return tokens
    .map(({ kind, text, order, gap }, at) => {
      const before = tokens[at - 1];
      const plain = kind === '^' ? '^' : text === 'pi' ? 'π' : derivativeName(text, order);
      // x²y has no need of a space, but x^2e3 and x^23 have.
      const wouldMerge = before?.kind === 'number' && /^(\d|[eE]\d)/.test(plain);
      return before && (gap === 'space' || wouldMerge) ? ` ${plain}` : plain;
    })
    .join('');
}
