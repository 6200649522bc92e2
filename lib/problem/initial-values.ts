import { derivativeName } from '../expression/tokens';
import { defaultY0, MAX_EQUATIONS, type ProblemInput } from './input';
import { filledLines, type Line } from './lines';
import { keptOutlineOf } from './outline';
import { textOf } from './statements';

export type Shelf = [name: string, y0: string][];

/** A variable, with the equation that declares it. */
interface Slot {
  index: number;
  name: string;
  /** Which derivative it is of the equation's own variable. */
  order: number;
  text: string;
  /** Undefined until the equation has its `=`. It may then be passing through a name: `y'` on the way to `y2'`. */
  rightSide: string | undefined;
}

const SHELF_SIZE = 4 * MAX_EQUATIONS;

/** The ways to know a variable again after an edit, surest first. The last is a name that is retyped in place. */
const LIKENESSES: ((old: Slot, slot: Slot) => boolean)[] = [
  (old, slot) => old.text === slot.text && old.index === slot.index,
  (old, slot) => old.text === slot.text,
  (old, slot) => old.name === slot.name && isWhole(old) === isWhole(slot),
  (old, slot) => isWhole(old) && old.rightSide === slot.rightSide && old.index === slot.index,
];

const isWhole = (slot: Slot): boolean => slot.rightSide !== undefined;

function slotsOf(equations: string[]): Slot[] {
  return keptOutlineOf(equations)
    .equations.flatMap(({ name, order: count, statement }) => {
      const text = textOf(statement).trimEnd();
      const rightSide = text.split('=').at(1);
      return Array.from({ length: count }, (_, order) => ({
        name: derivativeName(name, order),
        order,
        text,
        rightSide,
      }));
    })
    .map((slot, index) => ({ ...slot, index }));
}

/** Each variable's y0 after an edit: that of the one it was, or else the last one of its name, or else that of the one it replaced. */
export function followEdit(
  before: Pick<ProblemInput, 'equations' | 'y0Exprs'>,
  shelf: Shelf,
  equations: string[],
): { y0Exprs: string[]; shelf: Shelf } {
  const oldSlots = slotsOf(before.equations);
  const slots = slotsOf(equations);
  const y0Of = ({ index, name }: Slot): string => before.y0Exprs[index] ?? defaultY0(name);

  const unclaimed = new Set(oldSlots);
  const claim = (slot: Slot, isLike: (old: Slot, slot: Slot) => boolean): string | undefined => {
    const old = [...unclaimed].find((candidate) => candidate.order === slot.order && isLike(candidate, slot));
    return old && unclaimed.delete(old) ? y0Of(old) : undefined;
  };
  const kept: (string | undefined)[] = [];
  for (const isLike of LIKENESSES) for (const slot of slots) kept[slot.index] ??= claim(slot, isLike);

  const byName = new Map(shelf);
  for (const old of [...oldSlots.filter((slot) => !isWhole(slot)), ...oldSlots.filter(isWhole)]) {
    if (old.name) byName.set(old.name, y0Of(old));
  }
  const y0Exprs = slots.map(
    (slot) =>
      kept[slot.index] ??
      byName.get(slot.name) ??
      claim(slot, (old) => old.index === slot.index && isWhole(old) && isWhole(slot)) ??
      defaultY0(slot.name),
  );

  for (const { name } of slots) byName.delete(name);
  return { y0Exprs, shelf: [...byName].filter(([name, y0]) => y0 !== defaultY0(name)).slice(-SHELF_SIZE) };
}

/**
 * Format 1 holds a y0 for each line. In a text that was stored with errors, a line may now be a constant or of higher
 * order. Such an input is known by its list of variables, or else by the number of its values.
 */
export function y0ByVariable(
  stored: Pick<ProblemInput, 'equations' | 'y0Exprs'> & { variables?: string[] },
): { y0Exprs: string[]; shelf: Shelf } {
  const { variables, equations, statements } = keptOutlineOf(stored.equations);
  const lines = filledLines(stored.equations).slice(0, MAX_EQUATIONS);
  const isCurrent =
    stored.y0Exprs.length === variables.length && `${stored.variables ?? variables}` === `${variables}`;
  if (isCurrent || stored.y0Exprs.length !== lines.length) return { y0Exprs: stored.y0Exprs, shelf: [] };

  const byLine = new Map(lines.map(({ number }, i) => [number, stored.y0Exprs[i]]));
  const take = ({ number }: Line): string | undefined => {
    const y0 = byLine.get(number);
    byLine.delete(number);
    return y0;
  };
  const y0Exprs = variables.map((name) => {
    const equation = equations.find(
      (candidate) => candidate.name === name && byLine.has(candidate.statement.line.number),
    );
    return (equation && take(equation.statement.line)) ?? defaultY0(name);
  });
  const shelf = statements.flatMap(({ line, tokens: [{ text }] }): Shelf => {
    const y0 = take(line);
    return y0 === undefined || y0 === defaultY0(text) ? [] : [[text, y0]];
  });
  return { y0Exprs, shelf };
}
