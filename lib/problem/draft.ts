import type { ErrorKey } from '../i18n/translate';
import { chainLegend } from './higher-order';
import { followEdit, y0ByVariable, type Shelf } from './initial-values';
import { filledLines } from './lines';
import { outlineOf } from './outline';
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
  const { y0Exprs, shelf } = y0ByVariable(source);
  const input = { ...inputOf(source), y0Exprs };
  return { input, baseline: input, problemId: null, exampleId: null, title: '', shelvedY0: shelf, ...origin };
}

/** A draft as it was stored, by this release or an earlier one. */
export function restoredDraft(stored: Draft): Draft {
  const { input, shelvedY0 } = draftOf(stored.input);
  return {
    ...stored,
    input,
    baseline: draftOf(stored.baseline).input,
    shelvedY0: [...stored.shelvedY0, ...shelvedY0],
  };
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

export function withStatement(draft: Draft, statement: string): Draft {
  const text = draft.input.equations.join('\n').trimEnd();
  return withEquations(draft, [...(text === '' ? [] : text.split('\n')), statement]);
}

/** Takes the helper's lines. The exact solution was another equation's, and y2, y3, … start at rest unless they were derivatives before. */
export function withRewriting(draft: Draft, equations: string[]): Draft {
  const before = outlineOf(draft.input.equations);
  const wasOneEquation = before.equations.length === 1 || chainLegend(before) !== null;
  const next = withEquations(draft, equations);
  const y0Exprs = next.input.y0Exprs.map(
    (y0, i) => (wasOneEquation ? draft.input.y0Exprs[i] : undefined) ?? (i === 0 ? y0 : '0'),
  );
  return { ...next, input: { ...next.input, y0Exprs, exactExprs: null } };
}
