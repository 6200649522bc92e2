import type { System } from '../../codegen/system';
import { finish, type Job } from '../../job';
import { BEND_SIZE } from '../bend';
import type { RunSpec } from '../spec';
import { reserve, rowAtOrBefore, startTrajectory } from '../trajectory';
import { WORK_PER_CHUNK, workOf } from '../work';
import type { BurstEnd, Control } from './burst';
import { Crossings } from './crossings';
import { Floors, type Effort } from './floors';
import { faultyHalt, isOverflowing, singularHalt, type Halt } from './halt';
import { Lookout, type Finding } from './lookout';
import { Pacer } from './pacer';
import { pointAtRow, setRow, type Path } from './points';
import { freeRegimeOf, type Phase, type Regime } from './regime';
import { Rests } from './rests';
import { keepsDivisors } from './singular';
import { firstSetting, type Setting } from './switching';
import { canHoldX, zoomed, zoomedEffort } from './zoom';

const LONGEST_BURST = 48;
const LEAST_STEPS = 8;
/** Trials allowed for each point of the limit, so that a run that only rejects still ends. */
const TRIALS_PER_POINT = 8;
/** Operations allowed for each point of the limit, and whatever the limit: hundreds of switches make every step slow. */
const WORK_PER_POINT = 4e4;
const LEAST_WORK = 2e8;
/** The operations that it takes to find a crossing and to choose the equations after it. */
const CROSSING_WORK = 10_000;
/** Steps that may be forced across something finer than x can resolve, before the way counts as blocked. */
const MAX_HOPS = 6;
/** The stretch that is followed on a clock of its own, in the shortest steps that x allows. */
const ZOOM_LENGTH = 1e5;
/** Near a pole, a step covers this share of the way to it, for this many bursts after it was last seen. */
const POLE_APPROACH = 0.3;
const POLE_MEMORY = 12;

const CHATTER: Halt = { reason: 'stepTooSmall', cause: 'chatter' };
const BLOCKED: Halt = { reason: 'stepTooSmall', cause: null };
const OUT_OF_POINTS: Halt = { reason: 'maxPoints', cause: null };

/** One integration at one tolerance: bursts of smooth steps, and between them switches, edges, peaks and poles. */
export class Pass {
  readonly path: Path;
  /** In order; the last is in force. */
  readonly phases: Phase[] = [];
  readonly floors: Floors;
  readonly pacer: Pacer;
  /** Null until it has ended, and if it reached x end. */
  halt: Halt | null = null;
  /** It was started a hair away from x0 and y0. */
  isBeside = false;
  /** The longest step within which nothing is known. */
  blur = 0;
  /** The length that was left out before x end, where a slope is infinite. */
  shortfall = 0;
  /** Operations spent. */
  work = 0;
  private readonly control: Control;
  private readonly free: Regime;
  /** From 1 to 3, and odd. Passes that shared their steps would share their errors, and a round step may fit a period. */
  private readonly quirk: number;
  private readonly longest: number;
  private phase!: Phase;
  private lookout: Lookout | null = null;
  private burst = 4;
  private hops = 0;
  private poleMemory = 0;
  private readonly crossings: Crossings;
  private readonly rests: Rests;

  constructor(
    private readonly system: System,
    private readonly spec: RunSpec,
    readonly effort: Effort,
    private readonly isZoomed = false,
  ) {
    const { x0, xEnd } = spec;
    const { tolerance } = effort;
    this.path = startTrajectory(x0, spec.y0, true) as Path;
    this.quirk = Math.log(tolerance) / Math.log(3e-5);
    const least = 8 * Number.EPSILON * Math.max(Math.abs(x0), Math.abs(xEnd));
    this.longest = Math.max(least, Math.abs(xEnd - x0) / (LEAST_STEPS * this.quirk));
    const floors = new Float64Array(system.size);
    this.control = {
      xEnd,
      tolerance,
      floors,
      asked: Math.max(least, this.longest * tolerance ** 0.2),
      shortest: 0,
      longest: 0,
      stiffness: 0,
    };
    this.floors = new Floors(this.path, this.control, effort);
    this.pacer = new Pacer(this.path, this.control);
    this.rests = new Rests(this.path, this.floors.peaks, Math.abs(xEnd - x0), tolerance);
    this.free = freeRegimeOf(system);
    this.crossings = new Crossings(system, spec, this.path, this.control, this.rests, this.quirk);
    this.enter(firstSetting(this.free, spec, pointAtRow(this.path, 0)));
  }

