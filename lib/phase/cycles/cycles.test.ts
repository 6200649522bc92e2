import { flowRun, pointsAlong } from '../../fixtures/flows';
import { finish } from '../../job';
import { courseFrom } from '../orbits/extra-orbit';
import { cycleOn } from './cycles';

// Periods without a closed form are SciPy's, from DOP853 at rtol 1e-13.

const { abs, cos, hypot, PI, sqrt } = Math;

const cycleFrom = (f, g, start, direction = 1) =>
  finish(cycleOn(flowRun(f, g), courseFrom(start, [3, 3], direction)));
const polar = (rate, turning = 1) => [`u*(${rate}) - v*(${turning})`, `v*(${rate}) + u*(${turning})`];
const brusselator = (b) => [`1 - ${b + 1}u + u^2v`, `${b}u - u^2v`];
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
  ['a canard', ['(v - u^3/3 + u)/0.1', '0.98632 - u'], [1, 0], 1, 'stable', 4.25104202],
  ['the Brusselator just past its Hopf point', brusselator(2.01), [2, 2], 1, 'stable', 6.28671368],
  [
    'a faint cycle whose neighbours turn faster',
    polar('0.001(1 - u^2 - v^2)', 'u^2 + v^2'),
    [0.5, 0],
    1,
    'stable',
    2 * PI,
  ],
  [
    'a block on a belt, which sticks and slips',
    ['v', '-u - sign(v - 0.5)(1 - 0.3abs(v - 0.5))'],
    [0, 0],
    1,
    'stable',
    7.15498217,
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
  [polar('(1 - u^2 - v^2)^2 - 1e-6'), [0.5, 0], 1, 'stable', sqrt(0.999)],
  [rings, [1.5, 0], 1, 'stable', 1],
  [rings, [1.5, 0], -1, 'unstable', 2],
])('%j from %j, going %d, finds its %s circle', ([f, g], start, direction, kind, radius) => {
  const cycle = cycleFrom(f, g, start, direction);
  expect(cycle.kind).toBe(kind);
  for (const point of pointsAlong(cycle.lap.half)) expect(hypot(...point) / radius).toBeCloseTo(1, 4);
});

test.each([
  ['a spiral', ['v', '-u - 0.4v'], [1, 0]],
  ['a spiral that loses a billionth', ['v', '-u - 1e-9v'], [1, 0]],
  ['a spiral with cubic damping', ['v', '-u - 1e-9v^3'], [1, 0]],
  ['Van der Pol at μ = 1e-9, off its cycle', ['v', '1e-9(1 - u^2)v - u'], [1, 0]],
  ['the same where its damping cancels', ['v', '1e-9(1 - u^2)v - u'], [1, 1]],
  ['the Brusselator at its Hopf point, from close by', brusselator(2), [1.0001, 2]],
  ['a weak focus that linearises to a centre', ['u^2 + u v - v', 'u + 2v^2'], [1e-5, 0]],
  ['a semistable circle, from on it', polar('(1 - u^2 - v^2)^2'), [1, 0]],
  ['the ghost of one', polar('(1 - u^2 - v^2)^2 + 1e-9'), [0.5, 0]],
  ['a loop through a saddle that attracts', ['v', 'u - u^2 - 0.3v*(v^2/2 - u^2/2 + u^3/3)'], [0.7, 0]],
  ['a Hopf bifurcation before its birth', hopf(-0.01), [1, 0]],
  ['one at its birth', hopf(0), [0.5, 0]],
  ['the same from close by', hopf(0), [0.001, 0]],
  ['a pendulum that goes over the top', ['v', '-sin(u)'], [0, 3]],
  ['dry friction', ['v', '-u - 0.1sign(v)'], [3, 0]],
])('%s has none, either way', (_, [f, g], start) => {
  expect([1, -1].map((direction) => cycleFrom(f, g, start, direction))).toEqual([null, null]);
});

test.each([3.1415, 3.14159, 3.141592, 3.1415926, 3.14159265])(
  'a pendulum let go at %d gets its true period, or none',
  (angle) => {
    const cycle = cycleFrom('v', '-sin(u)', [angle, 0]);
    expect(cycle ? abs(cycle.period - swing(angle)) / cycle.periodError : 0).toBeLessThan(1);
  },
);

test.each(['1e-5(1 - u^2 - v^2)', '(1 - u^2 - v^2)^3'])(
  'a cycle that r′/r = %s barely holds owns up to its errors',
  (rate) => {
    const { period, periodError, lap } = cycleFrom(...polar(rate, 'u^2 + v^2'), [0.5, 0]);
    expect(abs(period - 2 * PI)).toBeLessThan(periodError);
    const gaps = pointsAlong(lap.half).map((point) => abs(hypot(...point) - 1));
    expect(Math.max(...gaps)).toBeLessThan(Math.min(...lap.worst));
  },
);
