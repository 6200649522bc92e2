import { CASES, faultsOf } from './fixtures/cases';
import { LIMITS, problemOf } from './fixtures/problems';
import { solve } from './index';

test.each(CASES)('reference case: $name', (referenceCase) => {
  expect(faultsOf(referenceCase)).toEqual([]);
});

test('the case checker notices a wrong value', () => {
  const [first] = CASES;
  expect(faultsOf({ ...first, expect: { ...first.expect, yLast: [4.86579], stepsTaken: 9 } })).toHaveLength(
    2,
  );
});

test('an invalid problem gives status error, not an exception', () => {
  expect(solve(problemOf("y' = ("), LIMITS)).toMatchObject({ status: 'error', stepsTaken: 0 });
  expect(solve(problemOf("y' = y", { method: 'toString' }), LIMITS).status).toBe('error');
  expect(solve(problemOf("y' = y", { y0Exprs: [] }), LIMITS).errors[0].field).toBe('y0Exprs.0');
});
