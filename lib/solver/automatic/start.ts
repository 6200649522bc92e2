import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import type { RunSpec } from '../spec';
import { Pass } from './pass';
import { pointAt, pointAtRow, valuesOf } from './points';

// Where a slope is undefined at the start, as in Bessel's equation, a pass starts a hair away. The start is accepted
// only if the solution does not depend on the hair, and does come from y0: y' = 1/x has no solution from 0.

/** A start beside x0 and y0, with a hair of `share` times its full size. */
export type Start = (share: number) => Pick<RunSpec, 'x0' | 'y0'>;

/** As shares of the interval: the usual one, one for a 0/0 that is noisy close by, and one for a steep root. */
const HAIRS_IN_X = [1e-12, 1e-8, 1e-40];
/** As a share of the variable, or absolute if it is 0. */
const HAIRS_IN_Y = [1e-8, 1e-16];
/** Passes take turns with the full hair and this share of it, so that their comparison includes it. */
export const SHORT_HAIR = 1 / 16;

const TRIAL_SHARE = 1 / 16;
const TRIAL_POINTS = 3000;
const TRIAL_EFFORT = { tolerance: 1e-9, rough: 1e-9, zooms: 1 };
const SAME = 3e-6;
/** As a share of a variable's size. */
const LARGE_MOVE = 0.05;
/** As a share of the trial. */
const AT_ONCE = 1e-13;

/** The largest difference in any variable, as a share of its size and of how far it has moved. */
function apart(one: Float64Array, other: Float64Array, y0: number[]): number {
  const shares = y0.map(
    (start, i) => Math.abs(one[i] - other[i]) / (Math.abs(one[i]) + Math.abs(one[i] - start)),
  );
  return Math.max(...shares.map((share, i) => (one[i] === other[i] ? 0 : share)));
}

/** Whether a variable makes its first large move at once, or the sooner the shorter the hair is: it jumps from y0. */
function jumpsAtStart([{ path }, shorter]: Pass[], later: Float64Array): boolean {
  return path.y.some((column, i) => {
    const large = LARGE_MOVE * (Math.abs(column[0]) + Math.abs(later[i]));
    const row = column.subarray(0, path.steps + 1).findIndex((value) => Math.abs(value - column[0]) > large);
    if (row < 0) return false;
    const isAtOnce = Math.abs(path.x[row] - path.x[0]) < AT_ONCE * Math.abs(path.x[path.steps] - path.x[0]);
    return isAtOnce || Math.abs(pointAt(shorter.path, path.x[row]).y[i] - column[row]) > large / 2;
  });
}

interface Trial {
  start: Start;
  /** The values a short way on, and how much they depend on the hair. */
  y: Float64Array;
  doubt: number;
}

/** Null if it is no start. */
function* tryOut(system: System, spec: RunSpec, start: Start): Job<Trial | null> {
  const xEnd = spec.x0 + TRIAL_SHARE * (spec.xEnd - spec.x0);
  const passes: Pass[] = [];
  for (const share of [1, SHORT_HAIR]) {
    const pass = new Pass(system, { ...spec, ...start(share), xEnd, maxPoints: TRIAL_POINTS }, TRIAL_EFFORT);
    yield* pass.run();
    if (pass.path.steps === 0) return null;
    passes.push(pass);
  }
  // A solution may end, or use up its points, before the trial does.
  const reached = Math.min(...passes.map(({ lastX, halt }) => Math.abs(lastX - spec.x0) / (halt ? 2 : 1)));
  const direction = Math.sign(xEnd - spec.x0);
  const hair = Math.abs(start(1).x0 - spec.x0);
  if (reached < 1e5 * Math.max(hair, 1e-12 * Math.abs(xEnd - spec.x0))) return null;
  const [one, other] = passes.map(({ path }) => pointAt(path, spec.x0 + direction * reached).y);
  const soon = pointAt(passes[0].path, start(1).x0 + direction * 100 * hair).y;
  const comesFromY0 = spec.y0.every(
    (y0, i) => Math.abs(soon[i] - y0) <= 1e-3 * (Math.abs(y0) + Math.abs(one[i])) + 1e-300,
  );
  const doubt = apart(one, other, spec.y0);
  return comesFromY0 && !jumpsAtStart(passes, one) && doubt <= SAME ? { start, y: one, doubt } : null;
}

/** A start for the problem that `stuck` could not begin; null if it has no solution, or more than one. */
export function* startBeside(system: System, spec: RunSpec, stuck: Pass): Job<Start | null> {
  const { x0, xEnd, y0 } = spec;
  const [{ regime, parameters }] = stuck.phases;
  const slopes = valuesOf(regime.system, parameters, pointAtRow(stuck.path, 0));
  let best: Trial | null = null;
  for (const size of HAIRS_IN_X) {
    const hair =
      Math.sign(xEnd - x0) *
      Math.max(size * Math.abs(xEnd - x0), (4 * Number.EPSILON * Math.abs(x0)) / SHORT_HAIR);
    const start: Start = (share) => {
      const x = x0 + share * hair;
      // The variables that do have a slope keep up, or u/x would start from 0 where it should be u′.
      return {
        x0: x,
        y0: y0.map((value, i) => value + (Number.isFinite(slopes[i]) ? (x - x0) * slopes[i] : 0)),
      };
    };
    const trial = yield* tryOut(system, spec, start);
    if (trial && trial.doubt < (best?.doubt ?? Infinity)) best = trial;
    if (best && best.doubt < SAME / 100) break;
  }
  if (best) return best.start;
  for (const size of HAIRS_IN_Y) {
    for (let moved = 0; moved < y0.length; moved++) {
      const hair = Math.max(
        size * (Math.abs(y0[moved]) || 1),
        (4 * Number.EPSILON * Math.abs(y0[moved])) / SHORT_HAIR,
      );
      const [above, below] = [hair, -hair].map((nudge): Start => (share) => ({
        x0,
        y0: y0.map((value, i) => (i === moved ? value + share * nudge : value)),
      }));
      const [fromAbove, fromBelow] = [yield* tryOut(system, spec, above), yield* tryOut(system, spec, below)];
      if (fromAbove && fromBelow && apart(fromAbove.y, fromBelow.y, y0) > 100 * SAME) return null;
      if (fromAbove || fromBelow) return fromAbove ? above : below;
    }
  }
  return null;
}
