import { systemOf } from '../codegen/system';
import { valuesOf } from '../solver/automatic/switching';
import type { Run } from './run';

/** The share by which a chord may be steeper or flatter than the slopes at both its ends. */
const SLACK = 1e-3;
/** Shares of the way from the true value to the typed one. Over the smaller, a root is far steeper; a smooth f is not. */
const NUDGES = [1e-12, 1e-6];
const STEEPER = 10;

/**
 * Where ∂f/∂y is infinite a problem may have many solutions: y′ = 3y^(2/3) from 0 has x³ as well as 0. Whether the typed
 * solution of variable i, which differs from `truth` from row `first` to row `last`, is such another one.
 */
export function isOtherBranch(
  { model, spec: { parameters }, points, exact }: Run,
  truth: Float64Array[],
  i: number,
  [first, last]: [number, number],
): boolean {
  if (!exact || first === 0) return false;
  const system = systemOf(model.rightSides);
  const slopeAt = (row: number, own: number): number => {
    const y = Float64Array.from(truth, (column, j) => (j === i ? own : column[row]));
    return valuesOf(system, parameters, { x: points.x[row], y })[i];
  };
  const [value, typed] = [truth[i][last], exact[i][last]];
  const [near, far] = NUDGES.map(
    (share) => Math.abs(slopeAt(last, value + share * (typed - value)) - slopeAt(last, value)) / share,
  );
  const followsSlopes = (row: number): boolean => {
    const chord = (exact[i][row] - exact[i][row - 1]) / (points.x[row] - points.x[row - 1]);
    const slopes = [row - 1, row].map((end) => slopeAt(end, exact[i][end]));
    const slack = SLACK * Math.abs(chord);
    return chord >= Math.min(...slopes) - slack && chord <= Math.max(...slopes) + slack;
  };
  return near > STEEPER * far && followsSlopes(first) && followsSlopes(last);
}
