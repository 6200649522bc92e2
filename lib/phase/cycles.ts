import type { Job } from '../job';
import { extentOf, type Extent } from '../plot/curves/extent';
import { holds, pixelsApart, type Cell } from './cell';
import type { Dynamics } from './dynamics';
import { follow, type Course } from './follow';
import { Section, type Lap } from './return-map';
import { sidesOf, UNBROKEN } from './surface';
import { extend, halfOf, pointOf, trailFrom, type Half, type Trail } from './trail';

// A limit cycle is reported only between two orbits that both move towards it by more than their errors: the ring
// between them is never left, and so holds one (Poincaré and Bendixson).

export interface Cycle {
  /** A closed orbit lies among others, as round a centre. */
  kind: 'stable' | 'unstable' | 'closed';
  period: number;
  half: Half;
}

const SCOUTED_LAPS = 2;
const MOST_TRIES = 24;
/** In the orbit's size: how near the map must come to a fixed point, and the longest move of the search. */
const CONVERGED = 1e-7;
const LONGEST_MOVE = 0.3;
/** How far away a neighbouring orbit is tried, and so how well a cycle is placed. */
const BESIDE = 2e-3;
/** A weak pull is measured farther out, and one beside a separatrix closer in. */
const FAR_BESIDE = 4e-2;
const CLOSE_BESIDE = 1e-5;
/** Where the flow has slowed to this share, the search is running into an equilibrium. */
const STALLED = 2e-3;
const SAME = 2e-3;

const sizeOf = ({ low, high }: Extent): number => high - low;

/** Whether areas shrink, or grow, all over a cell. It then holds no closed orbit (Bendixson). */
function isDampedIn(dynamics: Dynamics, cell: Cell): boolean {
  let [low, high] = [0, 0];
  return (
    sidesOf(dynamics).every(({ whole }, i) => {
      const { lows, highs } = whole.over(cell);
      [low, high] = [low + lows[1 + i], high + highs[1 + i]];
      return whole.brokenBy === UNBROKEN;
    }) &&
    (low > 0 || high < 0)
  );
}

/** The same along a lap. Closed orbits side by side need areas to do both, or neither. */
function isDampedAlong(dynamics: Dynamics, { solution: { points } }: Lap): boolean {
  const [f, g] = sidesOf(dynamics);
  const signs = new Set<number>();
  points.x.forEach((_, row) => {
    const point = [points.y[0][row], points.y[1][row]];
    const byU = f.whole.at(point)[1];
    const divergence = byU + g.whole.at(point)[2];
    if (Math.abs(divergence) > 1e-12 * Math.abs(byU)) signs.add(Math.sign(divergence));
  });
  return signs.size === 1;
}

/** The fastest point from a step on, where a section is crossed most steeply. */
function fastestPoint(trail: Trail, from: number, sizes: number[]): number[] {
  const { times } = trail;
  let best = { row: from, speed: 0 };
  for (let row = from + 1; row < times.length; row++) {
    const speed =
      pixelsApart(pointOf(trail, row), pointOf(trail, row - 1), sizes) / (times[row] - times[row - 1]);
    if (speed > best.speed) best = { row, speed };
  }
  return pointOf(trail, best.row);
}

/** The lap that comes back to where it began, by the secant method on the shift. */
function* fixedLap(section: Section, first: Lap, bounds: Cell): Job<Lap | null> {
  let lap = first;
  let move = lap.shift;
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    if (Math.abs(lap.shift) <= Math.max(lap.error, CONVERGED)) return lap;
    const longest = Math.max(LONGEST_MOVE, 2 * Math.abs(lap.from), Math.abs(lap.shift));
    const place = lap.from + Math.max(-longest, Math.min(longest, move));
    const hasRunAway = Math.abs(lap.from) > 1 && !holds(bounds, section.pointAt(lap.from));
    if (hasRunAway || Math.abs(section.flowAt(place)) < STALLED) return null;
    const next = section.isCrossed(lap.from, place) ? yield* section.lapFrom(place, lap.time) : null;
    if (!next) {
      move = (place - lap.from) / 2;
      if (Math.abs(move) < Math.abs(lap.shift) / 2) return null;
      continue;
    }
    const slope = (next.shift - lap.shift) / (place - lap.from);
    // Where the shift grows, the orbit is still leaving something, and the search runs on ahead of it.
    move =
      slope < 0
        ? -next.shift / slope
        : Math.sign(next.shift) * Math.max(Math.abs(next.shift), 8 * Math.abs(move));
    lap = next;
  }
  return null;
}

