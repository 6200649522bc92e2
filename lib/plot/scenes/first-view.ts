import { union, type Extent } from '../../extent';
import type { Cell } from '../../phase/cell';
import type { Solution } from '../../solver/solution';
import { rowAtOrBefore } from '../../solver/trajectory';
import { extentOf } from '../curves/extent';
import { plotted, type IndexedTrack } from '../curves/track';
import { clamp, fitAxis, fractionOf, valueAt, type Axis, type Point, type View } from '../view/viewport';

const X_MARGIN = 0.03;
const Y_MARGIN = 0.07;
/** A further share of the graph's height is left at its top, where the zoom buttons sit and many curves level off. */
const HEADROOM = 0.06;
const PHASE_MARGIN = 0.1;
/** The zoom buttons, and a name beside them, cover these shares of a phase plane's width and height. */
const BUTTONS = { width: 0.55, height: 0.2 };
const ALIKE = 4;
/** An amount that has died out may end this share of its peak below 0. */
const NEGLIGIBLE = 1e-4;

/** A stretch of a run is calm if doubling its length widened its range by no more than this. */
const CALM_GROWTH = 40;
/** A blow-up is followed for this many calm ranges, and cut off only if it goes ten times as far. */
const FOLLOWED = 20;
const WORTH_CUTTING = 10;

/** A curve that leaves the frame within this share of its run is shown only that far. */
const EARLY = 0.25;

/** In ranges of the curve that is framed first. */
const NEAR = 1;
const ROOM_TO_LEAVE = 0.2;

const halfRange = ({ low, high }: Extent): number => high / 2 - low / 2;

function axisAround({ low, high }: Extent, margin: number, log = false): Axis {
  return fitAxis(low, high, margin, log);
}

/** The part of a track that is worth framing: all of it, unless a failed run's last values flatten the rest. */
function framedExtent(track: IndexedTrack, { points, stopReason }: Solution): Extent {
  const whole = extentOf(track);
  if (track.log || stopReason === null || stopReason === 'maxPoints') return whole;
  const xs = points.x;
  let stretch = whole;
  for (let share = 1 / 2, row = xs.length - 1; row > 1; share /= 2) {
    row = Math.max(1, rowAtOrBefore(xs, xs[0] + share * (xs[xs.length - 1] - xs[0])));
    const half = extentOf(track, row);
    if (!(halfRange(half) > 0)) break;
    const isCalm = halfRange(stretch) <= CALM_GROWTH * halfRange(half);
    if (!isCalm) stretch = half;
    if (isCalm || row === 1) {
      const reach = 2 * FOLLOWED * halfRange(stretch);
      const cut = {
        low: Math.max(whole.low, stretch.low - reach),
        high: Math.min(whole.high, stretch.high + reach),
      };
      return halfRange(whole) > WORTH_CUTTING * halfRange(cut) ? cut : whole;
    }
  }
  return whole;
}

/** An exact solution is framed too, as long as it is of the same size as the computed one. */
function withExact(extent: Extent, exact: Float64Array, log: boolean): Extent {
  const stride = Math.ceil(exact.length / 256);
  const reach = 2 * halfRange(extent);
  const values = [
    exact[exact.length - 1],
    ...Array.from({ length: exact.length / stride }, (_, k) => exact[k * stride]),
  ]
    .map((value) => plotted(value, log))
    .filter((value) => value >= extent.low - reach && value <= extent.high + reach);
  return union([extent, { low: Math.min(...values), high: Math.max(...values) }]);
}

export interface Exit {
  /** The first row beyond the axis's range. */
  row: number;
  /** How much of the step into that row lies inside, and whether it leaves at the high end. */
  share: number;
  isHigh: boolean;
  /** The track's value farthest from the range. */
  reaches: number;
}

/** Where a track first leaves an axis's range, or null if it stays inside. */
export function exitOf(track: IndexedTrack, axis: Axis): Exit | null {
  const [floor, ceiling] = [valueAt(axis, 0), valueAt(axis, 1)];
  const hasLeft = ({ low, high }: Extent): boolean => low < floor || high > ceiling;
  const whole = extentOf(track);
  if (!hasLeft(whole)) return null;
  let inside = 0;
  let row = track.values.length - 1;
  while (row - inside > 1) {
    const middle = (inside + row) >> 1;
    if (hasLeft(extentOf(track, middle))) row = middle;
    else inside = middle;
  }
  const [from, to] = [track.values[inside], track.values[row]];
  const isHigh = to > axis.centre;
  const share = clamp(((isHigh ? ceiling : floor) - from) / (to - from) || 0, 0, 1);
  return { row, share, isHigh, reaches: floor - whole.low > whole.high - ceiling ? whole.low : whole.high };
}

