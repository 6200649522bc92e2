import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import { BEND_SIZE } from '../bend';
import type { SolveOptions } from '../method';
import type { RunSpec } from '../spec';
import { firstOffX, preciseAgreement, type Agreement } from './agreement';
import type { Effort } from './floors';
import { knifeEdgeOf } from './knife-edge';
import { endsBesideJump, restsOnJump } from './on-switch';
import { Pass } from './pass';
import { setRow } from './points';
import { SHORT_HAIR, startBeside, type Start } from './start';
import { MOST_ZOOMS } from './zoom';

const LOOSEST = 1e-5;
const TIGHTEST = 2e-14;
const TIGHTENING = 30;
/** The second tolerance is this over the number of steps, within these bounds. A stiff problem forgets its errors. */
const SECOND = { total: 1.2e-5, least: 2e-8, most: 3e-7 };
/** The tolerance for negligible variables in the first passes; later ones make no exception. */
const ROUGH = [1e-2, 3e-4, 1e-7];

/** A pass may hold this many numbers, 24 MB, even where that is past the point limit: its result is thinned. */
const NUMBERS_PER_PASS = 3e6;
/** No tighter pass is begun once this many operations are spent: some seconds on a phone. */
const MOST_WORK = 2e8;
const MOST_WORK_BEYOND_FIVE_DIGITS = 5e6;
/** Passes this long that still part ways are not tightened further: it would buy little, at twice the time. */
const STEPS_FOR_CHAOS = 10_000;

/** As a share of the interval: how well the tightest passes place a blow-up. */
const AT_END = 1e-12;

function roomFor(size: number): number {
  return Math.floor(NUMBERS_PER_PASS / (1 + size * (1 + BEND_SIZE)));
}

/** When a tank runs dry is known only to the root of the tolerance, and a jump there turns that time into a value. */
function mayRunDryAtJump({ path, roots, phase, phases }: Pass): boolean {
  return (
    roots.areAny &&
    (phases.some((one) => one.row > 0 && restsOnJump(path, one)) || endsBesideJump(path, phase, 10 * LOOSEST))
  );
}

function secondTolerance(first: Pass): number {
  const { roots, pacer } = first;
  const { steps } = first.path;
  if (mayRunDryAtJump(first)) return TIGHTENING * TIGHTEST;
  if (roots.isTouched) return SECOND.least;
  if (pacer.stiffSteps > steps / 4) return SECOND.most;
  return Math.min(SECOND.most, Math.max(SECOND.least, SECOND.total / steps));
}

function effortAfter(first: Pass, last: Pass, level: number, room: number): Effort {
  // Steps grow as the fifth root of the tolerance.
  const fitting = first.effort.tolerance * ((1.2 * first.path.steps) / room) ** 5;
  const tighter = last.effort.tolerance / TIGHTENING;
  // No sliver of a last tightening: the passes must differ enough to be compared.
  const later = tighter < 5 * TIGHTEST ? TIGHTEST : tighter;
  const tolerance = last.effort.tolerance === LOOSEST ? Math.max(secondTolerance(first), fitting) : later;
  // A blow-up need be followed up to its overflow only once.
  return {
    tolerance,
    rough: ROUGH[level] ?? tolerance,
    zooms: first.halt?.cause === 'blowUp' ? 1 : MOST_ZOOMS,
  };
}

/** The passes that matter, once the tolerance has been tightened as far as was needed or possible. */
export interface Ladder {
  first: Pass;
  /** The last two; `coarse` is null if there was only one. */
  coarse: Pass | null;
  fine: Pass;
  /** Null unless they agree to five digits. */
  agreement: Agreement | null;
}

/**
 * A blow-up right at x end may lie a rounding error beyond it in every pass, and they then end on any large value.
 * If `ladder` did so, this gives the passes that run into it; otherwise null.
 */
