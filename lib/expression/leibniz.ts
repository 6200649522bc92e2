import { ExpressionError } from './error';
import type { Token } from './tokens';
import { lastLetter } from './words';

/** What tells dy/dt from a quotient. */
export interface Declared {
  /** Words that have a prime somewhere. */
  primed: ReadonlySet<string>;
  /** Words that stand alone before an `=`. */
  defined: ReadonlySet<string>;
}

interface Denominator {
  letter: string;
  /** The exponent as typed. */
  power: string;
  /** The place after it. */
  next: number;
}

interface Numerator {
  /** The place of the word that holds the d, and the letters before the d, as the m of `mdv/dt`. */
  start: number;
  factor: string;
  power: string;
  /** Missing in `d/dt`. */
  variable?: Token;
}

/** The name at `at`, bare or in brackets, and the place after it. */
function nameAt(tokens: readonly Token[], at: number): [Token, number] | undefined {
  if (tokens[at]?.kind === 'name') return [tokens[at], at + 1];
  const isBracketed =
    tokens[at]?.kind === '(' && tokens[at + 1]?.kind === 'name' && tokens[at + 2]?.kind === ')';
  return isBracketed ? [tokens[at + 1], at + 3] : undefined;
}

/** The `dt²`, `d t` or `d(t)` after the slash. */
function denominatorAt(
  tokens: readonly Token[],
  at: number,
  isLeft: boolean,
  { primed, defined }: Declared,
): Denominator | undefined {
  const { kind, text, order } = tokens[at];
  if (kind !== 'name' || text[0] !== 'd' || order > 0 || primed.has(text)) return undefined;
  const [apart, after = at + 1] = (text === 'd' && !defined.has(text) && nameAt(tokens, at + 1)) || [];
  const letter = apart?.text ?? text.slice(1);
  if (!/^\p{L}/u.test(letter)) return undefined;
  // drag/density is a quotient. Only on the left is a word after the d taken for a letter, or a defined dt passed over.
  const doubts = Number(defined.has(text)) + Number(lastLetter(letter) !== letter);
  if (doubts > (isLeft ? 1 : 0)) return undefined;
  const isRaised = tokens[after].kind === '^';
  return { letter, power: isRaised ? tokens[after + 1].text || '?' : '', next: isRaised ? after + 2 : after };
}

/** The word ending in d, with or without an exponent, that stops before `end`. */
function operatorBefore(tokens: readonly Token[], end: number): Numerator | undefined {
  const isRaised = tokens[end - 2]?.kind === '^';
  const start = end - (isRaised ? 3 : 1);
  const word = tokens[start];
  if (word?.kind !== 'name' || word.order > 0 || !word.text.endsWith('d')) return undefined;
  return { start, factor: word.text.slice(0, -1), power: isRaised ? tokens[end - 1].text : '' };
}

/** The `dy`, `d²y`, `d2y`, `d[A]`, `dy(t)` or bare `d` that ends the tokens. */
function numeratorOf(tokens: readonly Token[], letter: string): Numerator | undefined {
  let end = tokens.length;
  const bracketed = tokens[end - 3]?.kind === '(' ? nameAt(tokens, end - 3)?.[0] : undefined;
  if (bracketed && bracketed.text !== letter) {
    const operator = operatorBefore(tokens, end - 3);
    return operator && { ...operator, variable: bracketed };
  }
  if (bracketed) end -= 3;
  const last = tokens[end - 1];
  if (last?.kind !== 'name' || last.text === 'd') return operatorBefore(tokens, end);
  const operator = operatorBefore(tokens, end - 1);
  if (operator && (operator.power || last.text[0] !== 'd')) return { ...operator, variable: last };
  const match = /^(.*?)d(\d?)(\p{L}.*)$/u.exec(last.text);
  return match
    ? { start: end - 1, factor: match[1], power: match[2], variable: { ...last, text: match[3] } }
    : undefined;
}

/** Turns each dy/dt, d²y/dt² and d/dt y into one name token. */
export function joinLeibniz(tokens: readonly Token[], declared: Declared): Token[] {
  const joined: Token[] = [];
  let isLeft = true;
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at];
    if (token.kind === '=') isLeft = false;
    const below = token.kind === '/' ? denominatorAt(tokens, at + 1, isLeft, declared) : undefined;
    const above = below && numeratorOf(joined, below.letter);
    if (!below || !above) {
      const follows = below && joined[joined.length - 1]?.kind === ')';
      const stray = follows && !declared.defined.has('d') && joined.find(({ text }) => text === 'd');
      if (stray) throw new ExpressionError('error.derivativeForm', stray.index);
      joined.push(token);
      at++;
      continue;
    }

    const word = joined[above.start];
    const [variable, next] = above.variable
      ? [above.variable, below.next]
      : (nameAt(tokens, below.next) ?? []);
    // A pasted d2y/dt2 has lost its raised digits.
    const isFlat = above.power !== '' && below.power === '' && below.letter.endsWith(above.power);
    const letter = isFlat ? below.letter.slice(0, -above.power.length) : below.letter;
    const isOfProduct = variable && variable.order > 0 && lastLetter(variable.text) !== variable.text;
    if (
      !variable ||
      !next ||
      isOfProduct ||
      !/^([1-9]\d?)?$/.test(above.power) ||
      (!isFlat && below.power !== above.power)
    )
      throw new ExpressionError('error.derivativeForm', word.index);

    joined.length = above.start;
    if (above.factor) joined.push({ ...word, text: above.factor, end: word.index + above.factor.length });
    joined.push({
      ...variable,
      index: word.index + above.factor.length,
      end: tokens[next - 1].end,
      gap: above.factor ? 'joined' : word.gap,
      order: variable.order + Number(above.power || 1),
      notation: 'leibniz',
      letter,
    });
    at = next;
  }
  return joined;
}
