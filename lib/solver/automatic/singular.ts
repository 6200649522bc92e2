import { rangesAt } from './noise';
import { pointIn, valuesOf, type Crossing, type Path, type Point } from './points';
import type { Phase } from './regime';
import { isCalm } from './watches';

/** A value at one distance from a point, and how far rounding may have moved it. */
export type Sample = [value: number, noise: number];

const DISTANCE_RATIO = 30;
/** Changes that keep this share of their size from one distance to the next add up without bound. */
const NO_SMALLER = 0.75;
const MOST_DISTANCES = 10;
const FIRST_FOR_POWER = 3;
/** The power of 1/(x ln x), whose integral is infinite, drifts by more than this share of what it lacks of 1. */
const STEADY = 0.08;
const LOST_SHARE = 1e-3;

/** At least three distances from `nearest` on, in equal ratios, and about up to `farthest`. */
export function distancesBetween(nearest: number, farthest: number): number[] {
  const ratio = Math.max(2, Math.min(DISTANCE_RATIO, Math.sqrt(farthest / nearest)));
  const count = Math.max(3, Math.floor(Math.log(farthest / nearest) / Math.log(ratio)) + 1);
  return Array.from({ length: Math.min(count, MOST_DISTANCES) }, (_, k) => nearest * ratio ** k);
}

/**
 * If samples, nearest first, grow without bound towards the point, the first that shows it; otherwise −1. A finite limit
 * is approached in ever smaller changes; even a logarithm's stay the same. Changes that may be noise are passed over.
 */
export function unboundedFrom(samples: Sample[], first = 0): number {
  for (let k = first; k + 2 < samples.length; k++) {
    const [[near, nearNoise], [middle, middleNoise], [far]] = samples.slice(k, k + 3);
    const change = Math.abs(near - middle);
    if (!(change > 4 * (nearNoise + middleNoise))) continue;
    // sin(1/x) has no limit either, but it turns back.
    const isOneWay =
      (near - middle) * (middle - far) > 0 || Math.abs(near) > 4 * Math.max(Math.abs(middle), Math.abs(far));
    return change > NO_SMALLER * Math.abs(middle - far) && isOneWay ? k : -1;
  }
  return -1;
}

/**
 * The p of a slope that goes as distance^−p, if p is steadily below 1: its integral is then finite, however slowly it
 * comes to that. The nearest samples are left out, since the pole's place is not known well enough for them.
 */
export function integrablePower(samples: Sample[], distances: number[]): number | undefined {
  if (samples.length < FIRST_FOR_POWER + 4) return undefined;
  const change = (k: number): number => samples[k][0] - samples[k + 1][0];
  const [near, far] = [FIRST_FOR_POWER, FIRST_FOR_POWER + 1].map(
    (k) => Math.log(change(k) / change(k + 1)) / Math.log(distances[1] / distances[0]),
  );
  return near < 0.999 && Math.abs(near - far) < STEADY * (1 - near) ? near : undefined;
}

/** For each variable, its slope at each point. */
export function slopeSamples({ regime: { system }, parameters }: Phase, points: Point[]): Sample[][] {
  const samples = system.map((): Sample[] => []);
  for (const point of points) {
    const { lows, highs } = rangesAt(system, parameters, point);
    samples.forEach((list, i) => list.push([(lows[i] + highs[i]) / 2, highs[i] - lows[i]]));
  }
  return samples;
}

/** Whether a slope is infinite at x, on either side. A divisor may vanish there and leave 0/0 or exp(−1/x²) finite. */
export function isPoleAt(path: Path, phase: Phase, step: number, x: number): boolean {
  const h = path.x[step + 1] - path.x[step];
  const { y } = pointIn(path, step, x);
  // A straight line, since the samples may reach beyond a short step.
  const pointAt = (at: number): Point => ({
    x: at,
    y: y.map((value, i) => value + ((at - x) / h) * (path.y[i][step + 1] - path.y[i][step])),
  });
  const scale = Math.max(Math.abs(x - path.x[0]), Math.abs(h));
  const distances = distancesBetween(
    DISTANCE_RATIO * Number.EPSILON * Math.max(Math.abs(x), scale),
    scale / DISTANCE_RATIO,
  );
  return [-1, 1].some((side) =>
    slopeSamples(
      phase,
      distances.map((distance) => pointAt(x + side * distance)),
    ).some((samples) => unboundedFrom(samples) >= 0),
  );
}

/** Whether a switch has brought in a pole that lies on it, and that is too strong to start from, as 1/x is at 0. */
export function isOnStrongPole(phase: Phase, crossing: Crossing): boolean {
  const { before } = crossing;
  if (keepsDivisors(phase, before, crossing)) return false;
  const [near, far] = [1, DISTANCE_RATIO].map((times) => {
    const y = crossing.y.map((value, i) => value + times * (value - before.y[i]));
    return valuesOf(phase.regime.system, phase.parameters, {
      x: crossing.x + times * (crossing.x - before.x),
      y,
    });
  });
  return near.some((slope, i) => Math.abs(slope) > NO_SMALLER * DISTANCE_RATIO * Math.abs(far[i]));
}

/** Whether some divisor is little more than rounding, as T − 20 is once T has cooled. Its true size is then anyone's guess. */
export function hasLostDivisor({ regime: { watched, watches }, parameters }: Phase, point: Point): boolean {
  if (!watched) return false;
  const { lows, highs } = rangesAt(watched, parameters, point);
  return watches.some(
    ({ kind }, k) => kind === 'divisor' && highs[k] - lows[k] > LOST_SHARE * Math.abs(highs[k] + lows[k]),
  );
}

/** Whether every divisor is about the same at two points, so that no pole is near. */
export function keepsDivisors(
  { regime: { watched, watches }, parameters }: Phase,
  from: Point,
  to: Point,
): boolean {
  const [first, last] = [from, to].map((point) => (watched ? valuesOf(watched, parameters, point) : []));
  return watches.every(
    (watch, k) =>
      watch.kind !== 'divisor' || isCalm(watch, Math.min(first[k], last[k]), Math.max(first[k], last[k]), 0),
  );
}
