import type { ErrorKey, Params } from '../i18n/translate';
import { DEFAULT_METHOD } from '../solver/method-table';
import type { MethodId } from '../solver/spec';

/** Of first order; one of order n counts as n. */
export const MAX_EQUATIONS = 9;
export const MAX_STATEMENTS = 60;

/** A problem as typed: all that the solver needs. */
export interface ProblemInput {
  equations: string[];
  x0Expr: string;
  xEndExpr: string;
  hExpr: string;
  y0Exprs: string[];
  method: MethodId;
  rtolExpr: string;
  atolExpr: string;
  hMinExpr: string;
  exactExprs: string[] | null;
}

/** A field of ProblemInput; a y0 adds its index, as in `y0Exprs.0`. */
export type Field = Exclude<keyof ProblemInput, 'y0Exprs'> | `y0Exprs.${number}`;

export interface ParseError {
  field: Field;
  /** Lines and columns count from 1 in the text as typed. */
  line: number;
  column: number;
  messageKey: ErrorKey;
  params: Params;
  /** Unknown names that a constant each would cure. */
  missing?: readonly string[];
}

/** How a statement was read, where that could surprise. */
export interface Reading {
  field: Field;
  line: number;
  text: string;
}

/** A derivative starts at rest. */
export function defaultY0(variable: string): string {
  return variable.endsWith("'") ? '0' : '1';
}

export const NEW_PROBLEM: ProblemInput = {
  equations: [''],
  x0Expr: '0',
  xEndExpr: '10',
  hExpr: '0.1',
  y0Exprs: [],
  method: DEFAULT_METHOD,
  rtolExpr: '1e-6',
  atolExpr: '1e-9',
  hMinExpr: '1e-12',
  exactExprs: null,
};

/** A saved problem. */
export interface Problem extends ProblemInput {
  id: string;
  title: string;
  /** Derived from the equations. */
  variables: string[];
  createdAt: string;
  updatedAt: string;
}
