import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import { BEND_SIZE } from '../bend';
import type { RunSpec } from '../spec';
import { reserve, rowAtOrBefore, startTrajectory } from '../trajectory';
import { WORK_PER_CHUNK, workOf } from '../work';
import type { BurstEnd, Control } from './burst';
import { Crossings } from './crossings';
import { Floors, type Effort } from './floors';
import { faultyHalt, isOverflowing, type Halt } from './halt';
import type { Switch } from './lock';
import { Lookout, type Finding } from './lookout';
import { firstSetting, isAtFork, type Setting } from './modes';
import { hasLeftAtOnce } from './on-switch';
import { Pacer } from './pacer';
import { pointAtRow, setRow, valuesOf, type Path, type Point } from './points';
import { freeRegimeOf, type Phase, type Regime } from './regime';
import { Rests } from './rests';
import { Roots } from './roots';
import { Stalls } from './stalls';

const LONGEST_BURST = 48;
/** At the tolerance USUAL. Steps that this bounds must shrink with the tolerance as others do, or their errors would not. */
const LEAST_STEPS = 7;
const USUAL = 3e-5;
/** Trials allowed for each point of the limit, so that a run that only rejects still ends. */
const TRIALS_PER_POINT = 8;
/** Operations allowed for each point of the limit, and whatever the limit: hundreds of switches make every step slow. */
const WORK_PER_POINT = 4e4;
const LEAST_WORK = 2e8;
/** The operations that it takes to find a crossing and to choose the equations after it. */
const CROSSING_WORK = 10_000;
/** Near a pole, a step covers this share of the way to it, for this many bursts after it was last seen. */
const POLE_APPROACH = 0.3;
const POLE_MEMORY = 12;

const CHATTER: Halt = { reason: 'stepTooSmall', cause: 'chatter' };
const OUT_OF_POINTS: Halt = { reason: 'maxPoints', cause: null };

/** One integration at one tolerance: bursts of smooth steps, and between them switches, edges, peaks and poles. */
export class Pass {
  readonly path: Path;
  /** In order; the last is in force. */
  readonly phases: Phase[] = [];
  readonly floors: Floors;
  readonly pacer: Pacer;
  readonly roots: Roots;
  readonly stalls = new Stalls(this, (...problem) => new Pass(...problem));
  /** From 1 to 3, and odd. Passes that shared their steps would share their errors, and a round step may fit a period. */
  readonly quirk: number;
  /** The equations in force. */
  phase!: Phase;
  /** Null until it has ended, and if it reached x end. */
  halt: Halt | null = null;
  /** It was started a hair away from x0 and y0. */
  isBeside = false;
  /** The longest step within which nothing is known. */
  blur = 0;
  /** Operations spent. */
  work = 0;
  private readonly control: Control;
  private readonly free: Regime;
  private readonly longest: number;
  private lookout: Lookout | null = null;
  private burst = 4;
  private isStalled = false;
  /** The operations that the lookout last spent on a step. */
  private lookWork = 0;
  private poleMemory = 0;
  private readonly crossings: Crossings;
  private readonly rests: Rests;

