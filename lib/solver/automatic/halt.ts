import { faultAt, type Fault } from '../fault';
import type { StopReason } from '../trajectory';
import type { EndingCause } from '../verdict';
import type { Tree } from '../../expression/tree';
import { pointAt, pointAtRow, type Path, type Point } from './points';
import type { Phase } from './regime';
import { distancesBetween, slopeSamples, unboundedFrom, type Sample } from './singular';
import { valuesOf } from './switching';

/** Why a pass stops before x end. With no `cause` the solution goes on, beyond what can be computed. */
export interface Halt {
  reason: StopReason;
  cause: EndingCause | null;
  /** The variable that it concerns, and what is not finite. */
  variable?: number;
  fault?: Fault | null;
}

const SOARED = 100;
const NEAR_OVERFLOW = 1e290;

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

  const steepFrom = slopeSamples(phase, points).map((samples) => {
    // Right beside a fold the path is as rough as its tolerance, so a slope that has grown vastly may show it only further out.
    const hasSoared =
      Math.abs(samples[0][0]) > SOARED * Math.abs(samples[Math.min(5, samples.length - 1)][0]);
    return samples.reduce(
      (from, _, k) => (from < 0 && (k === 0 || (hasSoared && k < 3)) ? unboundedFrom(samples, k) : from),
      -1,
    );
  });
  const infinite = steepFrom.findIndex((from, i) => from >= 0 && unboundedFrom(valueSamples(i), from) >= 0);
  if (infinite >= 0) return { reason: 'divergence', cause: 'blowUp', variable: infinite };
  const steep = steepFrom.findIndex((from) => from >= 0);
  return steep >= 0 ? { reason: 'stepTooSmall', cause: 'infiniteSlope', variable: steep } : null;
}

/** Looks just ahead of the path for the part of the typed equations that is not finite. */
export function faultyHalt(path: Path, phase: Phase, rightSides: readonly Tree[], resolution: number): Halt {
  const { x, y } = pointAtRow(path, path.steps);
  const slopes = valuesOf(phase.regime.system, phase.parameters, { x, y });
  const direction = phase.parameters[phase.regime.locked.direction];
  const ahead = (distance: number): Point => ({
    x: x + direction * distance,
    y: y.map((value, i) => value + (direction * distance * slopes[i] || 0)),
  });
  const reach = Math.max(resolution, Number.EPSILON * Math.abs(x - path.x[0]));
  let fault: Fault | null = null;
  for (let times = 0; !fault && times < 1e12; times = times * 100 || 1) {
    fault = faultAt(rightSides, { ...ahead(times * reach), parameters: phase.parameters });
  }
  const largest = y.findIndex((value, i) => Math.abs(value) + Math.abs(slopes[i]) > NEAR_OVERFLOW);
  if (!fault && largest >= 0) fault = { variable: largest, cause: 'overflow', part: null, x, y: [...y] };
  return { reason: 'divergence', cause: fault?.cause === 'overflow' ? null : 'undefined', fault };
}
