/**
 * Between two points an adaptive method's solution is their chord plus a bend. Three numbers shape the bend:
 * θ(1−θ)·((1−θ)·start + θ·end + θ(1−θ)·quartic), for θ from 0 to 1.
 */
export const BEND_SIZE = 3;

export function bendOf(start: number, end: number, quartic: number, theta: number): number {
  const rest = 1 - theta;
  return theta * rest * (rest * start + theta * end + theta * rest * quartic);
}

export function bendAt(bends: Float64Array, offset: number, theta: number): number {
  return bendOf(bends[offset], bends[offset + 1], bends[offset + 2], theta);
}

/** A column's value a share θ of the way through a step: on the chord, or with `bends` on the method's curve. */
export function valueInStep(
  values: Float64Array,
  bends: Float64Array | null,
  step: number,
  theta: number,
): number {
  const from = values[step];
  const chord = from + theta * (values[step + 1] - from);
  const at = step * BEND_SIZE;
  return bends ? chord + bendOf(bends[at], bends[at + 1], bends[at + 2], theta) : chord;
}

/** An eighth of a bound on the bend's second derivative: a share s of the step strays from its chord by at most s² times this. */
export function bendReach(bends: Float64Array, offset: number): number {
  const start = bends[offset];
  const end = bends[offset + 1];
  const quartic = bends[offset + 2];
  const atStart = end - 2 * start;
  const atEnd = start - 2 * end;
  // Comparisons, because calls to Math cost Hermes more than all the rest.
  const first = atStart < 0 ? -atStart : atStart;
  const second = atEnd < 0 ? -atEnd : atEnd;
  return ((first > second ? first : second) + (quartic < 0 ? -quartic : quartic)) / 4;
}

/** The code of a bend's three numbers. */
export type BendSource = [start: string, end: string, quartic: string];

/** Source that stores a bend in `column`. It reads `at`, `at1` and `at2`, which `BEND_PLACES` writes for step n. */
export function storeBend(column: string, [start, end, quartic]: BendSource): string {
  return `${column}[at] = ${start}; ${column}[at1] = ${end}; ${column}[at2] = ${quartic};`;
}

export const BEND_PLACES = `var at = n * ${BEND_SIZE}, at1 = at + 1, at2 = at + 2;`;
