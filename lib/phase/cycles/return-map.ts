import type { Job } from '../../job';
import { narrowed } from '../../solver/bracket';
import type { Solution } from '../../solver/solution';
import { FAR, solutionFrom, TOLERANCES, velocityAt, type Dynamics } from '../dynamics';
import { dot } from '../rows';

/** Once round, from a place on the section back to it. Places are measured in the orbit's own size. */
export interface Lap {
  from: number;
  /** How far along the section it comes back, and the most that this may be wrong by. */
  shift: number;
  error: number;
  time: number;
  /** The index of its tolerance. */
  level: number;
  solution: Solution;
}

const MOST_STEPS = 20_000;
/** A lap is given this many times as long as the last one took, and then three times as long again. */
const SPARE_TIME = 1.15;
const TRIES = 3;
const CHECKED_ALONG = 6;
const LEAST_SAMPLES = 24;

/** The levels of `TOLERANCES` from which a lap can tell whether it closes, and the last. */
export const TIGHT = 2;
export const TIGHTEST = TOLERANCES.length - 1;
/** A lap's error as a share of the variables, in tolerances. */
const GATHERED = 30;

/** The sine of the least angle at which the flow may cross a section. */
const STEEP = 0.3;

const unit = (vector: number[]): number[] => vector.map((entry) => entry / Math.hypot(...vector));

/** A line across the flow in the plane, and the map that takes its points to where their orbits next cross it. */
export class Section {
  private readonly normal: number[];
  private readonly speed: number;

  /** It runs through `aim` if the flow still crosses it steeply then, and otherwise at right angles. */
  constructor(
    private readonly dynamics: Dynamics,
    private readonly origin: number[],
    private readonly sizes: number[],
    private readonly direction: number,
    aim: number[] | null = null,
  ) {
    const velocity = velocityAt(dynamics, origin).map((rate, i) => (direction * rate) / sizes[i]);
    const aimed = aim && unit([(aim[1] - origin[1]) / sizes[1], (origin[0] - aim[0]) / sizes[0]]);
    const share = aimed ? dot(aimed, unit(velocity)) : 0;
    this.normal =
      aimed && Math.abs(share) > STEEP ? aimed.map((entry) => Math.sign(share) * entry) : unit(velocity);
    this.speed = dot(this.normal, velocity);
  }

  pointAt(place: number): number[] {
    const { origin, normal, sizes } = this;
    return [origin[0] - place * normal[1] * sizes[0], origin[1] + place * normal[0] * sizes[1]];
  }

  /** How far a point lies past the section. */
  heightOf(u: number, v: number): number {
    const { origin, normal, sizes } = this;
    return (normal[0] * (u - origin[0])) / sizes[0] + (normal[1] * (v - origin[1])) / sizes[1];
  }

  placeOf([u, v]: number[]): number {
    const { origin, normal, sizes } = this;
    return (normal[0] * (v - origin[1])) / sizes[1] - (normal[1] * (u - origin[0])) / sizes[0];
  }

  /** The flow across the section at a place, as a share of that at its origin. */
  flowAt(place: number): number {
    const { normal, sizes } = this;
    const [du, dv] = velocityAt(this.dynamics, this.pointAt(place));
    return (this.direction * ((normal[0] * du) / sizes[0] + (normal[1] * dv) / sizes[1])) / this.speed;
  }

  /** Whether the flow crosses the same way all along a stretch. */
  isCrossed(from: number, to: number): boolean {
    for (let k = 0; k <= CHECKED_ALONG; k++)
      if (!(this.flowAt(from + ((to - from) * k) / CHECKED_ALONG) > 0)) return false;
    return true;
  }

  /**
   * The lap from a place, which should take about `time`; null if the orbit does not come back. A rough lap that
   * cannot tell its shift from 0 is taken again tightly.
   */
  *lapFrom(from: number, time: number, level = 0): Job<Lap | null> {
    const { dynamics, sizes, direction } = this;
    const start = this.pointAt(from);
    const tolerance = TOLERANCES[level];
    const farness = Math.max(1, ...start.map((value, i) => Math.abs(value) / sizes[i]));
    const error = GATHERED * (tolerance * Math.min(FAR, farness) + Number.EPSILON * farness);
    for (let tries = 0, allowed = SPARE_TIME * time; tries < TRIES; tries++, allowed *= 3) {
      const leg = { start, sizes, time: direction * allowed, maxPoints: MOST_STEPS };
      const solution = yield* solutionFrom(dynamics, leg, tolerance);
      const back = this.returnIn(solution, from);
      if (back && level < TIGHT && Math.abs(back.shift) <= error)
        return yield* this.lapFrom(from, back.time, TIGHT);
      if (back) return { ...back, from, error, level, solution };
      if (solution.stopReason) break;
    }
    return null;
  }

  private returnIn(solution: Solution, from: number): Pick<Lap, 'shift' | 'time'> | null {
    const { x: xs, y } = solution.points;
    const height = (x: number): number => this.heightOf(...(solution.at(x) as [number, number]));
    // A piecewise polynomial orbit takes so few steps that one of them can cross twice.
    const parts = Math.ceil(LEAST_SAMPLES / xs.length);
    for (let k = 1, before = 0, wasBehind = false; k <= parts * (xs.length - 1); k++) {
      const [row, part] = [Math.floor(k / parts), k % parts];
      const after = part === 0 ? xs[row] : xs[row] + (part / parts) * (xs[row + 1] - xs[row]);
      const isBehind = (part === 0 ? this.heightOf(y[0][row], y[1][row]) : height(after)) < 0;
      const [behind, hasCrossed] = [before, wasBehind && !isBehind];
      before = after;
      wasBehind = isBehind;
      if (!hasCrossed) continue;
      const [x] = narrowed(height, after, behind, 1e-12 * Math.abs(after - behind));
      const to = this.placeOf(solution.at(x));
      if (this.isCrossed(from, to)) return { shift: to - from, time: Math.abs(x) };
    }
    return null;
  }
}
