import { perSystem, type System } from '../../codegen/system';
import { dormandPrinceStep, LAST_STAGE, type TrialStep } from '../methods/dormand-prince-step';
import { burstSource, type Burst } from './burst';

/**
 * The last two stages share their x, so their slopes differ by about the Jacobian times the difference of their values,
 * in which the fastest mode is the largest. It writes h·|λ|, or 0 if that mode grows.
 */
function stiffness(system: System, { k, valueAt }: TrialStep): string {
  const add = (i: number): string => `
    moved = (${valueAt(LAST_STAGE, i)} - ${valueAt(LAST_STAGE - 1, i)}) / scale${i};
    turned = h * (${k[i][LAST_STAGE]} - ${k[i][LAST_STAGE - 1]}) / scale${i};
    sumMoved += moved * moved; sumTurned += turned * turned; growth += moved * turned;`;
  return `var moved, turned, sumMoved = 0, sumTurned = 0, growth = 0;
    ${system.each(add)}
    control.stiffness = growth < 0 ? sqrt(sumTurned / sumMoved) : 0;`;
}

export const explicitBurstOf = perSystem((system) => {
  const step = dormandPrinceStep(system, LAST_STAGE - 1);
  return system.compile<Burst>(
    'path, control, trials',
    burstSource(system, {
      opening: '',
      trial: step.source,
      z: step.z,
      norm: (scaled) => `norm = ${system.map((i) => scaled(i, step.errors[i])).join(' + ')};`,
      bends: step.bends,
      advance: system.each((i) => `f${i} = ${step.newSlopes[i]};`),
      closing: stiffness(system, step),
      greatestFactor: 10,
    }),
  );
});
