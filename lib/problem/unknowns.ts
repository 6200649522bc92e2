import { ExpressionError } from '../expression/error';
import { isReserved } from '../expression/functions';
import { isDerivative } from '../expression/primes';
import { derivativeName, type Token } from '../expression/tokens';
import { coversOf, isKnownWhole, keyOfWord, lastLetter, type Vocabulary } from '../expression/words';
import type { Sorted } from './kinds';
import type { Statement } from './statements';

// Which variable does each equation govern? In `xy' = y` it is y, and in `xy' = -xy` it is xy.

export interface Unknown {
  name: string;
  /** A word that was kept whole although it looks like a product, as in `yy' = x`. */
  doubt?: ExpressionError;
}

interface Word {
  token: Token;
  next: Token;
}

/** Bounds on the search, far above what a person types. */
const MOST_LETTERS = 600;
const MOST_CANDIDATES = 12;
/** What a derivative or an initial value of no variable counts as, in unknown letters. */
const STRAY = 3;
/** What an unknown factor of a derivative counts as. A little less, so that `my' = -ky` lacks m and k, not ky. */
const FACTOR = 7 / 8;

/** The distinct words, in the order of the text. */
function wordsOf(statements: readonly Statement[]): Word[] {
  const words = new Map<string, Word>();
  let letters = 0;
  for (const { tokens } of statements) {
    tokens.forEach((token, at) => {
      if (token.kind !== 'name' || letters > MOST_LETTERS) return;
      const key = keyOfWord(token, tokens[at + 1]);
      if (!words.has(key)) letters += token.text.length;
      words.set(key, { token, next: tokens[at + 1] });
    });
  }
  return [...words.values()];
}

const canSplit = ({ text, order, notation }: Token): boolean =>
  order > 0 && notation !== 'leibniz' && lastLetter(text) !== text;

/** Each equation's derivative with the highest order that no other equation has higher, or has taken. */
function wholeWords(equations: readonly Statement[]): (Token | undefined)[] {
  const derivatives = equations.map(({ tokens }) =>
    tokens.filter(isDerivative).sort((a, b) => b.order - a.order),
  );
  const highest = new Map<string, number>();
  for (const { text, order } of derivatives.flat())
    highest.set(text, Math.max(order, highest.get(text) ?? 0));
  const taken = new Set<string>();
  return derivatives.map((own, i) => {
    const free = own.filter(({ text }) => !taken.has(text));
    const [first, second] = equations[i].tokens;
    // An equation that is solved for a derivative is that variable's, whatever else is wrong with it.
    const isSolved =
      isDerivative(first) &&
      second.kind === '=' &&
      own.every(({ text, order }) => text !== first.text || order <= first.order);
    const word =
      (isSolved && free.includes(first)
        ? first
        : free.find(({ text, order }) => order === highest.get(text))) ??
      free[0] ??
      own[0];
    if (word) taken.add(word.text);
    return word;
  });
}

class Search {
  private readonly words: Word[];
  private readonly defined: string[];

  constructor(
    private readonly statements: readonly Statement[],
    private readonly sorted: Sorted,
    /** Those that may turn out to be the independent variable. */
    private readonly letters: string[],
    readonly names: string[],
  ) {
    this.words = wordsOf(statements);
    this.defined = sorted.definitions.map(({ name }) => name.text);
  }

  /** Shortens each name for as long as that leaves less of the text unread. */
  shorten(): void {
    let least = this.unread(this.names);
    this.sorted.equations.forEach((equation, i) => {
      for (const candidate of least > 0 ? this.candidatesIn(equation) : []) {
        const unread = this.isFree(candidate) ? this.unread(this.with(i, candidate)) : Infinity;
        if (unread < least) [least, this.names[i]] = [unread, candidate];
      }
    });
  }

