import { number } from './build';
import { constantNamed } from './builtins';
import { Cursor } from './cursor';
import { ExpressionError } from './error';
import {
  binary,
  conditional,
  functionNamed,
  IF,
  negate,
  raised,
  TYPED_AS,
  type Comparison,
  type TypedFunction,
} from './functions';
import { derivativeName, type Token } from './tokens';
import type { Tree } from './tree';

/** What a value changes with. Each includes those before it. */
export const FIXED = 0;
export const WITH_X = 1;
export const WITH_Y = 2;

export interface Meaning {
  tree: Tree;
  varies: number;
  /** Of a name that is defined as `f(t)` or `f(x, y)`: what stands in its brackets. */
  args?: string[];
}

export interface Scope {
  /** The independent variable. */
  letter: string;
  /** The problem's own names, which win over functions. */
  names: ReadonlySet<string>;
  /** Whether `y²(x)` is y squared. Without a `y(x)` anywhere, it is y²·x. */
  writesArguments: boolean;
  /** Throws if the name may not stand here. */
  meaningOf: (token: Token) => Meaning;
}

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
class Parser extends Cursor {
  surprising = false;
  varies = FIXED;
  private isInBars = false;
  private hasSeenBars = false;

  constructor(
    tokens: readonly Token[],
    private readonly scope: Scope,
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

  private atFactor(): boolean {
    const { kind } = this.peek();
    return kind === 'name' || kind === '(' || kind === '√' || (kind === '|' && !this.isInBars);
  }

  private functionAt(): TypedFunction | undefined {
    const { kind, text, order } = this.peek();
    return kind === 'name' && order === 0 && !this.scope.names.has(text) ? functionNamed(text) : undefined;
  }

  private atValueName(): boolean {
    return this.at('name') && !this.functionAt();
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
      left = binary(divided ? '/' : '*', left, this.signed());
      if (divided && this.peek().gap === 'joined') throw this.runsOn(start, operand);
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
    if (!this.at('+') && !this.at('-')) return this.power();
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
    const next = this.peek();
    // In e^-2kt, unlike x^2yz, a whole word after the number most likely belongs to it.
    const takesWord = openEnded && (text === 'e' || first.kind === '-') && next.gap === 'none';
    if (next.gap === 'joined' || (takesWord && this.at('name') && this.peek(1).gap === 'joined'))
      throw this.runsOn(start, exponent);
    const runsOn = this.atFactor() || this.at('/') || (this.at('*') && first.kind === '-');
    if (openEnded && (runsOn || right.kind === 'binary')) this.surprising = true;
    if (isName && left.kind === 'variable' && this.atArguments([this.scope.letter])) {
      this.surprising = true;
      if (this.scope.writesArguments) this.position += 3;
    }
    const tree = raised(left, right);
    if (TYPED_AS.has(tree)) this.surprising = true;
    return tree;
  }

  private atom(): Tree {
    if (this.at('(')) return this.bracket();
    if (this.at('√')) return this.root();
    if (this.at('|') && !this.isInBars) return this.bars();
    const called = this.functionAt();
    if (called) return this.call(called);
    if (this.at('name')) return this.named();
    if (!this.at('number')) throw this.missingValue();
    return this.number();
  }

  private number(): Tree {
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

  private bars(): Tree {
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
    if (!isClosed && (this.at('^') || (this.atValueName() && this.peek().gap !== 'space')))
      throw this.unclearEnd(start, start + 1);
    return { kind: 'call', name: sign.text === '√' ? 'sqrt' : 'cbrt', args: [radicand] };
  }

  /** For an argument without brackets, which may or may not take in what comes next. */
  private unclearEnd(start: number, argument: number): ExpressionError {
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

  private atArguments(args: string[]): boolean {
    if (!this.at('(')) return false;
    return args.every((name, i) => {
      const { text, order } = this.peek(2 * i + 1);
      return (
        derivativeName(text, order) === name &&
        this.peek(2 * i + 2).kind === (i < args.length - 1 ? ',' : ')')
      );
    });
  }

  /** A name by itself, or with its own arguments, as `y(t)`. */
  private value(): Meaning {
    const token = this.take();
    const constant = token.order === 0 && constantNamed(token.text);
    // A pasted e−2x has lost its raised exponent, and 0.5 e-3 is not 0.5e-3.
    if (constant === 'e' && (this.at('-') || this.at('+'))) this.surprising = true;
    if (constant) return { tree: { kind: 'constant', name: constant }, varies: FIXED };
    const meaning = this.scope.meaningOf(token);
    const { letter } = this.scope;
    this.varies = Math.max(this.varies, meaning.varies);
    if (token.notation === 'dot' || token.notation === 'bracket') this.surprising = true;
    if (this.at('(') && token.text !== letter && (meaning.args || meaning.varies > FIXED)) {
      const args = [meaning.args ?? [], [letter]].find(
        (names) => names.length > 0 && this.atArguments(names),
      );
      if (args) this.position += 2 * args.length + 1;
    }
    return meaning;
  }

  private named(): Tree {
    const start = this.position;
    const token = this.peek();
    const { tree, varies, args } = this.value();
    const { letter, names } = this.scope;
    if (this.position > start + 1 || !this.at('(') || token.text === letter || !names.has(token.text))
      return tree;

    const name = derivativeName(token.text, token.order);
    if (args)
      throw new ExpressionError('error.formulaArguments', token.index, {
        name,
        head: `${name}(${args.join(', ')})`,
      });
    const isProduct = varies === FIXED ? !this.atArguments([letter]) : this.bracketHoldsVariable();
    if (!isProduct) throw new ExpressionError('error.variableBracket', token.index, { name });
    this.surprising = true;
    return tree;
  }

  private bracketHoldsVariable(): boolean {
    for (let ahead = 1, open = 1; open > 0 && this.peek(ahead).kind !== 'end'; ahead++) {
      const token = this.peek(ahead);
      if (token.kind === '(') open++;
      if (token.kind === ')') open--;
      const isOwn = token.kind === 'name' && this.scope.names.has(token.text);
      if (isOwn && this.scope.meaningOf(token).varies === WITH_Y) return true;
    }
    return false;
  }

  private call(called: TypedFunction): Tree {
    const start = this.position;
    const token = this.take();
    const exponent = this.at('^') ? this.functionPower(called, token) : undefined;
    let tree: Tree;
    if (this.at('('))
      tree = called === IF ? this.conditional(token) : called.apply(this.arguments(called, token));
    else if (called.arity > 1) throw this.wrongArguments(called, token);
    else tree = called.apply([this.bareArgument(start, token)]);
    return exponent ? binary('^', tree, exponent) : tree;
  }

  /** The 2 of sin²x. */
  private functionPower({ name }: TypedFunction, { index }: Token): Tree {
    this.take();
    const isBracketed = this.at('(') && this.peek(2).kind === ')';
    const exponent = this.peek(isBracketed ? 1 : 0);
    const sign = this.at('(') ? 1 : 0;
    const isInverse = this.peek(sign).kind === '-' && this.peek(sign + 1).text === '1';
    if (isInverse && functionNamed(`a${name}`)) {
      const params = { text: `${name}^-1`, one: `a${name}(…)`, other: `1/${name}(…)` };
      throw new ExpressionError('error.twoReadings', index, params);
    }
    if (exponent.kind !== 'number') throw new ExpressionError('error.functionPower', index, { name });
    this.position += isBracketed ? 3 : 1;
    this.surprising = true;
    return number(Number(exponent.text));
  }

  /** The number and the letters that follow a function without a space. */
  private bareArgument(start: number, token: Token): Tree {
    this.surprising = true;
    if (this.at('|') && !this.isInBars) return this.bars();
    const argument = this.position;
    const needsBrackets = (): ExpressionError =>
      new ExpressionError('error.functionBrackets', token.index, { name: token.text });
    if (!this.at('number') && !this.atValueName()) throw needsBrackets();
    let tree = this.at('number') ? this.number() : this.value().tree;
    while (this.atValueName() && this.peek().gap !== 'space') tree = binary('*', tree, this.value().tree);
    if (this.at('number')) throw needsBrackets();
    if (this.at('*') || this.at('/') || this.at('^') || (this.atFactor() && !this.functionAt()))
      throw this.unclearEnd(start, argument);
    return tree;
  }

  private wrongArguments({ name, arity }: TypedFunction, { index }: Token): ExpressionError {
    if (name === IF.name) return new ExpressionError('error.comparison', index);
    return new ExpressionError(arity === 2 ? 'error.twoArguments' : 'error.oneArgument', index, { name });
  }

  /** Whatever follows a comma, up to the closing bracket. */
  private laterArguments(opener: Token): Tree[] {
    const args: Tree[] = [];
    while (this.at(',')) args.push(this.nested(this.take(), () => this.sum()));
    this.close(opener);
    return args;
  }

  private arguments(called: TypedFunction, token: Token): Tree[] {
    const opener = this.take();
    const args = [this.nested(opener, () => this.sum()), ...this.laterArguments(opener)];
    if (args.length !== called.arity) throw this.wrongArguments(called, token);
    return args;
  }

  private conditional(token: Token): Tree {
    const opener = this.take();
    const first = this.nested(opener, () => this.sum());
    const comparisons: Comparison[] = [];
    while (this.at('<'))
      comparisons.push({ sign: this.take().text, right: this.nested(opener, () => this.sum()) });
    const branches = comparisons.length > 0 ? this.laterArguments(opener) : [];
    if (branches.length !== 2) throw this.wrongArguments(IF, token);
    return conditional(first, comparisons, branches[0], branches[1]);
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
