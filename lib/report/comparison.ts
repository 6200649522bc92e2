import type { Check } from '../analysis/check';
import { accuraciesOf, type Accuracy, type Measured } from '../analysis/compare';
import type { Run } from '../analysis/run';
import { formatApart, formatNumber, formatPadded } from '../format';
import type { Translate } from '../i18n/translate';
import type { Study } from '../plot/scenes/study';
import { runName } from '../plot/scenes/words';
import { roundedUp } from '../problem/prepare';
import { digitsThatHold } from './answer';
import { ERROR_DIGITS, SEPARATOR, statusOf } from './describe';

export interface ComparisonRow {
  name: string;
  end: string;
  accuracy: string;
}

function errorText({ value, doubt }: Measured, isBound: boolean): string {
  if (value === 0) return '0';
  const digits = isBound ? 0 : Math.min(ERROR_DIGITS, digitsThatHold(value, doubt));
  return digits > 0 ? formatPadded(value, digits) : `≤ ${formatNumber(roundedUp(value + doubt))}`;
}

function accuracyText(
  run: Run,
  check: Check | null,
  { error, isBound, order }: Accuracy,
  t: Translate,
): string {
  if (run.status !== 'done') return statusOf(run, t);
  const size = error ? errorText(error, isBound) : check ? '—' : '…';
  const words = t(run.model.variables.length > 1 ? 'compare.largestError' : 'compare.error', { error: size });
  const decimals = order ? [2, 1].find((places) => 2 * order.doubt <= 10 ** -places) : undefined;
  return order && decimals
    ? words + SEPARATOR + t('compare.order', { order: order.value.toFixed(decimals) })
    : words;
}

/** Each run's end value of one variable, with its error and observed order in the digits that hold. */
export function comparisonOf(
  { model, runs, checks }: Study,
  variable: number,
  digits: number,
  t: Translate,
): ComparisonRow[] {
  return accuraciesOf(runs, checks).map((accuracy, k) => {
    const { spec, status, points, stepsTaken } = runs[k];
    const value =
      status === 'done'
        ? `= ${formatNumber(points.y[variable][stepsTaken], digits)}`
        : t('answer.notReached');
    return {
      name: runName(spec, t),
      end: `${model.variables[variable]}(${formatApart(spec.xEnd, spec.x0)}) ${value}`,
      accuracy: accuracyText(runs[k], checks[k], accuracy, t),
    };
  });
}
