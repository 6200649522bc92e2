import * as fc from 'fast-check';
import { distanceTo, frameOf, graphOf, pointsOf, SIZE, tracksOf } from '../../fixtures/plots';
import { LORENZ, runOf } from '../../fixtures/problems';
import { finish } from '../../job';
import { plot } from '../../theme';
import { arrowHeads, arrowsAlong } from './arrows';
import { nearestRow } from './nearest';
import { pathOf } from './path';
import { createPen } from './pen';
import { stepDots } from './step-dots';
import { trace } from './trace';
import { extentOf } from './extent';
import { indexing } from './indexing';
import { rawAt, trackOfX } from './track';
import { isWithin, toPixels, zoomedAt } from '../view/viewport';

function curveOf(xs, ys, { log = false, isEven = false } = {}) {
  const x = Float64Array.from(xs);
  return {
    across: trackOfX(x),
    up: finish(indexing({ xs: x, raw: Float64Array.from(ys), bends: null, isEven }, log)),
  };
}
const pixelsOf = ({ across, up }, frame) =>
  Array.from(across.values, (x, n) => toPixels(frame, { x, y: up.values[n] }));
const printed = (strokes) =>
  pathOf(strokes)
    .split('M ')
    .slice(1)
    .map((stroke) => stroke.split(' ').map(Number));
const worst = (points, strokes) =>
  Math.max(
    0,
    ...points.filter((point) => isWithin(SIZE, point, 0)).map((point) => distanceTo(strokes, point)),
  );

/** Checks both ways: nothing of the full curve is missing, and nothing is drawn away from it. */
function expectFaithful(curve, frame) {
  const drawn = printed(trace([curve], frame)[0]);
  const full = pixelsOf(curve, frame);
  expect(worst(full, drawn)).toBeLessThanOrEqual(1);
  expect(worst(pointsOf(drawn), [full.flatMap(({ x, y }) => [x, y])])).toBeLessThanOrEqual(1);
  expect(pointsOf(drawn).every((point) => isWithin(SIZE, point, plot.overscan))).toBe(true);
}

const zoomed = fc.tuple(fc.nat(SIZE.width), fc.nat(SIZE.height), fc.constantFrom(0.3, 1, 1, 4, 50, 1e4));
const zoom = (frame, [x, y, factor]) => ({ ...frame, view: zoomedAt(frame, { x, y }, factor) });

test('a thinned graph stays within a pixel of the full one, forwards and backwards', () => {
  const shapes = fc.record({
    count: fc.integer({ min: 2, max: 6000 }),
    waves: fc.constantFrom(0.5, 7, 90, 1000),
    saw: fc.constantFrom(0, 0.002, 0.3),
    spike: fc.nat(),
    backwards: fc.boolean(),
    isEven: fc.boolean(),
  });
  fc.assert(
    fc.property(shapes, zoomed, ({ count, waves, saw, spike, backwards, isEven }, place) => {
      const xs = Array.from(
        { length: count },
        (_, n) => ((backwards ? count - 1 - n : n) / (count - 1)) ** (isEven ? 1 : 1.5),
      );
      const ys = xs.map((x, n) => (n === spike % count ? 1.9 : Math.sin(waves * x) + saw * (-1) ** n));
      expectFaithful(curveOf(xs, ys, { isEven }), zoom(frameOf([0, 1], [-2, 2]), place));
    }),
    { seed: 9, numRuns: 100 },
  );
});

test('so does a thinned orbit', () => {
  const [across, , up] = tracksOf(runOf(LORENZ, { method: 'rk4', hExpr: '0.005', xEndExpr: '40' }));
  fc.assert(
    fc.property(zoomed, (place) => expectFaithful({ across, up }, zoom(frameOf([-20, 20], [0, 50]), place))),
    { seed: 10, numRuns: 12 },
  );
});

test.each(['1e-3', '1e-9'])('so does an adaptive run at tolerance %s, along its bends', (rtolExpr) => {
  const run = runOf(LORENZ, { rtolExpr, atolExpr: rtolExpr, xEndExpr: '12' });
  const [u, , w] = tracksOf(run);
  const x = trackOfX(run.points.x);
  const parts = Math.ceil(8000 / x.values.length);
  const dense = (track) => ({
    values: Array.from({ length: (x.values.length - 1) * parts + 1 }, (_, k) => {
      const step = Math.min(Math.floor(k / parts), x.values.length - 2);
      return rawAt(track, step, k / parts - step);
    }),
  });
  const pictures = fc.constantFrom(
    [x, frameOf([0, 12], [0, 50])],
    [x, frameOf([0, 400], [0, 50])],
    [u, frameOf([-20, 20], [0, 50])],
  );
  fc.assert(
    fc.property(pictures, zoomed, ([across, start], place) => {
      const frame = zoom(start, place);
      const full = pixelsOf({ across: dense(across), up: dense(w) }, frame);
      expect(worst(full, trace([{ across, up: w }], frame)[0])).toBeLessThanOrEqual(1);
    }),
    { seed: 14, numRuns: 20 },
  );
});

