import { systemOf } from '../../codegen/system';
import { LIMITS, problemOf } from '../../fixtures/problems';
import { prepare } from '../../problem/prepare';
import { resize, startTrajectory } from '../trajectory';
import { pointAt } from './points';
import { stiffBurstOf } from './rosenbrock';

/** Equal steps, which infinite floors keep from being rejected. */
function stepped(text, y0, [x0, xEnd], steps) {
  const system = systemOf(prepare(problemOf(text), LIMITS).prepared.model.rightSides);
  const path = startTrajectory(x0, y0, true);
  resize(path, steps + 1);
  const h = Math.abs(xEnd - x0) / steps;
  const floors = new Float64Array(y0.length).fill(Infinity);
  const control = { xEnd, tolerance: 1, floors, asked: h, shortest: 0, longest: h, stiffness: 0 };
  expect(stiffBurstOf(system, [])(path, control, steps)).toBe('arrived');
  return path;
}

// u = 1/(2 − sin x), v = u·e^x and w = ln u: nonlinear, coupled, and with x on the right.
const TEXT = "u' = u^2 cos(x)\nv' = v + v exp(w)cos(x)\nw' = v exp(-x)cos(x)";
const exact = (x) => [1 / (2 - Math.sin(x)), Math.exp(x) / (2 - Math.sin(x)), -Math.log(2 - Math.sin(x))];
const errorAt = (path, x) => Math.hypot(...exact(x).map((value, i) => pointAt(path, x).y[i] - value));

describe.each([
  [0.25, 1.25],
  [1.25, 0.25],
])('Rodas5P from %d to %d', (x0, xEnd) => {
  test('converges with order 5', () => {
    const [coarse, fine] = [32, 64].map((steps) =>
      errorAt(stepped(TEXT, exact(x0), [x0, xEnd], steps), xEnd),
    );
    expect(Math.abs(Math.log2(coarse / fine) - 5)).toBeLessThan(0.2);
  });

  test('has an interpolant of order 4, whose error within one step goes with h⁵', () => {
    const [coarse, fine] = [64, 128].map((steps) =>
      errorAt(stepped(TEXT, exact(x0), [x0, xEnd], steps), x0 + (0.3 * (xEnd - x0)) / steps),
    );
    expect(Math.abs(Math.log2(coarse / fine) - 5)).toBeLessThan(0.2);
  });
});

test('Rodas5P damps a very fast mode in one step', () => {
  expect(Math.abs(stepped("y' = -1e12y", [1], [0, 1], 1).y[0][1])).toBeLessThan(1e-10);
});
