import { systemOf } from '../codegen/system';
import { valuesOf } from '../solver/automatic/points';
import type { Run } from './run';

/** The share by which a chord may be steeper or flatter than the slopes at both its ends. */
const SLACK = 1e-3;

/** Whether the typed solution of variable i obeys its equation over the step up to `row`, with the others as in `truth`. */
export function followsSlopes(
  { model, spec: { parameters }, points, exact }: Run,
  truth: Float64Array[],
  i: number,
  row: number,
): boolean {
  if (!exact || row === 0) return false;
  const slopes = [row - 1, row].map((end) => {
    const y = Float64Array.from(truth, (column, j) => (j === i ? exact[i] : column)[end]);
    return valuesOf(systemOf(model.rightSides), parameters, { x: points.x[end], y })[i];
  });
  const chord = (exact[i][row] - exact[i][row - 1]) / (points.x[row] - points.x[row - 1]);
  const slack = SLACK * Math.abs(chord);
  return chord >= Math.min(...slopes) - slack && chord <= Math.max(...slopes) + slack;
}
