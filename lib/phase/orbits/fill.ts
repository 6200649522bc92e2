import type { Job } from '../../job';
import { BEND_SIZE } from '../../solver/bend';
import type { Points } from '../../solver/trajectory';
import { cellAround, centreOf, holds, sideOf, type Region } from '../cell';
import { ROUGH, type Dynamics } from '../dynamics';
import { CheckedOrbit } from './checked-orbit';
import { follow, type Course } from './follow';
import { valueIn, type Trail } from './trail';

// Each orbit starts well away from those before it, and ends when it comes close to one (after Jobard and Lefer).

/** The side of the squares in which room is kept, and how many of them must be free on each side of a start. */
const SQUARE = 9;
const CLEARANCE = 3;
const CANDIDATES = 240;
const MOST_ORBITS = 40;
const LAPS = 6;
const OUTLINE_POINTS = 600;
/** How far from the region's centre an orbit is followed, as a share of its sides. */
const REACH = 0.7;
/** An orbit that is back in a square that it left this many squares ago has come round. */
const RECENT = 12;
/** Multiples of these spread evenly over a square, however many are taken. */
const SPREAD = [0.7548776662466927, 0.5698402909980532];

export interface Filling {
  starts: number[][];
  halves: CheckedOrbit[];
}

/** Which orbit has passed through each square of a region. */
class Room {
  private readonly columns: number;
  /** The count of squares taken when each was taken; 0 if it is free. */
  private readonly takenAt: Int32Array;
  private taken = 0;
  private begunAt = 0;
  private latest = -1;

  constructor(private readonly region: Region) {
    const [columns, rows] = [0, 1].map((axis) => Math.ceil(sideOf(region, axis, region.pixel) / SQUARE) + 1);
    this.columns = columns + 2 * CLEARANCE;
    this.takenAt = new Int32Array(this.columns * (rows + 2 * CLEARANCE));
  }

  private squareOf(point: number[]): number {
    const { lows, pixel } = this.region;
    const column = ((point[0] - lows[0]) / pixel[0] / SQUARE) | 0;
    const row = ((point[1] - lows[1]) / pixel[1] / SQUARE) | 0;
    return (row + CLEARANCE) * this.columns + column + CLEARANCE;
  }

  isClearAround(point: number[]): boolean {
    const square = this.squareOf(point);
    for (let row = -CLEARANCE; row <= CLEARANCE; row++)
      for (let column = -CLEARANCE; column <= CLEARANCE; column++)
        if (this.takenAt[square + row * this.columns + column] > 0) return false;
    return true;
  }

  /** Begins a new trail, to which all that was taken so far is old. */
  begin(start: number[]): void {
    this.taken += RECENT;
    this.latest = this.squareOf(start);
    this.begunAt = this.taken;
  }

  /** Takes the squares along a step. Returns whether it has run into one that was taken before. */
  take(trail: Trail, step: number): boolean {
    const { pixel } = this.region;
    const rises = trail.columns.map((column) => column[step + 1] - column[step]);
    const length = Math.abs(rises[0] / pixel[0]) + Math.abs(rises[1] / pixel[1]);
    const count = Math.min(Math.ceil((2 * length) / SQUARE), this.takenAt.length);
    let isCrowded = false;
    for (let k = 1; k <= count; k++) {
      const point = [valueIn(trail, 0, step, k / count), valueIn(trail, 1, step, k / count)];
      const square = holds(this.region, point) ? this.squareOf(point) : this.latest;
      if (square === this.latest) continue;
      this.latest = square;
      const isOld = this.takenAt[square] > 0 && this.takenAt[square] <= this.taken - RECENT;
      // An orbit's two halves share their first squares.
      isCrowded ||= isOld && this.taken - this.begunAt >= CLEARANCE;
      this.takenAt[square] = ++this.taken;
    }
    return isCrowded;
  }
}

/** A run as a trail of straight steps, which are few enough to be walked at each move of a slider. */
function outlineOf({ x, y }: Points): Trail {
  const count = Math.min(x.length, OUTLINE_POINTS);
  const thinned = (column: Float64Array): number[] =>
    Array.from({ length: count }, (_, k) => column[Math.round((k * (x.length - 1)) / (count - 1 || 1))]);
  const bends = y.map(() => Array<number>(count * BEND_SIZE).fill(0));
  return { direction: 1, times: thinned(x), columns: y.map(thinned), bends };
}

/** A trail whose length the room has settled. Tighter passes follow it for as long. */
function checkable(dynamics: Dynamics, course: Course, rough: Trail): CheckedOrbit {
  const duration = rough.times[rough.times.length - 1];
  const isEnd = (_: number[], { times }: Trail): boolean => times[times.length - 1] >= duration;
  return new CheckedOrbit(dynamics, course.sizes, function* (tolerance) {
    return tolerance === ROUGH ? rough : yield* follow(dynamics, { ...course, isEnd }, tolerance);
  });
}

/** Well-spaced orbits over a region of the plane, around the one through `drawn`. */
export function* fillingOf(dynamics: Dynamics, region: Region, drawn: Points): Job<Filling> {
  const { lows, highs } = region;
  const sizes = lows.map((low, i) => REACH * (highs[i] - low));
  const bounds = cellAround(centreOf(region), sizes);
  const room = new Room({ ...bounds, pixel: region.pixel });
  const outline = outlineOf(drawn);
  for (let step = 0; step + 1 < outline.times.length; step++) room.take(outline, step);
  const filling: Filling = { starts: [], halves: [] };
  for (let k = 1; k <= CANDIDATES && filling.starts.length < MOST_ORBITS; k++) {
    const start = lows.map((low, i) => low + ((0.5 + k * SPREAD[i]) % 1) * (highs[i] - low));
    if (!room.isClearAround(start)) continue;
    const halves: CheckedOrbit[] = [];
    for (const direction of [1, -1]) {
      room.begin(start);
      const isEnd = (_: number[], trail: Trail): boolean => room.take(trail, trail.times.length - 2);
      const course = { start, direction, bounds, sizes, laps: LAPS };
      const trail = yield* follow(dynamics, { ...course, isEnd });
      if (trail.times.length > 1) halves.push(checkable(dynamics, course, trail));
    }
    if (halves.length === 0) continue;
    filling.starts.push(start);
    filling.halves.push(...halves);
  }
  return filling;
}