export function* blowUpAtEnd({ fine, agreement }: Ladder, options: SolveOptions): Job<Ladder | null> {
  const { system, spec, path, halt } = fine;
  const span = spec.xEnd - spec.x0;
  const lastStep = (spec.xEnd - path.x[path.steps - 1]) / span;
  if (agreement || halt || options.isDraft || !(lastStep < AT_END)) return null;
  const beyond = { ...spec, xEnd: spec.xEnd + 1e-4 * span };
  const ladder = yield* climbing(system, beyond, { ...options, tolerance: AT_END });
  const isAtEnd = Math.abs((ladder.fine.lastX - spec.xEnd) / span) < AT_END;
  return ladder.agreement && ladder.fine.halt?.cause === 'blowUp' && isAtEnd ? ladder : null;
}

export function* climbing(system: System, spec: RunSpec, options: SolveOptions): Job<Ladder> {
  const { isCancelled, isDraft, isEnough, tolerance } = options;
  let start: Start | null = null;
  function* passAt(level: number, effort: Effort, bounds: Partial<RunSpec> = {}): Job<Pass> {
    const pass = new Pass(system, { ...spec, ...bounds, ...start?.(level % 2 ? SHORT_HAIR : 1) }, effort);
    // Most problems need two passes, and each further one takes half of what is left of the bar.
    for (const share of pass.run(isCancelled)) yield 1 - (1 - share / 2) / 2 ** level;
    pass.isBeside = start !== null;
    if (start) setRow(pass.path, 0, { x: spec.x0, y: Float64Array.from(spec.y0) });
    return pass;
  }

  const loosest = {
    tolerance: tolerance ?? LOOSEST,
    rough: tolerance ?? ROUGH[0],
    zooms: isDraft ? 1 : MOST_ZOOMS,
  };
  let first = yield* passAt(0, loosest);
  if (first.path.steps === 0 && first.halt?.reason === 'divergence') {
    start = yield* startBeside(system, spec, first);
    if (start) first = yield* passAt(0, loosest);
  }
  const alone: Ladder = { first, coarse: null, fine: first, agreement: null };
  if (isDraft || first.path.steps === 0) return alone;

  const bounds = {
    xEnd: first.halt?.reason === 'maxPoints' ? first.lastX : spec.xEnd,
    maxPoints: Math.max(2 * first.path.steps + 100, roomFor(system.size)),
  };
  let ladder = alone;
  for (let level = 1, work = 0; work < MOST_WORK && ladder.fine.effort.tolerance > TIGHTEST; level++) {
    if (isCancelled?.()) return alone;
    const fine = yield* passAt(level, effortAfter(first, ladder.fine, level, bounds.maxPoints), bounds);
    if (isCancelled?.()) return alone;
    if (fine.halt?.reason === 'maxPoints') break;
    // Errors can throw a loose pass to and fro across a switch that the solution only skirts, and so use up its points.
    if (!tolerance && first.halt?.reason === 'maxPoints' && 4 * fine.path.steps < first.path.steps)
      return yield* climbing(system, spec, { ...options, tolerance: fine.effort.tolerance });
    let agreement = yield* preciseAgreement(ladder.fine, fine);
    if (agreement && (yield* knifeEdgeOf(ladder.fine, fine)) !== null) agreement = null;
    // A pass that was asked for beyond five digits may be lost in rounding, and is then no better.
    if (ladder.agreement && !agreement) break;
    ladder = { first, coarse: ladder.fine, fine, agreement };
    if (agreement?.endErrors && (isEnough?.(fine.path, agreement.endErrors, fine.effort.tolerance) ?? true))
      break;
    work += fine.work;
    if (agreement && work > MOST_WORK_BEYOND_FIVE_DIGITS) break;
    if (
      level > 1 &&
      fine.path.steps > STEPS_FOR_CHAOS &&
      (yield* firstOffX(ladder.coarse as Pass, fine)) !== null
    )
      break;
    // The next pass would take about twice the steps.
    if (1.8 * fine.path.steps > bounds.maxPoints) break;
  }
  return ladder;
}
