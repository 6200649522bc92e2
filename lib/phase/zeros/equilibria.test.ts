import { equilibriaOf, flowRun, gapTo, regionOf, SQUARE } from '../../fixtures/flows';
import { tracksOf } from '../../fixtures/plots';
import { LORENZ, runOf } from '../../fixtures/problems';
import { finish } from '../../job';
import { orbitCell } from '../../plot/scenes/first-view';
import { sidesOf } from '../surface';
import { eigenvectorsOf } from './classify';
import { equilibriaIn } from './equilibria';
import { equilibriaNear } from './nearby';

const { PI, sqrt } = Math;
const near = (value) => expect.closeTo(value, 6);
const search = (f, g, region) => equilibriaOf(flowRun(f, g), region);
const told = ({ at, kind, linear }) => ({
  at,
  kind,
  eigenvalues: linear?.eigenvalues.flatMap(Object.values),
});
const found = (...args) =>
  search(...args)
    .isolated.sort((a, b) => a.at[0] - b.at[0] || a.at[1] - b.at[1])
    .map(told);
const point = (at, kind, eigenvalues) => ({
  at: at.map(near),
  kind,
  eigenvalues: eigenvalues?.map(near) ?? expect.anything(),
});

describe('equilibria', () => {
  const turns = regionOf([-14, 14], [-4, 4]);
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

  test('Lotka–Volterra has a saddle and a centre', () => {
    expect(found('1.5u - 0.5u v', '0.25u v - 0.75v', regionOf([-1, 8], [-1, 8]))).toEqual([
      point([0, 0], 'saddle', [1.5, 0, -0.75, 0]),
      point([3, 3], 'centre', [0, sqrt(1.125), 0, -sqrt(1.125)]),
    ]);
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
    const kinds = found('u*(3 - u - 2v)', 'v*(2 - u - v)', regionOf([-0.5, 3.5], [-0.5, 2.5]));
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
    ['u^2 - 2u + 1.000000001', 'v'],
    ['u/abs(u)', 'v'],
    ['sin(u/v - 1)', 'u^2 + v^2'],
    ['if(3u > 1, 1, -1)', 'v'],
    ['if(u > 0, 1, -1)', 'v'],
    ['exp(-40u^2)', '-v'],
    ['sqrt(-1 - u^2)', 'v'],
  ])('u′ = %s, v′ = %s has none', (f, g) => {
    expect(search(f, g)).toEqual({ isolated: [], lines: [] });
  });

  test.each([
    ['u^2', '-v'],
    ['-u^3', '-v^3'],
    ['v', 'u^2'],
    ['v - u', 'v - sin(u)'],
    ['u^2 + v^2', 'u'],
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
    const { isolated, lines } = search(f, g);
    expect(isolated.filter(({ at }) => Math.hypot(...at) > 0)).toEqual([]);
    for (let t = -2.9; t < 3; t += 0.05)
      expect(gapTo(lines, Object.values(along(t)), SQUARE)).toBeLessThan(1);
  });

  test.each([
    '-max(u - 1, 0) - min(u + 1, 0)',
    '-if(abs(u) < 1, 0, u - sign(u)) - v',
    '(abs(u + 1) - abs(u - 1))/2 - u',
  ])('the dead zone of v′ = %s is a line from −1 to 1, and nothing else', (g) => {
    const { isolated, lines } = search('v', g);
    const ends = lines.flat().map(([u]) => u);
    expect(isolated).toEqual([]);
    expect([Math.min(...ends), Math.max(...ends)]).toEqual([expect.closeTo(-1, 2), expect.closeTo(1, 2)]);
    for (let u = -1; u <= 1; u += 0.05) expect(gapTo(lines, [u, 0], SQUARE)).toBeLessThan(1);
  });

  test.each([
    ['v', '-max(u, 4u)'],
    ['v', '-u - 0.1sign(v)'],
    ['v', '-u + if(u > 0, -1, 0)'],
    ['v', '-sign(u + v)'],
    ['-0.5sqrt(u)', '-v'],
    ['-sqrt(u - v)', 'sqrt(u - v) - sqrt(v)'],
    ['u^(1/3)', '-v'],
  ])('u′ = %s, v′ = %s rests at exactly 0, and has no linearisation there', (f, g) => {
    expect(search(f, g).isolated).toMatchObject([{ at: [0, 0], kind: 'degenerate', linear: null }]);
  });

  test.each([
    ['v', '-u - v abs(v)', 'centre'],
    ['u*(1 - sqrt(u^2 + v^2)) - v', 'v*(1 - sqrt(u^2 + v^2)) + u', 'unstableSpiral'],
    ['v', '-0.01u - 0.2v', 'stableNode'],
  ])('u′ = %s, v′ = %s does have one', (f, g, kind) => {
    expect(found(f, g)).toEqual([point([0, 0], kind)]);
  });

  test('one is found where the equations reach 0 by way of infinity', () => {
    expect(search('1/(1 + 4/u)', '-v').isolated.map(({ at }) => at)).toEqual([[0, 0]]);
  });

  test('two that are about to meet are told apart', () => {
    expect(found('u^2 - 1e-12', '-v').map(({ at: [u], kind }) => [u * 1e6, kind])).toEqual([
      [near(-1), 'stableNode'],
      [near(1), 'saddle'],
    ]);
  });

  test('a triple root that rounding smears out is one equilibrium', () => {
    expect(found('u^3 - 3u^2 + 3u - 1', '-v')).toEqual([point([1, 0], 'degenerate')]);
  });

  test.each([
    ['v - 2u + sin(u)', 'u - v', 0, 1e-3],
    ['u - u^3/3 - v', '0.08(u - v)', 0, 1e-3],
    ['tanh(v) - u', 'tanh(u) - v', 0, 1e-3],
    ['2/(1 + v^2) - u', '2/(1 + u^2) - v', 1, 0.1],
    ['v - u^2', 'v - u^2 - u^4', 0, 0.01],
    ['v - u^2', 'v - 2u^2', 0, 1e-8],
  ])('u′ = %s, v′ = %s has one at %d down to a view of %d, and never a line', (f, g, at, narrowest) => {
    for (let power = 0; power <= 10; power++) {
      const width = 10 ** -power;
      const region = regionOf([at - 0.43 * width, at + 0.57 * width], [at - 0.61 * width, at + 0.39 * width]);
      const result = search(f, g, region);
      if (!result && width < narrowest / 2) continue;
      expect([result?.isolated.map(told), result?.lines]).toEqual([[point([at, at], 'degenerate')], []]);
    }
  });

  test.each([
    ['1 - 21u + u^2v', '20u - u^2v', 120, [1, 20], 'unstableNode'],
    ['5v - 10u*(1 - v)', '10u*(1 - v) - 6v', 1000, [0, 0], 'stableNode'],
  ])('the reaction u′ = %s, v′ = %s has its one in a view of %d', (f, g, width, at, kind) => {
    const range = [-width / 3, width];
    expect(found(f, g, regionOf(range, range))).toEqual([point(at, kind)]);
  });

  test.each([1e-9, 1e-3, 30])('the kind is the same in a view of radius %d', (radius) => {
    const frame = regionOf([PI - radius, PI + radius], [-radius, 2 * radius]);
    expect(found('v', 'sin(u)', frame)).toContainEqual(point([PI, 0], 'centre', [0, 1, 0, -1]));
  });

  test.each(['1e200', '1e-200'])('rates of %s still make a centre', (rate) => {
    expect(found(`${rate}v`, `-${rate}u`)).toEqual([point([0, 0], 'centre')]);
  });

  test.each([10, 18, 27, 33])('a centre beside a pole is found in a view %d wide', (width) => {
    expect(found('v', '1/u^3 - 1/u^2', regionOf([-2, width], [-2, 2]))).toEqual([
      point([1, 0], 'centre', [0, 1, 0, -1]),
    ]);
  });

  test.each([1, 4.5, 7])('a node near the edge of a square root is found in a view %d wide', (width) => {
    expect(found('0.1 - sqrt(u)', 'sqrt(u) - sqrt(v)', regionOf([-0.4, width], [-1, width]))).toEqual([
      point([0.01, 0.01], 'stableNode', [-5, 0, -5, 0]),
    ]);
  });

  test.each([
    ['sin(8u)', 'sin(8v)'],
    ['sin(1/u)', 'v'],
    ['0', '0'],
    ['max(0, u)', 'max(0, v)'],
    ['1 - tanh(10u)', '-v'],
  ])('u′ = %s, v′ = %s gets the note, and no marks', (f, g) => {
    expect(search(f, g)).toBeNull();
  });
});

