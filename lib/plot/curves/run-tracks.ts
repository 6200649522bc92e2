import type { Job } from '../../job';
import { stepsPerChunk } from '../../solver/driver';
import { BEND_SIZE, compileBendLoop } from '../../solver/extension';
import type { Solution } from '../../solver/run';
import { System } from '../../solver/system';
import { indexing, type Track } from './track';

const ROWS_PER_CHUNK = 8192;

/** The solver keeps only its points, so the continuous extension is computed again for drawing. */
function* bending({ prepared, points, stepsTaken }: Solution): Job<Float64Array[] | null> {
  if (prepared.method !== 'dopri54') return null;
  const loop = compileBendLoop(new System(prepared.rightSides));
  const bends = points.y.map(() => new Float64Array(BEND_SIZE * stepsTaken));
  const chunk = stepsPerChunk(prepared);
  for (let steps = 0; steps < stepsTaken; steps += chunk) {
    yield steps / stepsTaken;
    loop({ ...points, steps }, Math.min(steps + chunk, stepsTaken), bends);
  }
  return bends;
}

function* errorsOf(values: Float64Array, exact: Float64Array): Job<Float64Array> {
  const errors = new Float64Array(values.length);
  for (let row = 0; row < errors.length; row++) {
    errors[row] = Math.abs(values[row] - exact[row]);
    if (row % ROWS_PER_CHUNK === 0) yield row / errors.length;
  }
  return errors;
}

export interface TrackKind {
  /** Plot each variable's error instead of its value. */
  errors: boolean;
  log: boolean;
}

/** One track for each variable. */
export function* tracking(run: Solution): Job<Track[]> {
  const { x, y } = run.points;
  const bends = yield* bending(run);
  const tracks: Track[] = [];
  for (let i = 0; i < y.length; i++) tracks.push(yield* indexing(x, y[i], bends?.[i] ?? null, false));
  return tracks;
}

/** The same variables for another kind of y axis. Errors are known only at the points, so their steps are straight. */
export function* retracking(
  { points, exact }: Solution,
  plain: Track[],
  { errors, log }: TrackKind,
): Job<Track[]> {
  if (!errors && !log) return plain;
  const tracks: Track[] = [];
  for (let i = 0; i < plain.length; i++) {
    const { raw, bends } = plain[i];
    const values = errors && exact ? yield* errorsOf(raw, exact[i]) : raw;
    tracks.push(yield* indexing(points.x, values, errors ? null : bends, log));
  }
  return tracks;
}
