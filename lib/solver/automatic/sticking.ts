import { vanishingDivisor } from './divisor';
import type { Switch } from './lock';
import { sideOf, type Setting } from './modes';
import { valuesOf, type Crossing, type Point } from './points';
import { project } from './project';
import type { Regime } from './regime';

/** In operations. Each slide doubles the part of the equations that depends on its switch. */
const LARGEST_WITH_SLIDES = 2000;

/** A rate that has fallen to this share of what it was is rounding. */
const STILL = 1e-9;

/** Whether the test of one of these switches has a pole at the crossing. */
export function isAtPole(switches: Switch[], parameters: number[], point: Crossing): boolean {
  const tests = switches.flatMap(({ test, hasPole }) => (hasPole ? test : []));
  return tests.length > 0 && vanishingDivisor(tests, [point.before, point], parameters) !== null;
}

/** Whether the regime can slide along one more switch. Each switch has only one other mode. */
function hasRoomFor(of: Switch, { slides, system }: Regime): boolean {
  const taken = slides.flatMap((slide) => [slide, ...slide.followers]);
  const isTooLarge = slides.length > 0 && system.work > LARGEST_WITH_SLIDES;
  return !isTooLarge && ![of, ...of.followers].some((one) => taken.includes(one));
}

/** Whether each switch lies at the crossing. */
function switchesHere({ regime, parameters }: Setting, point: Crossing): boolean[] {
  const [before, now] = [point.before, point].map((at) => valuesOf(regime.tests, parameters, at));
  return regime.switches.map(
    ({ isFloor }, k) => Math.abs(now[k] - (isFloor ? Math.round(now[k]) : 0)) <= Math.abs(now[k] - before[k]),
  );
}

/** A test's rate, and its rates beyond the other switches that lie right here. That of max(v − 2, 0) is 0 beyond its kink. */
function ratesAround(of: Switch, { regime, parameters }: Setting, point: Crossing): number[] {
  const isHere = switchesHere({ regime, parameters }, point);
  const flipped = regime.switches
    .filter((one, k) => one !== of && !one.isFloor && isHere[k])
    .map(({ mode }) => parameters.map((value, index) => (index === mode ? -value : value)));
  return [parameters, ...flipped].map(
    (side) => sideOf(of, parameters[of.mode], { regime, parameters: side }, point).rate,
  );
}

/**
 * Whether a new slide also stays on another jump, as one along sign(v) does on floor(sin(v)). Which side of that one
 * holds is then undecided. `arriving` is from before the slide.
 */
function hasTwin(of: Switch, setting: Setting, arriving: Setting, point: Crossing): boolean {
  const { regime, parameters } = setting;
  const isHere = switchesHere(setting, point);
  return regime.locked.switches.some((one, k) => {
    if (!one.isJump || !isHere[k] || regime.slides.includes(one) || of.followers.includes(one)) return false;
    const { rate } = sideOf(one, parameters[one.mode], setting, point);
    return ratesAround(one, arriving, point).some((earlier) => Math.abs(rate) < STILL * Math.abs(earlier));
  });
}

/** Starts to slide along a switch that was just crossed from `oldMode`, if its new side points back. False if it cannot. */
export function stick(setting: Setting, of: Switch, oldMode: number, point: Crossing): boolean {
  const { regime, parameters } = setting;
  const mode = parameters[of.mode];
  const hasFarSide = oldMode === 0 && !of.isFloor && !ratesAround(of, setting, point).slice(1).includes(0);
  const other = hasFarSide ? -mode : oldMode;
  const onwards = Math.sign(mode - other);
  // Moved onto the switch, the point could land on a pole, or back before it.
  const hasPole = isAtPole(regime.switches, parameters, point);
  if (!hasPole) project(point, of.test, of.isFloor ? Math.max(mode, other) : 0, parameters);
  const [now, old] = [mode, other].map((side) => sideOf(of, side, setting, point));
  const [isTurnedBack, wasTurnedAway] = [onwards * now.rate < 0, onwards * old.rate < 0];
  // A test such as v/u also changes sides through its pole, against the way that it moves. Nothing slides along a pole.
  if ((isTurnedBack || wasTurnedAway) && isAtPole([of], parameters, point))
    return isTurnedBack && wasTurnedAway;
  if (!isTurnedBack) return true;

  const sticks = onwards * old.rate > 0;
  if (sticks && (!hasRoomFor(of, regime) || hasPole)) return false;
  for (const one of [of, ...of.followers]) {
    parameters[one.mode] = (sticks ? now : old).parameters[one.mode];
    if (sticks) parameters[one.otherMode] = old.parameters[one.mode];
  }
  if (sticks) setting.regime = regime.slidingAlong(of);
  return !sticks || !hasTwin(of, setting, { regime, parameters: old.parameters }, point);
}

/**
 * A solution that has come to rest at some jumps is on them, and not past them, if it can rest there too. One whose slope
 * fades out there never arrives, unless through a root: only its errors have taken it across.
 */
export function restAt(jumps: Switch[], old: Setting, setting: Setting, point: Point): void {
  const { regime } = setting;
  const isStill = (of: Switch, under: Setting): boolean =>
    sideOf(of, under.parameters[of.mode], under, point).rate === 0;
  const hasRoots = regime.locked.edges.size + regime.locked.cubeRoots.size > 0;
  const resting = jumps.filter((one) => !regime.slides.includes(one) && isStill(one, setting));
  const rest = { ...setting };
  for (const one of resting) {
    const oldMode = old.parameters[one.mode];
    const on = one.isFloor ? Math.max(setting.parameters[one.mode], oldMode) : 0;
    rest.parameters = sideOf(one, hasRoots || !isStill(one, old) ? on : oldMode, rest, point).parameters;
  }
  if (resting.every((one) => isStill(one, rest))) setting.parameters = rest.parameters;
}
