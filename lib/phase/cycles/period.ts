import type { Job } from '../../job';
import type { Cell } from '../cell';
import { fixedLap } from './fixed-lap';
import { TIGHT, TIGHTEST, type Lap, type Section } from './return-map';

/** A lap that has been held against a tighter one. */
export interface Timed {
  lap: Lap;
  periodError: number;
  /** How far along the section the true orbit may lie from it. */
  placeError: number;
}

/** A period's error that leaves it five digits. */
const PRECISE = 2e-6;
/** The next level's laps are a hundred times as tight. This much of that gain is relied on. */
const GAIN = 10;
/** Laps whose times differ by more than this share pass a saddle within their errors, and gain nothing. */
const SETTLED = 5e-3;
/** A fence is widened by this factor, up to this share of the cycle's size. */
const WIDENING = 5;
const WIDEST = 5e-3;

const isPrecise = ({ lap, periodError }: Timed): boolean => periodError <= PRECISE * lap.time;

/** The nearest lap on one side of another that moves towards it by more than `error`; null if there is none. */
function* fenceOf(section: Section, lap: Lap, side: number, error: number): Job<Lap | null> {
  for (let width = 2 * (error + Math.abs(lap.shift)); width < WIDEST; width *= WIDENING) {
    const place = lap.from + side * width;
    const fence = section.isCrossed(lap.from, place) && (yield* section.lapFrom(place, lap.time, lap.level));
    if (!fence || side * fence.shift > error) return null;
    if (side * fence.shift < -error) return fence;
  }
  return null;
}

/**
 * The period of the attracting cycle near a lap. A weak pull places a cycle badly, and its neighbours may take longer,
 * so it is fenced in between two laps that move towards it. Null if that fails.
 */
export function* limitPeriod(section: Section, near: Lap, bounds: Cell): Job<Timed | null> {
  let best: Timed | null = null;
  for (let lap: Lap | null = near; lap && lap.level < TIGHTEST;) {
    const tighter: Lap | null = yield* section.lapFrom(lap.from, lap.time, lap.level + 1);
    if (!tighter) break;
    const error = Math.max(lap.error, 2 * Math.abs(tighter.shift - lap.shift));
    const below = yield* fenceOf(section, lap, -1, error);
    const above = below && (yield* fenceOf(section, lap, 1, error));
    if (below && above) {
      const periodError = Math.max(...[below, lap, above].map(({ time }) => Math.abs(time - tighter.time)));
      best = {
        lap: tighter,
        periodError,
        placeError: Math.max(lap.from - below.from, above.from - lap.from),
      };
      if (isPrecise(best)) break;
    }
    lap = tighter.level < TIGHTEST ? ((yield* fixedLap(section, tighter, bounds)) ?? tighter) : null;
  }
  return best;
}

/** The period of the orbit through a section's origin; null unless it closes to within its errors. */
export function* closedPeriod(section: Section, time: number): Job<Timed | null> {
  let lap = yield* section.lapFrom(0, time, TIGHT);
  while (lap) {
    const tighter = yield* section.lapFrom(0, lap.time, lap.level + 1);
    if (!tighter) break;
    const placeError = Math.max(tighter.error, Math.abs(tighter.shift - lap.shift) / GAIN);
    if (Math.abs(tighter.shift) > placeError) break;
    const change = Math.abs(tighter.time - lap.time);
    const timed = {
      lap: tighter,
      periodError: change < SETTLED * lap.time ? change / GAIN : Infinity,
      placeError,
    };
    if (isPrecise(timed) || tighter.level === TIGHTEST) return timed;
    lap = tighter;
  }
  return null;
}
