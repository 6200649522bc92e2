import { frameOf } from '../../fixtures/plots';
import { viewShowing } from './follow';
import { toValues } from './viewport';

const frame = frameOf([0, 2], [-1, 1]);
const centreShowing = (...points) => {
  const view = viewShowing(
    frame,
    points.map(([x, y]) => ({ x, y })),
    false,
  );
  return view && [view.x.centre, view.y.centre];
};

test('nothing moves while one of the points shows, or there is none', () => {
  expect([centreShowing([2, 5], [2, 0.5]), centreShowing()]).toEqual([null, null]);
});

test('only the axis that the nearest point has left is moved', () => {
  expect(centreShowing([2.1, 40], [2.1, 0.5])).toEqual([2.1, 0]);
  expect(centreShowing([1.5, 40], [1.5, -3])).toEqual([1, -3]);
});

test('a value that a logarithmic axis leaves out is followed along x alone, and gives way to one that is plotted', () => {
  expect([centreShowing([1, NaN]), centreShowing([7, NaN])]).toEqual([null, [7, 0]]);
  expect(centreShowing([1, NaN], [1, 4])).toEqual([1, 4]);
});

test('pixels stay distinct at a value of 1e173', () => {
  const view = viewShowing(frame, [{ x: 1, y: 1e173 }], false);
  const [above, below] = [100, 101].map((y) => toValues({ ...frame, view }, { x: 0, y }).y);
  expect(above).toBeGreaterThan(below);
});
