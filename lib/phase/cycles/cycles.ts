import type { Extent } from '../../extent';
import type { Job } from '../../job';
import { extentOf } from '../../plot/curves/extent';
import { cellAround, pixelsApart } from '../cell';
import { TOLERANCES, type Dynamics } from '../dynamics';
import { Doubted, magnified } from '../orbits/doubts';
import { follow, type Course } from '../orbits/follow';
import { halfOf, STEPS_PER_CHUNK, type Half } from '../orbits/half';
import { extend, pointOf, trailFrom, valueIn, type Trail } from '../orbits/trail';
import { sidesOf, type Side } from '../surface';
import { rootFrom } from '../zeros/root';
import { isDampedIn, isDampedRound } from './damping';
import { fixedLap } from './fixed-lap';
import { closedPeriod, limitPeriod, type Timed } from './period';
import { Section, TIGHT, type Lap } from './return-map';

// A limit cycle is reported only between two orbits that both move towards it by more than their errors: the ring
// between them is never left, and so holds one (Poincaré and Bendixson).

export interface Cycle {
  /** A closed orbit lies among others, as round a centre. */
  kind: 'stable' | 'unstable' | 'closed';
  period: number;
  periodError: number;
  lap: Doubted;
}

const SCOUTED_LAPS = 2;
/** How far inside a closed lap its neighbour is tried, in its size. */
const BESIDE = 4e-2;
const SAME = 2e-3;
/** How far a section's origin keeps from a jump, in the orbit's size. */
const CLEAR = 1e-2;
/** A lap that may be off by this share of its size somewhere is not known at all. */
const LOST = 1e-2;

const sizeOf = ({ low, high }: Extent): number => high - low;

/** The fastest point from a step on, where a section is crossed most steeply. On a jump it would be crossed both ways. */
function fastestPoint(dynamics: Dynamics, trail: Trail, from: number, sizes: number[]): number[] {
  const { times } = trail;
  const sides = sidesOf(dynamics);
  const radii = sizes.map((size) => CLEAR * size);
  let best = { point: pointOf(trail, from), speed: 0 };
  for (let row = from + 1; row < times.length; row++) {
    const point = pointOf(trail, row);
    const speed = pixelsApart(point, pointOf(trail, row - 1), sizes) / (times[row] - times[row - 1]);
    if (!(speed > best.speed)) continue;
    const middle = point.map((_, i) => valueIn(trail, i, row - 1, 1 / 2));
    const isClear = ({ whole }: Side): boolean =>
      !whole.canJump || whole.isWholeOver(cellAround(middle, radii));
    if (sides.every(isClear)) best = { point: middle, speed };
  }
  return best.point;
}

/** The equilibrium that an orbit of these extents goes round. A small cycle is met only on the way to it. */
function eyeOf(dynamics: Dynamics, extents: Extent[]): number[] | null {
  const wholes = sidesOf(dynamics).map(({ whole }) => whole);
  const middle = extents.map(({ low, high }) => (low + high) / 2);
  const root = rootFrom({ factors: wholes, wholes, pixel: extents.map(sizeOf) }, middle);
  return root?.at.every((value, i) => value > extents[i].low && value < extents[i].high) ? root.at : null;
}

function* lapHalf({ solution, time }: Lap): Job<Half> {
  const trail = trailFrom(solution.spec.y0, Math.sign(solution.spec.xEnd));
  for (let step = 0; Math.abs(solution.points.x[step]) < time; step++) {
    extend(trail, solution, step);
    if (step % STEPS_PER_CHUNK === 0) yield step / solution.stepsTaken;
  }
  return yield* halfOf(trail);
}

const extentsOf = ({ tracks }: Half): Extent[] => tracks.map((track) => extentOf(track));

function spans({ lap: { half } }: Cycle, extents: Extent[]): boolean {
  return extentsOf(half).every(
    (own, i) =>
      Math.abs(own.low - extents[i].low) + Math.abs(own.high - extents[i].high) <= 2 * SAME * sizeOf(own),
  );
}

