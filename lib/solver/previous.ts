import { print } from '../expression/print';
import type { Prepared } from '../problem/prepare';
import type { Solution } from './run';
import { valuesAt } from './trajectory';

/** What the header says of a run. It holds no points, so keeping it costs nothing. */
export type RunSummary = Pick<Solution, 'prepared' | 'stopX' | 'maxError' | 'endError'> & { lastY: number[] };

export function summaryOf({ prepared, stopX, maxError, endError, points, stepsTaken }: Solution): RunSummary {
  return { prepared, stopX, maxError, endError, lastY: valuesAt(points, stepsTaken) };
}

const problemKey = ({ rightSides, exact, variables, x0, xEnd, y0 }: Prepared): string =>
  [...[...rightSides, ...(exact ?? [])].map((tree) => print(tree, variables)), x0, xEnd, ...y0].join(';');
const methodKey = ({ method, h, rtol, atol, hMin }: Prepared): string => [method, h, rtol, atol, hMin].join();

/** The earlier run to set beside `run`: the last one of the same problem with another method or step. */
export function summaryToCompare(
  run: Solution,
  last: Solution,
  beforeLast: RunSummary | null,
): RunSummary | null {
  if (problemKey(last.prepared) !== problemKey(run.prepared)) return null;
  return methodKey(last.prepared) === methodKey(run.prepared) ? beforeLast : summaryOf(last);
}
