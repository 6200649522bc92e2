import { equilibriaOf, flowRun, pointsAlong, regionOf, SQUARE } from '../../fixtures/flows';
import { finish } from '../../job';
import { extentOf } from '../../plot/curves/extent';
import { pixelsApart } from '../cell';
import { portraitOf } from '../portrait';
import { orbitThrough } from './extra-orbit';

const { abs, cos, hypot, PI } = Math;

const drawnIn = (region, halves) => halves && halves.map((half) => finish(half.drawnIn(region)));
const branchesIn = (run, region) => drawnIn(region, finish(portraitOf(run).separatricesIn(region, region)));
const around = ([u, v], [across, up = across]) => regionOf([u - across, u + across], [v - up, v + up]);
const addedIn = (region, run, start, radii = [3, 3]) => drawnIn(region, orbitThrough(run, start, radii));
const added = (run, start, radii) => addedIn(around(start, radii), run, start, radii);

describe('an added orbit', () => {
  test('runs both ways through its point, and stops once it has closed', () => {
    const halves = added(flowRun('v', '-u'), [2, 0], [3, 3]);
    expect(halves.map(({ tracks }) => Math.sign(tracks[1].values[1]))).toEqual([-1, 1]);
    for (const half of halves) {
      for (const point of pointsAlong(half)) expect(hypot(...point)).toBeCloseTo(2, 4);
      expect(half.tracks[0].values.length).toBeLessThan(60);
    }
  });

  test('is true in a small view far from 0', () => {
    const halves = added(flowRun('v - 1000', '1000 - u'), [1000.001, 1000], [0.002, 0.002]);
    const radii = halves
      .flatMap((half) => pointsAlong(half))
      .map(([u, v]) => hypot(u - 1000, v - 1000) * 1000);
    expect([Math.min(...radii), Math.max(...radii)]).toEqual([expect.closeTo(1, 3), expect.closeTo(1, 3)]);
  });

  test('of a stiff system goes all the way', () => {
    const [decay] = added(flowRun('-1e9(u - v)', '-v'), [2, 1], [3, 3]);
    expect(hypot(...pointsAlong(decay).at(-1))).toBeLessThan(1e-4);
    const [relaxation] = added(flowRun('v', '1000(1 - u^2)v - u'), [2, 0], [3, 3]);
    expect(extentOf(relaxation.tracks[0])).toEqual({
      low: expect.closeTo(-2, 2),
      high: expect.closeTo(2, 2),
    });
  });

  test.each([1e-2, 1e-5, 1e-7])('stays on its circle when the view narrows to %d', (radius) => {
    const region = around([0.6, 0.8], [radius]);
    for (const half of addedIn(region, flowRun('v', '-u'), [1, 0])) {
      const gaps = pointsAlong(half).map((point) => abs(hypot(...point) - 1) / region.pixel[1]);
      expect([half.lost !== null, Math.max(...gaps) < 0.5]).toEqual([false, true]);
      expect(half.times.at(-1)).toBeGreaterThan(2 * PI);
    }
  });

  test('that spirals away ends once it is far out, and loses nothing', () => {
    const [, backwards] = added(flowRun('v - u + abs(u + 0.5) - abs(u - 0.5)', '-u'), [1.4, -0.55], [3, 3]);
    expect([backwards.lost, extentOf(backwards.tracks[1]).high < 100]).toEqual([null, true]);
  });

  test('is cut off before a view that is finer than its errors', () => {
    const [forwards] = addedIn(around([0.6, -0.8], [2e-13]), flowRun('v', '-u'), [1, 0]);
    expect(forwards.lost !== null).toBe(true);
    expect(forwards.tracks[0].raw.at(-1)).toBeGreaterThan(0.6);
  });

  test.each([
    [1e-8, 'goes over the top', true],
    [-1e-8, 'swings back', false],
  ])('of a pendulum that is %d off the separatrix %s', (excess, _, goesOver) => {
    const [forwards] = added(flowRun('v', '-sin(u)'), [0, 2 + excess], [7, 4]);
    const { low, high } = extentOf(forwards.tracks[0]);
    expect([high > 2 * PI, low < -3]).toEqual([goesOver, !goesOver]);
  });

  describe('that hugs an attracting line, and stays on it once it repels,', () => {
    // u − line = exp((v² − 1)/2ε), which is back at 1 when v is.
    const delayed = (line, epsilon) => added(flowRun(`v*(u - ${line})`, epsilon), [line + 1, -1], [2, 2])[0];

    test.each([
      [1, 0.025],
      [0, 0.002],
    ])('leaves u = %d where it should at ε = %d', (line, epsilon) => {
      const half = delayed(line, epsilon);
      const [, v] = pointsAlong(half, 16).find(([u, v]) => v > 0 && u > line + 1);
      expect([half.lost !== null, v]).toEqual([false, expect.closeTo(1, 2)]);
    });

    test.each([
      [1, 0.002],
      [0, 0.0006],
    ])('is cut off on u = %d at ε = %d, where doubles have lost the gap', (line, epsilon) => {
      const half = delayed(line, epsilon);
      const [u, v] = pointsAlong(half).at(-1);
      expect([half.lost !== null, u, v > 0 && v < 1]).toEqual([true, expect.closeTo(line, 2), true]);
    });
  });

  test.each([
    ['u^2', '1'],
    ['sqrt(-u)', '1'],
    ['0', '0'],
    ['1', 'sin(1000u)'],
  ])('of u′ = %s, v′ = %s takes bounded work', (f, g) => {
    const halves = added(flowRun(f, g), [1, 1], [3, 3]);
    for (const { tracks } of halves) expect(tracks[0].values.length).toBeLessThanOrEqual(12_503);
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
      const gaps = pointsAlong(half).map(([u, v]) => abs(abs(v) - 2 * abs(cos(u / 2))) / region.pixel[1]);
      expect(Math.max(...gaps)).toBeLessThan(0.25);
      const { low, high } = extentOf(half.tracks[0]);
      expect(high - low).toBeGreaterThan(Math.min(0.99 * 2 * PI, (region.highs[0] - region.lows[0]) / 4));
    }
  });

  test.each([
    ['u - u^2', (u) => u ** 2 / 2 - u ** 3 / 3, 1],
    ['u - u^3', (u) => u ** 2 / 2 - u ** 4 / 4, 2],
  ])('of v′ = %s go once round their loops, and end in the saddle', (g, depthAt, loops) => {
    const halves = branchesIn(flowRun('v', g), SQUARE);
    const looped = halves.filter((half) => hypot(...pointsAlong(half).at(-1)) < 0.01);
    expect(looped).toHaveLength(2 * loops);
    for (const half of looped) {
      const points = pointsAlong(half);
      // An error in the energy shows most at the saddle, as a gap of its root.
      const energy = Math.max(...points.map(([u, v]) => abs(v ** 2 / 2 - depthAt(u))));
      expect(Math.sqrt(2 * energy) / SQUARE.pixel[1]).toBeLessThan(0.5);
      expect(points.filter(([, v], k) => k > 0 && v * points[k - 1][1] < 0)).toHaveLength(1);
    }
  });

  test('of the pendulum end at the next saddle, even one that is out of view', () => {
    for (const half of branchesIn(flowRun('v', '-sin(u)'), regionOf([-8, 8], [-4, 4]))) {
      const { low, high } = extentOf(half.tracks[0]);
      expect([half.lost !== null, high - low]).toEqual([false, expect.closeTo(2 * PI, 1)]);
    }
  });

  test('are true in a view of a millionth, far from their saddle', () => {
    const [run, home] = [flowRun('v', '-sin(u)'), regionOf([-4, 4], [-3, 3])];
    const region = around([2 * (PI / 3), 1], [1e-6]);
    const halves = drawnIn(region, finish(portraitOf(run).separatricesIn(home, home)));
    const near = halves.flatMap((half) => pointsAlong(half)).filter(([u, v]) => hypot(u - 2.1, v - 1) < 0.1);
    const gaps = near.map(([u, v]) => abs(v - 2 * cos(u / 2)) / region.pixel[1]);
    expect([near.length > 0, Math.max(...gaps) < 0.5]).toEqual([true, true]);
  });

  test('are told apart: u′ = u, v′ = u² − v leaves along v = u²/3 and arrives along u = 0', () => {
    for (const half of branchesIn(flowRun('u', 'u^2 - v'), SQUARE)) {
      const gaps = pointsAlong(half).map(([u, v]) => abs(half.direction > 0 ? v - (u * u) / 3 : u));
      expect(Math.max(...gaps)).toBeLessThan(1e-4);
      expect(hypot(...pointsAlong(half).at(-1))).toBeGreaterThan(3);
    }
  });

  test('of two competing species join the saddle to both sinks and the source', () => {
    const halves = branchesIn(flowRun('u*(3 - u - 2v)', 'v*(2 - u - v)'), regionOf([-0.5, 3.5], [-0.5, 2.5]));
    const ends = halves.map(
      (half) =>
        `${half.direction} ${pointsAlong(half)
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

test.each([
  ['v', '-sin(u) - 0.2v'],
  ['v', '-u'],
  ['u', '-v'],
  ['v', '(1 - u^2)v - u'],
])('Fill leaves no gap in u′ = %s, v′ = %s, and starts no orbit beside another', (f, g) => {
  const run = flowRun(f, g, { xEndExpr: '1e-9', hExpr: '1e-9' });
  const { starts, halves } = finish(portraitOf(run).fillingOf(SQUARE));
  const drawn = drawnIn(SQUARE, halves).map((half) => pointsAlong(half, 12));
  const gapAt = (place, points) =>
    points.reduce((least, point) => Math.min(least, pixelsApart(point, place, SQUARE.pixel)), Infinity);
  const all = drawn.flat();
  for (let u = -2.5; u <= 2.5; u += 0.5)
    for (let v = -2.5; v <= 2.5; v += 0.5) expect(gapAt([u, v], all)).toBeLessThan(50);
  starts.forEach((start, k) => expect(gapAt(start, drawn.slice(0, 2 * k).flat())).toBeGreaterThan(20));
});
