import type { Job } from '../job';
import { narrowed } from '../solver/bracket';
import type { SolveOptions } from '../solver/method';
import type { Solution } from '../solver/solution';
import { FAR, solutionFrom, velocityAt, type Dynamics } from './dynamics';

/** Once round, from a place on the section back to it. Places are measured in the orbit's own size. */
export interface Lap {
  from: number;
  /** How far along the section it comes back, and the most that this may be wrong by. */
  shift: number;
  error: number;
  time: number;
  solution: Solution;
}

const MOST_STEPS = 20_000;
/** A lap is given this many times as long as the last one took, and then three times as long again. */
const SPARE_TIME = 1.15;
const TRIES = 3;
const CHECKED_ALONG = 6;
const LEAST_SAMPLES = 24;

/** How a lap is solved, and its error as a share of the variables. A draft is tried first. */
const TIGHT = 1e-9;
const EFFORTS: { options: SolveOptions; error: number }[] = [
  { options: { isDraft: true }, error: 3e-4 },
  { options: { isEnough: (_, __, tolerance) => tolerance <= TIGHT }, error: 20 * TIGHT },
];

/** A line across the flow in the plane, and the map that takes its points to where their orbits next cross it. */
export class Section {
  private readonly normal: number[];
  private readonly speed: number;

  constructor(
    private readonly dynamics: Dynamics,
    private readonly origin: number[],
    private readonly sizes: number[],
    private readonly direction: number,
  ) {
    const velocity = velocityAt(dynamics, origin).map((rate, i) => (direction * rate) / sizes[i]);
    this.speed = Math.hypot(...velocity);
    this.normal = velocity.map((rate) => rate / this.speed);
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

  /** The lap from a place, which should take about `time`; null if the orbit does not come back. */
  *lapFrom(from: number, time: number, isTight = false): Job<Lap | null> {
    const start = this.pointAt(from);
    const scale = Math.max(1, ...start.map((value, i) => Math.min(FAR, Math.abs(value) / this.sizes[i])));
    let lap: Lap | null = null;
    for (const { options, error } of EFFORTS.slice(isTight ? 1 : 0)) {
      let allowed: number = SPARE_TIME * (lap?.time ?? time);
      lap = null;
      for (let tries = 0; tries < TRIES && !lap; tries++, allowed *= 3) {
        const solution = yield* solutionFrom(
          this.dynamics,
          { start, sizes: this.sizes, time: this.direction * allowed, maxPoints: MOST_STEPS },
          options,
        );
        lap = this.returnIn(solution, from, error * scale);
        const off = options.isDraft ? null : solution.selfCheck?.verdict.off;
        if (lap && off && Math.abs(off.from) < lap.time) return null;
        if (solution.stopReason) break;
      }
      if (!lap || Math.abs(lap.shift) > lap.error) break;
    }
    return lap;
  }

  private returnIn(solution: Solution, from: number, error: number): Lap | null {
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
      if (this.isCrossed(from, to)) return { from, shift: to - from, error, time: Math.abs(x), solution };
    }
    return null;
  }
}
