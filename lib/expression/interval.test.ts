import * as fc from 'fast-check';
import { randomTrees } from '../fixtures/trees';
import { applyNode } from './evaluate';
import { Enclosure } from './interval';
import { share } from './share';
import { fold } from './tree';

const ends = fc.oneof(
  fc.constantFrom(0, 1, -1),
  fc.integer({ min: -600, max: 600 }).map((k) => k / 97),
);
const sides = fc.tuple(ends, ends, fc.constantFrom(0, 1, 0.5, 0.123, 0.9)).map(([a, b, share]) => {
  const [low, high] = [Math.min(a, b), Math.max(a, b)];
  return { low, high, inside: Math.min(high, low + share * (high - low)) };
});

/** NaN unless every part is finite: what comes of 1/0 says nothing about the values beside it. */
const valueOf = (tree, [x, ...y]) =>
  fold(tree, (node, operands) => {
    const value = applyNode(node, operands, { x, y });
    return Number.isFinite(value) && !operands.some(Number.isNaN) ? value : NaN;
  });

const rangeOf = (tree, box) => {
  const { lows, highs } = new Enclosure(share([tree])).over(
    { lows: Float64Array.from(box, ({ low }) => low), highs: Float64Array.from(box, ({ high }) => high) },
    [],
    4 * Number.EPSILON,
  );
  return [lows[0], highs[0]];
};

test('an enclosure holds every value in its box', () => {
  let checked = 0;
  fc.assert(
    fc.property(randomTrees, fc.tuple(sides, sides, sides), (tree, box) => {
      const value = valueOf(
        tree,
        box.map(({ inside }) => inside),
      );
      if (Number.isNaN(value)) return;
      checked++;
      const [low, high] = rangeOf(tree, box);
      expect([low <= value, value <= high]).toEqual([true, true]);
    }),
    { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 20000) },
  );
  // About half of the random trees are undefined at their point.
  expect(checked).toBeGreaterThan(5000);
});

test.each([
  ['sin', [1, 2], [Math.sin(1), 1]],
  ['cos', [3, 7], [-1, 1]],
  ['sqrt', [-1, 4], [0, 2]],
  ['abs', [-3, 2], [0, 3]],
  ['tan', [1, 2], [-Infinity, Infinity]],
])('%s over %j is no wider than %j', (name, [low, high], wanted) => {
  const range = rangeOf({ kind: 'call', name, args: [{ kind: 'x' }] }, [{ low, high }]);
  expect(range.map((end) => end.toPrecision(12))).toEqual(wanted.map((end) => end.toPrecision(12)));
});
