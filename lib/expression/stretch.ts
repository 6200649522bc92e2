import { functionNamed } from './functions';
import { FIXED, type Scope } from './scope';
import { spell, type Token } from './tokens';

/** Tokens that parse, for looking at their parts by place. Each `endOf…` gives `from` itself if no such part starts there. */
export class Stretch {
  constructor(
    readonly tokens: readonly Token[],
    readonly line: string,
    readonly scope: Scope,
  ) {}

  touches(at: number): boolean {
    return this.tokens[at].gap !== 'space';
  }

  isValue(at: number): boolean {
    const { kind, text } = this.tokens[at];
    return kind === 'name' && (this.scope.names.has(text) || !functionNamed(text));
  }

  text(from: number, to: number): string {
    return spell(this.tokens.slice(from, to));
  }

  holdsLetter(from: number, to: number): boolean {
    return this.tokens.slice(from, to).some(({ text }) => text === this.scope.letter);
  }

  varies(from: number, to: number): boolean {
    const { names, meaningOf } = this.scope;
    return this.tokens
      .slice(from, to)
      .some((token) => names.has(token.text) && meaningOf(token).varies > FIXED);
  }

  /** A number, a name, a bracket, a root or a call with brackets, and its power. */
  endOfFactor(from: number): number {
    const { tokens, scope } = this;
    const { kind, text } = tokens[from];
    let end = from + 1;
    if (kind === '√') return this.endOfFactor(end);
    if (kind === '(') end = this.endOfBracket(from);
    else if (kind === 'name' && !this.isValue(from))
      end = tokens[end].kind === '(' ? this.endOfBracket(end) : from;
    else if (kind !== 'name' && kind !== 'number') return from;
    else if (scope.names.has(text) && tokens[end].kind === '(' && scope.meaningOf(tokens[from]).args)
      end = this.endOfBracket(end);

    const endOfArgument = (at: number): number =>
      kind === 'name' &&
      tokens[at].kind === '(' &&
      tokens[at + 1].text === scope.letter &&
      tokens[at + 2].kind === ')'
        ? at + 3
        : at;
    if (end === from) return from;
    end = endOfArgument(end);
    if (tokens[end].kind !== '^') return end;
    const exponent = tokens[end + 1].kind === '-' ? end + 2 : end + 1;
    const last = this.endOfFactor(exponent);
    return last === exponent ? from : endOfArgument(last);
  }

  /** The factor that follows without a space, with the rest of its word. */
  endOfTouching(from: number): number {
    let end = this.touches(from) ? this.endOfFactor(from) : from;
    while (end > from && this.isValue(end) && this.touches(end)) {
      const next = this.endOfFactor(end);
      if (next === end) return from;
      end = next;
    }
    return end;
  }

  private endOfBracket(from: number): number {
    let at = from;
    for (let open = 0; at === from || open > 0; at++) {
      if (this.tokens[at].kind === '(') open++;
      if (this.tokens[at].kind === ')') open--;
    }
    return at;
  }
}
