import { LORENZ, lastY, runOf } from '../fixtures/problems';
import { METHODS } from '../solver/method-table';
import { check } from './check';

const checked = (text, fields, limits) => check(runOf(text, fields, limits));
const ROBERTSON = "a' = -0.04a + 1e4b c\nb' = 0.04a - 1e4b c - 3e7b^2\nc' = 3e7b^2";

test.each([
  ["y' = y^2", { method: 'euler', hExpr: '0.01', xEndExpr: '2' }, 'ending', 'blowUp'],
  ["y' = y^2", { method: 'implicitEuler', hExpr: '0.01', xEndExpr: '2' }, 'ending', 'blowUp'],
  ["y' = y^2", { hMinExpr: '1e-6', xEndExpr: '2' }, 'ending', 'blowUp'],
  ["y' = tan(y)", { y0Exprs: ['0.5'], xEndExpr: '2' }, 'ending', 'infiniteSlope'],
  ["y' = sqrt(1 - x)", { method: 'rk4' }, 'ending', 'undefined'],
  ["y' = -sqrt(y)", { method: 'euler' }, 'domain', undefined],
  ["y' = sin(x)/x", { method: 'rk4' }, 'undefinedStart', undefined],
  ["y' = -1000y", { method: 'rk4', xEndExpr: '100' }, 'unstable', undefined],
  ["y' = -y^3", { method: 'heun', y0Exprs: ['30'] }, 'unstable', undefined],
  [ROBERTSON, { y0Exprs: ['1', '0', '0'], xEndExpr: '1000' }, 'stiff', undefined],
  ["y' = -sign(y)", {}, 'chatter', undefined],
  ["u' = v\nv' = -u", { xEndExpr: '8000' }, 'pointLimit', undefined],
  ["y' = cos(1000x)", { hMinExpr: '0.01' }, 'shortStep', undefined],
  ["y' = 4y", { method: 'implicitEuler', hExpr: '0.25' }, 'longStep', undefined],
  ["y' = y", { method: 'rk4', xEndExpr: '800' }, 'overflow', undefined],
  ["y' = y", { method: 'auto', xEndExpr: '800' }, 'overflow', undefined],
  ["y' = exp(x^2)", { method: 'auto', xEndExpr: '30' }, 'overflow', undefined],
  ["y' = exp(x)/(1 + exp(x))", { method: 'auto', xEndExpr: '800' }, 'overflow', undefined],
])('%j with %j stops for the cause %s', (text, fields, stopCause, ending) => {
  const verdict = checked(text, fields);
  expect([verdict.stopCause, verdict.ending?.cause, verdict.isSound]).toEqual([stopCause, ending, false]);
});

test.each(['euler', 'heun', 'midpoint', 'rk4', 'abm4'])(
  '%s is stable just up to its listed limit',
  (method) => {
    const [below, above] = [0.99, 1.01].map((share) =>
      runOf(`y' = -${share * METHODS[method].stableUpTo}y`, { method, hExpr: '1', xEndExpr: '3000' }),
    );
    expect([below, above].map((run) => Math.abs(lastY(run)[0]) > 1)).toEqual([false, true]);
    expect([below, above].map((run) => check(run).isUnstable)).toEqual([false, true]);
  },
);

test.each(['auto', 'rk4', 'dopri54'])(
  'under %s, Lorenz keeps its shape after its values stop holding',
  (method) => {
    const { off, offCause, endErrors } = checked(LORENZ, { method, hExpr: '0.01', xEndExpr: '60' });
    expect([offCause, off.to, endErrors]).toEqual(['chaos', 60, null]);
    expect(off.from).toBeGreaterThan(12);
  },
);

test('a drifting phase is not called chaos', () => {
  expect(checked("u' = v\nv' = -u", { method: 'trapezoid', hExpr: '0.3', xEndExpr: '100' }).offCause).toBe(
    'wrong',
  );
});

test.each([
  ['predators and prey', "u' = u - u v\nv' = u v - v", ['3', '1'], '0.3', '600'],
  [
    'an eccentric orbit',
    "a' = c\nb' = d\nc' = -a/(a^2 + b^2)^1.5\nd' = -b/(a^2 + b^2)^1.5",
    ['0.4', '0', '0', '2'],
    '0.05',
    '100',
  ],
])('the drift of %s is not called chaos', (_, text, y0Exprs, hExpr, xEndExpr) => {
  expect(checked(text, { method: 'rk4', y0Exprs, hExpr, xEndExpr }).offCause).toBe('wrong');
});

test.each(['auto', 'rk4'])('under %s, a slope that is lost to cancellation earns no tick', (method) => {
  const fields = { method, y0Exprs: ['0'], hExpr: '0.1', xEndExpr: '1' };
  expect(checked("y' = 9e16(1/sqrt(1 - x^2/9e16) - 1)", fields)).toMatchObject({
    isSound: false,
    offCause: 'cancellation',
    endErrors: null,
  });
  expect(checked("y' = 1 - exp(y)", fields).isSound).toBe(true);
});

test.each([
  ["y' = 3y^(2/3)", '0', 'x^3', []],
  ["y' = 3y^(2/3)", '0', '2x^3', [0]],
  ["y' = -sqrt(y)", '1', '(1 - x/2)^2', [0]],
])('of the many solutions of %s from %s, %s is blamed only if it is none', (text, y0, exact, blamed) => {
  const fields = { method: 'auto', y0Exprs: [y0], exactExprs: [exact] };
  expect(checked(text, fields).wrongExact).toEqual(blamed);
});

test.each(['auto', 'euler'])(
  'under %s, a wrong exact solution is blamed and a rounded one is not',
  (method) => {
    const wrongExact = (second) =>
      checked("u' = v\nv' = -u", { method, y0Exprs: ['0', '1'], exactExprs: ['sin(x)', second] }).wrongExact;
    expect(['cos(x)', 'sin(x + 1.5708)', '-cos(x)', 'cos(1.01x)'].map(wrongExact)).toEqual([
      [],
      [],
      [1],
      [1],
    ]);
  },
);

test.each(['auto', 'dopri54', 'euler'])(
  'under %s, the exact solution of a blow-up is not blamed',
  (method) => {
    expect(
      checked("y' = y^2", { method, xEndExpr: '2', hExpr: '0.01', exactExprs: ['1/(1 - x)'] }).wrongExact,
    ).toEqual([]);
  },
);

test('the errors at every point are those against the closed form', () => {
  const run = runOf("y' = y - x^2 + 1", {
    method: 'rk4',
    y0Exprs: ['0.5'],
    hExpr: '0.2',
    xEndExpr: '2',
    exactExprs: ['(x + 1)^2 - exp(x)/2'],
  });
  check(run).errors[0].forEach((error, row) =>
    expect(Math.abs(error - run.exactErrors[0][row])).toBeLessThanOrEqual(0.2 * error),
  );
});

test('a run that cannot be checked to its end says so', () => {
  const { off, isSound, endErrors } = checked("y' = sin(1e9x)", { method: 'rk4', y0Exprs: ['0'] });
  expect({ to: off.to, isSound, endErrors }).toEqual({ to: 10, isSound: false, endErrors: null });
});
