import * as fc from 'fast-check';
import { check } from '../analysis/check';
import { runOf } from '../fixtures/problems';
import { finish } from '../job';
import { writingCsv } from './csv';
import { firstSpacing, leastSpacing } from './rows';
import { tabulate } from './tabulate';

const studyOf = (...runs) => ({ model: runs[0].model, runs, checks: [] });
const fixed = (text, method, hExpr, fields) => runOf(text, { method, hExpr, xEndExpr: '1', ...fields });
const auto = (x0Expr, xEndExpr, text = "y' = 0") =>
  studyOf(runOf(text, { method: 'auto', x0Expr, xEndExpr }));

function linesOf(study, spacing, style = 'dot') {
  let text = '';
  finish(writingCsv(tabulate(study, spacing), style, (piece) => (text += piece)));
  return text.trimEnd().split('\r\n');
}

describe('rows', () => {
  test.each([
    ['0', '10', 0.5],
    ['0', '2pi', 0.5],
    ['0', '3', 0.2],
    ['0', '150', 1],
    ['0.5', '3.5', 0.1],
    ['1e-6', '7', 0.5],
    ['pi', '-2', 0.2],
  ])('Automatic from %s to %s starts with Δ = %d, and has a row at 1', (x0, xEnd, delta) => {
    const study = auto(x0, xEnd);
    expect(firstSpacing(study)).toBe(delta);
    expect(Array.from(tabulate(study, delta).xs)).toContain(1);
  });

  test.each([
    ['0', '3e-9', 2e-10],
    ['0', '4e11', 2e10],
    ['1e9', '1e9 + 1', 0.05],
  ])('Automatic from %s to %s starts with Δ = %d', (x0, xEnd, delta) => {
    expect(firstSpacing(auto(x0, xEnd))).toBe(delta);
  });

  test.each(['rk4', 'dopri54'])('%s starts with its own steps', (method) => {
    expect(firstSpacing(studyOf(fixed("y' = y", method, '0.1')))).toBe('steps');
  });

  test.each([
    ['0', '0.4', 0.1, [0, 0.1, 0.2, 0.3, 0.4]],
    ['1', '2', 0.3, [1, 1.3, 1.6, 1.9, 2]],
    ['0.001', '1', 0.5, [0.001, 0.5, 1]],
    ['0.3', '-0.1', 0.1, [0.3, 0.2, 0.1, 0, -0.1]],
    ['0.1*3', '0.1*6', 0.1, [0.1 * 3, 0.4, 0.5, 0.1 * 6]],
    ['0', 'pi', Math.PI / 2, [0, Math.PI / 2, Math.PI]],
    ['0', '1', 50, [0, 1]],
    ['0', '1', 1e300, [0, 1]],
  ])('from %s to %s every %d', (x0, xEnd, delta, xs) => {
    expect(Array.from(tabulate(auto(x0, xEnd), delta).xs)).toEqual(xs);
  });

  test('run one way from end to end at any scale, no further apart than Δ', () => {
    const tenths = fc.integer({ min: -300, max: 300 });
    const powers = fc.integer({ min: -40, max: 40 });
    fc.assert(
      fc.property(tenths, tenths, fc.integer({ min: 1, max: 99 }), powers, (from, to, units, power) => {
        fc.pre(from !== to);
        const [x0, xEnd, delta] = [from, to, units].map((count) => Number(`${count}e${power}`));
        const run = runOf("y' = 0", { method: 'euler', x0Expr: `${x0}`, xEndExpr: `${xEnd}`, hExpr: '1e50' });
        const { xs } = tabulate(studyOf(run), delta);
        expect([xs[0], xs.at(-1)]).toEqual([x0, xEnd]);
        const gaps = Array.from(xs.subarray(1), (x, row) => (Math.sign(to - from) * (x - xs[row])) / delta);
        expect(gaps.filter((gap) => !(gap > 0.01 && gap < 1 + 1e-9))).toEqual([]);
      }),
      { seed: 13, numRuns: 500 },
    );
  });

  test('never outnumber the limit on points', () => {
    const study = auto('0', '10');
    expect(tabulate(study, leastSpacing(study)).xs).toHaveLength(20001);
    expect(tabulate(study, 1e-9).xs).toHaveLength(21);
  });

  test('end at a stop', () => {
    const run = runOf("y' = y^2", { xEndExpr: '2', hMinExpr: '1e-4' });
    expect(Array.from(tabulate(studyOf(run), 0.25).xs)).toEqual([0, 0.25, 0.5, 0.75, run.stopX]);
    expect(linesOf(studyOf(fixed("y' = 1/(y - 1)", 'implicitEuler', '0.1')), 0.05)).toEqual([
      'x,y,interpolated',
      '0,1,0',
    ]);
  });
});

