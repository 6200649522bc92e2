import { rangesAt } from './noise';
import { pointIn, type Path, type Point } from './points';
import type { Phase } from './regime';

/** A value at one distance from a point, and how far rounding may have moved it. */
export type Sample = [value: number, noise: number];

/** Each distance is this many times the one before. */
export const DISTANCE_RATIO = 100;

/**
 * Whether samples, nearest first, grow without bound towards the point. A finite limit is approached in ever
 * smaller changes; even a logarithm's stay the same. Changes that may be noise are passed over.
 */
export function isUnbounded(samples: Sample[]): boolean {
  for (let k = 0; k + 2 < samples.length; k++) {
    const [[near, nearNoise], [middle, middleNoise], [far]] = samples.slice(k, k + 3);
    const change = Math.abs(near - middle);
    if (change > 4 * (nearNoise + middleNoise)) return change > 0.75 * Math.abs(middle - far);
  }
  return false;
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
  const nearest = DISTANCE_RATIO * Number.EPSILON * Math.max(Math.abs(x), Math.abs(h));
  const distances = [nearest];
  while (distances.length < 3 || distances[distances.length - 1] < Math.abs(h) / DISTANCE_RATIO ** 2)
    distances.push(distances[distances.length - 1] * DISTANCE_RATIO);
  return [-1, 1].some((side) =>
    slopeSamples(
      phase,
      distances.map((distance) => pointAt(x + side * distance)),
    ).some(isUnbounded),
  );
}
