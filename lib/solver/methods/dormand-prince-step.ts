import { Block } from '../../codegen/block';
import type { System } from '../../codegen/system';
import type { BendSource } from '../bend';
import { addStages, varyingIncrement, type Stages } from './stages';
import { DORMAND_PRINCE, DORMAND_PRINCE_ERROR, DORMAND_PRINCE_QUARTIC } from './tableaux';

export const LAST_STAGE = DORMAND_PRINCE.c.length - 1;

/** One trial step as source. It reads x, xNext, h, y0… and the slopes f0… there. */
export interface TrialStep extends Stages {
  source: string;
  /** The names of the new values, and of the slopes there. */
  z: string[];
  newSlopes: string[];
  /** The code of each variable's error estimate. */
  errors: string[];
  /** The code of each variable's bend. It reads rise0…, the change over the step. */
  bends: BendSource[];
}

/** The values of the stages from `named` on can be read afterwards. */
export function dormandPrinceStep(system: System, named = LAST_STAGE): TrialStep {
  const block = new Block();
  const { k, valueAt } = addStages(block, system, DORMAND_PRINCE, varyingIncrement, named);
  const values = system.map((i) =>
    DORMAND_PRINCE.c.map((_, stage) => (stage >= named ? valueAt(stage, i) : '')),
  );
  return {
    source: block.source,
    k,
    valueAt: (stage, i) => values[i][stage],
    z: values.map((stages) => stages[LAST_STAGE]),
    newSlopes: k.map((slopes) => slopes[LAST_STAGE]),
    errors: k.map((slopes) => varyingIncrement(DORMAND_PRINCE_ERROR, slopes)),
    bends: k.map((slopes, i) => [
      `h * f${i} - rise${i}`,
      `rise${i} - h * ${slopes[LAST_STAGE]}`,
      varyingIncrement(DORMAND_PRINCE_QUARTIC, slopes),
    ]),
  };
}
