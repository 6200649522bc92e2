import type { ExactComparison } from '../../analysis/exact';
import { remembered, type Job } from '../../job';
import { METHODS } from '../../solver/method-table';
import type { Solution } from '../../solver/solution';
import { indexing } from './indexing';
import type { IndexedTrack } from './track';

type Tracked = Solution & Partial<Pick<ExactComparison, 'exactErrors'>>;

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
function* indexingAll(run: Tracked, { errors, log }: TrackKind): Job<IndexedTrack[]> {
  const { x: xs, y } = run.points;
  const isEven = METHODS[run.spec.method].control === 'step';
  const columns = (errors && run.exactErrors) || y;
  const bends = errors ? null : run.bends;
  const tracks: IndexedTrack[] = [];
  for (let i = 0; i < columns.length; i++)
    tracks.push(yield* indexing({ xs, raw: columns[i], bends: bends?.[i] ?? null, isEven }, log));
  return tracks;
}

/** One track for each variable. */
export function tracking(run: Tracked, kind = VALUES): Job<IndexedTrack[]> {
  return remembered(
    known[kind.errors ? 'errors' : 'values'][kind.log ? 'log' : 'linear'],
    run,
    indexingAll(run, kind),
  );
}
