import type { ConstantName, FunctionName } from './builtins';

export type Operator = '+' | '-' | '*' | '/' | '^';

/** A node may have several parents, so a tree that doubles at each level is still small. */
export type Tree =
  | { kind: 'number'; value: number }
  | { kind: 'constant'; name: ConstantName }
  | { kind: 'x' }
  | { kind: 'variable'; index: number }
  /** A number that is fixed during a run, but not in the compiled code. */
  | { kind: 'parameter'; index: number }
  | { kind: 'negate'; operand: Tree }
  | { kind: 'binary'; operator: Operator; left: Tree; right: Tree }
  | { kind: 'call'; name: FunctionName; args: Tree[] }
  /** The second argument if the first is positive, otherwise the third. */
  | { kind: 'choice'; args: Tree[] };

export function childrenOf(tree: Tree): Tree[] {
  if (tree.kind === 'binary') return [tree.left, tree.right];
  if (tree.kind === 'negate') return [tree.operand];
  return 'args' in tree ? tree.args : [];
}

export function withChildren(tree: Tree, children: Tree[]): Tree {
  if (tree.kind === 'binary')
    return { kind: 'binary', operator: tree.operator, left: children[0], right: children[1] };
  if (tree.kind === 'negate') return { kind: 'negate', operand: children[0] };
  return 'args' in tree ? { ...tree, args: children } : tree;
}

/** Combines trees from their leaves up, and visits a shared node once. It does not recurse: a sum is as deep as it is long. */
export function foldAll<Value>(
  roots: readonly Tree[],
  combine: (node: Tree, children: Value[]) => Value,
): Value[] {
  const values = new Map<Tree, Value>();
  const valueOf = (node: Tree): Value => values.get(node) as Value;
  const pending = [...roots].reverse();
  while (pending.length > 0) {
    const waiting = pending.length;
    const node = pending[waiting - 1];
    const children = childrenOf(node);
    for (let i = children.length - 1; i >= 0; i--) if (!values.has(children[i])) pending.push(children[i]);
    if (pending.length > waiting) continue;
    pending.pop();
    if (!values.has(node)) values.set(node, combine(node, children.map(valueOf)));
  }
  return roots.map(valueOf);
}

export function fold<Value>(tree: Tree, combine: (node: Tree, children: Value[]) => Value): Value {
  return foldAll([tree], combine)[0];
}

/** Rebuilds trees from their leaves up. `replace` sees each node with its new children. */
export function rewrite(roots: readonly Tree[], replace: (node: Tree) => Tree): Tree[] {
  return foldAll<Tree>(roots, (node, children) => replace(withChildren(node, children)));
}
