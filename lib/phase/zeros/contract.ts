import { centreOf, THIN, type Cell } from '../cell';
import { dot, dotOfSizes, orthogonalised } from '../rows';
import { UNBROKEN } from '../surface';
import type { Equations } from './root';

const ROUNDING = 16 * Number.EPSILON;

/** What interval arithmetic can tell of the roots in a cell. */
export interface Contraction {
  /** Every root of the cell lies in this one. */
  cell: Cell;
  hasExactlyOne: boolean;
  /** As a Surface tells it, for the factors together. */
  brokenBy: number;
  mayJump: boolean;
  /** Every factor is a plane here. */
  isLinear: boolean;
  /** Some factor keeps rising or falling, so its zeros are a single arc. */
  isOneArc: boolean;
}

/** Krawczyk's test: a Newton step from the centre, with all that the rates can vary by as its error. Null if no root. */
export function contracted({ factors, pixel }: Equations, cell: Cell): Contraction | null {
  const size = pixel.length;
  const found = {
    cell,
    hasExactlyOne: false,
    brokenBy: UNBROKEN,
    mayJump: false,
    isLinear: true,
    isOneArc: false,
  };
  const radii = pixel.map((unit, j) => (cell.highs[j] - cell.lows[j]) / 2 / unit);
  const rates: number[][] = [];
  const errors: number[] = [];
  for (let i = 0; i < size; i++) {
    const factor = factors[i];
    const { lows, highs } = factor.over(cell);
    if (!(lows[0] <= 0 && highs[0] >= 0)) return null;
    if (factor.brokenBy > found.brokenBy) found.brokenBy = factor.brokenBy;
    found.mayJump ||= factor.mayJump;
    rates[i] = [];
    errors[i] = 0;
    for (let j = 0; j < size; j++) {
      const rate = (rates[i][j] = ((lows[1 + j] + highs[1 + j]) / 2) * pixel[j]);
      const doubt = ((highs[1 + j] - lows[1 + j]) / 2) * pixel[j];
      const steepness = rate < 0 ? -rate : rate;
      errors[i] += (doubt + ROUNDING * steepness) * radii[j];
      found.isLinear &&= doubt <= ROUNDING * steepness;
      found.isOneArc ||= doubt < steepness;
    }
  }
  if (found.brokenBy !== UNBROKEN) return { ...found, isLinear: false, isOneArc: false };

  const centre = centreOf(cell);
  const point = { lows: centre, highs: centre };
  const values: number[] = [];
  for (let i = 0; i < size; i++) {
    const { lows, highs } = factors[i].over(point);
    values[i] = (lows[0] + highs[0]) / 2;
    const distance = values[i] < 0 ? -values[i] : values[i];
    errors[i] += highs[0] - lows[0] + ROUNDING * distance;
    if (distance > dotOfSizes(rates[i], radii) + errors[i]) return null;
  }
  if (!errors.every(Number.isFinite)) return found;

  const { rows, mixes, isRegular, inverse } = orthogonalised(rates);
  for (let i = 1; i < size; i++)
    if (Math.abs(dot(mixes[i], values)) > dotOfSizes(rows[i], radii) + dotOfSizes(mixes[i], errors))
      return null;
  if (!isRegular) return found;

  const lows = cell.lows.slice();
  const highs = cell.highs.slice();
  found.hasExactlyOne = true;
  for (let j = 0; j < size; j++) {
    const middle = centre[j] - dot(inverse[j], values) * pixel[j];
    const radius = (dotOfSizes(inverse[j], errors) + THIN / 4) * pixel[j] + Number.EPSILON * Math.abs(middle);
    if (middle - radius > highs[j] || middle + radius < lows[j]) return null;
    // A side that is thin already cannot shrink again.
    found.hasExactlyOne &&= radii[j] <= THIN || (middle - radius > lows[j] && middle + radius < highs[j]);
    if (middle - radius > lows[j]) lows[j] = middle - radius;
    if (middle + radius < highs[j]) highs[j] = middle + radius;
  }
  found.cell = { lows, highs };
  return found;
}
