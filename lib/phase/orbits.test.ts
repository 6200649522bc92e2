import { equilibriaOf, flowRun, regionOf, SQUARE } from '../fixtures/flows';
import { finish } from '../job';
import { extentOf } from '../plot/curves/extent';
import { rawAt } from '../plot/curves/track';
import { pixelsApart } from './cell';
import { cycleOn } from './cycles';
import { courseFrom, orbitThrough } from './extra-orbit';
import { portraitOf } from './portrait';

const { abs, cos, hypot, PI, sqrt } = Math;

/** The points of a half as it is drawn, between its rows too. */
function pointsOf({ tracks }, parts = 4) {
  return Array.from({ length: (tracks[0].raw.length - 1) * parts }, (_, k) =>
    tracks.map((track) => rawAt(track, Math.floor(k / parts), (k % parts) / parts)),
  );
}

const branchesIn = (run, region) => finish(portraitOf(run).separatricesIn(region, region));

describe('an added orbit', () => {
  test('runs both ways through its point, and stops once it has closed', () => {
    const { halves } = finish(orbitThrough(flowRun('v', '-u'), [2, 0], [3, 3]));
    expect(halves.map(({ tracks }) => Math.sign(tracks[1].values[1]))).toEqual([-1, 1]);
    for (const half of halves) {
      for (const point of pointsOf(half)) expect(hypot(...point)).toBeCloseTo(2, 4);
      expect(half.tracks[0].values.length).toBeLessThan(60);
    }
  });

  test('is true in a small view far from 0', () => {
    const { halves } = finish(
      orbitThrough(flowRun('v - 1000', '1000 - u'), [1000.001, 1000], [0.002, 0.002]),
    );
    const radii = halves.flatMap((half) => pointsOf(half)).map(([u, v]) => hypot(u - 1000, v - 1000) * 1000);
    expect([Math.min(...radii), Math.max(...radii)]).toEqual([expect.closeTo(1, 3), expect.closeTo(1, 3)]);
  });

  test('of a stiff system goes all the way', () => {
    const [decay] = finish(orbitThrough(flowRun('-1e9(u - v)', '-v'), [2, 1], [3, 3])).halves;
    expect(hypot(...pointsOf(decay).at(-1))).toBeLessThan(1e-4);
    const [relaxation] = finish(orbitThrough(flowRun('v', '1000(1 - u^2)v - u'), [2, 0], [3, 3])).halves;
    expect(extentOf(relaxation.tracks[0])).toEqual({
      low: expect.closeTo(-2, 2),
      high: expect.closeTo(2, 2),
    });
  });

  test.each([
    ['u^2', '1'],
    ['sqrt(-u)', '1'],
    ['0', '0'],
    ['1', 'sin(1000u)'],
  ])('of u′ = %s, v′ = %s takes bounded work', (f, g) => {
    const { halves } = finish(orbitThrough(flowRun(f, g), [1, 1], [3, 3]));
    for (const { tracks } of halves) expect(tracks[0].values.length).toBeLessThanOrEqual(6201);
  });
});

