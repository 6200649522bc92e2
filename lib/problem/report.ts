import { ExpressionError } from '../expression/error';
import { parse } from '../expression/parse';
import { print } from '../expression/print';
import type { Token } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import type { Scope } from '../expression/unknown-name';
import type { ErrorKey, Params } from '../i18n/translate';
import type { Line } from './lines';
import type { Field, ParseError, Reading } from './input';

/** Parses the expression that ends a line. `label` stands before its reading. */
export type ParseRest = (tokens: Token[], scope: Scope, label?: string) => Tree;

/** Collects what the editor shows under the fields. */
export class Report {
  readonly errors: ParseError[] = [];
  readonly readings: Reading[] = [];

  refuse(field: Field, messageKey: ErrorKey, params: Params = {}, line = 1): void {
    this.errors.push({ field, line, column: 1, messageKey, params });
  }

  /** Runs `read` on one line; a fault in the text is recorded and gives undefined. */
  readLine<Result>(field: Field, line: Line, read: (parseRest: ParseRest) => Result): Result | undefined {
    try {
      return read((tokens, scope, label = '') => {
        const { tree, surprising } = parse(tokens, scope);
        if (surprising)
          this.readings.push({
            field,
            line: line.number,
            text:
              label +
              print(tree, { independent: 'x', variables: [...scope.variables], constants: [], formulas: [] }),
          });
        return tree;
      });
    } catch (error) {
      if (!(error instanceof ExpressionError)) throw error;
      const column = Array.from(line.text.slice(0, error.index)).length + 1;
      this.errors.push({
        field,
        line: line.number,
        column,
        messageKey: error.messageKey,
        params: error.params,
      });
      return undefined;
    }
  }
}
