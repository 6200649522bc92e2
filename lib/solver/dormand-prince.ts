import { absolute, Block, literal } from '../expression/block';
import type { Prepared } from '../problem/prepare';
import { BEND_SIZE, storeBend } from './extension';
import { createPulseCheck, STEP_SIZE, type PulseCheck } from './pulse-check';
import { addStages, varyingIncrement } from './stages';
import type { System } from './system';
import { DORMAND_PRINCE, DORMAND_PRINCE_ERROR } from './tableaux';
import { resize, type Stepper, type Trajectory } from './trajectory';

const SAFETY = 0.9;
export const LEAST_FACTOR = 0.2;
const GREATEST_FACTOR = 5;

type LoopEnd = 'budget' | 'arrived' | 'tooSmall' | 'undefinedSlope';
type AdaptiveLoop = (run: Trajectory, trials: number, pulse: PulseCheck) => LoopEnd;

/** Zero if every name is finite, NaN otherwise. */
function finiteness(names: readonly string[]): string {
  return ['0', ...names].join(' * ');
}

function compileAdaptiveLoop(system: System, { x0, xEnd, rtol, atol, hMin }: Prepared): AdaptiveLoop {
  const [ahead, beyond, remaining] =
    xEnd > x0 ? ['+', '>', `${literal(xEnd)} - x`] : ['-', '<', `x - ${literal(xEnd)}`];
  const trial = new Block();
  const k = addStages(trial, system, DORMAND_PRINCE, varyingIncrement);
  const z = system.map((i) => trial.hold(`y${i} + ${varyingIncrement(DORMAND_PRINCE.b, k[i])}`));
  const newSlope = k.map((slopes) => slopes[slopes.length - 1]);
  // The least positive atol makes 0/0 count as 0.
  const scale = (i: number): string =>
    `(${literal(atol || Number.MIN_VALUE)} + ${literal(rtol)} * (oldSize${i} > newSize${i} ? oldSize${i} : newSize${i}))`;
  const describeStep = (i: number): string => `
    ${storeBend('step', `${i * STEP_SIZE}`, k[i], `${z[i]} - y${i}`)}
    step[${i * STEP_SIZE + BEND_SIZE}] = y${i};
    step[${i * STEP_SIZE + BEND_SIZE + 1}] = ${z[i]} - y${i};
    step[${i * STEP_SIZE + BEND_SIZE + 2}] = ${scale(i)};`;

  // `asked` is the step's size before rounding in x; scaling the rounded one can reject for ever.
  // `norm` is the square of the error norm. The second stage has no weight in z, so it is checked by itself.
  return system.compileLoop(
    'trials, pulse',
    `var x = xs[n], xNext, asked = run.h, norm = run.norm, mark = pulse.nextMark, step = pulse.step, end = 'budget';
    ${system.assignSlopes(
      (i) => `var f${i}`,
      'x',
      (i) => `y${i}`,
    )}
    if (${finiteness(system.map((i) => `f${i}`))} !== 0) return 'undefinedSlope';
    ${system.each((i) => `var oldSize${i} = ${absolute(`y${i}`)};`)}
    while (--trials >= 0) {
      if (asked >= ${remaining}) {
        asked = ${remaining};
        xNext = ${literal(xEnd)};
      } else if ((xNext = x ${ahead} asked) === x || asked < ${literal(hMin)}) {
        end = 'tooSmall';
        break;
      }
      var h = xNext - x;
      ${trial.source}
      ${system.each((i) => `var newSize${i} = ${absolute(z[i])}, e${i} = ${varyingIncrement(DORMAND_PRINCE_ERROR, k[i])} / ${scale(i)};`)}
      norm = (${system.map((i) => `e${i} * e${i}`).join(' + ')}) / ${system.size} +
        ${finiteness([...z, ...newSlope, ...k.map((slopes) => slopes[1])])};
      if (xNext ${beyond} mark && norm <= 1) {
        ${system.each(describeStep)}
        if (!pulse.passes(x, xNext)) norm = Infinity;
        mark = pulse.nextMark;
      }
      var factor = ${SAFETY} * pow(norm, ${literal(-1 / 10)});
      asked *= factor > ${GREATEST_FACTOR} ? ${GREATEST_FACTOR} : factor > ${LEAST_FACTOR} ? factor : ${LEAST_FACTOR};
      if (norm <= 1) {
        xs[++n] = x = xNext;
        ${system.each((i) => `ys${i}[n] = y${i} = ${z[i]}; f${i} = ${newSlope[i]}; oldSize${i} = newSize${i};`)}
        if (x === ${literal(xEnd)}) {
          end = 'arrived';
          break;
        }
      } else {
        run.rejected++;
      }
    }
    run.steps = n;
    run.h = asked;
    run.norm = norm;
    return end;`,
  );
}

export function dormandPrinceStepper(problem: Prepared, system: System): Stepper {
  const { maxPoints } = problem;
  const loop = compileAdaptiveLoop(system, problem);
  const pulse = createPulseCheck(system, problem);
  return {
    advance(run, budget) {
      const trials = Math.min(budget, maxPoints - run.steps);
      const rows = run.steps + trials + 1;
      if (rows > run.x.length) resize(run, Math.min(2 * rows, maxPoints + 1));

      const end = loop(run, trials, pulse);
      if (end === 'arrived') return 'done';
      if (end === 'undefinedSlope') return 'divergence';
      if (end === 'tooSmall') return Number.isNaN(run.norm) ? 'divergence' : 'stepTooSmall';
      return run.steps >= maxPoints ? 'maxPoints' : null;
    },
  };
}
