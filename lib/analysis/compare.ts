import { gridOf, smallestStep } from '../solver/grid';
import { METHODS } from '../solver/method-table';
import type { MethodId } from '../solver/spec';
import type { Check } from './check';
import type { Entry, Plan } from './plan';
import type { Run } from './run';

export const MOST_RUNS = 6;

const hasStep = ({ method }: Pick<Entry, 'method'>): boolean => METHODS[method].control === 'step';

/** The least h at which every run of the plan keeps to the point limit. */
export function finestStep({ problem: { spec }, entries }: Plan): number {
  const least = Math.max(Math.abs(spec.xEnd - spec.x0) / spec.maxPoints, smallestStep(spec.x0, spec.xEnd));
  return least * 2 ** Math.max(...entries.map(({ halvings }) => halvings));
}

export function isWithinLimit({ problem: { spec }, entries }: Plan): boolean {
  const { x0, xEnd, maxPoints } = spec;
  return entries
    .filter(hasStep)
    .map(({ halvings }) => spec.h / 2 ** halvings)
    .every((h) => h >= smallestStep(x0, xEnd) && h > 0 && gridOf(x0, xEnd, h).steps <= maxPoints);
}

function withEntries(plan: Plan, added: Entry[]): Plan | null {
  const fitting = added.filter((entry) => isWithinLimit({ ...plan, entries: [entry] }));
  const entries = [...plan.entries, ...fitting].slice(0, MOST_RUNS);
  return entries.length > plan.entries.length ? { ...plan, entries } : null;
}

/** Adds a method, or takes its runs away. The first run always stays. Null if nothing can change. */
export function withMethodToggled(plan: Plan, method: MethodId): Plan | null {
  if (!plan.entries.some((entry) => entry.method === method))
    return withEntries(plan, [{ method, halvings: 0 }]);
  const entries = plan.entries.filter((entry, k) => k === 0 || entry.method !== method);
  return entries.length < plan.entries.length ? { ...plan, entries } : null;
}

/** Adds a run of each fixed-step method at half its finest h, as far as there is room. Null if there is none. */
export function withStepsHalved(plan: Plan): Plan | null {
  const finest = new Map<MethodId, number>();
  for (const { method, halvings } of plan.entries.filter(hasStep))
    finest.set(method, Math.max(halvings, finest.get(method) ?? 0));
  return withEntries(
    plan,
    [...finest].map(([method, halvings]) => ({ method, halvings: halvings + 1 })),
  );
}

/** A number, and how far from it the true one may be. */
export interface Measured {
  value: number;
  doubt: number;
}

/** How near a run came at x end. */
export interface Accuracy {
  /** The largest of its variables' errors; null if that is not known. */
  error: Measured | null;
  /** The error cannot be told from rounding, or from that of the true solution itself, and is only a bound. */
  isBound: boolean;
  /** From the error of the same method at the next longer step. */
  order: Measured | null;
}

/** An error counts once it is this many times what is doubtful in it. */
const CLEAR = 3;

function errorOf(run: Run, check: Check | null): Omit<Accuracy, 'order'> {
  const last = run.stepsTaken;
  const size = Math.max(...run.points.y.map((column) => Math.abs(column[last])));
  const rounding = Number.EPSILON * Math.sqrt(last) * size;
  const against = (value: number, doubt: number): Omit<Accuracy, 'order'> => {
    if (!Number.isFinite(value + doubt)) return { error: null, isBound: false };
    const isBound = value <= CLEAR * (doubt + rounding);
    return { error: isBound ? { value: value + doubt, doubt: 0 } : { value, doubt }, isBound };
  };
  if (run.status !== 'done' || check?.ending) return against(NaN, 0);
  if (run.endError !== null && !check?.wrongExact.length) return against(run.endError, 0);
  const bound = Math.max(...(check?.endErrors ?? [NaN]));
  // Automatic has no truth to be measured against.
  const measured = check?.errors ? Math.max(...check.errors.map((column) => column[last])) : 0;
  return against(measured, bound - measured);
}

function orderBetween(longer: Measured, shorter: Measured, stepRatio: number): Measured {
  const logDoubt = ({ value, doubt }: Measured): number => -Math.log(1 - doubt / value);
  return {
    value: Math.log(longer.value / shorter.value) / Math.log(stepRatio),
    doubt: (logDoubt(longer) + logDoubt(shorter)) / Math.log(stepRatio),
  };
}

export function accuraciesOf(runs: Run[], checks: (Check | null)[]): Accuracy[] {
  const errors = runs.map((run, k) => ({ ...errorOf(run, checks[k]), ...run.spec }));
  return errors.map(({ error, isBound, method, h }) => {
    const [longer] = errors
      .filter((other) => other.method === method && other.h > h)
      .sort((a, b) => a.h - b.h);
    const before = longer && !longer.isBound ? longer.error : null;
    return {
      error,
      isBound,
      order: error && before && !isBound ? orderBetween(before, error, longer.h / h) : null,
    };
  });
}
