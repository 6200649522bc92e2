import { lastY, runOf } from '../fixtures/problems';
import { endOf, TEXTBOOK } from '../fixtures/textbook';

test.each(TEXTBOOK)('%s is solved as printed', (_, text, header, start, slopes) => {
  const run = runOf(text, { y0Exprs: [], xEndExpr: `${start[0] + 1}`, method: 'rk4', hExpr: '0.01' });
  expect([run.model.independent, ...run.model.variables].join()).toBe(header);
  expect(lastY(run)).toEqual(endOf(start, slopes).map((value) => expect.closeTo(value, 9)));
});

test.each([
  ["y' = step(t - 0.53) - y", 2, Math.exp(-2) + 1 - Math.exp(-1.47)],
  ["y' = 1000heaviside(t - 5)heaviside(5.001 - t)", 10, 2],
  ["y' = if(5 < t < 5.001, 1000, 0)", 10, 2],
  ["y' = if(y < 2, y, ln(y - 1) - ln(y - 1) + 1)", 3, 5 - Math.LN2],
  ["y' = if(t ≥ 1, sqrt(t - 1), 0)", 2, 5 / 3],
  ["y' = mod(t, 1)", 20, 11],
  ["y' = if(mod(t, 1) < 0.01, 100, 0)", 20.5, 22],
  ["y' = ceil(t)", 4.5, 13.5],
  ["y' = round(t)", 4.25, 10],
  ["y' = (t - 1)^(1/3)", 9, 12.25],
])('Automatic solves %s', (text, xEnd, expected) => {
  const run = runOf(text, { method: 'auto', xEndExpr: `${xEnd}` });
  expect([run.status, lastY(run)[0] / expected]).toEqual(['done', expect.closeTo(1, 5)]);
});
