import { ExpressionError } from '../expression/error';
import { functionNamed, isReserved } from '../expression/functions';
import { isDerivative } from '../expression/primes';
import { coversOf, isKnownWhole, lastLetter, type Vocabulary } from '../expression/words';
import type { Sorted } from './kinds';
import type { Statement } from './statements';

export const USUAL_LETTERS = ['x', 't'];
/** For a problem that defines both of those. */
const SPARE_LETTERS = [...'sτuvwrzq'];

/** The letter of `d…/dt`, `ẋ` or `y(t)`. A statement with another one gets a fault. */
export function statedLetter(
  statements: readonly Statement[],
  { equations, definitions }: Sorted,
): string | undefined {
  const primed = new Set(
    equations.flatMap(({ tokens }) => tokens.filter(isDerivative).map(({ text }) => text)),
  );
  const isFree = (name: string): boolean =>
    lastLetter(name) === name &&
    !isReserved(name) &&
    !functionNamed(name) &&
    !definitions.some((definition) => definition.name.text === name) &&
    ![...primed].some((word) => lastLetter(word) === name);

  let stated: string | undefined;
  for (const statement of statements) {
    const { tokens } = statement;
    const isCalled = (at: number): boolean =>
      tokens[at + 1]?.kind === '(' &&
      primed.has(tokens[at].text) &&
      tokens[at + 2].kind === 'name' &&
      tokens[at + 3].kind === ')' &&
      // The t0 of y(t0) = 1 is a constant that is still to be defined.
      (at > 0 || equations.includes(statement)) &&
      isFree(tokens[at + 2].text);
    tokens.forEach((token, at) => {
      if (token.kind !== 'name') return;
      const letter = token.letter ?? (isCalled(at) ? tokens[at + 2].text : undefined);
      if (letter && isReserved(letter))
        statement.fault ??= new ExpressionError('error.nameTaken', token.index, { name: letter });
      else if (letter && letter !== (stated ??= letter))
        statement.fault ??= new ExpressionError('error.twoLetters', token.index, {
          one: stated,
          other: letter,
        });
    });
  }
  return stated;
}

/** The first of x and t that the statements use, alone or beside other letters, and that is not defined. */
export function usedLetter(statements: readonly Statement[], defined: Vocabulary): string | undefined {
  const free = USUAL_LETTERS.filter((letter) => !defined.names.has(letter));
  if (free.length < 2) return free[0];
  const vocabulary = { ...defined, names: new Set([...defined.names, ...free]) };
  for (const { tokens } of statements) {
    for (let at = 0; at < tokens.length; at++) {
      const token = tokens[at];
      if (token.kind !== 'name') continue;
      if (free.includes(token.text)) return token.text;
      if (!/[xt]/.test(token.text) || isKnownWhole(token, vocabulary)) continue;
      const [{ parts, unknown } = { parts: [], unknown: [] }] = coversOf(token, tokens[at + 1], vocabulary);
      const letter = unknown.length <= parts.length / 2 && parts.find((part) => free.includes(part));
      if (letter) return letter;
    }
  }
  return undefined;
}

export function unusedLetter({ names }: Vocabulary): string {
  return [...USUAL_LETTERS, ...SPARE_LETTERS].find((letter) => !names.has(letter)) ?? 'ξ';
}
