import type { ErrorKey, Params } from '../i18n/translate';

/** A fault in typed text. `index` is its offset in the line, in UTF-16 units. */
export class ExpressionError extends Error {
  constructor(
    readonly messageKey: ErrorKey,
    readonly index: number,
    readonly params: Params = {},
    /** Unknown names that a constant each would cure. */
    readonly missing: readonly string[] = [],
  ) {
    super(messageKey);
  }
}
