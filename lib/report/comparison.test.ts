import { runOf } from '../fixtures/problems';
import { en } from '../i18n/en';
import { translator } from '../i18n/translate';
import { check } from '../index';
import { studyOf } from '../plot/scenes/study';
import { comparisonOf } from './comparison';

const wordsOf = (runs, checks = runs.map(check)) =>
  comparisonOf({ ...studyOf(runs[0]), runs, checks }, 0, 8, translator(en)).map(({ accuracy }) => accuracy);
const rk4 = (equations, xEndExpr) =>
  ['0.1', '0.05', '0.025'].map((hExpr) => runOf(equations, { method: 'rk4', hExpr, xEndExpr }));

// The errors are against the solutions in closed form.
test.each([
  ["y' = 1 - t + 4y", '1', ['error 0.0397', 'error 0.00293 · order 3.76', 'error 0.000199 · order 3.88']],
  ["y' = y cos t", '10', ['error 1.59e-7', 'error 1.14e-8 · order 3.80', 'error 7.56e-10 · order 3.91']],
])('every digit of an error holds without an exact solution: %s', (equations, xEnd, words) => {
  expect(wordsOf(rk4(equations, xEnd))).toEqual(words);
});

test.each([
  [0.01, 'error 0.0029 · order 3.8'],
  [0.2, 'error ≤ 0.0036'],
  [1, 'error ≤ 0.0059'],
])('a true solution that is unsure by %d of the error costs digits', (share, words) => {
  const runs = rk4("y' = 1 - t + 4y", '1').slice(0, 2);
  const checks = runs.map(check).map((each) => ({ ...each, endErrors: [each.endErrors[0] * (1 + share)] }));
  expect(wordsOf(runs, checks)[1]).toBe(words);
});

test('Automatic’s error is a bound, and that of a system is called the largest', () => {
  const run = runOf("y'' = -y", { method: 'auto', y0Exprs: ['1', '0'] });
  const [, bound] = /^largest error ≤ (.+)$/.exec(wordsOf([run])[0]);
  expect(Math.abs(run.at(10)[1] + Math.sin(10))).toBeLessThan(Number(bound));
});

test('a run that stopped says why', () => {
  const run = runOf("y' = -sqrt(y)", { method: 'euler', hExpr: '2' });
  expect(wordsOf([run])).toEqual(['Divergence after x = 2']);
});
