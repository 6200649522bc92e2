import type { Tree } from '../../expression/tree';
import { faultAt, type Fault } from '../fault';
import type { StopReason } from '../trajectory';
import type { EndingCause } from '../verdict';
import { vanishingDivisor } from './divisor';
import { rangesAt } from './noise';
import { pointAt, pointAtRow, valuesOf, type Path, type Point } from './points';
import type { Phase } from './regime';
import { distancesBetween, integrablePower, slopeSamples, unboundedFrom, type Sample } from './singular';

/** Why a pass stops before x end. With no `cause` the solution goes on, beyond what can be computed. */
export interface Halt {
  reason: StopReason;
  cause: EndingCause | null;
  /** The variable that it concerns, and what is not finite. */
  variable?: number;
  fault?: Fault | null;
  /** An infinite slope goes as the distance to the minus this. */
  power?: number;
}

const SOARED = 100;
/** A slope that changes by less than this share is only disturbed by errors, as y/x is on the line y = x. */
const LEAST_CHANGE = 0.03;
/** In the shortest steps: a pass stalls well within this of what blocks it. */
const NEAR = 1e4;
const NEAR_OVERFLOW = 1e290;
/** A step's sums of slopes overflow from here on. */
const STEEPEST = 1e307;

export function isOverflowing({ x, y, steps }: Path): boolean {
  const steepest = STEEPEST * Math.abs(x[steps] - x[steps - 1]);
  for (let i = 0; i < y.length; i++) if (Math.abs(y[i][steps] - y[i][steps - 1]) > steepest) return true;
  return false;
}

/** The singularity that the path has run into, if its values or slopes are unbounded there. */
export function singularHalt(path: Path, phase: Phase, resolution: number): Halt | null {
  const x = path.x[path.steps];
  const travelled = x - path.x[phase.row];
  const farthest = Math.abs(travelled) / 2;
  if (farthest < 10 * resolution) return null;
  const distances = distancesBetween(Math.min(100 * resolution, farthest / 4), farthest);
  const points = distances.map((distance) => pointAt(path, x - Math.sign(travelled) * distance));
  const valueSamples = (i: number): Sample[] =>
    points.map(({ y }) => [y[i], 10 * Number.EPSILON * Math.abs(y[i])]);

  const slopes = slopeSamples(phase, points);
  const steepFrom = slopes.map((samples) => {
    // Right beside a fold the path is as rough as its tolerance, so a slope that has grown vastly may show it only further out.
    const hasSoared =
      Math.abs(samples[0][0]) > SOARED * Math.abs(samples[Math.min(5, samples.length - 1)][0]);
    return samples.reduce(
      (from, _, k) => (from < 0 && (k === 0 || (hasSoared && k < 3)) ? unboundedFrom(samples, k) : from),
      -1,
    );
  });
  const powers = slopes.map((samples, i) =>
    steepFrom[i] < 0 ? undefined : integrablePower(samples, distances),
  );
  const infinite = steepFrom.findIndex(
    (from, i) => from >= 0 && powers[i] === undefined && unboundedFrom(valueSamples(i), from) >= 0,
  );
  if (infinite >= 0) return { reason: 'divergence', cause: 'blowUp', variable: infinite };
  // Without a divisor there is no faint pole, so a slope has to have soared.
  const hasDivisor = phase.regime.watches.some(({ kind }) => kind === 'divisor');
  const hasChanged = ([[nearest], ...others]: Sample[]): boolean =>
    hasDivisor
      ? others.some(([slope]) => Math.abs(nearest - slope) > LEAST_CHANGE * Math.abs(slope))
      : others.every(([slope], k) => Math.abs(nearest) > (k === 0 ? 1 : SOARED) * Math.abs(slope));
  // atan(ln(x)) nears its limit as slowly as if it had none.
  const isBounded = (i: number): boolean => {
    const end = pointAtRow(path, path.steps);
    const doubts = end.y.map((value, j) => 10 * Math.abs(value - points[1].y[j]));
    const { lows, highs } = rangesAt(phase.regime.system, phase.parameters, end, doubts, NEAR * resolution);
    return highs[i] - lows[i] < Infinity;
  };
  const steep = steepFrom.findIndex(
    (from, i) => from >= 0 && hasChanged(slopes[i]) && !(hasDivisor && isBounded(i)),
  );
  const power = Math.max(...powers.map((own) => own ?? 0));
  return steep >= 0 ? { reason: 'stepTooSmall', cause: 'infiniteSlope', variable: steep, power } : null;
}

/** Points on the tangent at the path's last point. */
function tangentOf(
  path: Path,
  { regime, parameters }: Phase,
): { slopes: Float64Array; ahead: (distance: number) => Point } {
  const { x, y } = pointAtRow(path, path.steps);
  const slopes = valuesOf(regime.system, parameters, { x, y });
  const direction = parameters[regime.locked.direction];
  const ahead = (distance: number): Point => ({
    x: x + direction * distance,
    y: y.map((value, i) => value + (direction * distance * slopes[i] || 0)),
  });
  return { slopes, ahead };
}

/** The halt at a divisor that is 0 within `distance` of the path's last point. */
export function divisorHalt(path: Path, phase: Phase, rightSides: readonly Tree[], distance: number): Halt {
  const { ahead } = tangentOf(path, phase);
  const fault = vanishingDivisor(rightSides, [ahead(-distance), ahead(distance)], phase.parameters);
  return { reason: 'divergence', cause: 'undefined', fault };
}

/** Looks just ahead of the path for the part of the typed equations that is not finite. */
export function faultyHalt(path: Path, phase: Phase, rightSides: readonly Tree[], resolution: number): Halt {
  const { x, y } = pointAtRow(path, path.steps);
  const { slopes, ahead } = tangentOf(path, phase);
  const reach = Math.max(resolution, Number.EPSILON * Math.abs(x - path.x[0]));
  let fault: Fault | null = null;
  for (let times = 0; !fault && times < 1e12; times = times * 100 || 1) {
    fault = faultAt(rightSides, { ...ahead(times * reach), parameters: phase.parameters });
  }
  const largest = y.findIndex((value, i) => Math.abs(value) + Math.abs(slopes[i]) > NEAR_OVERFLOW);
  if (!fault && largest >= 0) fault = { variable: largest, cause: 'overflow', part: null, x, y: [...y] };
  if (!fault) return divisorHalt(path, phase, rightSides, NEAR * reach);
  return { reason: 'divergence', cause: fault.cause === 'overflow' ? null : 'undefined', fault };
}
