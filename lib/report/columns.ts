import type { SolveRun } from '../solver/run';

export interface Column {
  name: string;
  /** NaN marks an empty cell. */
  at: (row: number) => number;
}

/** What the table and the CSV show: x, the variables, then exact_1, error_1, … */
export function columnsOf({ points, exact, prepared }: SolveRun): Column[] {
  return [
    { name: 'x', at: (row) => points.x[row] },
    ...(prepared?.variables ?? []).map((name, i): Column => ({ name, at: (row) => points.y[i][row] })),
    ...(exact ?? []).flatMap((values, i): Column[] => [
      { name: `exact_${i + 1}`, at: (row) => values[row] },
      { name: `error_${i + 1}`, at: (row) => Math.abs(points.y[i][row] - values[row]) },
    ]),
  ];
}
