import type { System } from '../../codegen/system';
import { fold, type Tree } from '../../expression/tree';
import type { RunSpec } from '../spec';
import type { Control } from './burst';
import type { Finding } from './lookout';
import type { Setting } from './modes';
import { hasLeftAtOnce, leavingCrest, unmovedAt } from './on-switch';
import { crossingIn, cutAt, pointAtRow, setRow, valuesOf, type Path, type Point } from './points';
import { freeRegimeOf, type Phase } from './regime';
import type { Rests } from './rests';
import { isOnStrongPole } from './singular';
import { settingAfter } from './switching';

/** This many switchings within this share of the way travelled are chatter. */
const CHATTER_EVENTS = 60;
const CHATTER_SHARE = 1e-9;
/**
 * A variable that leaves a switch as x³ does has no side to begin with, and flips with its interpolant's errors. After
 * this many flips on the spot, the path moves on by this share of the step, times the tolerance.
 */
const IDLE_CROSSINGS = 4;
const NUDGE = 0.1;
/** The next step is at most this many times the way to the last crossing. */
const STEP_OVER_GAP = 80;

/** After a crossing the path goes on under a setting, or has left the domain at a row, or is on a pole, or chatters. */
export type Aftermath =
  { kind: 'on'; setting: Setting } | { kind: 'left'; row: number } | { kind: 'pole' | 'chatter' };

/** The variables in a tree, and all that act on them. */
function causesOf(tree: Tree, system: System): number[] {
  const causes = new Set<number>();
  const add = (of: Tree): unknown => fold(of, (node) => node.kind === 'variable' && causes.add(node.index));
  add(tree);
  causes.forEach((i) => add(system.trees[i]));
  return [...causes];
}

/** A slide has no slope where its two sides are alike, as those of x·sign(v) are at x = 0. */
function lacksBlend(setting: Setting | null, point: Point): boolean {
  return (
    !!setting?.regime.slides.length &&
    valuesOf(setting.regime.system, setting.parameters, point).some(Number.isNaN)
  );
}

/** Cuts a path back to where it crossed a guard, and says what holds from there. */
export class Crossings {
  /** Crossings in a row that have not moved x. */
  private idle = 0;
  private events = 0;
  private eventsFrom: number;

  constructor(
    private readonly system: System,
    private readonly spec: RunSpec,
    private readonly path: Path,
    private readonly control: Control,
    private readonly rests: Rests,
    private readonly quirk: number,
  ) {
    this.eventsFrom = spec.x0;
  }

  cross({ step, x: crossedAt, watch }: Finding, phase: Phase, resolution: number): Aftermath {
    const { path, control, rests } = this;
    const [from, to] = [path.x[step], path.x[step + 1]];
    const h = Math.abs(to - from);
    const sliver = Math.max(resolution, Number.EPSILON * h);
    const isNudged = this.needsNudge(phase, watch, step, Math.abs(crossedAt - from) <= sliver);
    const x = isNudged ? from + NUDGE * control.tolerance * (to - from) : crossedAt;
    const reached = Math.abs(x - from);
    const isAtOnce = reached <= sliver;
    const point = crossingIn(path, step, x, 10 * control.tolerance, resolution / h);
    const hasLeft = !isNudged && hasLeftAtOnce(path, phase, watch, x);
    path.steps = step;
    // A step that spans thousands of switchings would be searched through for each of them.
    control.asked = isAtOnce ? h : Math.min(h, STEP_OVER_GAP * this.quirk * reached);

    const { watches, locked } = phase.regime;
    const after =
      locked.switches.length > 0
        ? settingAfter(phase, freeRegimeOf(this.system), point, unmovedAt(point, phase))
        : phase;
    const setting = after && hasLeft ? leavingCrest(path, phase, watch, x, after) : after;
    const isSameSetting =
      setting?.regime === phase.regime &&
      setting.parameters.every((value, k) => Object.is(value, phase.parameters[k]));
    if (watches[watch].kind === 'edge' && isSameSetting) {
      const row = rests.arrivalAt(watches[watch]);
      if (row !== undefined) return { kind: 'left', row };
      rests.settle(phase, watch, point, isAtOnce ? step : step + 1);
    }

    if (hasLeft && setting?.regime === phase.regime && !isSameSetting) path.steps = phase.row;
    else if (!isAtOnce || (x !== from && lacksBlend(setting, { x: from, y: point.y })))
      cutAt(path, step, point);
    else if (step > 0) setRow(path, step, { x: from, y: point.y });
    if (setting && !isSameSetting && isOnStrongPole({ ...setting, row: path.steps }, point))
      return { kind: 'pole' };
    return setting && !this.isChattering() ? { kind: 'on', setting } : { kind: 'chatter' };
  }

  /** Whether a switch has flipped on the spot for too long. One whose jump acts back on its test is chattering instead. */
  private needsNudge({ regime, parameters }: Phase, watch: number, row: number, isIdle: boolean): boolean {
    this.idle = isIdle ? this.idle + 1 : 0;
    if (this.idle <= IDLE_CROSSINGS + regime.locked.switches.length) return false;
    this.idle = 0;
    const point = pointAtRow(this.path, row);
    const typed = valuesOf(this.system, this.spec.parameters, point);
    const slopes = valuesOf(regime.system, parameters, point);
    return causesOf(regime.watches[watch].tree, this.system).every((i) => slopes[i] === typed[i]);
  }

  private isChattering(): boolean {
    if (++this.events < CHATTER_EVENTS) return false;
    const x = this.path.x[this.path.steps];
    const progress = Math.abs(x - this.eventsFrom);
    [this.events, this.eventsFrom] = [0, x];
    return progress <= CHATTER_SHARE * Math.abs(x - this.spec.x0);
  }
}
