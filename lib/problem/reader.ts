import { parameter, variable, X } from '../expression/build';
import { ExpressionError } from '../expression/error';
import { evaluate } from '../expression/evaluate';
import type { Named } from '../expression/model';
import { parse, type Parsed } from '../expression/parse';
import { print } from '../expression/print';
import { FIXED, WITH_X, WITH_Y, type Meaning } from '../expression/scope';
import { slipIn, type Slip } from '../expression/slips';
import { splitWords } from '../expression/split';
import { derivativeName, type Token } from '../expression/tokens';
import type { Tree } from '../expression/tree';
import type { Outline } from './outline';
import type { Report } from './report';
import { checkUnit } from './units';

/** Stands for a name whose definition has a fault, so that its uses are not refused as well. */
const UNREAD: Meaning = { tree: { kind: 'number', value: NaN }, varies: FIXED };

/** Reads expressions in a problem's names, and collects its constants and formulas. */
export class Reader {
  readonly independent: string;
  readonly variables: string[];
  readonly constants: Named[] = [];
  readonly formulas: Named[] = [];
  /** The constants' values. */
  readonly parameters: number[] = [];
  readonly used = new Set<string>();
  private readonly hasDecimalCommas: boolean;
  private readonly meanings = new Map<string, Meaning>();

  constructor(
    readonly outline: Outline,
    readonly report: Report,
  ) {
    this.independent = outline.independent;
    this.variables = outline.variables;
    this.hasDecimalCommas = outline.statements.some(
      ({ line: { text } }) => text.includes(',') && /\d,\d/.test(text),
    );
    this.meanings.set(this.independent, { tree: X, varies: WITH_X });
    this.variables.forEach((name, i) => this.meanings.set(name, { tree: variable(i), varies: WITH_Y }));
  }

  split(tokens: readonly Token[]): Token[] {
    const { vocabulary } = this.outline;
    const split = splitWords(tokens, vocabulary, this.independent);
    if (vocabulary.names.has('a')) {
      for (const { text, index } of split) {
        if (/^a(sin|cos|tan)h?$/.test(text) && !vocabulary.names.has(text))
          this.report.doubt(
            new ExpressionError('error.oneName', index, { name: text, product: `a ${text.slice(1)}` }),
          );
      }
    }
    return split;
  }

  /** Parses split tokens whose value may change with `most` at most. `sought` is the derivative that an equation is for. */
  parse(tokens: readonly Token[], most: number, sought?: Named): Parsed {
    const { independent: letter, isLetterStated, vocabulary } = this.outline;
    const meaningOf = ({ text, order, index }: Token): Meaning => {
      const name = derivativeName(text, order);
      if (name === sought?.name) return { tree: sought.tree, varies: WITH_Y };
      const meaning = this.meanings.get(name);
      if (!meaning && order > 0) throw new ExpressionError('error.prime', index, { name });
      if (meaning && meaning.varies > most)
        throw new ExpressionError(most === FIXED ? 'error.notConstant' : 'error.variableInExact', index, {
          name,
          letter,
        });
      this.used.add(name);
      return meaning ?? UNREAD;
    };
    const scope = {
      letter,
      names: vocabulary.names,
      writesArguments: isLetterStated || letter !== 'x',
      hasDecimalCommas: this.hasDecimalCommas,
      meaningOf,
    };
    const parsed = parse(tokens, scope);
    const slip = slipIn(tokens, this.report.line.text, scope);
    if (slip) this.question(slip);
    return parsed;
  }

  /** Refuses a slip. A plain problem is read by the rules whatever it holds, and gets a note. */
  question({ index, ...params }: Slip): void {
    if (!this.outline.isPlain) throw new ExpressionError('error.twoReadings', index, params);
    this.report.doubt(new ExpressionError('error.readOneWay', index, params));
  }

  show(label: string, tree: Tree): void {
    this.report.show(label + print(tree, this));
  }

  /** The value of a tree that is fixed. It is NaN if it rests on a definition with a fault. */
  valueOf(tree: Tree, index: number): number {
    const value = evaluate(tree, { parameters: this.parameters });
    const isExcused =
      Number.isNaN(value) && this.outline.definitions.some(({ statement }) => statement.fault);
    if (!Number.isFinite(value) && !isExcused) throw new ExpressionError('error.notFinite', index);
    return value;
  }

  /** Reads a constant expression. Its reading, if it needs one, ends with its value. */
  number(tokens: readonly Token[], label = ''): number {
    const mayBeUnit = checkUnit(tokens, this.outline.vocabulary.names);
    const { tree, surprising } = this.parse(this.split(tokens), FIXED);
    const value = this.valueOf(tree, tokens[0].index);
    if (surprising || mayBeUnit)
      this.report.show(`${label}${print(tree, this)} = ${Number(value.toPrecision(6))}`);
    return value;
  }

  define(name: Token, { tree, varies }: Meaning, args?: string[]): void {
    if (varies === FIXED) {
      this.parameters.push(this.valueOf(tree, name.index));
      this.meanings.set(name.text, { tree: parameter(this.constants.length), varies, args });
    } else {
      this.meanings.set(name.text, { tree, varies, args });
    }
    (varies === FIXED ? this.constants : this.formulas).push({ name: name.text, tree });
  }
}
