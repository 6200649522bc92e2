import { distanceTo, frameOf, pointsOf } from '../fixtures/plots';
import { runOf } from '../fixtures/problems';
import { FUNCTION_NAMES, takesTwoArguments } from '../expression/builtins';
import { finish } from '../job';
import { toPixels, toValues } from '../plot/view/viewport';
import { equilibriumAt, equilibriumLines, findEquilibria } from './equilibria';
import { orbitThrough } from './extra-orbit';
import { fieldPath } from './field';
import { flowOf } from './flow';
import { nullcline } from './nullclines';
import { sample } from './samples';

const { PI, sqrt } = Math;
const SQUARE = frameOf([-3, 3], [-3, 3]);
const problem = (f, g) => runOf(`u' = ${f}\nv' = ${g}`, { method: 'euler', hExpr: '10' });
const samplesOf = (f, g, frame = SQUARE, across = 0) => sample(flowOf(problem(f, g), across), frame);
const near = (value) => expect.closeTo(value, 6);
const found = (...args) =>
  findEquilibria(samplesOf(...args))
    .isolated.sort((a, b) => a.x - b.x || a.y - b.y)
    .map(({ x, y, kind, eigenvalues }) => ({
      at: [x, y],
      kind,
      eigenvalues: eigenvalues.flatMap(Object.values),
    }));
const point = (at, kind, eigenvalues) => ({
  at: at.map(near),
  kind,
  eigenvalues: eigenvalues?.map(near) ?? expect.anything(),
});