test('the extent up to any row is that of the values, gaps and all', () => {
  const shapes = fc.record({
    count: fc.integer({ min: 1, max: 9000 }),
    waves: fc.nat(300),
    log: fc.boolean(),
    isEven: fc.boolean(),
  });
  fc.assert(
    fc.property(shapes, fc.nat(), ({ count, waves, ...kind }, seed) => {
      const xs = Array.from({ length: count }, (_, n) => n / count);
      const { up } = curveOf(
        xs,
        xs.map((x) => (1 + x) * Math.cos(waves * x)),
        kind,
      );
      const values = up.values.slice(0, (seed % count) + 1).filter(Number.isFinite);
      expect(extentOf(up, seed % count)).toEqual({ low: Math.min(...values), high: Math.max(...values) });
    }),
    { seed: 15, numRuns: 200 },
  );
});

test('a smooth curve takes a few hundred points however long the run', () => {
  const [curve] = graphOf(runOf("y' = cos(x)", { method: 'euler', hExpr: '5e-5' }, { maxPoints: 200000 }));
  expect(pointsOf(trace([curve], frameOf([0, 10], [0, 2]))[0]).length).toBeLessThan(300);
});

test.each([
  [-8, 4],
  [4, -8],
])('Dormand–Prince’s few points from %d to %d are drawn as the cubic', (x0, xEnd) => {
  const cubic = (x) => x ** 3 + 6 * x ** 2 - 4 * x;
  const run = runOf("y' = 3x^2+12x-4", { x0Expr: `${x0}`, xEndExpr: `${xEnd}`, y0Exprs: [`${cubic(x0)}`] });
  const [curve] = graphOf(run);
  expect(run.points.x).toHaveLength(5);
  for (const frame of [frameOf([-8, 4], [-100, 150]), frameOf([-4.32, -4.3], [48.63, 48.64])]) {
    const { centre, radius } = frame.view.x;
    const xs = Array.from({ length: 201 }, (_, k) => centre + radius * (k / 100 - 1));
    const points = xs.map((x) => toPixels(frame, { x, y: cubic(x) }));
    expect(points.filter((point) => isWithin(SIZE, point, 0)).length).toBeGreaterThan(100);
    expect(worst(points, trace([curve], frame)[0])).toBeLessThan(0.2);
  }
});

test('a peak between two Dormand–Prince points counts in the extent', () => {
  const [track] = tracksOf(runOf("y' = 1 - 2x", { y0Exprs: ['0'], xEndExpr: '1', hExpr: '1' }));
  expect(track.values).toHaveLength(2);
  expect(extentOf(track).high).toBeCloseTo(0.25, 12);
});

test('a logarithmic graph follows the extension and breaks where values are not positive', () => {
  const [curve] = graphOf(runOf("y' = cos(x)", { y0Exprs: ['0'], rtolExpr: '1e-8' }), { log: true });
  const frame = frameOf([0, 10], [-3, 1], true);
  const [strokes] = trace([curve], frame);
  const points = Array.from({ length: 999 }, (_, k) =>
    toPixels(frame, { x: k / 100, y: Math.log10(Math.sin(k / 100)) }),
  );
  expect(worst(points, strokes)).toBeLessThan(1);
  expect(pointsOf(strokes).filter(({ x }) => x > 34 * 3.15 && x < 34 * 6.28)).toEqual([]);
});

test('a point with a gap on both sides, or on its own, is a dot', () => {
  const frame = frameOf([0, 2], [-1, 1], true);
  for (const curve of [curveOf([0, 1, 2], [-1, 1, 0], { log: true }), curveOf([1], [1], { log: true })]) {
    expect(new Set(trace([curve], frame)[0].flat())).toEqual(new Set([170, 230]));
  }
});

