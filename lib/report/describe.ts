import type { Run } from '../analysis/run';
import { formatApart, formatNumber } from '../format';
import type { Translate } from '../i18n/translate';
import { METHODS } from '../solver/method-table';
import type { RunSpec } from '../solver/spec';
import { summaryOf, type RunSummary } from './previous';

const ERROR_DIGITS = 3;
const END_DIGITS = 8;
const END_VALUES_SHOWN = 3;
const SEPARATOR = ' · ';

export interface RunDescription {
  status: string;
  /** What a stop means and what to try next. */
  advice: string | null;
  method: string;
  errors: { id: string; label: string; value: string }[];
  notes: string[];
}

const errorText = (error: number | null): string => formatNumber(error ?? NaN, ERROR_DIGITS) || '—';

function settingsOf({ method, h, rtol, atol }: RunSpec, t: Translate): string {
  const tolerances = { rtol: formatNumber(rtol), atol: formatNumber(atol) };
  const { control } = METHODS[method];
  if (control === 'none') return t(`method.${method}`);
  const step =
    control === 'tolerances'
      ? t('results.tolerances', tolerances)
      : t('results.step', { h: formatNumber(h) });
  return t(`method.${method}`) + SEPARATOR + step;
}

/** With enough digits that the stop does not read as either end of the interval. */
function stopText(stopX: number, { x0, xEnd }: RunSpec): string {
  return formatApart(stopX, Math.abs(stopX - x0) < Math.abs(stopX - xEnd) ? x0 : xEnd);
}

function previousLine(
  { model, spec, exactTrees, stopX, maxError, endError }: RunSummary,
  t: Translate,
): string {
  const parts = [t('results.previous', { settings: settingsOf(spec, t) })];
  if (stopX !== null)
    parts.push(t('results.previousStopped', { letter: model.independent, x: stopText(stopX, spec) }));
  if (exactTrees)
    parts.push(t('results.previousErrors', { max: errorText(maxError), end: errorText(endError) }));
  return parts.join(SEPARATOR);
}

function endValues({ model, spec, lastY }: RunSummary): string {
  const x = formatApart(spec.xEnd, spec.x0);
  return lastY
    .slice(0, END_VALUES_SHOWN)
    .map((y, i) => `${model.variables[i]}(${x})\u00a0=\u00a0${formatNumber(y, END_DIGITS)}`)
    .join(', ');
}

function adviceOf({ status, stopReason, fault, model, spec }: Run, t: Translate): string | null {
  if (fault) return t(`advice.${fault.cause}`, { name: model.variables[fault.variable] });
  if (stopReason && stopReason !== 'divergence')
    return t(`advice.${stopReason}`, { limit: spec.maxPoints, letter: model.independent });
  return status === 'cancelled' ? t('advice.cancelled') : null;
}

/** The words of the Results header. */
export function describeRun(run: Run, previous: RunSummary | null, t: Translate): RunDescription {
  const { spec, stopReason, stopX, stepsTaken: steps, rejectedSteps: rejected } = run;
  const letter = run.model.independent;
  const isAdaptive = METHODS[spec.method].control !== 'step';
  const counts = t(rejected > 0 ? 'results.rejected' : 'results.steps', { steps, rejected });
  const notes: string[] = [];
  if (run.pointsLeftOut > 0) notes.push(t('results.leftOut', { count: run.pointsLeftOut }));
  if (!isAdaptive && run.maxError === null && !stopReason) notes.push(t('results.unchecked'));
  if (previous) {
    // With no exact solution, the end values are what "halve h and compare" compares.
    const showsEnds = !run.exactTrees && stopX === null && previous.stopX === null;
    if (showsEnds) notes.push(endValues(summaryOf(run)));
    notes.push(previousLine(previous, t) + (showsEnds ? SEPARATOR + endValues(previous) : ''));
  }

  const errors = [
    { id: 'max-error', label: t('results.maxError'), value: errorText(run.maxError) },
    {
      id: 'end-error',
      label: t(stopX === null ? 'results.endError' : 'results.lastError'),
      value: errorText(run.endError),
    },
  ];
  return {
    status:
      stopX === null
        ? t('status.done', { letter, x: formatApart(spec.xEnd, spec.x0) })
        : t(`status.${stopReason ?? 'cancelled'}`, { letter, x: stopText(stopX, spec) }),
    advice: adviceOf(run, t),
    // A count stays on the line of its label.
    method: settingsOf(spec, t) + SEPARATOR + counts.replace(/ (?=\d)/g, '\u00a0'),
    errors: run.exact ? errors : [],
    notes,
  };
}
