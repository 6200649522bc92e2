import type { Job } from '../job';
import { valueInStep } from '../solver/bend';
import type { SolveOptions } from '../solver/method';
import { DEFAULT_METHOD } from '../solver/method-table';
import { integrate, type Solution } from '../solver/solution';
import { rowAtOrBefore, valuesAt } from '../solver/trajectory';
import type { SelfCheck } from '../solver/verdict';

/** Automatic's solution of a run's problem. */
export type Truth = Solution & { selfCheck: SelfCheck };

/** The truth is refined until its errors are this share of the run's, so that the run's can be read off to three digits. */
const SHARPNESS = 5e-4;
/** The limit on the truth's loosest pass, unless the run itself is longer. */
const LEAST_POINTS = 20_000;
const ROWS_PER_CHUNK = 4096;

/** For a run that checked itself, the run. */
export function* truthOf(run: Solution): Job<Truth> {
  if (run.selfCheck) return run as Truth;
  const { model, spec, points, stepsTaken } = run;
  const lastX = points.x[stepsTaken];
  const lastY = valuesAt(points, stepsTaken);
  const isEnough: SolveOptions['isEnough'] = (path, errors, tolerance) =>
    path.x[path.steps] !== lastX ||
    valuesAt(path, path.steps).every((value, i) => {
      const error = Math.abs(lastY[i] - value);
      return error === 0 || Math.max(errors[i], 10 * tolerance * Math.abs(value)) <= SHARPNESS * error;
    });
  const xEnd = run.status === 'cancelled' && stepsTaken > 0 ? lastX : spec.xEnd;
  const maxPoints = Math.max(stepsTaken, LEAST_POINTS);
  return (yield* integrate(
    model,
    { ...spec, method: DEFAULT_METHOD, xEnd, maxPoints },
    { isEnough, keepsAll: true },
  )) as Truth;
}

/** The true solution at each of `xs`; NaN where it is not known. */
export function* sampling(
  { points, bends, stepsTaken, selfCheck }: Truth,
  xs: Float64Array,
): Job<Float64Array[]> {
  const knownUpTo = selfCheck.verdict.off?.from ?? points.x[stepsTaken];
  const known = rowAtOrBefore(xs, knownUpTo) + 1;
  const direction = Math.sign(xs[xs.length - 1] - xs[0]);
  const columns = points.y.map(() => new Float64Array(xs.length).fill(NaN, known));
  for (let i = 0; i < columns.length; i++) {
    const [column, values, own] = [columns[i], points.y[i], points.x];
    column[0] = values[0];
    for (let row = 1, step = 0; row < known; row++) {
      const x = xs[row];
      while (direction * (x - own[step + 1]) > 0) step++;
      const theta = (x - own[step]) / (own[step + 1] - own[step]);
      column[row] = theta === 1 ? values[step + 1] : valueInStep(values, bends?.[i] ?? null, step, theta);
      if (row % ROWS_PER_CHUNK === 0) yield 1;
    }
  }
  return columns;
}
