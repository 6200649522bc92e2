import type { Job } from '../../job';
import { BEND_SIZE } from '../../solver/bend';
import { pixelsApart, type Cell } from '../cell';
import { ROUGH, velocityAt, type Dynamics } from '../dynamics';
import { eigenvectorsOf, type Eigenvector, type Equilibrium } from '../zeros/classify';
import { CheckedOrbit } from './checked-orbit';
import { follow } from './follow';
import type { Trail } from './trail';

/** A branch that winds outwards crosses the view again and again. One that winds inwards soon shows where it goes. */
const LAPS = 24;
const INWARD_LAPS = 3;
/** A branch starts at most this share of the bounds from its saddle, where the flow is linear to within `LINEAR`. */
const FIRST_OFFSET = 1e-3;
const LINEAR = 1e-3;
const SHORTENINGS = 12;
/** A branch that comes this near a saddle, as a share of the way that it has come, ends in it. */
const ARRIVED = 1e-3;

/** How far along an eigenvector a branch starts. Its distance from the true branch only shrinks from there on. */
function offsetAlong(
  dynamics: Dynamics,
  saddle: number[],
  { eigenvalue, vector }: Eigenvector,
  sizes: number[],
): number {
  const origin = sizes.map(() => 0);
  const length = pixelsApart(vector, origin, sizes);
  let offset = FIRST_OFFSET / length;
  for (let k = 0; k < SHORTENINGS; k++, offset /= 8) {
    const moved = (share: number): number[] => saddle.map((value, i) => value + share * offset * vector[i]);
    const [ahead, behind] = [1, -1].map((side) => velocityAt(dynamics, moved(side)));
    const linear = vector.map((entry) => eigenvalue * offset * entry);
    const errors = [
      pixelsApart(ahead, linear, sizes),
      pixelsApart(
        behind.map((speed) => -speed),
        linear,
        sizes,
      ),
    ];
    const rate = Math.abs(eigenvalue) * offset * length;
    const isUnresolved = moved(1e-6).every((value, i) => value === saddle[i]);
    if (isUnresolved || !errors.some((error) => error > LINEAR * rate)) break;
  }
  return offset;
}

/** A trail with a straight step from its saddle. It started at a share of the offset, which it passes at time 0. */
function ledIn(trail: Trail, saddle: number[], share: number, rate: number): Trail {
  const early = Math.log(share) / rate;
  return {
    ...trail,
    times: [-1 / rate, ...trail.times].map((time) => time + early),
    columns: trail.columns.map((column, i) => [saddle[i], ...column]),
    bends: trail.bends.map((bends) => [...Array<number>(BEND_SIZE).fill(0), ...bends]),
  };
}

/** Tells, point by point, whether a branch from `origin` has reached a saddle or wound far enough inwards. */
function endOfBranch(
  origin: number[],
  saddles: Equilibrium[],
  sizes: number[],
): (point: number[]) => boolean {
  let [farthest, last, wasLeaving, inwardLaps] = [0, 0, true, 0];
  return (point) => {
    const distance = pixelsApart(point, origin, sizes);
    if (distance > farthest) [farthest, inwardLaps] = [distance, 0];
    if (wasLeaving && distance < last) inwardLaps++;
    wasLeaving = distance > last;
    last = distance;
    return (
      inwardLaps > INWARD_LAPS || saddles.some(({ at }) => pixelsApart(point, at, sizes) < ARRIVED * farthest)
    );
  };
}

/** A saddle's four branches, each from the saddle on: the unstable ones forwards, and the stable ones backwards. */
export function branchesOf(
  dynamics: Dynamics,
  saddle: Equilibrium,
  bounds: Cell,
  saddles: Equilibrium[],
): CheckedOrbit[] {
  const sides = bounds.highs.map((high, i) => high - bounds.lows[i]);
  const sizes = sides.map((side) => FIRST_OFFSET * side);
  return eigenvectorsOf(saddle).flatMap((eigenvector) => {
    const { eigenvalue, vector } = eigenvector;
    const offset = offsetAlong(dynamics, saddle.at, eigenvector, sides);
    function* pass(side: number, tolerance: number): Job<Trail> {
      // The start's error goes with the square of its offset.
      const share = Math.sqrt(tolerance / ROUGH);
      const start = saddle.at.map((value, i) => value + side * share * offset * vector[i]);
      const isEnd = endOfBranch(saddle.at, saddles, sides);
      const course = { start, direction: Math.sign(eigenvalue), bounds, sizes, laps: LAPS, isEnd };
      return ledIn(yield* follow(dynamics, course, tolerance), saddle.at, share, Math.abs(eigenvalue));
    }
    return [1, -1].map((side) => new CheckedOrbit(dynamics, sizes, (tolerance) => pass(side, tolerance)));
  });
}
