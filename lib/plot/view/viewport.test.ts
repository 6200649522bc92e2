import * as fc from 'fast-check';
import { frameOf, SIZE } from '../../fixtures/plots';
import { afterLanding, afterLifting, afterMoving, heldView } from './grip';
import {
  fitAxis,
  toPixels,
  toValues,
  transformBetween,
  viewBetween,
  withEqualScales,
  zoomedAt,
} from './viewport';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const axes = fc
  .tuple(fc.integer({ min: -300, max: 300 }), between(-1000, 1000))
  .map(([exponent, offset]) => ({ centre: offset * 10 ** exponent, radius: 10 ** exponent, log: false }));
const frames = fc.record({ x: axes, y: axes }).map((view) => ({ ...SIZE, view }));
const pixels = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const check = (property) => fc.assert(property, { seed: 6, numRuns: 500 });
const expectSame = (a, b) => expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeLessThan(1e-3);
const drift = (frame, view, from, to) => expectSame(toPixels({ ...frame, view }, toValues(frame, from)), to);

test('pixels and values convert back and forth', () => {
  check(fc.property(frames, pixels, (frame, pixel) => drift(frame, frame.view, pixel, pixel)));
});

test('a zoom keeps its point in place, all the way there', () => {
  check(
    fc.property(frames, pixels, between(0.1, 10), between(0, 1), (frame, pixel, zoom, share) => {
      drift(frame, viewBetween(frame.view, zoomedAt(frame, pixel, zoom), share), pixel, pixel);
    }),
  );
});

test('the transform puts a drawn point where the new view has it', () => {
  check(
    fc.property(frames, pixels, pixels, (frame, pixel, focus) => {
      const view = zoomedAt(frame, focus, 3);
      const { translateX, translateY, scaleX, scaleY } = Object.assign(
        {},
        ...transformBetween(frame.view, view, SIZE),
      );
      drift(frame, view, pixel, {
        x: SIZE.width / 2 + translateX + scaleX * (pixel.x - SIZE.width / 2),
        y: SIZE.height / 2 + translateY + scaleY * (pixel.y - SIZE.height / 2),
      });
    }),
  );
});

test.each([1e6, 1e-6])('zooming by %d for ever leaves neighbouring pixels finite and distinct', (zoom) => {
  check(
    fc.property(frames, pixels, (start, pixel) => {
      let frame = start;
      for (let turn = 0; turn < 120; turn++) frame = { ...frame, view: zoomedAt(frame, pixel, zoom) };
      const [a, b] = [0, 1].map((k) => toValues(frame, { x: SIZE.width / 2 + k, y: SIZE.height / 2 + k }));
      expect([a.x, a.y, b.x, b.y].every(Number.isFinite)).toBe(true);
      if (zoom > 1) expect([b.x > a.x, b.y < a.y]).toEqual([true, true]);
    }),
  );
});

test.each([
  [5, 5],
  [0, 0],
  [-1.7e308, 1.7e308],
  [1e-300, 3e-300],
])('a fitted axis shows %d and %d', (low, high) => {
  const axis = fitAxis(low, high, 0.05);
  for (const value of [low, high]) {
    const { x } = toPixels({ ...SIZE, view: { x: axis, y: axis } }, { x: value, y: 0 });
    expect(x > 0 && x < SIZE.width).toBe(true);
  }
});

test('equal scales widen one axis and keep the other', () => {
  const { x, y } = withEqualScales(frameOf([-1, 1], [-1, 1]));
  expect([x.radius, y.radius]).toEqual([1, expect.closeTo(SIZE.height / SIZE.width, 12)]);
});

describe('fingers', () => {
  const fingers = (...points) => points.map((point, id) => ({ ...point, id }));
  const pinched = (frame, from, to, locked = false) =>
    heldView(afterMoving(afterLanding(null, fingers(...from), frame), fingers(...to)), locked);
  const frame = frameOf([0, 10], [-1, 1]);
  const at = (x, y) => ({ x, y });

  test('each stay on their value in a diagonal pinch', () => {
    const corners = (least) =>
      fc
        .tuple(pixels, between(least, 1.5 * least), between(least, 1.5 * least))
        .map(([a, dx, dy]) => [a, at(a.x + dx, a.y - dy)]);
    check(
      fc.property(frames, corners(50), corners(100), (start, narrow, wide) => {
        narrow.forEach((finger, k) => drift(start, pinched(start, narrow, wide), finger, wide[k]));
        wide.forEach((finger, k) => drift(start, pinched(start, wide, narrow), finger, narrow[k]));
      }),
    );
  });

  test('that lie level only pan y', () => {
    const view = pinched(frame, [at(100, 200), at(200, 239)], [at(50, 180), at(250, 220)]);
    expect([view.x.radius, view.y.radius]).toEqual([expect.closeTo(2.5, 12), 1]);
    drift(frame, view, at(150, 219.5), at(150, 200));
  });

  test('scale both axes alike about their midpoint under the lock', () => {
    const view = pinched(frame, [at(100, 200), at(200, 200)], [at(60, 210), at(260, 210)], true);
    expect([view.x.radius, view.y.radius]).toEqual([2.5, 0.5]);
    drift(frame, view, at(150, 200), at(160, 210));
  });

  test('that cross do not mirror the view', () => {
    expect(pinched(frame, [at(100, 0), at(200, 0)], [at(250, 0), at(50, 0)]).x.radius).toBeCloseTo(2.5, 12);
  });

  test('move nothing by landing or lifting', () => {
    const grip = afterMoving(
      afterLanding(null, fingers(at(100, 100), at(200, 200)), frame),
      fingers(at(40, 70)),
    );
    const held = { ...frame, view: heldView(grip, false) };
    drift(held, heldView(afterLifting(grip, [{ id: 0 }], held), false), at(9, 9), at(9, 9));
    drift(held, heldView(afterLanding(grip, [{ id: 7, x: 5, y: 5 }], held), false), at(9, 9), at(9, 9));
    expect(afterLifting(grip, grip.fingers, held)).toBeNull();
  });
});
