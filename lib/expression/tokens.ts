import type { Operator } from './tree';

export type Punctuation = Operator | '(' | ')' | '|' | '√' | '<' | ',' | ';' | '=' | "'";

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

export function endAt(index: number): Token {
  return { kind: 'end', text: '', index, end: index, gap: 'none', order: 0 };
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
