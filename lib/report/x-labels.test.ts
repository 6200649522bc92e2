import * as fc from 'fast-check';
import { runOf } from '../fixtures/problems';
import { xLabel, xLabelRoom } from './x-labels';

const labelsOf = (xs, digits = 8) => Array.from(xs, (_, row) => xLabel(Float64Array.from(xs), row, digits));
const gridOf = (x0Expr, xEndExpr, hExpr) =>
  runOf("y' = 0", { method: 'euler', x0Expr, xEndExpr, hExpr }).points.x;

test.each([
  [['0', '0.075', '0.025'], 8, '0 0.025 0.05 0.075'],
  [['-0.3', '0.1', '0.1'], 12, '-0.3 -0.2 -0.1 0 0.1'],
  [['0.3', '-0.1', '0.1'], 8, '0.3 0.2 0.1 0 -0.1'],
  [['0', '2pi', 'pi'], 8, '0 3.1415927 6.2831853'],
  [['100', '100.25', '0.125'], 4, '100 100.125 100.25'],
  [['1e9', '1e9 + 20', '10'], 4, '1000000000 1000000010 1000000020'],
  [['1.7e9', '1.7e9 + 0.2', '0.1'], 8, '1700000000 1700000000.1 1700000000.2'],
  [['0', '3e-9', '1e-9'], 8, '0 1e-9 2e-9 3e-9'],
  [['0', '2e20', '1e20'], 8, '0 1e20 2e20'],
  [['5e-17', '2', '1'], 8, '5e-17 1 2'],
])('the grid %j to %d digits reads %s', (grid, digits, text) => {
  expect(labelsOf(gridOf(...grid), digits).join(' ')).toBe(text);
});

test('the rounding of a far x0 does not show near 0', () => {
  const xs = gridOf('-1000', '1', '0.1');
  expect([9999, 10000, 10001].map((row) => xLabel(xs, row, 12))).toEqual(['-0.1', '0', '0.1']);
});

test('neighbours always differ, and keep their order', () => {
  const gaps = fc.array(
    fc.tuple(fc.double({ min: 1, max: 10, noNaN: true }), fc.integer({ min: -17, max: 2 })),
  );
  fc.assert(
    fc.property(fc.double({ min: -1e9, max: 1e9, noNaN: true }), gaps, (x0, steps) => {
      let x = x0;
      const xs = [...new Set([x0, ...steps.map(([size, power]) => (x += size * 10 ** power))])];
      const read = labelsOf(xs, 4).map(Number);
      expect(read.filter((value, row) => row > 0 && !(value > read[row - 1]))).toEqual([]);
    }),
    { seed: 13, numRuns: 1000 },
  );
});

test('there is room for the steps that crowd before a blow-up', () => {
  const xs = runOf("y' = y^2", { xEndExpr: '2' }).points.x;
  const { whole, rest } = xLabelRoom(xs, 4);
  expect(whole + rest).toBeGreaterThanOrEqual(Math.max(...labelsOf(xs, 4).map(({ length }) => length)));
});
