import { runOf } from '../fixtures/problems';
import { studyOf } from '../plot/scenes/study';
import { captionOf } from './caption';

const linesOf = (run) => captionOf(studyOf(run)).map((line) => line.replaceAll('\u00a0', ' '));

test('a caption gives the equations, formulas, constants and initial values', () => {
  const run = runOf("y'' = F - k y\nF = sin t\nk = 2^2", { y0Exprs: ['1/4', '0'], x0Expr: '1' });
  expect(linesOf(run)).toEqual(["y'' = F - k·y", 'F = sin(t)', 'k = 4', "y(1) = 0.25, y'(1) = 0"]);
});

test('its values are those that were solved', () => {
  const run = runOf("y' = k\nk = 1");
  const varied = { ...run, spec: { ...run.spec, parameters: [2.5], y0: [7] } };
  expect(linesOf(varied)).toEqual(["y' = k", 'k = 2.5', 'y(0) = 7']);
});

test('formulas and constants stand as they were typed, whichever needs which', () => {
  const run = runOf("y' = -D\nD = k v\nv = y^2\nc = 2k, k = 3");
  expect(linesOf(run)).toEqual(["y' = -D", 'D = k·v', 'v = y^2', 'c = 6, k = 3', 'y(0) = 1']);
});