  /** Looks again at a word that can be read whole, but also as known names before a new variable: `mx'' = -kx`. */
  reconsider(i: number, word: Token): ExpressionError | undefined {
    const letter = lastLetter(word.text);
    const next = this.statements[0].tokens[this.statements[0].tokens.length - 1];
    const [cover] = this.isFree(letter) ? coversOf(word, next, this.vocabularyOf(this.with(i, letter))) : [];
    if (!cover || cover.unknown.length > 0) return undefined;
    const factors = cover.parts.slice(0, -1);
    const text = derivativeName(word.text, word.order);
    const params = { text, name: word.text, product: derivativeName(cover.parts.join(' '), word.order) };
    const doubt = new ExpressionError('error.oneName', word.index, params);
    const bare = this.words.filter(({ token }) => !isDerivative(token)).map(({ token }) => token.text);
    if (bare.some((other) => other.includes(word.text)))
      return factors.every((factor) => factor === letter || this.letters.includes(factor))
        ? doubt
        : undefined;

    const equation = this.sorted.equations[i];
    const isVouchedFor =
      factors.some((factor) => this.defined.includes(factor)) && bare.some((other) => other.includes(letter));
    if (
      (!isPlain(equation) || isVouchedFor) &&
      this.unread(this.with(i, letter)) <= this.unread(this.names)
    ) {
      this.names[i] = letter;
      return undefined;
    }
    // Lines that are all `name' = …` in x have always been read with their names whole.
    if (this.statements.every(isPlain) && (this.names.includes('t') || !bare.includes('t'))) return doubt;
    equation.fault ??= new ExpressionError('error.productOrName', word.index, params);
    return undefined;
  }

  private with(i: number, name: string): string[] {
    return this.names.map((old, k) => (k === i ? name : old));
  }

  private isFree(name: string): boolean {
    return !this.names.includes(name) && !this.defined.includes(name) && !isReserved(name);
  }

  private vocabularyOf(variables: string[]): Vocabulary {
    return {
      names: new Set([...variables, ...this.defined, ...this.letters]),
      variables: new Set(variables),
    };
  }

  /** The equation's primed words and their endings, longest first. */
  private candidatesIn({ tokens }: Statement): string[] {
    const endings = tokens
      .filter(isDerivative)
      .slice(0, MOST_CANDIDATES)
      .flatMap((token) => {
        const letters = canSplit(token) ? Array.from(token.text.slice(-MOST_CANDIDATES)) : [];
        return [token.text, ...letters.map((_, from) => letters.slice(from).join(''))];
      });
    return [...new Set(endings)].filter((ending) => /^\p{L}/u.test(ending)).slice(0, MOST_CANDIDATES);
  }

  /** How many letters of the text mean nothing with these variables. */
  private unread(variables: string[]): number {
    const vocabulary = this.vocabularyOf(variables);
    const used = new Set<string>();
    let count = STRAY * this.sorted.conditions.filter(({ name }) => !variables.includes(name.text)).length;
    for (const { token, next } of this.words) {
      const [cover] = isKnownWhole(token, vocabulary)
        ? [{ parts: [token.text], unknown: [] }]
        : coversOf(token, next, vocabulary);
      count += cover ? cover.unknown.length * (isDerivative(token) ? FACTOR : 1) : STRAY;
      cover?.parts.forEach((part) => used.add(part));
    }
    const independent = this.letters.filter((letter) => used.has(letter) && !variables.includes(letter));
    return count + Math.max(0, independent.length - 1);
  }
}

export function isPlain({ tokens: [first, second] }: Statement): boolean {
  return first.order === 1 && !first.notation && second.kind === '=';
}

/** One for each equation. Its name is empty while the equation has none. */
export function unknownsOf(statements: readonly Statement[], sorted: Sorted, letters: string[]): Unknown[] {
  const words = wholeWords(sorted.equations);
  const names = words.map((word) => word?.text ?? '');
  if (!words.some((word) => word && canSplit(word))) return names.map((name) => ({ name }));
  const search = new Search(statements, sorted, letters, names);
  search.shorten();
  const doubts = words.map((word, i) =>
    word?.text === names[i] && canSplit(word) ? search.reconsider(i, word) : undefined,
  );
  return names.map((name, i) => ({ name, doubt: doubts[i] }));
}
