import { check } from '../../analysis/check';
import { solving } from '../../analysis/run';
import { automaticProblem, ENDING, SOLVABLE, TREACHEROUS } from '../../fixtures/hard-problems';
import { lastY, LIMITS, LORENZ, runOf } from '../../fixtures/problems';
import { solve } from '../../index';
import { finish } from '../../job';

const solved = (text, y0, interval, limits = LIMITS) => solve(automaticProblem(text, y0, interval), limits);
const SPRING = "u' = v; v' = -u";

test.each(SOLVABLE.map((row) => [row[0], row]))(
  '%s ends with five right digits',
  (_, [, text, y0, interval, truth, atZero = 0]) => {
    const run = solved(text, y0, interval);
    const { isSound, endErrors } = check(run);
    expect(isSound).toBe(true);
    lastY(run).forEach((value, i) => {
      const error = Math.abs(value - (truth[i] ?? value));
      expect(error).toBeLessThanOrEqual(1e-5 * Math.abs(value) + atZero);
      expect(error).toBeLessThanOrEqual(10 * endErrors[i] + atZero);
    });
  },
);

test.each(ENDING)('%s stops where the solution ends', (_, text, y0, [x0, xEnd], x, cause) => {
  const run = solved(text, y0, [x0, xEnd]);
  const { ending, off, stopCause } = check(run);
  expect({ status: run.status, off, stopCause, cause: ending?.cause }).toEqual({
    status: 'stopped',
    off: null,
    stopCause: 'ending',
    cause,
  });
  const span = Math.abs(xEnd - x0);
  expect(Math.abs(ending.x - x)).toBeLessThan(1e-6 * span + 1e-13 * Math.abs(x));
  expect(Math.abs(run.stopX - x)).toBeLessThan(1e-4 * span + 1e-13 * Math.abs(x));
});

test.each(TREACHEROUS)('%s is right, or is not vouched for', (_, text, y0, interval, truth) => {
  const run = solved(text, y0, interval);
  const { isSound, endErrors, off, stopCause } = check(run);
  const errors = lastY(run).map((value, i) => Math.abs(value - truth[i]));
  if (run.status === 'stopped') expect(stopCause).not.toBeNull();
  else if (endErrors === null) expect(off).not.toBeNull();
  else errors.forEach((error, i) => expect(error).toBeLessThanOrEqual(10 * endErrors[i] + 1e-12));
  if (isSound)
    errors.forEach((error, i) => expect(error).toBeLessThanOrEqual(1e-5 * Math.abs(truth[i]) + 1e-12));
});

test('a block at rest has a speed of exactly 0, and an empty tank a level of exactly 0', () => {
  expect(lastY(solved("s' = v; v' = -3sign(v) - 0.1v", [0, 10], [0, 10]))[1]).toBe(0);
  expect(lastY(solved("y' = -0.5sqrt(y)", [4], [0, 10]))).toEqual([0]);
});

test.each([
  ["y' = sqrt(x) + 3cos(x)", [2], [0, 2], (y) => y, 2 + (2 / 3) * 2 ** 1.5 + 3 * Math.sin(2)],
  ["y' = x sqrt(x)", [1.3], [2, 0], (y) => y, 1.3 - 0.4 * 2 ** 2.5],
  [
    "y' = v; v' = y^(2/3)",
    [0.5, -1],
    [0, 1],
    (y, v) => v * v - 1.2 * Math.cbrt(y) ** 5,
    1 - 1.2 * 0.5 ** (5 / 3),
  ],
  ["y' = v; v' = y^(2/3)", [-1, 1], [0, 2], (y, v) => v * v - 1.2 * Math.cbrt(y) ** 5, 2.2],
])('%s from %j keeps six digits past the zero of its root', (text, y0, interval, invariant, truth) => {
  const run = solved(text, y0, interval);
  expect(check(run).isSound).toBe(true);
  expect(Math.abs(invariant(...lastY(run)) / truth - 1)).toBeLessThan(1e-6);
});

test('errors go with the tolerance where the steps are as long as they may be', () => {
  // From SciPy's DOP853 at rtol 1e-13.
  const run = solved("y' = cos(x) - 2y ln(y)", [1], [2, 0]);
  expect(Math.abs(lastY(run)[0] - 1.6976296975)).toBeLessThan(check(run).endErrors[0]);
});

