import type { Tree } from './tree';

export interface Named {
  name: string;
  tree: Tree;
}

/** The equations as mathematics. It changes only with their text. */
export interface Model {
  /** The name of the trees' `x`. */
  independent: string;
  /** An equation of order n gives n of them: y, y', … */
  variables: string[];
  rightSides: Tree[];
  /** One for each parameter. Its tree holds only parameters that come before it. */
  constants: Named[];
  /** The indices of the constants, in the order in which they were typed. */
  constantsAsTyped: number[];
  /** In the order in which they were typed. Each tree is the very node that the right sides use. */
  formulas: Named[];
}
