import { Block } from '../../codegen/block';
import { perSystem } from '../../codegen/system';
import { openingSource } from '../trajectory';
import { keepingFinite, STRETCH_SOURCE, type ExplicitLoop, type KernelMaker } from './fixed-step';
import { hoistedIncrement } from './stages';
import { ADAMS_BASHFORTH, ADAMS_MOULTON } from './tableaux';

const STARTING_STEPS = 3;

/** Predict, evaluate, correct, evaluate. The slopes a, b, c, d belong to the last four points, newest first. */
const loopOf = perSystem((system) => {
  const { increment, declarations } = hoistedIncrement();
  const history = (i: number): string[] => [`a${i}`, `b${i}`, `c${i}`, `d${i}`];
  const age = system.each((i) => `var d${i} = c${i}, c${i} = b${i}, b${i} = a${i};`);

  const step = new Block('s');
  const predicted = system
    .slopes(step, { x: () => 'x', y: (i) => `y${i} + ${increment(ADAMS_BASHFORTH, history(i))}` })
    .map((slope) => step.hold(slope));
  step.add(
    system.each((i) => `ys${i}[n] = y${i} += ${increment(ADAMS_MOULTON, [predicted[i], ...history(i)])};`),
  );
  const corrected = new Block();
  system
    .slopes(corrected, { x: () => 'x', y: (i) => `y${i}`, forcing: system.forcingAt(step, 'x') })
    .forEach((slope, i) => corrected.add(`a${i} = ${slope};`));

  return system.compile<ExplicitLoop>(
    'path, stretch',
    `${openingSource(system.size)} ${STRETCH_SOURCE} ${declarations()}
    for (var past = n - ${STARTING_STEPS}; past <= n; past++) {
      ${age}
      ${system.assignSlopes(
        (i) => `var a${i}`,
        'xs[past]',
        (i) => `ys${i}[past]`,
      )}
    }
    while (++n <= to) {
      var x = xs[n] = origin + n * spacing;
      ${step.source}
      ${age}
      ${corrected.source}
    }`,
  );
});

/** `starter` takes the first steps, and a shortened last one: the Adams weights assume equal steps. */
export function adamsKernel(starter: KernelMaker): KernelMaker {
  return (system, spec) => {
    const oneStep = starter(system, spec);
    const multistep = keepingFinite(loopOf(system)(spec.parameters));
    return (path, stretch) => {
      if (stretch.isShortened) return oneStep(path, stretch);
      if (path.steps < STARTING_STEPS)
        return oneStep(path, { ...stretch, to: Math.min(stretch.to, STARTING_STEPS) });
      return multistep(path, stretch);
    };
  };
}
