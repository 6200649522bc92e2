import { constantNamed } from './builtins';
import { functionNamed } from './functions';
import type { Token } from './tokens';

/** The names that a problem gives a meaning. */
export interface Vocabulary {
  names: ReadonlySet<string>;
  /** Those of them that have derivatives. */
  variables: ReadonlySet<string>;
}

/** One way to read a word as names side by side. */
export interface Cover {
  parts: string[];
  /** The parts that mean nothing, each a single letter with its index. */
  unknown: string[];
}

/** Longer words are never taken apart, which keeps the search short. */
const LONGEST_SPLIT = 24;
const FIRST_LETTER = /^\p{L}[\p{M}\d]*(?:_.*)?/u;
const LAST_LETTER = /\p{L}[\p{M}\d]*(?:_.*)?$/u;
/** The functions that print sets against their argument, as in sinx. With the others, step1 would be a call. */
const RUNS_ON = /^(?:(?:a|arc)?(?:sin|cos|tan|sec|csc|cot)h?|ln|exp|sqrt)$/;

/** The letter that ends a word, with its index: `y1` of `ky1`. */
export function lastLetter(word: string): string {
  return LAST_LETTER.exec(word.slice(-LONGEST_SPLIT))?.[0] ?? word;
}

export function isKnownWhole({ text, order }: Token, { names, variables }: Vocabulary): boolean {
  if (order > 0) return variables.has(text);
  return names.has(text) || constantNamed(text) !== undefined || functionNamed(text) !== undefined;
}

/** Equal for words that `coversOf` reads alike. */
export function keyOfWord({ text, order }: Token, next: Token): string {
  return `${text} ${order} ${next.kind}`;
}

/** The ways to read a word that leave the fewest letters unknown: two at most. `next` is the token after it. */
export function coversOf(
  { text: word, order }: Token,
  next: Token,
  { names, variables }: Vocabulary,
): Cover[] {
  if (word.length > LONGEST_SPLIT) return [];
  const from: Cover[][] = [];
  from[word.length] = [{ parts: [], unknown: [] }];
  for (let start = word.length - 1; start >= 0; start--) {
    const covers: Cover[] = [];
    const add = (parts: string[], end: number, unknown: string[] = []): void => {
      for (const rest of from[end])
        covers.push({ parts: [...parts, ...rest.parts], unknown: [...unknown, ...rest.unknown] });
    };
    for (let end = start + 1; end <= word.length; end++) {
      const part = word.slice(start, end);
      const isLast = end === word.length;
      if (isLast && order > 0) {
        if (variables.has(part)) add([part], end);
      } else if (names.has(part) || part === 'pi' || (part === 'e' && isLast && next.kind === '^')) {
        add([part], end);
      } else if (part === part.toLowerCase() && functionNamed(part)) {
        const digits = /^\d*/.exec(word.slice(end))?.[0] ?? '';
        if (RUNS_ON.test(part)) add(digits ? [part, digits] : [part], end + digits.length);
        else if (isLast && next.kind === '(') add([part], end);
      }
    }
    const letter = FIRST_LETTER.exec(word.slice(start))?.[0];
    if (letter && (order === 0 || start + letter.length < word.length))
      add([letter], start + letter.length, [letter]);
    const fewest = Math.min(...covers.map(({ unknown }) => unknown.length));
    from[start] = covers.filter(({ unknown }) => unknown.length === fewest).slice(0, 2);
  }
  return from[0];
}

/** A word's parts as tokens. The last takes the word's primes. */
export function tokensOf(word: Token, parts: string[]): Token[] {
  let index = word.index;
  return parts.map((text, at) => {
    const start = index;
    index += text.length;
    const gap = at === 0 ? word.gap : 'joined';
    if (at === parts.length - 1 && word.order > 0) return { ...word, text, index: start, gap };
    return { kind: /^\d/.test(text) ? 'number' : 'name', text, index: start, end: index, gap, order: 0 };
  });
}
