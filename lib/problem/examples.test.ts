import rk4 from 'ode-rk4';
import { lastY, LIMITS } from '../fixtures/problems';
import { solve } from '../index';
import { EXAMPLES } from './examples';

const { abs, cos, exp, log, sin, PI } = Math;
const rows = ({ points }) => Array.from(points.x, (x, n) => [x, ...points.y.map((column) => column[n])]);
const largest = (values) => Math.max(...values.map(abs));

/** What each description claims, checked against closed forms, invariants or another library. */
const CLAIMS = {
  growth(run) {
    expect(lastY(run)[0]).toBeCloseTo(1.25 ** 12, 10);
    expect(run.endError).toBeCloseTo(exp(3) - 1.25 ** 12, 10);
  },
  logistic(run) {
    expect(lastY(run)[0]).toBeCloseTo(100 / (1 + 49 * exp(-10)), 0);
    expect(run.maxError).toBeLessThan(2);
  },
  cooling(run) {
    expect(lastY(run)[0]).toBeCloseTo(20 + 70 * (1 - 0.3 + 0.3 ** 2 / 2) ** 20, 10);
    expect(run.maxError).toBeLessThan(0.5);
  },
  harmonic(run) {
    expect(largest(rows(run).map(([, u, v]) => u * u + v * v - 1))).toBeLessThan(1e-9);
    expect(lastY(run)[0]).toBeCloseTo(cos(80 * 2 * Math.atan(PI / 40)), 8);
    expect(run.maxError).toBeLessThan(0.03);
  },
  damped(run) {
    expect(lastY(run)[0]).toBeCloseTo(exp(-4) * cos(40), 4);
    expect(run.maxError).toBeLessThan(1e-4);
  },
  resonance(run) {
    expect(lastY(run)[0]).toBeCloseTo(25 * sin(50), 2);
    expect(run.maxError).toBeLessThan(1e-3);
  },
  pendulum(run) {
    expect(largest(rows(run).map(([, angle, speed]) => speed ** 2 / 2 - cos(angle) + cos(3)))).toBeLessThan(
      1e-6,
    );
    // The period is 2π over the arithmetic-geometric mean of 1 and cos(θ0/2).
    const [mean] = [1, 2, 3, 4, 5, 6].reduce(([a, b]) => [(a + b) / 2, Math.sqrt(a * b)], [1, cos(1.5)]);
    const [firstCrossing] = rows(run).find(([, angle]) => angle < 0);
    expect(abs(firstCrossing - PI / 2 / mean)).toBeLessThan(0.05);
    expect(1 / mean).toBeGreaterThan(2.5);
  },
  vanDerPol(run) {
    const amplitude = largest(rows(run).flatMap(([x, u]) => (x > 25 ? [u] : [])));
    expect(amplitude).toBeCloseTo(2.0086, 2);
  },
  lotkaVolterra(run) {
    const invariant = (u, v) => 0.25 * u - 0.75 * log(u) + 0.5 * v - log(v);
    expect(largest(rows(run).map(([, u, v]) => invariant(u, v) - invariant(6, 1)))).toBeLessThan(1e-4);
  },
  lorenz(run) {
    const [x, u] = rows(run).find((row) => row[0] > 5);
    const slopes = (f, [a, b, c]) => Object.assign(f, [10 * (b - a), a * (28 - c) - b, a * b - (8 / 3) * c]);
    expect(u).toBeCloseTo(rk4([1, 1, 1], slopes, 0, x / 20000).steps(20000).y[0], 3);
    const wings = new Set(
      rows(run).flatMap((row) => (row[0] > 20 && abs(row[1]) > 10 ? [Math.sign(row[1])] : [])),
    );
    expect(wings.size).toBe(2);
  },
  stiff(run) {
    expect(lastY(run)[0]).toBeCloseTo(cos(2), 2);
    expect(run.endError).toBeLessThan(1e-3);
  },
  unstable(run) {
    // Each step multiplies the transient by 1 − 50h.
    expect(run.endError / (1 - 50 / 24) ** 48).toBeCloseTo(1, 2);
  },
  blowUp(run) {
    expect(run.stopReason).toBe('stepTooSmall');
    expect(run.stopX).toBeGreaterThan(0.999);
    expect(run.stopX).toBeLessThan(1);
  },
};

test('there are 13 examples', () => expect(EXAMPLES).toHaveLength(13));

test.each(EXAMPLES)('$id ends as it says', (example) => {
  const run = solve(example, LIMITS);
  expect(run.status).toBe(example.id === 'blowUp' ? 'stopped' : 'done');
  expect(run.model.independent).toBe('t');
  CLAIMS[example.id](run);
});
