import { isReserved } from '../expression/builtins';
import { ExpressionError } from '../expression/error';
import { leadingName, tokenize, type Token } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import { filledLines } from './lines';
import { MAX_EQUATIONS } from './input';
import type { Report } from './report';

const HEAD_LENGTH = 3;

/** One name for each filled line, found even while the line is half typed; empty if it has none yet. */
export function variablesOf(equations: readonly string[]): string[] {
  return filledLines(equations)
    .slice(0, MAX_EQUATIONS)
    .map(({ text }) => leadingName(text));
}

/** Throws unless the line starts with `name' =` and the name is free. */
function checkHead(tokens: Token[], earlier: readonly string[]): void {
  const { kind, text: name, index } = tokens[0];
  const shape = tokens
    .slice(1, 6)
    .map((token) => token.kind)
    .join(' ');
  if (kind !== 'name') throw new ExpressionError('error.equationForm', index, { name: 'y' });
  if (
    shape.startsWith("' '") ||
    shape.startsWith('^ ( number ) =') ||
    (/^d2?$/.test(name) && shape.startsWith('^'))
  ) {
    throw new ExpressionError('error.higherOrder', index);
  }
  if (shape.startsWith('/') && /^d./.test(name)) {
    throw new ExpressionError('error.leibniz', index, { name: name.slice(1) });
  }
  if (/^(' )?\( number \) =/.test(shape)) throw new ExpressionError('error.initialValueLine', index);
  if (shape.startsWith('=')) throw new ExpressionError('error.noPrime', index, { name });
  if (shape.startsWith("'") && isReserved(name))
    throw new ExpressionError('error.nameTaken', index, { name });
  if (!shape.startsWith("' =")) {
    throw new ExpressionError('error.equationForm', index, { name: isReserved(name) ? 'y' : name });
  }
  if (earlier.includes(name)) throw new ExpressionError('error.nameRepeated', index, { name });
}

/** The right sides. The list is complete only if nothing was reported. */
export function readEquations(equations: readonly string[], variables: string[], report: Report): Tree[] {
  const lines = filledLines(equations);
  if (lines.length === 0) report.refuse('equations', 'error.noEquation');
  if (lines.length > MAX_EQUATIONS) {
    report.refuse(
      'equations',
      'error.tooManyEquations',
      { limit: MAX_EQUATIONS },
      lines[MAX_EQUATIONS].number,
    );
    return [];
  }
  return lines.flatMap(
    (line, i) =>
      report.readLine('equations', line, (parseRest) => {
        const tokens = tokenize(line.text, variables);
        checkHead(tokens, variables.slice(0, i));
        // Found first, or `u' = v, v' = -u` would be refused for its unknown v.
        const second = tokens.slice(HEAD_LENGTH).find(({ kind }) => kind === '=');
        if (second) throw new ExpressionError('error.equalsSign', second.index);
        return parseRest(tokens.slice(HEAD_LENGTH), { kind: 'equation', variables }, `${variables[i]}' = `);
      }) ?? [],
  );
}
