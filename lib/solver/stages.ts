import { literal, type Block } from '../expression/block';
import type { System } from './system';
import type { Tableau } from './tableaux';

/** Writes h·Σ weights[j]·terms[j]. */
export type Increment = (weights: readonly number[], terms: readonly string[]) => string;

function weightedSum(
  weights: readonly number[],
  terms: readonly string[],
  name: (weight: number) => string,
): string {
  // Terms of equal weight share one multiplication.
  const distinct = weights.filter((weight, j) => weight !== 0 && weights.indexOf(weight) === j);
  return distinct
    .map((weight) => `${name(weight)} * (${terms.filter((_, j) => weights[j] === weight).join(' + ')})`)
    .join(' + ');
}

/** For an h that changes from step to step. */
export const varyingIncrement: Increment = (weights, terms) =>
  `h * (${weightedSum(weights, terms, literal)})`;

/** For a constant h: `declarations`, put before the loop, multiplies each weight by h once. */
export function hoistedIncrement(): { increment: Increment; declarations: () => string } {
  const used: number[] = [];
  const name = (weight: number): string =>
    `hw${used.includes(weight) ? used.indexOf(weight) : used.push(weight) - 1}`;
  return {
    increment: (weights, terms) => `(${weightedSum(weights, terms, name)})`,
    declarations: () => used.map((weight, j) => `var hw${j} = h * ${literal(weight)};`).join('\n'),
  };
}

/**
 * Adds a step's stages to `block`, given x, xNext, h, y0… and the first slopes f0….
 * Returns, for each variable, the names of its slope at every stage.
 */
export function addStages(block: Block, system: System, { a, c }: Tableau, increment: Increment): string[][] {
  const k = system.map((i) => [`f${i}`]);
  for (let stage = 1; stage < c.length; stage++) {
    const slopes = system.slopes(block, {
      // x + h can round past the grid point, and so past the end of the equation's domain.
      x: () => (c[stage] === 1 ? 'xNext' : `x + ${literal(c[stage])} * h`),
      y: (i) => `y${i} + ${increment(a[stage], k[i])}`,
    });
    slopes.forEach((slope, i) => k[i].push(block.hold(slope)));
  }
  return k;
}
