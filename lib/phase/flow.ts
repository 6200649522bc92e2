import { slopesOf, type Slopes } from '../codegen/slopes';
import { systemOf } from '../codegen/system';
import { number, plus, variable } from '../expression/build';
import { jacobianOf } from '../expression/derivative';
import { rewrite, type Tree } from '../expression/tree';
import type { Solution } from '../solver/solution';

/** A right side's value and derivatives at a point. */
export interface Tangent {
  value: number;
  byU: number;
  byV: number;
}

/** The tangents of u′ = f and v′ = g. They are exact: differences could not tell a centre from a slow spiral. */
export type Linearisation = (u: number, v: number) => { f: Tangent; g: Tangent };

/** Two equations without x: the only case in which a direction field, nullclines and equilibria are true. */
export interface Flow {
  slopes: Slopes;
  linearise: Linearisation;
}

export type NoFlow = 'needsTwo' | 'needsAutonomous';

/** Added to exponentials, whose underflow to 0 would look like a line of equilibria. */
const NEVER_ZERO = number(1e-150);

function isExponential(node: Tree): boolean {
  if (node.kind === 'call') return node.name === 'exp';
  return node.kind === 'binary' && node.operator === '^' && node.left.kind === 'constant';
}

function linearisationOf(rightSides: Tree[], parameters: number[]): Linearisation {
  const values = rewrite(rightSides, (node) => (isExponential(node) ? plus(node, NEVER_ZERO) : node));
  const evaluate = slopesOf(
    jacobianOf(values).byY.flatMap((row, i) => [values[i], ...row]),
    parameters,
  );
  const point = new Float64Array(2);
  const out = new Float64Array(6);
  return (u, v) => {
    point[0] = u;
    point[1] = v;
    evaluate(0, point, out);
    return { f: { value: out[0], byU: out[1], byV: out[2] }, g: { value: out[3], byU: out[4], byV: out[5] } };
  };
}

/** The flow with variable `across` first, as u, and the other as v. */
export function flowOf({ model: { rightSides }, spec }: Solution, across: number): Flow | NoFlow {
  if (rightSides.length !== 2) return 'needsTwo';
  if (systemOf(rightSides).usesX) return 'needsAutonomous';
  const swapped = (node: Tree): Tree => (node.kind === 'variable' ? variable(1 - node.index) : node);
  const inOrder = across === 0 ? rightSides : rewrite(rightSides, swapped).reverse();
  return { slopes: slopesOf(inOrder, spec.parameters), linearise: linearisationOf(inOrder, spec.parameters) };
}
