import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import type { RunSpec } from '../spec';
import { CREEP_LENGTH, crept } from './creep';
import type { Effort } from './floors';
import { divisorHalt, singularHalt, type Halt } from './halt';
import { rangesAt } from './noise';
import type { Pass } from './pass';
import { pointAtRow, type Point } from './points';
import { hasLostDivisor, keepsDivisors } from './singular';
import { canHoldX, zoomed, zoomedEffort } from './zoom';

/** Steps that may be forced across something finer than x can resolve, before the way counts as blocked. */
const MAX_HOPS = 6;
/** The stretch that is followed on a clock of its own, in the shortest steps that x allows. */
const ZOOM_LENGTH = 1e5;

/** A pass hovers if this many steps cover less than this share of the interval, within this many tolerances of a zero. */
const HOVER_STEPS = 200;
const HOVER_SHARE = 1e-2;
const HOVER_ERRORS = 30;

const BLOCKED: Halt = { reason: 'stepTooSmall', cause: null };

/** Gets a pass on where its steps have become as short as x can tell, or says why nothing will. */
export class Stalls {
  /** Forced steps since the pass last ran freely. */
  hops = 0;
  /** The length that was left out before x end, where a slope is infinite, and the power of that pole if it is known. */
  shortfall: { length: number; power?: number } | null = null;
  private creptTo = Infinity;
  private lookedAt = 0;

  constructor(
    private readonly pass: Pass,
    private readonly passOf: (system: System, spec: RunSpec, effort: Effort) => Pass,
  ) {}

  /** Null if the pass may go on, by a hop, through a front or by being at its end. */
  *meeting(isNearPole: boolean, isCancelled?: () => boolean): Job<Halt | null> {
    const { pass } = this;
    const { path, phase, resolution, spec } = pass;
    const singular = this.hops === 0 || isNearPole ? singularHalt(path, phase, resolution) : null;
    const isSoaring = singular?.cause === 'blowUp';
    const left = Math.abs(spec.xEnd - pass.lastX);
    // At x end itself a slope may be 0/0 or infinite, although the solution has a value.
    if (!isSoaring && path.steps > 0 && left <= 100 * resolution) {
      if (singular) this.shortfall = { length: left, power: singular.power };
      path.x[path.steps] = spec.xEnd;
      return null;
    }
    if (this.hops === 0 && (yield* this.zoomingThrough(isSoaring, isCancelled))) return null;
    if (singular || ++this.hops <= MAX_HOPS) return singular;
    const halt = pass.faultyHalt();
    // With no infinite slope, only a 0/0 blocks the way: u/sqrt(u² + v²) has no value at the origin.
    return halt.fault || phase.regime.watches.some(({ kind }) => kind === 'divisor') ? halt : BLOCKED;
  }

  /**
   * The halt of a pass that hovers within its errors of a divisor's zero, as atan(x/y) can make it; otherwise null.
   * If the solution only skirts that zero, a tighter pass gets further.
   */
  hover(): Halt | null {
    const { pass } = this;
    const { path, phase, spec, effort } = pass;
    if (path.steps < this.lookedAt + HOVER_STEPS) return null;
    this.lookedAt = path.steps;
    const length = Math.abs(pass.lastX - path.x[path.steps - HOVER_STEPS]);
    const { watched, watches } = phase.regime;
    if (!watched || length > HOVER_SHARE * Math.abs(spec.xEnd - spec.x0)) return null;
    const ranges = [0, HOVER_STEPS / 2, HOVER_STEPS].map((back) => {
      const point = pointAtRow(path, path.steps - back);
      const doubts = point.y.map((value) => HOVER_ERRORS * effort.tolerance * Math.abs(value));
      const { lows, highs } = rangesAt(watched, phase.parameters, point, doubts);
      return watches.map(({ kind }, k) => kind === 'divisor' && lows[k] < 0 && highs[k] > 0);
    });
    const isHovering = watches.some((_, k) => ranges.every((holdsZero) => holdsZero[k]));
    return isHovering ? divisorHalt(path, phase, pass.system.trees, length) : null;
  }

  /** Tries to get past a halt that only the zero of a root has caused. */
  creepsPast({ reason, fault }: Halt): boolean {
    const { pass } = this;
    const { system, spec, path, phase, lastX } = pass;
    const length = CREEP_LENGTH * Math.sqrt(pass.effort.tolerance) * Math.abs(spec.xEnd - spec.x0);
    const x = this.aheadBy(length);
    const isStillStuck = x === lastX || Math.abs(lastX - this.creptTo) < 10 * length;
    if (reason === 'maxPoints' || fault || !pass.roots.isTouched || isStillStuck) return false;
    const start = pointAtRow(path, path.steps);
    const point = crept(system, spec.parameters, start, x, pass.floors.peaks);
    if (!point || !keepsDivisors(phase, start, point)) return false;
    [this.creptTo, this.hops] = [x, 0];
    pass.leapTo(point, true);
    return true;
  }

  /** Tries to pass a front that is finer than x on a clock of its own; it then counts as one step. */
  private *zoomingThrough(isSoaring: boolean, isCancelled?: () => boolean): Job<boolean> {
    const { pass } = this;
    const { system, spec, path, phase, effort } = pass;
    const x = this.aheadBy(ZOOM_LENGTH * pass.quirk * pass.resolution);
    const start = pointAtRow(path, path.steps);
    if (effort.zooms === 0 || hasLostDivisor(phase, start) || !canHoldX(system, phase, start, x))
      return false;

    const inner = this.passOf(...zoomed(system, spec, start, x), zoomedEffort(effort, isSoaring));
    const reached = (): Point => ({ x, y: pointAtRow(inner.path, inner.path.steps).y });
    const isAtPole = (): boolean => !keepsDivisors(phase, start, reached());
    const job = inner.run(() => isCancelled?.() || isAtPole());
    do yield pass.progress;
    while (!job.next().done);
    pass.work += inner.work;
    if (inner.lastX !== inner.spec.xEnd || isAtPole()) return false;
    pass.leapTo(reached(), inner.pacer.isStiff);
    return true;
  }

  /** The x that lies `length` on, or x end. */
  private aheadBy(length: number): number {
    const { spec, lastX } = this.pass;
    const left = spec.xEnd - lastX;
    return length < Math.abs(left) ? lastX + Math.sign(left) * length : spec.xEnd;
  }
}
