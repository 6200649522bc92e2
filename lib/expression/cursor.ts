import { ExpressionError } from './error';
import { spell, type Token } from './tokens';

const MAX_DEPTH = 100;
const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '|': '|' };

/** A place in a list of tokens, and the words for what is wrong there. */
export class Cursor {
  position = 0;
  private depth = 0;

  constructor(private readonly tokens: readonly Token[]) {}

  peek(ahead = 0): Token {
    return this.tokens[this.position + ahead] ?? this.tokens[this.tokens.length - 1];
  }

  at(kind: Token['kind']): boolean {
    return this.tokens[this.position].kind === kind;
  }

  take(): Token {
    return this.tokens[this.position++];
  }

  text(from: number, to = this.position): string {
    return spell(this.tokens.slice(from, to));
  }

  nested<Value>(opener: Token, parse: () => Value): Value {
    if (++this.depth > MAX_DEPTH)
      throw new ExpressionError('error.tooDeep', opener.index, { limit: MAX_DEPTH });
    const value = parse();
    this.depth--;
    return value;
  }

  close(opener: Token): void {
    const closer = CLOSERS[opener.text];
    if (this.peek().text === closer) this.take();
    else if (this.at('end') || this.at(')'))
      throw new ExpressionError('error.unclosedBracket', opener.index, { closer });
    else throw this.leftOver();
  }

  /** For the text from `from` to here. */
  twoReadings(from: number, one: string, other: string): ExpressionError {
    return new ExpressionError('error.twoReadings', this.tokens[from].index, {
      text: this.text(from),
      one,
      other,
    });
  }

  missingValue(): ExpressionError {
    const { kind, text, index } = this.peek();
    if (kind === 'end') return new ExpressionError('error.endsEarly', index);
    if (kind === '|') return new ExpressionError('error.bars', index);
    return new ExpressionError('error.missingValue', index, { text });
  }

  leftOver(): ExpressionError {
    const { kind, text, index } = this.peek();
    if (kind === ')') return new ExpressionError('error.unopenedBracket', index);
    if (kind === ',') return new ExpressionError('error.comma', index);
    if (kind === ';') return new ExpressionError('error.semicolon', index);
    if (kind === '=') return new ExpressionError('error.equalsSign', index);
    if (kind === '<') return new ExpressionError('error.comparison', index);
    if (kind === "'") return new ExpressionError('error.derivativeForm', index);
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
