import { constantNamed } from './builtins';
import { ExpressionError } from './error';
import type { Parser } from './parse';
import { FIXED, WITH_Y, type Meaning } from './scope';
import { derivativeName } from './tokens';
import type { Tree } from './tree';

// A bracket after a name holds either its arguments, as in y(t), or a factor, as in y(1 - y).

export function atArguments(parser: Parser, args: string[]): boolean {
  if (!parser.at('(')) return false;
  return args.every((name, i) => {
    const { text, order } = parser.peek(2 * i + 1);
    return (
      derivativeName(text, order) === name &&
      parser.peek(2 * i + 2).kind === (i < args.length - 1 ? ',' : ')')
    );
  });
}

/** A name by itself, or with its own arguments, as `y(t)`. */
export function valueOfName(parser: Parser): Meaning {
  const token = parser.take();
  const constant = token.order === 0 && constantNamed(token.text);
  // A pasted e−2x has lost its raised exponent, and 0.5 e-3 is not 0.5e-3.
  if (constant === 'e' && (parser.at('-') || parser.at('+'))) parser.surprising = true;
  if (constant) return { tree: { kind: 'constant', name: constant }, varies: FIXED };
  const meaning = parser.scope.meaningOf(token);
  const { letter } = parser.scope;
  parser.varies = Math.max(parser.varies, meaning.varies);
  if (token.notation === 'dot' || token.notation === 'bracket') parser.surprising = true;
  if (parser.at('(') && token.text !== letter && (meaning.args || meaning.varies > FIXED)) {
    const args = [meaning.args ?? [], [letter]].find(
      (names) => names.length > 0 && atArguments(parser, names),
    );
    if (args) parser.position += 2 * args.length + 1;
  }
  return meaning;
}

export function namedFactor(parser: Parser): Tree {
  const start = parser.position;
  const token = parser.peek();
  const { tree, varies, args } = valueOfName(parser);
  const { letter, names } = parser.scope;
  if (parser.position > start + 1 || !parser.at('(') || token.text === letter || !names.has(token.text))
    return tree;

  const name = derivativeName(token.text, token.order);
  if (args)
    throw new ExpressionError('error.formulaArguments', token.index, {
      name,
      head: `${name}(${args.join(', ')})`,
    });
  const isProduct = varies === FIXED ? !atArguments(parser, [letter]) : bracketHoldsVariable(parser);
  if (!isProduct) throw new ExpressionError('error.variableBracket', token.index, { name });
  parser.surprising = true;
  return tree;
}

function bracketHoldsVariable(parser: Parser): boolean {
  for (let ahead = 1, open = 1; open > 0 && parser.peek(ahead).kind !== 'end'; ahead++) {
    const token = parser.peek(ahead);
    if (token.kind === '(') open++;
    if (token.kind === ')') open--;
    const isOwn = token.kind === 'name' && parser.scope.names.has(token.text);
    if (isOwn && parser.scope.meaningOf(token).varies === WITH_Y) return true;
  }
  return false;
}