/** The range of each variable that is worth framing. None is empty. */
export function orbitCell(run: Solution, tracks: IndexedTrack[]): Cell {
  const axes = tracks.map((track) => axisAround(framedExtent(track, run), 0));
  return { lows: axes.map((axis) => valueAt(axis, 0)), highs: axes.map((axis) => valueAt(axis, 1)) };
}

/**
 * The phase plane's first view of an orbit and some points beside it, and whether it is best shown at one scale.
 * Amounts that are never negative are not: the room that one scale adds would go to values that mean nothing.
 */
export function firstPhaseView(
  { lows, highs }: Cell,
  points: number[][],
  plane: number[],
): { view: View; suitsEqualScales: boolean } {
  const extents = plane.map((i) =>
    union([{ low: lows[i], high: highs[i] }, ...points.map((at) => ({ low: at[i], high: at[i] }))]),
  );
  const [x, y] = extents.map((extent) => axisAround(extent, PHASE_MARGIN));
  const areAmounts = plane.every((i) => lows[i] >= -NEGLIGIBLE * highs[i]);
  return {
    view: { x, y },
    suitsEqualScales: !areAmounts && Math.max(x.radius / y.radius, y.radius / x.radius) <= ALIKE,
  };
}

/** The view with enough room at its top that the zoom buttons cover none of these points. */
export function clearOfButtons({ x, y }: View, points: Point[]): View {
  const heights = points
    .filter((point) => fractionOf(x, point.x) > 1 - BUTTONS.width)
    .map((point) => fractionOf(y, point.y))
    .filter((height) => height <= 1);
  const top = Math.max(...heights) / (1 - BUTTONS.height);
  return { x, y: top > 1 ? fitAxis(valueAt(y, 0), valueAt(y, top), 0) : y };
}

/** A run and one of its tracks. */
export interface Tracked {
  run: Solution;
  track: IndexedTrack;
}

/** A variable of the first run, with what is drawn beside it. */
export interface Framed {
  track: IndexedTrack;
  exact?: Float64Array;
  /** The true solution, if the run is off from it. */
  truth?: Tracked;
  rivals?: Tracked[];
}

/** Another curve is framed too if it keeps near. If it does not, there is only room to see it leave. */
function alongside(base: Extent, other: Extent): Extent {
  const range = 2 * halfRange(base);
  if (!(range > 0)) return union([base, other]);
  const isNear = other.low >= base.low - NEAR * range && other.high <= base.high + NEAR * range;
  const room = isNear ? Infinity : ROOM_TO_LEAVE * range;
  return union([
    base,
    { low: Math.max(other.low, base.low - room), high: Math.min(other.high, base.high + room) },
  ]);
}

function extentFor(run: Solution, { track, exact, truth, rivals = [] }: Framed): Extent {
  const own = framedExtent(track, run);
  const trueExtent = truth && framedExtent(truth.track, truth.run);
  const base =
    trueExtent && halfRange(trueExtent) > 0
      ? alongside(trueExtent, own)
      : exact && !run.stopReason
        ? withExact(own, exact, track.log)
        : own;
  return union([base, ...rivals.map((rival) => alongside(base, framedExtent(rival.track, rival.run)))]);
}

/** Whether a track leaves an axis within the first part of its run, as that of an unstable method does. */
export function leavesEarly({ points: { x: xs }, stepsTaken }: Solution, exit: Exit | null): boolean {
  return exit !== null && (xs[exit.row] - xs[0]) / (xs[stepsTaken] - xs[0]) < EARLY;
}

/** The graph's first view of some variables. */
export function firstGraphView(run: Solution, shown: Framed[], log: boolean): View {
  const { x0, xEnd } = run.spec;
  const snug = axisAround(union(shown.map((framed) => extentFor(run, framed))), Y_MARGIN, log);
  const y = fitAxis(valueAt(snug, 0), valueAt(snug, 1 + HEADROOM), 0, log);
  const reachOf = ({ points, stepsTaken }: Solution): number => points.x[stepsTaken];
  const others = shown.flatMap(({ truth, rivals = [] }) => (truth ? [truth, ...rivals] : rivals));
  // An unstable method leaves the frame hundreds of steps before it overflows, and those would show as a solid block.
  const earlyRows = shown
    .map(({ track }) => exitOf(track, y))
    .map((exit) => (exit && leavesEarly(run, exit) ? exit.row : run.stepsTaken));
  const lastRow = others.length > 0 ? run.stepsTaken : Math.min(run.stepsTaken, ...earlyRows);
  const ends = [x0, run.points.x[lastRow], ...others.map((other) => reachOf(other.run))];
  if (ends.every((x) => x === x0)) ends.push(xEnd);
  return { x: fitAxis(Math.min(...ends), Math.max(...ends), run.stopX === null ? X_MARGIN : Y_MARGIN), y };
}
