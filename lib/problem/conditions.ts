import { ExpressionError } from '../expression/error';
import { derivativeName, spell } from '../expression/tokens';
import { inOtherCase } from '../expression/unknown-name';
import type { Field } from './input';
import type { Outline } from './outline';
import type { Reader } from './reader';

/** The fields whose place a statement such as `y(0) = 1` takes, each with the text that stands for it. */
export function statedFields({ conditions, variables }: Outline): Map<Field, string> {
  const stated = new Map<Field, string>();
  for (const { name, at, value } of conditions) {
    const index = variables.indexOf(derivativeName(name.text, name.order));
    if (index < 0) continue;
    if (!stated.has('x0Expr')) stated.set('x0Expr', spell(at).trim());
    stated.set(`y0Exprs.${index}`, spell(value).trim());
  }
  return stated;
}

/** The values of those fields. One whose statement has a fault is left out. */
export function readConditions(reader: Reader): Map<Field, number> {
  const { conditions, variables, vocabulary, independent: letter } = reader.outline;
  const values = new Map<Field, number>();
  for (const { statement, name: head, at, value } of conditions) {
    reader.report.read('equations', statement, () => {
      const name = derivativeName(head.text, head.order);
      const field: Field = `y0Exprs.${variables.indexOf(name)}`;
      const cure = !vocabulary.names.has(head.text) && inOtherCase(head.text, vocabulary);
      if (cure) throw new ExpressionError('error.unknownNameTry', head.index, { name: head.text, cure });
      if (!variables.includes(name))
        throw new ExpressionError(
          vocabulary.variables.has(head.text) ? 'error.conditionOrder' : 'error.exactName',
          head.index,
          { name },
        );
      const x0 = reader.number(at, `${letter} = `);
      const first = values.get('x0Expr') ?? x0;
      if (Math.abs(x0 - first) > 4 * Number.EPSILON * Math.abs(first))
        throw new ExpressionError('error.boundaryValue', head.index, { letter });
      if (values.has(field))
        throw new ExpressionError('error.nameRepeated', head.index, { name: `${name}(${spell(at)})` });
      values.set('x0Expr', first).set(field, reader.number(value, `${name}(${spell(at)}) = `));
    });
  }
  return values;
}
