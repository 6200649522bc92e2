import { automatic } from './automatic/automatic';
import { cubic, kept } from './interpolants';
import type { Method } from './method';
import { adamsKernel } from './methods/adams';
import { dormandPrinceStepper } from './methods/dormand-prince';
import { fixedStepper, type KernelMaker } from './methods/fixed-step';
import { implicitKernel } from './methods/implicit';
import { rungeKuttaKernel } from './methods/runge-kutta';
import { EULER, HEUN, IMPLICIT_EULER, MIDPOINT, RK4, TRAPEZOID } from './methods/tableaux';
import type { MethodId } from './spec';
import { stepping, type Stepping } from './stepping';

function fixed(
  order: number,
  stableUpTo: number,
  evaluations: Stepping['evaluations'],
  kernel: KernelMaker,
): Method {
  const stepper: Stepping['stepper'] = (system, spec) => fixedStepper(spec, kernel(system, spec));
  return {
    order,
    control: 'step',
    stableUpTo,
    solve: stepping({ stepper, evaluations, keepsBends: false }),
    interpolant: order > 2 ? cubic : kept,
  };
}

const newtonEvaluations = (size: number): number => 6 * (size + 1);
const rk4Kernel = rungeKuttaKernel(RK4);

export const METHODS: Record<MethodId, Method> = {
  auto: { order: 5, control: 'none', stableUpTo: Infinity, solve: automatic, interpolant: kept },
  euler: fixed(1, 2, () => 1, rungeKuttaKernel(EULER)),
  heun: fixed(2, 2, () => 2, rungeKuttaKernel(HEUN)),
  midpoint: fixed(2, 2, () => 2, rungeKuttaKernel(MIDPOINT)),
  rk4: fixed(4, 2.785, () => 4, rk4Kernel),
  abm4: fixed(4, 1.285, () => 4, adamsKernel(rk4Kernel)),
  dopri54: {
    order: 5,
    control: 'tolerances',
    stableUpTo: 3.307,
    solve: stepping({ stepper: dormandPrinceStepper, evaluations: () => 10, keepsBends: true }),
    interpolant: kept,
  },
  implicitEuler: fixed(1, Infinity, newtonEvaluations, implicitKernel(IMPLICIT_EULER)),
  trapezoid: fixed(2, Infinity, newtonEvaluations, implicitKernel(TRAPEZOID)),
};

/** For a new problem, for the check, and for other runs that the app starts by itself. */
export const DEFAULT_METHOD: MethodId = 'auto';
