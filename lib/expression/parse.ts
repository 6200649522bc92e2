import { number } from './build';
import { Cursor } from './cursor';
import { ExpressionError } from './error';
import { binary, functionNamed, negate, raised, TYPED_AS, type TypedFunction } from './functions';
import { call } from './parse-call';
import { atArguments, namedFactor } from './parse-name';
import { FIXED, type Meaning, type Scope } from './scope';
import type { Token } from './tokens';
import type { Tree } from './tree';

export interface Parsed extends Meaning {
  /** It was split or bracketed, or precedence decided something that a person could read the other way, as in `1/2x`. */
  surprising: boolean;
}

/**
 * sum     = product { (+ | -) product }
 * product = signed { (* | /) signed | power }
 * signed  = (+ | -) signed | power
 * power   = atom [ ^ signed ]
 * atom    = number | name | ( sum ) | "|" sum "|" | √ atom | function [ ^ number ] ( arguments | letters )
 */
export class Parser extends Cursor {
  surprising = false;
  varies = FIXED;
  isInBars = false;
  private hasSeenBars = false;

  constructor(
    tokens: readonly Token[],
    readonly scope: Scope,
  ) {
    super(tokens);
  }

  sum(): Tree {
    let left = this.product();
    while (this.at('+') || this.at('-')) {
      const operator = this.take().kind === '+' ? '+' : '-';
      left = binary(operator, left, this.product());
    }
    return left;
  }

  atFactor(): boolean {
    const { kind } = this.peek();
    return kind === 'name' || kind === '(' || kind === '√' || (kind === '|' && !this.isInBars);
  }

  functionAt(): TypedFunction | undefined {
    const { kind, text, order } = this.peek();
    return kind === 'name' && order === 0 && !this.scope.names.has(text) ? functionNamed(text) : undefined;
  }

  atValueName(): boolean {
    return this.at('name') && !this.functionAt();
  }

  /** At letters side by side that follow without a space. */
  private atWord(): boolean {
    return this.at('name') && this.peek().gap === 'none' && this.peek(1).gap === 'joined';
  }

  private product(): Tree {
    const start = this.position;
    let left = this.signed();
    let divided = false;
    while (this.at('*') || this.at('/') || this.atFactor()) {
      const implied = this.atFactor();
      if (implied && divided) this.surprising = true;
      // In |2|y| - 1| the second bar may open as well as close.
      if (this.at('|') && this.hasSeenBars && '+-'.includes(this.peek(1).kind))
        throw new ExpressionError('error.bars', this.peek().index);
      divided = !implied && this.take().kind === '/';
      const operand = this.position;
      // In (x + y)/2xy, unlike 1/2xy, a whole word after the number most likely belongs to it.
      const takesWord = divided && this.at('number') && this.peek(-2).kind !== 'number';
      left = binary(divided ? '/' : '*', left, this.signed());
      if ((divided && this.peek().gap === 'joined') || (takesWord && this.atWord()))
        throw this.runsOn(start, operand);
    }
    return left;
  }

  /** In `q/RC` and `e^xy` the word may belong to the operand whole, or only with its first letter. */
  private runsOn(start: number, operand: number): ExpressionError {
    const cut = this.position;
    do this.power();
    while (this.peek().gap === 'joined');
    const whole = `${this.text(start, operand)}(${this.text(operand)})`;
    return this.twoReadings(start, whole, `${this.text(start, cut)}*${this.text(cut)}`);
  }

  private signed(): Tree {
    const { kind } = this.peek();
    if (kind !== '+' && kind !== '-') return this.power();
    const sign = this.take();
    if (sign.kind === '-' && this.at('number') && this.peek(1).kind === '^') this.surprising = true;
    const operand = this.nested(sign, () => this.signed());
    return sign.kind === '-' ? negate(operand) : operand;
  }

