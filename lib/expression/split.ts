import { ExpressionError } from './error';
import { derivativeName, type Token } from './tokens';
import { unknownName } from './unknown-name';
import { coversOf, isKnownWhole, tokensOf, type Vocabulary } from './words';

const MOST_UNKNOWN_WORDS = 12;

/** Functions may be typed in any case, but where A is a constant, Acos(ωt) is no arccosine. */
function isAmplitude({ text }: Token, { names, variables }: Vocabulary): boolean {
  return names.has('A') && !variables.has('A') && !names.has(text) && /^A(sin|cos|tan)h?$/.test(text);
}

/** Takes `βSI` apart, so that every name means something. Throws for a word with no reading, or with two. */
export function splitWords(tokens: readonly Token[], vocabulary: Vocabulary, letter: string): Token[] {
  const split: Token[] = [];
  const faults: ExpressionError[] = [];
  for (let at = 0; at < tokens.length && faults.length < MOST_UNKNOWN_WORDS; at++) {
    const token = tokens[at];
    if (isAmplitude(token, vocabulary)) {
      split.push(...tokensOf(token, ['A', token.text.slice(1)]));
      continue;
    }
    if (token.kind !== 'name' || isKnownWhole(token, vocabulary)) {
      split.push(token);
      continue;
    }
    const covers = token.notation === 'leibniz' ? [] : coversOf(token, tokens[at + 1], vocabulary);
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
