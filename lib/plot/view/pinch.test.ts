import * as fc from 'fast-check';
import { pinchZoom } from './pinch';

const zoomOf = ([x0, y0], [x, y]) => Object.values(pinchZoom({ x: x0, y: y0 }, { x, y }, false));
const polar = (distance, degrees) =>
  [Math.cos, Math.sin].map((part) => distance * part((degrees * Math.PI) / 180));
const distances = fc.integer({ min: 20, max: 400 });
const angles = fc.integer({ min: 0, max: 90 });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 13, numRuns: 2000 });

// prettier-ignore
test.each([
  ['from close together', [38, 38], [152, 152], [4, 4]],
  ['from touching', [15, 15], [75, 75], [5, 5]],
  ['from close together, level', [30, 4], [180, 12], [6, 1]],
  ['from close together, upright', [6, 35], [20, 175], [1, 5]],
  ['that levels out', [90, 45], [240, 5], [2.67, 1]],
  ['that rises upright', [45, 90], [5, 240], [1, 2.67]],
  ['that closes level', [240, 45], [80, 2], [0.33, 1]],
  ['that closes until the fingers meet', [100, 100], [28, 3], [0.23, 0.2]],
  ['that opens from level to diagonal', [60, 0], [150, 150], [2.5, 3.54]],
  ['along x from a diagonal hold', [100, 100], [200, 100], [2, 1]],
  ['that closes along y from a diagonal hold', [150, 150], [150, 90], [1, 0.6]],
])('a pinch %s zooms as the hand means', (_, from, to, zoom) => {
  zoomOf(from, to).forEach((factor, axis) => expect(factor / zoom[axis]).toBeCloseTo(1, 1));
});

test('a straight pinch, at any angle and size, zooms its main axis by the spread', () => {
  check(distances, distances, angles, (from, to, angle) => {
    expect(zoomOf(polar(from, angle), polar(to, angle))[angle < 45 ? 0 : 1]).toBeCloseTo(to / from, 9);
  });
});

test('however the hand turns, no axis goes against the pinch', () => {
  check(distances, distances, angles, angles, (from, to, first, last) => {
    for (const factor of zoomOf(polar(from, first), polar(to, last))) {
      if (to === from) expect(factor).toBeCloseTo(1, 9);
      else expect(Math.log(factor) * (to - from)).toBeGreaterThanOrEqual(0);
    }
  });
});

test('a hand that turns by up to 30° still gets most of its pinch', () => {
  check(distances, angles, fc.integer({ min: -30, max: 30 }), (from, angle, turn) => {
    const [near, far] = [polar(from, angle), polar(2 * from, angle + turn).map(Math.abs)];
    expect(Math.max(...zoomOf(near, far))).toBeGreaterThan(1.8);
    expect(Math.min(...zoomOf(far, near))).toBeLessThan(1 / 1.8);
  });
});

test('a tenth of a point never makes the view jump', () => {
  check(distances, distances, angles, angles, (from, to, first, last) => {
    const [start, [x, y]] = [polar(from, first), polar(to, last)];
    const nudged = zoomOf(start, [x + 0.1, y + 0.1]);
    zoomOf(start, [x, y]).forEach((factor, axis) =>
      expect(Math.abs(Math.log(nudged[axis] / factor))).toBeLessThan(0.06),
    );
  });
});
