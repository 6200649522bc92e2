import { lastY, runOf } from '../fixtures/problems';
import { METHODS } from './method-table';
import { METHOD_IDS } from './spec';

const EIGHT = METHOD_IDS.filter((method) => method !== 'auto');
const FIXED = EIGHT.filter((method) => method !== 'dopri54');
const DIRECTIONS = [
  [0.25, 1.25],
  [1.25, 0.25],
];

// y = 1/(2 − sin x)
const EQUATION = "y' = y^2 cos(x)";
const exact = (x) => 1 / (2 - Math.sin(x));
const between = (x0, xEnd, y0) => ({ x0Expr: `${x0}`, xEndExpr: `${xEnd}`, y0Exprs: [`${y0}`] });

function endError(method, x0, xEnd, steps) {
  const h = (xEnd - x0) / steps;
  if (method !== 'dopri54') {
    return (
      lastY(runOf(EQUATION, { method, ...between(x0, xEnd, exact(x0)), hExpr: `${Math.abs(h)}` }))[0] -
      exact(xEnd)
    );
  }
  // A chain of one-step runs holds Dormand–Prince to a fixed step.
  let y = exact(x0);
  for (let n = 0; n < steps; n++) {
    const run = runOf(EQUATION, {
      method,
      ...between(x0 + n * h, x0 + (n + 1) * h, y),
      hExpr: '9',
      rtolExpr: '1',
    });
    expect(run.stepsTaken).toBe(1);
    [y] = lastY(run);
  }
  return y - exact(xEnd);
}

describe.each(DIRECTIONS)('from %d to %d', (x0, xEnd) => {
  test.each(EIGHT)('%s converges with its order', (method) => {
    const steps = method === 'dopri54' ? 32 : 256;
    const order = Math.log2(endError(method, x0, xEnd, steps) / endError(method, x0, xEnd, 2 * steps));
    expect(Math.abs(order - METHODS[method].order)).toBeLessThan(0.2);
  });

  test.each(METHOD_IDS)('%s integrates a polynomial of its order exactly', (method) => {
    const { order } = METHODS[method];
    const run = runOf(`y' = ${order}x^${order - 1}`, {
      method,
      ...between(x0, xEnd, x0 ** order),
      hExpr: '0.15',
    });
    expect(lastY(run)[0]).toBeCloseTo(xEnd ** order, 12);
  });

  test('the continuous extension is as accurate between the points as its tolerance', () => {
    const run = runOf(EQUATION, between(x0, xEnd, exact(x0)));
    const xs = run.points.x;
    for (let n = 0; n < run.stepsTaken; n++) {
      const x = xs[n] + 0.4 * (xs[n + 1] - xs[n]);
      expect(Math.abs(run.at(x)[0] - exact(x))).toBeLessThan(1e-5);
    }
  });

  test.each(FIXED)('%s keeps its order between its points', (method) => {
    const [run, finer] = [64, 128].map((steps) =>
      runOf(EQUATION, { method, ...between(x0, xEnd, exact(x0)), hExpr: `1/${steps}` }),
    );
    const worst = ({ at, points: { x: xs } }) =>
      Math.max(
        ...xs.slice(1).map((x, n) => Math.abs(at(0.4 * x + 0.6 * xs[n])[0] - exact(0.4 * x + 0.6 * xs[n]))),
      );
    expect(Math.abs(Math.log2(worst(run) / worst(finer)) - METHODS[method].order)).toBeLessThan(0.2);
    expect([...run.points.x].map((x) => run.at(x)[0])).toEqual([...run.points.y[0]]);
    expect([0.2, 1.3].map(run.at)).toEqual([[NaN], [NaN]]);
  });
});

test.each(FIXED)('%s puts its points at x0 + k·h and ends on x end', (method) => {
  const { x } = runOf("y' = -y", { method, x0Expr: '0.3', xEndExpr: '2.05' }).points;
  expect([...x]).toEqual([...Array.from({ length: 18 }, (_, k) => 0.3 + k * 0.1), 2.05]);
});

test.each(['implicitEuler', 'trapezoid'])(
  '%s solves a dense linear system that needs row swaps',
  (method) => {
    const matrix = [
      [2, 30, -4, 1],
      [-30, 2, 7, 50],
      [4, -7, -1, 9],
      [-1, -50, -9, -3],
    ];
    const equations = matrix.map(
      (row, i) => `y${i}' = ${row.map((entry, j) => `(${entry})y${j}`).join(' + ')}`,
    );
    const z = lastY(runOf(equations.join('\n'), { method, xEndExpr: '0.5', hExpr: '0.5' }));
    const weight = method === 'trapezoid' ? 0.5 : 1;
    matrix.forEach((row, i) => {
      const slope = row.reduce((sum, entry, j) => sum + entry * (weight * z[j] + 1 - weight), 0);
      expect(z[i]).toBeCloseTo(1 + 0.5 * slope, 9);
    });
  },
);

test.each([0.37, 3.1, 7, 9.6])('Dormand–Prince finds a narrow pulse at %d in both directions', (centre) => {
  const pulse = `y' = exp(-400(x - ${centre})^2)`;
  const area = Math.sqrt(Math.PI) / 20;
  expect(lastY(runOf(pulse, between(0, 10, 0)))[0]).toBeCloseTo(area, 5);
  expect(lastY(runOf(pulse, between(10, 0, 0)))[0]).toBeCloseTo(-area, 5);
});

test.each(EIGHT)('%s gives the same points when the equations are too large to inline', (method) => {
  const padding = Array.from({ length: 200 }, (_, k) => `+0(u+${k})`).join('');
  for (const forcing of ['sin(x)', '1']) {
    const [inlined, called] = ['', padding].map((extra) =>
      runOf(`u' = v${extra}\nv' = ${forcing} - u^3`, {
        method,
        exactExprs: [`x${extra.replace(/u/g, 'x')}`, '1'],
      }),
    );
    expect([called.points, called.exact]).toEqual([inlined.points, inlined.exact]);
  }
});

