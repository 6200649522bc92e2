import { ExpressionError } from '../expression/error';
import { tokenize, type Token } from '../expression/tokens';
import type { ParseError, Reading } from './input';
import { Report } from './report';

export interface Rewriting {
  /** The first-order lines, or null if the right side has a fault. */
  equations: string[] | null;
  errors: ParseError[];
  readings: Reading[];
  /** Each `y^(k)` that was read as a derivative and not as a power. */
  bracketedOrders: number[];
}

export function derivativeName(order: number): string {
  return order <= 3 ? `y${"'".repeat(order)}` : `y^(${order})`;
}

interface Derivative extends Token {
  order: number;
  bracketed: boolean;
}

const isDerivative = (token: Token): token is Derivative => 'order' in token;

/** Joins each y with its primes or its `^(k)` into one name. */
function joinDerivatives(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    if (token.kind !== 'name' || token.text !== 'y') {
      joined.push(token);
      continue;
    }
    const following = tokens.slice(at + 1, at + 5).map(({ text }) => text);
    const bracket = /^\^ \( (\d+) \)$/.exec(following.join(' '));
    let order = bracket ? Number(bracket[1]) : 0;
    if (bracket) at += following.length;
    else for (; tokens[at + 1].kind === "'"; at++) order++;
    const derivative = {
      ...token,
      text: derivativeName(order),
      end: tokens[at].end,
      order,
      bracketed: !!bracket,
    };
    joined.push(derivative);
  }
  return joined;
}

function renamed(text: string, tokens: Token[]): string {
  let result = '';
  let copied = tokens[0].index;
  tokens.forEach((token, at) => {
    if (!isDerivative(token)) return;
    // Without its prime, y'x would become the single name y2x.
    const touchesName = tokens[at + 1].kind === 'name' && tokens[at + 1].index === token.end;
    result += `${text.slice(copied, token.index)}y${token.order + 1}${touchesName ? ' ' : ''}`;
    copied = token.end;
  });
  return (result + text.slice(copied)).trim();
}

/** Rewrites y^(order) = `text` as first-order lines in y1 = y, y2 = y', … */
export function rewriteHigherOrder(order: number, text: string): Rewriting {
  const report = new Report();
  const variables = Array.from({ length: order }, (_, k) => derivativeName(k));
  const rightSide = report.readLine('equations', { number: 1, text }, (parseRest) => {
    const all = joinDerivatives(tokenize(text));
    // The whole equation may be typed, left side included.
    const tokens = all[0].text === derivativeName(order) && all[1].kind === '=' ? all.slice(2) : all;
    if (tokens.some(({ kind }) => kind === '=')) {
      throw new ExpressionError('error.equationForm', tokens[0].index, { name: `y${"'".repeat(order - 1)}` });
    }
    const tooHigh = tokens.filter(isDerivative).find((derivative) => derivative.order >= order);
    if (tooHigh) {
      const params = { name: text.slice(tooHigh.index, tooHigh.end), highest: variables[order - 1] };
      throw new ExpressionError('error.derivativeTooHigh', tooHigh.index, params);
    }
    parseRest(tokens, { kind: 'equation', variables });
    return tokens;
  });

  const { errors, readings } = report;
  if (!rightSide) return { equations: null, errors, readings, bracketedOrders: [] };
  const bracketed = rightSide.filter(isDerivative).filter((derivative) => derivative.bracketed);
  return {
    equations: variables.map(
      (_, k) => `y${k + 1}' = ${k + 1 < order ? `y${k + 2}` : renamed(text, rightSide)}`,
    ),
    errors,
    readings,
    bracketedOrders: [...new Set(bracketed.map((derivative) => derivative.order))],
  };
}
