import { remembered, type Job } from '../job';
import { NEW_PROBLEM, type ProblemInput } from '../problem/input';
import type { Prepared } from '../problem/prepare';
import { NO_VALUES, withValues, type Values } from '../problem/rewrite-values';
import { METHODS } from '../solver/method-table';
import type { MethodId, RunSpec, StepControl } from '../solver/spec';
import { running, type Run } from './run';

/** One run of a plan: a method, at the plan's h halved so many times. */
export interface Entry {
  method: MethodId;
  halvings: number;
}

/** What Results is asked to show. The first entry is the run that the header speaks of. */
export interface Plan {
  /** The problem as it was typed and first solved. */
  origin: { text: ProblemInput; problem: Prepared };
  /** What has been varied since. */
  values: Values;
  /** Its spec holds an h and tolerances, whether or not its own method takes them. */
  problem: Prepared;
  entries: Entry[];
  /** A slider is moving. */
  isDraft: boolean;
}

export interface Solved {
  plan: Plan;
  runs: [Run, ...Run[]];
}

const NO_CONTROL: StepControl = { rtol: 0, atol: 0, hMin: 0 };
const USUAL_CONTROL: StepControl = {
  rtol: Number(NEW_PROBLEM.rtolExpr),
  atol: Number(NEW_PROBLEM.atolExpr),
  hMin: Number(NEW_PROBLEM.hMinExpr),
};
/** Where no usable h was typed, it is the power of ten that gives at least this many steps. */
const LEAST_STEPS = 20;

const known = new WeakMap<Prepared, WeakMap<Entry, Run>>();

function runsOf(problem: Prepared): WeakMap<Entry, Run> {
  const runs = known.get(problem) ?? new WeakMap<Entry, Run>();
  known.set(problem, runs);
  return runs;
}

function stepFor({ method, h, x0, xEnd, maxPoints }: RunSpec): number {
  const span = Math.abs(xEnd - x0);
  if (METHODS[method].control === 'step' || h * maxPoints >= span) return h;
  return Math.max(Number(`1e${Math.floor(Math.log10(span / LEAST_STEPS))}`), span / maxPoints);
}

/** The plan that `run` already fulfils. */
export function planOf(run: Run, text: ProblemInput): Plan {
  const { model, spec, exactTrees: exact } = run;
  const control = METHODS[spec.method].control === 'tolerances' ? {} : USUAL_CONTROL;
  const problem = { model, exact, spec: { ...spec, ...control, h: stepFor(spec) } };
  const entry = { method: spec.method, halvings: 0 };
  runsOf(problem).set(entry, run);
  return { origin: { text, problem }, values: NO_VALUES, problem, entries: [entry], isDraft: false };
}

function specOf({ spec }: Prepared, { method, halvings }: Entry): RunSpec {
  const { control } = METHODS[method];
  const h = control === 'none' ? 0 : spec.h / 2 ** halvings;
  return { ...spec, ...(control === 'tolerances' ? {} : NO_CONTROL), method, h };
}

/** The same problem by one method alone. */
export function withMethod(plan: Plan, method: MethodId): Plan {
  return { ...plan, entries: [{ method, halvings: 0 }] };
}

/** The text that would give the plan's first run. */
export function textOf({
  origin,
  values,
  entries,
}: Pick<Plan, 'origin' | 'values' | 'entries'>): ProblemInput {
  return { ...withValues(origin.text, values), method: entries[0].method };
}

/** Solves only what has not been solved before. */
export function* solvingPlan(plan: Plan): Job<Solved> {
  const { problem, entries, isDraft } = plan;
  const runs: Run[] = [];
  for (const entry of entries) {
    const job = running({ ...problem, spec: specOf(problem, entry) }, { isDraft });
    runs.push(yield* isDraft ? job : remembered(runsOf(problem), entry, job));
  }
  return { plan, runs: runs as Solved['runs'] };
}