describe.each(['implicitEuler', 'trapezoid'])('%s', (method) => {
  test.each([1e-6, 1e-9, 1e-12, 1e-20, 1e-100])(
    'solves second-order kinetics at the scale %d as it does at 1',
    (scale) => {
      const [atOne, scaled] = [1, scale].map((unit) =>
        runOf(`c' = -${1 / unit}c^2`, { method, y0Exprs: [`${unit}`] }),
      );
      expect(scaled.status).toBe('done');
      expect(lastY(scaled)[0] / scale).toBeCloseTo(lastY(atOne)[0], 8);
    },
  );

  test.each([1e-9, 1e-12, 1e-20])(
    'solves a variable of size %d beside one of 300 as it does alone',
    (scale) => {
      const line = `a' = -${1 / scale}a^2`;
      const [alone] = lastY(runOf(line, { method, y0Exprs: [`${scale}`] }));
      const [, beside] = lastY(runOf(`T' = -T/100\n${line}`, { method, y0Exprs: ['300', `${scale}`] }));
      expect(beside / alone).toBeCloseTo(1, 8);
    },
  );

  test('is not stopped by a variable that is only rounding noise', () => {
    const run = runOf("u' = -u\nv' = 1e3(sin(u)^2 + cos(u)^2 - 1 - v)", { method, y0Exprs: ['1', '0'] });
    expect(run.status).toBe('done');
    expect(lastY(run)[1]).toBeCloseTo(0, 10);
  });

  test.each(['0', '1e-20'])('leaves a stiff start at %s as it would any other', (y0) => {
    const run = runOf("y' = 1e4(2 - exp(y))", { method, y0Exprs: [y0], hExpr: '1e-4', xEndExpr: '0.01' });
    expect(lastY(run)[0]).toBeCloseTo(Math.LN2, 9);
  });
});

test.each([1e-7, 1e-9, 1e-12, 1e-30])(
  'the default method and tolerances solve kinetics of size %d',
  (scale) => {
    const line = `a' = -${1 / scale}a^2`;
    expect(lastY(runOf(line, { y0Exprs: [`${scale}`] }))[0] / scale).toBeCloseTo(1 / 11, 5);
  },
);

test.each([
  [{ y0Exprs: ['1', '2e-9'] }, 1e-15],
  [{ y0Exprs: ['1', '2e-9'], atolExpr: '1e-8' }, 1e-8],
  [{ y0Exprs: ['1', 'sin(pi)'] }, 1e-9],
  [{ y0Exprs: ['0', '1e-6'] }, 1e-9],
])('%j runs with atol %d', (fields, atol) => {
  expect(runOf("u' = v\nv' = -u", fields).spec.atol).toBe(atol);
});

describe('a long implicit step keeps to the root that grows out of the old y', () => {
  // One step of y' = 10y(1 − y) from 0.01 with h = 1/2 solves 5z² − 4z = 0.01. Newton first finds the negative root.
  const root = (4 + Math.sqrt(16.2)) / 10;
  const step = { method: 'implicitEuler', xEndExpr: '0.5', hExpr: '0.5' };

  test('when two wrong roots make the determinant positive', () => {
    const run = runOf("u' = 10u*(1 - u)\nv' = 10v*(1 - v)", { ...step, y0Exprs: ['0.01', '0.01'] });
    expect(lastY(run)).toEqual([expect.closeTo(root, 9), expect.closeTo(root, 9)]);
  });

  test('when the diagonal is positive, and the rows are swapped', () => {
    const [sum, difference] = ['10(u + v)(1 - u - v)', '100(v - u)'];
    const text = `u' = (${sum} + ${difference})/2\nv' = (${sum} - ${difference})/2`;
    const [u, v] = lastY(runOf(text, { ...step, y0Exprs: ['0.005', '0.005'] }));
    expect(u + v).toBeCloseTo(root, 9);
  });
});

test('Dormand–Prince rejects a step whose second stage alone is undefined', () => {
  // The first trial has its second stage at 0.2, and the next ends there.
  const run = runOf("y' = (x - 0.2)/(x - 0.2)", { method: 'dopri54', xEndExpr: '1', hExpr: '1' });
  expect(run).toMatchObject({ status: 'done', rejectedSteps: 2 });
  expect(run.points.x[1]).toBeCloseTo(0.04, 15);
});

test('Dormand–Prince finds a narrow pulse that is a thousandth of y', () => {
  const run = runOf("y' = 0.01exp(-400(x - 7)^2)", { method: 'dopri54' });
  expect((lastY(run)[0] - 1) / ((0.01 * Math.sqrt(Math.PI)) / 20)).toBeCloseTo(1, 1);
});

test.each(METHOD_IDS)('a second %s run of the same equations compiles nothing', (method) => {
  const text = "u' = v + 0.123x\nv' = sqrt(2 - x) - u";
  runOf(text, { method, exactExprs: ['x', '1'] });
  const compiler = jest.spyOn(globalThis, 'Function');
  const other = { x0Expr: '1', xEndExpr: '-1', hExpr: '0.03', y0Exprs: ['2', '3'], rtolExpr: '1e-3' };
  runOf(text.replace(/u/g, 'w'), { method, exactExprs: ['x', '1'], ...other });
  runOf(text, { method });
  expect(compiler).not.toHaveBeenCalled();
  runOf(`y' = ${METHOD_IDS.indexOf(method)}.123y`, { method });
  expect(compiler).toHaveBeenCalled();
  compiler.mockRestore();
});
