import type { ConstantName, FunctionName } from './builtins';

export type Operator = '+' | '-' | '*' | '/' | '^';

export type Tree =
  | { kind: 'number'; value: number }
  | { kind: 'constant'; name: ConstantName }
  | { kind: 'x' }
  | { kind: 'variable'; index: number }
  | { kind: 'negate'; operand: Tree }
  | { kind: 'binary'; operator: Operator; left: Tree; right: Tree }
  | { kind: 'call'; name: FunctionName; args: Tree[] };

export function childrenOf(tree: Tree): Tree[] {
  if (tree.kind === 'negate') return [tree.operand];
  if (tree.kind === 'binary') return [tree.left, tree.right];
  return tree.kind === 'call' ? tree.args : [];
}

export function withChildren(tree: Tree, children: Tree[]): Tree {
  if (tree.kind === 'negate') return { ...tree, operand: children[0] };
  if (tree.kind === 'binary') return { ...tree, left: children[0], right: children[1] };
  return tree.kind === 'call' ? { ...tree, args: children } : tree;
}

/** Combines a tree from its leaves up. */
export function fold<Value>(tree: Tree, combine: (node: Tree, children: Value[]) => Value): Value {
  // Not `map`: a long sum is as deep as it is long, and Hermes allows little recursion through built-ins.
  const children = childrenOf(tree);
  const values: Value[] = [];
  for (let i = 0; i < children.length; i++) values.push(fold(children[i], combine));
  return combine(tree, values);
}

export function usesX(tree: Tree): boolean {
  return fold<boolean>(tree, (node, children) => node.kind === 'x' || children.includes(true));
}

export function sizeOf(tree: Tree): number {
  return fold<number>(tree, (_, [first = 0, second = 0]) => 1 + first + second);
}
