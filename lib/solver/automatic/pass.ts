import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import type { RunSpec } from '../spec';
import { reserve, rowAtOrBefore, startTrajectory } from '../trajectory';
import { WORK_PER_CHUNK, workOf } from '../work';
import type { BurstEnd, Control } from './burst';
import { Floors, type Effort } from './floors';
import { faultyHalt, singularHalt, type Halt } from './halt';
import { Lookout, type Finding } from './lookout';
import { rangesAt } from './noise';
import { Pacer } from './pacer';
import { cutAt, pointAtRow, pointIn, setRow, type Path, type Point } from './points';
import { freeRegimeOf, type Phase, type Regime } from './regime';
import { firstSetting, project, settingAfter } from './switching';

const LONGEST_BURST = 48;
/** Trials allowed for each point of the limit, so that a run that only rejects still ends. */
const TRIALS_PER_POINT = 8;
/** This many switchings within a sliver of the interval are chatter. */
const CHATTER_EVENTS = 60;
const CHATTER_SHARE = 1e-9;
/** Steps that may be forced across something finer than x can resolve, before the way counts as blocked. */
const MAX_HOPS = 6;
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
  /** Operations spent. */
  work = 0;
  private readonly control: Control;
  private readonly free: Regime;
  private readonly longest: number;
  private phase!: Phase;
  private lookout: Lookout | null = null;
  private burst = 4;
  private hops = 0;
  private poleMemory = 0;
  private events = 0;
  private eventsFrom: number;
  /** The row at which the solution came to each edge that it rests on, and how far rounding may take it past. */
  private readonly resting = new Map<unknown, { row: number; slack: number }>();

  constructor(
    private readonly system: System,
    private readonly spec: RunSpec,
    readonly effort: Effort,
  ) {
    const { x0, xEnd } = spec;
    const { tolerance } = effort;
    this.path = startTrajectory(x0, spec.y0, true) as Path;
    // Passes must not share their steps, or they would share their errors; nor should a step fit a period.
    this.longest = Math.abs(xEnd - x0) / (-Math.SQRT1_2 * Math.log(tolerance));
    const floors = new Float64Array(system.size);
    this.control = {
      xEnd,
      tolerance,
      floors,
      asked: this.longest * tolerance ** 0.2,
      shortest: 0,
      longest: 0,
      stiffness: 0,
    };
    this.floors = new Floors(this.path, this.control, effort);
    this.pacer = new Pacer(this.path, this.control);
    this.free = freeRegimeOf(system);
    this.eventsFrom = x0;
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
    for (let pausedAt = 0; !this.halt && this.lastX !== spec.xEnd;) {
      if (path.steps >= spec.maxPoints || trialsLeft < 0) this.halt = OUT_OF_POINTS;
      else trialsLeft -= this.advance();
      if (this.work - pausedAt < WORK_PER_CHUNK) continue;
      pausedAt = this.work;
      yield Math.max((this.lastX - spec.x0) / (spec.xEnd - spec.x0), path.steps / spec.maxPoints);
      if (isCancelled?.()) return;
    }
  }

  private enter(setting: Omit<Phase, 'row'>): void {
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
    if (isHop) control.asked = this.resolution * 4 ** this.hops;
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
    else this.conclude(end, isHop);
    return used + 1;
  }

  private look(lookout: Lookout, from: number): Finding | null {
    lookout.expectsPole = this.poleMemory > 0;
    if (this.resting.size > 0) {
      const values = lookout.probe.at(from, this.path.x[from]);
      this.phase.regime.watches.forEach((watch, k) => {
        const rest = this.resting.get(watch);
        if (rest && values[k] > rest.slack) this.resting.delete(watch);
        lookout.least[k] = -(this.resting.get(watch)?.slack ?? 0);
      });
    }
    const before = lookout.probe.work;
    const finding = lookout.scan(from, this.path.steps);
    this.work += lookout.probe.work - before;
    return finding;
  }

  private conclude(end: BurstEnd, wasHop: boolean): void {
    const { path, control, phase, resolution } = this;
    if (end === 'undefined') this.haltAtFault();
    else if (end === 'arrived') return;
    else if (control.asked >= resolution && !wasHop) {
      if (control.asked > 1e6 * resolution) this.hops = 0;
    } else {
      this.halt = this.hops === 0 || this.poleMemory > 0 ? singularHalt(path, phase, resolution) : null;
      // Only x end itself is left, where a slope may be 0/0 or infinite although the solution has a value.
      if (
        this.halt?.cause !== 'blowUp' &&
        path.steps > 0 &&
        Math.abs(control.xEnd - this.lastX) <= 100 * resolution
      ) {
        [path.x[path.steps], this.halt] = [control.xEnd, null];
      } else if (!this.halt && ++this.hops > MAX_HOPS) {
        this.haltAtFault();
        if (this.poleMemory <= 0 && !(this.halt as Halt | null)?.fault) this.halt = BLOCKED;
      }
    }
  }

  private haltAtFault(): void {
    const halt = faultyHalt(this.path, this.phase, this.system.trees, this.resolution);
    // What a variable does after it has underflowed says nothing of the true solution.
    const hasUnderflowed = [...this.floors.underflowed].some((i) => this.path.y[i][this.path.steps] === 0);
    this.halt = hasUnderflowed ? { ...halt, cause: null } : halt;
  }

  private meet(finding: Finding): void {
    const { path, control } = this;
    const { kind, step, x } = finding;
    const reached = Math.abs(x - path.x[step]);
    this.burst = 1;
    if (kind === 'crossing') return this.cross(finding, reached);
    path.rejected++;
    path.steps = step;
    control.asked = kind === 'pole' ? POLE_APPROACH * reached : 0.9 * reached;
    if (kind === 'pole')
      [control.longest, this.poleMemory] = [Math.max(control.asked, this.resolution), POLE_MEMORY];
    this.conclude('rejected', false);
  }

  private cross({ step, x, watch }: Finding, reached: number): void {
    const { path, control, phase, spec } = this;
    const point = pointIn(path, step, x);
    const h = Math.abs(path.x[step + 1] - path.x[step]);
    path.steps = step;
    const isAtOnce = reached <= Math.max(this.resolution, Number.EPSILON * h);
    if (!isAtOnce) control.asked = Math.min(h, -8 * Math.log(control.tolerance) * reached);
    else control.asked = h;

    const crossed = phase.regime.watches[watch];
    const setting = phase.regime.locked.switches.length > 0 ? settingAfter(phase, this.free, point) : phase;
    const isSameSetting =
      setting?.regime === phase.regime &&
      setting.parameters.every((value, k) => Object.is(value, phase.parameters[k]));
    const rest = crossed.kind === 'edge' && isSameSetting ? this.resting.get(crossed) : null;
    if (rest) {
      path.steps = rest.row;
      while (this.phases.length > 1 && this.phases[this.phases.length - 1].row > rest.row) this.phases.pop();
      return this.haltAtFault();
    }
    if (rest === undefined) this.restAt(point, watch, isAtOnce ? step : step + 1);

    if (!isAtOnce) cutAt(path, step, point);
    else if (step > 0) setRow(path, step, { x: path.x[step], y: point.y });
    if (path.steps > 0 && Math.abs(spec.xEnd - this.lastX) <= this.resolution) path.x[path.steps] = spec.xEnd;
    if (!setting || this.isChattering()) this.halt = CHATTER;
    else this.enter(setting);
  }

  /** A solution that reaches an edge with slope 0, as a tank's level does, rests there. If it goes on, it has ended. */
  private restAt(point: Point, watch: number, row: number): void {
    const { regime, parameters } = this.phase;
    const edge = regime.watches[watch];
    project(point, edge.tree, 0, parameters);
    const doubts = point.y.map((value) => 10 * this.control.tolerance * Math.abs(value));
    const { lows, highs } = rangesAt(regime.watched as System, parameters, point, doubts);
    this.resting.set(edge, { row, slack: highs[watch] - lows[watch] });
  }

  private isChattering(): boolean {
    if (++this.events < CHATTER_EVENTS) return false;
    const { x0 } = this.spec;
    const progress = Math.abs(this.lastX - this.eventsFrom);
    [this.events, this.eventsFrom] = [0, this.lastX];
    return progress <= CHATTER_SHARE * Math.abs(this.lastX - x0);
  }
}
