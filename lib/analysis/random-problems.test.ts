import { lastY, runOf } from '../fixtures/problems';
import { dice, FAMILIES } from '../fixtures/random-problems';
import { METHOD_IDS } from '../solver/spec';
import { check } from './check';

const PER_FAMILY = Number(process.env.RANDOM_RUNS ?? 50);
const EIGHT = METHOD_IDS.filter((method) => method !== 'auto');

function runWith({ rightSides, xEnd, truth }, fields) {
  const text = rightSides.map((rightSide, i) => `y${i}' = ${rightSide}`).join('\n');
  return runOf(text, { xEndExpr: `${xEnd}`, y0Exprs: truth(0).map(String), ...fields });
}

/** Each variable's range, and its largest error, at the run's points. NaN if some point has no true value. */
function measured({ points }, truth) {
  const rows = Array.from(points.x, truth);
  return points.y.map((column, i) => {
    const values = rows.map((row) => row[i]);
    const range = values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
    return {
      range,
      error: values.reduce((worst, value, n) => Math.max(worst, Math.abs(column[n] - value)), 0),
    };
  });
}

function estimateFaults(run, { endErrors }, truth) {
  const wanted = truth(run.points.x[run.stepsTaken]);
  return lastY(run).flatMap((value, i) => {
    const error = Math.abs(value - wanted[i]) - 1e-11 * Math.abs(wanted[i]);
    return endErrors && error > 10 * endErrors[i] + 1e-14
      ? `y${i} is off by ${error}, not ${endErrors[i]}`
      : [];
  });
}

function automaticFaults(problem) {
  const { truth, endsAt, xEnd } = problem;
  const run = runWith(problem, { method: 'auto' });
  const verdict = check(run);
  const faults = estimateFaults(run, verdict, truth);
  if (endsAt) {
    const isFound = verdict.ending?.cause === 'blowUp' && Math.abs(verdict.ending.x / endsAt - 1) < 1e-5;
    return isFound && !verdict.isSound ? faults : [`the blow-up at ${endsAt} was missed`];
  }
  if (!verdict.isSound) faults.push('an alarm');
  const ranges = measured(run, truth);
  lastY(run).forEach((value, i) => {
    // A value is excused where it crosses 0, or has come to rest on a rounded 0.
    const [wanted, before] = [xEnd, 0.99 * xEnd].map((x) => truth(x)[i]);
    if (
      Math.abs(value - wanted) >
      1e-5 *
        Math.max(Math.abs(wanted), 1e-3 * Math.abs(before), wanted === before ? 1e-8 * ranges[i].range : 0)
    )
      faults.push(`y${i} ends at ${value}, not ${wanted}`);
  });
  for (let x = xEnd / 97; x / xEnd < 1; x += xEnd / 97) {
    const errors = run
      .at(x)
      .map((value, i) => Math.abs(value - truth(x)[i]) / (ranges[i].range + Math.abs(value)));
    if (errors.some((error) => error > 1e-5)) return [...faults, `off by ${errors} at ${x}`];
  }
  return faults;
}

function verdictOf(problem, { pick, decades }) {
  const fields = {
    method: pick(EIGHT),
    hExpr: `${Math.abs(problem.xEnd) * decades(-3.3, -1)}`,
    rtolExpr: `${decades(-8, -1)}`,
  };
  const run = runWith(problem, fields);
  const verdict = check(run);
  const share = Math.max(
    ...measured(run, problem.truth).map(({ range, error }) => (error === 0 ? 0 : error / range)),
  );
  const faults = estimateFaults(run, verdict, problem.truth);
  if (!verdict.off && !(share < 0.0501)) faults.push(`${fields.method} passes, off by ${share}`);
  if (verdict.off && share < 0.0499) faults.push(`${fields.method} gets an alarm at ${share}`);
  if (verdict.isSound && (verdict.off || problem.endsAt || run.status !== 'done')) faults.push('a tick');
  return { faults, isSound: verdict.isSound };
}

describe.each(Object.keys(FAMILIES))('random %s problems', (family) => {
  const problems = Array.from({ length: PER_FAMILY }, (_, seed) => FAMILIES[family](dice(seed)));
  const labelled = (faults, seed) => faults.map((fault) => `${seed}: ${fault}`);

  test('Automatic has five digits, and says so', () => {
    expect(problems.map(automaticFaults).flatMap(labelled)).toEqual([]);
  });

  test('the eight methods get no tick when wrong, and no alarm when right', () => {
    const verdicts = problems.map((problem, seed) => verdictOf(problem, dice(1e6 + seed)));
    expect(verdicts.map(({ faults }) => faults).flatMap(labelled)).toEqual([]);
    // Hardly a run of the eight finds the narrow pulses.
    expect(new Set(verdicts.map(({ isSound }) => isSound)).size).toBeGreaterThanOrEqual(
      family === 'pulses' ? 1 : 2,
    );
  });
});
