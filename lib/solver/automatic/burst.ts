import { assignSize, literal } from '../../codegen/block';
import type { System } from '../../codegen/system';
import { BEND_PLACES, storeBend, type BendSource } from '../bend';
import { openingSource, type Trajectory } from '../trajectory';

// Generated code takes a short burst of smooth steps. Everything else is decided between bursts, in ordinary code.

/** What a burst is told, and what it leaves for the next. */
export interface Control {
  xEnd: number;
  tolerance: number;
  /** The error that each variable may make in a step, whatever its size. */
  floors: Float64Array;
  /** The size of the next step, and its bounds. */
  asked: number;
  shortest: number;
  longest: number;
  /** The last step's size times the fastest rate of decay. */
  stiffness: number;
}

/** `rejected`: two trials in a row failed. `stalled`: the step is too short. `undefined`: so are the slopes at the start. */
export type BurstEnd = 'budget' | 'arrived' | 'rejected' | 'stalled' | 'undefined';

export type Burst = (path: Trajectory, control: Control, trials: number) => BurstEnd;

/** A method's part of a burst. */
export interface BurstSource {
  /** Runs once, with x, y0… and the slopes f0… known. */
  opening: string;
  /** Reads x, xNext, h, y0… and f0… */
  trial: string;
  /** The names of the new values. */
  z: string[];
  /** Writes `norm`, the sum of the squared errors, from `scaled`. It may read rise0…, the change over the step. */
  norm: (scaled: (i: number, error: string) => string) => string;
  bends: BendSource[];
  /** Runs once x and y0… have moved on, and writes f0… */
  advance: string;
  /** Runs once, after an accepted trial. */
  closing: string;
  greatestFactor: number;
}

const SAFETY = 0.8;
const LEAST_FACTOR = 0.1;
/** A value that is crossing 0 is measured against its change over this many steps. */
const STEPS_OF_CHANGE = 4;

const CHOOSE_STEP = `
  if (asked > longest) asked = longest;
  if (asked * 1.01 >= direction * (xEnd - x)) {
    asked = direction * (xEnd - x);
    xNext = xEnd;
  } else if (asked < shortest || (xNext = x + direction * asked) === x) {
    end = 'stalled';
    break;
  }
  var h = xNext - x;`;

/** Writes rise and scale, the error allowed in variable i. There is no absolute tolerance, only its floor. */
function errorScale(i: number, z: string): string {
  return `var rise${i}, scale${i};
    ${assignSize('size', z)} ${assignSize('change', `rise${i} = ${z} - y${i}`)}
    scale${i} = tolerance * (size + ${STEPS_OF_CHANGE} * change) + floor${i};`;
}

export function burstSource(system: System, method: BurstSource): string {
  const { z, greatestFactor } = method;
  const firstSlopes = system.assignSlopes(
    (i) => `var f${i}`,
    'x',
    (i) => `y${i}`,
  );
  return `${openingSource(system.size)}
    var x = xs[n], xNext, xEnd = control.xEnd, direction = xEnd > x ? 1 : -1, tolerance = control.tolerance;
    var asked = control.asked, shortest = control.shortest, longest = control.longest;
    var end = 'budget', greatest = ${greatestFactor}, norm;
    ${system.each((i) => `var bends${i} = path.bends[${i}], floor${i} = control.floors[${i}];`)}
    ${firstSlopes}
    if (${system.map((i) => `0 * f${i}`).join(' + ')} !== 0) return 'undefined';
    ${method.opening}
    while (--trials >= 0) {
      ${CHOOSE_STEP}
      ${method.trial}
      ${system.each((i) => errorScale(i, z[i]))}
      ${method.norm((i, error) => `(error = (${error}) / scale${i}) * error`)}
      var error, factor = ${SAFETY} * pow(norm, ${literal(-1 / 10)});
      if (norm <= 1 && ${z.map((value) => `0 * ${value}`).join(' + ')} === 0) {
        ${BEND_PLACES}
        ${system.each((i) => `${storeBend(`bends${i}`, method.bends[i])}`)}
        xs[++n] = x = xNext;
        ${system.each((i) => `ys${i}[n] = y${i} = ${z[i]};`)}
        if (x === xEnd) {
          end = 'arrived';
          break;
        }
        ${method.advance}
        asked *= factor > greatest ? greatest : factor;
        greatest = ${greatestFactor};
      } else {
        path.rejected++;
        asked *= factor > ${LEAST_FACTOR} && factor < 1 ? factor : ${LEAST_FACTOR};
        if (greatest === 1) {
          end = 'rejected';
          break;
        }
        greatest = 1;
      }
    }
    if (n > path.steps && greatest > 1) {
      ${method.closing}
    }
    path.steps = n;
    control.asked = asked;
    return end;`;
}
