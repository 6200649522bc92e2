import type { Scope } from './scope';
import { Stretch } from './stretch';
import type { Token } from './tokens';

/** Text that has a reading by the rules, and most likely means something else: `e^2x`, or what a PDF leaves of 3e²ˣ. */
export interface Slip {
  index: number;
  /** As typed. */
  text: string;
  /** The reading by the rules and the likely one, each written so that it has no other. */
  one: string;
  other: string;
}

/** Where a slip that starts at a given token ends, and its two readings. */
type Found = [end: number, one: string, other: string] | undefined;
type Rule = (stretch: Stretch, at: number) => Found;

/** `3e-2x` and `1.5 e-3` */
const scientific: Rule = (stretch, at) => {
  const { tokens } = stretch;
  const { text } = tokens[at];
  const digits = tokens[at + 3];
  if (tokens[at + 1].text === 'e' && tokens[at + 2].kind === '-' && /^\d+$/.test(digits.text)) {
    const isLopsided = stretch.touches(at + 3) && stretch.touches(at + 1) !== stretch.touches(at + 2);
    return isLopsided ? [at + 4, `${text}e - ${digits.text}`, `${text}e-${digits.text}`] : undefined;
  }
  // Nobody prints 1e²ˣ.
  const match = text.includes('e') && /^(?!1e)([\d.]+)e(-?\d\d?)$/.exec(text);
  const end = match ? stretch.endOfTouching(at + 1) : at + 1;
  if (!match || !stretch.holdsLetter(at + 1, end)) return undefined;
  const word = stretch.text(at + 1, end);
  return [end, `${text}*${word}`, `${match[1]}e^(${match[2]}${word})`];
};

/** `9·81`, `3 × 104` and `10−3`, with the signs that only print has. */
const printedSign: Rule = (stretch, at) => {
  const { tokens } = stretch;
  const sign = stretch.line[tokens[at + 1].index];
  if (sign === '*' || sign === '-' || tokens[at + 2].kind !== 'number' || tokens[at + 3].kind === '^')
    return undefined;
  const [left, right] = [tokens[at].text, tokens[at + 2].text];
  // In x²·3 the 2 is no number of its own.
  if (tokens[at - 1]?.kind === '^') return undefined;
  if (tokens[at + 1].kind === '*' && /^10[1-9]\d?$/.test(right))
    return [at + 3, `${left}*${right}`, `${left}*10^${right.slice(2)}`];
  if (!stretch.touches(at + 1) || !stretch.touches(at + 2) || /\D/.test(left + right)) return undefined;
  if (sign === '·') return [at + 3, `${left}*${right}`, `${left}.${right}`];
  return tokens[at + 1].kind === '-' && left === '10'
    ? [at + 3, `10 - ${right}`, `10^(-${right})`]
    : undefined;
};

/** `e^2x`, `2^-3t` and `e^-t/τ`. In `10^-3t` the power is a factor. */
const openExponent: Rule = (stretch, at) => {
  const { tokens } = stretch;
  const base = tokens[at].text;
  if (tokens[at + 1].text !== '^' || base === '10') return undefined;
  const isNegative = tokens[at + 2].kind === '-';
  const first = isNegative ? at + 3 : at + 2;
  const raised = (end: number): string => `${base}^(${stretch.text(at + 2, end)})`;
  const isNumber = tokens[first].kind === 'number';
  const cut = isNumber ? first + 1 : first;
  const end = stretch.endOfTouching(cut);
  if (end === cut) return undefined;
  if (isNumber) return [end, `${raised(cut)}*${stretch.text(cut, end)}`, raised(end)];
  if (!isNegative || tokens[end].kind !== '/' || !stretch.touches(end)) return undefined;
  const last = stretch.endOfTouching(end + 1);
  return last > end + 1 ? [last, raised(end) + stretch.text(end, last), raised(last)] : undefined;
};

const ofNumber: Rule = (stretch, at) => {
  const { text } = stretch.tokens[at];
  const { kind } = stretch.tokens[at + 1];
  if (stretch.scope.hasDecimalCommas && /^[1-9]\d{0,2}\.000$/.test(text))
    return [at + 1, text.slice(0, -4), text.replace('.', '')];
  if (kind === 'name') return scientific(stretch, at);
  if (kind === '*' || kind === '-') return printedSign(stretch, at);
  if (kind !== '^') return undefined;
  // 2.10^3, with a point for the product
  return /^\d+\.10$/.test(text)
    ? [at + 1, text.slice(0, -1), text.replace('.', '*')]
    : openExponent(stretch, at);
};

