import { formatNumber } from '../format';
import type { ParseError } from '../problem/input';
import { prepare, roundedUp } from '../problem/prepare';
import type { Values } from '../problem/rewrite-values';
import { METHODS } from '../solver/method-table';
import type { RunSpec } from '../solver/spec';
import { finestStep, isWithinLimit, MOST_RUNS, withStepsHalved } from './compare';
import { textOf, type Plan } from './plan';

/** A number that can be varied. */
export interface Knob {
  kind: 'constant' | 'initial' | 'step';
  name: string;
  label: string;
  value: number;
}

export interface Range {
  low: number;
  high: number;
}

export type Refusal = Pick<ParseError, 'messageKey' | 'params'>;

/** A slider has at least this many round values. */
const LEAST_STOPS = 100;
/** The slider of h reaches this factor either way. */
const STEP_REACH = 10;

export function knobsOf({ problem: { model, spec }, entries }: Plan): Knob[] {
  const start = formatNumber(spec.x0, 3);
  const knobs: Knob[] = [
    ...model.constantsAsTyped.map((i): Knob => {
      const { name } = model.constants[i];
      return { kind: 'constant', name, label: name, value: spec.parameters[i] };
    }),
    ...model.variables.map((name, i): Knob => ({
      kind: 'initial',
      name,
      label: `${name}(${start})`,
      value: spec.y0[i],
    })),
  ];
  const hasStep = entries.some(({ method }) => METHODS[method].control === 'step');
  return hasStep ? [...knobs, { kind: 'step', name: 'h', label: 'h', value: spec.h }] : knobs;
}

export function valuesWith({ named, h }: Values, { kind, name }: Knob, value: number): Values {
  return kind === 'step' ? { named, h: value } : { named: new Map(named).set(name, value), h };
}

/**
 * The plan with other values. They go through the text, so that whatever was written in terms of a constant follows
 * it, and so that the text that is written back gives this very run. The Model stays, and nothing is compiled again.
 */
export function varied(plan: Plan, values: Values, isDraft: boolean): Plan | Refusal {
  const { model, spec: first, exact } = plan.origin.problem;
  const { prepared, errors } = prepare(textOf({ ...plan, values }), first);
  if (!prepared) return errors[0];
  const { x0, xEnd, y0, parameters, h, atol, method } = prepared.spec;
  const { control } = METHODS[method];
  const names = prepared.model.constants.map(({ name }) => name);
  const spec: RunSpec = {
    ...first,
    ...{ x0, xEnd, y0 },
    parameters: model.constants.map(({ name }) => parameters[names.indexOf(name)]),
    h: control === 'step' ? h : (values.h ?? first.h),
    atol: control === 'tolerances' ? atol : first.atol,
  };
  // An exact solution was worked out for the initial values that were typed.
  const keepsStart = model.variables.every(
    (name, i) => (values.named.get(name) ?? first.y0[i]) === first.y0[i],
  );
  const next = { ...plan, values, problem: { model, spec, exact: keepsStart ? exact : null }, isDraft };
  if (isWithinLimit(next)) return next;
  if (!(spec.h > 0)) return { messageKey: 'error.stepNotPositive', params: {} };
  return {
    messageKey: 'error.tooManySteps',
    params: { limit: spec.maxPoints, cure: roundedUp(finestStep(next)) },
  };
}

/** What h ÷ 2 does: it adds runs while there is room, and then takes all a halving further. Null at the point limit. */
export function withFinerSteps(plan: Plan): Plan | null {
  if (plan.entries.length < MOST_RUNS) return withStepsHalved(plan);
  const next = varied(plan, { ...plan.values, h: plan.problem.spec.h / 2 }, false);
  return 'messageKey' in next ? null : next;
}

/** The next of 1, 2, 5, 10, 20, … */
function nextRound(size: number): number {
  const exponent = Math.floor(Math.log10(size));
  const rounds = [1, 2, 5, 10].map((multiple) => Number(`${multiple}e${exponent}`));
  return Math.min(rounds.find((round) => round >= size) ?? size, Number.MAX_VALUE);
}

/** From 0 to about twice the value. A value of 0 gets both signs, as far as its variable's `column` goes, or 1. */
export function rangeFor({ kind, value }: Knob, plan: Plan, column?: Float64Array): Range {
  const { x0, xEnd } = plan.problem.spec;
  if (kind === 'step') {
    const low = Math.min(value, nextRound(Math.max(value / STEP_REACH, finestStep(plan))));
    return { low, high: Math.max(value, Math.min(nextRound(value * STEP_REACH), Math.abs(xEnd - x0))) };
  }
  const size = column?.reduce((most, each) => Math.max(most, Math.abs(each)), 0);
  const reach = nextRound(Math.min(2 * Math.abs(value), Number.MAX_VALUE) || size || 1);
  return { low: value > 0 ? 0 : -reach, high: value < 0 ? 0 : reach };
}

/** A range of one sign over more than a decade is spread by its logarithm. */
const isWide = ({ low, high }: Range): boolean =>
  low > 0 ? high / low > STEP_REACH : high < 0 && low / high > STEP_REACH;

/** Where a value lies on its slider, from 0 to 1. */
export function shareOf(range: Range, value: number): number {
  const { low, high } = range;
  return isWide(range)
    ? Math.log(value / low) / Math.log(high / low)
    : (value / 2 - low / 2) / (high / 2 - low / 2);
}

/** The round value at a place on a slider. */
export function valueOn(range: Range, share: number): number {
  const { low, high } = range;
  if (share <= 0 || share >= 1) return share <= 0 ? low : high;
  const exact = isWide(range) ? low * (high / low) ** share : low * (1 - share) + high * share;
  const stop = isWide(range) ? Math.abs(exact) / STEP_REACH : high / LEAST_STOPS - low / LEAST_STOPS;
  const exponent = Math.floor(Math.log10(stop));
  return Math.min(high, Math.max(low, Number(`${Math.round(exact / 10 ** exponent)}e${exponent}`)));
}
