import type { Prepared } from '../problem/prepare';
import { BEND_SIZE, bendAt, bendSlopeAt } from './extension';
import type { System } from './system';

const MARKS = 512;
const DEFECT_LIMIT = 100;

/** For each variable, a step is described by its bend, its old value, its rise and its error scale. */
export const STEP_SIZE = BEND_SIZE + 3;

/**
 * The error test only samples a step's stages, so a long step can pass over a narrow pulse. At evenly
 * spread marks this holds the step's continuous extension against the equations.
 */
export interface PulseCheck {
  /** The first mark that no accepted step has passed. */
  nextMark: number;
  /** The step under test, written by the loop. */
  step: Float64Array;
  passes: (x: number, xNext: number) => boolean;
}

export function createPulseCheck(system: System, { x0, xEnd }: Prepared): PulseCheck {
  const { size } = system;
  const slopes = system.compileSlopes();
  const step = new Float64Array(size * STEP_SIZE);
  const u = new Float64Array(size);
  const f = new Float64Array(size);
  const spacing = (xEnd - x0) / MARKS;
  const markAt = (index: number): number => x0 + (index + 1 / 2) * spacing;
  let marksPassed = 0;

  function isDefective(mark: number, theta: number, h: number): boolean {
    for (let i = 0, at = 0; i < size; i++, at += STEP_SIZE) {
      u[i] = step[at + BEND_SIZE] + theta * step[at + BEND_SIZE + 1] + bendAt(step, at, theta);
    }
    slopes(mark, u, f);
    let sum = 0;
    for (let i = 0, at = 0; i < size; i++, at += STEP_SIZE) {
      const slope = f[i];
      if (slope * 0 !== 0) return false;
      const defect =
        (step[at + BEND_SIZE + 1] + bendSlopeAt(step, at, theta) - h * slope) / step[at + BEND_SIZE + 2];
      sum += defect * defect;
    }
    return sum > size * DEFECT_LIMIT * DEFECT_LIMIT;
  }

  const check: PulseCheck = {
    nextMark: markAt(0),
    step,
    passes(x, xNext) {
      const h = xNext - x;
      let index = marksPassed;
      for (; index < MARKS; index++) {
        const mark = markAt(index);
        const theta = (mark - x) / h;
        if (theta >= 1) break;
        if (theta > 0 && isDefective(mark, theta, h)) return false;
      }
      marksPassed = index;
      check.nextMark = markAt(index);
      return true;
    },
  };
  return check;
}
