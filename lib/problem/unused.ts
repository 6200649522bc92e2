import { ExpressionError } from '../expression/error';
import { isDerivative } from '../expression/primes';
import { derivativeName } from '../expression/tokens';
import { inUsualLetters } from '../expression/unknown-name';
import { coversOf, isKnownWhole } from '../expression/words';
import { USUAL_LETTERS } from './independent';
import type { Reader } from './reader';

// A text that can be read may still be another problem than was meant. A name that nothing uses gives that away.

/** `X'' = -4x`, with a capital that the keyboard put there, would make x the independent variable. */
function questionCapitals(reader: Reader): void {
  const { equations, independent: letter, isLetterStated } = reader.outline;
  if (isLetterStated || !reader.used.has(letter)) return;
  for (const { statement, name, order } of equations) {
    if (inUsualLetters(name.toLowerCase()) !== letter || reader.used.has(name)) continue;
    const power = order > 1 ? `^${order}` : '';
    reader.report.read('equations', statement, () =>
      reader.question({
        index: statement.tokens.find(isDerivative)?.index ?? 0,
        text: derivativeName(name, order),
        one: `d${power}${name}/d${letter}${power}`,
        other: derivativeName(letter, order),
      }),
    );
  }
}

/** Refuses a function's name that may hold the constant `name` as a factor, as `acos t` does a. */
function refuseHiding(name: string, { outline: { statements, vocabulary } }: Reader): void {
  for (const statement of statements) {
    statement.tokens.forEach((token, at) => {
      const { kind, text, index } = token;
      if (kind !== 'name' || !text.includes(name) || vocabulary.names.has(text)) return;
      const covers = isKnownWhole(token, vocabulary)
        ? coversOf(token, statement.tokens[at + 1], vocabulary)
        : [];
      const cover = covers.find(({ parts, unknown }) => unknown.length === 0 && parts.includes(name));
      if (cover)
        statement.fault ??= new ExpressionError('error.hiddenConstant', index, {
          name,
          text,
          product: cover.parts.join(' '),
        });
    });
  }
}

/** `y0 = 3`, `h = 0.1` or `t = 0` may have been meant for a field. */
function doubtConstants(reader: Reader): void {
  const { outline, constants, used, report, independent: letter } = reader;
  const isLetterUnseen = !outline.isLetterStated && !used.has(letter);
  for (const {
    statement,
    name: { text: name, index },
  } of outline.definitions) {
    if (!constants.some((constant) => constant.name === name)) continue;
    if (!used.has(name)) refuseHiding(name, reader);
    const key = !used.has(name)
      ? 'error.unused'
      : isLetterUnseen && USUAL_LETTERS.includes(name) && 'error.constantLetter';
    if (key)
      report.read('equations', statement, () =>
        report.doubt(new ExpressionError(key, index, { name, letter })),
      );
  }
}

/** For a problem that was read to its end without a fault. */
export function questionUnused(reader: Reader): void {
  questionCapitals(reader);
  doubtConstants(reader);
  reader.report.refuseFaults('equations', reader.outline.statements);
}
