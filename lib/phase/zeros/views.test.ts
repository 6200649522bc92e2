import * as fc from 'fast-check';
import { equilibriaOf, flowRun, gapTo, nullclineOf, regionOf } from '../../fixtures/flows';
import { holds, pixelsApart } from '../cell';

// Systems whose zeros are known in closed form, in seeded views from 1e-3 to 1e4 wide.

const { abs, atan, ceil, floor, max, min, PI, sin, sqrt } = Math;
const VIEWS = 40;

/** A zero set gives its points in a region; the two kinds here are graphs over one variable. */
const graph = (axis, branches) => ({ axis, branches });
const vOf = (f) => graph(0, (u) => [f(u)].flat());
const uOf = (f) => graph(1, (v, region) => [f(v, region)].flat());
const multiples = (step, { lows, highs, pixel }) => {
  const [first, last] = [ceil((lows[0] - 3 * pixel[0]) / step), floor((highs[0] + 3 * pixel[0]) / step)];
  return Array.from({ length: max(0, last - first + 1) }, (_, k) => (first + k) * step);
};
const level = (v) => vOf(() => v);
const upright = (u) => uOf(() => u);
const circle = [
  vOf((u) => [-1, 1].map((s) => s * sqrt(1 - u * u))),
  uOf((v) => [-1, 1].map((s) => s * sqrt(1 - v * v))),
];
const turns = (even, odd) => (region) =>
  multiples(PI, region).map((u) => [u, 0, Math.round(u / PI) % 2 ? odd : even]);
const golden = (1 + sqrt(5)) / 2;

/** Its nullcline keeps so close to that of v − u² that wide views cannot part them, and get the note. */
const CLINGING = 'v - u^2 - u^3';

// prettier-ignore
const SYSTEMS = [
  ['v', '-sin(u)', [level(0)], [uOf((_, region) => multiples(PI, region))], turns('centre', 'saddle')],
  ['v', '-sin(u) - 0.1v', [level(0)], [vOf((u) => -10 * sin(u))], turns('stableSpiral', 'saddle')],
  ['v', 'u - u^3 - 0.2v', [level(0)], [vOf((u) => 5 * (u - u ** 3))], [[-1, 0, 'stableSpiral'], [0, 0, 'saddle'], [1, 0, 'stableSpiral']]],
  ['u - 0.5u v', '0.25u v - 0.75v', [upright(0), level(2)], [level(0), upright(3)], [[0, 0, 'saddle'], [3, 2, 'centre']]],
  ['3u - u^2 - 2u v', 'v*(2 - u - v)', [upright(0), vOf((u) => (3 - u) / 2)], [level(0), vOf((u) => 2 - u)],
    [[0, 0, 'unstableNode'], [0, 2, 'stableNode'], [1, 1, 'saddle'], [3, 0, 'stableNode']]],
  ['v', '(1 - u^2)v - u', [level(0)], [vOf((u) => u / (1 - u * u)), uOf((v) => [-1, 1].map((s) => (-1 + s * sqrt(1 + 4 * v * v)) / (2 * v)))], [[0, 0, 'unstableSpiral']]],
  ['u^2 + v^2 - 1', 'u - v', circle, [vOf((u) => u)], [[-sqrt(0.5), -sqrt(0.5), 'stableSpiral'], [sqrt(0.5), sqrt(0.5), 'saddle']]],
  ['u^2 - 2u + 1', '-v', [upright(1)], [level(0)], [[1, 0, 'degenerate']]],
  ['1 - cos(u)', 'v^2', [uOf((_, region) => multiples(2 * PI, region))], [level(0)], (region) => multiples(2 * PI, region).map((u) => [u, 0, 'degenerate'])],
  ['u^2 - 2u v + v^2', 'u + v - 2', [vOf((u) => u)], [vOf((u) => 2 - u)], [[1, 1, 'degenerate']]],
  ['v - u^2', CLINGING, [vOf((u) => u * u)], [vOf((u) => u * u + u ** 3)], [[0, 0, 'degenerate']]],
  ['v', '1/u^3 - 1/u^2', [level(0)], [upright(1)], [[1, 0, 'centre']]],
  ['v - 1/u', 'u - v - 1', [vOf((u) => 1 / u), uOf((v) => 1 / v)], [vOf((u) => u - 1)], [[golden, golden - 1, 'saddle'], [1 - golden, -golden, 'saddle']]],
  ['0.1 - sqrt(u)', 'sqrt(u) - sqrt(v)', [uOf(() => 0.01)], [vOf((u) => (u >= 0 ? u : NaN))], [[0.01, 0.01, 'stableNode']]],
  ['-0.5sqrt(u)', 'ln(v)', [upright(0)], [level(1)], [[0, 1, 'degenerate']]],
  ['sqrt(u) - u', '1 - v', [upright(0), upright(1)], [level(1)], [[0, 1, 'degenerate'], [1, 1, 'stableNode']]],
  ['v', '-max(u, 4u)', [level(0)], [upright(0)], [[0, 0, 'degenerate']]],
  ['u exp(-u^2 - v^2)', 'exp(u) - v', [upright(0)], [vOf(Math.exp), uOf(Math.log)], [[0, 1, 'saddle']]],
  ['u*(1 - u/4) - u v/(1 + u)', 'v*(2u/(1 + u) - 1)', [upright(0), vOf((u) => (1 - u / 4) * (1 + u))], [level(0), upright(1)],
    [[0, 0, 'saddle'], [4, 0, 'saddle'], [1, 1.5, 'unstableSpiral']]],
  ['v - tan(u)', '-v', [vOf(Math.tan), uOf((v, region) => multiples(PI, widened(region, PI)).map((u) => u + atan(v)))], [level(0)], turns('stableNode', 'stableNode')],
];

