import type { ErrorKey } from '../i18n/translate';
import { followEdit, type Shelf } from './initial-values';
import { filledLines } from './lines';
import { NEW_PROBLEM, type ParseError, type ProblemInput } from './input';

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
  shelvedY0: Shelf;
}

const INPUT_FIELDS = Object.keys(NEW_PROBLEM) as (keyof ProblemInput)[];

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

const PAST_A_LIMIT: ErrorKey[] = ['error.noEquation', 'error.tooManyEquations', 'error.tooManyStatements'];

/** A problem may be saved with errors in it, but it is neither empty nor too large. */
export function canBeSaved(errors: ParseError[]): boolean {
  return !errors.some(({ field, messageKey }) => field === 'equations' && PAST_A_LIMIT.includes(messageKey));
}

/** Whether any of the equations that were loaded is still there. */
export function keepsAnEquation({ input, baseline }: Draft): boolean {
  const unspaced = ({ equations }: ProblemInput): string[] =>
    filledLines(equations).map(({ text }) => text.replace(/\s/g, ''));
  return unspaced(input).some((line) => unspaced(baseline).includes(line));
}

/** Changes the equations, keeping each y0 with its variable. */
export function withEquations(draft: Draft, equations: string[]): Draft {
  const { y0Exprs, shelf } = followEdit(draft.input, draft.shelvedY0, equations);
  return { ...draft, input: { ...draft.input, equations, y0Exprs }, shelvedY0: shelf };
}
