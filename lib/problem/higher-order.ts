import { SUPERSCRIPT_DIGITS } from '../expression/characters';
import { ExpressionError } from '../expression/error';
import { joinOrders, joinPrimes } from '../expression/primes';
import { scan } from '../expression/scan';
import { spell, type Token } from '../expression/tokens';
import { lastLetter } from '../expression/words';
import type { ParseError, Reading } from './input';
import { outlineOf, type Outline } from './outline';
import { Report } from './report';
import { readText } from './text';

export interface Rewriting {
  /** The first-order lines, or null if the right side has a fault. */
  equations: string[] | null;
  errors: ParseError[];
  readings: Reading[];
  /** Each `y^(k)` that was read as a derivative and not as a power. */
  bracketedOrders: number[];
}

export function derivativeLabel(order: number): string {
  return order <= 3 ? `y${"'".repeat(order)}` : `y^(${order})`;
}

/** y1 = y, y2 = y′, … */
export function legendOf(order: number): string {
  return Array.from(
    { length: order },
    (_, k) => `y${k + 1}\u00a0=\u00a0${derivativeLabel(k).replace(/'/g, '′')}`,
  ).join(',  ');
}

/** The legend if the equations are such a chain as the helper writes, and otherwise null. */
export function chainLegend({ equations }: Outline): string | null {
  const isChain = equations.every(({ name, order, statement }, k) => {
    const isLink =
      k === equations.length - 1 || spell(statement.tokens).replace(/ /g, '') === `y${k + 1}'=y${k + 2}`;
    return name === `y${k + 1}` && order === 1 && isLink;
  });
  return isChain && equations.length > 1 ? legendOf(equations.length) : null;
}

function replaced(text: string, tokens: Token[], replacement: (token: Token) => string): string {
  return tokens.reduceRight(
    (result, token) => result.slice(0, token.index) + replacement(token) + result.slice(token.end),
    text,
  );
}

/** y⁽ᵏ⁾, which is a derivative anywhere, at the length of the token so that columns still hold. */
function withRaisedOrder({ text, order, index, end }: Token): string {
  return (order > 0 ? `${text}⁽${SUPERSCRIPT_DIGITS[order]}⁾` : text).padEnd(end - index);
}

/** Rewrites y^(order) = `typed` as first-order lines in y1 = y, y2 = y', … Constants may follow it after a comma. */
export function rewriteHigherOrder(order: number, typed: string): Rewriting {
  // Mathematical italics take two units each, which would shift what is replaced.
  const text = typed.replace(/[\u{1d400}-\u{1d7ff}]/gu, (letter) => letter.normalize('NFKC'));
  const tokens = joinOrders(joinPrimes(scan(text).tokens), 'y');
  // The whole equation may be typed, left side included.
  const hasHead = tokens[0].text === 'y' && tokens[0].order === order && tokens[1].kind === '=';
  const head = hasHead ? '' : `y${"'".repeat(order)} = `;
  const bracketed = tokens.filter(({ notation }) => notation === 'bracket');
  const tooHigh = tokens
    .slice(hasHead ? 1 : 0)
    .find((token) => token.order >= order && lastLetter(token.text) === 'y');

  const line = head + replaced(text, tooHigh ? [] : bracketed, withRaisedOrder);
  const outline = outlineOf([line]);
  if (tooHigh) {
    const params = { name: text.slice(tooHigh.index, tooHigh.end), highest: derivativeLabel(order - 1) };
    outline.statements[0].fault = new ExpressionError(
      'error.derivativeTooHigh',
      head.length + tooHigh.index,
      params,
    );
  }
  const report = new Report();
  // In x, the lines that it becomes are plain.
  const isPlain = outline.independent === 'x' && outline.statements.length === 1;
  const { reader } = readText({ ...outline, isPlain }, report);
  const errors = report.errors.map((error) => ({
    ...error,
    column: Math.max(1, error.column - head.length),
  }));
  const { readings } = report;
  if (errors.length > 0) return { equations: null, errors, readings, bracketedOrders: [] };

  const derivatives = outline.statements
    .flatMap((statement) => reader.split(statement.tokens))
    .filter((token) => token.text === 'y');
  const last = replaced(line, derivatives, (token) => {
    if (token.order === order) return `y${order}'`;
    // Without its prime, y'x would be a single word.
    const touchesName = token.order > 0 && /^\p{L}/u.test(line.slice(token.end));
    return `y${token.order + 1}${touchesName ? ' ' : ''}`;
  });
  return {
    equations: [
      ...Array.from({ length: order - 1 }, (_, k) => `y${k + 1}' = y${k + 2}`),
      last.replace(/ +/g, ' ').trim(),
    ],
    errors,
    readings,
    bracketedOrders: [
      ...new Set(bracketed.filter((token) => token.order < order).map((token) => token.order)),
    ],
  };
}
