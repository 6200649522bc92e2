import { Block } from '../expression/block';
import { addStages, varyingIncrement } from './stages';
import type { System } from './system';
import { DORMAND_PRINCE, DORMAND_PRINCE_QUARTIC } from './tableaux';
import type { Points } from './trajectory';

/**
 * Dormand–Prince's continuous extension is a step's chord plus a bend. Three numbers shape the bend:
 * θ(1−θ)·((1−θ)·start + θ·end + θ(1−θ)·quartic), for θ from 0 to 1.
 */
export const BEND_SIZE = 3;

export function bendAt(bends: Float64Array, offset: number, theta: number): number {
  const rest = 1 - theta;
  return theta * rest * (rest * bends[offset] + theta * bends[offset + 1] + theta * rest * bends[offset + 2]);
}

/** The derivative of `bendAt` with respect to θ. */
export function bendSlopeAt(bends: Float64Array, offset: number, theta: number): number {
  const rest = 1 - theta;
  return (
    rest * (rest - 2 * theta) * bends[offset] +
    theta * (2 * rest - theta) * bends[offset + 1] +
    2 * theta * rest * (rest - theta) * bends[offset + 2]
  );
}

/** Statements that store one variable's bend, given its stage slopes `k` and its `rise` over the step. */
export function storeBend(array: string, offset: string, k: readonly string[], rise: string): string {
  return `
    ${array}[${offset}] = h * ${k[0]} - (${rise});
    ${array}[${offset} + 1] = (${rise}) - h * ${k[k.length - 1]};
    ${array}[${offset} + 2] = ${varyingIncrement(DORMAND_PRINCE_QUARTIC, k)};`;
}

/** Recomputes the bends of steps `run.steps` to `to` − 1, into one array for each variable. */
export type BendLoop = (run: Points & { steps: number }, to: number, bends: Float64Array[]) => void;

export function compileBendLoop(system: System): BendLoop {
  const stages = new Block();
  const k = addStages(stages, system, DORMAND_PRINCE, varyingIncrement);
  return system.compileLoop(
    'to, bends',
    `${system.each((i) => `var bends${i} = bends[${i}];`)}
    ${system.assignSlopes(
      (i) => `var f${i}`,
      'xs[n]',
      (i) => `y${i}`,
    )}
    for (; n < to; n++) {
      var x = xs[n], xNext = xs[n + 1], h = xNext - x, offset = n * ${BEND_SIZE};
      ${stages.source}
      ${system.each((i) => `var z${i} = ys${i}[n + 1]; ${storeBend(`bends${i}`, 'offset', k[i], `z${i} - y${i}`)}`)}
      ${system.each((i) => `y${i} = z${i}; f${i} = ${k[i][k[i].length - 1]};`)}
    }`,
  );
}
