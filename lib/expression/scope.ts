import type { Token } from './tokens';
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
  /** Whether the problem has a number such as `0,5`. */
  hasDecimalCommas: boolean;
  /** Throws if the name may not stand here. */
  meaningOf: (token: Token) => Meaning;
}
