import { ExpressionError } from '../expression/error';
import type { ErrorKey, Params } from '../i18n/translate';
import { textOf, type Statement } from './statements';

// Text from a book, a paper or a program often fails at some later symptom. These forms name the cause instead.

interface Form {
  pattern: RegExp;
  key: ErrorKey;
  params?: (match: RegExpMatchArray) => Params;
}

const writeAs = (pattern: RegExp, cure: (match: RegExpMatchArray) => string): Form => ({
  pattern,
  key: 'error.writeAs',
  params: (match) => ({ cure: cure(match) }),
});

/** None of them is valid in a problem. */
const FORMS: Form[] = [
  { pattern: /[\\$]|_\{/, key: 'error.latex' },
  { pattern: /^(?:N?DSolve|\{(?=[^}]*=)|(?:\w{1,2}\)|[a-z]\.)(?=\s)|[•*"“`])/, key: 'error.notMaths' },
  {
    pattern: /(?:^|\s)(?:and|with|where|when|for|let|solve|given|und|mit|avec|con|и|при)(?=:|\s+[\p{L}\d])/iu,
    key: 'error.notMaths',
  },
  { pattern: /\/\/|\(\*/, key: 'error.character' },
  writeAs(/:=|≈/, () => '='),
  writeAs(/(?<=^[\p{L}\d_]{1,24} ?)(?::|->|<-|→)/u, () => '='),
  writeAs(/(?<=[^\d.])\.([*/^])/, ([, operator]) => operator),
  writeAs(/\b(?:np|numpy|sp|sympy|[mM]ath)\.(\w+)/, ([, name]) => name),
  writeAs(/(\p{L})\.(\p{L})/u, ([, left, right]) => `${left}*${right}`),
  writeAs(/(?<=\d ?)[xXх] ?10(?= ?[\^⁻⁰¹²³⁴-⁹])/, () => '*10'),
  writeAs(/(\d{1,9}(?:\.\d{0,20})?)(?:\*\^| E|(?<=\.\d*)[dD])([-+]?\d+)/, ([, a, b]) => `${a}e${b}`),
  writeAs(/\b[1-9]\d{0,2}(?:(?:[,.]\d{3}){2,9}|(?:['’_]\d{3}){1,9})(?![\d.,])/, ([text]) =>
    // The last mark is decimal if it differs from the first.
    text.replace(/\D(?=.*\D)/g, '').replace(/\D/, (last) => (last === text.match(/\D/)?.[0] ? '' : '.')),
  ),
  writeAs(/\b[1-9]\d{0,2}(?:,\d{3}){1,9}\.\d+/, ([text]) => text.replace(/,/g, '')),
  writeAs(/(?<=\d)e[-−]?\d{1,9}[.,]\d+/, () => 'e^(…)'),
  writeAs(/(sin|cos|tan)[-−]1(?=[ (])/, ([, name]) => `a${name}`),
  writeAs(/(\p{L})(['′’]{1,9})(_\d+|[₀-₉]+)/u, ([, name, primes, index]) => name + index + primes),
  writeAs(/\((d[^()]{1,6})\) ?\/ ?\((d[^()]{1,6})\)/, ([, above, below]) => `${above}/${below}`),
  writeAs(/\bd\^[({](\d)[)}]/, ([, order]) => `d^${order}`),
  writeAs(/\bd(\p{L}\d?)(\([\d.]+\))\/d\p{L}/u, ([, name, at]) => `${name}'${at}`),
  writeAs(/^D(\p{L}\d?\/d\p{L})/u, ([, rest]) => `d${rest}`),
  // What a PDF leaves of sin²x, and of y′₁ or y′².
  {
    pattern: /((?:sin|cos|tan|sec|csc|cot)h?)([234])(?=\(| \p{L}(?!\p{L}))/u,
    key: 'error.twoReadings',
    params: ([, name, digit]) => ({ one: `${name}^${digit}(…)`, other: `${name}(${digit}…)` }),
  },
  {
    pattern: /(\p{L})(['′’]{1,9})(\d)/u,
    key: 'error.twoReadings',
    params: ([, name, primes, digit]) => ({ one: name + digit + primes, other: `${name}${primes}^${digit}` }),
  },
];

/** In characters. Searching nine full lines for every form would stall a keystroke. */
const MOST_SEARCHED = 200;

/** Faults that hold whatever the notation. */
const LIMITS: ErrorKey[] = [
  'error.lineTooLong',
  'error.tooDeep',
  'error.tooManyEquations',
  'error.tooManyStatements',
];

/** What is best said of a statement's fault. */
export function causeOf(fault: ExpressionError, statement: Statement): ExpressionError {
  const typed = textOf(statement).slice(0, MOST_SEARCHED);
  for (const { pattern, key, params } of LIMITS.includes(fault.messageKey) ? [] : FORMS) {
    const match = pattern.exec(typed);
    if (!match) continue;
    const text = match[0].trimStart();
    const index = statement.tokens[0].index + match.index + match[0].length - text.length;
    return new ExpressionError(key, index, { text, ...params?.(match) });
  }
  return fault;
}