  get lastX(): number {
    return this.path.x[this.path.steps];
  }

  /** The shortest step that means anything here. */
  get resolution(): number {
    const { x0, xEnd } = this.spec;
    const x = this.lastX;
    const scale = Math.min(Math.abs(x - x0), xEnd === 0 ? Infinity : Math.abs(xEnd - x));
    return 4 * Number.EPSILON * Math.max(Math.abs(x), scale) + 1e-300;
  }

  /** The equations in force at x, or just before the last point. */
  phaseAt(x: number): Phase {
    const { path, phases } = this;
    const row = Math.min(rowAtOrBefore(path.x, x, path.steps), path.steps - 1);
    let [low, high] = [0, phases.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (phases[middle].row <= row) low = middle;
      else high = middle - 1;
    }
    return phases[low];
  }

  *run(isCancelled?: () => boolean): Job<void> {
    const { path, spec } = this;
    let trialsLeft = TRIALS_PER_POINT * spec.maxPoints + 1000;
    const mostWork = LEAST_WORK + WORK_PER_POINT * spec.maxPoints;
    for (let pausedAt = 0; !this.halt && this.lastX !== spec.xEnd;) {
      if (path.steps >= spec.maxPoints || trialsLeft < 0 || this.work > mostWork) this.halt = OUT_OF_POINTS;
      else trialsLeft -= this.advance();
      if (this.work - pausedAt < WORK_PER_CHUNK) continue;
      pausedAt = this.work;
      yield Math.max((this.lastX - spec.x0) / (spec.xEnd - spec.x0), path.steps / spec.maxPoints);
      if (isCancelled?.()) return;
    }
  }

  private enter(setting: Setting): void {
    this.phase = { regime: setting.regime, parameters: setting.parameters, row: this.path.steps };
    if (this.phases[this.phases.length - 1]?.row === this.phase.row) this.phases.pop();
    this.phases.push(this.phase);
    this.lookout = Lookout.of(this.path, this.phase);
  }

  /** Takes one burst and deals with what it meets. Returns its number of trials. */
  private advance(): number {
    const { path, control, phase, lookout } = this;
    const from = path.steps;
    const rejected = path.rejected;
    const stepWork = (this.pacer.isStiff ? 20 : 8) * workOf(phase.regime.system);
    const isHop = control.asked < this.resolution && this.hops > 0;
    control.shortest = this.resolution;
    if (--this.poleMemory <= 0) control.longest = this.longest;
    if (isHop) this.pacer.prepareHop(phase, this.quirk * this.resolution * 4 ** this.hops);
    if (this.floors.update(phase, this.pacer.isStiff) || this.poleMemory > 0 || isHop) this.burst = 1;
    if (isHop) control.floors.fill(Infinity);

    const trials = Math.min(this.burst, Math.ceil(WORK_PER_CHUNK / stepWork), this.spec.maxPoints - from);
    reserve(path, Math.max(trials, Math.min(128, this.spec.maxPoints - from)), this.spec.maxPoints);
    const end = this.pacer.burst(phase, trials);
    const used = path.steps - from + path.rejected - rejected;
    this.burst = Math.min(2 * this.burst, LONGEST_BURST);

    const finding = lookout && path.steps > from ? this.look(lookout, from) : null;
    this.work += (used + 2) * stepWork;
    if (finding && !(isHop && finding.kind === 'feature')) this.meet(finding);
    else this.conclude(end);
    return used + 1;
  }

  private look(lookout: Lookout, from: number): Finding | null {
    lookout.expectsPole = this.poleMemory > 0;
    const before = lookout.probe.work;
    const finding = this.rests.scan(lookout, this.phase, from);
    this.work += lookout.probe.work - before;
    return finding;
  }

  private conclude(end: BurstEnd): void {
    const { asked } = this.control;
    if (end === 'undefined' || (end !== 'arrived' && isOverflowing(this.path))) this.halt = this.faultyHalt();
    else if (end !== 'arrived' && asked < this.resolution) this.halt = this.stalled();
    else if (asked > 1e6 * this.resolution) this.hops = 0;
  }

