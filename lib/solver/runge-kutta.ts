import { Block } from '../expression/block';
import { keepFinite, type ExplicitLoop, type Kernel } from './fixed-step';
import { addStages, hoistedIncrement } from './stages';
import type { System } from './system';
import type { Tableau } from './tableaux';

export function rungeKuttaKernel(system: System, tableau: Tableau): Kernel {
  const { increment, declarations } = hoistedIncrement();
  const step = new Block();
  system
    .slopes(step, { x: () => 'x', y: (i) => `y${i}` })
    .forEach((slope, i) => step.add(`var f${i} = ${slope};`));
  const k = addStages(step, system, tableau, increment);
  step.add(system.each((i) => `ys${i}[n] = y${i} += ${increment(tableau.b, k[i])};`));

  const loop = system.compileLoop<ExplicitLoop>(
    'to, h',
    `${declarations()}
    var x, xNext = xs[n];
    while (++n <= to) {
      ${system.usesX ? 'x = xNext; xNext = xs[n];' : ''}
      ${step.source}
    }`,
  );
  return (run, to, h) => {
    loop(run, to, h);
    return keepFinite(run, to);
  };
}
