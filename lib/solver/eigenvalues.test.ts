import * as fc from 'fast-check';
import { growingOscillation } from './automatic/stability';
import { eigenvaluesOf } from './eigenvalues';

const entry = fc.integer({ min: -20, max: 20 }).map((value) => value / 4);

/** Blocks with known eigenvalues, mixed by shears and put into units that are decades apart. */
const matrices = fc
  .record({
    pairs: fc.integer({ min: 0, max: 3 }),
    reals: fc.uniqueArray(entry, { minLength: 7, maxLength: 9 }),
    shears: fc.array(fc.tuple(fc.nat(6), fc.nat(6), fc.constantFrom(1, -1, 0.5)), { maxLength: 14 }),
    units: fc.array(fc.integer({ min: -6, max: 6 }), { minLength: 9, maxLength: 9 }),
  })
  .map(({ pairs, reals, shears, units }) => {
    const m = reals.map((value, i) => reals.map((_, j) => (i === j ? value : 0)));
    const modes = reals.map((real) => ({ real, imaginary: 0 }));
    for (let i = 0; i < 2 * pairs; i += 2) {
      [m[i + 1][i + 1], m[i][i + 1], m[i + 1][i]] = [reals[i], i + 1, -i - 1];
      modes.splice(i, 2, ...[i + 1, -i - 1].map((imaginary) => ({ real: reals[i], imaginary })));
    }
    for (const [i, j, factor] of shears.filter(([a, b]) => a !== b)) {
      m[i] = m[i].map((value, k) => value + factor * m[j][k]);
      m.forEach((row) => (row[j] -= factor * row[i]));
    }
    return { matrix: m.map((row, i) => row.map((value, j) => value * 10 ** (units[i] - units[j]))), modes };
  });

test('every eigenvalue is found, whatever the units', () => {
  fc.assert(
    fc.property(matrices, ({ matrix, modes }) => {
      const found = eigenvaluesOf(matrix);
      expect(found).toHaveLength(modes.length);
      for (const { real, imaginary } of modes) {
        const distances = found.map((mode) => Math.hypot(mode.real - real, mode.imaginary - imaginary));
        expect(Math.min(...distances)).toBeLessThan(1e-6);
      }
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('a cyclic permutation, on which the usual shifts stand still, has the cube roots of 1', () => {
  const reals = eigenvaluesOf([
    [0, 1, 0],
    [0, 0, 1],
    [1, 0, 0],
  ]).map(({ real }) => real);
  expect(reals.sort((a, b) => a - b)).toEqual([-0.5, -0.5, 1].map((real) => expect.closeTo(real, 12)));
});

test('the quick test of stability hides no growing oscillation', () => {
  fc.assert(
    fc.property(matrices, fc.constantFrom(0.3, -0.7, 30), ({ matrix, modes }, length) => {
      const growing = modes.filter(({ real, imaginary }) => imaginary !== 0 && real * length > 1);
      const fastest = Math.max(0, ...growing.map(({ real, imaginary }) => Math.hypot(real, imaginary)));
      expect(growingOscillation(matrix, length)).toBeCloseTo(fastest, 5);
    }),
    { seed: 9, numRuns: 500 },
  );
});
