import type { System } from '../../codegen/system';
import { ONE, ZERO } from '../../expression/build';
import { ratesOf } from '../../expression/derivative';
import type { Tree } from '../../expression/tree';
import { valuesOf, type Crossing } from './points';
import { systemFrom } from './regime';

const gradients = new WeakMap<Tree, System>();

/**
 * Moves y across the last rounding error onto tree = level, so that a block at rest has a speed of exactly 0. It stays
 * if that is too far, as it is when x·y changes sign with x.
 */
export function project(point: Crossing, tree: Tree, level: number, parameters: number[]): void {
  const { y, leeway } = point;
  const partial = (j: number): Tree => ratesOf([tree], ZERO, (index) => (index === j ? ONE : ZERO))[0];
  const system = gradients.get(tree) ?? systemFrom([...Array.from(y, (_, j) => partial(j)), tree]);
  gradients.set(tree, system);
  const values = valuesOf(system, parameters, point);
  const length = Math.hypot(...values.subarray(0, y.length));
  const distance = (values[y.length] - level) / length;
  const reach = leeway.reduce((sum, allowed, j) => sum + allowed * Math.abs(values[j] / length), 0);
  if (!(Math.abs(distance) <= reach)) return;
  y.forEach((value, j) => {
    const moved = value - (distance * values[j]) / length;
    // What is left of a variable that goes to 0 is rounding, and would be followed as if it were a value.
    y[j] = Math.abs(moved) <= 4 * Number.EPSILON * Math.abs(value) ? 0 : moved;
  });
}
