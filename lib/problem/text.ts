import type { Model, Named } from '../expression/model';
import { readConditions } from './conditions';
import { readDefinitions } from './definitions';
import { readEquations } from './equations';
import type { Field } from './input';
import type { Outline } from './outline';
import { Reader } from './reader';
import type { Report } from './report';

export interface ProblemText {
  /** Complete only if nothing was refused. */
  model: Model;
  /** The values that statements such as `y(0) = 1` give to fields. */
  conditions: Map<Field, number>;
  /** Reads further text in the problem's names. */
  reader: Reader;
}

/** Reads the equations box. */
export function readText(outline: Outline, report: Report): ProblemText {
  const reader = new Reader(outline, report);
  readDefinitions(reader);
  const rightSides = readEquations(reader);
  const conditions = readConditions(reader);

  const { statements, equations, definitions } = outline;
  report.refuseFaults('equations', statements);
  if (statements.length === 0) report.refuse('equations', 'error.noEquation');
  else if (equations.length === 0 && report.errors.length === 0)
    report.refuse(
      'equations',
      'error.noDerivative',
      { name: definitions[0].name.text },
      statements[0].line.number,
    );
  // The reader takes each definition after those that it needs.
  const asTyped = (named: Named[]): number[] =>
    definitions.map(({ name }) => named.findIndex((each) => each.name === name.text)).filter((k) => k >= 0);
  const { independent, variables, constants } = reader;
  const formulas = asTyped(reader.formulas).map((k) => reader.formulas[k]);
  const constantsAsTyped = asTyped(constants);
  const model = { independent, variables, rightSides, constants, constantsAsTyped, formulas };
  return { model, conditions, reader };
}
