import { number } from './build';
import { ExpressionError } from './error';
import { binary, conditional, functionNamed, IF, type Comparison, type TypedFunction } from './functions';
import type { Parser } from './parse';
import { valueOfName } from './parse-name';
import type { Token } from './tokens';
import type { Tree } from './tree';

export function call(parser: Parser, called: TypedFunction): Tree {
  const start = parser.position;
  const token = parser.take();
  const exponent = parser.at('^') ? functionPower(parser, called, token) : undefined;
  let tree: Tree;
  if (parser.at('('))
    tree = called === IF ? ifCall(parser, token) : called.apply(argumentList(parser, called, token));
  else if (called.arity > 1) throw wrongArguments(called, token);
  else tree = called.apply([bareArgument(parser, start, token)]);
  if (called.name === 'sqrt' && parser.peek(-1).text === ']' && parser.peek().text === '{')
    throw new ExpressionError('error.latex', token.index);
  return exponent ? binary('^', tree, exponent) : tree;
}

/** The 2 of sin²x. */
function functionPower(parser: Parser, { name }: TypedFunction, { index }: Token): Tree {
  parser.take();
  const isBracketed = parser.at('(') && parser.peek(2).kind === ')';
  const exponent = parser.peek(isBracketed ? 1 : 0);
  const sign = parser.at('(') ? 1 : 0;
  const isInverse = parser.peek(sign).kind === '-' && parser.peek(sign + 1).text === '1';
  if (isInverse && functionNamed(`a${name}`)) {
    const params = { text: `${name}^-1`, one: `a${name}(…)`, other: `1/${name}(…)` };
    throw new ExpressionError('error.twoReadings', index, params);
  }
  if (exponent.kind !== 'number') throw new ExpressionError('error.functionPower', index, { name });
  parser.position += isBracketed ? 3 : 1;
  parser.surprising = true;
  return number(Number(exponent.text));
}

/** The number and the letters that follow a function without a space. */
function bareArgument(parser: Parser, start: number, token: Token): Tree {
  parser.surprising = true;
  if (parser.at('|') && !parser.isInBars) return parser.bars();
  const argument = parser.position;
  const needsBrackets = (): ExpressionError =>
    new ExpressionError('error.functionBrackets', token.index, { name: token.text });
  if (!parser.at('number') && !parser.atValueName()) throw needsBrackets();
  let tree = parser.at('number') ? parser.number() : valueOfName(parser).tree;
  // In sinxy', the derivative is most likely a factor.
  while (parser.atValueName() && parser.peek().gap !== 'space' && parser.peek().order === 0)
    tree = binary('*', tree, valueOfName(parser).tree);
  if (parser.at('number')) throw needsBrackets();
  if (parser.at('*') || parser.at('/') || parser.at('^') || (parser.atFactor() && !parser.functionAt()))
    throw parser.unclearEnd(start, argument);
  return tree;
}

function wrongArguments({ name, arity }: TypedFunction, { index }: Token): ExpressionError {
  if (name === IF.name) return new ExpressionError('error.comparison', index);
  return new ExpressionError(arity === 2 ? 'error.twoArguments' : 'error.oneArgument', index, { name });
}

/** Whatever follows a comma, up to the closing bracket. */
function laterArguments(parser: Parser, opener: Token): Tree[] {
  const args: Tree[] = [];
  while (parser.at(',')) args.push(parser.nested(parser.take(), () => parser.sum()));
  parser.close(opener);
  return args;
}

function argumentList(parser: Parser, called: TypedFunction, token: Token): Tree[] {
  const opener = parser.take();
  const args = [parser.nested(opener, () => parser.sum()), ...laterArguments(parser, opener)];
  if (args.length !== called.arity) throw wrongArguments(called, token);
  return args;
}

function ifCall(parser: Parser, token: Token): Tree {
  const opener = parser.take();
  const first = parser.nested(opener, () => parser.sum());
  const comparisons: Comparison[] = [];
  while (parser.at('<'))
    comparisons.push({ sign: parser.take().text, right: parser.nested(opener, () => parser.sum()) });
  const branches = comparisons.length > 0 ? laterArguments(parser, opener) : [];
  if (branches.length !== 2) throw wrongArguments(IF, token);
  return conditional(first, comparisons, branches[0], branches[1]);
}
