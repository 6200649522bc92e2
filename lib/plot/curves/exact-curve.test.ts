import { distanceTo, frameOf } from '../../fixtures/plots';
import { exactStrokes } from './exact-curve';
import { isWithin, toPixels } from '../view/viewport';

const frame = frameOf([0, 10], [-5, 5]);
const bridges = (strokes, x) =>
  strokes.some((stroke) => stroke[0] < 34 * x && stroke[stroke.length - 2] > 34 * x);

test.each([
  ['a wave', (x) => 4 * Math.sin(3 * x)],
  ['a steep front', (x) => 4 * Math.tanh(300 * (x - 3.3))],
  ['a corner', (x) => Math.abs(x - 3.3) - 2],
])('%s is one unbroken stroke within a pixel of the function', (_, exact) => {
  const strokes = exactStrokes(exact, [0, 10], frame);
  expect(strokes).toHaveLength(1);
  for (let x = 0; x <= 10; x += 0.013)
    expect(distanceTo(strokes, toPixels(frame, { x, y: exact(x) }))).toBeLessThan(1);
});

test.each([
  ['an odd pole', (x) => 0.01 / (x - 3.3)],
  ['an even pole', (x) => 0.001 / (x - 3.3) ** 2],
  ['a logarithmic pole', (x) => Math.log(Math.abs(x - 3.3)) / 3],
  ['a jump', (x) => Math.sign(x - 3.3)],
  ['a gap', (x) => Math.sqrt(Math.abs(x - 3.3) - 0.5)],
])('the curve is broken at %s', (_, exact) => {
  const strokes = exactStrokes(exact, [10, 0], frame);
  expect([1, 3.3, 6].map((x) => bridges(strokes, x))).toEqual([true, false, true]);
});

test('it is drawn over the problem’s interval only, up to the edge of its domain', () => {
  const [stroke, ...others] = exactStrokes((x) => Math.sqrt(7 - x), [2, 9], frame);
  expect(others).toEqual([]);
  expect(stroke[0]).toBeCloseTo(68);
  expect(distanceTo([stroke], { x: 238, y: 230 })).toBeLessThan(1);
});

test('a function too wild for the screen costs a bounded number of samples', () => {
  const exact = jest.fn((x) => Math.sin(1e9 * x * x));
  const strokes = exactStrokes(exact, [0, 10], frame);
  expect(exact.mock.calls.length).toBeLessThan(5 * frame.width);
  expect(strokes.every(([x, y]) => isWithin(frame, { x, y }, 0))).toBe(true);
});
