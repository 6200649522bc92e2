import { constantNamed, functionNamed, takesTwoArguments, type FunctionName } from './builtins';
import { ExpressionError } from './error';
import type { Token } from './tokens';
import type { Tree } from './tree';
import { unknownName, type Scope } from './unknown-name';

const MAX_DEPTH = 100;

export interface Parsed {
  tree: Tree;
  /** Precedence decided something that a person could read the other way, as in `1/2x`. */
  surprising: boolean;
}

/**
 * sum     = product { (+ | -) product }
 * product = signed { (* | /) signed | power }
 * signed  = (+ | -) signed | power
 * power   = atom [ ^ signed ]
 */
class Parser {
  surprising = false;
  private position = 0;
  private depth = 0;

  constructor(
    private readonly tokens: readonly Token[],
    private readonly scope: Scope,
  ) {}

  whole(): Tree {
    const tree = this.sum();
    if (!this.at('end')) throw this.leftOver();
    return tree;
  }

  private peek(ahead = 0): Token {
    return this.tokens[this.position + ahead];
  }

  private at(kind: Token['kind']): boolean {
    return this.peek().kind === kind;
  }

  private take(): Token {
    return this.tokens[this.position++];
  }

  private atFactor(): boolean {
    return this.at('name') || this.at('(');
  }

  private nested(opener: Token, parse: () => Tree): Tree {
    if (++this.depth > MAX_DEPTH)
      throw new ExpressionError('error.tooDeep', opener.index, { limit: MAX_DEPTH });
    const tree = parse();
    this.depth--;
    return tree;
  }

  private sum(): Tree {
    let left = this.product();
    while (this.at('+') || this.at('-')) {
      const operator = this.take().kind === '+' ? '+' : '-';
      left = { kind: 'binary', operator, left, right: this.product() };
    }
    return left;
  }

  private product(): Tree {
    let left = this.signed();
    let divided = false;
    while (this.at('*') || this.at('/') || this.atFactor()) {
      const implied = this.atFactor();
      if (implied && divided) this.surprising = true;
      divided = !implied && this.take().kind === '/';
      left = { kind: 'binary', operator: divided ? '/' : '*', left, right: this.signed() };
    }
    return left;
  }

  private signed(): Tree {
    if (!this.at('+') && !this.at('-')) return this.power();
    const sign = this.take();
    if (sign.kind === '-' && this.at('number') && this.peek(1).kind === '^') this.surprising = true;
    const operand = this.nested(sign, () => this.signed());
    return sign.kind === '-' ? { kind: 'negate', operand } : operand;
  }

  private power(): Tree {
    const left = this.atom();
    if (!this.at('^')) return left;
    const caret = this.take();
    const first = this.peek();
    const right = this.nested(caret, () => this.signed());
    // Brackets or raised digits show where the exponent ends.
    const openEnded = first.kind !== '(' && caret.text === '^';
    const runsOn = this.atFactor() || this.at('/') || (this.at('*') && first.kind === '-');
    if (openEnded && (runsOn || right.kind === 'binary')) this.surprising = true;
    return { kind: 'binary', operator: '^', left, right };
  }

  private atom(): Tree {
    if (!this.at('number') && !this.atFactor()) throw this.missingValue();
    const token = this.take();
    if (token.kind === 'number') return { kind: 'number', value: Number(token.text) };
    if (token.kind === 'name') return this.named(token);
    const inner = this.nested(token, () => this.sum());
    this.close(token);
    return inner;
  }

  private named(token: Token): Tree {
    const { text: name } = token;
    const { kind, variables } = this.scope;
    const called = functionNamed(name);
    if (called) return this.call(called, token);
    const constant = constantNamed(name);
    // A pasted e−2x has lost its raised exponent, and 0.5 e-3 is not 0.5e-3.
    if (constant === 'e' && (this.at('-') || this.at('+'))) this.surprising = true;
    if (constant) return { kind: 'constant', name: constant };
    if (name === 'x' && kind !== 'field') return { kind: 'x' };
    if (kind !== 'equation' || !variables.includes(name)) throw unknownName(token, this.scope, this.at("'"));
    if (this.at('(')) throw new ExpressionError('error.variableBracket', token.index, { name });
    return { kind: 'variable', index: variables.indexOf(name) };
  }

  private call(name: FunctionName, token: Token): Tree {
    if (this.at('^') && this.peek(1).kind === '-' && functionNamed(`a${name}`)) {
      throw new ExpressionError('error.writeAs', token.index, { text: `${name}^-1`, cure: `a${name}(…)` });
    }
    if (this.at('^')) throw new ExpressionError('error.functionPower', token.index, { name });
    if (!this.at('(')) throw new ExpressionError('error.functionBrackets', token.index, { name });
    const opener = this.take();
    const args = [this.nested(opener, () => this.sum())];
    while (this.at(',')) {
      this.take();
      args.push(this.nested(opener, () => this.sum()));
    }
    this.close(opener);
    const wantsTwo = takesTwoArguments(name);
    if (args.length !== (wantsTwo ? 2 : 1)) {
      throw new ExpressionError(wantsTwo ? 'error.twoArguments' : 'error.oneArgument', token.index, { name });
    }
    return { kind: 'call', name, args };
  }

  private close(opener: Token): void {
    if (this.at('end')) throw new ExpressionError('error.unclosedBracket', opener.index);
    if (!this.at(')')) throw this.leftOver();
    this.take();
  }

  private missingValue(): ExpressionError {
    const { kind, text, index } = this.peek();
    if (kind === 'end') return new ExpressionError('error.endsEarly', index);
    return new ExpressionError('error.missingValue', index, { text });
  }

  private leftOver(): ExpressionError {
    const { kind, text, index } = this.peek();
    if (kind === ')') return new ExpressionError('error.unopenedBracket', index);
    if (kind === ',') return new ExpressionError('error.comma', index);
    if (kind === '=') return new ExpressionError('error.equalsSign', index);
    if (kind === "'") return new ExpressionError('error.prime', index);
    const before = this.peek(-1);
    if (/^\d{1,3} \d{3}$/.test(`${before.text} ${text}`)) {
      return new ExpressionError('error.writeAs', before.index, {
        text: `${before.text} ${text}`,
        cure: before.text + text,
      });
    }
    return new ExpressionError('error.missingOperator', index, { text });
  }
}

/** Parses tokens up to their `end`. Throws an ExpressionError at the first fault. */
export function parse(tokens: readonly Token[], scope: Scope): Parsed {
  const parser = new Parser(tokens, scope);
  const tree = parser.whole();
  return { tree, surprising: parser.surprising };
}
