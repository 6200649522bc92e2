import { ExpressionError } from '../expression/error';
import { joinLeibniz, type Declared } from '../expression/leibniz';
import { isDerivative, joinDots, joinLeadingOrder, joinPrimes } from '../expression/primes';
import { scan } from '../expression/scan';
import { endAt, type Token } from '../expression/tokens';
import { MAX_STATEMENTS } from './input';
import { filledLines, type Line } from './lines';

export interface Statement {
  line: Line;
  /** Each derivative is one token, and the last is of kind `end`. */
  tokens: Token[];
  /** Why it cannot be read. Its tokens are then what could be made out. */
  fault?: ExpressionError;
}

/** As typed, up to its separator or its comment. */
export function textOf({ line: { text }, tokens }: Statement): string {
  // Tokens end early at a character that cannot be read.
  const end = tokens[tokens.length - 1].index;
  const rest = /^(?![,;])(?:[^,;#]|,\d){0,80}/.exec(text.slice(end))?.[0] ?? '';
  return text.slice(tokens[0].index, end) + rest;
}

/** The runs of tokens between the separators that are outside all brackets, each with an `end`. */
export function partsOf(tokens: readonly Token[], separators: string): Token[][] {
  const parts: Token[][] = [];
  let from = 0;
  for (let at = 0, open = 0; at < tokens.length; at++) {
    const { kind } = tokens[at];
    if (kind === '(') open++;
    else if (kind === ')') open--;
    else if (open <= 0 && separators.includes(kind)) {
      parts.push([...tokens.slice(from, at), endAt(tokens[at].index)]);
      from = at + 1;
    }
  }
  parts.push(tokens.slice(from));
  return parts;
}

/** A statement as far as it can be read without the other lines. */
type Piece = Omit<Statement, 'line'>;

function piecesOf(text: string): Piece[] {
  const { tokens, fault } = scan(text);
  const parts = partsOf(tokens, ',;');
  return parts
    .map((part, i) => ({ tokens: joinPrimes(part), fault: i === parts.length - 1 ? fault : undefined }))
    .filter((piece) => piece.tokens.length > 1 || piece.fault);
}

function declaredIn(statements: Statement[], variables: readonly string[]): Declared {
  const primed = new Set(variables);
  const defined = new Set<string>();
  for (const { tokens } of statements) {
    for (const { text } of tokens.filter(isDerivative)) primed.add(text);
    if (tokens[0].order === 0 && tokens[1]?.kind === '=') defined.add(tokens[0].text);
  }
  return { primed, defined };
}

/** The `3.` or `(3)` before an exercise would be read as a factor. */
function checkLabel({ line, tokens }: Statement): void {
  const [{ index }] = tokens;
  const label = /^(?:\d+\.|\(\d+\))(?=\s+[^-+*/^\s])/.exec(line.text.slice(index))?.[0];
  if (label && tokens.some(isDerivative)) throw new ExpressionError('error.notMaths', index, { text: label });
}

function joinDerivatives(statement: Statement, declared: Declared): void {
  const { text } = statement.line;
  const isAscii = /^[ -~]*$/.test(text);
  try {
    if (!isAscii) statement.tokens = joinDots(statement.tokens, declared.primed);
    if (!isAscii || text.includes('d')) statement.tokens = joinLeibniz(statement.tokens, declared);
    statement.tokens = joinLeadingOrder(statement.tokens);
    checkLabel(statement);
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    statement.fault ??= error;
  }
}

/** Cuts a box's text into statements. It keeps the latest text's lines, since a keystroke changes only one. */
export class StatementCutter {
  private latest = new Map<string, Piece[]>();

  /** The first statement past the limit is the last, and has that as its fault. */
  cut(typed: readonly string[], variables: readonly string[] = []): Statement[] {
    const before = this.latest;
    this.latest = new Map();
    const statements: Statement[] = [];
    for (const line of filledLines(typed)) {
      const pieces = before.get(line.text) ?? piecesOf(line.text);
      this.latest.set(line.text, pieces);
      statements.push(...pieces.map((piece) => ({ line, ...piece })));
      if (statements.length <= MAX_STATEMENTS) continue;
      statements.length = MAX_STATEMENTS + 1;
      const last = statements[MAX_STATEMENTS];
      last.fault = new ExpressionError('error.tooManyStatements', last.tokens[0].index, {
        limit: MAX_STATEMENTS,
      });
      break;
    }
    const declared = declaredIn(statements, variables);
    for (const statement of statements) joinDerivatives(statement, declared);
    return statements;
  }
}
