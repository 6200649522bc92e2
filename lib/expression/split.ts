import { ExpressionError } from './error';
import { derivativeName, type Token } from './tokens';
import { unknownName } from './unknown-name';
import { coversOf, isKnownWhole, keyOfWord, tokensOf, type Cover, type Vocabulary } from './words';

const MOST_UNKNOWN_WORDS = 12;

/** Functions may be typed in any case, but where A is a constant, Acos(ωt) is no arccosine. */
function isAmplitude({ text }: Token, { names, variables }: Vocabulary): boolean {
  return (
    text[0] === 'A' &&
    names.has('A') &&
    !variables.has('A') &&
    !names.has(text) &&
    /^A(sin|cos|tan)h?$/.test(text)
  );
}

/** Takes `βSI` apart, so that every name means something. Throws for a word with no reading, or with two. */
export function splitWords(tokens: readonly Token[], vocabulary: Vocabulary, letter: string): Token[] {
  const split: Token[] = [];
  const faults: ExpressionError[] = [];
  // A long line repeats its words.
  const found = new Map<string, Cover[]>();
  const coversAt = (at: number): Cover[] => {
    const key = keyOfWord(tokens[at], tokens[at + 1]);
    if (!found.has(key)) found.set(key, coversOf(tokens[at], tokens[at + 1], vocabulary));
    return found.get(key) as Cover[];
  };
  for (let at = 0; at < tokens.length && faults.length < MOST_UNKNOWN_WORDS; at++) {
    const token = tokens[at];
    if (token.kind !== 'name' || isKnownWhole(token, vocabulary)) {
      if (isAmplitude(token, vocabulary)) split.push(...tokensOf(token, ['A', token.text.slice(1)]));
      else split.push(token);
      continue;
    }
    const covers = token.notation === 'leibniz' ? [] : coversAt(at);
    if (covers[0]?.unknown.length !== 0) {
      faults.push(unknownName(tokens, at, covers[0], vocabulary, letter));
    } else if (covers.length > 1) {
      const [one, other] = covers.map(({ parts }) => derivativeName(parts.join(' '), token.order));
      const text = derivativeName(token.text, token.order);
      faults.push(new ExpressionError('error.twoReadings', token.index, { text, one, other }));
    } else {
      split.push(...tokensOf(token, covers[0].parts));
    }
  }
  if (faults.length === 0) return split;
  const [{ messageKey, index, params }] = faults;
  throw new ExpressionError(
    messageKey,
    index,
    params,
    faults.flatMap(({ missing }) => missing),
  );
}
