import { formatApart, formatNumber, formatPadded, paddedLength } from './format';

test.each([
  [2 * Math.PI, '6.2831853', '6.28319'],
  [100, '100.00000', '100'],
  [0, '0.0000000', '0'],
  [2.5e-5, '2.5000000e-5', '2.5e-5'],
  [-3.5e173, '-3.5000000e173', '-3.5e173'],
  [1e20, '1.0000000e20', '1e20'],
  [NaN, '', ''],
])('%d is written %s in the table and %s in prose', (value, padded, short) => {
  expect([formatPadded(value, 8), formatNumber(value)]).toEqual([padded, short]);
});

test.each([-1.23456789e-300, -0.000123456789])('%d fits a table cell', (value) => {
  expect(formatPadded(value, 8).length).toBeLessThanOrEqual(paddedLength(8));
});

test('a stop far from zero is told from x0', () => {
  expect(formatApart(1e9 + 1, 1e9)).toBe('1000000001');
  expect(formatApart(1e9 + 10, 1e9)).toBe('1000000010');
});
