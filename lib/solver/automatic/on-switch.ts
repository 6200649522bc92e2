import type { System } from '../../codegen/system';
import type { Box } from '../../expression/interval';
import type { Switch } from './lock';
import { modeOf, sideOf, type Setting } from './modes';
import { rangesAt } from './noise';
import { pointAt, pointAtRow, valuesOf, type Crossing, type Path, type Point } from './points';
import type { Phase } from './regime';

// Rounding cannot tell whether a solution lies on a switch. 100 + x⁴ seems to stay at 100 up to x = 3e-4, 100 + e⁻ˣ
// seems to arrive there, and a sum that the equations keep at 100 seems to leave.

/** A test that the equations keep on its switch may drift by this many times its rounding. */
const DRIFT = 200;
/** A share of a stretch that no period is likely to fit. */
const GOLDEN = 0.382;

const isKink = ({ canStick, isJump }: Switch): boolean => canStick && !isJump;

function isOnJump({ isJump, isFloor, mode }: Switch, parameters: number[]): boolean {
  return isJump && !isFloor && parameters[mode] === 0;
}

/** Whether the solution rests on a jump where this phase begins. */
export function restsOnJump(path: Path, { regime: { switches, tests }, parameters, row }: Phase): boolean {
  if (switches.length === 0) return false;
  const values = valuesOf(tests, parameters, pointAtRow(path, row));
  return switches.some(
    ({ isJump, isFloor, mode }, k) =>
      isJump && parameters[mode] === (isFloor ? values[k] : 0) && values[switches.length + k] === 0,
  );
}

/** Whether errors of this share of each variable could take the last point across a jump. */
export function endsBesideJump(path: Path, { regime, parameters }: Phase, share: number): boolean {
  const end = pointAtRow(path, path.steps);
  const doubts = end.y.map((value) => share * Math.abs(value));
  let ranges: Box | undefined;
  return regime.switches.some((one, k) => {
    if (!one.isJump || regime.slides.includes(one)) return false;
    const { lows, highs } = (ranges ??= rangesAt(regime.tests, parameters, end, doubts));
    return modeOf(one, lows[k]) < modeOf(one, highs[k]);
  });
}

/** How far below 0 rounding may have taken each guard of a kink, or of a jump that the solution lies on. Null for the others. */
export function driftsAt({ regime, parameters }: Phase, point: Point): (number | null)[] {
  let ranges: Box | undefined;
  return regime.watches.map((watch) => {
    if (watch.kind !== 'switch' || !(isKink(watch.of) || isOnJump(watch.of, parameters))) return null;
    const { lows, highs } = (ranges ??= rangesAt(regime.tests, parameters, point));
    const test = regime.switches.indexOf(watch.of);
    const rate = regime.switches.length + test;
    const rounding = highs[test] - lows[test];
    return lows[rate] <= 0 && highs[rate] >= 0 && rounding < Infinity ? DRIFT * rounding : 0;
  });
}

/** The switches that only rounding would give another mode at this crossing. */
export function unmovedAt(point: Crossing, phase: Phase): Switch[] {
  const { regime, parameters } = phase;
  const guardsAt = (at: Point): Float64Array => valuesOf(regime.watched as System, parameters, at);
  const guards = guardsAt(point);
  let drifts: (number | null)[] | undefined;
  let earlier: Float64Array | undefined;
  return regime.watches.flatMap((watch, k) => {
    if (watch.kind !== 'switch') return [];
    const isUnmoved = isOnJump(watch.of, parameters)
      ? -guards[k] <= ((drifts ??= driftsAt(phase, point))[k] ?? 0) / 2
      : guards[k] === 0 && (earlier ??= guardsAt(point.before))[k] <= 0;
    return isUnmoved ? watch.of : [];
  });
}

/** Whether the guard that is crossed at x has been on its switch since the phase began. A smooth test leaves at once or never. */
export function hasLeftAtOnce(path: Path, { regime, parameters, row }: Phase, k: number, x: number): boolean {
  const watch = regime.watches[k];
  if (watch.kind !== 'switch' || isKink(watch.of)) return false;
  if (!watch.of.isFloor) return parameters[watch.of.mode] === 0;
  return [path.x[0], path.x[row], x + GOLDEN * (path.x[row] - x)].every(
    (at) => rangesAt(regime.watched as System, parameters, pointAt(path, at)).lows[k] <= 0,
  );
}

/** `after` without a slide that only rounding has begun: no motion takes cos(y) back across 1 from its crest. */
export function leavingCrest(path: Path, phase: Phase, k: number, x: number, after: Setting): Setting {
  const watch = phase.regime.watches[k];
  if (watch.kind !== 'switch' || !after.regime.slides.includes(watch.of)) return after;
  const free = { regime: phase.regime, parameters: after.parameters };
  const { rate } = sideOf(watch.of, after.parameters[watch.of.mode], free, {
    ...pointAtRow(path, phase.row),
    x,
  });
  return rate === 0 ? free : after;
}
