import { lastY, runOf } from '../fixtures/problems';
import { chainLegend, rewriteHigherOrder } from './higher-order';
import { outlineOf } from './outline';

test.each([
  [2, "-y - 0,5y'", '-y1 - 0,5y2'],
  [2, "y'' = -y", '-y1'],
  [3, "y’’ + y'y + y'x", 'y3 + y2 y1 + y2 x'],
  [3, 'y” - y^2 + y²', 'y3 - y1^2 + y1²'],
  [2, "y^(1/2) + y'^(2)", 'y1^(1/2) + y2^(2)'],
  [5, 'y^(4) + y ^ ( 0 )', 'y5 + y1'],
  [1, 'sin(x) y', 'sin(x) y1'],
  [2, "-2xy'", '-2xy2'],
  [3, "-yy''", '-y1y3'],
  [2, '-k𝑦 + sin t, k = 4', '-ky1 + sin t, k = 4'],
])('order %d: %s becomes %s', (order, text, rightSide) => {
  const { equations } = rewriteHigherOrder(order, text);
  expect(equations).toHaveLength(order);
  expect(equations[order - 1]).toBe(`y${order}' = ${rightSide}`);
});

test('a bracketed order is reported as a derivative, and a power is not', () => {
  expect(rewriteHigherOrder(3, 'y^(2) + y^2 + y^(2)').bracketedOrders).toEqual([2]);
  expect(rewriteHigherOrder(3, "y'' + y^2").bracketedOrders).toEqual([]);
});

test.each([
  [2, "y + y''", 5, 'error.derivativeTooHigh'],
  [2, 'x + y^(2)', 5, 'error.derivativeTooHigh'],
  [9, 'y^(10)', 1, 'error.derivativeTooHigh'],
  [2, "y' + y1", 6, 'error.unknownName'],
  [2, "y' + ky", 6, 'error.unknownName'],
  [2, "y'' + y = 0", 1, 'error.derivativeTooHigh'],
  [2, '', 1, 'error.endsEarly'],
])('order %d: “%s” is refused at column %d', (order, text, column, messageKey) => {
  expect(rewriteHigherOrder(order, text)).toMatchObject({
    equations: null,
    errors: [{ column, messageKey }],
  });
});

test('the ninth-order equation y^(9) = y^(8) is solved by e^x', () => {
  const run = runOf(rewriteHigherOrder(9, 'y^(8)').equations.join('\n'), { xEndExpr: '1' });
  expect(lastY(run)[0]).toBeCloseTo(Math.E, 5);
});

test('the lines that it writes are known again, and no others', () => {
  const legendOf = (lines) => chainLegend(outlineOf(lines))?.replace(/\s+/g, ' ');
  expect(legendOf(rewriteHigherOrder(3, '-y').equations)).toBe('y1 = y, y2 = y′, y3 = y′′');
  expect(legendOf(["y1' = 2y2", "y2' = -y1"])).toBeUndefined();
});