describe('equilibria', () => {
  const turns = frameOf([-14, 14], [-4, 4]);
  const multiples = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

  test('the pendulum has centres and saddles in turn', () => {
    expect(found('v', '-sin(u)', turns)).toEqual(
      multiples.map((k) =>
        k % 2 ? point([k * PI, 0], 'saddle', [1, 0, -1, 0]) : point([k * PI, 0], 'centre', [0, 1, 0, -1]),
      ),
    );
  });

  test.each([
    [0.5, 'stableSpiral', [-0.25, sqrt(15) / 4, -0.25, -sqrt(15) / 4]],
    [1e-7, 'stableSpiral', [0, 1, 0, -1]],
    [2, 'stableNode', [-1, 0, -1, 0]],
    [2.5, 'stableNode', [-2, 0, -0.5, 0]],
  ])('damping %d turns its centres into %ss', (c, kind, eigenvalues) => {
    const saddle = [-c / 2 - sqrt(c * c + 4) / 2, 0, -c / 2 + sqrt(c * c + 4) / 2, 0];
    expect(found('v', `-sin(u) - ${c}v`, turns)).toEqual(
      multiples.map((k) =>
        k % 2 ? point([k * PI, 0], 'saddle', saddle) : point([k * PI, 0], kind, eigenvalues),
      ),
    );
  });

  test('Lotka–Volterra has a saddle and a centre, whichever variable lies across', () => {
    const system = ['1.5u - 0.5u v', '0.25u v - 0.75v', frameOf([-1, 8], [-1, 8])];
    const centre = [0, sqrt(1.125), 0, -sqrt(1.125)];
    expect(found(...system)).toEqual([
      point([0, 0], 'saddle', [1.5, 0, -0.75, 0]),
      point([3, 3], 'centre', centre),
    ]);
    expect(found('u - 0.5u v', system[1], system[2], 1)[1]).toEqual(point([2, 3], 'centre'));
  });

  test('Van der Pol has one unstable spiral, which becomes a node', () => {
    expect(found('v', '(1 - u^2)v - u')).toEqual([
      point([0, 0], 'unstableSpiral', [0.5, sqrt(0.75), 0.5, -sqrt(0.75)]),
    ]);
    expect(found('v', '5(1 - u^2)v - u')).toEqual([
      point([0, 0], 'unstableNode', [2.5 + sqrt(5.25), 0, 2.5 - sqrt(5.25), 0]),
    ]);
  });

  test('two competing species have a source, two sinks and a saddle', () => {
    const kinds = found('u*(3 - u - 2v)', 'v*(2 - u - v)', frameOf([-0.5, 3.5], [-0.5, 2.5]));
    expect(kinds).toEqual([
      point([0, 0], 'unstableNode', [3, 0, 2, 0]),
      point([0, 2], 'stableNode', [-2, 0, -1, 0]),
      point([1, 1], 'saddle', [-1 - sqrt(2), 0, -1 + sqrt(2), 0]),
      point([3, 0], 'stableNode', [-3, 0, -1, 0]),
    ]);
  });

  test.each([
    ['1', 'v'],
    ['v - u^2', 'v + 0.001'],
    ['u + v', 'u + v + 0.01'],
    ['1/u', '1/v'],
    ['exp(-40u^2)', '-v'],
    ['sqrt(-1 - u^2)', 'v'],
  ])('u′ = %s, v′ = %s has none', (f, g) => {
    expect(findEquilibria(samplesOf(f, g))).toEqual({ isolated: [], onLines: [], tooMany: false });
  });

  test.each([
    ['u^2', '-v'],
    ['-u^3', '-v^3'],
    ['v', 'u^2'],
    ['v', '-u - 0.1sign(v)'],
    ['v', '-u^3'],
    ['1 - cos(u)', '-v'],
    ['v - u^2', 'v'],
    ['u^2 - v^2', '2u v'],
  ])('u′ = %s, v′ = %s has one degenerate equilibrium', (f, g) => {
    expect(found(f, g)).toEqual([point([0, 0], 'degenerate')]);
  });

  test.each([
    ['v', '-v', (t) => ({ x: t, y: 0 })],
    ['-u v', 'u v - v', (t) => ({ x: t, y: 0 })],
    ['0', 'u - v', (t) => ({ x: t, y: t })],
    ['u*(4 - u^2 - v^2)', '(u + v)(4 - u^2 - v^2)', (t) => ({ x: 2 * Math.cos(t), y: 2 * Math.sin(t) })],
  ])('u′ = %s, v′ = %s has a line of them, drawn as a line', (f, g, along) => {
    const samples = samplesOf(f, g);
    const equilibria = findEquilibria(samples);
    const strokes = equilibriumLines(equilibria.onLines, SQUARE);
    expect(equilibria.isolated.filter(({ x, y }) => Math.hypot(x, y) > 0)).toEqual([]);
    for (let t = -2.9; t < 3; t += 0.05)
      expect(distanceTo(strokes, toPixels(SQUARE, along(t)))).toBeLessThan(1);
    expect(equilibriumAt(samples, equilibria, toPixels(SQUARE, along(2)), 22).kind).toBe('line');
  });

  test.each([1e-9, 1e-3, 30])('the kind is the same in a view of radius %d', (radius) => {
    const frame = frameOf([PI - radius, PI + radius], [-radius, 2 * radius]);
    expect(found('v', 'sin(u)', frame)).toContainEqual(point([PI, 0], 'centre', [0, 1, 0, -1]));
  });

  test.each(['1e200', '1e-200'])('rates of %s still make a centre', (rate) => {
    expect(found(`${rate}v`, `-${rate}u`)).toEqual([point([0, 0], 'centre')]);
  });

  test.each([10, 18, 27, 33])('a centre beside a pole is found in a view %d wide', (width) => {
    expect(found('v', '1/u^3 - 1/u^2', frameOf([-2, width], [-2, 2]))).toEqual([
      point([1, 0], 'centre', [0, 1, 0, -1]),
    ]);
  });

  test.each([1, 4.5, 7])('a node near the edge of a square root is found in a view %d wide', (width) => {
    expect(found('0.1 - sqrt(u)', 'sqrt(u) - sqrt(v)', frameOf([-0.4, width], [-1, width]))).toEqual([
      point([0.01, 0.01], 'stableNode', [-5, 0, -5, 0]),
    ]);
  });

  test('a view with too many says so instead of marking some', () => {
    expect(findEquilibria(samplesOf('sin(8u)', 'sin(8v)'))).toMatchObject({ isolated: [], tooMany: true });
  });
});

