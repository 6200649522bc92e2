import type { MethodId } from '../problem/model';
import type { Prepared } from '../problem/prepare';
import { adamsKernel } from './adams';
import { dormandPrinceStepper } from './dormand-prince';
import { fixedStepper, type Kernel } from './fixed-step';
import { implicitKernel } from './implicit';
import { rungeKuttaKernel } from './runge-kutta';
import type { System } from './system';
import { EULER, HEUN, IMPLICIT_EULER, MIDPOINT, RK4, TRAPEZOID } from './tableaux';
import type { Stepper } from './trajectory';

interface Method {
  order: number;
  /** About how often one step evaluates the right sides of `size` equations; it sizes the slices. */
  evaluations: (size: number) => number;
  stepper: (problem: Prepared, system: System) => Stepper;
}

function fixed(kernel: (system: System) => Kernel): Method['stepper'] {
  return (problem, system) => fixedStepper(problem, kernel(system));
}

const newtonEvaluations = (size: number): number => 6 * (size + 1);

export const METHODS: Record<MethodId, Method> = {
  euler: { order: 1, evaluations: () => 1, stepper: fixed((system) => rungeKuttaKernel(system, EULER)) },
  heun: { order: 2, evaluations: () => 2, stepper: fixed((system) => rungeKuttaKernel(system, HEUN)) },
  midpoint: {
    order: 2,
    evaluations: () => 2,
    stepper: fixed((system) => rungeKuttaKernel(system, MIDPOINT)),
  },
  rk4: { order: 4, evaluations: () => 4, stepper: fixed((system) => rungeKuttaKernel(system, RK4)) },
  abm4: { order: 4, evaluations: () => 4, stepper: fixed(adamsKernel) },
  dopri54: { order: 5, evaluations: () => 10, stepper: dormandPrinceStepper },
  implicitEuler: {
    order: 1,
    evaluations: newtonEvaluations,
    stepper: fixed((system) => implicitKernel(system, IMPLICIT_EULER)),
  },
  trapezoid: {
    order: 2,
    evaluations: newtonEvaluations,
    stepper: fixed((system) => implicitKernel(system, TRAPEZOID)),
  },
};
