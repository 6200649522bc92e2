import { ExpressionError } from '../expression/error';
import { WITH_Y } from '../expression/scope';
import { derivativeName, type Token } from '../expression/tokens';
import type { Definition } from './kinds';
import type { Reader } from './reader';

const UNITS = /^(?:[kmcμn]?(?:g|m|s|N|F|H|V|A|Ω|J|W|L|Hz|Pa)|K|C|mol|rad|deg|ft|lb|ohms?|days?|years?)$/;

/** In `m = 2 kg`, k and g may well be constants. */
function checkUnit([first, second]: Token[], names: ReadonlySet<string>): void {
  if (first.kind === 'number' && second.gap === 'space' && UNITS.test(second.text) && !names.has(second.text))
    throw new ExpressionError('error.unit', second.index, { name: second.text });
}

/** `2E-3` beside a name E. */
export function checkExponents(tokens: readonly Token[], names: ReadonlySet<string>): void {
  const token = tokens.find(({ rival }) => rival !== undefined && names.has(rival));
  if (!token) return;
  const { text, index, rival } = token;
  const [mantissa, exponent] = text.split(/e/i);
  const product = `${mantissa}*${rival}${/^\d/.test(exponent) ? '' : ` ${exponent[0]} ${exponent.slice(1)}`}`;
  throw new ExpressionError('error.exponentOrProduct', index, {
    text,
    product,
    power: `${mantissa}*10^${exponent}`,
  });
}

/** Reads each constant and formula after those that it uses. */
export function readDefinitions(reader: Reader): void {
  const { report, outline } = reader;
  const { names } = outline.vocabulary;
  const byName = new Map(
    [...outline.definitions].reverse().map((definition) => [definition.name.text, definition]),
  );
  const started = new Set<Definition>();
  const waiting = new Set<Definition>();

  function read(definition: Definition): void {
    if (started.has(definition)) return;
    started.add(definition);
    const { statement, name, value } = definition;
    const tokens = report.read('equations', statement, () => {
      checkUnit(value, names);
      if (value.length > 2) checkExponents(value, names);
      return reader.split(value);
    });

    waiting.add(definition);
    for (const { kind, text, order, index } of tokens ?? []) {
      const needed = kind === 'name' && order === 0 && !outline.variables.includes(text) && byName.get(text);
      if (needed && waiting.has(needed))
        statement.fault ??= new ExpressionError('error.circular', index, { name: text });
      else if (needed) read(needed);
    }
    waiting.delete(definition);

    report.read('equations', statement, () => {
      const args = definition.args?.map(({ text, order, index }) => {
        const argument = derivativeName(text, order);
        if (argument === outline.independent || outline.variables.includes(argument)) return argument;
        throw new ExpressionError('error.formulaHead', index, {
          name: argument,
          letter: outline.independent,
        });
      });
      const parsed = reader.parse(tokens ?? [], WITH_Y);
      // `L = 2 m` is a product, although it may have been meant as metres.
      if (parsed.surprising || (value[0].kind === 'number' && UNITS.test(value[1].text)))
        reader.show(`${name.text} = `, parsed.tree);
      reader.define(name, parsed, args);
    });
  }

  outline.definitions.forEach(read);
}

/** A constant that nothing uses, such as `y0 = 3` or `h = 0.1`, may have been meant for a field. */
export function doubtUnused({ outline, constants, used, report }: Reader): void {
  for (const { statement, name } of outline.definitions) {
    if (used.has(name.text) || !constants.some((constant) => constant.name === name.text)) continue;
    report.read('equations', statement, () =>
      report.doubt(new ExpressionError('error.unused', name.index, { name: name.text })),
    );
  }
}
