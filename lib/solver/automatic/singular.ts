import { rangesAt } from './noise';
import { pointIn, type Path, type Point } from './points';
import type { Phase } from './regime';
import { valuesOf } from './switching';
import { isCalm } from './watches';

/** A value at one distance from a point, and how far rounding may have moved it. */
export type Sample = [value: number, noise: number];

const DISTANCE_RATIO = 30;
const MOST_DISTANCES = 10;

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
    return change > 0.75 * Math.abs(middle - far) && isOneWay ? k : -1;
  }
  return -1;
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