/** Whether the orbits on one side of a closed lap come nearer (1), leave (−1) or close too (0); NaN if it is unclear. */
function* pullOn(section: Section, { from, time, error }: Lap, side: number): Job<number> {
  function* pullAt(distance: number, isTight: boolean): Job<number> {
    const place = from + side * distance;
    const beside = section.isCrossed(from, place) ? yield* section.lapFrom(place, time, isTight) : null;
    if (!beside) return NaN;
    const shift = Math.abs(beside.shift);
    if (shift <= beside.error) return 0;
    return shift * BESIDE >= error * distance ? -Math.sign(beside.shift * side) : NaN;
  }
  const pull = yield* pullAt(BESIDE, false);
  if (pull === 0) return (yield* pullAt(FAR_BESIDE, true)) || 0;
  return pull || (yield* pullAt(CLOSE_BESIDE, true)) || NaN;
}

function lapHalf({ solution, time }: Lap): Job<Half> {
  const trail = trailFrom(solution.spec.y0, Math.sign(solution.spec.xEnd));
  for (let step = 0; Math.abs(solution.points.x[step]) < time; step++) extend(trail, solution, step);
  return halfOf(trail);
}

const extentsOf = ({ tracks }: Half): Extent[] => tracks.map((track) => extentOf(track));

function spans({ half }: Cycle, extents: Extent[]): boolean {
  return extentsOf(half).every(
    (own, i) =>
      Math.abs(own.low - extents[i].low) + Math.abs(own.high - extents[i].high) <= 2 * SAME * sizeOf(own),
  );
}

export function isSameCycle(a: Cycle, b: Cycle): boolean {
  return a.kind === b.kind && spans(a, extentsOf(b.half));
}

/** The side of its section on which a lap's inside lies, from the way in which it goes round. */
function insideOf({ tracks: [{ values: us }, { values: vs }] }: Half): number {
  let area = 0;
  for (let row = 1; row < us.length; row++)
    area += (us[row - 1] - us[0]) * (vs[row] - vs[0]) - (us[row] - us[0]) * (vs[row - 1] - vs[0]);
  return area < 0 ? -1 : 1;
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

  const rough = new Section(dynamics, fastestPoint(scout, first, swings), swings, direction);
  const opening = yield* rough.lapFrom(
    0,
    scout.times[last + 1] - scout.times[first],
    scout.turns[0].length <= 2 * SCOUTED_LAPS,
  );
  const found = opening && (yield* fixedLap(rough, opening, bounds));
  if (!found) return null;

  // The search may have ended on an orbit of quite another size.
  const half = yield* lapHalf(found);
  const sizes = extentsOf(half).map(sizeOf);
  const isResized = sizes.some((size, i) => size > 2 * swings[i] || size < swings[i] / 2);
  const section = isResized ? new Section(dynamics, found.solution.spec.y0, sizes, direction) : rough;
  const again = isResized ? yield* section.lapFrom(0, found.time, true) : found;
  const lap = again && (yield* fixedLap(section, again, bounds));
  if (!lap) return null;

  const inside = insideOf(half);
  const pull = yield* pullOn(section, lap, inside);
  if (Math.abs(pull) === 1 && pull === (yield* pullOn(section, lap, -inside)))
    return { kind: pull === direction ? 'stable' : 'unstable', period: lap.time, half: yield* lapHalf(lap) };
  if (pull !== 0 || found !== opening || isDampedAlong(dynamics, lap)) return null;

  // The scout has drifted to a neighbouring orbit, whose period differs.
  const own = yield* new Section(dynamics, start, sizes, direction).lapFrom(0, lap.time, true);
  return own && Math.abs(own.shift) <= own.error
    ? { kind: 'closed', period: own.time, half: yield* lapHalf(own) }
    : null;
}
