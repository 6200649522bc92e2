import { accuraciesOf } from '../analysis/compare';
import { formatApart, formatNumber } from '../format';
import type { Translate } from '../i18n/translate';
import type { Study } from '../plot/scenes/study';
import { runName } from '../plot/scenes/words';
import { errorText, SEPARATOR } from './describe';

export interface ComparisonRow {
  name: string;
  end: string;
  accuracy: string;
}

/** Each run's end value of one variable, with its error and observed order. */
export function comparisonOf(
  { model, runs, checks }: Study,
  variable: number,
  digits: number,
  t: Translate,
): ComparisonRow[] {
  return accuraciesOf(runs, checks).map(({ error, isNoise, order }, k) => {
    const { spec, status, points, stepsTaken } = runs[k];
    const value =
      status === 'done'
        ? `= ${formatNumber(points.y[variable][stepsTaken], digits)}`
        : t('answer.notReached');
    const isAwaited = error === null && !checks[k] && status === 'done';
    const size = isAwaited ? '…' : `${isNoise && error ? '≤ ' : ''}${errorText(error)}`;
    return {
      name: runName(spec, t),
      end: `${model.variables[variable]}(${formatApart(spec.xEnd, spec.x0)}) ${value}`,
      accuracy: [
        t('compare.error', { error: size }),
        ...(order === null ? [] : [t('compare.order', { order: order.toFixed(2) })]),
      ].join(SEPARATOR),
    };
  });
}
