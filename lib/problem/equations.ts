import { variable } from '../expression/build';
import { ExpressionError } from '../expression/error';
import { evaluate } from '../expression/evaluate';
import { isolate } from '../expression/linear';
import { WITH_Y } from '../expression/scope';
import { derivativeName, type Token } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import { checkExponents } from './definitions';
import type { Equation } from './outline';
import type { Reader } from './reader';
import { partsOf } from './statements';

/** The right side of the equation's highest derivative. */
function solved({ statement: { tokens }, name: base, order, doubt }: Equation, reader: Reader): Tree {
  const name = derivativeName(base, order);
  const [{ index }] = tokens;
  checkExponents(tokens, reader.outline.vocabulary.names);
  if (!tokens.some(({ kind }) => kind === '=') || base === '') {
    const stray = tokens.find(({ kind }, at) => kind === "'" && at > 0);
    throw stray
      ? new ExpressionError('error.derivativeForm', stray.index)
      : new ExpressionError('error.statementForm', index);
  }
  const sides = partsOf(reader.split(tokens), '=');
  if (doubt) reader.report.doubt(doubt);

  const sought = { name, tree: variable(-1) };
  const [left, right] = sides.map((side) => reader.parse(side, WITH_Y, sought));
  const isSought = (token: Token): boolean => token.text === base && token.order === order;
  if (left.tree === sought.tree && !sides[1].some(isSought)) {
    if (left.surprising || right.surprising) reader.show(`${name} = `, right.tree);
    return right.tree;
  }

  const linear = isolate(left.tree, right.tree, sought.tree);
  if (!linear) throw new ExpressionError('error.notLinear', index, { name });
  if (evaluate(linear.coefficient, { parameters: reader.parameters }) === 0)
    throw new ExpressionError('error.cancels', index, { name });
  reader.show(`${name} = `, linear.solution);
  return linear.solution;
}

/** One right side for each variable. The list is complete only if no statement has a fault. */
export function readEquations(reader: Reader): Tree[] {
  const rightSides: Tree[] = [];
  for (const equation of reader.outline.equations) {
    for (let k = 1; k < equation.order; k++) rightSides.push(variable(rightSides.length + 1));
    const tree = reader.report.read('equations', equation.statement, () => solved(equation, reader));
    if (tree) rightSides.push(tree);
  }
  return rightSides;
}
