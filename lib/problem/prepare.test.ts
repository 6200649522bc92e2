import { LIMITS, problemOf } from '../fixtures/problems';
import { prepare, validate } from './prepare';

const faults = (text, fields) =>
  validate(problemOf(text, fields), LIMITS).map(
    ({ field, line, messageKey }) => `${field} ${line} ${messageKey}`,
  );

test.each([
  [{ x0Expr: ' ' }, 'x0Expr 1 error.emptyField'],
  [{ x0Expr: '-1e308', xEndExpr: '1e308' }, 'xEndExpr 1 error.intervalTooLong'],
  [{ y0Exprs: ['sqrt(-1)'] }, 'y0Exprs.0 1 error.notFinite'],
  [{ y0Exprs: ['k'] }, 'y0Exprs.0 1 error.unknownName'],
  [{ atolExpr: '-1' }, 'atolExpr 1 error.negative'],
  [{ exactExprs: ['x', '', 'x'] }, 'exactExprs 3 error.exactCount'],
  [{ exactExprs: ['z = x'] }, 'exactExprs 1 error.exactName'],
])('%j gives just %s', (fields, fault) => {
  expect(faults("y' = y", fields)).toEqual([fault]);
});

test('each faulty line is reported under its number as typed', () => {
  expect(faults("\na' = b +\n\nb' = k")).toEqual([
    'equations 2 error.endsEarly',
    'equations 4 error.unknownName',
  ]);
});

test('a variable cannot have two exact lines', () => {
  expect(faults("a' = 1\nb' = 1", { exactExprs: ['a = x', 'a = x'] })).toEqual([
    'exactExprs 2 error.nameRepeated',
  ]);
});

test.each(['10', '2pi', '123456.789', '1e-7'])('the step suggested for 0 to %s is accepted', (xEndExpr) => {
  const problem = problemOf("y' = y", { method: 'rk4', xEndExpr, hExpr: '1e-13' });
  const { cure } = validate(problem, LIMITS)[0].params;
  expect(validate({ ...problem, hExpr: `${cure}` }, LIMITS)).toEqual([]);
  expect(validate({ ...problem, hExpr: `${0.9 * cure}` }, LIMITS)).toHaveLength(1);
});

test('readings cover the fields and the exact box', () => {
  const { readings } = prepare(problemOf("y' = y", { xEndExpr: '1/2pi', exactExprs: ['e^-2x'] }), LIMITS);
  expect(readings.map(({ field, text }) => [field, text])).toEqual([
    ['xEndExpr', '(1/2)·pi = 1.5708'],
    ['exactExprs', 'e^(-2)·x'],
  ]);
});
