import * as fc from 'fast-check';
import { solving } from '../analysis/run';
import { LIMITS, LORENZ, problemOf, runOf } from '../fixtures/problems';
import { finish } from '../job';
import { METHOD_IDS } from './spec';

const bits = (run) => ({
  ...run,
  elapsedMs: 0,
  at: run.at(run.points.x[run.stepsTaken] / 3),
  points: [run.points.x, ...run.points.y].map((column) => Buffer.from(column.buffer).toString('hex')),
});

test('a sliced run equals an unsliced one, bit for bit', () => {
  const systems = fc.constantFrom(
    LORENZ,
    "y' = y^2",
    "y' = 10y*(1 - y) - sin(x)",
    "y' = sqrt(1 - x^2)",
    "y' = exp(-100(x - 2)^2)",
    "u' = v\nv' = 9(1 - u^2)v - u",
  );
  const fields = fc.record({
    method: fc.constantFrom(...METHOD_IDS),
    xEndExpr: fc.constantFrom('3', '-0.7', '2.345'),
    hExpr: fc.constantFrom('0.01', '0.07', '0.5'),
  });
  fc.assert(
    fc.property(systems, fields, fc.integer({ min: 1, max: 40 }), (text, chosen, chunk) => {
      const problem = problemOf(text, { ...chosen, exactExprs: text.split('\n').map(() => 'ln(x)') });
      const [sliced, whole] = [chunk, 1e6].map((size) =>
        finish(solving(problem, { maxPoints: 500 }, { chunk: size })),
      );
      expect(bits(sliced)).toEqual(bits(whole));
    }),
    { seed: 5, numRuns: 400 },
  );
});

test.each(['rk4', 'dopri54', 'trapezoid'])(
  'a cancelled %s run keeps its points and their errors',
  (method) => {
    const problem = problemOf("y' = -y", {
      method,
      hExpr: '0.01',
      rtolExpr: '1e-12',
      exactExprs: ['exp(-x)'],
    });
    let chunks = 0;
    const run = finish(solving(problem, LIMITS, { chunk: 5, isCancelled: () => ++chunks === 3 }));
    const whole = finish(solving(problem, LIMITS));
    expect(run).toMatchObject({
      status: 'cancelled',
      stopReason: null,
      stopX: whole.points.x[run.stepsTaken],
    });
    expect(run.stepsTaken + run.rejectedSteps).toBe(15);
    expect(run.points.y[0]).toEqual(whole.points.y[0].slice(0, run.stepsTaken + 1));
    expect(run.exact[0]).toHaveLength(run.stepsTaken + 1);
  },
);

describe.each(['euler', 'rk4', 'abm4'])('divergence under %s', (method) => {
  test.each([
    ["u' = 1\nv' = v^2", 'v', 'overflow'],
    ["u' = u^3 - u^2 + 1\nv' = u", 'u', 'overflow'],
    ["u' = 0\nv' = 1e308", 'v', 'overflow'],
    ["u' = v\nv' = sqrt(1 - x)", 'v', 'undefined'],
    ["u' = 1/(x - 2)\nv' = u", 'u', 'undefined'],
    ["u' = 1\nv' = ln(x)", 'v', 'undefined'],
  ])('%j names %s and %s', (text, variable, cause) => {
    expect(runOf(text, { method, hExpr: '0.125' }).fault).toMatchObject({
      variable: 'uv'.indexOf(variable),
      cause,
    });
  });
});

test('Dormand–Prince tells overflow from an undefined value too', () => {
  expect(runOf("u' = 0\nv' = v", { xEndExpr: '800' }).fault).toMatchObject({
    variable: 1,
    cause: 'overflow',
  });
  expect(runOf("u' = 0\nv' = asin(x)").fault).toMatchObject({ variable: 1, cause: 'undefined' });
});

describe('the exact comparison', () => {
  const fields = { method: 'euler', xEndExpr: '2', hExpr: '1' };

  test('leaves out points where an expression is not finite, and counts them', () => {
    const run = runOf("y' = 0", { ...fields, exactExprs: ['4/(x - 1)'] });
    expect(run).toMatchObject({ maxError: 5, endError: 3, pointsLeftOut: 1 });
  });

  test('has no error figures when no point can be compared', () => {
    const run = runOf("y' = 0", { ...fields, exactExprs: ['sqrt(-1 - x)'] });
    expect(run).toMatchObject({ maxError: null, endError: null, pointsLeftOut: 3 });
  });

  test('sends a named line to its variable and the others in order', () => {
    const run = runOf("a' = 0\nb' = 0\nc' = 0", { ...fields, exactExprs: ['c(x) = 3', '', '1', 'b = 2'] });
    expect(run.exact.map((column) => column[0])).toEqual([1, 2, 3]);
  });
});
