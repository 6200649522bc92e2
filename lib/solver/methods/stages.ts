import { literal, type Block } from '../../codegen/block';
import type { System } from '../../codegen/system';
import type { Tableau } from './tableaux';

/** Writes h·Σ weights[j]·terms[j]. */
export type Increment = (weights: readonly number[], terms: readonly string[]) => string;

/** Writes Σ weights[j]·terms[j]. */
export function weightedSum(weights: readonly number[], terms: readonly string[], name = literal): string {
  // Terms of equal weight share one multiplication.
  const distinct = weights.filter((weight, j) => weight !== 0 && weights.indexOf(weight) === j);
  return distinct
    .map((weight) => {
      const [factor, sum] = [name(weight), terms.filter((_, j) => weights[j] === weight).join(' + ')];
      return factor === '1' ? `(${sum})` : `${factor} * (${sum})`;
    })
    .join(' + ');
}

/** For an h that changes from step to step. */
export const varyingIncrement: Increment = (weights, terms) => `h * (${weightedSum(weights, terms)})`;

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

/** The x of a stage. x + h can round past the grid point, and so past the end of the equation's domain. */
export function stageX(c: number): string {
  return c === 1 ? 'xNext' : `x + ${literal(c)} * h`;
}

export interface Stages {
  /** For each variable, the names of its slope at every stage. */
  k: string[][];
  /** The code of a variable at a stage. */
  valueAt: (stage: number, i: number) => string;
}

/** Adds a step's stages to `block`. They read x, xNext, h, y0… and the first slopes f0… Stages from `named` on name their values. */
export function addStages(
  block: Block,
  system: System,
  { a, c }: Tableau,
  increment: Increment,
  named = c.length,
): Stages {
  const k = system.map((i) => [`f${i}`]);
  const valueAt = (stage: number, i: number): string => {
    const value = `y${i} + ${increment(a[stage], k[i])}`;
    return stage >= named ? block.hold(value) : value;
  };
  for (let stage = 1; stage < c.length; stage++) {
    const slopes = system.slopes(block, { x: () => stageX(c[stage]), y: (i) => valueAt(stage, i) });
    slopes.forEach((slope, i) => k[i].push(block.hold(slope)));
  }
  return { k, valueAt };
}
