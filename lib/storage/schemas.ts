import * as v from 'valibot';
import { METHOD_IDS } from '../solver/spec';

const lines = v.array(v.string());
const date = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const input = v.object({
  equations: lines,
  x0Expr: v.string(),
  xEndExpr: v.string(),
  hExpr: v.string(),
  y0Exprs: lines,
  method: v.picklist(METHOD_IDS),
  rtolExpr: v.string(),
  atolExpr: v.string(),
  hMinExpr: v.string(),
  exactExprs: v.nullable(lines),
});

export const problemSchema = v.object({
  ...input.entries,
  id: v.string(),
  title: v.string(),
  variables: lines,
  createdAt: date,
  updatedAt: date,
});

export const draftSchema = v.object({
  input,
  baseline: input,
  problemId: v.nullable(v.string()),
  exampleId: v.nullable(v.string()),
  title: v.string(),
  shelvedY0: v.array(v.tuple([v.string(), v.string()])),
});