describe('values', () => {
  test('of Automatic between its steps are right to five digits, and unmarked', () => {
    const [header, ...lines] = linesOf(auto('0', '10', "y' = y"), 0.5);
    expect([header, lines.length]).toEqual(['x,y', 21]);
    for (const [x, y] of lines.map((line) => line.split(','))) expect(y / Math.exp(x)).toBeCloseTo(1, 5);
  });

  test('between a fixed-step method’s points are marked, and the exact value is that of the row', () => {
    expect(linesOf(studyOf(fixed("y' = 2x", 'euler', '0.5', { exactExprs: ['1 + x^2'] })), 0.25)).toEqual([
      'x,y,exact_1,error_1,interpolated',
      '0,1,1,0,0',
      '0.25,1,1.0625,0.0625,1',
      '0.5,1,1.25,0.25,0',
      '0.75,1.25,1.5625,0.3125,1',
      '1,1.5,2,0.5,0',
    ]);
  });

  test.each([
    ['0.1', 0.3, 3],
    ['0.01', 0.07, 7],
    ['pi/20', Math.PI / 4, 5],
  ])('with h = %s and Δ = %d are the method’s own', (h, delta, steps) => {
    const run = fixed("y' = cos(x)", 'rk4', h, { x0Expr: '-3', xEndExpr: '100' });
    const { xs, interpolates, rowAt } = tabulate(studyOf(run), delta);
    expect(interpolates).toEqual([false]);
    for (let row = 0; row < xs.length - 1; row++)
      expect(rowAt(row)).toMatchObject({
        values: [run.points.y[0][row * steps]],
        readings: [{ isInterpolated: false }],
      });
  });

  test('of formulas follow the variables', () => {
    const run = fixed("y'' = -k y\nk = 4\nE = y'^2/2 + k y^2/2", 'rk4', '0.01', { y0Exprs: ['1', '0'] });
    const [header, ...lines] = linesOf(studyOf(run), 0.125);
    expect(header).toBe("x,y,y',E,interpolated");
    for (const line of lines) expect(Number(line.split(',')[3])).toBeCloseTo(2, 7);
  });
});

describe('several runs', () => {
  test('stand side by side, and share the exact column', () => {
    const runs = ['0.5', '0.25'].map((h) => fixed("y' = 2x", 'euler', h, { exactExprs: ['1 + x^2'] }));
    expect(linesOf(studyOf(...runs), 'steps', 'comma')).toEqual([
      'x;y (euler h=0,5);y (euler h=0,25);exact_1;error_1 (euler h=0,5);error_1 (euler h=0,25)',
      '0;1;1;1;0;0',
      '0,5;1;1,125;1,25;0,25;0,125',
      '1;1,5;1,75;2;0,5;0,25',
    ]);
  });

  test('go on past the first one’s stop, which leaves its cells empty', () => {
    const runs = ['implicitEuler', 'euler'].map((method) => fixed("y' = y^2\nf = x + 1", method, '0.5'));
    expect(linesOf(studyOf(...runs), 'steps').map((line) => line.split(',').slice(0, 5).join())).toEqual([
      'x,y (implicitEuler h=0.5),y (euler h=0.5),f (implicitEuler h=0.5),f (euler h=0.5)',
      '0,1,1,1,1',
      '0.5,,1.5,,1.5',
      '1,,2.625,,2',
    ]);
  });
});

test('the rows that are off are those after the last good point, up to the next good one', () => {
  const run = fixed("y' = -50(y - 1)", 'implicitEuler', '0.1', { y0Exprs: ['0'] });
  const { xs, rowAt } = tabulate({ ...studyOf(run), checks: [check(run)] }, 0.05);
  expect(Array.from(xs).filter((_, row) => rowAt(row).readings[0].isOff)).toEqual([0.05, 0.1, 0.15]);
});

test('far from 0, a row that only rounding parts from a point is that point', () => {
  const run = fixed("y' = 1", 'euler', '0.1', { x0Expr: '1.7e9 + 0.1', xEndExpr: '1.7e9 + 9' });
  const { xs, rowAt } = tabulate(studyOf(run), 0.2);
  expect(Array.from(xs).filter((_, row) => rowAt(row).readings[0].isInterpolated)).toEqual([]);
});
