import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import type { Outcome, SolveOptions } from '../method';
import type { RunSpec } from '../spec';
import type { Ending, SelfCheck, Verdict } from '../verdict';
import { lastAgreement, type Agreement } from './agreement';
import { isChaotic } from './chaos';
import { forkOf } from './fork';
import { foldOfErrors, knifeEdgeOf } from './knife-edge';
import { blowUpAtEnd, climbing, type Ladder } from './ladder';
import type { Pass } from './pass';
import { regrowthOf } from './regrowth';
import { lessSharedErrors } from './shared-errors';
import { thinned } from './thin';

/** An ending within this share of the way travelled of 0, or of x end, is there. */
const SAME_PLACE = 1e-9;

function endingOf({ coarse, fine }: Ladder, { x0, xEnd }: RunSpec): Ending | null {
  const { lastX } = fine;
  const reach = coarse && foldOfErrors(coarse, fine);
  const atSingularPoint = reach ? fine.faultyHalt() : null;
  const halt = atSingularPoint?.fault ? atSingularPoint : fine.halt;
  if (!halt?.cause) return null;
  const places = x0 * xEnd <= 0 ? [0, xEnd] : [xEnd];
  return {
    x: places.find((x) => Math.abs(x - lastX) < SAME_PLACE * Math.abs(lastX - x0) + (reach ?? 0)) ?? lastX,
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

function* verdictOn(spec: RunSpec, ladder: Ladder, agreement: Agreement): Job<Verdict> {
  const { coarse, fine } = ladder;
  const { off, endErrors, lastRow } = agreement;
  const knifeEdge = coarse && !ladder.agreement ? yield* knifeEdgeOf(coarse, fine) : null;
  const losses = [yield* regrowthOf(fine), knifeEdge].filter((x) => x !== null);
  if (losses.length > 0) {
    const earliest = spec.xEnd > spec.x0 ? Math.min : Math.max;
    const to = fine.path.x[lastRow];
    const from = earliest(...losses, off?.from ?? to);
    return { off: { from, to }, offCause: 'magnified', endErrors: null, ending: null };
  }
  const offCause = off && (coarse ? 'magnified' : 'unchecked');
  return { off, offCause, endErrors, ending: endErrors ? endingOf(ladder, spec) : null };
}

/** Solves the problem at ever tighter tolerances until two passes agree, and gives the tighter one. */
export function* automatic(system: System, spec: RunSpec, options: SolveOptions): Job<Outcome> {
  const climbed = yield* climbing(system, spec, options);
  const ladder = (yield* blowUpAtEnd(climbed, options)) ?? climbed;
  const { coarse, fine, agreement: precise } = ladder;
  const isCancelled = !coarse && options.isCancelled?.();
  const compared = precise ?? (coarse ? yield* lastAgreement(coarse, fine) : unchecked(fine));
  const { drowned, ...agreement } = lessSharedErrors(fine, compared);
  const verdict: Verdict = drowned
    ? { off: drowned, offCause: 'cancellation', endErrors: null, ending: null }
    : yield* verdictOn(spec, ladder, agreement);
  const firstSlide = fine.phases.find(({ regime }) => regime.slides.length > 0);
  const selfCheck: SelfCheck = {
    verdict,
    isPrecise: agreement.isPrecise && !verdict.off,
    spreads: agreement.spreads,
    isChaotic: yield* isChaotic(ladder),
    isStiff: fine.pacer.stiffSteps > fine.path.steps / 20,
    forksFrom: options.isDraft ? null : forkOf(fine),
    sticksFrom: firstSlide ? fine.path.x[firstSlide.row] : null,
  };

  const end = fine.halt?.reason ?? (fine.lastX === spec.xEnd ? 'done' : 'maxPoints');
  fine.path.steps = agreement.lastRow;
  const corners = fine.phases.map(({ row }) => row);
  const path =
    fine.path.steps > spec.maxPoints && !options.keepsAll
      ? yield* thinned(fine.path, spec.maxPoints, corners)
      : fine.path;
  return { path, end: isCancelled ? null : end, fault: fine.halt?.fault ?? null, selfCheck };
}