export function isSameCycle(a: Cycle, b: Cycle): boolean {
  return a.kind === b.kind && spans(a, extentsOf(b.lap.half));
}

/** The side of its section on which a lap's inside lies, from the way in which it goes round. */
function insideOf({ tracks: [{ values: us }, { values: vs }] }: Half): number {
  let area = 0;
  for (let row = 1; row < us.length; row++)
    area += (us[row - 1] - us[0]) * (vs[row] - vs[0]) - (us[row] - us[0]) * (vs[row - 1] - vs[0]);
  return area < 0 ? -1 : 1;
}

function* cycleOf(dynamics: Dynamics, kind: Cycle['kind'], timed: Timed, sizes: number[]): Job<Cycle | null> {
  const { lap, periodError, placeError } = timed;
  const half = yield* lapHalf(lap);
  const errors = { tolerance: TOLERANCES[lap.level], sizes, atStart: placeError };
  const doubted = new Doubted(half, [yield* magnified(dynamics, half, errors)]);
  const isKnown = periodError < LOST * lap.time && doubted.worst.every((doubt, i) => doubt < LOST * sizes[i]);
  return isKnown ? { kind, period: lap.time, periodError, lap: doubted } : null;
}

/** The closed orbit through a course's start, or the limit cycle on which its orbit settles; null if neither. */
export function* cycleOn(dynamics: Dynamics, course: Course, known: Cycle[] = []): Job<Cycle | null> {
  const { start, direction, bounds } = course;
  if (isDampedIn(dynamics, bounds)) return null;
  const scout = yield* follow(dynamics, { ...course, laps: SCOUTED_LAPS });
  if (!scout.turns) return null;
  const [{ step: first }, , { step: last }] = scout.turns[0].slice(-3);
  const extents = scout.turns.map((turns, i): Extent => {
    const peaks = turns.filter(({ step }) => step >= first).map(({ value }) => value);
    const values = [...scout.columns[i].slice(first), ...peaks];
    return { low: Math.min(...values), high: Math.max(...values) };
  });
  const swings = extents.map(sizeOf);
  const met = known.find((cycle) => cycle.kind !== 'closed' && spans(cycle, extents));
  if (met) return met;

  const rough = new Section(
    dynamics,
    fastestPoint(dynamics, scout, first, swings),
    swings,
    direction,
    eyeOf(dynamics, extents),
  );
  const opening = yield* rough.lapFrom(
    0,
    scout.times[last + 1] - scout.times[first],
    scout.turns[0].length <= 2 * SCOUTED_LAPS ? TIGHT : 0,
  );
  const found = opening && (yield* fixedLap(rough, opening, bounds));
  if (!found) return null;

  // The search may have ended on an orbit of quite another size.
  const half = yield* lapHalf(found);
  const sizes = extentsOf(half).map(sizeOf);
  const isResized = sizes.some((size, i) => size > 2 * swings[i] || size < swings[i] / 2);
  const section = isResized ? new Section(dynamics, found.solution.spec.y0, sizes, direction) : rough;
  const again = isResized ? yield* section.lapFrom(0, found.time, TIGHT) : found;
  const lap = again && (yield* fixedLap(section, again, bounds));
  if (!lap) return null;

  if (found === opening && !(yield* isDampedRound(dynamics, half, found.time))) {
    const beside = yield* section.lapFrom(lap.from + insideOf(half) * BESIDE, lap.time, TIGHT);
    if (beside && Math.abs(beside.shift) <= beside.error) {
      // The scout has drifted to a neighbouring orbit, whose period differs.
      const own = yield* closedPeriod(new Section(dynamics, start, sizes, direction), lap.time);
      return own && (yield* cycleOf(dynamics, 'closed', own, sizes));
    }
  }
  const timed = yield* limitPeriod(section, lap, bounds);
  return timed && (yield* cycleOf(dynamics, direction > 0 ? 'stable' : 'unstable', timed, sizes));
}
