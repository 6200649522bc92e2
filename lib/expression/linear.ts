import { minus, negative, ONE, over, plus, times, ZERO } from './build';
import { foldAll, type Tree } from './tree';

/** coefficient·unknown + rest. A tree without the unknown has no coefficient. */
interface Linear {
  coefficient: Tree | null;
  rest: Tree;
}

function combined(node: Tree, [a, b]: Linear[]): Linear | null {
  const each = (part: Linear, change: (tree: Tree) => Tree): Linear => ({
    coefficient: change(part.coefficient ?? ZERO),
    rest: change(part.rest),
  });
  if (node.kind === 'negate') return each(a, negative);
  if (node.kind !== 'binary' || node.operator === '^') return null;
  if (node.operator === '+' || node.operator === '-') {
    const join = node.operator === '+' ? plus : minus;
    return { coefficient: join(a.coefficient ?? ZERO, b.coefficient ?? ZERO), rest: join(a.rest, b.rest) };
  }
  if (!b.coefficient) return each(a, (tree) => (node.operator === '*' ? times : over)(tree, b.rest));
  return node.operator === '*' && !a.coefficient ? each(b, (tree) => times(a.rest, tree)) : null;
}

/** Turns left = right into coefficient·unknown = value. Null if the equation is not linear in that node. */
export function isolate(left: Tree, right: Tree, unknown: Tree): { coefficient: Tree; value: Tree } | null {
  const sides = foldAll<Linear | null>([left, right], (node, children) => {
    if (node === unknown) return { coefficient: ONE, rest: ZERO };
    if (children.includes(null)) return null;
    const parts = children as Linear[];
    return parts.some(({ coefficient }) => coefficient)
      ? combined(node, parts)
      : { coefficient: null, rest: node };
  });
  const [a, b] = sides[0]?.coefficient ? sides : sides.reverse();
  if (!a || !b) return null;
  const coefficient = minus(a.coefficient ?? ZERO, b.coefficient ?? ZERO);
  const isNegative =
    coefficient.kind === 'negate' || (coefficient.kind === 'number' && coefficient.value < 0);
  return isNegative
    ? { coefficient: negative(coefficient), value: minus(a.rest, b.rest) }
    : { coefficient, value: minus(b.rest, a.rest) };
}
