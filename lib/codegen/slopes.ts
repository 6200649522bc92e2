import { Enclosure } from '../expression/interval';
import type { Tree } from '../expression/tree';
import { perSystem, systemOf } from './system';

/** Writes each tree's value at (x, y) into `out`. */
export type Slopes = (x: number, y: Float64Array, out: Float64Array) => void;

export const compiledSlopes = perSystem((system) =>
  system.compile<Slopes>(
    'x, y, out',
    system.assignSlopes(
      (i) => `out[${i}]`,
      'x',
      (i) => `y[${i}]`,
    ),
  ),
);

export const enclosureOf = perSystem(({ shared }) => new Enclosure(shared));

export function slopesOf(trees: readonly Tree[], parameters: ArrayLike<number> = []): Slopes {
  return compiledSlopes(systemOf(trees))(parameters);
}
