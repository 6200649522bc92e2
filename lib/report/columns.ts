import type { Refusal, Run } from '../analysis/run';

export interface Column {
  name: string;
  /** NaN marks an empty cell. */
  at: (row: number) => number;
}

/** What the table and the CSV show: x, the variables, then exact_1, error_1, … */
export function columnsOf(run: Run | Refusal): Column[] {
  const column = (name: string, values: Float64Array): Column => ({ name, at: (row) => values[row] });
  const x = column(run.status === 'error' ? 'x' : run.model.independent, run.points.x);
  if (run.status === 'error') return [x];
  const { model, points, exact, exactErrors } = run;
  return [
    x,
    ...model.variables.map((name, i) => column(name, points.y[i])),
    ...(exactErrors ?? []).flatMap((errors, i) =>
      exact ? [column(`exact_${i + 1}`, exact[i]), column(`error_${i + 1}`, errors)] : [],
    ),
  ];
}
