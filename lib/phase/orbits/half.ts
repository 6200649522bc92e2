import type { Job } from '../../job';
import { extentOfRows } from '../../plot/curves/extent';
import { indexing } from '../../plot/curves/indexing';
import type { IndexedTrack } from '../../plot/curves/track';
import { BEND_SIZE } from '../../solver/bend';
import { hullOf, type Cell } from '../cell';
import type { Trail } from './trail';

/** A trail as it is drawn, with a track for every variable. */
export interface Half {
  direction: number;
  times: Float64Array;
  tracks: IndexedTrack[];
  /** Where it goes on, but is not known well enough to be drawn. */
  lost: Cell | null;
}

/** About a millisecond of a walk along a trail. */
export const STEPS_PER_CHUNK = 256;

function* tracksOf(xs: Float64Array, columns: Pick<IndexedTrack, 'raw' | 'bends'>[]): Job<IndexedTrack[]> {
  const tracks: IndexedTrack[] = [];
  for (const { raw, bends } of columns)
    tracks.push(yield* indexing({ xs, raw, bends, isEven: false }, false));
  return tracks;
}

export function* halfOf(trail: Trail): Job<Half> {
  const times = new Float64Array(trail.times);
  const columns = trail.columns.map((column, i) => ({
    raw: new Float64Array(column),
    bends: new Float64Array(trail.bends[i]),
  }));
  return {
    direction: trail.direction,
    times,
    tracks: yield* tracksOf(times, columns),
    lost: null,
  };
}

export function* firstSteps(half: Half, steps: number): Job<Half> {
  if (steps === half.times.length - 1) return half;
  const times = half.times.subarray(0, steps + 1);
  const columns = half.tracks.map(({ raw, bends }) => ({
    raw: raw.subarray(0, steps + 1),
    bends: bends && bends.subarray(0, steps * BEND_SIZE),
  }));
  return { ...half, times, tracks: yield* tracksOf(times, columns) };
}

/** All that a Half has lost if it also loses its steps from `first` on, which are known to within `margins`. */
export function lostFrom({ times, tracks, lost }: Half, first: number, margins: number[]): Cell {
  const extents = tracks.map((track) => extentOfRows(track, first, times.length - 1));
  const cell = {
    lows: extents.map(({ low }, i) => low - margins[i]),
    highs: extents.map(({ high }, i) => high + margins[i]),
  };
  return hullOf(cell, lost ?? cell);
}
