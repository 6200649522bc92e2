import { quantitiesOf } from '../analysis/reading';
import type { Study } from '../plot/scenes/study';

/** A column after x. */
export interface Column {
  name: string;
  /** The index of its run; null for an exact value, which all runs share. */
  run: number | null;
  /** Which of the model's quantities it is of. */
  index: number;
  isError: boolean;
}

/** The variables, the formulas, then exact_1, error_1, …, with each quantity's runs side by side. */
export function columnsOf({ model, runs }: Study): Column[] {
  const ofEachRun = (name: string, index: number, isError: boolean): Column[] =>
    runs.map((_, run) => ({ name, run, index, isError }));
  return [
    ...quantitiesOf(model).flatMap((name, i) => ofEachRun(name, i, false)),
    ...(runs[0].exactTrees ?? []).flatMap((_, i) => [
      { name: `exact_${i + 1}`, run: null, index: i, isError: false },
      ...ofEachRun(`error_${i + 1}`, i, true),
    ]),
  ];
}
