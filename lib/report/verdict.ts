import type { Check } from '../analysis/check';
import type { Run } from '../analysis/run';
import type { StopCause } from '../analysis/stop-cause';
import { evaluate } from '../expression/evaluate';
import { print } from '../expression/print';
import { fold } from '../expression/tree';
import { formatApart, formatNumber } from '../format';
import type { Translate } from '../i18n/translate';
import type { Fault } from '../solver/fault';
import { METHODS } from '../solver/method-table';
import type { RunSpec } from '../solver/spec';
import { failsToStart, OFF_SHARE, type Ending, type Off, type OffCause } from '../solver/verdict';

const LONGEST_PART = 40;
const MOST_VALUES = 3;
const VALUE_DIGITS = 3;
const OFF_DIGITS = 3;
/** As a share of the way from 0 to the nearer end of an interval that holds it. */
const NEARLY_ZERO = 1e-3;
/** Automatic is offered for a gain of at least this share of the way. */
const SLACK = 0.05;
const WORKED_OUT_NUMBER = /\d+\.\d{12,}/g;

/** With enough digits that a place inside the interval does not read as either of its ends. */
export function placeText(x: number, { x0, xEnd }: RunSpec): string {
  return formatApart(x, Math.abs(x - x0) < Math.abs(x - xEnd) ? x0 : xEnd);
}

/** An error grows by degrees, so its place gets only the digits that resolve a hundredth of the interval. */
function roughPlaceText(x: number, { x0, xEnd }: RunSpec): string {
  if (x0 * xEnd < 0 && Math.abs(x) < NEARLY_ZERO * Math.min(Math.abs(x0), Math.abs(xEnd)))
    return formatNumber(0);
  const extra = Math.max(0, Math.ceil(Math.log10(Math.abs(x / (xEnd - x0)))));
  const whole = Math.min(Math.ceil(Math.log10(Math.abs(x))), 2 * OFF_DIGITS);
  return formatNumber(x, Math.min(Math.max(OFF_DIGITS + extra, whole), 17));
}

/** The part of the equations that failed, with the values that it uses: `sqrt(y) with y = -0.001`. */
function faultText(
  { part, variable, x, y }: Fault,
  { model, spec, points, stepsTaken }: Run,
  t: Translate,
): string {
  if (!part) return model.variables[variable];
  // A part without variables has been worked out, and has lost its text.
  if (part.kind === 'number') return `${model.variables[variable]}'`;
  const values = new Set<string>();
  // A value that is barely past an edge must not read as the edge itself.
  const add = (name: string, value: number, last: number): void => {
    const isNear = formatNumber(value) === formatNumber(last);
    values.add(
      `${name}\u00a0=\u00a0${isNear ? formatApart(value, Number(formatNumber(value))) : formatNumber(value, name === model.independent ? undefined : VALUE_DIGITS)}`,
    );
  };
  fold<void>(part, (node) => {
    if (node.kind === 'x') add(model.independent, x, points.x[stepsTaken]);
    if (node.kind === 'variable')
      add(model.variables[node.index], y[node.index], points.y[node.index][stepsTaken]);
  });
  const printed = print(part, model).replace(WORKED_OUT_NUMBER, (digits) => formatNumber(Number(digits)));
  const quoted = printed.length > LONGEST_PART ? `${printed.slice(0, LONGEST_PART)}…` : printed;
  // Values that only come close to a pole are not the ones at which the part fails.
  if (values.size === 0 || Number.isFinite(evaluate(part, { x, y, parameters: spec.parameters })))
    return quoted;
  return t('cause.partWith', { part: quoted, values: [...values].slice(0, MOST_VALUES).join(', ') });
}

function endingWords(ending: Ending, run: Run, t: Translate): string {
  const { x, cause, variable, fault } = ending;
  const { model, spec } = run;
  const name = model.variables[variable ?? 0];
  const part = fault?.part ? faultText(fault, run, t) : `${name}'`;
  const kind = failsToStart(ending, spec) ? 'noStart' : cause;
  const what = t(`ending.${kind}`, { letter: model.independent, x: placeText(x, spec), name, part });
  if (cause === 'chatter') return `${what} ${t('cure.smooth')}`;
  if (x === spec.x0) return `${what} ${t('cure.otherStart')}`;
  const hasPassed = Math.abs(run.points.x[run.stepsTaken] - spec.x0) > Math.abs(x - spec.x0);
  return `${what} ${t(hasPassed ? 'cure.ignorePast' : 'cure.endEarlier')}`;
}

function offWords({ from, to }: Off, cause: OffCause, isUnstable: boolean, run: Run, t: Translate): string {
  const { model, spec } = run;
  const params = {
    letter: model.independent,
    from: roughPlaceText(from, spec),
    to: roughPlaceText(to, spec),
    percent: 100 * OFF_SHARE,
  };
  if (cause !== 'wrong') return t(`off.${cause}`, params);
  const what = t(to === run.points.x[run.stepsTaken] ? 'off.wrong' : 'off.wrongBetween', params);
  if (isUnstable) return `${what} ${t('cause.unstable', { method: t(`method.${spec.method}`) })}`;
  return `${what} ${t(METHODS[spec.method].control === 'step' ? 'cure.smallerStep' : 'cure.tighten')}`;
}

function stopWords(cause: Exclude<StopCause, 'ending'>, run: Run, { off }: Check, t: Translate): string {
  const { model, spec, fault } = run;
  return t(`cause.${cause}`, {
    part: fault ? faultText(fault, run, t) : model.variables[0],
    method: t(`method.${spec.method}`),
    limit: spec.maxPoints,
    letter: model.independent,
    from: roughPlaceText(off?.from ?? spec.x0, spec),
  });
}

/** One cause and one cure for a run that is not sound. */
export function verdictWords(run: Run, check: Check, t: Translate): string {
  const { stopCause, ending, off, offCause } = check;
  // Automatic cannot be told to use Automatic: why it is lost is in its own verdict.
  const isOwnLoss = stopCause === 'lost' && run.selfCheck !== null;
  if (stopCause && stopCause !== 'ending' && !isOwnLoss) return stopWords(stopCause, run, check, t);
  if (ending) return endingWords(ending, run, t);
  return off && offCause ? offWords(off, offCause, check.isUnstable, run, t) : t('off.imprecise');
}

/** Whether Automatic's own run would be right for longer than this one, or stop where this one ran on. */
export function automaticHelps(
  { spec, stopX }: Run,
  { isSound, truth, off, ending, stopCause }: Check,
): boolean {
  if (isSound || !truth || stopCause === 'overflow') return false;
  const travelled = (x: number | null): number => Math.abs((x ?? spec.xEnd) - spec.x0);
  if (ending && stopCause === 'ending')
    return (
      travelled(stopX) > travelled(ending.x) * (1 + SLACK) ||
      travelled(off?.from ?? stopX) < travelled(ending.x) * (1 - SLACK)
    );
  const ownOff = truth.selfCheck.verdict.off;
  return !ownOff || travelled(ownOff.from) > (1 + SLACK) * travelled(off?.from ?? stopX);
}
