import { cubic, kept } from './interpolants';
import type { Method } from './method';
import { adamsKernel } from './methods/adams';
import { dormandPrinceStepper } from './methods/dormand-prince';
import { fixedStepper, type KernelMaker } from './methods/fixed-step';
import { implicitKernel } from './methods/implicit';
import { rungeKuttaKernel } from './methods/runge-kutta';
import { EULER, HEUN, IMPLICIT_EULER, MIDPOINT, RK4, TRAPEZOID } from './methods/tableaux';
import type { MethodId } from './spec';

function fixed(order: number, evaluations: Method['evaluations'], kernel: KernelMaker): Method {
  return {
    order,
    adapts: false,
    evaluations,
    stepper: (system, spec) => fixedStepper(spec, kernel(system, spec)),
    interpolant: order > 2 ? cubic : kept,
  };
}

const newtonEvaluations = (size: number): number => 6 * (size + 1);
const rk4Kernel = rungeKuttaKernel(RK4);

export const METHODS: Record<MethodId, Method> = {
  euler: fixed(1, () => 1, rungeKuttaKernel(EULER)),
  heun: fixed(2, () => 2, rungeKuttaKernel(HEUN)),
  midpoint: fixed(2, () => 2, rungeKuttaKernel(MIDPOINT)),
  rk4: fixed(4, () => 4, rk4Kernel),
  abm4: fixed(4, () => 4, adamsKernel(rk4Kernel)),
  dopri54: {
    order: 5,
    adapts: true,
    evaluations: () => 10,
    stepper: dormandPrinceStepper,
    interpolant: kept,
  },
  implicitEuler: fixed(1, newtonEvaluations, implicitKernel(IMPLICIT_EULER)),
  trapezoid: fixed(2, newtonEvaluations, implicitKernel(TRAPEZOID)),
};

/** For a new problem, and for runs that the app starts by itself. */
export const DEFAULT_METHOD: MethodId = 'dopri54';