test.each([
  [
    'v',
    'u',
    [
      [1, 1, 1],
      [-1, 1, -1],
    ],
  ],
  [
    '2u',
    'u - v',
    [
      [2, 1, 1 / 3],
      [-1, 0, 1],
    ],
  ],
  ['-u + v', '-v', [[-1, 1, 0]]],
  ['-u', '-v', []],
  ['v', '-u', []],
])('u′ = %s, v′ = %s has the eigenvectors %j', (f, g, expected) => {
  const vectors = eigenvectorsOf(search(f, g).isolated[0]);
  expect(vectors.map(({ eigenvalue, vector }) => [eigenvalue, ...vector])).toEqual(
    expected.map((row) => row.map(near)),
  );
});

describe('near an orbit of three or more equations', () => {
  const nearOrbit = (text, fields) => {
    const run = runOf(text, fields);
    return finish(equilibriaNear(orbitCell(run, tracksOf(run)), sidesOf(run)));
  };

  test('Lorenz has three', () => {
    const [left, origin, right] = nearOrbit(LORENZ, { xEndExpr: '30' })
      .sort((a, b) => a.at[0] - b.at[0])
      .map(told);
    const wing = [-13.854578, 0, 0.0939556, 10.194505, 0.0939556, -10.194505];
    const eigenvalues = [(-11 - sqrt(1201)) / 2, 0, (-11 + sqrt(1201)) / 2, 0, -8 / 3, 0];
    expect(origin).toEqual(point([0, 0, 0], 'saddle', eigenvalues));
    expect([left, right]).toEqual(
      [-1, 1].map((side) => point([side * sqrt(72), side * sqrt(72), 27], 'saddleFocus', wing)),
    );
  });

  test('Lorenz at r = 1 has one, with a single eigenvalue of 0', () => {
    const [{ kind, linear }, ...others] = nearOrbit(LORENZ.replace('28', '1'), { xEndExpr: '20' });
    const values = linear.eigenvalues.map(({ real }) => real.toPrecision(4));
    expect([kind, values, others]).toEqual(['degenerate', ['-11.00', '-2.667', '0.000'], []]);
  });

  test.each([
    [4, '-a - 4b - 6c - 4d'],
    [8, '-a - 8b - 28c - 56d - 70p - 56q - 28r - 8s'],
  ])('an eigenvalue that is repeated %d times gets no digits from rounding', (count, last) => {
    const names = [...'abcdpqrs'].slice(0, count);
    const [{ kind, linear }] = nearOrbit(
      names.map((name, k) => `${name}' = ${names[k + 1] ?? last}`).join('\n'),
    );
    expect([kind, linear.eigenvalues]).toEqual(['stableNode', Array(count).fill({ real: -1, imaginary: 0 })]);
  });

  test('two coupled springs have a centre, and a planet has none', () => {
    expect(nearOrbit("a' = b\nb' = c - 2a\nc' = d\nd' = a - 2c").map(told)).toEqual([
      point([0, 0, 0, 0], 'centre', [0, sqrt(3), 0, 1, 0, -1, 0, -sqrt(3)]),
    ]);
    const kepler = "a' = c\nb' = d\nc' = -a/(a^2 + b^2)^1.5\nd' = -b/(a^2 + b^2)^1.5";
    expect(nearOrbit(kepler, { y0Exprs: ['1', '0', '0', '1'] })).toEqual([]);
  });

  test('an epidemic, which can rest anywhere without the sick, gets the note', () => {
    expect(nearOrbit("S' = -S*I\nI' = S*I - I/3\nR' = I/3")).toBeNull();
  });
});

test('an equilibrium that is known from another view is marked once, also on the border of two cells', () => {
  const sides = sidesOf(flowRun('v', '-sin(u)'));
  const r = 13 * PI;
  const before = finish(equilibriaIn(regionOf([-1.7 * r, 1.9 * r], [-r, r]), sides));
  const { isolated } = finish(equilibriaIn(regionOf([-r, r], [-r, r]), sides, before.isolated));
  const multiples = isolated.map(({ at }) => Math.round(at[0] / PI) + 0).sort((a, b) => a - b);
  expect(multiples).toEqual(Array.from({ length: 27 }, (_, k) => k - 13));
});
