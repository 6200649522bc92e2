import { slopesOf, type Slopes } from '../codegen/slopes';
import { systemOf } from '../codegen/system';
import { variable } from '../expression/build';
import { rewrite, type Tree } from '../expression/tree';
import type { Dynamics } from './dynamics';

/** Two equations without x: the only case in which a direction field is true. */
export interface Flow {
  slopes: Slopes;
}

export type NoFlow = 'needsTwo' | 'needsAutonomous';

/** The flow with variable `across` first, as u, and the other as v. */
export function flowOf({ model: { rightSides }, spec }: Dynamics, across: number): Flow | NoFlow {
  if (systemOf(rightSides).usesX) return 'needsAutonomous';
  if (rightSides.length !== 2) return 'needsTwo';
  const swapped = (node: Tree): Tree => (node.kind === 'variable' ? variable(1 - node.index) : node);
  return {
    slopes: slopesOf(across === 0 ? rightSides : rewrite(rightSides, swapped).reverse(), spec.parameters),
  };
}
