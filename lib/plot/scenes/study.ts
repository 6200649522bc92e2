import type { Check } from '../../analysis/check';
import type { Run } from '../../analysis/run';
import type { Model } from '../../expression/model';

/** A model, and the runs of it that are shown together. The first view, marks and cursor follow the first run. */
export interface Study {
  model: Model;
  runs: [Run, ...Run[]];
  /** One for each run; null until it is checked. */
  checks: (Check | null)[];
  /** The first run as it was before a value was last varied. */
  ghost: Run | null;
  /** A slider is moving, and the runs are rough. */
  isDraft: boolean;
}

export function studyOf(run: Run, check: Check | null = null): Study {
  return { model: run.model, runs: [run], checks: [check], ghost: null, isDraft: false };
}
