import { tracksOf } from '../../fixtures/plots';
import { runOf } from '../../fixtures/problems';

test.each([
  ['below', '1'],
  ['above', '-1'],
])('the error of a run that lies %s the exact solution is plotted as a distance', (_, y0) => {
  const run = runOf("y' = y", {
    method: 'euler',
    hExpr: '1',
    xEndExpr: '2',
    y0Exprs: [y0],
    exactExprs: [`${y0}*exp(x)`],
  });
  const [track] = tracksOf(run, { errors: true });
  const errors = [0, Math.E - 2, Math.E ** 2 - 4];
  expect([...track.values]).toEqual(errors.map((error) => expect.closeTo(error, 12)));
});
