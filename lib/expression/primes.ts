import { ExpressionError } from './error';
import { isReserved } from './functions';
import { derivativeName, type Token } from './tokens';
import { lastLetter } from './words';

// Each function here turns one notation for derivatives into name tokens with an order.

const DOTTED = /^(.*?[a-zα-ω])([\u0307\u0308\u20db])(\d*(?:_.*)?)(.*)$/iu;
const DOT_ORDERS = '\u0307\u0308\u20db';
/** In a longer word these are letters, as in höhe. */
const UMLAUT_WORD = /^(?=.{3}).*[äëïöü]/i;
const HIGHEST_ORDER = 99;

export const isDerivative = ({ order }: Token): boolean => order > 0;

/** y'' and, as chemists write it, [A]'. */
export function joinPrimes(tokens: readonly Token[]): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    let token = tokens[at];
    if (token.text === '[' && tokens[at + 1].kind === 'name' && tokens[at + 2].text === ']') {
      const after = tokens[at + 3].kind;
      if (after === "'" || (at === 0 && (after === '(' || after === '='))) {
        token = { ...tokens[at + 1], gap: token.gap };
        at += 2;
      }
    }
    const last = at;
    if (token.kind === 'name') while (tokens[at + 1].kind === "'") at++;
    joined.push(at === last ? token : { ...token, order: at - last, end: tokens[at].end });
  }
  return joined;
}

function undotted(token: Token, primed: ReadonlySet<string>): Token | Token[] {
  const { kind, text } = token;
  if (kind !== 'name' || !/[^ -~]/.test(text) || primed.has(text) || UMLAUT_WORD.test(text)) return token;
  const match = DOTTED.exec(text.normalize('NFD'));
  if (!match) return token;
  const [, letters, dots, index, rest] = match;
  const order = DOT_ORDERS.indexOf(dots) + 1;
  const derivative: Token = {
    ...token,
    text: (letters + index).normalize('NFC'),
    order,
    notation: 'dot',
    letter: 't',
  };
  if (!rest) return derivative;
  return [derivative].concat(undotted({ ...token, text: rest.normalize('NFC'), gap: 'joined' }, primed));
}

/** Newton's ẋ and mẍ. A word that has primes somewhere is a name, dots and all. */
export function joinDots(tokens: readonly Token[], primed: ReadonlySet<string>): Token[] {
  return tokens.flatMap((token) => undotted(token, primed));
}

/** The place after a `name^(k)` or `name^{(k)}` that starts here. */
const endOfOrder = (tokens: readonly Token[], at: number): number =>
  at + (tokens[at + 2].text === '{' ? 7 : 5);

/** The k of a `name^(k)` that starts here. */
function bracketedOrder(tokens: readonly Token[], at: number): number | undefined {
  if (tokens[at].kind !== 'name' || tokens[at + 1].kind !== '^' || isDerivative(tokens[at])) return undefined;
  const end = endOfOrder(tokens, at);
  const [open, order, close] = tokens.slice(tokens[at + 2].text === '{' ? at + 3 : at + 2, end);
  const isOrder =
    open.text === '(' && /^\d+$/.test(order?.text) && close?.text === ')' && tokens[end - 1]?.kind === ')';
  return isOrder && Number(order.text) <= HIGHEST_ORDER ? Number(order.text) : undefined;
}

/** Reads each y^(k) of the given letter as a derivative. */
export function joinOrders(tokens: readonly Token[], letter: string): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at];
    const order = bracketedOrder(tokens, at);
    if (order === undefined || lastLetter(token.text) !== letter) joined.push(token);
    else
      joined.push({
        ...token,
        order,
        notation: 'bracket',
        end: tokens[(at = endOfOrder(tokens, at) - 1)].end,
      });
  }
  return joined;
}

/** y^(4) is a derivative where it leads an equation as its highest one. Elsewhere it is a power, or unclear. */
export function joinLeadingOrder(tokens: Token[]): Token[] {
  const equals = tokens.findIndex(({ kind }) => kind === '=');
  const termEnd = tokens.findIndex(({ kind }, at) => at > 0 && '+-='.includes(kind));
  for (let at = 0; at < equals; at++) {
    const order = bracketedOrder(tokens, at);
    if (!order || isReserved(tokens[at].text)) continue;
    const { text, index } = tokens[at];
    const letter = lastLetter(text);
    const others = tokens.filter(isDerivative);
    const own = others.filter((other) => lastLetter(other.text) === letter);
    const isHighest = own.length > 0 ? own.every((other) => other.order < order) : others.length === 0;
    // The x^(2) of x^(2) y^(4) is a coefficient.
    const end = endOfOrder(tokens, at);
    if (!isHighest || (end < termEnd && tokens[end].kind !== '(' && tokens[end].kind !== '/')) continue;
    const leads = at < termEnd && !tokens.slice(0, termEnd).some(isDerivative);
    // Beside y', y^(2) is a square unless it leads, and then it may be either.
    const maySquare = order === 2 && own.length > 0;
    if (leads && !maySquare) return joinOrders(tokens, letter);
    if (maySquare ? leads : at > termEnd) {
      const params = {
        text: `${text}^(${order})`,
        one: derivativeName(text, order),
        other: `${text}^${order}`,
      };
      throw new ExpressionError('error.twoReadings', index, params);
    }
  }
  return tokens;
}
