import { remembered, type Job } from '../../job';
import { stepsPerChunk } from '../../solver/driver';
import { BEND_SIZE, compileBendLoop } from '../../solver/extension';
import type { Solution } from '../../solver/run';
import { System } from '../../solver/system';
import { indexing } from './indexing';
import type { IndexedTrack } from './track';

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

const VALUES: TrackKind = { errors: false, log: false };

/** Every scene of a run draws from the same tracks, which last as long as the run. */
const known = { values: byScale(), errors: byScale() };

function byScale(): Record<'linear' | 'log', WeakMap<Solution, IndexedTrack[]>> {
  return { linear: new WeakMap(), log: new WeakMap() };
}

/** Errors are known only at the points, so their steps are straight. */
function* indexingAll(run: Solution, { errors, log }: TrackKind): Job<IndexedTrack[]> {
  const { x: xs, y } = run.points;
  const bends = yield* bending(run);
  const tracks: IndexedTrack[] = [];
  for (let i = 0; i < y.length; i++) {
    const raw = errors && run.exact ? yield* errorsOf(y[i], run.exact[i]) : y[i];
    tracks.push(
      yield* indexing({ xs, raw, bends: errors ? null : (bends?.[i] ?? null), isEven: !bends }, log),
    );
  }
  return tracks;
}

/** One track for each variable. */
export function tracking(run: Solution, kind = VALUES): Job<IndexedTrack[]> {
  return remembered(
    known[kind.errors ? 'errors' : 'values'][kind.log ? 'log' : 'linear'],
    run,
    indexingAll(run, kind),
  );
}
