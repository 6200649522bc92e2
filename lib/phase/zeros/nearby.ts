import type { Job } from '../../job';
import { cellAround, centreOf, holds, hullOf, type Cell, type Region } from '../cell';
import type { Side } from '../surface';
import type { Equilibrium } from './classify';
import { equilibriaIn } from './equilibria';

/** How far past an orbit's extent equilibria are looked for, in its ranges, and how many may be there. */
const FARTHEST = 1.25;
const FEW = 4;
/** Of more than a few, as of the pendulum's endless row, only those this near count. */
const BESIDE = 0.1;
/** Ranges within this factor of each other are taken to be in the same unit. */
const ALIKE = 8;
const PIXELS = 400;

/** The cell around an extent that reaches a share of its ranges past it. */
function around(extent: Cell, share: number, isInOneUnit: boolean): Region {
  const ranges = extent.highs.map((high, i) => high - extent.lows[i]);
  const unitOf = (range: number): number =>
    isInOneUnit ? Math.max(...ranges.filter((other) => other <= ALIKE * range)) : range;
  const radii = ranges.map((range) => range / 2 + share * unitOf(range));
  return { ...cellAround(centreOf(extent), radii), pixel: ranges.map((range) => range / PIXELS) };
}

/** The isolated equilibria near an orbit of this extent; null if they are too many, or cannot be told apart. */
export function* equilibriaNear(extent: Cell, sides: Side[]): Job<Equilibrium[] | null> {
  const far = yield* equilibriaIn(around(extent, FARTHEST, true), sides);
  if (!far || far.isolated.length > FEW) {
    const beside = around(extent, BESIDE, false);
    const found = far ?? (yield* equilibriaIn(beside, sides));
    return found && found.isolated.filter(({ at }) => holds(beside, at));
  }
  const outside = far.isolated.filter(({ at }) => !holds(extent, at));
  if (sides.length > 2 || outside.length === 0 || far.isolated.length === FEW) return far.isolated;
  // With these in the picture, the last of a few may lie just beside it.
  const picture = outside.reduce((cell, { at }) => hullOf(cell, { lows: at, highs: at }), extent);
  const farther = yield* equilibriaIn(around(picture, FARTHEST, true), sides);
  return (farther && farther.isolated.length <= FEW ? farther : far).isolated;
}
