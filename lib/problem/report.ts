import { ExpressionError } from '../expression/error';
import type { ErrorKey, Params } from '../i18n/translate';
import { causeOf } from './foreign';
import type { Field, ParseError, Reading } from './input';
import type { Line } from './lines';
import type { Statement } from './statements';

function placed(
  field: Field,
  line: Line,
  { index, messageKey, params, missing }: ExpressionError,
): ParseError {
  const column = Array.from(line.text.slice(0, index)).length + 1;
  return { field, line: line.number, column, messageKey, params, missing };
}

/** Collects what the editor shows under the fields. */
export class Report {
  readonly errors: ParseError[] = [];
  readonly readings: Reading[] = [];
  /** What is valid, but may not be what was meant. */
  readonly doubts: ParseError[] = [];
  private field: Field = 'equations';
  /** The line in hand. */
  line: Line = { number: 1, text: '' };

  refuse(field: Field, messageKey: ErrorKey, params: Params = {}, line = 1): void {
    this.errors.push({ field, line, column: 1, messageKey, params });
  }

  /** Runs `read` unless the statement has a fault. One that `read` throws stays with the statement. */
  read<Result>(field: Field, statement: Statement, read: () => Result): Result | undefined {
    if (statement.fault) return undefined;
    this.field = field;
    this.line = statement.line;
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ExpressionError)) throw error;
      statement.fault = error;
      return undefined;
    }
  }

  /** Tells the statements' faults, in the order of the text. */
  refuseFaults(field: Field, statements: readonly Statement[]): void {
    for (const statement of statements) {
      const { line, fault } = statement;
      if (fault) this.errors.push(placed(field, line, causeOf(fault, statement)));
    }
  }

  /** How the line in hand was read. */
  show(text: string): void {
    this.readings.push({ field: this.field, line: this.line.number, text });
  }

  doubt(doubt: ExpressionError): void {
    this.doubts.push(placed(this.field, this.line, doubt));
  }
}
