import { readingOf } from './fixtures/readings';
import recorded from './fixtures/released-readings.json';
import { solve } from './index';

// bench/record-readings.ts made these with the first release, from names that later notation could misread.
test('every text that the first release solved keeps its meaning', () => {
  const changed = recorded.filter(([equations, exact, values]) => {
    const now = readingOf(solve, equations, exact);
    return !values.every((value, i) => Math.abs(now?.[i] - value) <= 1e-13 * Math.abs(value));
  });
  expect(recorded.length).toBe(1500);
  expect(changed).toEqual([]);
});
