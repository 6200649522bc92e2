import { Block } from '../expression/block';
import { keepFinite, type ExplicitLoop, type Kernel } from './fixed-step';
import { rungeKuttaKernel } from './runge-kutta';
import { hoistedIncrement } from './stages';
import type { System } from './system';
import { ADAMS_BASHFORTH, ADAMS_MOULTON, RK4 } from './tableaux';

const STARTING_STEPS = 3;

/** Predict, evaluate, correct, evaluate. The slopes a, b, c, d belong to the last four points, newest first. */
function compileAdamsLoop(system: System): ExplicitLoop {
  const { increment, declarations } = hoistedIncrement();
  const history = (i: number): string[] => [`a${i}`, `b${i}`, `c${i}`, `d${i}`];
  const age = system.each((i) => `var d${i} = c${i}, c${i} = b${i}, b${i} = a${i};`);

  const step = new Block();
  const predicted = system
    .slopes(step, { x: () => 'x', y: (i) => `y${i} + ${increment(ADAMS_BASHFORTH, history(i))}` })
    .map((slope) => step.hold(slope));
  step.add(
    system.each((i) => `ys${i}[n] = y${i} += ${increment(ADAMS_MOULTON, [predicted[i], ...history(i)])};`),
  );

  return system.compileLoop(
    'to, h',
    `${declarations()}
    for (var past = n - ${STARTING_STEPS}; past <= n; past++) {
      ${age}
      ${system.assignSlopes(
        (i) => `var a${i}`,
        'xs[past]',
        (i) => `ys${i}[past]`,
      )}
    }
    while (++n <= to) {
      ${system.usesX ? 'var x = xs[n];' : ''}
      ${step.source}
      ${age}
      ${system.assignSlopes(
        (i) => `a${i}`,
        'x',
        (i) => `y${i}`,
      )}
    }`,
  );
}

export function adamsKernel(system: System): Kernel {
  const rungeKutta = rungeKuttaKernel(system, RK4);
  const loop = compileAdamsLoop(system);
  return (run, to, h, shortened) => {
    // The Adams weights assume equal steps.
    if (shortened) return rungeKutta(run, to, h, true);
    if (run.steps < STARTING_STEPS) return rungeKutta(run, Math.min(to, STARTING_STEPS), h, false);
    loop(run, to, h);
    return keepFinite(run, to);
  };
}
