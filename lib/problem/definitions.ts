import { ExpressionError } from '../expression/error';
import { WITH_Y } from '../expression/scope';
import { derivativeName, type Token } from '../expression/tokens';
import type { Definition } from './kinds';
import type { Outline } from './outline';
import type { Reader } from './reader';
import { checkUnit } from './units';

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

/** What stands in the brackets of `f(t, y) = …`. */
function argumentNames(
  { args }: Definition,
  { independent: letter, variables }: Outline,
): string[] | undefined {
  return args?.map(({ text, order, index }) => {
    const name = derivativeName(text, order);
    if (name === letter || variables.includes(name)) return name;
    throw new ExpressionError('error.formulaHead', index, { name, letter });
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
    const start = report.read('equations', statement, () => {
      const args = argumentNames(definition, outline);
      const mayBeUnit = checkUnit(value, names);
      if (value.length > 2) checkExponents(value, names);
      return { args, mayBeUnit, tokens: reader.split(value) };
    });
    if (!start) return;
    const { args, mayBeUnit, tokens } = start;

    waiting.add(definition);
    for (const { kind, text, order, index } of tokens) {
      const needed = kind === 'name' && order === 0 && !outline.variables.includes(text) && byName.get(text);
      if (needed && waiting.has(needed))
        statement.fault ??= new ExpressionError('error.circular', index, { name: text });
      else if (needed) read(needed);
    }
    waiting.delete(definition);

    report.read('equations', statement, () => {
      const parsed = reader.parse(tokens, WITH_Y);
      if (parsed.surprising || mayBeUnit) reader.show(`${name.text} = `, parsed.tree);
      reader.define(name, parsed, args);
    });
  }

  outline.definitions.forEach(read);
}
