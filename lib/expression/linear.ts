import { isNumber, minus, negative, ONE, over, plus, sum, times, ZERO } from './build';
import { foldAll, type Tree } from './tree';

/** coefficient·unknown + the sum of the terms. The terms stay apart, to cross the `=` one by one as they do on paper. */
interface Linear {
  /** Null in a tree without the unknown. */
  coefficient: Tree | null;
  terms: Tree[];
}

function scaled({ coefficient, terms }: Linear, scale: (tree: Tree) => Tree): Linear {
  return { coefficient: scale(coefficient ?? ZERO), terms: [scale(sum(terms))] };
}

function negated({ coefficient, terms }: Linear): Linear {
  return { coefficient: negative(coefficient ?? ZERO), terms: terms.map(negative) };
}

function added(a: Linear, b: Linear): Linear {
  return { coefficient: plus(a.coefficient ?? ZERO, b.coefficient ?? ZERO), terms: [...a.terms, ...b.terms] };
}

function combined(node: Tree, [a, b]: Linear[]): Linear | null {
  if (node.kind === 'negate') return negated(a);
  if (node.kind !== 'binary' || node.operator === '^') return null;
  if (node.operator === '+') return added(a, b);
  if (node.operator === '-') return added(a, negated(b));
  if (!b.coefficient) return scaled(a, (tree) => (node.operator === '*' ? times : over)(tree, node.right));
  return node.operator === '*' && !a.coefficient ? scaled(b, (tree) => times(node.left, tree)) : null;
}

/** Solves left = right for the node `unknown`, dividing by `coefficient`. Null if the equation is not linear in it. */
export function isolate(
  left: Tree,
  right: Tree,
  unknown: Tree,
): { coefficient: Tree; solution: Tree } | null {
  const sides = foldAll<Linear | null>([left, right], (node, children) => {
    if (node === unknown) return { coefficient: ONE, terms: [] };
    if (children.includes(null)) return null;
    const parts = children as Linear[];
    return parts.some(({ coefficient }) => coefficient)
      ? combined(node, parts)
      : { coefficient: null, terms: [node] };
  });
  const [near, far] = sides[0]?.coefficient ? sides : sides.reverse();
  if (!near || !far) return null;

  const signed = minus(near.coefficient ?? ZERO, far.coefficient ?? ZERO);
  const isNegative = signed.kind === 'negate' || (signed.kind === 'number' && signed.value < 0);
  const coefficient = isNegative ? negative(signed) : signed;
  const value = sum((isNegative ? added(near, negated(far)) : added(far, negated(near))).terms);
  // y'/y = x gives x·y, not x/(1/y).
  const isInverse =
    coefficient.kind === 'binary' && coefficient.operator === '/' && isNumber(coefficient.left, 1);
  return { coefficient, solution: isInverse ? times(value, coefficient.right) : over(value, coefficient) };
}
