import { ExpressionError } from '../expression/error';
import { joinLeibniz, type Declared } from '../expression/leibniz';
import { isDerivative, joinDots, joinLeadingOrder, joinPrimes } from '../expression/primes';
import { endAt, scan, type Token } from '../expression/tokens';
import { MAX_STATEMENTS } from './input';
import { filledLines, type Line } from './lines';

export interface Statement {
  line: Line;
  /** Each derivative is one token, and the last is of kind `end`. */
  tokens: Token[];
  /** Why it cannot be read. Its tokens are then what could be made out. */
  fault?: ExpressionError;
}

/** The runs of tokens between the separators that are outside all brackets, each with an `end`. */
export function partsOf(tokens: readonly Token[], separators: string): Token[][] {
  const parts: Token[][] = [[]];
  let open = 0;
  for (const token of tokens) {
    if (token.kind === '(') open++;
    if (token.kind === ')') open--;
    const separates = open <= 0 && separators.includes(token.kind);
    parts[parts.length - 1].push(separates ? endAt(token.index) : token);
    if (separates) parts.push([]);
  }
  return parts;
}

function statementsIn(line: Line): Statement[] {
  const { tokens, fault } = scan(line.text);
  const parts = partsOf(tokens, ',;');
  return parts
    .map((part, i) => ({ line, tokens: joinPrimes(part), fault: i === parts.length - 1 ? fault : undefined }))
    .filter((statement) => statement.tokens.length > 1 || statement.fault);
}

function declaredIn(statements: Statement[]): Declared {
  const primed = new Set<string>();
  const defined = new Set<string>();
  for (const { tokens } of statements) {
    for (const token of tokens) if (isDerivative(token)) primed.add(token.text);
    if (tokens[0].order === 0 && tokens[1]?.kind === '=') defined.add(tokens[0].text);
  }
  return { primed, defined };
}

function joinDerivatives(statement: Statement, declared: Declared): void {
  const { text } = statement.line;
  try {
    if (/[^ -~]/.test(text))
      statement.tokens = statement.tokens.flatMap((token) => joinDots(token, declared.primed));
    if (text.includes('d')) statement.tokens = joinLeibniz(statement.tokens, declared);
    statement.tokens = joinLeadingOrder(statement.tokens);
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    statement.fault ??= error;
  }
}

/** A box's statements. The first one past the limit is the last, and has that as its fault. */
export function statementsOf(typed: readonly string[], variables: readonly string[] = []): Statement[] {
  const statements: Statement[] = [];
  for (const line of filledLines(typed)) {
    statements.push(...statementsIn(line));
    if (statements.length <= MAX_STATEMENTS) continue;
    statements.length = MAX_STATEMENTS + 1;
    const last = statements[MAX_STATEMENTS];
    last.fault = new ExpressionError('error.tooManyStatements', last.tokens[0].index, {
      limit: MAX_STATEMENTS,
    });
    break;
  }
  const { primed, defined } = declaredIn(statements);
  const declared = { primed: new Set([...primed, ...variables]), defined };
  for (const statement of statements) joinDerivatives(statement, declared);
  return statements;
}
