import { assignSize, finiteness, larger, literal } from '../../codegen/block';
import { perSystem, type System } from '../../codegen/system';
import { BEND_PLACES, storeBend } from '../bend';
import type { RunSpec } from '../spec';
import type { Stepper } from '../stepping';
import { openingSource, reserve, type Trajectory } from '../trajectory';
import { dormandPrinceStep, type TrialStep } from './dormand-prince-step';
import { PULSE_CHECK_OPENING, pulseCheck } from './pulse-check';

const SAFETY = 0.9;
const LEAST_FACTOR = 0.2;
const GREATEST_FACTOR = 5;

interface Control {
  /** The size of the next step before rounding in x; scaling the rounded one can reject for ever. */
  asked: number;
  /** The square of the last trial's error norm. */
  norm: number;
  marksPassed: number;
}

type LoopEnd = 'budget' | 'arrived' | 'tooSmall' | 'undefinedSlope';
type Loop = (path: Trajectory, spec: RunSpec, control: Control, trials: number) => LoopEnd;

/** Reads `asked`, and writes xNext and h: the step, cut to land on x end. It leaves the loop if the step is too small. */
const CHOOSE_STEP = `
  if (asked >= direction * (xEnd - x)) {
    asked = direction * (xEnd - x);
    xNext = xEnd;
  } else if ((xNext = x + direction * asked) === x || asked < hMin) {
    end = 'tooSmall';
    break;
  }
  var h = xNext - x;`;

/** Reads oldSize0…, and writes newSize0…, scale0… and `norm`, the mean of (error/scale)², or NaN after an undefined stage. */
function errorNorm(system: System, { k, z, errors }: TrialStep): string {
  const scaledError = (i: number): string => `
    ${assignSize(`newSize${i}`, z[i])}
    var scale${i}, e${i} = ${errors[i]} / (scale${i} = atol + rtol * ${larger(`oldSize${i}`, `newSize${i}`)});`;
  // The estimate gives the second stage no weight, and an infinite z only enlarges its scale.
  const unseen = [...z, ...k.map((slopes) => slopes[1]), ...k.map((slopes) => slopes[slopes.length - 1])];
  return `${system.each(scaledError)}
    norm = (${system.map((i) => `e${i} * e${i}`).join(' + ')}) / ${system.size} + ${finiteness(unseen)};`;
}

/** Reads `norm`, and scales `asked` by 0.9·norm^(−1/5), kept between a fifth and five. */
const ADAPT_STEP = `
  var factor = ${SAFETY} * pow(norm, ${literal(-1 / 10)});
  asked *= factor > ${GREATEST_FACTOR} ? ${GREATEST_FACTOR} : factor > ${LEAST_FACTOR} ? factor : ${LEAST_FACTOR};`;

/** Writes the step's rise0… and bend. A step that fails the pulse check afterwards is simply written over. */
function keepBends(system: System, { z, bends }: TrialStep): string {
  const keep = (i: number): string => {
    const [start, end, quartic] = bends[i];
    return `var rise${i} = ${z[i]} - y${i}, start${i}, end${i}, quartic${i};
      ${storeBend(`bends${i}`, [`start${i} = ${start}`, `end${i} = ${end}`, `quartic${i} = ${quartic}`])}`;
  };
  return BEND_PLACES + system.each(keep);
}

/** Moves on to the step's end. Its last stage is the next step's first. */
function accept(system: System, { z, newSlopes }: TrialStep): string {
  return `xs[++n] = x = xNext;
    ${system.each((i) => `ys${i}[n] = y${i} = ${z[i]}; f${i} = ${newSlopes[i]}; oldSize${i} = newSize${i};`)}`;
}

const loopOf = perSystem((system) => {
  const step = dormandPrinceStep(system);
  const firstSlopes = system.assignSlopes(
    (i) => `var f${i}`,
    'x',
    (i) => `y${i}`,
  );
  // The least positive atol makes 0/0 count as 0.
  return system.compile<Loop>(
    'path, spec, control, trials',
    `${openingSource(system.size)}
    var x = xs[n], xNext, xEnd = spec.xEnd, direction = xEnd > x ? 1 : -1, end = 'budget';
    var rtol = spec.rtol, atol = spec.atol || ${Number.MIN_VALUE}, hMin = spec.hMin;
    var asked = control.asked, norm = control.norm;
    ${PULSE_CHECK_OPENING}
    ${system.each((i) => `var bends${i} = path.bends[${i}]; ${assignSize(`oldSize${i}`, `y${i}`)}`)}
    ${firstSlopes}
    if (${finiteness(system.map((i) => `f${i}`))} !== 0) return 'undefinedSlope';
    while (--trials >= 0) {
      ${CHOOSE_STEP}
      ${step.source}
      ${errorNorm(system, step)}
      if (norm <= 1) {
        ${keepBends(system, step)}
        ${pulseCheck(system)}
      }
      ${ADAPT_STEP}
      if (norm <= 1) {
        ${accept(system, step)}
        if (x === xEnd) {
          end = 'arrived';
          break;
        }
      } else {
        path.rejected++;
      }
    }
    path.steps = n;
    control.asked = asked;
    control.norm = norm;
    control.marksPassed = marksPassed;
    return end;`,
  );
});

export function dormandPrinceStepper(system: System, spec: RunSpec): Stepper {
  const { maxPoints } = spec;
  const loop = loopOf(system)(spec.parameters);
  const control: Control = { asked: Math.max(spec.h, spec.hMin), norm: 0, marksPassed: 0 };
  return {
    lastStep: () => control.asked / LEAST_FACTOR,
    advance(path, budget) {
      const trials = Math.min(budget, maxPoints - path.steps);
      reserve(path, trials, maxPoints);
      const end = loop(path, spec, control, trials);
      if (end === 'arrived') return 'done';
      if (end === 'undefinedSlope') return 'divergence';
      if (end === 'tooSmall') return Number.isNaN(control.norm) ? 'divergence' : 'stepTooSmall';
      return path.steps >= maxPoints ? 'maxPoints' : null;
    },
  };
}
