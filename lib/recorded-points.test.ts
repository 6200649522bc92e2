import { LIMITS } from './fixtures/problems';
import recorded from './fixtures/recorded-points.json';
import { solve } from './index';

// Six rows of each reference case and example, as the first release computed them.
test.each(recorded)('$name keeps its recorded points', ({ problem, steps, rejected, stopReason, rows }) => {
  const run = solve(problem, LIMITS);
  expect(run).toMatchObject({ stepsTaken: steps, rejectedSteps: rejected, stopReason });
  for (const [row, ...values] of rows) {
    [run.points.x, ...run.points.y].forEach((column, i) =>
      expect(Math.abs(column[row] - values[i])).toBeLessThanOrEqual(1e-13 * Math.abs(values[i])),
    );
  }
});
