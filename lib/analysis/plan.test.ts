import { LIMITS, lastY, problemOf } from '../fixtures/problems';
import { check, solve } from '../index';
import { finish } from '../job';
import { EXAMPLES } from '../problem/examples';
import { NO_VALUES, withValues } from '../problem/rewrite-values';
import { accuraciesOf, withMethodToggled, withStepsHalved } from './compare';
import { planOf, solvingPlan, textOf } from './plan';
import { knobsOf, rangeFor, shareOf, valueOn, valuesWith, varied, withFinerSteps } from './vary';

const planFor = (problem) => planOf(solve(problem, LIMITS), problem);
const runsOf = (plan) => finish(solvingPlan(plan)).runs;
const valuesOf = (named, h = null) => ({ named: new Map(Object.entries(named)), h });

describe('writing values into the text', () => {
  test.each([
    ['k = 2 # per second', { k: 0.5 }, 'k = 0.5 # per second'],
    ['a=1/3;  k = 2π , b = 0,5', { a: 10, b: 1e21 }, 'a=10;  k = 2π , b = 1e21'],
    ['m = k = 1/2, a = 1', { k: 3, a: -2 }, 'm = 1/2, k = 3, a = -2'],
    ["y(0) = 1, y'(0) = k", { "y'": 4 }, "y(0) = 1, y'(0) = 4"],
  ])('%s', (line, named, written) => {
    const problem = problemOf(`y'' = -y\n\n${line}`);
    expect(withValues(problem, valuesOf(named)).equations).toEqual(["y'' = -y", '', written]);
  });

  test.each(EXAMPLES)('of $id gives the very run that was shown, for every knob', (example) => {
    const plan = planFor(example);
    for (const knob of knobsOf(plan)) {
      const next = varied(plan, valuesWith(NO_VALUES, knob, knob.value * 0.75 || 0.25), true);
      const { spec } = runsOf(next)[0];
      expect(spec).toEqual(solve(textOf(next), { maxPoints: spec.maxPoints }).spec);
      expect(knobsOf(next).find(({ label }) => label === knob.label).value).toBe(knob.value * 0.75 || 0.25);
    }
  });
});

describe('varying', () => {
  const problem = problemOf("y' = -ry\nr = 1/T\nT = 2", {
    method: 'rk4',
    y0Exprs: ['3T'],
    xEndExpr: 'T',
    exactExprs: ['3T exp(-rx)'],
  });

  test('a constant moves all that is written in terms of it, and keeps the Model', () => {
    const plan = planFor(problem);
    const [run] = runsOf(varied(plan, valuesOf({ T: 4 }), false));
    expect([run.spec.xEnd, ...lastY(run)]).toEqual([4, expect.closeTo(12 / Math.E, 6)]);
    expect(run.endError).toBeLessThan(1e-6);
    expect(run.model).toBe(plan.problem.model);
  });

  test('a constant that followed another no longer does', () => {
    const [run] = runsOf(varied(planFor(problem), valuesOf({ r: 1 }), false));
    expect(lastY(run)[0]).toBeCloseTo(6 * Math.exp(-2), 5);
  });

  test('the sliders stand as the constants were typed', () => {
    expect(knobsOf(planFor(problem)).map(({ name, value }) => [name, value])).toEqual([
      ['r', 0.5],
      ['T', 2],
      ['y', 6],
      ['h', 0.1],
    ]);
  });

  test('an initial value sets the exact solution aside', () => {
    expect(runsOf(varied(planFor(problem), valuesOf({ y: 1 }), false))[0].exact).toBeNull();
  });

  test.each([
    [valuesOf({ T: 0 }), 'error.notFinite'],
    [valuesOf({}, -1), 'error.stepNotPositive'],
    [valuesOf({}, 1e-9), 'error.tooManySteps'],
  ])('refuses what the editor would: %#', (values, messageKey) => {
    expect(varied(planFor(problem), values, false)).toMatchObject({ messageKey });
  });

  test.each([1, 9.81, -0.2, 0, 1e-10, 6.02e23])(
    'the slider of %d holds it, and stops on round values',
    (value) => {
      const range = rangeFor({ kind: 'constant', value }, planFor(problem));
      expect(shareOf(range, value)).toBeGreaterThanOrEqual(0.2);
      expect(shareOf(range, value)).toBeLessThanOrEqual(0.8);
      const stops = Array.from({ length: 301 }, (_, k) => valueOn(range, k / 300));
      expect(new Set(stops).size).toBeGreaterThan(100);
      expect(stops.filter((stop) => stop !== Number(stop.toPrecision(3)))).toEqual([]);
    },
  );
});

describe('comparing', () => {
  const growth = (fields) =>
    planFor(problemOf("y' = y", { method: 'euler', hExpr: '0.05', xEndExpr: '1', ...fields }));

  test.each([[['exp(x)']], [null], [['exp(2x)']]])(
    'measures each order, with the exact solution %s',
    (exactExprs) => {
      const runs = runsOf(
        withStepsHalved(withMethodToggled(withMethodToggled(growth({ exactExprs }), 'heun'), 'rk4')),
      );
      const accuracies = accuraciesOf(runs, runs.map(check));
      expect(accuracies.map(({ order }) => order && order.value)).toEqual([
        null,
        null,
        null,
        ...[1, 2, 4].map((order) => expect.closeTo(order, 0.7)),
      ]);
      expect(accuracies[0].error.value).toBeCloseTo(Math.E - 1.05 ** 20, 5);
    },
  );

  test('gives no order where the error is rounding', () => {
    const runs = runsOf(
      withStepsHalved(planFor(problemOf("y' = 3x^2", { method: 'rk4', exactExprs: ['1 + x^3'] }))),
    );
    expect(accuraciesOf(runs, runs.map(check))[1].order).toBeNull();
  });

  test('keeps to six runs and to the point limit, and solves no run twice', () => {
    let plan = growth();
    const [first] = runsOf(plan);
    for (let k = 0; k < 5; k++) plan = withStepsHalved(plan);
    expect([withStepsHalved(plan), withMethodToggled(plan, 'rk4')]).toEqual([null, null]);
    expect(runsOf(plan)[0] === first).toBe(true);
    expect(withMethodToggled(plan, 'euler').entries).toHaveLength(1);
    expect(withStepsHalved(growth({ hExpr: '1/15000' }))).toBeNull();
  });

  test.each(['euler', 'auto'])('once six runs stand beside %s, h ÷ 2 halves the step of each', (method) => {
    let plan = withMethodToggled(withMethodToggled(growth({ method }), 'heun'), 'rk4');
    while (plan.entries.length < 6) plan = withFinerSteps(plan);
    const stepsOf = (each) => runsOf(each).map(({ spec }) => [spec.method, spec.h]);
    const finer = withFinerSteps(plan);
    expect(stepsOf(finer)).toEqual(stepsOf(plan).map(([id, h]) => [id, h / 2]));
    expect(solve(textOf(finer), LIMITS).points).toEqual(runsOf(finer)[0].points);
    for (let next = finer; next; next = withFinerSteps(next)) plan = next;
    expect(Math.min(...stepsOf(plan).map(([, h]) => h || 1)) * LIMITS.maxPoints).toBeGreaterThanOrEqual(1);
  });

  test('beside Automatic, a fixed-step method gets a round h', () => {
    expect(runsOf(withMethodToggled(growth({ method: 'auto', xEndExpr: '60' }), 'euler'))[1].spec.h).toBe(1);
  });
});
