import type { Job } from '../../job';
import { holds, type Cell } from '../cell';
import { TIGHT, type Lap, type Section } from './return-map';

const MOST_TRIES = 24;
/** A search that takes longer may be chasing the errors of rough laps, which a canard magnifies. */
const ROUGH_TRIES = 8;
/** The longest move of the search, in the orbit's size. */
const LONGEST_MOVE = 0.3;
/** Where the flow has slowed to this share, the search is running into an equilibrium. */
const STALLED = 2e-3;

/** The lap that comes back to where it began, by the secant method on the shift. */
export function* fixedLap(section: Section, first: Lap, bounds: Cell): Job<Lap | null> {
  let lap = first;
  let move = lap.shift;
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    if (Math.abs(lap.shift) <= lap.error) return lap;
    const longest = Math.max(LONGEST_MOVE, 2 * Math.abs(lap.from), Math.abs(lap.shift));
    const place = lap.from + Math.max(-longest, Math.min(longest, move));
    const hasRunAway = Math.abs(lap.from) > 1 && !holds(bounds, section.pointAt(lap.from));
    if (hasRunAway || Math.abs(section.flowAt(place)) < STALLED) return null;
    const level = Math.max(lap.level, tries < ROUGH_TRIES ? 0 : TIGHT);
    const next = section.isCrossed(lap.from, place) ? yield* section.lapFrom(place, lap.time, level) : null;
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
