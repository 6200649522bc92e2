import { matchAt, plainDigits, PRIME_COUNTS, PUNCTUATION, unreadable } from './characters';
import { ExpressionError } from './error';
import { functionNamed, TYPED_FUNCTION_NAMES } from './functions';
import { numberAt } from './numbers';
import { endAt, type Token } from './tokens';

const MAX_LINE_LENGTH = 2000;

export interface Scan {
  /** As far as the line could be read. The last is of kind `end`. */
  tokens: Token[];
  fault?: ExpressionError;
}

// Pasted text often carries zero-width and direction marks.
const SPACE = /[\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]+/y;
const PI = /π|𝜋/y;
/** Hermes matches this several times as fast as NAME. */
const ASCII_NAME = /[a-zA-Z]\w*(?![\w\x80-\uffff])/y;
// Raised letters are left out, or eˣ would be one name.
const NAME =
  /(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])\p{L}(?:(?![π𝜋ªº\u02b0-\u02ff\u1d2c-\u1dbfⁱⁿ])[\p{L}\p{M}\d₀-₉_])*/uy;
const SUPERSCRIPT = /[⁻⁺]?[⁰¹²³⁴⁵⁶⁷⁸⁹]+/y;
const RAISED_ORDER = /⁽[¹²³⁴⁵⁶⁷⁸⁹]⁾/y;
const LIST_FUNCTIONS = TYPED_FUNCTION_NAMES.filter((name) => functionNamed(name)?.arity !== 1);
/** `Amax(0,5)` holds a call too. */
const ENDS_IN_LIST_FUNCTION = new RegExp(`(?:${LIST_FUNCTIONS.join('|')})$`, 'i');

export function isBlank(line: string): boolean {
  return matchAt(SPACE, line, 0).length === line.length;
}

function separatesArguments(before: Token | undefined): boolean {
  return before?.kind === 'name' && ENDS_IN_LIST_FUNCTION.test(before.text);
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

  while (index < line.length) {
    const character = line[index];
    const punctuation = PUNCTUATION.get(character);
    let typed: string;
    if (character === ' ') {
      index++;
      gap = 'space';
    } else if (punctuation?.kind === '*' && line[index + 1] === '*') {
      push('^', '^', 2);
    } else if ((character === '<' || character === '>') && line[index + 1] === '=') {
      push('<', character === '<' ? '≤' : '≥', 2);
    } else if (punctuation) {
      if (punctuation.kind === '(') commaSeparates.push(separatesArguments(tokens[tokens.length - 1]));
      if (punctuation.kind === ')') commaSeparates.pop();
      push(punctuation.kind, punctuation.text, 1);
    } else if (
      (typed = character <= '9' ? numberAt(line, index, commaSeparates[commaSeparates.length - 1]) : '')
    ) {
      const exponent = Math.max(typed.indexOf('e'), typed.indexOf('E'));
      const rival = exponent > 0 && matchAt(NAME, line, index + exponent);
      push('number', typed, typed.length);
      if (rival) tokens[tokens.length - 1].rival = rival;
    } else if ((typed = matchAt(ASCII_NAME, line, index))) {
      push('name', typed, typed.length);
    } else if ((typed = matchAt(SPACE, line, index))) {
      index += typed.length;
      gap = 'space';
    } else if ((typed = matchAt(NAME, line, index))) {
      // y₁ and y1, or µ and μ, are one name.
      push('name', typed.normalize('NFKC'), typed.length);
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

/** The line without its comment, and without the full stop that ends a book's sentence. */
function codeOf(line: string): string {
  const [code] = line.split('#', 1);
  const filled = code.trimEnd();
  return filled.endsWith('.') && !filled.endsWith('..') ? filled.slice(0, -1) : code;
}

/** Splits one line into tokens, up to its comment or its first fault. */
export function scan(line: string): Scan {
  const tokens: Token[] = [];
  let fault: ExpressionError | undefined;
  try {
    readTokens(codeOf(line.slice(0, MAX_LINE_LENGTH)), tokens);
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    fault = error;
    tokens.push(endAt(error.index));
  }
  if (line.length > MAX_LINE_LENGTH)
    fault = new ExpressionError('error.lineTooLong', MAX_LINE_LENGTH, { limit: MAX_LINE_LENGTH });
  return { tokens, fault };
}