  private power(): Tree {
    const start = this.position;
    const { kind, text } = this.peek();
    const left = this.atom();
    if (!this.at('^')) return left;
    const isName = kind === 'name' && this.position === start + 1 && this.scope.names.has(text);
    const caret = this.take();
    const exponent = this.position;
    const first = this.peek();
    const right = this.nested(caret, () => this.signed());
    // Brackets or raised digits show where the exponent ends.
    const openEnded = first.kind !== '(' && caret.text === '^';
    // In e^-2kt, unlike x^2yz, a whole word after the number most likely belongs to it.
    const takesWord = openEnded && (text === 'e' || first.kind === '-');
    if (this.peek().gap === 'joined' || (takesWord && this.atWord())) throw this.runsOn(start, exponent);
    const runsOn = this.atFactor() || this.at('/') || (this.at('*') && first.kind === '-');
    if (openEnded && (runsOn || right.kind === 'binary')) this.surprising = true;
    if (isName && left.kind === 'variable' && atArguments(this, [this.scope.letter])) {
      this.surprising = true;
      if (this.scope.writesArguments) this.position += 3;
    }
    const tree = raised(left, right);
    if (TYPED_AS.has(tree)) this.surprising = true;
    return tree;
  }

  private atom(): Tree {
    const { kind } = this.peek();
    if (kind === 'number') return this.number();
    if (kind === '(') return this.bracket();
    if (kind === '√') return this.root();
    if (kind === '|' && !this.isInBars) return this.bars();
    if (kind !== 'name') throw this.missingValue();
    const called = this.functionAt();
    return called ? call(this, called) : namedFactor(this);
  }

  number(): Tree {
    const value = Number(this.take().text);
    // 1e is on its way to 1e-6.
    const { text, gap } = this.peek();
    if (text === 'e' && gap === 'none' && this.peek(1).kind !== '^') this.surprising = true;
    return number(value);
  }

  private bracket(): Tree {
    const opener = this.take();
    const inner = this.nested(opener, () => this.sum());
    this.close(opener);
    return inner;
  }

  bars(): Tree {
    this.isInBars = this.surprising = true;
    const inner = this.bracket();
    this.isInBars = false;
    this.hasSeenBars = true;
    return { kind: 'call', name: 'abs', args: [inner] };
  }

  /** Plain text has no bar over a root, so one that runs on, as √2gh does, has two readings. */
  private root(): Tree {
    const start = this.position;
    const sign = this.take();
    const isClosed = this.at('(') || this.at('|');
    const radicand = this.nested(sign, () => this.atom());
    this.surprising = true;
    // Nobody prints √1 or √4 by itself.
    const isSquare =
      sign.text === '√' && radicand.kind === 'number' && Number.isInteger(Math.sqrt(radicand.value));
    const startsSum = isSquare && (this.at('+') || this.at('-'));
    const runsOn =
      this.peek().gap !== 'space' && (this.atValueName() || (this.at('(') && radicand.kind !== 'number'));
    if (!isClosed && (startsSum || runsOn || this.at('^'))) throw this.unclearEnd(start, start + 1);
    return { kind: 'call', name: sign.text === '√' ? 'sqrt' : 'cbrt', args: [radicand] };
  }

  /** For an argument without brackets, which may or may not take in what comes next. */
  unclearEnd(start: number, argument: number): ExpressionError {
    const cut = this.position;
    const operator = this.atFactor() ? '*' : this.take().kind;
    const rest = this.position;
    this.nested(this.peek(), () => this.signed());
    while (this.peek().gap === 'joined') this.power();
    const [name, inner, after] = [
      this.text(start, argument),
      this.text(argument, cut),
      operator + this.text(rest),
    ];
    return this.twoReadings(start, `${name}(${inner})${after}`, `${name}(${inner}${after})`);
  }
}

/** Parses tokens whose words are split, up to their `end`. Throws an ExpressionError at the first fault. */
export function parse(tokens: readonly Token[], scope: Scope): Parsed {
  const parser = new Parser(tokens, scope);
  const tree = parser.sum();
  if (!parser.at('end')) throw parser.leftOver();
  const surprising = parser.surprising || tokens.some(({ gap }) => gap === 'joined');
  return { tree, varies: parser.varies, surprising };
}
