import { ExpressionError } from '../expression/error';
import type { Token } from '../expression/tokens';

const UNITS =
  /^(?:[kmcμn]?(?:g|m|s|N|F|H|V|A|Ω|J|W|L|Hz|Pa)|K|C|mol|rad|deg|ft|lb|ohms?|sec|min|hr|(?:hour|day|year)s?)$/;

/** Whether a value is a number before what may be its unit, as in `2 L` or `0.1 /day`. */
function unitOf([first, second, third]: readonly Token[]): Token | undefined {
  if (first.kind !== 'number') return undefined;
  const unit = second.kind === '/' && second.gap === 'space' && third.gap !== 'space' ? third : second;
  return unit.kind === 'name' && UNITS.test(unit.text) ? unit : undefined;
}

/**
 * Refuses a unit, since in `m = 2 kg` k and g may well be constants. Returns whether a product of the problem's own
 * names looks like one, as `0.99 N` does. Beside a mass m or a voltage V, `2 m` and `12 V` are too likely to be units for that.
 */
export function checkUnit(value: readonly Token[], names: ReadonlySet<string>): boolean {
  const unit = unitOf(value);
  if (!unit) return false;
  const { text, index } = unit;
  const next = value[value.indexOf(unit) + 1];
  const isLast = next.kind === 'end' || next.kind === '/' || next.kind === '^';
  const isApart = value[1].gap === 'space';
  const isUnit = names.has(text)
    ? (text === 'm' || text === 'V') && isApart && isLast
    : (isApart || text === 'kg') && (isLast || !/^(sec|min)$/.test(text));
  if (isUnit) throw new ExpressionError('error.unit', index, { name: value[1] === unit ? text : `/${text}` });
  return true;
}