  /** Steps have become as short as x can tell. Null if the run may go on, by a hop or by being at its end. */
  private stalled(): Halt | null {
    const { path, phase, resolution } = this;
    const { xEnd } = this.spec;
    const singular = this.hops === 0 || this.poleMemory > 0 ? singularHalt(path, phase, resolution) : null;
    // At x end itself a slope may be 0/0 or infinite, although the solution has a value.
    if (singular?.cause !== 'blowUp' && path.steps > 0 && Math.abs(xEnd - this.lastX) <= 100 * resolution) {
      if (singular) this.shortfall = Math.abs(xEnd - this.lastX);
      path.x[path.steps] = xEnd;
      return null;
    }
    if (this.hops === 0 && this.zoomsThrough()) return null;
    if (singular || ++this.hops <= MAX_HOPS) return singular;
    const halt = this.faultyHalt();
    // With no infinite slope, only a 0/0 blocks the way: u/sqrt(u² + v²) has no value at the origin.
    return halt.fault || phase.regime.watches.some(({ kind }) => kind === 'divisor') ? halt : BLOCKED;
  }

  /** Tries to pass a front that is finer than x on a clock of its own; it then counts as one step. */
  private zoomsThrough(): boolean {
    const { path, spec, lastX: x } = this;
    if (this.isZoomed) return false;
    const length =
      Math.sign(spec.xEnd - x) *
      Math.min(ZOOM_LENGTH * this.quirk * this.resolution, Math.abs(spec.xEnd - x));
    const xNext = x + length;
    const start = pointAtRow(path, path.steps);
    if (!canHoldX(this.system, this.phase, start, xNext)) return false;
    const inner = new Pass(...zoomed(this.system, spec, start, xNext), zoomedEffort(this.effort), true);
    finish(inner.run());
    this.work += inner.work;
    const point = { x: xNext, y: pointAtRow(inner.path, inner.path.steps).y };
    if (inner.halt || !keepsDivisors(this.phase, start, point)) return false;

    this.blur = Math.max(this.blur, Math.abs(length));
    reserve(path, 1, spec.maxPoints);
    path.bends.forEach((bends) => bends.fill(0, path.steps * BEND_SIZE, (path.steps + 1) * BEND_SIZE));
    setRow(path, ++path.steps, point);
    this.control.asked = Math.abs(length);
    this.pacer.isStiff = inner.pacer.isStiff;
    this.enter(firstSetting(this.free, spec, point));
    return true;
  }

  private faultyHalt(): Halt {
    const { x0, xEnd } = this.spec;
    // At x = 0 the resolution is too fine to move y.
    const reach = Math.max(this.resolution, this.path.steps === 0 ? Number.EPSILON * Math.abs(xEnd - x0) : 0);
    const halt = faultyHalt(this.path, this.phase, this.system.trees, reach);
    // The typed equations are finite, so it is the blend of two sides that has no value.
    if (!halt.fault && this.phase.regime.slides.length > 0) return CHATTER;
    // What a variable does after it has underflowed says nothing of the true solution.
    const hasUnderflowed = [...this.floors.underflowed].some((i) => this.path.y[i][this.path.steps] === 0);
    return hasUnderflowed ? { ...halt, cause: null } : halt;
  }

  private meet(finding: Finding): void {
    const { path, control } = this;
    const { kind, step, x } = finding;
    const reached = Math.abs(x - path.x[step]);
    this.burst = 1;
    if (kind === 'crossing') return this.cross(finding);
    path.rejected++;
    path.steps = step;
    control.asked = kind === 'pole' ? POLE_APPROACH * reached : 0.9 * reached;
    if (kind === 'pole')
      [control.longest, this.poleMemory] = [Math.max(control.asked, this.resolution), POLE_MEMORY];
    this.conclude('rejected');
  }

  private cross(finding: Finding): void {
    const { path, spec } = this;
    const after = this.crossings.cross(finding, this.phase, this.resolution);
    this.work += CROSSING_WORK;
    if (after.kind === 'left') return this.leaveDomainAt(after.row);
    if (path.steps > 0 && Math.abs(spec.xEnd - this.lastX) <= this.resolution) path.x[path.steps] = spec.xEnd;
    if (after.kind === 'on') this.enter(after.setting);
    else this.halt = CHATTER;
  }

  private leaveDomainAt(row: number): void {
    this.path.steps = row;
    while (this.phases[this.phases.length - 1].row > row) this.phases.pop();
    this.halt = this.faultyHalt();
  }
}