describe('separatrices', () => {
  test.each([
    ['several turns', regionOf([-10, 10], [-4, 4]), 4],
    ['a thousandth around a saddle', regionOf([PI - 5e-4, PI + 5e-4], [-5e-4, 5e-4]), 1],
  ])('of the pendulum have the energy of its top in a view of %s', (_, region, saddles) => {
    const halves = branchesIn(flowRun('v', '-sin(u)'), region);
    expect(halves.map(({ direction }) => direction).sort()).toEqual(
      [-1, 1].flatMap((sign) => Array(2 * saddles).fill(sign)),
    );
    for (const half of halves) {
      // v²/2 − cos u = 1
      const gaps = pointsOf(half).map(([u, v]) => abs(abs(v) - 2 * abs(cos(u / 2))) / region.pixel[1]);
      expect(Math.max(...gaps)).toBeLessThan(0.25);
      const { low, high } = extentOf(half.tracks[0]);
      expect(high - low).toBeGreaterThan(Math.min(0.99 * 2 * PI, (region.highs[0] - region.lows[0]) / 4));
    }
  });

  test('are told apart: u′ = u, v′ = u² − v leaves along v = u²/3 and arrives along u = 0', () => {
    for (const half of branchesIn(flowRun('u', 'u^2 - v'), SQUARE)) {
      const gaps = pointsOf(half).map(([u, v]) => abs(half.direction > 0 ? v - (u * u) / 3 : u));
      expect(Math.max(...gaps)).toBeLessThan(1e-4);
      expect(hypot(...pointsOf(half).at(-1))).toBeGreaterThan(3);
    }
  });

  test('of two competing species join the saddle to both sinks and the source', () => {
    const halves = branchesIn(flowRun('u*(3 - u - 2v)', 'v*(2 - u - v)'), regionOf([-0.5, 3.5], [-0.5, 2.5]));
    const ends = halves.map(
      (half) =>
        `${half.direction} ${pointsOf(half)
          .at(-1)
          .map((value) => abs(value).toFixed(2))}`,
    );
    expect(ends).toEqual(expect.arrayContaining(['1 3.00,0.00', '1 0.00,2.00', '-1 0.00,0.00']));
  });

  test('that wind outwards are followed until they leave the view', () => {
    const halves = branchesIn(flowRun('v', 'u - u^3 - 0.05v'), SQUARE).filter(
      ({ direction }) => direction < 0,
    );
    expect(halves.map(({ tracks }) => extentOf(tracks[1]).high > 3)).toEqual([true, true]);
  });

  test('are left out where the saddles are too many', () => {
    const [run, region] = [flowRun('v', '-sin(u)'), regionOf([-100, 100], [-3, 3])];
    expect(equilibriaOf(run, region).isolated).toHaveLength(63);
    expect(branchesIn(run, region)).toBeNull();
  });
});

