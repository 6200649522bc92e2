import type { System } from '../../codegen/system';
import type { Job } from '../../job';
import type { Outcome, SolveOptions } from '../method';
import type { RunSpec } from '../spec';
import type { Ending, SelfCheck, Verdict } from '../verdict';
import { lastAgreement, type Agreement } from './agreement';
import { isChaotic } from './chaos';
import { climbing } from './ladder';
import type { Pass } from './pass';
import { regrowthOf } from './regrowth';
import { lessSharedErrors } from './shared-errors';
import { thinned } from './thin';

/** An ending within this share of the way travelled of 0, or of x end, is there. */
const SAME_PLACE = 1e-9;

function endingOf({ halt, lastX }: Pass, { x0, xEnd }: RunSpec): Ending | null {
  if (!halt?.cause) return null;
  const places = x0 * xEnd <= 0 ? [0, xEnd] : [xEnd];
  return {
    x: places.find((x) => Math.abs(x - lastX) < SAME_PLACE * Math.abs(lastX - x0)) ?? lastX,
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

function* verdictOn(pass: Pass, spec: RunSpec, agreement: Agreement, isCompared: boolean): Job<Verdict> {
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
  return { off, offCause, endErrors, ending: endErrors ? endingOf(pass, spec) : null };
}

/** Solves the problem at ever tighter tolerances until two passes agree, and gives the tighter one. */
export function* automatic(system: System, spec: RunSpec, options: SolveOptions): Job<Outcome> {
  const ladder = yield* climbing(system, spec, options);
  const { coarse, fine, agreement: precise } = ladder;
  const isCancelled = !coarse && options.isCancelled?.();
  const compared = precise ?? (coarse ? yield* lastAgreement(coarse, fine) : unchecked(fine));
  const { drowned, ...agreement } = lessSharedErrors(fine, compared);
  const verdict: Verdict = drowned
    ? { off: drowned, offCause: 'cancellation', endErrors: null, ending: null }
    : yield* verdictOn(fine, spec, agreement, coarse !== null);
  const firstSlide = fine.phases.find(({ regime }) => regime.slides.length > 0);
  const selfCheck: SelfCheck = {
    verdict,
    isPrecise: agreement.isPrecise && !verdict.off,
    spreads: agreement.spreads,
    isChaotic: yield* isChaotic(ladder),
    isStiff: fine.pacer.stiffSteps > fine.path.steps / 20,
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
