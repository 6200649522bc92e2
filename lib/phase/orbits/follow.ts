import { rangeOf } from '../../extent';
import type { Job } from '../../job';
import { BEND_SIZE } from '../../solver/bend';
import { holds, type Cell } from '../cell';
import { ROUGH, solutionFrom, velocityAt, type Dynamics } from '../dynamics';
import { extend, pointOf, trailFrom, valueIn, type Trail } from './trail';

export interface Course {
  start: number[];
  direction: number;
  /** How large the picture is in each variable. */
  sizes: number[];
  /** The trail ends outside this cell, unless it is back within `detour` steps. */
  bounds: Cell;
  detour?: number;
  /** It also ends after going round this often, or once it repeats itself. */
  laps: number;
  /** And at the first point of which this holds. */
  isEnd?: (point: number[], trail: Trail) => boolean;
}

/** Where a variable stopped rising or falling. */
export interface Turn {
  step: number;
  value: number;
}

export interface Followed extends Trail {
  /** Each variable's turns, if the trail was still going round when it was left. */
  turns: Turn[][] | null;
}

/** Automatic cannot stop at an event, so a trail is made of legs, which grow so that few steps are thrown away. */
const FIRST_LEG = 24;
const LONGEST_LEG = 200;
const MOST_STEPS = 6000;
export const MOST_TIGHT_STEPS = 12_000;
const MOST_LEGS = 40;
/** A leg is given this many times as long as the one before took. */
const LENGTHENING = 16;
/** A trail rests once a whole leg has moved it less than this share of the way it has come. */
const RESTING = 1e-7;
/** It repeats itself once each variable's turn is within this share of its swing of the one a lap before. */
const REPEATING = 2e-4;

/** Notes a turn in a trail's last step, given the slope with which the step before ended. Returns the new slope. */
function noteTurn(trail: Trail, variable: number, turns: Turn[], before: number): number {
  const step = trail.times.length - 2;
  const rise = trail.columns[variable][step + 1] - trail.columns[variable][step];
  const first = rise + trail.bends[variable][step * BEND_SIZE];
  const last = rise - trail.bends[variable][step * BEND_SIZE + 1];
  if (before * last < 0)
    turns.push({
      step,
      value: valueIn(trail, variable, step, first * last < 0 ? first / (first - last) : 0),
    });
  return last || before;
}

function repeats(turns: Turn[]): boolean {
  const last = turns.length - 1;
  if (last < 2) return false;
  const { value } = turns[last];
  return Math.abs(value - turns[last - 2].value) <= REPEATING * Math.abs(value - turns[last - 1].value);
}

export function* follow(dynamics: Dynamics, course: Course, tolerance = ROUGH): Job<Followed> {
  const { start, direction, sizes, bounds, detour = 0, laps, isEnd } = course;
  // The limits count a rough pass's steps, which grow as the fifth root of the tolerance.
  const pace = (ROUGH / tolerance) ** (1 / 5);
  const mostSteps = Math.min(pace * MOST_STEPS, MOST_TIGHT_STEPS);
  const trail: Followed = { ...trailFrom(start, direction), turns: null };
  const turns = start.map((): Turn[] => []);
  const slopes = start.map(() => 0);
  const hasGoneRound = (own: Turn[]): boolean => own.length > 2 * laps || repeats(own);
  const crossings = velocityAt(dynamics, start).map((speed, i) =>
    Math.abs((bounds.highs[i] - bounds.lows[i]) / speed),
  );
  let time = Math.min(...crossings);
  let point = start;
  let stepsOutside = 0;
  for (
    let legs = 0;
    time > 0 && time < Infinity && legs < MOST_LEGS && trail.times.length < mostSteps;
    legs++
  ) {
    const maxPoints = Math.round(pace * Math.min(FIRST_LEG * (legs + 1), LONGEST_LEG));
    const leg = yield* solutionFrom(
      dynamics,
      { start: point, sizes, time: direction * time, maxPoints },
      tolerance,
    );
    for (let step = 0; step < leg.stepsTaken; step++) {
      extend(trail, leg, step);
      point = pointOf(trail, trail.times.length - 1);
      for (let i = 0; i < point.length; i++) slopes[i] = noteTurn(trail, i, turns[i], slopes[i]);
      if (isEnd?.(point, trail)) return trail;
      if (turns.every(hasGoneRound)) return { ...trail, turns };
      stepsOutside = holds(bounds, point) ? 0 : stepsOutside + 1;
      if (stepsOutside > pace * detour) return trail;
    }
    if (leg.stopReason !== null && leg.stopReason !== 'maxPoints') break;
    if (leg.points.y.every((column, i) => rangeOf(column) <= RESTING * rangeOf(trail.columns[i]))) break;
    time = LENGTHENING * Math.abs(leg.points.x[leg.stepsTaken]);
    yield trail.times.length / mostSteps;
  }
  return trail;
}
