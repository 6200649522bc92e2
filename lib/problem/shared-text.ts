import { METHODS } from '../solver/method-table';
import { METHOD_IDS } from '../solver/spec';
import { statedFields } from './conditions';
import { withEquations, type Draft } from './draft';
import type { ProblemInput } from './input';
import { filledLines } from './lines';
import { outlineOf } from './outline';
import { readTitle } from './title';

/** What follows it belongs in the fields. It and the keys are the same in every language, so that any phone reads them. */
const MARKER = '# Ode Numerical Solver';

const FIELDS = {
  from: 'x0Expr',
  to: 'xEndExpr',
  method: 'method',
  h: 'hExpr',
  rtol: 'rtolExpr',
  atol: 'atolExpr',
  'h min': 'hMinExpr',
} as const;

type Key = keyof typeof FIELDS;

const CONTROL_KEYS = { none: [], step: ['h'], tolerances: ['h', 'rtol', 'atol', 'h min'] } as const;
const SETTING = new RegExp(`^#\\s*(title|exact|${Object.keys(FIELDS).join('|')}):(.*)$`);

const isMarker = (line: string): boolean => /^\s*#/.test(line) && line.replace(/\s+/g, ' ').trim() === MARKER;
const oneLine = (text: string): string => text.replace(/[\n\r\u2028\u2029]+/g, ' ').trim();
const startOfValue = (variable: string, x0: string): string => `${variable}(${x0}) =`;

/** The equations as typed, and below them the fields as statements and comments. */
export function sharedText(problem: ProblemInput, title: string): string {
  const outline = outlineOf(problem.equations, problem.exactExprs);
  const stated = statedFields(outline);
  const fields = { ...problem, x0Expr: oneLine(stated.get('x0Expr') ?? problem.x0Expr) };
  const keys: Key[] = ['from', 'to', 'method', ...CONTROL_KEYS[METHODS[problem.method].control]];
  const setting = (key: string, value: string): string => `# ${key}: ${oneLine(value)}`;
  return [
    problem.equations.join('\n').trimEnd(),
    '',
    MARKER,
    ...(title ? [setting('title', title)] : []),
    ...outline.variables.flatMap((name, i) =>
      stated.has(`y0Exprs.${i}`) ? [] : `${startOfValue(name, fields.x0Expr)} ${oneLine(problem.y0Exprs[i])}`,
    ),
    ...keys.map((key) => setting(key, fields[FIELDS[key]])),
    ...filledLines(problem.exactExprs ?? []).map(({ text }) => setting('exact', text)),
  ].join('\n');
}

interface Shared {
  fields: Partial<ProblemInput> & Pick<ProblemInput, 'equations' | 'x0Expr'>;
  title: string | null;
  /** The lines after the marker that are no settings. */
  statements: string[];
}

/** Null unless the lines hold the marker, an interval and a method. */
function readShared(lines: string[]): Shared | null {
  const marker = lines.map(isMarker).lastIndexOf(true);
  if (marker < 0) return null;
  const rest = filledLines(lines.slice(marker + 1)).map(({ text }) => text.trim());
  const valuesOf = (key: string): string[] =>
    rest.map((line) => SETTING.exec(line)).flatMap((match) => (match?.[1] === key ? match[2].trim() : []));
  const typed = Object.fromEntries(
    Object.entries(FIELDS).flatMap(([key, field]) => valuesOf(key).map((value) => [field, value])),
  );
  const method = METHOD_IDS.find((id) => id === typed.method);
  if (!method || !typed.x0Expr || !typed.xEndExpr) return null;
  const exact = valuesOf('exact');
  const equations = lines.slice(0, marker).join('\n').trimEnd().split(/\r?\n/);
  return {
    fields: {
      ...typed,
      x0Expr: typed.x0Expr,
      method,
      equations,
      exactExprs: exact.length > 0 ? exact : null,
    },
    title: readTitle(valuesOf('title')[0] ?? ''),
    statements: rest.filter((line) => !SETTING.test(line)),
  };
}

/** The draft after a shared text was pasted among its equations; null for any other edit. What fills no field stays in the box. */
export function withSharedText(draft: Draft, lines: string[]): Draft | null {
  const shared = readShared(lines);
  if (!shared) return null;
  const { fields, title, statements } = shared;
  const starts = outlineOf(fields.equations).variables.map((name) => startOfValue(name, fields.x0Expr));
  const values = starts.map((start) => statements.find((line) => line.startsWith(start)));
  const equations = [...fields.equations, ...statements.filter((line) => !values.includes(line))];
  const { input, shelvedY0 } = withEquations(draft, equations);
  const y0Exprs = input.y0Exprs.map((old, i) => values[i]?.slice(starts[i].length).trim() ?? old);
  return {
    ...draft,
    shelvedY0,
    title: title ?? draft.title,
    input: { ...input, ...fields, equations, y0Exprs },
  };
}
