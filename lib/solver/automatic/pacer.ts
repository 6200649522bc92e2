import type { Trajectory } from '../trajectory';
import type { Burst, BurstEnd, Control } from './burst';
import { explicitBurstOf } from './explicit';
import { jacobianAt } from './jacobian';
import { pointAtRow } from './points';
import type { Phase } from './regime';
import { stiffBurstOf } from './rosenbrock';
import { fastestRate, growingOscillation } from './stability';

/**
 * In h·|λ|, and in fifth roots of the tolerance. A mode that is being followed keeps the step below half of this, so
 * beyond it the mode has died out and only holds the explicit method back. That method is stable up to 3.3.
 */
const STIFF_FROM = 16;
/** A stiff step costs about this many explicit ones. */
const STIFF_PRICE = 2.2;
/** Changing method is not worth it for fewer steps than this. */
const STEPS_WORTH_SAVING = 20;
/** A step resolves an oscillation at h·|λ| of this times the fifth root of the tolerance. */
const RESOLVING = 8;
const WARY_STEPS = 100;
const LONGEST_STIFF_BURST = 16;
/** Trials that the stiff method gets to lengthen the step, and that the explicit one then gets before it is tried again. */
const PROBATION = 8;

/** Takes each burst with Dormand–Prince, or with Rodas5P while the problem is stiff. */
export class Pacer {
  isStiff = false;
  stiffSteps = 0;
  private phase: Phase | null = null;
  private explicit: Burst | null = null;
  private stiff: Burst | null = null;
  /** Trials before the method may change, and how many the explicit method gets next time. */
  private wait = 0;
  /** The h·|λ| that the explicit method last managed. */
  private explicitReach = 0;
  private patience = PROBATION;
  /** The stiff step's bound while an oscillation grows, and how far from x end one was last found. */
  private longestStiff = Infinity;
  private unstableLeft = Infinity;

  constructor(
    private readonly path: Trajectory,
    private readonly control: Control,
  ) {}

  burst(phase: Phase, trials: number): BurstEnd {
    if (phase !== this.phase) [this.phase, this.explicit, this.stiff] = [phase, null, null];
    return this.isStiff
      ? this.stiffBurst(phase, Math.min(trials, LONGEST_STIFF_BURST))
      : this.explicitBurst(phase, trials);
  }

  /** The next step will be taken whatever its error. A transient that is faster than it must then be damped. */
  prepareHop({ regime, parameters }: Phase, size: number): void {
    const { path } = this;
    const jacobian = jacobianAt(regime.system, parameters, pointAtRow(path, path.steps));
    this.control.asked = size;
    this.isStiff = size * fastestRate(jacobian) > 1;
    this.wait = PROBATION;
  }

  private explicitBurst({ regime, parameters }: Phase, allowed: number): BurstEnd {
    const { path, control } = this;
    const stiffFrom = STIFF_FROM * control.tolerance ** 0.2;
    // Stiffness is measured only at the end of a burst, so bursts are short while it may be setting in.
    const isWary = path.steps < WARY_STEPS && control.stiffness > stiffFrom / 3;
    const trials = isWary ? Math.min(allowed, PROBATION) : allowed;
    control.stiffness = 0;
    const end = (this.explicit ??= explicitBurstOf(regime.system)(parameters))(path, control, trials);
    const stepsLeft = Math.abs(control.xEnd - path.x[path.steps]) / control.asked;
    this.wait -= trials;
    if (control.stiffness > stiffFrom && this.wait <= 0 && stepsLeft > STEPS_WORTH_SAVING) {
      this.isStiff = true;
      this.explicitReach = Math.min(control.stiffness, 3);
      this.wait = PROBATION;
    }
    return end;
  }

  private stiffBurst({ regime: { system }, parameters }: Phase, trials: number): BurstEnd {
    const { path, control } = this;
    const from = path.steps;
    const { longest, xEnd } = control;
    control.longest = Math.min(longest, this.longestStiff);
    const end = (this.stiff ??= stiffBurstOf(system, parameters))(path, control, trials);
    control.longest = longest;
    this.wait -= trials;
    if (path.steps === from) return end;

    const point = pointAtRow(path, path.steps);
    const jacobian = jacobianAt(system, parameters, point);
    const left = Math.abs(xEnd - point.x);
    const resolving =
      (RESOLVING * control.tolerance ** 0.2) / growingOscillation(jacobian, xEnd - path.x[from]);
    if (left <= this.unstableLeft) this.longestStiff = resolving;
    if (Math.abs(point.x - path.x[path.steps - 1]) > 2 * resolving) {
      [this.longestStiff, this.unstableLeft] = [resolving, left];
      path.rejected += path.steps - from;
      path.steps = from;
      return 'rejected';
    }
    this.stiffSteps += path.steps - from;
    if (this.wait <= 0 && control.asked * fastestRate(jacobian) < STIFF_PRICE * this.explicitReach) {
      this.isStiff = false;
      this.patience = this.wait > -2 * PROBATION ? 2 * this.patience : PROBATION;
      this.wait = this.patience;
    }
    return end;
  }
}
