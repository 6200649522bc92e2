import { ExpressionError } from '../expression/error';
import { isReserved } from '../expression/functions';
import { isDerivative } from '../expression/primes';
import { derivativeName } from '../expression/tokens';
import type { Vocabulary } from '../expression/words';
import { statedLetter, unusedLetter, usedLetter, USUAL_LETTERS } from './independent';
import { MAX_EQUATIONS } from './input';
import { sortStatements, type Condition, type Definition } from './kinds';
import { StatementCutter, type Statement } from './statements';
import { isPlain, unknownsOf, type Unknown } from './unknowns';

export interface Equation extends Unknown {
  statement: Statement;
  order: number;
}

/** What a problem's text declares. It is found even while the text is half typed. */
export interface Outline {
  independent: string;
  /** Whether the text itself names it, as in dy/dx or y(x). */
  isLetterStated: boolean;
  /** Whether it is nothing but `name' = …` in x. */
  isPlain: boolean;
  /** y, y', … for each equation. An equation that has no name yet gives an empty one. */
  variables: string[];
  vocabulary: Vocabulary;
  statements: Statement[];
  equations: Equation[];
  definitions: Definition[];
  conditions: Condition[];
  /** The statements of the exact box. */
  exact: Statement[];
}

function orderOf({ tokens }: Statement, name: string, names: string[]): number {
  const isOwn = (word: string): boolean =>
    word.endsWith(name) && !names.some((other) => other.length > name.length && word.endsWith(other));
  return tokens.reduce((highest, { text, order }) => (order > highest && isOwn(text) ? order : highest), 1);
}

/** The equations that fit in the limit. The first that does not gets a fault, and the later ones are not read. */
function withinLimit(equations: Equation[]): Equation[] {
  let count = 0;
  const excess = equations.findIndex(({ order }) => (count += order) > MAX_EQUATIONS);
  if (excess < 0) return equations;
  const { statement } = equations[excess];
  statement.fault = new ExpressionError('error.tooManyEquations', statement.tokens[0].index, {
    limit: MAX_EQUATIONS,
  });
  return equations.slice(0, excess);
}

/** Gives a fault to each statement whose name is not free. */
function checkNames(equations: Equation[], definitions: Definition[], letter: string): void {
  const seen = new Set<string>();
  const check = (statement: Statement, name: string, index: number): void => {
    const key = isReserved(name)
      ? 'error.nameTaken'
      : name === letter
        ? 'error.letterTaken'
        : seen.has(name) && 'error.nameRepeated';
    if (key && name) statement.fault ??= new ExpressionError(key, index, { name });
    seen.add(name);
  };
  for (const { statement, name } of equations)
    check(statement, name, statement.tokens.find(isDerivative)?.index ?? 0);
  for (const { statement, name, args } of definitions) {
    if (!args && equations.some((equation) => equation.name === name.text))
      statement.fault ??= new ExpressionError('error.variableDefined', name.index, { name: name.text });
    check(statement, name.text, name.index);
  }
}

const equationsBox = new StatementCutter();
const exactBox = new StatementCutter();

export function outlineOf(typed: readonly string[], typedExact: readonly string[] | null = null): Outline {
  const statements = equationsBox.cut(typed);
  const sorted = sortStatements(statements);
  // One past the limit is enough to refuse the text.
  sorted.equations.splice(MAX_EQUATIONS + 1);
  const { definitions, conditions } = sorted;
  const stated = statedLetter(statements, sorted);
  const unknowns = unknownsOf(
    statements,
    sorted,
    stated
      ? [stated]
      : USUAL_LETTERS.filter((letter) => !definitions.some(({ name }) => name.text === letter)),
  );
  const names = unknowns.map(({ name }) => name);
  const equations = withinLimit(
    sorted.equations.map((statement, i) => ({
      ...unknowns[i],
      statement,
      order: orderOf(statement, names[i], names),
    })),
  );

  const own = new Set(
    [...names, ...definitions.map(({ name }) => name.text)].filter((name) => name && !isReserved(name)),
  );
  const vocabulary = { names: own, variables: new Set(names) };
  const exact = typedExact ? exactBox.cut(typedExact, names) : [];
  const independent = stated ?? usedLetter([...statements, ...exact], vocabulary) ?? unusedLetter(vocabulary);
  own.add(independent);
  checkNames(equations, definitions, independent);

  const variables = equations.flatMap(({ name, order }) =>
    Array.from({ length: order }, (_, k) => derivativeName(name, k)),
  );
  return {
    independent,
    isLetterStated: stated !== undefined,
    isPlain: independent === 'x' && statements.every(isPlain),
    variables,
    vocabulary,
    statements,
    equations,
    definitions,
    conditions,
    exact,
  };
}

const outlines = new WeakMap<readonly string[], Outline>();

/** The same outline for the same lines, as at each key or frame of a slider. Not for `readText`, which adds faults to it. */
export function keptOutlineOf(equations: readonly string[]): Outline {
  const outline = outlines.get(equations) ?? outlineOf(equations);
  outlines.set(equations, outline);
  return outline;
}
