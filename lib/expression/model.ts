import type { Tree } from './tree';

/** The equations as mathematics. It changes only with their text. */
export interface Model {
  variables: string[];
  rightSides: Tree[];
}
