import { ExpressionError } from '../expression/error';
import { tokenize, type Token } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import { filledLines } from './lines';
import type { Report } from './report';

/** How many tokens a leading `name =` or `name(x) =` takes. */
function headLength(tokens: Token[]): number {
  const equalsAt = tokens.findIndex(({ kind }) => kind === '=');
  const between = tokens.slice(1, equalsAt).map(({ text }) => text);
  const isHead = equalsAt > 0 && tokens[0].kind === 'name' && ['', '(x)'].includes(between.join(''));
  return isHead ? equalsAt + 1 : 0;
}

/** One tree for each variable, in their order, or null if the box is empty or has a fault. */
export function readExactLines(
  typed: readonly string[] | null,
  variables: string[],
  report: Report,
): Tree[] | null {
  const lines = filledLines(typed ?? []);
  if (lines.length === 0 || variables.length === 0) return null;
  if (lines.length !== variables.length) {
    const { number } = lines[Math.min(variables.length, lines.length - 1)];
    report.refuse(
      'exactExprs',
      'error.exactCount',
      { found: lines.length, wanted: variables.length },
      number,
    );
    if (lines.length > variables.length) return null;
  }

  const named = new Map<string, Tree>();
  const unnamed: Tree[] = [];
  for (const line of lines) {
    report.readLine('exactExprs', line, (parseRest) => {
      const tokens = tokenize(line.text);
      const start = headLength(tokens);
      if (start === 0) return unnamed.push(parseRest(tokens, { kind: 'exact', variables }));
      const { text: name, index } = tokens[0];
      if (!variables.includes(name)) throw new ExpressionError('error.exactName', index, { name });
      if (named.has(name)) throw new ExpressionError('error.nameRepeated', index, { name });
      return named.set(name, parseRest(tokens.slice(start), { kind: 'exact', variables }, `${name} = `));
    });
  }
  // Lines without a name fill the remaining variables in order.
  const trees = variables.flatMap((name) => named.get(name) ?? unnamed.shift() ?? []);
  return trees.length === variables.length ? trees : null;
}