/** `e−2x` and `e(-x)`, whose exponents have been lowered. */
const ofE: Rule = (stretch, at) => {
  const { kind } = stretch.tokens[at + 1];
  if (kind !== '-' && kind !== '(') return openExponent(stretch, at);
  const first = kind === '-' ? at + 2 : at + 1;
  const end = stretch.endOfTouching(first);
  if (!stretch.holdsLetter(first, end)) return undefined;
  const rest = stretch.text(first, end);
  return kind === '-' ? [end, `e - ${rest}`, `e^(-${rest})`] : [end, `e*${rest}`, `e^${rest}`];
};

/** `Asin(t)`, and `pI` beside the names p and I. */
const ofBuiltin: Rule = ({ tokens, line, scope: { names } }, at) => {
  const { text, index } = tokens[at];
  if (text[0] === 'A' && /^A(sin|cos|tan)h?$/.test(text))
    return [at + 1, text.toLowerCase(), `A ${text.slice(1)}`];
  const isProduct = text.toLowerCase() === 'pi' && names.has(line[index]) && names.has(line[index + 1]);
  return isProduct ? [at + 1, 'π', `${text[0]} ${text[1]}`] : undefined;
};

/** `y^1/2` */
const ofCaret: Rule = (stretch, at) => {
  const { tokens } = stretch;
  const slash = tokens[at + 1].kind === '-' ? at + 3 : at + 2;
  if (tokens[at].text !== '^' || tokens[slash - 1].text !== '1' || tokens[slash].kind !== '/')
    return undefined;
  const [top, bottom] = [stretch.text(at + 1, slash), tokens[slash + 1]];
  return bottom.kind === 'number' && stretch.touches(slash)
    ? [slash + 2, `^(${top})/${bottom.text}`, `^(${top}/${bottom.text})`]
    : undefined;
};

/** `y/2x` and `y/x(1 + x)`. The quotients of `1/2x` and `k/m(x - 1)` are factors. */
const ofSlash: Rule = (stretch, at) => {
  const { tokens } = stretch;
  const cut = stretch.endOfFactor(at + 1);
  const end = cut > at + 1 ? stretch.endOfTouching(cut) : cut;
  if (end === cut) return undefined;
  const isFraction = tokens[at - 1].kind === 'number' && tokens[at - 2]?.kind !== '^';
  if (tokens[at + 1].kind === 'number' ? isFraction : !stretch.varies(at + 1, cut)) return undefined;
  return [end, `${stretch.text(at, cut)}*${stretch.text(cut, end)}`, `/(${stretch.text(at + 1, end)})`];
};

/** The number that a book sets beside an equation. */
const ofBracket: Rule = (stretch, at) => {
  const { tokens } = stretch;
  if (at === 0 || at !== tokens.length - 4 || stretch.touches(at)) return undefined;
  const [before, , { kind, text }] = tokens.slice(at - 1);
  const followsValue = before.kind === 'number' || before.kind === ')' || stretch.isValue(at - 1);
  return followsValue && kind === 'number' ? [at + 3, `*${text}`, `# (${text})`] : undefined;
};

const ofName: Rule = (stretch, at) => {
  const { text } = stretch.tokens[at];
  if (stretch.scope.names.has(text)) return undefined;
  return text === 'e' ? ofE(stretch, at) : ofBuiltin(stretch, at);
};

const RULES: Partial<Record<Token['kind'], Rule>> = {
  number: ofNumber,
  name: ofName,
  '^': ofCaret,
  '/': ofSlash,
  '(': ofBracket,
};

/** The first slip in tokens that parse. */
export function slipIn(tokens: readonly Token[], line: string, scope: Scope): Slip | undefined {
  const stretch = new Stretch(tokens, line, scope);
  for (let at = 0; at < tokens.length; at++) {
    const found = RULES[tokens[at].kind]?.(stretch, at);
    if (!found) continue;
    const [end, one, other] = found;
    const { index } = tokens[at];
    return { index, text: line.slice(index, tokens[end - 1].end), one, other };
  }
  return undefined;
}
