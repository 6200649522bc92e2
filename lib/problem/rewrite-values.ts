import { derivativeName, type Token } from '../expression/tokens';
import type { ProblemInput } from './input';
import { headOf } from './kinds';
import { linesOf } from './lines';
import { keptOutlineOf } from './outline';
import { partsOf, type Statement } from './statements';

/** Numbers to stand in place of what was typed. */
export interface Values {
  /** By the name of a constant, or of the variable whose initial value it is. */
  named: ReadonlyMap<string, number>;
  h: number | null;
}

export const NO_VALUES: Values = { named: new Map(), h: null };

const typed = (value: number): string => String(value).replace('e+', 'e');

/** Where some tokens stand in their line, leaving out the `end`. */
const spanOf = (tokens: Token[]): [number, number] => [tokens[0].index, tokens[tokens.length - 2].end];

/** The line with one statement's value replaced. `m = k = 1` is parted, so that each name can have its own. */
function withStatementValue(line: string, { tokens }: Statement, named: Values['named']): string {
  const sides = partsOf(tokens, '=');
  const heads = sides.slice(0, -1);
  const values = heads
    .map(headOf)
    .map((head) => head && named.get(derivativeName(head.name.text, head.name.order)));
  if (values.every((value) => value === undefined)) return line;
  const [from, to] = spanOf(sides[heads.length]);
  const texts = values.map((value) => (value === undefined ? line.slice(from, to) : typed(value)));
  if (heads.length === 1) return line.slice(0, from) + texts[0] + line.slice(to);
  const parted = heads.map((head, k) => `${line.slice(...spanOf(head))} = ${texts[k]}`);
  return line.slice(0, tokens[0].index) + parted.join(', ') + line.slice(to);
}

/** The problem with these values written into it. All other text stays as it was typed. */
export function withValues(problem: ProblemInput, { named, h }: Values): ProblemInput {
  const { definitions, conditions, variables } = keptOutlineOf(problem.equations);
  const statements = new Set([...definitions, ...conditions].map(({ statement }) => statement));
  const equations = linesOf(problem.equations);
  // From the right, so that the places of those that are left still hold.
  for (const statement of [...statements].sort((a, b) => b.tokens[0].index - a.tokens[0].index)) {
    const row = statement.line.number - 1;
    if (!statement.fault && statement.tokens.at(-2)?.kind !== '=')
      equations[row] = withStatementValue(equations[row], statement, named);
  }
  const y0Exprs = variables.map((name, i) => {
    const value = named.get(name);
    return value === undefined ? (problem.y0Exprs[i] ?? '') : typed(value);
  });
  return { ...problem, equations, y0Exprs, hExpr: h === null ? problem.hExpr : typed(h) };
}
