import { tracksOf } from '../../fixtures/plots';
import { runOf } from '../../fixtures/problems';
import { exitOf, firstGraphView } from './first-view';
import { valueAt } from '../view/viewport';

function firstView(text, fields) {
  const run = runOf(text, fields);
  const [track] = tracksOf(run);
  const view = firstGraphView(run, [{ track, exact: run.exact?.[0] }], false);
  return { run, view, top: valueAt(view.y, 1), exit: exitOf(track, view.y) };
}

test.each([
  ['euler', 1e173],
  ['dopri54', 1e10],
])('a blow-up under %s shows its rise, and says where it leaves', (method, beyond) => {
  const { run, top, exit } = firstView("y' = y^2", { method, hExpr: '0.01', xEndExpr: '2' });
  expect(top > 10 && top < 100).toBe(true);
  expect(exit.reaches).toBeGreaterThan(beyond);
  expect([exit.row - 1, exit.row].map((row) => run.points.y[0][row] > top)).toEqual([false, true]);
});

test.each([
  ['growth', "y' = y", {}],
  ['fast growth that reaches x end', "y' = y", { xEndExpr: '100' }],
  ['a late pulse', "y' = exp(-100(x - 9.8)^2)", {}],
  ['a stop without a blow-up', "y' = sqrt(1 - x)", {}],
  ['a constant', "y' = 0", {}],
  ['a single point', "y' = 1/x", {}],
  ['huge values', "y' = -y/10", { y0Exprs: ['1.7e308'], method: 'euler' }],
  ['tiny values', "y' = -y", { y0Exprs: ['1e-300'], method: 'rk4' }],
])('%s is shown whole', (_, text, fields) => {
  const { view, exit } = firstView(text, fields);
  expect(exit).toBeNull();
  expect([view.x.radius, view.y.radius].every((radius) => radius > 0 && radius < Infinity)).toBe(true);
});

test('an exact solution is framed with the run, but its pole is not', () => {
  const euler = { method: 'euler', hExpr: '0.25', xEndExpr: '3' };
  expect(firstView("y' = y", { ...euler, exactExprs: ['exp(x)'] }).top).toBeGreaterThan(Math.exp(3));
  expect(firstView("y' = y", { ...euler, exactExprs: ['1/(1.00001 - x)'] }).top).toBeLessThan(20);
});

test('an unstable run that overflows shows its first swings', () => {
  const { run, view, exit } = firstView("y' = -20y", { method: 'euler', hExpr: '0.25', xEndExpr: '200' });
  expect(run.stepsTaken).toBeGreaterThan(500);
  expect(exit.row).toBeGreaterThan(3);
  expect(valueAt(view.x, 1)).toBeCloseTo(run.points.x[exit.row], 0);
});
