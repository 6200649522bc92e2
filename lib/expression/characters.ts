import { ExpressionError } from './error';
import type { Punctuation } from './tokens';

const SPELLINGS: [kind: Punctuation, typed: string, text?: string][] = [
  ['+', '+＋➕'],
  ['-', '-−–‐‑‒－﹣˗➖'],
  ['*', '*×·⋅∙•∗＊✕✖⨯'],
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
export const PUNCTUATION = new Map(
  SPELLINGS.flatMap(([kind, spellings, text = kind]) =>
    spellings.split('').map((typed) => [typed, { kind, text }] as const),
  ),
);
const OTHER_NOTATIONS = [
  [':', '/'],
  ['⁻⁺⁽ˣʸⁿᵗᵏᵃ', '^(…)'],
  ['˙', "'"],
  ['¨', "''"],
  ['°', '*pi/180'],
  ['∆', 'Δ'],
  ['⌊', 'floor(…)'],
  ['⌈', 'ceil(…)'],
  ['∂', 'd'],
];
export const PRIME_COUNTS: Record<string, number> = {
  '"': 2,
  '″': 2,
  ʺ: 2,
  '”': 2,
  '“': 2,
  '„': 2,
  '‴': 3,
  '⁗': 4,
};
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function plainDigits(typed: string): string {
  return typed.replace(/\D/g, (digit) => `${SUPERSCRIPT_DIGITS.indexOf(digit)}`);
}

/** Of a fraction such as ¼, or of a full-width digit or comma. */
function plainFormOf(character: string): string | undefined {
  const plain = character.normalize('NFKC');
  if (plain.includes('⁄')) return `(${plain.replace('⁄', '/')})`;
  return /^[０-９，；．]$/.test(character) ? plain : undefined;
}

export function unreadable(line: string, index: number): ExpressionError {
  const text = String.fromCodePoint(line.codePointAt(index) ?? 0);
  if (text === '—') return new ExpressionError('error.longDash', index);
  const cure = OTHER_NOTATIONS.find(([characters]) => characters.includes(text))?.[1] ?? plainFormOf(text);
  if (cure) return new ExpressionError('error.writeAs', index, { text, cure });
  const code = `U+${text.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
  return new ExpressionError('error.character', index, { text: /[\p{Cc}\p{Cf}]/u.test(text) ? code : text });
}

/** What a sticky pattern matches at `index`, or nothing. */
export function matchAt(pattern: RegExp, line: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.test(line) ? line.slice(index, pattern.lastIndex) : '';
}
