import { extentBetween, rangeOf } from '../../extent';
import { OFF_SHARE, type Off } from '../verdict';
import type { Agreement } from './agreement';
import { NOISE_OVERSTATED } from './comparison';
import { UNDERFLOW } from './floors';
import { noiseOver } from './noise';
import type { Pass } from './pass';
import { pointAtRow, valuesOf } from './points';
import { hasLostDivisor } from './singular';

// Passes can agree and be wrong alike: 1 − cos(x) cancels to the same noise in each, and each stops a sliver short of
// an infinite slope at x end.

const FIVE_DIGITS = 1e-5;
/** A variable that is all noise, as the drift of a conserved quantity is, is excused below this share of the largest. */
const EXCUSED_SHARE = 1e-10;
/** Over a last sliver, a steep root rises by up to this many times its slope at the sliver's start, unless its power says more. */
const STEEP_RISE = 12;
const SAMPLES = 64;

function peakOf(column: Float64Array, lastRow: number): number {
  const { low, high } = extentBetween(column, 0, lastRow);
  return Math.max(-low, high, 0);
}

function withShortfall(pass: Pass, errors: number[]): number[] {
  const { path, lastX } = pass;
  const { shortfall } = pass.stalls;
  if (!shortfall) return errors;
  const { length, power = 0 } = shortfall;
  const rise = Math.max(STEEP_RISE, 1.1 / (1 - power));
  const { regime, parameters } = pass.phaseAt(lastX);
  const x = lastX - Math.sign(lastX - path.x[0]) * length;
  const slopes = valuesOf(regime.system, parameters, { ...pointAtRow(path, path.steps), x });
  return errors.map((error, i) => error + (rise * length * Math.abs(slopes[i]) || 0));
}

/** Whether the solution sticks to a switch, or has come to a rest or is 0 for a reason that x has no part in. */
function isHeldStill(pass: Pass, peaks: number[]): boolean {
  const { regime } = pass.phaseAt(pass.lastX);
  const { y, steps } = pass.path;
  const hasSettled =
    y.every((column) => column[steps] === column[steps - 1]) &&
    y.some((column) => column[steps] !== column[0]);
  return (
    regime.slides.length > 0 || (!regime.system.usesX && (hasSettled || peaks.every((peak) => peak === 0)))
  );
}

/** The stretch up to the end on which noise is a visible share of how far variable i has moved; null if there is none. */
function drownedStretch(pass: Pass, i: number): Off | null {
  const { path } = pass;
  const isDrowned = (row: number): boolean => {
    const point = pointAtRow(path, row);
    const phase = pass.phaseAt(point.x);
    const noise = noiseOver(phase, point, Math.abs(point.x - path.x[0]), true)[i];
    return noise / NOISE_OVERSTATED > OFF_SHARE * rangeOf(path.y[i], row) || hasLostDivisor(phase, point);
  };
  let row = path.steps;
  while (row > 0 && isDrowned(row)) row = Math.max(0, row - Math.ceil(path.steps / SAMPLES));
  return row < path.steps ? { from: path.x[row], to: pass.lastX } : null;
}

/** The agreement, less what the passes' shared errors take from it, and the stretch that cancellation has drowned. */
export function lessSharedErrors(pass: Pass, agreement: Agreement): Agreement & { drowned: Off | null } {
  if (!agreement.endErrors || pass.halt) return { ...agreement, drowned: null };
  const endErrors = withShortfall(pass, agreement.endErrors);
  const peaks = pass.path.y.map((column) => peakOf(column, pass.path.steps));
  const excused = EXCUSED_SHARE * Math.max(...peaks) + UNDERFLOW;
  const isRough = (error: number, i: number): boolean =>
    error > FIVE_DIGITS * peaks[i] && error > excused && !isHeldStill(pass, peaks);
  const rough = endErrors.map(isRough);
  return {
    ...agreement,
    isPrecise: agreement.isPrecise && !rough.includes(true),
    endErrors,
    spreads: agreement.spreads.map((spread, i) =>
      rough[i] && agreement.isPrecise ? Math.max(spread, endErrors[i]) : spread,
    ),
    drowned:
      rough.map((is, i) => (is && !pass.stalls.shortfall ? drownedStretch(pass, i) : null)).find(Boolean) ??
      null,
  };
}
