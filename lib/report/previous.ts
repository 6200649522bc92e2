import type { Run } from '../analysis/run';
import { share } from '../expression/share';
import { valuesAt } from '../solver/trajectory';

/** What the header says of a run. It holds no points, so keeping it costs nothing. */
export interface RunSummary extends Pick<
  Run,
  'model' | 'spec' | 'exactTrees' | 'stopX' | 'maxError' | 'endError'
> {
  lastY: number[];
}

export function summaryOf({
  model,
  spec,
  exactTrees,
  stopX,
  maxError,
  endError,
  points,
  stepsTaken,
}: Run): RunSummary {
  return { model, spec, exactTrees, stopX, maxError, endError, lastY: valuesAt(points, stepsTaken) };
}

function problemKey({ model, exactTrees, spec: { x0, xEnd, y0, parameters } }: Run): string {
  const { key } = share([...model.rightSides, ...(exactTrees ?? [])]);
  return [key, model.variables, x0, xEnd, y0, parameters].join(';');
}

const methodKey = ({ spec: { method, h, rtol, atol, hMin } }: Run): string =>
  [method, h, rtol, atol, hMin].join();

/** The earlier run to set beside `run`: the last one of the same problem with another method or step. */
export function summaryToCompare(run: Run, last: Run, beforeLast: RunSummary | null): RunSummary | null {
  if (problemKey(last) !== problemKey(run)) return null;
  return methodKey(last) === methodKey(run) ? beforeLast : summaryOf(last);
}