test('clipping keeps exactly the part of a segment that is on the canvas', () => {
  const coordinates = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(coordinates, coordinates, coordinates, coordinates, (x0, y0, x1, y1) => {
      const { strokes, line } = createPen(SIZE);
      line(x0, y0, x1, y1);
      const along = Array.from({ length: 101 }, (_, k) => ({
        x: x0 + (k / 100) * (x1 - x0),
        y: y0 + (k / 100) * (y1 - y0),
      }));
      expect(worst(along, strokes)).toBeLessThan(1e-9);
      for (const point of pointsOf(strokes)) expect(distanceTo([[x0, y0, x1, y1]], point)).toBeLessThan(1e-9);
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test('no doubles put a far or non-finite number in a path', () => {
  const doubles = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(doubles, doubles), { minLength: 1, maxLength: 40 }),
      doubles,
      (points, edge) => {
        const xs = points.map((_, n) => n);
        const [u, v] = [0, 1].map((axis) =>
          curveOf(
            xs,
            points.map((point) => point[axis]),
          ),
        );
        const range = [Math.min(0, edge), Math.max(0, edge)];
        const strokes = [
          ...trace([u], frameOf([0, 40], range)),
          ...trace([{ across: u.up, up: v.up }], frameOf(range, range)),
        ];
        expect(pointsOf(printed(strokes.flat())).every((point) => isWithin(SIZE, point, plot.overscan))).toBe(
          true,
        );
      },
    ),
    { seed: 12, numRuns: 1000 },
  );
});

test('a segment with both ends far outside is drawn where it crosses the view', () => {
  const [strokes] = trace(
    [curveOf([1, 0], [3, -1])],
    frameOf([0.5 - 1e-9, 0.5 + 1e-9], [1 - 4e-9, 1 + 4e-9]),
  );
  expect(distanceTo(strokes, { x: 0, y: SIZE.height })).toBeLessThan(0.01);
  expect(distanceTo(strokes, { x: SIZE.width, y: 0 })).toBeLessThan(0.01);
});

test('steps get dots once they are far enough apart', () => {
  const [curve] = graphOf(runOf("y' = 0", { method: 'euler', hExpr: '0.1' }));
  expect(stepDots(curve, frameOf([0, 10], [0, 2]))).toEqual([]);
  expect(
    stepDots(curve, frameOf([3.95, 4.95], [0, 2])).filter(([x]) => x > 0 && x < SIZE.width),
  ).toHaveLength(10);
});

test('the nearest row is as near as any', () => {
  const run = runOf(LORENZ, { method: 'rk4', hExpr: '0.01', xEndExpr: '30' });
  const graph = graphOf(run);
  const pictures = [
    [graph, frameOf([0, 30], [-30, 50])],
    [[{ across: graph[0].up, up: graph[2].up }], frameOf([-20, 20], [0, 50])],
  ];
  fc.assert(
    fc.property(fc.constantFrom(...pictures), zoomed, ([curves, start], place) => {
      const frame = zoom(start, place);
      const target = { x: place[1] % SIZE.width, y: place[0] };
      const distances = curves.map((curve) =>
        pixelsOf(curve, frame).map(({ x, y }) => Math.hypot(x - target.x, y - target.y)),
      );
      const row = nearestRow(curves, frame, target);
      expect(
        Math.min(...distances.map((list) => list[row])) - Math.min(...distances.flat()),
      ).toBeLessThanOrEqual(0.25);
    }),
    { seed: 13, numRuns: 60 },
  );
});

test.each([
  ['2pi', 1],
  ['-2pi', -1],
])('arrows on a circle run to %s are evenly spaced and point toward increasing x', (xEndExpr, direction) => {
  const [across, up] = tracksOf(runOf("u' = v\nv' = -u", { y0Exprs: ['1', '0'], xEndExpr }));
  const frame = frameOf([-1.1, 1.1], [-1.1 * (460 / 340), 1.1 * (460 / 340)]);
  const arrows = arrowsAlong([{ strokes: trace([{ across, up }], frame)[0], direction }], frame);
  expect(arrowHeads(arrows, frame)).toHaveLength(9);
  arrows.forEach(({ at, towards }, k) => {
    expect((towards.x - at.x) * at.y - (towards.y - at.y) * at.x).toBeGreaterThan(0);
    const gap = k > 0 && Math.acos(at.x * arrows[k - 1].at.x + at.y * arrows[k - 1].at.y) * (170 / 1.1);
    if (k > 0) expect(gap).toBeCloseTo(plot.arrowSpacing, 0);
  });
});
