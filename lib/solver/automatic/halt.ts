import { evaluate } from '../../expression/evaluate';
import { foldAll, type Tree } from '../../expression/tree';
import { faultAt, type Fault } from '../fault';
import type { StopReason } from '../trajectory';
import type { EndingCause } from '../verdict';
import { pointAt, pointAtRow, type Path, type Point } from './points';
import type { Phase } from './regime';
import { distancesBetween, integrablePower, slopeSamples, unboundedFrom, type Sample } from './singular';
import { valuesOf } from './switching';
import { featuresOf, isCalm } from './watches';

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
  const steep = steepFrom.findIndex((from, i) => from >= 0 && hasChanged(slopes[i]));
  const power = Math.max(...powers.map((own) => own ?? 0));
  return steep >= 0 ? { reason: 'stepTooSmall', cause: 'infiniteSlope', variable: steep, power } : null;
}

/** The part that divides by something that is 0 between two points, although no double may hit that place. */
function vanishingDivisor(
  rightSides: readonly Tree[],
  [from, to]: Point[],
  parameters: number[],
): Fault | null {
  const middle = { x: (from.x + to.x) / 2, y: Array.from(from.y, (value, i) => (value + to.y[i]) / 2) };
  const vanishes = (divisor: Tree): boolean => {
    const values = [from, middle, to].map((point) => evaluate(divisor, { ...point, parameters }));
    return !isCalm({ kind: 'divisor', tree: divisor }, Math.min(...values), Math.max(...values), 0);
  };
  const parts = foldAll<Tree | undefined>(
    rightSides,
    (node, children) =>
      children.find(Boolean) ??
      (featuresOf(node).some(({ kind, tree }) => kind === 'divisor' && vanishes(tree)) ? node : undefined),
  );
  const variable = parts.findIndex(Boolean);
  const part = parts[variable];
  return part ? { variable, cause: 'undefined', part, ...middle } : null;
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
  fault ??= vanishingDivisor(rightSides, [ahead(-NEAR * reach), ahead(NEAR * reach)], phase.parameters);
  return { reason: 'divergence', cause: fault?.cause === 'overflow' ? null : 'undefined', fault };
}
