import type { Trajectory } from '../trajectory';
import type { Control } from './burst';
import { noiseOver, rangesAt } from './noise';
import { pointAtRow } from './points';
import type { Phase } from './regime';

/** Below this a variable is set to 0: doubles soon lose their digits. */
export const UNDERFLOW = 1e-290;
const LEAST_FLOOR = 1e-305;
/** Below this share of its peak, a variable is followed only roughly at first. If that matters, the passes will differ. */
const NEGLIGIBLE = 1e-50;
/** The implicit method's error estimate magnifies noise more. */
const STIFF_NOISE = 4;

export interface Effort {
  tolerance: number;
  /** The tolerance for negligible variables. */
  rough: number;
  /** How many ever finer clocks a front may be followed on. */
  zooms: number;
}

/** Sets the error that each variable may make whatever its size. No fixed floor is safe: 1e-60 can grow back. */
export class Floors {
  /** The variables that have decayed until they underflowed. */
  readonly underflowed = new Set<number>();
  /** The rounding noise that each variable has gathered, as if none of it had died away. */
  readonly gathered: number[];
  private readonly noiseRates: number[];
  private lastX: number;
  /** Each variable's largest size so far; at least 1 for one that starts at 0. */
  readonly peaks: number[];

  constructor(
    private readonly path: Trajectory,
    private readonly control: Control,
    private readonly effort: Effort,
  ) {
    this.gathered = path.y.map(() => 0);
    this.noiseRates = path.y.map(() => 0);
    this.lastX = path.x[0];
    this.peaks = path.y.map((column) => Math.abs(column[0]) || 1);
  }

  /** Sets them for the next step. True if they have changed so much that they will not hold for long. */
  update(phase: Phase, isStiff: boolean): boolean {
    const { path, peaks } = this;
    const { floors, asked, tolerance, xEnd } = this.control;
    const point = pointAtRow(path, path.steps);
    const noise = noiseOver(phase, point, asked, isStiff);
    const isTinyStep = asked <= 1e-4 * tolerance * Math.abs(xEnd - path.x[0]);
    let hasChanged = false;
    for (let i = 0; i < floors.length; i++) {
      this.gathered[i] += this.noiseRates[i] * Math.abs(point.x - this.lastX);
      this.noiseRates[i] = noise[i] / asked;
      let size = Math.abs(point.y[i]);
      if (size > peaks[i]) peaks[i] = size;
      if (size > 0 && size < UNDERFLOW && path.steps > 0) {
        if (size < Math.abs(path.y[i][path.steps - 1])) this.underflowed.add(i);
        path.y[i][path.steps] = size = 0;
      }
      let floor = isStiff ? STIFF_NOISE * noise[i] : noise[i];
      if (size < NEGLIGIBLE * peaks[i]) floor += (this.effort.rough - tolerance) * size;
      if (floor < 0.01 * tolerance * size || floor < LEAST_FLOOR) floor = LEAST_FLOOR;
      // Leaving 0 as x^8 does, every step is equally wrong for its size, and a tiny one does no harm.
      if (size === 0 && isTinyStep && this.isAtRest(phase, i)) floor = Infinity;
      const isStale =
        floor > 0.01 * tolerance * size && size > 0 && (floor > 2 * floors[i] || floor < floors[i] / 2);
      hasChanged ||=
        floor === Infinity || (floor > LEAST_FLOOR && isStale) || (size > 0 && size < NEGLIGIBLE * peaks[i]);
      floors[i] = floor;
    }
    this.lastX = point.x;
    return hasChanged;
  }

  private isAtRest({ regime, parameters }: Phase, i: number): boolean {
    const { lows, highs } = rangesAt(regime.system, parameters, pointAtRow(this.path, this.path.steps));
    return lows[i] <= UNDERFLOW && highs[i] >= -UNDERFLOW;
  }
}
