import type { Check } from '../../analysis/check';
import type { Truth } from '../../analysis/truth';
import { opacity, plot } from '../../theme';
import { sheetBetween, sheetOf, type Sheet } from '../curves/sheet';
import type { Style } from './scene';
import type { Study } from './study';

export const TRUE_LOOK: Style = { paint: 'ink', width: plot.hairline };
export const EXACT_LOOK: Style = { paint: 'ink', width: plot.exactDot, dashes: plot.exactDashes };

export const ghostLook = (look: Style): Style => ({ ...look, opacity: opacity.ghost });

/** Compared runs differ in their dashes, and in colour too where that does not tell variables apart. */
export function runLook(look: Style, run: number, variables: number): Style {
  return { ...look, dashes: plot.runDashes[run], ...(variables === 1 && { paint: run }) };
}

/** A run's line in a legend, where it stands for all its variables. */
export function runKeyLook({ model }: Study, run: number): Style {
  return runLook({ paint: 'ink', width: plot.curve }, run, model.variables.length);
}

/** The true solution is shown at first where the run is off. */
export function shownTruth(check: Check | null, isChosen: boolean | null): Truth | null {
  return (isChosen ?? (check?.off && check.offCause !== 'chaos')) ? (check?.truth ?? null) : null;
}

const trusted = new WeakMap<Truth, Sheet>();

/** The true solution, as far as its own verdict trusts it. */
export function trustedSheetOf(truth: Truth): Sheet {
  const { off } = truth.selfCheck.verdict;
  const sheet =
    trusted.get(truth) ?? (off ? sheetBetween(sheetOf(truth), truth.spec.x0, off.from) : sheetOf(truth));
  trusted.set(truth, sheet);
  return sheet;
}
