import { compiledSlopes } from '../../codegen/slopes';
import type { System } from '../../codegen/system';
import { BEND_SIZE, valueInStep } from '../bend';
import { rowAtOrBefore, type Trajectory } from '../trajectory';

/** A Trajectory that keeps its bends. */
export type Path = Trajectory & { bends: Float64Array[] };

export interface Point {
  x: number;
  y: Float64Array;
}

/** A point just past a guard. Each variable may be moved by its leeway, which is within its errors. */
export interface Crossing extends Point {
  leeway: Float64Array;
  /** A point just short of the guard. */
  before: Point;
}

/** As a share of the step. */
const BEFORE = 1e-9;

export function valuesOf(system: System, parameters: number[], { x, y }: Point): Float64Array {
  const out = new Float64Array(system.size);
  compiledSlopes(system)(parameters)(x, y, out);
  return out;
}

export function pointAtRow(path: Trajectory, row: number): Point {
  const y = new Float64Array(path.y.length);
  for (let i = 0; i < y.length; i++) y[i] = path.y[i][row];
  return { x: path.x[row], y };
}

/** Variable i, a share θ of the way through a step. */
export function valueIn({ y, bends }: Path, i: number, step: number, theta: number): number {
  return valueInStep(y[i], bends[i], step, theta);
}

export function pointIn(path: Path, step: number, x: number): Point {
  if (x === path.x[step + 1]) return pointAtRow(path, step + 1);
  const theta = (x - path.x[step]) / (path.x[step + 1] - path.x[step]);
  const y = new Float64Array(path.y.length);
  for (let i = 0; i < y.length; i++) y[i] = valueIn(path, i, step, theta);
  return { x, y };
}

/** The leeway is the share `error` of each value and its rise, and what it rises by in the share `blur` of the step. */
export function crossingIn(path: Path, step: number, x: number, error: number, blur: number): Crossing {
  const { y } = pointIn(path, step, x);
  const leeway = y.map(
    (value, i) => error * Math.abs(value) + (error + blur) * Math.abs(path.y[i][step + 1] - path.y[i][step]),
  );
  const before = pointIn(
    path,
    step,
    x - Math.min(BEFORE + 1e3 * blur, 0.1) * (path.x[step + 1] - path.x[step]),
  );
  return { x, y, leeway, before };
}

export function pointAt(path: Path, x: number): Point {
  const row = rowAtOrBefore(path.x, x, path.steps);
  return row === path.steps || x === path.x[row] ? pointAtRow(path, row) : pointIn(path, row, x);
}

export function setRow(path: Trajectory, row: number, { x, y }: Point): void {
  path.x[row] = x;
  for (let i = 0; i < y.length; i++) path.y[i][row] = y[i];
}

/** Ends the path at `point` within a step, on the same quartic. */
export function cutAt(path: Path, step: number, point: Point): void {
  const s = (point.x - path.x[step]) / (path.x[step + 1] - path.x[step]);
  const at = step * BEND_SIZE;
  for (const bend of path.bends) {
    // The bend's coefficients of θ², θ³ and θ⁴, each scaled by its power of s.
    const [start, end, quartic] = [bend[at], bend[at + 1], bend[at + 2]];
    const second = (end - 2 * start + quartic) * s ** 2;
    const third = (start - end - 2 * quartic) * s ** 3;
    const fourth = quartic * s ** 4;
    bend[at] = -second - third - fourth;
    bend[at + 1] = -second - 2 * third - 3 * fourth;
    bend[at + 2] = fourth;
  }
  setRow(path, (path.steps = step + 1), point);
}
