/** A range of each variable. */
export interface Cell {
  lows: number[];
  highs: number[];
}

/** A cell to search, and how much of each variable a pixel is. All lengths without a unit are in pixels. */
export interface Region extends Cell {
  pixel: number[];
}

/** Nothing narrower is divided. */
export const THIN = 1e-6;
/** A cell this small is as good as a point in the picture. */
export const SPECK = 2;
/** Keeps cuts off round values, where poles and zeros like to lie. */
const CUT = 0.4937;

export function cellAround(point: readonly number[], radii: readonly number[]): Cell {
  return { lows: point.map((at, i) => at - radii[i]), highs: point.map((at, i) => at + radii[i]) };
}

export function centreOf({ lows, highs }: Cell): number[] {
  return lows.map((low, i) => low / 2 + highs[i] / 2);
}

export function radiiOf({ lows, highs }: Cell): number[] {
  return lows.map((low, i) => (highs[i] - low) / 2);
}

export function holds({ lows, highs }: Cell, point: readonly number[]): boolean {
  return point.every((at, i) => at >= lows[i] && at <= highs[i]);
}

export function overlaps(a: Cell, b: Cell): boolean {
  return a.lows.every((low, i) => !(low > b.highs[i] || a.highs[i] < b.lows[i]));
}

export function hullOf(a: Cell, b: Cell): Cell {
  return {
    lows: a.lows.map((low, i) => Math.min(low, b.lows[i])),
    highs: a.highs.map((high, i) => Math.max(high, b.highs[i])),
  };
}

/** A side's length; 0 if it has too few doubles on it to be cut. */
export function sideOf({ lows, highs }: Cell, axis: number, pixel: readonly number[]): number {
  const low = lows[axis];
  const length = highs[axis] - low;
  return length > 2e-15 * (low < 0 ? -low : low) ? length / pixel[axis] : 0;
}

export function halvesOf({ lows, highs }: Cell, axis: number): [Cell, Cell] {
  const below = highs.slice();
  const above = lows.slice();
  below[axis] = above[axis] = (1 - CUT) * lows[axis] + CUT * highs[axis];
  return [
    { lows, highs: below },
    { lows: above, highs },
  ];
}

export function pixelsApart(a: readonly number[], b: readonly number[], pixel: readonly number[]): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += ((a[i] - b[i]) / pixel[i]) ** 2;
  return Math.sqrt(sum);
}
