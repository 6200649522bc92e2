import { compiledSlopes } from '../../codegen/slopes';
import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import { Pass } from './pass';
import { pointAt, pointAtRow, valuesOf } from './points';

// y′ = x/y from (1, 1) runs into 0/0 at the origin. An error one way makes it turn vertical, and one the other way
// makes it bounce off. Passes that both bounce agree, although only their errors have decided it.

/** A dip takes a divisor below this share of its size before and after. */
const DIP_SHARE = 0.03;
/** Passes that agree on a dip's depth to this share have not made it by their errors. */
const SAME_DEPTH = 1e-3;
/** In tolerances: what a pass may have gathered on its way into a dip. */
const GATHERED = 30;
/** A dip within this share of the way of where the pass ends is a part of that ending. */
const AT_ENDING = 1e-6;
const MOST_DIPS = 4;
const SPARE_POINTS = 1000;
/** A slope that changes by less than this share over a decade of distance is not on its way to vertical. */
const SAME_SLOPE = 0.03;
const ROWS_PER_CHUNK = 1024;

/** The divisor of a watch falls from row `from`, is least at row `bottom`, and has risen again by row `to`. */
interface Dip {
  watch: number;
  from: number;
  bottom: number;
  to: number;
}

function* dipsOf({ path, phases }: Pass): Job<Dip[]> {
  const dips: Dip[] = [];
  const y = new Float64Array(path.y.length);
  for (let p = 0; p < phases.length; p++) {
    const { regime, parameters, row: first } = phases[p];
    const { watched, watches } = regime;
    const divisors = watches.flatMap(({ kind }, watch) =>
      kind === 'divisor' ? { watch, from: first, bottom: first, high: 0, low: 0 } : [],
    );
    if (!watched?.variables.length || divisors.length === 0) return [];
    const evaluate = compiledSlopes(watched)(parameters);
    const values = new Float64Array(watched.size);
    for (let row = first, last = phases[p + 1]?.row ?? path.steps; row <= last; row++) {
      for (let i = 0; i < y.length; i++) y[i] = path.y[i][row];
      evaluate(path.x[row], y, values);
      for (let k = 0; k < divisors.length; k++) {
        const own = divisors[k];
        const value = values[own.watch];
        const size = value < 0 ? -value : value;
        const hasDipped = own.low < DIP_SHARE * size && own.low < DIP_SHARE * own.high;
        if (hasDipped) dips.push({ watch: own.watch, from: own.from, bottom: own.bottom, to: row });
        if (hasDipped || size > own.high) {
          own.high = own.low = size;
          own.from = own.bottom = row;
        } else if (size < own.low) {
          own.low = size;
          own.bottom = row;
        }
      }
      if (row % ROWS_PER_CHUNK === ROWS_PER_CHUNK - 1) yield 1;
    }
  }
  return dips;
}

function isInDoubt({ watch, bottom }: Dip, coarse: Pass, fine: Pass): boolean {
  const x = fine.path.x[bottom];
  const { regime, parameters } = fine.phaseAt(x);
  const [loose, tight] = [coarse, fine].map(
    ({ path }) => valuesOf(regime.watched as System, parameters, pointAt(path, x))[watch],
  );
  return Math.abs(loose - tight) > SAME_DEPTH * Math.abs(tight);
}

/** If the slope turns vertical only as far as the passes' errors reach, and is steady outside, that reach; otherwise null. */
export function foldOfErrors(coarse: Pass, fine: Pass): number | null {
  const { halt, lastX, path } = fine;
  const way = lastX - path.x[0];
  const gap = Math.max(Math.abs(lastX - coarse.lastX), Math.sqrt(Number.EPSILON) * Math.abs(way));
  if (halt?.cause !== 'infiniteSlope' || 100 * gap > Math.abs(way)) return null;
  const { regime, parameters } = fine.phaseAt(lastX);
  // A pole in x alone owes nothing to errors, however faint it is.
  if (!regime.watched?.variables.length) return null;
  const [near, far] = [10, 100].map((times) => {
    const point = pointAt(path, lastX - Math.sign(way) * times * gap);
    return valuesOf(regime.system, parameters, point)[halt.variable ?? 0];
  });
  return Math.abs(near - far) < SAME_SLOPE * Math.abs(far) ? 10 * gap : null;
}

/** The x from which the fine pass goes on only thanks to its errors; null if there is none. */
export function* knifeEdgeOf(coarse: Pass, fine: Pass): Job<number | null> {
  const { system, spec, path, effort } = fine;
  const isAtEnding = ({ bottom }: Dip): boolean =>
    fine.halt !== null && Math.abs(fine.lastX - path.x[bottom]) < AT_ENDING * Math.abs(fine.lastX - spec.x0);
  const dips = (yield* dipsOf(fine)).filter((dip) => !isAtEnding(dip) && isInDoubt(dip, coarse, fine));
  for (const { from, bottom, to } of dips.slice(0, MOST_DIPS)) {
    const { x, y } = pointAtRow(path, from);
    const stretch = { x0: x, xEnd: path.x[to], maxPoints: 2 * (to - from) + SPARE_POINTS };
    const loose = pointAt(coarse.path, x).y;
    for (let moved = 0; moved < y.length; moved++) {
      const size = Math.max(Math.abs(y[moved]), Math.abs(path.y[moved][bottom]));
      const error = Math.abs(loose[moved] - y[moved]) + GATHERED * effort.tolerance * size;
      for (const nudge of error > 0 ? [error, -error] : []) {
        const y0 = Array.from(y, (value, i) => (i === moved ? value + nudge : value));
        const trial = new Pass(system, { ...spec, ...stretch, y0 }, effort);
        yield* trial.run();
        if (trial.halt?.cause && trial.path.steps > 0) return trial.lastX;
      }
    }
  }
  return null;
}
