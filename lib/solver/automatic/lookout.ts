import type { Box } from '../../expression/interval';
import { narrowed } from '../bracket';
import { driftsAt } from './on-switch';
import { pointAtRow, type Path } from './points';
import { Probe } from './probe';
import type { Phase } from './regime';
import { isPoleAt } from './singular';
import { isCalm, isGuard, type Watch } from './watches';

/**
 * The first trouble in some steps. At a `crossing`, x is just past the guard `watch`. For a `feature`, the step
 * may only reach x. At a `pole`, the slopes are infinite.
 */
export interface Finding {
  kind: 'crossing' | 'feature' | 'pole';
  step: number;
  x: number;
  watch: number;
}

/** Enclosures that one step may cost. Past that only samples are taken, this share of the step apart. */
const FULL_BUDGET = 600;
const LEAST_BUDGET = 24;
const SAMPLE_SHARE = 1 / 24;
/** Right beside a crossing no enclosure is clear of it, so this last share of the way is taken on trust. */
const SLIVER = 1e-3;

/** Holds accepted steps against the watches of one Phase. */
export class Lookout {
  /** How low each guard may go. */
  readonly least: number[];
  /** A pole is known to lie ahead, and needs no further proof. */
  expectsPole = false;
  private readonly watches: Watch[];
  private budget = FULL_BUDGET;
  private enclosuresLeft = 0;
  /** The step under search, each watch at its start, and those that it is not held against. */
  private step = 0;
  private start: number[] = [];
  private isExcused: boolean[] = [];

  constructor(
    private readonly path: Path,
    private readonly phase: Phase,
    readonly probe: Probe,
  ) {
    this.watches = phase.regime.watches;
    this.least = this.watches.map(() => 0);
  }

  static of(path: Path, phase: Phase): Lookout | null {
    const { watched } = phase.regime;
    return watched && new Lookout(path, phase, new Probe(path, phase.regime, watched, phase.parameters));
  }

  /** Lets the tests that the equations hold still drift as far as rounding explains at the path's last point. */
  allowDrift(): void {
    if (this.phase.regime.switches.length === 0) return;
    driftsAt(this.phase, pointAtRow(this.path, this.path.steps)).forEach((drift, k) => {
      if (drift !== null) this.least[k] = -drift;
    });
  }

  /** Searches the steps from row `from` to row `to`, halving them until their enclosures are calm. */
  scan(from: number, to: number): Finding | null {
    const { lows, highs } = this.probe.overRows(from, to);
    if (this.watches.every((watch, k) => isCalm(watch, lows[k], highs[k], this.least[k]))) return null;
    if (to - from === 1) return this.searchStep(from);
    const middle = (from + to) >> 1;
    return this.scan(from, middle) ?? this.scan(middle, to);
  }

  private searchStep(step: number): Finding | null {
    const { x: xs } = this.path;
    const x0 = xs[step];
    this.step = step;
    this.start = Array.from(this.probe.at(step, x0));
    this.isExcused = this.start.map(
      (value, k) => Number.isNaN(value) || (value === 0 && this.watches[k].kind === 'divisor'),
    );
    const past = this.watches.findIndex(({ kind }, k) => kind === 'edge' && this.start[k] < this.least[k]);
    if (past >= 0) return { kind: 'crossing', step, x: x0, watch: past };

    this.enclosuresLeft = this.budget;
    let finding: Finding | null = null;
    for (let end = xs[step + 1], trouble; (trouble = this.troubleBetween(x0, end));) {
      const [before, at, watch] = trouble;
      if (isGuard(this.watches[watch])) {
        const crossing = this.firstCrossing(before, at, watch);
        finding = crossing.finding;
        end = x0 + (crossing.inside - x0) * (1 - SLIVER);
        continue;
      }
      const zero = this.watches[watch].kind === 'divisor' ? this.zeroOf(watch, x0, end) : null;
      if (zero !== null && !this.expectsPole && !isPoleAt(this.path, this.phase, step, zero))
        this.isExcused[watch] = true;
      else if (zero !== null) return { kind: 'pole', step, x: zero, watch };
      else return { kind: 'feature', step, x: this.lastCalm(before, at, watch), watch };
    }
    // Enclosures that never clear, as for a test that stays near 0, are not worth their price at every step.
    this.budget =
      this.enclosuresLeft > 0
        ? Math.min(2 * this.budget, FULL_BUDGET)
        : Math.max(this.budget / 2, LEAST_BUDGET);
    return finding;
  }

