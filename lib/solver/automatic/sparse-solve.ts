import type { Block } from '../../codegen/block';

/** The names or code of a matrix's entries; null where one is always 0. */
export type SparseMatrix = (string | null)[][];

export interface Factors {
  /** The names of the pivots' inverses. */
  inversePivots: string[];
  /** Adds the substitutions for a right side to the block, and returns the names of the solution. */
  solve: (right: string[]) => string[];
}

/**
 * Adds an LU factorisation to `block`, leaving out all that is known to be 0. Pivots stay on the diagonal, where the
 * 1/h of a short enough step dominates; a step that a poor one has spoilt fails its error test like any other.
 */
export function factorise(block: Block, matrix: SparseMatrix): Factors {
  const m = matrix.map((row) => [...row]);
  const left = m.map((_, i) => i);
  const order: number[] = [];
  const inversePivots: string[] = [];
  const fill = (p: number): number =>
    (left.filter((j) => m[p][j]).length - 1) * (left.filter((i) => m[i][p]).length - 1);

  while (left.length > 0) {
    const p = left.reduce((best, next) => (fill(next) < fill(best) ? next : best));
    left.splice(left.indexOf(p), 1);
    order.push(p);
    inversePivots[p] = block.hold(`1 / (${m[p][p]})`);
    for (const j of left) m[p][j] &&= block.hold(`(${m[p][j]}) * ${inversePivots[p]}`);
    for (const i of left) {
      const factor = (m[i][p] &&= block.hold(`${m[i][p]}`));
      for (const j of left) if (factor && m[p][j]) m[i][j] = `${m[i][j] ?? 0} - ${factor} * ${m[p][j]}`;
    }
  }

  const less = (i: number, columns: number[], known: string[]): string =>
    columns.map((j) => (m[i][j] ? ` - ${m[i][j]} * ${known[j]}` : '')).join('');
  return {
    inversePivots,
    solve(right) {
      const values: string[] = [];
      order.forEach(
        (i, at) =>
          (values[i] = block.hold(
            `(${right[i]}${less(i, order.slice(0, at), values)}) * ${inversePivots[i]}`,
          )),
      );
      order.reduceRight(
        (_, i, at) => (values[i] = block.hold(values[i] + less(i, order.slice(at + 1), values))),
        '',
      );
      return values;
    },
  };
}
