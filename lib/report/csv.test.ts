import * as fc from 'fast-check';
import { toCsv } from './csv';
import { runOf } from '../fixtures/problems';

const euler = { method: 'euler', xEndExpr: '1', hExpr: '0.5' };

test('the header has x, the names, then exact and error for each variable', () => {
  const run = runOf("θ' = 1\nзаек' = 0", { ...euler, exactExprs: ['1 + x', '1.25'] });
  expect(toCsv(run, 'dot').split('\r\n')).toEqual([
    '\ufeffx,θ,заек,exact_1,error_1,exact_2,error_2',
    '0,1,1,1,0,1.25,0.25',
    '0.5,1.5,1,1.5,0,1.25,0.25',
    '1,2,1,2,0,1.25,0.25',
    '',
  ]);
});

test('the comma style uses decimal commas and semicolons', () => {
  expect(toCsv(runOf("y' = -3", euler), 'comma')).toBe('x;y\r\n0;1\r\n0,5;-0,5\r\n1;-2\r\n');
});

test('only a header that is not ASCII starts with a byte-order mark', () => {
  expect(toCsv(runOf("θ' = 0", euler), 'comma')).toMatch(/^\ufeffx;θ\r/);
  expect(toCsv(runOf("theta_1' = 0", euler), 'comma')).toMatch(/^x;theta_1\r/);
});

test('cells are empty where the exact solution is not finite', () => {
  expect(toCsv(runOf("y' = 0", { ...euler, exactExprs: ['1/x'] }), 'dot')).toContain(
    '\r\n0,1,,\r\n0.5,1,2,1\r\n',
  );
});

test('every double reads back unchanged', () => {
  const finite = fc.double({ noNaN: true, noDefaultInfinity: true }).filter((value) => value !== 0);
  fc.assert(
    fc.property(finite, (value) => {
      const csv = toCsv(runOf("y' = 0", { ...euler, y0Exprs: [String(value)] }), 'dot');
      expect(Number(csv.split('\r\n')[1].split(',')[1])).toBe(value);
    }),
    { seed: 1 },
  );
});
