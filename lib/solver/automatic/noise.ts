import { enclosureOf } from '../../codegen/slopes';
import type { System } from '../../codegen/system';
import { boxOf, type Box } from '../../expression/interval';
import { jacobianAt } from './jacobian';
import type { Point } from './points';
import type { Phase } from './regime';

const { EPSILON } = Number;
/** A variable whose noise is above this share of it passes that noise on to those that depend on it. */
const NOISY_SHARE = 1e-9;

const box = boxOf(10);

/** The range of each tree at a point, given the rounding of x, of y and of every operation. The doubts widen them further. */
export function rangesAt(
  system: System,
  parameters: number[],
  { x, y }: Point,
  doubts?: ArrayLike<number>,
  xDoubt = 0,
): Box {
  for (let at = 0; at <= y.length; at++) {
    const value = at === 0 ? x : y[at - 1];
    const doubt = EPSILON * (value < 0 ? -value : value) + (at === 0 ? xDoubt : doubts ? doubts[at - 1] : 0);
    box.lows[at] = value - doubt;
    box.highs[at] = value + doubt;
  }
  return enclosureOf(system).over(box, parameters, EPSILON);
}

/**
 * How far rounding can move each variable over `length` of x. With `isDamped`, a variable that is pulled back at a
 * fast rate gathers noise only for as long as it remembers it.
 */
export function noiseOver(
  { regime, parameters }: Phase,
  point: Point,
  length: number,
  isDamped: boolean,
): number[] {
  const { system } = regime;
  const jacobian = isDamped ? jacobianAt(system, parameters, point) : null;
  const noise = system.map(() => 0);
  const doubts = system.map(() => 0);
  for (let spreads = true; spreads;) {
    const { lows, highs } = rangesAt(system, parameters, point, doubts);
    spreads = false;
    for (let i = 0; i < noise.length; i++) {
      if (doubts[i] > 0) continue;
      const gathered =
        ((highs[i] - lows[i]) * length) / (1 + (jacobian ? length * Math.abs(jacobian[i][i]) || 0 : 0));
      if (gathered < Infinity) noise[i] = gathered;
      const size = Math.abs(point.y[i]) + length * Math.abs(lows[i] + highs[i]);
      if (noise[i] > NOISY_SHARE * size) {
        doubts[i] = noise[i];
        spreads = true;
      }
    }
  }
  return noise;
}
