import type { Check } from '../analysis/check';
import type { Run } from '../analysis/run';
import { formatApart, formatNumber } from '../format';
import type { Translate } from '../i18n/translate';
import { METHODS } from '../solver/method-table';
import type { RunSpec } from '../solver/spec';
import { OFF_SHARE } from '../solver/verdict';
import { answersOf, type Answer } from './answer';
import { placeText, verdictWords } from './verdict';

export const ERROR_DIGITS = 3;
export const SEPARATOR = ' · ';

export interface RunDescription {
  answers: Answer[];
  status: string;
  method: string;
  /** Null until the run is checked. */
  verdict: { isSound: boolean; words: string } | null;
  /** Against the exact solution that was typed. */
  errors: { id: string; label: string; value: string }[];
  notes: string[];
}

const errorText = (error: number | null): string => formatNumber(error ?? NaN, ERROR_DIGITS) || '—';

function settingsOf({ method, h, rtol, atol }: RunSpec, t: Translate): string[] {
  const { control } = METHODS[method];
  if (control === 'step') return [t('results.step', { h: formatNumber(h) })];
  return control === 'none'
    ? []
    : [t('results.tolerances', { rtol: formatNumber(rtol), atol: formatNumber(atol) })];
}

export function statusOf({ model, spec, stopReason, stopX }: Run, t: Translate): string {
  const letter = model.independent;
  return stopX === null
    ? t('status.done', { letter, x: formatApart(spec.xEnd, spec.x0) })
    : t(`status.${stopReason ?? 'cancelled'}`, { letter, x: placeText(stopX, spec) });
}

function soundWords({ selfCheck }: Run, t: Translate): string {
  return selfCheck ? t('sound.own') : t('sound.held', { percent: 100 * OFF_SHARE });
}

function notesOf(
  { model, status, pointsLeftOut, selfCheck }: Run,
  check: Check | null,
  t: Translate,
): string[] {
  const notes = status === 'cancelled' ? [t('results.cancelled')] : [];
  const names = check?.wrongExact.map((i) => model.variables[i]).join(', ');
  if (names) notes.push(t('results.wrongExact', { names }));
  const forksFrom = (check?.truth?.selfCheck ?? selfCheck)?.forksFrom ?? null;
  if (check && forksFrom !== null && check.offCause !== 'forked') notes.push(t('results.manySolutions'));
  if (pointsLeftOut > 0) notes.push(t('results.leftOut', { count: pointsLeftOut }));
  return notes;
}

/** The words of the Results header. */
export function describeRun(run: Run, check: Check | null, t: Translate): RunDescription {
  const { spec, stopX, stepsTaken: steps, rejectedSteps: rejected } = run;
  const counts = t(rejected > 0 ? 'results.rejected' : 'results.steps', { steps, rejected });
  const errors = [
    { id: 'max-error', label: t('results.maxError'), value: errorText(run.maxError) },
    {
      id: 'end-error',
      label: t(stopX === null ? 'results.endError' : 'results.lastError'),
      value: errorText(run.endError),
    },
  ];
  return {
    answers: answersOf(run, check, t),
    status: statusOf(run, t),
    // A count stays on the line of its label.
    method: [t(`method.${spec.method}`), ...settingsOf(spec, t), counts.replace(/ (?=\d)/g, '\u00a0')].join(
      SEPARATOR,
    ),
    verdict: check && {
      isSound: check.isSound,
      words: check.isSound ? soundWords(run, t) : verdictWords(run, check, t),
    },
    errors: run.exact ? errors : [],
    notes: notesOf(run, check, t),
  };
}
