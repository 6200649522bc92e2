import { remembered, type Job } from '../../job';
import type { Solution } from '../../solver/solution';
import { indexing } from './indexing';
import { bendsForLog, sheetOf, type Sheet } from './sheet';
import type { IndexedTrack } from './track';

/** Every scene of a run draws from the same tracks, which last as long as its columns. */
const known: Record<'linear' | 'log', WeakMap<Sheet['columns'], IndexedTrack[]>> = {
  linear: new WeakMap(),
  log: new WeakMap(),
};

function* indexingAll({ xs, columns, bends, isEven, floor }: Sheet, log: boolean): Job<IndexedTrack[]> {
  const tracks: IndexedTrack[] = [];
  for (let i = 0; i < columns.length; i++) {
    const raw = columns[i];
    const own = bends && (log ? bendsForLog(raw, bends[i], floor) : bends[i]);
    tracks.push(yield* indexing({ xs, raw, bends: own, isEven }, log));
  }
  return tracks;
}

/** One track for each column. */
export function trackingSheet(sheet: Sheet, log = false): Job<IndexedTrack[]> {
  return remembered(known[log ? 'log' : 'linear'], sheet.columns, indexingAll(sheet, log));
}

/** One track for each variable. */
export function tracking(run: Solution, log = false): Job<IndexedTrack[]> {
  return trackingSheet(sheetOf(run), log);
}
