import { rangeOf } from '../../extent';
import type { Job } from '../../job';
import { rowAtOrBefore } from '../trajectory';
import { firstOffX } from './agreement';
import type { Ladder } from './ladder';
import type { Pass } from './pass';
import { pointAt } from './points';

const ROWS_PER_CHUNK = 256;
/** Over twice the way, the error of an orbit whose phase drifts grows about fourfold, and that of chaos by far more. */
const CHAOTIC_GROWTH = 20;

/** The largest difference between two passes up to x, as a share of a variable's range. */
function* gapUpTo({ path: coarse }: Pass, { path: fine }: Pass, x: number): Job<number> {
  const ranges = fine.y.map((column) => rangeOf(column, fine.steps));
  let gap = 0;
  for (let row = rowAtOrBefore(coarse.x, x, coarse.steps); row > 0; row--) {
    const { y } = pointAt(fine, coarse.x[row]);
    gap = Math.max(gap, ...ranges.map((range, i) => Math.abs(y[i] - coarse.y[i][row]) / range || 0));
    if (row % ROWS_PER_CHUNK === 0) yield 1;
  }
  return gap;
}

/** Whether the loosest pass goes off by itself, and errors grow exponentially about there. */
export function* isChaotic({ first, coarse, fine, agreement }: Ladder): Job<boolean> {
  const { size, usesX } = fine.phases[0].regime.system;
  // Poincaré and Bendixson: there is no room for chaos in a plane.
  if (!coarse || (agreement && coarse === first) || size + Number(usesX) < 3) return false;
  const offX = yield* firstOffX(first, fine);
  if (offX === null) return false;
  const x0 = fine.path.x[0];
  const way = Math.min(2, (fine.lastX - x0) / (offX - x0)) * (offX - x0);
  const halfway = yield* gapUpTo(coarse, fine, x0 + way / 2);
  return (yield* gapUpTo(coarse, fine, x0 + way)) > CHAOTIC_GROWTH * halfway;
}
