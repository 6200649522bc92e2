import type { Check } from '../analysis/check';
import type { Run } from '../analysis/run';
import { formatApart, formatNumber, formatPadded } from '../format';
import type { Translate } from '../i18n/translate';
import { roundedUp } from '../problem/prepare';
import { failsToStart } from '../solver/verdict';

/** A variable at x end, as `name` and then `rest`. Only the name may be shortened. */
export interface Answer {
  name: string;
  rest: string;
}

const MOST_DIGITS = 6;
/** With fewer right digits than this, a method's own value says more, beside its error. */
const ENOUGH_DIGITS = 5;
/** Automatic's estimate of its own error falls short now and then, so a sixth digit needs this much room. */
const OWN_ERROR_MARGIN = 2;

/** How many of a value's leading digits are within a unit of the truth's, once rounded. */
export function digitsThatHold(value: number, error: number): number {
  if (error === 0) return MOST_DIGITS;
  const digits = Math.floor(Math.log10(Math.abs(value))) + 1 - Math.ceil(Math.log10(2 * error));
  return digits > 0 ? Math.min(digits, MOST_DIGITS) : 0;
}

function valueText(value: number, error: number, isOwn: boolean): string {
  const sure = digitsThatHold(value, (isOwn ? OWN_ERROR_MARGIN : 1) * error);
  const digits = Math.max(sure, Math.min(digitsThatHold(value, error), ENOUGH_DIGITS));
  if (digits === MOST_DIGITS) return formatNumber(value, digits);
  if (digits >= (isOwn ? 1 : ENOUGH_DIGITS)) return formatPadded(value, digits);
  const shown = isOwn
    ? formatNumber(Math.abs(value) > error ? value : 0, 1)
    : formatNumber(value, MOST_DIGITS);
  return `${shown} ± ${formatNumber(roundedUp(error + Math.abs(Number(shown) - value)))}`;
}

/** No digit is given before the check, nor where it does not know the truth. */
export function answersOf(run: Run, check: Check | null, t: Translate): Answer[] {
  const { model, spec, points, status, stepsTaken } = run;
  const place = `(${formatApart(spec.xEnd, spec.x0)})`;
  const withoutValue = (words: string): Answer[] => [{ name: model.variables[0], rest: `${place} ${words}` }];
  if (status === 'cancelled') return withoutValue(t('answer.notReached'));
  if (!check) return withoutValue('= …');
  if (check.ending && failsToStart(check.ending, spec)) return withoutValue(t('answer.unknown'));
  if (check.ending && check.ending.cause !== 'chatter') return withoutValue(t('answer.none'));
  if (status === 'stopped') return withoutValue(t('answer.notReached'));
  const { endErrors } = check;
  if (!endErrors?.every(Number.isFinite)) return withoutValue(t('answer.unknown'));
  return model.variables.map((name, i) => ({
    name,
    rest: `${place} = ${valueText(points.y[i][stepsTaken], endErrors[i], run.selfCheck !== null)}`,
  }));
}
