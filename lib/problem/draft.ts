import { variablesOf } from './equations';
import { filledLines } from './lines';
import { DEFAULT_Y0, MAX_EQUATIONS, NEW_PROBLEM, type ProblemInput } from './input';

/** What the editor holds. */
export interface Draft {
  input: ProblemInput;
  /** The input as it was last loaded or saved. */
  baseline: ProblemInput;
  /** The saved problem or the example that it came from. */
  problemId: string | null;
  exampleId: string | null;
  title: string;
  /** The y0 of variables whose lines are gone, in case they come back. */
  shelvedY0: [name: string, y0: string][];
}

const INPUT_FIELDS = Object.keys(NEW_PROBLEM) as (keyof ProblemInput)[];
const SHELF_SIZE = 2 * MAX_EQUATIONS;

export function inputOf(source: ProblemInput): ProblemInput {
  return Object.fromEntries(INPUT_FIELDS.map((field) => [field, source[field]])) as unknown as ProblemInput;
}

export function draftOf(
  source: ProblemInput,
  origin: Partial<Pick<Draft, 'problemId' | 'exampleId' | 'title'>> = {},
): Draft {
  const input = inputOf(source);
  return { input, baseline: input, problemId: null, exampleId: null, title: '', shelvedY0: [], ...origin };
}

export function isEdited({ input, baseline }: Draft): boolean {
  return JSON.stringify(input, INPUT_FIELDS) !== JSON.stringify(baseline, INPUT_FIELDS);
}

/** A problem may be saved with errors in it, but it has one to nine equations. */
export function canBeSaved({ equations }: ProblemInput): boolean {
  const { length } = filledLines(equations);
  return length >= 1 && length <= MAX_EQUATIONS;
}

/** Changes the equations, keeping each y0 with its variable as lines are moved, renamed, cut and pasted. */
export function withEquations(draft: Draft, equations: string[]): Draft {
  const before = variablesOf(draft.input.equations).map((name, i) => ({
    name,
    y0: draft.input.y0Exprs[i] ?? DEFAULT_Y0,
  }));
  const after = variablesOf(equations);
  const unclaimed = new Set(before);
  const claim = (variable: (typeof before)[number] | undefined): string | undefined =>
    variable && unclaimed.delete(variable) ? variable.y0 : undefined;
  const shelf = new Map(draft.shelvedY0);

  // Same name and place first, so that a name typed past its neighbour's (y1 on the way to y12) takes nothing from it.
  const y0Exprs = after
    .map((name, i) =>
      before[i]?.name === name && before.length === after.length ? claim(before[i]) : undefined,
    )
    .map((y0, i) => y0 ?? claim([...unclaimed].find(({ name }) => name === after[i])))
    .map((y0, i) => y0 ?? shelf.get(after[i]) ?? claim(before[i]) ?? DEFAULT_Y0);

  after.forEach((name) => shelf.delete(name));
  for (const { name, y0 } of unclaimed) if (name && y0 !== DEFAULT_Y0) shelf.set(name, y0);
  return {
    ...draft,
    input: { ...draft.input, equations, y0Exprs },
    shelvedY0: [...shelf].slice(-SHELF_SIZE),
  };
}
