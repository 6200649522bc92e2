import type { Job } from '../../job';
import { BEND_SIZE } from '../bend';
import { resize, startTrajectory, valuesAt } from '../trajectory';
import { pointAt, pointAtRow, setRow, type Path } from './points';

const ROWS_PER_CHUNK = 256;

/** Sets a step's bends so that it passes through `source` at its quarters. */
function fitBends(path: Path, step: number, source: Path): void {
  const from = path.x[step];
  const quarters = [1 / 4, 1 / 2, 3 / 4].map((theta) => ({
    theta,
    y: pointAt(source, from + theta * (path.x[step + 1] - from)).y,
  }));
  path.y.forEach((column, i) => {
    const [first, middle, last] = quarters.map(
      ({ theta, y }) =>
        (y[i] - column[step] - theta * (column[step + 1] - column[step])) / (theta * (1 - theta)),
    );
    const quartic = 16 * middle - 8 * (first + last);
    path.bends[i].set(
      [middle - quartic / 4 + first - last, middle - quartic / 4 + last - first, quartic],
      step * BEND_SIZE,
    );
  });
}

/**
 * The path in `steps` steps. A long run needs short steps so that errors do not add up, but far fewer points to be
 * read between. The rows in `corners`, where the slopes may jump, are all kept.
 */
export function* thinned(source: Path, steps: number, corners: number[]): Job<Path> {
  const path = startTrajectory(source.x[0], valuesAt(source, 0), true) as Path;
  resize(path, steps + 1);
  path.rejected = source.rejected;
  const kept = new Set([
    ...corners.filter((row) => row > 0 && row < source.steps).slice(0, steps - 1),
    source.steps,
  ]);
  const [wanted, available] = [steps - kept.size, source.steps - kept.size];
  for (let row = 1, last = 0, credit = 0; row <= source.steps; row++) {
    if (!kept.has(row)) {
      credit += wanted;
      if (credit < available) continue;
      credit -= available;
    }
    const step = path.steps++;
    setRow(path, step + 1, pointAtRow(source, row));
    if (row > last + 1) fitBends(path, step, source);
    else
      path.bends.forEach((bends, i) =>
        bends.set(source.bends[i].subarray(last * BEND_SIZE, row * BEND_SIZE), step * BEND_SIZE),
      );
    last = row;
    if (step % ROWS_PER_CHUNK === 0) yield 1;
  }
  return path;
}
