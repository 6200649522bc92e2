import { literal } from '../../codegen/block';
import { compiledSlopes } from '../../codegen/slopes';
import { perSystem, type System } from '../../codegen/system';
import { jacobianOf } from '../../expression/derivative';
import type { Tree } from '../../expression/tree';
import { valuesOf, type Point } from './points';
import { systemFrom } from './regime';
import type { SparseMatrix } from './sparse-solve';

/** A System's Jacobian, with ∂f/∂x as a last column. */
interface Layout {
  rows: Tree[][];
  /** The place of each entry among the varying ones; −1 for a number. */
  places: number[][];
  /** The entries that are not plain numbers, and the System that computes them. */
  varying: Tree[];
  system: System;
}

const layoutOf = perSystem(({ trees }): Layout => {
  const { byY, byX } = jacobianOf(trees);
  const rows = byY.map((row, i) => [...row, byX[i]]);
  const varying = [...new Set(rows.flat().filter(({ kind }) => kind !== 'number'))];
  const places = rows.map((row) => row.map((entry) => varying.indexOf(entry)));
  return { rows, places, varying, system: systemFrom(varying) };
});

/** ∂f/∂y at a point, row by row. */
export function jacobianAt(system: System, parameters: number[], point: Point): number[][] {
  const layout = layoutOf(system);
  const values = valuesOf(layout.system, parameters, point);
  return layout.rows.map((row, i) => {
    const entries: number[] = [];
    for (let j = 0; j < system.size; j++) {
      const entry = row[j];
      entries.push(entry.kind === 'number' ? entry.value : values[layout.places[i][j]]);
    }
    return entries;
  });
}

/** What generated code needs in order to call the Jacobian. It is compiled apart, so that its size is paid for once. */
export interface JacobianCall {
  evaluate: (x: number, y: Float64Array, out: Float64Array) => void;
  point: Float64Array;
  entries: Float64Array;
}

export function jacobianCall(system: System, parameters: number[]): JacobianCall {
  const layout = layoutOf(system);
  return {
    evaluate: compiledSlopes(layout.system)(parameters),
    point: new Float64Array(system.size),
    entries: new Float64Array(layout.varying.length),
  };
}

/** Source that reads x, y0… and the JacobianCall `jacobian`, and the entries that it writes. One that is not finite counts as 0. */
export function jacobianSource(system: System): { source: string; entries: SparseMatrix } {
  const { rows, varying } = layoutOf(system);
  const read = (_: Tree, k: number): string => `var j${k}; if ((j${k} = entries[${k}]) * 0 !== 0) j${k} = 0;`;
  const source = `var point = jacobian.point, entries = jacobian.entries;
    ${system.each((i) => `point[${i}] = y${i};`)}
    jacobian.evaluate(x, point, entries);
    ${varying.map(read).join('\n')}`;
  const codeOf = (entry: Tree): string | null =>
    entry.kind !== 'number' ? `j${varying.indexOf(entry)}` : entry.value === 0 ? null : literal(entry.value);
  return { source: varying.length > 0 ? source : '', entries: rows.map((row) => row.map(codeOf)) };
}
