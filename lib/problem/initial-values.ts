import { variablesOf } from './equations';
import { filledLines } from './lines';
import { DEFAULT_Y0, MAX_EQUATIONS, type ProblemInput } from './input';

export type Shelf = [name: string, y0: string][];

interface Line {
  index: number;
  name: string;
  text: string;
  /** Undefined until the line has its `=`. Such a line may be passing through a name: `y` on the way to `y2`. */
  rightSide: string | undefined;
}

const SHELF_SIZE = 4 * MAX_EQUATIONS;

/** The ways to know a line again after an edit, surest first. The last is a name that is retyped in place. */
const LIKENESSES: ((old: Line, line: Line) => boolean)[] = [
  (old, line) => old.text === line.text && old.index === line.index,
  (old, line) => old.text === line.text,
  (old, line) => old.name === line.name && isEquation(old) === isEquation(line),
  (old, line) => isEquation(old) && old.rightSide === line.rightSide && old.index === line.index,
];

const isEquation = (line: Line): boolean => line.rightSide !== undefined;

function linesOf(equations: string[]): Line[] {
  const lines = filledLines(equations);
  return variablesOf(equations).map((name, index) => {
    const { text } = lines[index];
    return { index, name, text, rightSide: text.split(/[=＝]/).at(1) };
  });
}

/** Each line's y0 after an edit: that of the line it was, or else the last one of its name, or else that of the equation it replaced. */
export function followEdit(
  before: Pick<ProblemInput, 'equations' | 'y0Exprs'>,
  shelf: Shelf,
  equations: string[],
): { y0Exprs: string[]; shelf: Shelf } {
  const oldLines = linesOf(before.equations);
  const lines = linesOf(equations);
  const y0Of = ({ index }: Line): string => before.y0Exprs[index] ?? DEFAULT_Y0;

  const unclaimed = new Set(oldLines);
  const claim = (isLike: (old: Line) => boolean): string | undefined => {
    const old = [...unclaimed].find(isLike);
    return old && unclaimed.delete(old) ? y0Of(old) : undefined;
  };
  const kept: (string | undefined)[] = [];
  for (const isLike of LIKENESSES)
    for (const line of lines) kept[line.index] ??= claim((old) => isLike(old, line));

  const byName = new Map(shelf);
  for (const old of [...oldLines.filter((line) => !isEquation(line)), ...oldLines.filter(isEquation)]) {
    if (old.name) byName.set(old.name, y0Of(old));
  }
  const y0Exprs = lines.map(
    (line) =>
      kept[line.index] ??
      byName.get(line.name) ??
      claim((old) => old.index === line.index && isEquation(old) && isEquation(line)) ??
      DEFAULT_Y0,
  );

  for (const { name } of lines) byName.delete(name);
  return { y0Exprs, shelf: [...byName].filter(([, y0]) => y0 !== DEFAULT_Y0).slice(-SHELF_SIZE) };
}
