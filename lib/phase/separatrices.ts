import type { Job } from '../job';
import { BEND_SIZE } from '../solver/bend';
import { pixelsApart, type Cell } from './cell';
import { eigenvectorsOf, type Eigenvector, type Equilibrium } from './classify';
import { velocityAt, type Dynamics } from './dynamics';
import { follow } from './follow';
import { halfOf, type Half, type Trail } from './trail';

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

function prefixed(trail: Trail, point: number[], time: number): Trail {
  return {
    ...trail,
    times: [-time, ...trail.times],
    columns: trail.columns.map((column, i) => [point[i], ...column]),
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
export function* branchesOf(
  dynamics: Dynamics,
  saddle: Equilibrium,
  bounds: Cell,
  saddles: Equilibrium[],
): Job<Half[]> {
  const sizes = bounds.highs.map((high, i) => high - bounds.lows[i]);
  const halves: Half[] = [];
  for (const eigenvector of eigenvectorsOf(saddle)) {
    const { eigenvalue, vector } = eigenvector;
    const offset = offsetAlong(dynamics, saddle.at, eigenvector, sizes);
    for (const side of [1, -1]) {
      const start = saddle.at.map((value, i) => value + side * offset * vector[i]);
      const isEnd = endOfBranch(saddle.at, saddles, sizes);
      const trail = yield* follow(dynamics, {
        start,
        direction: Math.sign(eigenvalue),
        bounds,
        sizes: sizes.map((size) => FIRST_OFFSET * size),
        laps: LAPS,
        isEnd,
      });
      halves.push(yield* halfOf(prefixed(trail, saddle.at, 1 / Math.abs(eigenvalue))));
    }
  }
  return halves;
}
