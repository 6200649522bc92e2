import { fold, withChildren, type Tree } from '../expression/tree';
import type { Prepared } from '../problem/prepare';
import { System, type Slopes } from '../solver/system';
import { compileLinearisation, type Linearisation } from './jacobian';

/** Two equations without x: the only case in which a direction field, nullclines and equilibria are true. */
export interface Flow {
  slopes: Slopes;
  linearise: Linearisation;
}

export type NoFlow = 'needsTwo' | 'needsAutonomous';

function withVariablesSwapped(tree: Tree): Tree {
  return fold<Tree>(tree, (node, children) =>
    node.kind === 'variable' ? { ...node, index: 1 - node.index } : withChildren(node, children),
  );
}

/** The flow with variable `across` first, as u, and the other as v. */
export function flowOf({ rightSides }: Pick<Prepared, 'rightSides'>, across: number): Flow | NoFlow {
  if (rightSides.length !== 2) return 'needsTwo';
  if (new System(rightSides).usesX) return 'needsAutonomous';
  const inOrder = across === 0 ? rightSides : [...rightSides].reverse().map(withVariablesSwapped);
  return { slopes: new System(inOrder).compileSlopes(), linearise: compileLinearisation(inOrder) };
}
