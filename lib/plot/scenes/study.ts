import type { Model } from '../../expression/model';
import type { Run } from '../../analysis/run';

/** A model, and the runs of it that are shown together. The first view, marks and cursor follow the first run. */
export interface Study {
  model: Model;
  runs: [Run, ...Run[]];
}

export function studyOf(run: Run): Study {
  return { model: run.model, runs: [run] };
}