  constructor(
    readonly system: System,
    readonly spec: RunSpec,
    readonly effort: Effort,
  ) {
    const { x0, xEnd } = spec;
    const { tolerance } = effort;
    this.path = startTrajectory(x0, spec.y0, true) as Path;
    this.quirk = Math.log(tolerance) / Math.log(USUAL);
    const least = 8 * Number.EPSILON * Math.max(Math.abs(x0), Math.abs(xEnd));
    const usualLongest = Math.abs(xEnd - x0) / LEAST_STEPS;
    this.longest = Math.max(least, usualLongest * (tolerance / USUAL) ** 0.2);
    const floors = new Float64Array(system.size);
    this.control = {
      xEnd,
      tolerance,
      floors,
      asked: Math.max(least, usualLongest * tolerance ** 0.2),
      shortest: 0,
      longest: 0,
      stiffness: 0,
    };
    this.floors = new Floors(this.path, this.control, effort);
    this.pacer = new Pacer(this.path, this.control);
    this.rests = new Rests(this.path, this.floors.peaks, Math.abs(xEnd - x0), tolerance);
    this.roots = new Roots(system, this.path);
    this.free = freeRegimeOf(system);
    this.crossings = new Crossings(system, spec, this.path, this.control, this.rests, this.quirk);
    const start = pointAtRow(this.path, 0);
    this.enter(firstSetting(this.free, spec, start));
    this.roots.note(this.phase);
    // y′ = sign(y) may rest at 0, but y′ = y/|y| has to go one way or the other.
    if (isAtFork(this.phase, start) && valuesOf(system, spec.parameters, start).some(Number.isNaN))
      this.halt = this.faultyHalt();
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
      if (this.isStalled) this.halt = yield* this.stalls.meeting(this.poleMemory > 0, isCancelled);
      this.isStalled = false;
      this.halt ??= this.stalls.hover();
      if (this.halt && this.stalls.creepsPast(this.halt)) this.halt = null;
      if (this.work - pausedAt < WORK_PER_CHUNK) continue;
      pausedAt = this.work;
      yield this.progress;
      if (isCancelled?.()) return;
    }
  }

  get progress(): number {
    const { x0, xEnd, maxPoints } = this.spec;
    return Math.max((this.lastX - x0) / (xEnd - x0), this.path.steps / maxPoints);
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
    const isHop = control.asked < this.resolution && this.stalls.hops > 0;
    control.shortest = this.resolution;
    if (--this.poleMemory <= 0) control.longest = this.longest;
    if (isHop) this.pacer.prepareHop(phase, this.quirk * this.resolution * 4 ** this.stalls.hops);
    if (this.floors.update(phase, this.pacer.isStiff) || this.poleMemory > 0 || isHop) this.burst = 1;
    if (isHop) control.floors.fill(Infinity);

    const trials = Math.min(
      this.burst,
      Math.ceil(WORK_PER_CHUNK / (stepWork + this.lookWork)),
      this.spec.maxPoints - from,
    );
    reserve(path, Math.max(trials, Math.min(128, this.spec.maxPoints - from)), this.spec.maxPoints);
    const end = this.pacer.burst(phase, trials);
    const used = path.steps - from + path.rejected - rejected;
    this.burst = Math.min(2 * this.burst, LONGEST_BURST);

    const finding = lookout && path.steps > from ? this.look(lookout, from) : null;
    this.work += (used + 2) * stepWork;
    const hasHoppedOver = isHop && finding?.kind === 'feature';
    if (hasHoppedOver) this.catchUpOnSwitches();
    if (finding && !hasHoppedOver) this.meet(finding);
    else this.conclude(end);
    this.roots.note(this.phase);
    return used + 1;
  }

  /** A hop may have crossed switches too, behind what the lookout found. */
  private catchUpOnSwitches(): void {
    const setting = firstSetting(this.free, this.spec, pointAtRow(this.path, this.path.steps));
    const hasFlipped = ({ mode }: Switch): boolean =>
      setting.parameters[mode] !== this.phase.parameters[mode];
    if (this.free.switches.some(hasFlipped)) this.enter(setting);
  }

  private look(lookout: Lookout, from: number): Finding | null {
    lookout.expectsPole = this.poleMemory > 0;
    lookout.allowDrift();
    const before = lookout.probe.work;
    const finding = this.rests.scan(lookout, this.phase, from);
    const spent = lookout.probe.work - before;
    this.work += spent;
    this.lookWork = spent / (this.path.steps - from);
    return finding;
  }

  private conclude(end: BurstEnd): void {
    const { asked } = this.control;
    if (end === 'undefined' || (end !== 'arrived' && isOverflowing(this.path))) this.halt = this.faultyHalt();
    else if (end !== 'arrived' && asked < this.resolution) this.isStalled = true;
    else if (asked > 1e6 * this.resolution) this.stalls.hops = 0;
  }

  /** Adds a straight step, within which nothing is known. */
  leapTo(point: Point, isStiff: boolean): void {
    const { path, spec } = this;
    const length = Math.abs(point.x - this.lastX);
    this.blur = Math.max(this.blur, length);
    reserve(path, 1, spec.maxPoints);
    path.bends.forEach((bends) => bends.fill(0, path.steps * BEND_SIZE, (path.steps + 1) * BEND_SIZE));
    setRow(path, ++path.steps, point);
    this.control.asked = length;
    this.pacer.isStiff = isStiff;
    this.enter(firstSetting(this.free, spec, point));
  }

  /** What is not finite just ahead. */
  faultyHalt(): Halt {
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
    if (kind === 'crossing' && !this.isBlind(finding, reached)) return this.cross(finding);
    path.rejected++;
    path.steps = step;
    control.asked = kind === 'pole' ? POLE_APPROACH * reached : 0.9 * reached;
    if (kind === 'pole')
      [control.longest, this.poleMemory] = [Math.max(control.asked, this.resolution), POLE_MEMORY];
    this.conclude('rejected');
  }

  /**
   * Whether a phase's first step is too long to show what happens up to this crossing. A root is 0 past its edge, which hides
   * a bump that ends there. And a solution that leaves a jump as x⁴ does first seems to go where the step's errors do.
   */
  private isBlind({ step, x, watch }: Finding, reached: number): boolean {
    const { path, phase } = this;
    const h = Math.abs(path.x[step + 1] - path.x[step]);
    if (step !== phase.row || reached >= h / 2 || reached <= 1e3 * this.resolution) return false;
    return this.roots.areAny || (reached > 1e3 * Number.EPSILON * h && hasLeftAtOnce(path, phase, watch, x));
  }

  private cross(finding: Finding): void {
    const { path, spec } = this;
    const after = this.crossings.cross(finding, this.phase, this.resolution);
    this.work += CROSSING_WORK;
    if (after.kind === 'left') return this.leaveDomainAt(after.row);
    if (path.steps > 0 && Math.abs(spec.xEnd - this.lastX) <= this.resolution) path.x[path.steps] = spec.xEnd;
    if (after.kind === 'on') this.enter(after.setting);
    else this.halt = after.kind === 'pole' ? this.faultyHalt() : CHATTER;
  }

  private leaveDomainAt(row: number): void {
    this.path.steps = row;
    while (this.phases[this.phases.length - 1].row > row) this.phases.pop();
    this.halt = this.faultyHalt();
  }
}
