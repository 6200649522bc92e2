import * as fc from 'fast-check';
import { LIMITS, problemOf } from '../fixtures/problems';
import { prepare } from '../problem/prepare';
import { randomTrees as trees } from '../fixtures/trees';
import { applyNode, evaluate } from '../expression/evaluate';
import { print } from '../expression/print';
import { childrenOf } from '../expression/tree';
import { Block } from './block';
import { slopesOf } from './slopes';
import { systemOf } from './system';

const variables = ['u', 'v'];
const values = fc.oneof(fc.constantFrom(0, -0, 1, -1), fc.double({ min: -5, max: 5, noNaN: true }));

const isConstant = (tree) => !['x', 'variable'].includes(tree.kind) && childrenOf(tree).every(isConstant);

/** A plain walk, but for small whole powers of unknowns, which are products and may round differently from pow. */
function walk(tree, x, y) {
  const operands = childrenOf(tree).map((child) => walk(child, x, y));
  const isPower = tree.operator === '^' || tree.name === 'pow';
  if (isPower && !isConstant(tree) && isConstant(childrenOf(tree)[1]) && [2, 3, 4].includes(operands[1])) {
    return Array(operands[1])
      .fill(operands[0])
      .reduce((product, factor) => product * factor);
  }
  return applyNode(tree, operands, { x, y });
}

function generated(rightSides, x, y) {
  const out = new Float64Array(rightSides.length);
  slopesOf(rightSides)(x, Float64Array.from(y), out);
  return [...out];
}

test('generated code agrees with a walk of the tree, bit for bit', () => {
  fc.assert(
    fc.property(trees, trees, values, values, values, (first, second, x, u, v) => {
      expect(generated([first, second], x, [u, v])).toEqual([
        walk(first, x, [u, v]),
        walk(second, x, [u, v]),
      ]);
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test.each([1, 2, 3, 4])('a product for the power %d is within rounding of pow', (power) => {
  const { rightSides } = prepare(problemOf(`y' = (y - x)^${power}`), LIMITS).prepared.model;
  expect(generated(rightSides, 2.9, [1.3])[0] / evaluate(rightSides[0], { x: 2.9, y: [1.3] })).toBeCloseTo(
    1,
    14,
  );
});

test('a printed tree parses back to itself', () => {
  fc.assert(
    fc.property(trees, (tree) => {
      const text = print(tree, { independent: 'x', variables, constants: [], formulas: [] });
      const { model } = prepare(problemOf(`u' = ${text}\nv' = x`), LIMITS).prepared;
      // pow, choices and odd roots are stored as other nodes than were typed.
      fc.pre(!/pow|if|step|\^\([-(]*\d(e\+200)?\)?\//.test(text));
      expect(model.rightSides[0]).toEqual(tree);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('generated source holds no typed name, and constants are folded', () => {
  const { rightSides } = prepare(problemOf("alert' = (2*4)alert + sin(alert)/sin(alert)"), LIMITS).prepared
    .model;
  const block = new Block();
  const [code] = systemOf(rightSides).slopes(block, { x: () => 'x', y: (i) => `y${i}` });
  expect([block.source, code]).toEqual(['var t0 = sin(y0);', '((8 * y0) + (t0 / t0))']);
});
