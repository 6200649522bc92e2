import { ExpressionError } from '../expression/error';
import type { Model } from '../expression/model';
import { scan } from '../expression/scan';
import type { Tree } from '../expression/tree';
import { gridOf, smallestStep } from '../solver/grid';
import { METHODS } from '../solver/method-table';
import { METHOD_IDS, type Limits, type RunSpec, type StepControl } from '../solver/spec';
import { statedFields } from './conditions';
import { readExactLines } from './exact-lines';
import { NEW_PROBLEM, type Field, type ParseError, type ProblemInput, type Reading } from './input';
import { outlineOf, type Outline } from './outline';
import { Reader } from './reader';
import { Report } from './report';
import { readText } from './text';
import { questionUnused } from './unused';

/** A valid problem as trees and numbers. */
export interface Prepared {
  model: Model;
  spec: RunSpec;
  exact: Tree[] | null;
}

export interface Preparation {
  errors: ParseError[];
  readings: Reading[];
  /** What is valid, but may not be what was meant. */
  doubts: ParseError[];
  outline: Outline;
  /** The fields whose place a statement takes, each with that statement's text for it. */
  stated: Map<Field, string>;
  /** Null exactly when there are errors. */
  prepared: Prepared | null;
}

/** Most fields hold one, and are read again at every key. */
const PLAIN_NUMBER = /^-?\d{1,20}(?:\.\d{1,20})?(?:e-\d{1,3})?$/;

/** A field's value. A fault gives NaN, which fails every later comparison and so is reported once. */
function readNumber(field: Field, text: string, reader: Reader): number {
  if (PLAIN_NUMBER.test(text)) return Number(text);
  const statement = { line: { number: 1, text }, ...scan(text) };
  const value = reader.report.read(field, statement, () => {
    if (statement.tokens.length === 1) throw new ExpressionError('error.emptyField', 0);
    return reader.number(statement.tokens);
  });
  reader.report.refuseFaults(field, [statement]);
  return value ?? NaN;
}

/** A number that is typed outside the editor, or its first fault. It may use the constants of valid `equations`. */
export function numberIn(text: string, equations: readonly string[] = []): number | ParseError {
  const report = new Report();
  const { reader } = readText(outlineOf(equations), report);
  const value = readNumber('hExpr', text, reader);
  return report.errors.find(({ field }) => field === 'hExpr') ?? value;
}

const DEFAULT_ATOL = Number(NEW_PROBLEM.atolExpr);
const ATOL_DECADES_BELOW = 6;

/** The default atol would treat a nanomolar start as 0, so it follows a y0 below 1e-6. Any other atol is kept. */
function atolFor(typed: number, y0: number[]): number {
  const sizes = y0.map(Math.abs);
  // sin(pi) beside 1 is a rounded 0, not a small value.
  const least = Math.min(...sizes.filter((size) => size > 4 * Number.EPSILON * Math.max(...sizes)));
  if (typed !== DEFAULT_ATOL || !(least < 1e-6)) return typed;
  return Number(`1e${Math.floor(Math.log10(least)) - ATOL_DECADES_BELOW}`);
}

function readStepControl(problem: ProblemInput, y0: number[], reader: Reader): StepControl {
  const { report } = reader;
  const [rtol, atol, hMin] = (['rtolExpr', 'atolExpr', 'hMinExpr'] as const).map((field) => {
    const value = readNumber(field, problem[field], reader);
    if (value < 0) report.refuse(field, 'error.negative');
    return value;
  });
  if (rtol === 0 && atol === 0) report.refuse('rtolExpr', 'error.noTolerance');
  return { rtol, atol: atolFor(atol, y0), hMin };
}

/** To two digits, for a cure. */
export function roundedUp(value: number): number {
  const nearest = Number(value.toPrecision(2));
  return nearest >= value
    ? nearest
    : Number((nearest + 10 ** (Math.floor(Math.log10(value)) - 1)).toPrecision(2));
}

function checkFixedStep(x0: number, xEnd: number, h: number, { maxPoints }: Limits, report: Report): void {
  const smallest = smallestStep(x0, xEnd);
  const cure = roundedUp(Math.max(smallest, Math.abs(xEnd - x0) / maxPoints));
  if (h < smallest) report.refuse('hExpr', 'error.stepBelowPrecision', { cure });
  else if (gridOf(x0, xEnd, h).steps > maxPoints) {
    report.refuse('hExpr', 'error.tooManySteps', { limit: maxPoints, cure });
  }
}

/** Reads and checks every field. Both validation and solving start here. */
export function prepare(problem: ProblemInput, limits: Limits): Preparation {
  const report = new Report();
  const { method } = problem;
  const outline = outlineOf(problem.equations, problem.exactExprs);
  const { model, conditions, reader } = readText(outline, report);
  const stated = statedFields(outline);
  const valueOf = (field: Field, text: string): number =>
    stated.has(field) ? (conditions.get(field) ?? NaN) : readNumber(field, text, reader);
  const y0 = model.variables.map((_, i) => valueOf(`y0Exprs.${i}`, problem.y0Exprs[i] ?? ''));
  const x0 = valueOf('x0Expr', problem.x0Expr);
  const xEnd = valueOf('xEndExpr', problem.xEndExpr);
  const kind = METHODS[method]?.control;
  const h = kind === 'none' ? 0 : valueOf('hExpr', problem.hExpr);
  const span = Math.abs(xEnd - x0);

  if (!METHOD_IDS.includes(method)) report.refuse('method', 'error.unknownMethod');
  if (span === 0) report.refuse('xEndExpr', 'error.emptyInterval');
  if (span === Infinity) report.refuse('xEndExpr', 'error.intervalTooLong');
  if (kind !== 'none' && h <= 0) report.refuse('hExpr', 'error.stepNotPositive');

  const control =
    kind === 'tolerances' ? readStepControl(problem, y0, reader) : { rtol: 0, atol: 0, hMin: 0 };
  if (kind === 'step' && h > 0 && span > 0 && span < Infinity) checkFixedStep(x0, xEnd, h, limits, report);
  const exact = readExactLines(reader);

  const { errors, readings, doubts } = report;
  if (errors.length === 0) questionUnused(reader);
  const { parameters } = reader;
  const spec = { method, x0, xEnd, y0, parameters, h, ...control, maxPoints: limits.maxPoints };
  const prepared = errors.length === 0 ? { model, spec, exact } : null;
  return { errors, readings, doubts, outline, stated, prepared };
}

export function validate(problem: ProblemInput, limits: Limits): ParseError[] {
  return prepare(problem, limits).errors;
}
