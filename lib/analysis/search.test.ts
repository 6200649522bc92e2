import { runOf } from '../fixtures/problems';
import { finish } from '../job';
import { pointBeside } from './reading';
import { nextCrossing, nextExtremum } from './search';

const wave = (fields = {}) =>
  runOf("y'' = -y\nE = y^2 + y'^2\nw = 1/y", { method: 'auto', y0Exprs: ['0', '1'], ...fields });

/** What a search finds when it is repeated from each place that it found. */
function repeated(search, times) {
  const found = [];
  for (let from = null; found.length < times; found.push(from)) from = finish(search(from));
  return found;
}
const near = (values, digits) => values.map((value) => expect.closeTo(value, digits));
const { PI } = Math;

test.each([
  ['auto', 5],
  ['dopri54', 4],
  ['rk4', 4],
])(
  '%s finds each maximum and minimum of a sine between its points, and then starts over',
  (method, digits) => {
    const run = wave({ method });
    expect(repeated((from) => nextExtremum(run, 0, 1, from), 3)).toEqual(
      near([PI / 2, 2.5 * PI, PI / 2], digits),
    );
    expect(repeated((from) => nextExtremum(run, 0, -1, from), 2)).toEqual(near([1.5 * PI, 1.5 * PI], digits));
  },
);

test('a method with straight steps peaks on a computed point', () => {
  const run = wave({ method: 'heun' });
  expect(finish(nextExtremum(run, 0, 1, null))).toBe(run.points.x[16]);
});

test('a backward run is searched backwards', () => {
  const run = wave({ xEndExpr: '-10' });
  expect(repeated((from) => nextExtremum(run, 0, -1, from), 2)).toEqual(near([-PI / 2, -2.5 * PI], 5));
  expect(finish(nextCrossing(run, 0, 0.5, null))).toBeCloseTo((-7 * PI) / 6, 6);
});

test('a plateau and the ends of a run are no maxima', () => {
  expect(
    finish(
      nextExtremum(runOf("y' = 1 - y", { method: 'auto', y0Exprs: ['0'], xEndExpr: '200' }), 0, 1, null),
    ),
  ).toBeNull();
  expect(finish(nextExtremum(runOf("y' = -y", { method: 'auto' }), 0, 1, null))).toBeNull();
});

test('crossings come in order, and then start over', () => {
  const run = wave({ xEndExpr: '7' });
  expect(repeated((from) => nextCrossing(run, 0, 0.5, from), 4)).toEqual(
    near([PI / 6, (5 * PI) / 6, (13 * PI) / 6, PI / 6], 6),
  );
  expect(finish(nextCrossing(run, 0, 1.001, null))).toBeNull();
});

test('a level that the run starts on is found at the start last', () => {
  const run = wave({ xEndExpr: '7' });
  expect(repeated((from) => nextCrossing(run, 0, 0, from), 4)).toEqual(near([PI, 2 * PI, 0, PI], 6));
  expect(finish(nextCrossing(wave({ xEndExpr: '1' }), 0, 0, null))).toBe(0);
});

test('a level just under a peak is found although no sample reaches it', () => {
  const run = wave({ method: 'rk4', hExpr: '0.001' });
  const level = 1 - 1e-9;
  expect(Math.max(...run.points.y[0].subarray(0, 2000))).toBeLessThan(level);
  expect(finish(nextCrossing(run, 0, level, null))).toBeCloseTo(Math.asin(level), 6);
});

test('a formula is searched like a variable, and its pole is no crossing', () => {
  const run = wave({ method: 'euler' });
  // Each step of Euler multiplies the energy by 1 + h², and half a step by 1 + h²/4.
  expect(finish(nextCrossing(run, 2, 1.01 ** 50 * 1.0025, null))).toBeCloseTo(5.05, 9);
  expect(finish(nextCrossing(wave(), 3, 0, 1))).toBeNull();
});

test('the point beside an x lies on that side, whichever way the run goes', () => {
  for (const xs of [Float64Array.of(0, 1, 2), Float64Array.of(2, 1, 0)]) {
    expect([1, 0.5, 2].map((x) => pointBeside(xs, x, 1))).toEqual([2, 1, null]);
    expect([1, 1.5, 0].map((x) => pointBeside(xs, x, -1))).toEqual([0, 1, null]);
  }
});