function widened({ lows, highs, pixel }, by) {
  return { lows: [lows[0] - by, lows[1]], highs: [highs[0] + by, highs[1]], pixel };
}

/** Views around a point of interest. Each axis has its own width, within a factor of 30 of the other's. */
function viewsAround(points) {
  const share = fc.integer({ min: 0, max: 1e6 }).map((n) => n / 1e6);
  return fc
    .sample(fc.tuple(fc.constantFrom(...points), share, share, share, share), {
      seed: 14,
      numRuns: VIEWS,
      unbiased: true,
    })
    .map(([[u, v], zoom, aspect, across, up]) => {
      const width = 10 ** (7 * zoom - 3);
      const height = min(1e4, max(1e-3, width * 30 ** (2 * aspect - 1)));
      const range = (at, size, place) => [at - size * (1.2 * place - 0.1), at + size * (1.1 - 1.2 * place)];
      return regionOf(range(u, width, across), range(v, height, up));
    });
}

function pointsOn({ axis, branches }, region) {
  return Array.from({ length: 61 }, (_, k) => {
    const at = region.lows[axis] + ((k + 0.37) / 62) * (region.highs[axis] - region.lows[axis]);
    return branches(at, region).map((other) => (axis === 0 ? [at, other] : [other, at]));
  }).flatMap((points) => points.filter((point) => holds(region, point)));
}

/** Whether a graph comes within `reach` pixels of a point along each axis. */
function passesNear({ axis, branches }, point, region, reach) {
  const offsets = Array.from(
    { length: 21 },
    (_, k) => point[axis] + (k / 10 - 1) * reach * region.pixel[axis],
  );
  const gaps = [
    ...offsets,
    ...[-1, 0, 1].filter((at) => abs(at - point[axis]) <= reach * region.pixel[axis]),
  ].map((at) => branches(at, region).map((other) => (other - point[1 - axis]) / region.pixel[1 - axis]));
  const crosses = gaps.some((row, k) => k > 0 && k < 21 && row.length === 1 && row[0] * gaps[k - 1][0] < 0);
  return gaps.flat().some((gap) => abs(gap) <= reach) || crosses;
}

describe.each(SYSTEMS)('u′ = %s, v′ = %s', (f, g, zerosOfF, zerosOfG, known) => {
  const run = flowRun(f, g);
  const knownIn = (region) => (typeof known === 'function' ? known(region) : known);
  const views = viewsAround(knownIn(regionOf([-7, 7], [-7, 7])));
  const isModest = ({ lows, highs }) => lows.every((low, i) => highs[i] - low < 50);

  test('every equilibrium is found with its kind, and no other, unless the view is wide and gets the note', () => {
    for (const region of views) {
      const found = equilibriaOf(run, region);
      const expected = knownIn(region).filter(([u, v]) => holds(region, [u, v]));
      if (!found && (expected.length > 30 || (g === CLINGING && !isModest(region)))) continue;
      const told = found?.isolated.map(({ at, kind }) => {
        const nearest = [...expected].sort(
          (a, b) => pixelsApart(at, a, region.pixel) - pixelsApart(at, b, region.pixel),
        )[0];
        return nearest && pixelsApart(at, nearest, region.pixel) < 0.01
          ? [nearest[0], nearest[1], kind]
          : [...at, 'false'];
      });
      expect({ region, lines: found?.lines, points: told?.sort() }).toEqual({
        region,
        lines: [],
        points: expected.sort(),
      });
    }
  });

  test('each nullcline is drawn whole and nowhere else, unless the view is wide and gets the note', () => {
    for (const region of views) {
      [zerosOfF, zerosOfG].forEach((zeros, i) => {
        const found = nullclineOf(run, i, region);
        if (!found && !isModest(region) && /sin|cos|tan/.test([f, g][i])) return;
        const stride = ceil((found?.segments.length ?? 1) / 40);
        const missed = zeros
          .flatMap((zero) => pointsOn(zero, region))
          .filter((_, k, all) => k % ceil(all.length / 120) === 0)
          .filter((point) => !(gapTo(found?.segments ?? [], point, region) <= 2));
        const invented = found?.segments
          .filter((_, k) => k % stride === 0)
          .flatMap(([from, to]) => [from, from.map((value, j) => (value + to[j]) / 2)])
          .filter((point) => !zeros.some((zero) => passesNear(zero, point, region, 1)));
        expect({
          i,
          region,
          missed: missed.slice(0, 3),
          invented: invented?.slice(0, 3),
          areas: found?.areas,
        }).toEqual({ i, region, missed: [], invented: [], areas: [] });
      });
    }
  });
});
