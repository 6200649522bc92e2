export function literal(value: number): string {
  if (Object.is(value, -0)) return '(-0)';
  return value < 0 ? `(${value})` : `${value}`;
}

/** |name| without a call, which costs Hermes more than the comparison. */
export function absolute(name: string): string {
  return `(${name} > 0 ? ${name} : 0 - ${name})`;
}

/** A statement that sets `name` to the size of `code`. */
export function assignSize(name: string, code: string): string {
  return `var ${name}; if ((${name} = ${code}) < 0) ${name} = -${name};`;
}

/** The larger of two names. */
export function larger(a: string, b: string): string {
  return `(${a} > ${b} ? ${a} : ${b})`;
}

/** Zero if every name is finite, NaN otherwise. */
export function finiteness(names: readonly string[]): string {
  return ['0', ...names].join(' * ');
}

/**
 * A straight run of generated statements in which no input is reassigned, so that a value computed once
 * can be used again. Its source holds only numbers, operators and names made here, never typed text.
 */
export class Block {
  private readonly statements: string[] = [];
  private readonly names = new Map<string, string>();

  /** Blocks whose names must outlive one another need different prefixes. */
  constructor(private readonly prefix = 't') {}

  get source(): string {
    return this.statements.join('\n');
  }

  add(statement: string): void {
    this.statements.push(statement);
  }

  /** A name that holds the value of `code`. */
  hold(code: string): string {
    if (/^[\w.]+$/.test(code)) return code;
    let name = this.names.get(code);
    if (name === undefined) {
      name = `${this.prefix}${this.names.size}`;
      this.names.set(code, name);
      this.add(`var ${name} = ${code};`);
    }
    return name;
  }
}
