import { slopesOf } from '../codegen/slopes';
import { LIMITS, problemOf } from '../fixtures/problems';
import { prepare } from '../problem/prepare';
import { plus, times, variable, ZERO } from './build';
import { jacobianOf } from './derivative';
import { evaluate } from './evaluate';

const treesOf = (text) => prepare(problemOf(text), LIMITS).prepared.model.rightSides;

test('the Jacobian of three equations, and ∂f/∂x, agree with central differences', () => {
  const trees = treesOf("a' = b^c sin(x a)\nb' = max(a, c)/sqrt(x + b)\nc' = tanh(a b) - ln(c)abs(x - 3)");
  const { byY, byX } = jacobianOf(trees);
  const point = [0.3, 1.7, 0.9, 1.1];
  const at = (tree, j, shift) => {
    const moved = point.map((value, k) => (k === j ? value + shift : value));
    return evaluate(tree, { x: moved[3], y: moved });
  };
  trees.forEach((tree, i) =>
    [...byY[i], byX[i]].forEach((entry, j) =>
      expect(at(entry, j, 0)).toBeCloseTo((at(tree, j, 1e-6) - at(tree, j, -1e-6)) / 2e-6, 8),
    ),
  );
});

test('an entry that is always 0 is the number 0', () => {
  const { byY, byX } = jacobianOf(treesOf("u' = v\nv' = -sqrt(u)"));
  expect([byY[0][0], byY[1][1], ...byX]).toEqual([ZERO, ZERO, ZERO, ZERO]);
});

test('a tree that doubles at each of 200 levels is differentiated and compiled', () => {
  let tree = variable(0);
  for (let level = 0; level < 200; level++) tree = plus(tree, tree);
  const out = new Float64Array(1);
  slopesOf(jacobianOf([times(tree, variable(0))]).byY[0])(0, Float64Array.of(3), out);
  expect(out[0]).toBe(6 * 2 ** 200);
});