  private isCalmOver(k: number, low: number, high: number): boolean {
    const start = this.start[k];
    // A guard may start a rounding error below 0.
    const least = Math.min(this.least[k], start);
    return this.isExcused[k] || isCalm(this.watches[k], Math.min(low, start), Math.max(high, start), least);
  }

  private troubledAt(x: number): number {
    const values = this.probe.at(this.step, x);
    return this.watches.findIndex(
      (_, k) => !Number.isNaN(values[k]) && !this.isCalmOver(k, values[k], values[k]),
    );
  }

  private isClear(from: number, to: number): boolean {
    const { probe, step, watches } = this;
    const areCalm = ({ lows, highs }: Box): boolean =>
      watches.every((_, k) => this.isCalmOver(k, lows[k], highs[k]));
    const ranges = probe.between(step, from, to);
    return areCalm(ranges) || areCalm(probe.narrow(ranges, step, from, to));
  }

  /** A point at which some watch is not calm, and an earlier one up to which all are. */
  private troubleBetween(
    from: number,
    to: number,
    isEndCalm = false,
  ): [before: number, at: number, watch: number] | null {
    if (from === to) return null;
    const watch = isEndCalm ? -1 : this.troubledAt(to);
    if (watch >= 0) return [from, to, watch];
    const share = (to - from) / (this.path.x[this.step + 1] - this.path.x[this.step]);
    const isDone = --this.enclosuresLeft < 0 ? share < SAMPLE_SHARE : this.isClear(from, to);
    const middle = from + (to - from) / 2;
    if (isDone || middle === from || middle === to || share < Number.EPSILON) return null;
    return this.troubleBetween(from, middle) ?? this.troubleBetween(middle, to, true);
  }

  /** Narrows down to where guard `watch`, or any other before it, is crossed. */
  private firstCrossing(from: number, to: number, watch: number): { finding: Finding; inside: number } {
    const { step, probe, path } = this;
    const least = Math.min(this.least[watch], this.start[watch]);
    const width = (Number.EPSILON / 4) * Math.abs(path.x[step + 1] - path.x[step]);
    const [inside, x] = narrowed((at) => probe.at(step, at)[watch] - least, from, to, width);
    const earlier = inside === from ? -1 : this.soonestCrossedAt(inside);
    if (earlier >= 0 && earlier !== watch) return this.firstCrossing(from, inside, earlier);
    return { finding: { kind: 'crossing', step, x, watch }, inside };
  }

  /** Of the guards that are crossed at x, the one that a straight line crosses first; −1 if there is none. */
  private soonestCrossedAt(x: number): number {
    const values = this.probe.at(this.step, x);
    let [soonest, leastShare] = [-1, Infinity];
    this.watches.forEach((watch, k) => {
      if (!(values[k] < 0) || !isGuard(watch) || this.isCalmOver(k, values[k], values[k])) return;
      const share = this.start[k] / (this.start[k] - values[k]);
      if (share < leastShare) [soonest, leastShare] = [k, share];
    });
    return soonest;
  }

  /** About the last point at which a feature's watch is still calm. */
  private lastCalm(from: number, to: number, watch: number): number {
    const x0 = this.path.x[this.step];
    for (
      let middle;
      Math.abs(to - from) > Math.abs(from - x0) / 16 &&
      (middle = from + (to - from) / 2) !== from &&
      middle !== to;
    ) {
      const value = this.probe.at(this.step, middle)[watch];
      if (this.isCalmOver(watch, value, value)) from = middle;
      else to = middle;
    }
    return from;
  }

  /** Where a divisor is 0, by crossing or by touching; null if it is nowhere. */
  private zeroOf(watch: number, from: number, to: number): number | null {
    const { step, probe } = this;
    const sign = Math.sign(this.start[watch]);
    const size = (x: number): number => sign * probe.at(step, x)[watch];
    const mayVanish = (a: number, b: number): boolean => {
      const { lows, highs } = probe.between(step, a, b);
      return lows[watch] <= 0 && highs[watch] >= 0;
    };
    const width = Number.EPSILON * Math.abs(to - from);
    for (;;) {
      if (size(to) < 0) return narrowed(size, from, to, width)[1];
      const middle = from + (to - from) / 2;
      if (middle === from || middle === to || Math.abs(to - from) < width) return middle;
      const [isLeft, isRight] = [mayVanish(from, middle), mayVanish(middle, to)];
      if (!isLeft && !isRight) return null;
      if (isLeft && (!isRight || size(middle) < 0 || size((from + middle) / 2) <= size((middle + to) / 2)))
        to = middle;
      else from = middle;
    }
  }
}
