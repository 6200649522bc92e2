import { functionNamed, takesTwoArguments } from './builtins';
import { ExpressionError } from './error';
import type { Operator } from './tree';

const MAX_LINE_LENGTH = 2000;

type Punctuation = Operator | '(' | ')' | ',' | '=' | "'";

export interface Token {
  kind: Punctuation | 'number' | 'name' | 'end';
  /** The plain form: `-` for `−`, `0.5` for `0,5`, `pi` for `π`. */
  text: string;
  /** Where the token starts and ends in the line as typed. */
  index: number;
  end: number;
}

const SPELLINGS: [Punctuation, string][] = [
  ['+', '+＋'],
  ['-', '-−–‐‑‒－'],
  ['*', '*×·⋅∙•∗＊'],
  ['/', '/÷∕⁄／'],
  ['^', '^ˆ＾'],
  ['(', '(（'],
  [')', ')）'],
  [',', ','],
  ['=', '=＝'],
  ["'", "'’‘′´`ʹʼ＇"],
];
const PUNCTUATION = new Map(
  SPELLINGS.flatMap(([kind, spellings]) => spellings.split('').map((typed) => [typed, kind] as const)),
);
const OTHER_NOTATIONS = [
  ['|', 'abs(…)'],
  ['√', 'sqrt(…)'],
  [':', '/'],
  ['⁻⁺⁽ˣʸⁿ', '^(…)'],
];
const DOUBLE_PRIMES = '"″”“„';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

// Pasted text often carries zero-width and direction marks.
const SPACE = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]+/y;
const PI = /π|𝜋/y;
// Raised letters are left out, or eˣ would be one name.
const NAME =
  /(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])\p{L}(?:(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])[\p{L}\p{M}\d₀-₉_])*/uy;
const SUPERSCRIPT = /[⁻⁺]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/y;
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

/** The name that a line starts with, found even when the rest cannot be read. */
export function leadingName(line: string): string {
  const start = line.slice(0, MAX_LINE_LENGTH);
  return plainName(matchAt(NAME, start, matchAt(SPACE, start, 0).length));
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

function plainNumber(line: string, index: number, mantissa: string, variables: readonly string[]): string {
  if (/^[1-9]\d{0,2},\d{3}(?!\d)/.test(mantissa)) {
    const params = { text: mantissa, whole: mantissa.replace(/,/g, ''), decimal: mantissa.replace(',', '.') };
    throw new ExpressionError('error.thousandOrOne', index, params);
  }
  if (/[.,].*[.,]/.test(mantissa)) throw new ExpressionError('error.badNumber', index, { text: mantissa });

  const exponent = matchAt(EXPONENT, line, index + mantissa.length);
  const name = exponent && matchAt(NAME, line, index + mantissa.length);
  const text = mantissa.replace(',', '.') + exponent.replace(/[−–]/, '-');
  if (variables.includes(name) && name) {
    const params = { text, product: `${mantissa}*${name}`, power: `${mantissa}*10^${exponent.slice(1)}` };
    throw new ExpressionError('error.exponentOrProduct', index, params);
  }
  if (!Number.isFinite(Number(text))) throw new ExpressionError('error.numberTooLarge', index);
  return text;
}

function unreadable(line: string, index: number): ExpressionError {
  const text = String.fromCodePoint(line.codePointAt(index) ?? 0);
  if (text === '—') return new ExpressionError('error.longDash', index);
  if ('[]{}'.includes(text)) return new ExpressionError('error.roundBrackets', index);
  if (text === ';') return new ExpressionError('error.semicolon', index);
  const cure = OTHER_NOTATIONS.find(([characters]) => characters.includes(text))?.[1];
  if (cure) return new ExpressionError('error.writeAs', index, { text, cure });
  const code = `U+${text.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  return new ExpressionError('error.character', index, { text: /[\p{Cc}\p{Cf}]/u.test(text) ? code : text });
}

/** Splits one line into tokens, the last of kind `end`. `variables` tell `2E-3` from `2·E − 3`. */
export function tokenize(line: string, variables: readonly string[] = []): Token[] {
  if (line.length > MAX_LINE_LENGTH) {
    throw new ExpressionError('error.lineTooLong', MAX_LINE_LENGTH, { limit: MAX_LINE_LENGTH });
  }
  const tokens: Token[] = [];
  // For each open bracket, whether a comma directly inside it separates arguments.
  const commaSeparates: boolean[] = [];
  let index = 0;
  const push = (kind: Token['kind'], text: string, length: number): void => {
    tokens.push({ kind, text, index, end: index + length });
    index += length;
  };

  while (index < line.length) {
    const character = line[index];
    const punctuation = PUNCTUATION.get(character);
    let typed: string;
    if (punctuation === '*' && line[index + 1] === '*') {
      push('^', '^', 2);
    } else if (punctuation) {
      const before = tokens[tokens.length - 1]?.text ?? '';
      if (punctuation === '(') commaSeparates.push(takesTwoArguments(functionNamed(before)));
      if (punctuation === ')') commaSeparates.pop();
      push(punctuation, punctuation, 1);
    } else if ((typed = matchAt(SPACE, line, index))) {
      index += typed.length;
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
      const text = plainNumber(line, index, typed, variables);
      push('number', text, text.length);
    } else if ((typed = matchAt(PI, line, index))) {
      push('name', 'pi', typed.length);
    } else if ((typed = matchAt(SUPERSCRIPT, line, index))) {
      // x²⁺¹ is one exponent to the eye, but would be read as x^2^1.
      if (matchAt(SUPERSCRIPT, line, index + typed.length)) throw unreadable(line, index + typed.length);
      const digits = plainDigits(typed.replace(/[⁻⁺]/, ''));
      push('^', typed, 0);
      if (typed[0] === '⁻') push('-', '-', 0);
      push('number', digits, typed.length);
    } else if (DOUBLE_PRIMES.includes(character)) {
      push("'", "'", 0);
      push("'", "'", 1);
    } else {
      throw unreadable(line, index);
    }
  }
  push('end', '', 0);
  return tokens;
}
