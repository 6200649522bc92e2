import type { Model, Named } from '../expression/model';
import type { ErrorKey } from '../i18n/translate';
import { readConditions } from './conditions';
import { readDefinitions } from './definitions';
import { readEquations } from './equations';
import type { Field } from './input';
import type { Outline } from './outline';
import { Reader } from './reader';
import type { Report } from './report';
import type { Statement } from './statements';

export interface ProblemText {
  /** Complete only if nothing was refused. */
  model: Model;
  /** The values that statements such as `y(0) = 1` give to fields. */
  conditions: Map<Field, number>;
  /** Reads further text in the problem's names. */
  reader: Reader;
}

/** Without an equation every name is unknown, which is not the cause. */
const SYMPTOMS: ErrorKey[] = [
  'error.unknownName',
  'error.otherCase',
  'error.statementForm',
  'error.exactName',
];

function withoutEquation({ statements }: Outline, report: Report): void {
  const { errors } = report;
  const first = statements.find(({ tokens }) => tokens.some(({ kind }) => kind === '='));
  if (statements.length === 0) report.refuse('equations', 'error.noEquation');
  else if (first && errors.every(({ messageKey }) => SYMPTOMS.includes(messageKey))) {
    errors.length = 0;
    report.refuse('equations', 'error.noDerivative', {}, first.line.number);
  }
}

/** Reads the equations box. */
export function readText(outline: Outline, report: Report): ProblemText {
  const { statements, definitions } = outline;
  const unread = statements.filter(({ fault }) => fault);
  const reader = new Reader(outline, report);
  readDefinitions(reader);
  const rightSides = readEquations(reader);
  const conditions = readConditions(reader);

  // Beside `k := 2`, k is unknown only because that statement cannot be read.
  const meant = new Set(unread.map(({ tokens }) => tokens[0].text));
  const isSymptom = ({ fault }: Statement): boolean =>
    !!fault?.missing.length && fault.missing.every((name) => meant.has(name));
  report.refuseFaults(
    'equations',
    statements.filter((statement) => !isSymptom(statement)),
  );
  if (outline.equations.length === 0) withoutEquation(outline, report);
  // The reader takes each definition after those that it needs.
  const asTyped = (named: Named[]): number[] =>
    definitions.map(({ name }) => named.findIndex((each) => each.name === name.text)).filter((k) => k >= 0);
  const { independent, variables, constants } = reader;
  const formulas = asTyped(reader.formulas).map((k) => reader.formulas[k]);
  const constantsAsTyped = asTyped(constants);
  const model = { independent, variables, rightSides, constants, constantsAsTyped, formulas };
  return { model, conditions, reader };
}