test('a loose pass that is thrown against a pole does not end the run', () => {
  const run = solved("y' = v; v' = x^2/(v - x y)", [1, 2], [1, 4]);
  expect(check(run).isSound).toBe(true);
  expect(lastY(run)[0]).toBeCloseTo(2310.25, 1);
});

test('a variable that comes to a switch at 0 keeps no rounding that could grow', () => {
  expect(lastY(solved("y' = 1.34*y/2 + 2.02mod(y, 1.94)", [-1.32], [-1.1, 3.9]))).toEqual([0]);
});

test('a jump is landed on to within rounding', () => {
  const { x } = solved("y' = step(x - 1/3)", [1], [0, 1]).points;
  expect(Math.min(...x.map((value) => Math.abs(value - 1 / 3)))).toBeLessThan(2e-16);
});

test('a kink that rounding flips takes few points', () => {
  expect(solved("y' = 3sin(x) + 0.5x - 1.9min(y, tanh(y))", [0], [-1.2, 0.8]).stepsTaken).toBeLessThan(200);
});

test('a decay to underflow takes few points', () => {
  expect(solved("y' = -1e6y", [1], [0, 100]).stepsTaken).toBeLessThan(2500);
});

test('a long run is thinned to the point limit, and can still be read between its points', () => {
  const run = solved(SPRING, [1, 0], [0, 100], { maxPoints: 400 });
  expect(run).toMatchObject({ status: 'done', stepsTaken: 400, selfCheck: { isPrecise: true } });
  for (let x = 0; x < 100; x += 0.37) expect(Math.abs(run.at(x)[0] - Math.cos(x))).toBeLessThan(1e-5);
});

test('thinning keeps every corner', () => {
  const run = solved("u' = v; v' = -u; w' = step(x - 33.3)", [1, 0, 1], [0, 100], { maxPoints: 400 });
  for (const x of [33.2, 33.29, 33.31, 33.4]) expect(run.at(x)[2]).toBeCloseTo(1 + Math.max(0, x - 33.3), 9);
});

test('a run that needs more points than the limit stops, right up to there', () => {
  const run = solved(SPRING, [1, 0], [0, 1000], { maxPoints: 100 });
  expect(run).toMatchObject({ stopReason: 'maxPoints', stepsTaken: 100 });
  expect(lastY(run)[0]).toBeCloseTo(Math.cos(run.stopX), 5);
  expect(check(run)).toMatchObject({ off: null, ending: null, stopCause: 'pointLimit', isSound: false });
});

test('a run that spends its work on fewer points than the limit says so', () => {
  const run = solved("y' = 20y*(floor(y) - 1 + y)", [1], [0, 5]);
  expect(run.stepsTaken).toBeLessThan(LIMITS.maxPoints);
  expect(check(run).stopCause).toBe('workLimit');
});

test.each([1, 3, 20])('a run cancelled at its pause %d keeps points, and vouches for none', (pause) => {
  const problem = automaticProblem(LORENZ, [1, 1, 1], [0, 100]);
  let pauses = 0;
  const job = solving(problem, LIMITS, { isCancelled: () => pauses >= pause });
  let state;
  while (!(state = job.next()).done) pauses++;
  expect(pauses).toBeLessThan(pause + 3);
  expect(state.value.status).toBe('cancelled');
  expect(state.value.stepsTaken).toBeGreaterThan(10);
  expect(check(state.value)).toMatchObject({ isSound: false, offCause: 'unchecked', endErrors: null });
});

test('a draft is near the solution, and vouches for nothing', () => {
  const run = finish(solving(automaticProblem(SPRING, [1, 0], [0, 10]), LIMITS, { isDraft: true }));
  expect(lastY(run)[0]).toBeCloseTo(Math.cos(10), 3);
  expect(check(run).isSound).toBe(false);
});

test('nine lines of 2,000 characters get a verdict', () => {
  const lines = Array.from({ length: 9 }, (_, i) => {
    let line = `y${i}' = 0`;
    for (let k = 1; line.length < 1970; k++) line += `-sin(y${(i + k) % 9}+${k})/${90 + i}`;
    return line;
  });
  const [automatic, fixed] = ['auto', 'rk4'].map((method) => runOf(lines.join('\n'), { method }));
  expect(check(automatic).isSound).toBe(true);
  lastY(automatic).forEach((value, i) => expect(value).toBeCloseTo(lastY(fixed)[i], 5));
});