test.each([
  ...FUNCTION_NAMES.map(
    (name) => `${name}(${name === 'acosh' ? '1 + ' : ''}u v${takesTwoArguments(name) ? ', v' : ''})`,
  ),
  '-u/v - u^v',
])('the Jacobian of %s agrees with differences', (text) => {
  const { slopes, linearise } = flowOf(problem(text, '0'), 0);
  const out = new Float64Array(2);
  const f = (u, v) => (slopes(0, Float64Array.of(u, v), out), out[0]);
  const differences = [f(0.6 + 1e-6, 0.7) - f(0.6 - 1e-6, 0.7), f(0.6, 0.7 + 1e-6) - f(0.6, 0.7 - 1e-6)];
  const { byU, byV } = linearise(0.6, 0.7).f;
  expect([byU, byV]).toEqual(differences.map((difference) => near(difference / 2e-6)));
});

describe('a nullcline', () => {
  test('follows its curve', () => {
    const strokes = nullcline(samplesOf('1', 'v - sin(u)'), 1);
    for (let x = -3; x < 3; x += 0.1)
      expect(distanceTo(strokes, toPixels(SQUARE, { x, y: Math.sin(x) }))).toBeLessThan(1);
  });

  test('that crosses itself is drawn through the crossing', () => {
    const strokes = nullcline(samplesOf('(u - 0.4)(1 - v)', '1'), 0);
    for (let t = -0.5; t < 0.5; t += 0.01) {
      expect(distanceTo(strokes, toPixels(SQUARE, { x: 0.4 + t, y: 1 }))).toBeLessThan(0.1);
      expect(distanceTo(strokes, toPixels(SQUARE, { x: 0.4, y: 1 + t }))).toBeLessThan(0.1);
    }
  });

  test.each(['(v - 1)/(u - 0.5)', '(v - 1)tan(u + 1)/sin(u + 1)', '(v - 1)sign(u)', '(v - 1)/sqrt(u)'])(
    'of %s has no line along a pole, a jump or a gap',
    (f) => {
      const heights = pointsOf(nullcline(samplesOf(f, '1'), 0)).map((pixel) => toValues(SQUARE, pixel).y);
      expect(heights.length).toBeGreaterThan(20);
      expect(heights.filter((v) => Math.abs(v - 1) > 0.01)).toEqual([]);
    },
  );
});

describe('the field', () => {
  const shafts = (path) =>
    [...path.matchAll(/M (\S+) \S+m \S+ \S+l (\S+) (\S+)m/g)].map((match) => match.slice(1).map(Number));

  test('points along the drawn orbits under unequal scales', () => {
    const frame = frameOf([0, 1], [0, 10]);
    const [start, end] = [0, 1].map((t) => toPixels(frame, { x: -t, y: 4 * t }));
    const arrows = shafts(fieldPath(samplesOf('-1', '4', frame)));
    expect(arrows.length).toBeGreaterThan(300);
    for (const [, dx, dy] of arrows)
      expect(Math.atan2(dy, dx)).toBeCloseTo(Math.atan2(end.y - start.y, end.x - start.x), 1);
  });

  test('is absent where the right side is undefined', () => {
    expect(Math.min(...shafts(fieldPath(samplesOf('sqrt(u)', '1'))).map(([x]) => x))).toBeGreaterThanOrEqual(
      170,
    );
  });

  test('needs two equations without x', () => {
    expect(flowOf(problem('v', 'x'), 0)).toBe('needsAutonomous');
    expect(flowOf(runOf("a' = b\nb' = c\nc' = a"), 0)).toBe('needsTwo');
  });
});

describe('an extra orbit', () => {
  test('runs both ways through its point', () => {
    const { halves } = finish(orbitThrough(problem('v', '-u'), [2, 0], [3, 3]));
    expect(halves.map(({ tracks }) => Math.sign(tracks[1].values[1]))).toEqual([-1, 1]);
    for (const { tracks } of halves) {
      tracks[0].values.forEach((u, n) => expect(Math.hypot(u, tracks[1].values[n])).toBeCloseTo(2, 4));
    }
  });

  test.each([
    ['-1e9u', '-v'],
    ['u^2', '1'],
    ['sqrt(-u)', '1'],
    ['0', '0'],
  ])('of u′ = %s, v′ = %s takes bounded work', (f, g) => {
    const { halves } = finish(orbitThrough(problem(f, g), [1, 1], [3, 3]));
    for (const { tracks } of halves) expect(tracks[0].values.length).toBeLessThanOrEqual(601);
  });
});
