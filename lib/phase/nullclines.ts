import type { Strokes } from '../plot/curves/pen';
import type { Samples } from './samples';

const MAX_HALVINGS = 16;
/** Halving a bracket round a root shrinks the values at its ends. Round a pole or a jump it does not. */
const SHRUNK = 0.75;

/** Where one right side is 0, by marching squares. */
export function nullcline({ flow, xs, ys, us, vs, slopes }: Samples, component: number): Strokes {
  const values = slopes[component];
  const columns = xs.length;
  const point = new Float64Array(2);
  const out = new Float64Array(2);

  /** The share of the way from one sample to the next at which the root lies, or NaN if the sign change is no root. */
  function rootBetween(column: number, row: number, toColumn: number, toRow: number): number {
    let atLow = values[row * columns + column];
    let atHigh = values[toRow * columns + toColumn];
    const spread = Math.abs(atHigh - atLow);
    for (
      let low = 0, length = 1 / 2, halving = 0;
      halving < MAX_HALVINGS && spread < Infinity;
      halving++, length /= 2
    ) {
      point[0] = us[column] + (low + length) * (us[toColumn] - us[column]);
      point[1] = vs[row] + (low + length) * (vs[toRow] - vs[row]);
      flow.slopes(0, point, out);
      const value = out[component];
      if (value * 0 !== 0) break;
      if (value > 0 === atLow > 0) {
        atLow = value;
        low += length;
      } else {
        atHigh = value;
      }
      if (Math.abs(atHigh - atLow) < SHRUNK * spread) return low + (length * atLow) / (atLow - atHigh);
    }
    return NaN;
  }

  // The roots on each cell's edges, as x, y, x, y, … Neighbouring cells share them, so their segments meet.
  const cells = new Map<number, number[]>();
  function addRoot(cell: number, x: number, y: number): void {
    const roots = cells.get(cell);
    if (roots) roots.push(x, y);
    else cells.set(cell, [x, y]);
  }

  for (let row = 0, rows = ys.length; row < rows; row++) {
    for (let column = 0, at = row * columns; column < columns; column++, at++) {
      const isPositive = values[at] > 0;
      if (column + 1 < columns && isPositive !== values[at + 1] > 0) {
        const x = xs[column] + rootBetween(column, row, column + 1, row) * (xs[column + 1] - xs[column]);
        if (!Number.isNaN(x)) {
          addRoot(at - columns, x, ys[row]);
          addRoot(at, x, ys[row]);
        }
      }
      if (row + 1 < rows && isPositive !== values[at + columns] > 0) {
        const y = ys[row] + rootBetween(column, row, column, row + 1) * (ys[row + 1] - ys[row]);
        if (!Number.isNaN(y)) {
          addRoot(at - 1, xs[column], y);
          addRoot(at, xs[column], y);
        }
      }
    }
  }

  const strokes: Strokes = [];
  cells.forEach((roots) => {
    if (roots.length === 4) strokes.push(roots);
    // Four roots come as top, left, right, bottom. The nullcline crosses itself here, as u·(1 − v) = 0 does.
    if (roots.length === 8) strokes.push([roots[0], roots[1], roots[6], roots[7]], roots.slice(2, 6));
  });
  return strokes;
}
