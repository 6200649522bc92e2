import type { Trajectory } from '../trajectory';
import type { Burst, BurstEnd, Control } from './burst';
import { explicitBurstOf } from './explicit';
import { jacobianAt } from './jacobian';
import { pointAtRow } from './points';
import type { Phase } from './regime';
import { stiffBurstOf } from './rosenbrock';
import { dampsGrowth, fastestRate } from './stability';

/** In h·|λ|. Dormand–Prince is stable up to 3.3, but a fast mode already limits its accuracy well below that. */
const STIFF_FROM = 0.8;
const EXPLICIT_BELOW = 2;
/** Changing method is not worth it for fewer steps than this. */
const STEPS_WORTH_SAVING = 20;
const LONGEST_STIFF_BURST = 12;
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
  private patience = PROBATION;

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

  private explicitBurst({ regime, parameters }: Phase, trials: number): BurstEnd {
    const { path, control } = this;
    control.stiffness = 0;
    const end = (this.explicit ??= explicitBurstOf(regime.system)(parameters))(path, control, trials);
    const stepsLeft = Math.abs(control.xEnd - path.x[path.steps]) / control.asked;
    this.wait -= trials;
    if (control.stiffness > STIFF_FROM && this.wait <= 0 && stepsLeft > STEPS_WORTH_SAVING) {
      this.isStiff = true;
      this.wait = PROBATION;
    }
    return end;
  }

  private stiffBurst({ regime: { system }, parameters }: Phase, trials: number): BurstEnd {
    const { path, control } = this;
    const from = path.steps;
    const end = (this.stiff ??= stiffBurstOf(system, parameters))(path, control, trials);
    this.wait -= trials;
    if (path.steps === from) return end;

    const jacobian = jacobianAt(system, parameters, pointAtRow(path, path.steps));
    const h = path.x[path.steps] - path.x[path.steps - 1];
    if (dampsGrowth(jacobian, h, path.x[path.steps] - path.x[from])) {
      path.rejected += path.steps - from;
      path.steps = from;
      control.asked = Math.abs(h) / 10;
      return 'rejected';
    }
    this.stiffSteps += path.steps - from;
    if (this.wait <= 0 && control.asked * fastestRate(jacobian) < EXPLICIT_BELOW) {
      this.isStiff = false;
      this.patience = this.wait > -2 * PROBATION ? 2 * this.patience : PROBATION;
      this.wait = this.patience;
    }
    return end;
  }
}
