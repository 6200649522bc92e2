import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import { BEND_SIZE } from '../bend';
import type { Outcome, SolveOptions } from '../method';
import type { RunSpec } from '../spec';
import type { Ending, SelfCheck, Verdict } from '../verdict';
import { lastAgreement, preciseAgreement, type Agreement } from './agreement';
import { Pass } from './pass';
import { setRow } from './points';
import { regrowthOf } from './regrowth';
import { SHORT_HAIR, startBeside, type Start } from './start';
import { thinned } from './thin';

// Automatic solves the problem at ever tighter tolerances until two passes agree, and shows the tighter one.

const EFFORTS = [
  { tolerance: 1e-6, rough: 1e-2 },
  { tolerance: 3e-8, rough: 3e-4 },
  { tolerance: 1e-9, rough: 1e-7 },
  { tolerance: 3e-11, rough: 3e-11 },
  { tolerance: 1e-12, rough: 1e-12 },
  { tolerance: 3e-14, rough: 3e-14 },
];

/** A pass may hold this many numbers, 24 MB, even where that is past the point limit: its result is thinned. */
const NUMBERS_PER_PASS = 3e6;
/** No tighter pass is begun once this many operations are spent: some seconds on a phone. */
const MOST_WORK = 2e8;

export function roomFor(size: number): number {
  return Math.floor(NUMBERS_PER_PASS / (1 + size * (1 + BEND_SIZE)));
}

function* passAt(
  system: System,
  spec: RunSpec,
  level: number,
  start: Start | null,
  isCancelled?: () => boolean,
): Job<Pass> {
  const pass = new Pass(system, { ...spec, ...start?.(level % 2 ? SHORT_HAIR : 1) }, EFFORTS[level]);
  // Most problems need two passes, and each further one takes half of what is left of the bar.
  for (const share of pass.run(isCancelled)) yield 1 - (1 - share / 2) / 2 ** level;
  pass.isBeside = start !== null;
  if (start) setRow(pass.path, 0, { x: spec.x0, y: Float64Array.from(spec.y0) });
  return pass;
}

function endingOf({ halt, lastX }: Pass): Ending | null {
  if (!halt?.cause) return null;
  return {
    x: lastX,
    cause: halt.cause,
    variable: halt.variable ?? halt.fault?.variable ?? null,
    fault: halt.fault ?? null,
  };
}

/** A pass that no other has checked. */
function unchecked({ path, lastX }: Pass): Agreement {
  const lastRow = path.steps;
  const zeros = path.y.map(() => 0);
  if (lastRow === 0) return { isPrecise: true, lastRow, off: null, endErrors: zeros, spreads: zeros };
  return { isPrecise: false, lastRow, off: { from: path.x[0], to: lastX }, endErrors: null, spreads: zeros };
}

function* verdictOn(pass: Pass, agreement: Agreement, isCompared: boolean): Job<Verdict> {
  const regrowth = yield* regrowthOf(pass);
  const { off, endErrors } = agreement;
  if (regrowth !== null) {
    const from =
      off && Math.abs(off.from - pass.path.x[0]) < Math.abs(regrowth - pass.path.x[0]) ? off.from : regrowth;
    return {
      off: { from, to: pass.path.x[agreement.lastRow] },
      offCause: 'magnified',
      endErrors: null,
      ending: null,
    };
  }
  const offCause = off && (isCompared ? 'magnified' : 'unchecked');
  return { off, offCause, endErrors, ending: endErrors ? endingOf(pass) : null };
}

export function* automatic(
  system: System,
  spec: RunSpec,
  { isCancelled, isDraft, isEnough }: SolveOptions,
): Job<Outcome> {
  let start: Start | null = null;
  let fine = yield* passAt(system, spec, 0, start, isCancelled);
  if (fine.path.steps === 0 && fine.halt?.reason === 'divergence') {
    start = yield* startBeside(system, spec, fine);
    if (start) fine = yield* passAt(system, spec, 0, start, isCancelled);
  }
  const first = fine;
  const isCutShort = first.halt?.reason === 'maxPoints';
  const later = {
    ...spec,
    xEnd: isCutShort ? first.lastX : spec.xEnd,
    maxPoints: Math.max(2 * first.path.steps + 100, roomFor(system.size)),
  };
  const isWanted = (): boolean => !isDraft && !isCancelled?.() && first.path.steps > 0;

  let coarse: Pass | null = null;
  let agreement: Agreement | null = null;
  for (
    let level = 1, { work } = first;
    level < EFFORTS.length && isWanted() && (level === 1 || work < MOST_WORK);
    level++
  ) {
    const next = yield* passAt(system, later, level, start, isCancelled);
    work += next.work;
    if (next.halt?.reason === 'maxPoints' || !isWanted()) break;
    const found = yield* preciseAgreement(fine, next);
    // A pass that was asked for beyond five digits may be lost in rounding, and is then no better.
    if (agreement && !found) break;
    [coarse, fine, agreement] = [fine, next, found];
    if (found?.endErrors && (isEnough?.(next.path, found.endErrors, next.effort.tolerance) ?? true)) break;
  }
  if (isCancelled?.()) [coarse, fine, agreement] = [null, first, null];
  agreement ??= coarse ? yield* lastAgreement(coarse, fine) : unchecked(fine);

  const verdict = yield* verdictOn(fine, agreement, coarse !== null);
  const drift =
    !coarse || (agreement.isPrecise && coarse === first) ? null : yield* lastAgreement(first, fine);
  const selfCheck: SelfCheck = {
    verdict,
    isPrecise: agreement.isPrecise && !verdict.off,
    spreads: agreement.spreads,
    isSensitive: drift !== null && drift.off !== null,
    isStiff: fine.pacer.stiffSteps > fine.path.steps / 20,
    sticksFrom: fine.path.x[fine.phases.find(({ regime }) => regime.slides.length > 0)?.row ?? -1] ?? null,
  };

  fine.path.steps = agreement.lastRow;
  const corners = fine.phases.map(({ row }) => row);
  const path =
    fine.path.steps > spec.maxPoints ? yield* thinned(fine.path, spec.maxPoints, corners) : fine.path;
  const end =
    isCancelled?.() && fine === first && !coarse
      ? null
      : (fine.halt?.reason ?? (isCutShort ? 'maxPoints' : 'done'));
  return { path, end, fault: fine.halt?.fault ?? null, selfCheck };
}
