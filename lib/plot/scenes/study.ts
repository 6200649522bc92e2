import type { Prepared } from '../../problem/prepare';
import type { Solution } from '../../solver/run';

/** A model, and the runs of it that are shown together. The first view, marks and cursor follow the first run. */
export interface Study {
  model: Pick<Prepared, 'variables' | 'rightSides'>;
  runs: [Solution, ...Solution[]];
}

export function studyOf(run: Solution): Study {
  return { model: run.prepared, runs: [run] };
}
