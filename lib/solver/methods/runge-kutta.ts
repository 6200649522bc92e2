import { Block } from '../../codegen/block';
import { perSystem, type Compiled, type System } from '../../codegen/system';
import { openingSource } from '../trajectory';
import { keepingFinite, STRETCH_SOURCE, type ExplicitLoop, type KernelMaker } from './fixed-step';
import { addStages, hoistedIncrement } from './stages';
import type { Tableau } from './tableaux';

/** The forcing terms g0… at the end of one step are those at the start of the next. */
function compileLoop(system: System, tableau: Tableau): Compiled<ExplicitLoop> {
  const { increment, declarations } = hoistedIncrement();
  const keepForcing = (block: Block): string[] =>
    system.forcingAt(block, 'xNext').map((term, j) => (block.add(`var g${j} = ${term};`), `g${j}`));
  const start = new Block();
  const forcing = keepForcing(start);

  const step = new Block();
  system
    .slopes(step, { x: () => 'x', y: (i) => `y${i}`, forcing })
    .forEach((slope, i) => step.add(`var f${i} = ${slope};`));
  const { k } = addStages(step, system, tableau, increment);
  // An undefined stage must stop the run even if it has no weight.
  const unweighted = (i: number): string =>
    k[i].map((slope, j) => (tableau.b[j] === 0 ? ` + 0 * ${slope}` : '')).join('');
  step.add(system.each((i) => `ys${i}[n] = y${i} += ${increment(tableau.b, k[i])}${unweighted(i)};`));
  keepForcing(step);

  return system.compile(
    'path, stretch',
    `${openingSource(system.size)} ${STRETCH_SOURCE} ${declarations()}
    var x, xNext = xs[n];
    ${start.source}
    while (++n <= to) {
      ${system.usesX ? 'x = xNext; xs[n] = xNext =' : 'xs[n] ='} origin + n * spacing;
      ${step.source}
    }`,
  );
}

export function rungeKuttaKernel(tableau: Tableau): KernelMaker {
  const loopOf = perSystem((system) => compileLoop(system, tableau));
  return (system, { parameters }) => keepingFinite(loopOf(system)(parameters));
}