describe('cycles', () => {
  const cycleFrom = (f, g, start, direction = 1) =>
    finish(cycleOn(flowRun(f, g), courseFrom(start, [3, 3], direction)));
  const polar = (rate) => [`-v + u*(${rate})`, `u + v*(${rate})`];
  const hopf = (mu) => polar(`${mu} - u^2 - v^2`);
  const rings = polar('(1 - u^2 - v^2)(4 - u^2 - v^2)/10');
  const mean = (a, b) => (abs(a - b) < 1e-15 ? a : mean((a + b) / 2, sqrt(a * b)));
  const swing = (angle) => (2 * PI) / mean(1, cos(angle / 2));

  test.each([
    ['Van der Pol', ['v', '(1 - u^2)v - u'], [0.1, 0], 1, 'stable', 6.663286859],
    ['Van der Pol from a hair off its centre', ['v', '(1 - u^2)v - u'], [1e-6, 0], 1, 'stable', 6.663286859],
    ['Van der Pol reversed', ['v', '-(1 - u^2)v - u'], [1, 0], -1, 'unstable', 6.663286859],
    ['Van der Pol at μ = 0.01', ['v', '0.01(1 - u^2)v - u'], [0.1, 0], 1, 'stable', 2 * PI * (1 + 1e-4 / 16)],
    ['Van der Pol at μ = 10', ['v', '10(1 - u^2)v - u'], [1, 0], 1, 'stable', 19.07836957],
    ['Van der Pol at μ = 100', ['v', '100(1 - u^2)v - u'], [2, 0], 1, 'stable', 162.8370711],
    ['Van der Pol at μ = 1000', ['v', '1000(1 - u^2)v - u'], [2, 0], 1, 'stable', 1614.401126],
    [
      'a clock, which is kicked along',
      ['v', '0.5sign(v) - u - 0.2v'],
      [1, 0],
      1,
      'stable',
      (2 * PI) / sqrt(0.99),
    ],
    ['a spring', ['v', '-u'], [1, 0], 1, 'closed', 2 * PI],
    ['a fast spring', ['1e4v', '-1e4u'], [1, 0], -1, 'closed', 2e-4 * PI],
    ['a spring far from 0', ['v - 1e6', '1e6 - u'], [1e6 + 1, 1e6], 1, 'closed', 2 * PI],
    ['a pendulum', ['v', '-sin(u)'], [3, 0], 1, 'closed', swing(3)],
    ['a pendulum near its top', ['v', '-sin(u)'], [3.14, 0], 1, 'closed', swing(3.14)],
    ['a spring with two stiffnesses', ['v', '-max(u, 4u)'], [1, 0], 1, 'closed', 1.5 * PI],
    ['a constant pull towards 0', ['v', '-sign(u)'], [1, 0], 1, 'closed', 4 * sqrt(2)],
  ])('%s has its period', (_, [f, g], start, direction, kind, period) => {
    const cycle = cycleFrom(f, g, start, direction);
    expect([cycle.kind, cycle.period / period]).toEqual([kind, expect.closeTo(1, 6)]);
  });

  test.each([
    [hopf(1), [0.01, 0], 1, 'stable', 1],
    [hopf(0.001), [1, 0], 1, 'stable', sqrt(0.001)],
    [hopf(0.001), [0.001, 0], 1, 'stable', sqrt(0.001)],
    [rings, [1.5, 0], 1, 'stable', 1],
    [rings, [1.5, 0], -1, 'unstable', 2],
  ])('%j from %j, going %d, finds its %s circle', ([f, g], start, direction, kind, radius) => {
    const cycle = cycleFrom(f, g, start, direction);
    expect(cycle.kind).toBe(kind);
    for (const point of pointsOf(cycle.half)) expect(hypot(...point) / radius).toBeCloseTo(1, 4);
  });

  test.each([
    ['a spiral', ['v', '-u - 0.4v'], [1, 0]],
    ['a spiral that loses a billionth', ['v', '-u - 1e-9v'], [1, 0]],
    ['a spiral with cubic damping', ['v', '-u - 1e-9v^3'], [1, 0]],
    ['a Hopf bifurcation before its birth', hopf(-0.01), [1, 0]],
    ['one at its birth', hopf(0), [0.5, 0]],
    ['the same from close by', hopf(0), [0.001, 0]],
    ['a pendulum that goes over the top', ['v', '-sin(u)'], [0, 3]],
    ['dry friction', ['v', '-u - 0.1sign(v)'], [3, 0]],
  ])('%s has none, either way', (_, [f, g], start) => {
    expect([1, -1].map((direction) => cycleFrom(f, g, start, direction))).toEqual([null, null]);
  });
});

test.each([
  ['v', '-sin(u) - 0.2v'],
  ['v', '-u'],
  ['u', '-v'],
  ['v', '(1 - u^2)v - u'],
])('Fill leaves no gap in u′ = %s, v′ = %s, and starts no orbit beside another', (f, g) => {
  const run = flowRun(f, g, { xEndExpr: '1e-9', hExpr: '1e-9' });
  const { starts, halves } = finish(portraitOf(run).fillingOf(SQUARE));
  const drawn = halves.map((half) => pointsOf(half, 12));
  const gapAt = (place, points) =>
    points.reduce((least, point) => Math.min(least, pixelsApart(point, place, SQUARE.pixel)), Infinity);
  const all = drawn.flat();
  for (let u = -2.5; u <= 2.5; u += 0.5)
    for (let v = -2.5; v <= 2.5; v += 0.5) expect(gapAt([u, v], all)).toBeLessThan(50);
  starts.forEach((start, k) => expect(gapAt(start, drawn.slice(0, 2 * k).flat())).toBeGreaterThan(20));
});
