import type { Job } from '../../job';
import { BEND_SIZE, bendAt } from '../../solver/bend';
import type { Point } from '../view/viewport';
import { trackingSheet } from './run-tracks';
import { sheetBetween, type Sheet } from './sheet';
import { plotted, trackOfX, type Curve } from './track';

/** Takes a value v to v·factor + shift. */
export interface Stretch {
  factor: number;
  shift: number;
}

/** How a graph turns values into places on its axes. */
export interface Lens {
  log: boolean;
  logX: boolean;
  /** One for each variable, if each has a scale of its own. */
  stretches: Stretch[] | null;
}

/** On a logarithmic x axis a bent step is cut into chords: this many for each decade, within these bounds. */
const CHORDS_PER_DECADE = 100;
const MOST_CHORDS = 64;
const LEAST_CHORDS = 8;
const MOST_ROWS = 40_000;
const ROWS_PER_CHUNK = 2048;

export function stretched({ stretches }: Lens, variable: number, value: number): number {
  return stretches ? value * stretches[variable].factor + stretches[variable].shift : value;
}

export function placeOf(lens: Lens, variable: number, x: number, value: number): Point {
  return { x: plotted(x, lens.logX), y: plotted(stretched(lens, variable, value), lens.log) };
}

function* stretching(sheet: Sheet, stretches: Stretch[]): Job<Sheet> {
  const columns: Float64Array[] = [];
  const bends: Float64Array[] = [];
  for (const [i, { factor, shift }] of stretches.entries()) {
    columns.push(sheet.columns[i].map((value) => value * factor + shift));
    if (sheet.bends) bends.push(sheet.bends[i].map((value) => value * factor));
    yield 1;
  }
  return { ...sheet, columns, bends: sheet.bends && bends };
}

/** The rows with a positive x, against its logarithm. */
function* onLogX(whole: Sheet): Job<Sheet> {
  const positive = whole.xs.filter((x) => x > 0);
  if (positive.length === 0)
    return {
      ...whole,
      xs: Float64Array.of(0),
      columns: whole.columns.map(() => Float64Array.of(NaN)),
      bends: null,
    };
  const { xs, columns, bends, floor } = sheetBetween(whole, positive[0], positive[positive.length - 1]);
  const logs = xs.map(Math.log10);
  if (!bends) return { xs: logs, columns, bends, isEven: false, floor };

  const places = [logs[0]];
  const values = columns.map((column) => [column[0]]);
  const most = Math.min(MOST_CHORDS, Math.ceil(MOST_ROWS / xs.length));
  for (let step = 0; step < xs.length - 1; step++) {
    const decades = logs[step + 1] - logs[step];
    const chords = Math.min(most, Math.max(LEAST_CHORDS, Math.ceil(Math.abs(decades) * CHORDS_PER_DECADE)));
    for (let k = 1; k <= chords; k++) {
      const place = logs[step] + (decades * k) / chords;
      // Steps shorter than a logarithm's rounding would share a place.
      if (place === places[places.length - 1]) continue;
      const theta = (10 ** place - xs[step]) / (xs[step + 1] - xs[step]);
      places.push(place);
      columns.forEach((column, i) => {
        const [from, to] = [column[step], column[step + 1]];
        const bent = from + theta * (to - from) + bendAt(bends[i], step * BEND_SIZE, theta);
        const isNoise = from > 0 && to > 0 && (bent <= 0 || Math.min(from, to) <= floor);
        values[i].push(k === chords ? to : isNoise ? from + theta * (to - from) : bent);
      });
    }
    if ((step * most) % ROWS_PER_CHUNK < most) yield 1;
  }
  const columnOf = (numbers: number[]): Float64Array => Float64Array.from(numbers);
  return { xs: columnOf(places), columns: values.map(columnOf), bends: null, isEven: false, floor };
}

/** A curve for each column of a sheet. */
export function* curvesThrough(lens: Lens, sheet: Sheet): Job<Curve[]> {
  const scaled = lens.stretches ? yield* stretching(sheet, lens.stretches) : sheet;
  const placed = lens.logX ? yield* onLogX(scaled) : scaled;
  const across = trackOfX(placed.xs);
  return (yield* trackingSheet(placed, lens.log)).map((up) => ({ across, up }));
}
