import { ONE, ZERO } from '../expression/build';
import { ratesOf } from '../expression/derivative';
import { ExpressionError } from '../expression/error';
import { WITH_X } from '../expression/scope';
import { share } from '../expression/share';
import { derivativeName } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import { argumentsOf, headOf } from './kinds';
import type { Reader } from './reader';
import { partsOf, type Statement } from './statements';

/** In operations. Each derivative of a long expression is several times as long again. */
const LARGEST_DIFFERENTIATED = 5000;

const isDerivative = (name: string): boolean => name.endsWith("'");

/** An expression, after `y =`, `y' =` or `y(t) =` if it names its variable. */
function readSolution(
  { tokens }: Statement,
  reader: Reader,
  named: Map<string, Tree>,
  unnamed: Tree[],
): void {
  const [first, ...rest] = partsOf(tokens, '=');
  const head = rest.length === 1 ? headOf(first) : undefined;
  const name = head && derivativeName(head.name.text, head.name.order);
  if (head?.inside && `${argumentsOf(head.inside)?.map(({ text }) => text)}` !== reader.independent)
    throw new ExpressionError('error.otherLetter', head.inside[0].index, {
      name: head.inside[0].text,
      letter: reader.independent,
    });
  if (name && !reader.variables.includes(name))
    throw new ExpressionError('error.exactName', tokens[0].index, { name });
  if (name && named.has(name)) throw new ExpressionError('error.nameRepeated', tokens[0].index, { name });
  const { tree, surprising } = reader.parse(reader.split(name ? rest[0] : tokens), WITH_X);
  if (surprising) reader.show(name ? `${name} = ` : '', tree);
  if (name) named.set(name, tree);
  else unnamed.push(tree);
}

function derivativeOf(tree: Tree): Tree | undefined {
  const { trees, steps } = share([tree]);
  return steps.length <= LARGEST_DIFFERENTIATED ? ratesOf(trees, ONE, () => ZERO)[0] : undefined;
}

/** One tree for each variable, in their order, or null if the box is empty or has a fault. A derivative may be left out. */
export function readExactLines(reader: Reader): Tree[] | null {
  const { report, variables, outline } = reader;
  const { exact: statements } = outline;
  if (statements.length === 0 || variables.length === 0) return null;
  const refuseCount = (): null => {
    const { line } = statements[Math.min(variables.length, statements.length - 1)];
    report.refuse(
      'exactExprs',
      'error.exactCount',
      { found: statements.length, wanted: variables.length },
      line.number,
    );
    return null;
  };
  if (statements.length > variables.length) return refuseCount();

  const named = new Map<string, Tree>();
  const unnamed: Tree[] = [];
  for (const statement of statements)
    report.read('exactExprs', statement, () => readSolution(statement, reader, named, unnamed));
  report.refuseFaults('exactExprs', statements);
  if (statements.some(({ fault }) => fault)) return null;

  // Lines without a name fill the remaining variables in order, or those of them that are no derivatives.
  const remaining = variables.filter((name) => !named.has(name));
  const filled =
    unnamed.length === remaining.length ? remaining : remaining.filter((name) => !isDerivative(name));
  if (unnamed.length !== filled.length) return refuseCount();
  filled.forEach((name, i) => named.set(name, unnamed[i]));

  const trees: Tree[] = [];
  for (const name of variables) {
    const tree = named.get(name) ?? derivativeOf(trees[trees.length - 1]);
    if (!tree) return refuseCount();
    trees.push(tree);
  }
  return trees;
}
