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

/** An eighth of a bound on the bend's second derivative: a share s of the step strays from its chord by at most s² times this. */
export function bendReach(bends: Float64Array, offset: number): number {
  const atStart = bends[offset + 1] - 2 * bends[offset];
  const atEnd = bends[offset] - 2 * bends[offset + 1];
  const quartic = bends[offset + 2];
  // Comparisons, because calls to Math cost Hermes more than all the rest.
  const first = atStart < 0 ? -atStart : atStart;
  const second = atEnd < 0 ? -atEnd : atEnd;
  return ((first > second ? first : second) + (quartic < 0 ? -quartic : quartic)) / 4;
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
