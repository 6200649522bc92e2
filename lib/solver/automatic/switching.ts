import { compiledSlopes } from '../../codegen/slopes';
import type { System } from '../../codegen/system';
import { ONE, ZERO } from '../../expression/build';
import { ratesOf } from '../../expression/derivative';
import type { Tree } from '../../expression/tree';
import type { RunSpec } from '../spec';
import { vanishingDivisor } from './divisor';
import type { Switch } from './lock';
import type { Crossing, Point } from './points';
import { systemFrom, type Phase, type Regime } from './regime';

/** In operations. Each slide doubles the part of the equations that depends on its switch. */
const LARGEST_WITH_SLIDES = 2000;

/** A rate that has fallen to this share of what it was is rounding. */
const STILL = 1e-9;

export type Setting = Omit<Phase, 'row'>;

interface Side {
  parameters: number[];
  rate: number;
}

export function valuesOf(system: System, parameters: number[], { x, y }: Point): Float64Array {
  const out = new Float64Array(system.size);
  compiledSlopes(system)(parameters)(x, y, out);
  return out;
}

const gradients = new WeakMap<Tree, System>();

/**
 * Moves y across the last rounding error onto tree = level, so that a block at rest has a speed of exactly 0. It stays
 * if that is too far, as it is when x·y changes sign with x.
 */
export function project(point: Crossing, tree: Tree, level: number, parameters: number[]): void {
  const { y, leeway } = point;
  const partial = (j: number): Tree => ratesOf([tree], ZERO, (index) => (index === j ? ONE : ZERO))[0];
  const system = gradients.get(tree) ?? systemFrom([...Array.from(y, (_, j) => partial(j)), tree]);
  gradients.set(tree, system);
  const values = valuesOf(system, parameters, point);
  const length = Math.hypot(...values.subarray(0, y.length));
  const distance = (values[y.length] - level) / length;
  const reach = leeway.reduce((sum, allowed, j) => sum + allowed * Math.abs(values[j] / length), 0);
  if (!(Math.abs(distance) <= reach)) return;
  y.forEach((value, j) => {
    const moved = value - (distance * values[j]) / length;
    // What is left of a variable that goes to 0 is rounding, and would be followed as if it were a value.
    y[j] = Math.abs(moved) <= 4 * Number.EPSILON * Math.abs(value) ? 0 : moved;
  });
}

/** Gives each switch that is not slid along, or `only` some, the mode of its test. Inner switches decide outer tests, so it repeats. */
function settleModes({ regime, parameters }: Setting, point: Point, only?: Switch[]): Float64Array {
  for (;;) {
    const tests = valuesOf(regime.tests, parameters, point);
    let isSettled = true;
    regime.switches.forEach((one, k) => {
      if (only && !only.includes(one)) return;
      const mode = one.isFloor ? Math.floor(tests[k]) : Math.sign(tests[k]);
      if (regime.slides.includes(one) || Object.is(mode, parameters[one.mode])) return;
      parameters[one.mode] = mode;
      isSettled = false;
    });
    if (isSettled) return tests;
  }
}

export function firstSetting(regime: Regime, { x0, xEnd, parameters: own }: RunSpec, point: Point): Setting {
  const { direction, switches } = regime.locked;
  const modes = Array<number>(2 * switches.length).fill(0);
  const setting = { regime, parameters: [...own.slice(0, direction), Math.sign(xEnd - x0), ...modes] };
  if (switches.length > 0) settleModes(setting, point);
  return setting;
}

/** The parameters on one side of a switch, and how fast its test rises there along the run. */
function sideOf(of: Switch, mode: number, { regime, parameters: own }: Setting, point: Point): Side {
  const { switches, locked } = regime;
  const parameters = own.map((value, index) => (index === of.mode ? mode : value));
  const tests = settleModes({ regime, parameters }, point, of.followers);
  return { parameters, rate: tests[switches.length + switches.indexOf(of)] * parameters[locked.direction] };
}

/** Whether the point lies on a switch that both sides lead away from. */
export function isAtFork(setting: Setting, point: Point): boolean {
  return setting.regime.locked.switches.some(
    (of) =>
      !of.isFloor &&
      setting.parameters[of.mode] === 0 &&
      [1, -1].every((side) => side * sideOf(of, side, setting, point).rate > 0),
  );
}

function release(setting: Setting, free: Regime, of: Switch): void {
  const others = setting.regime.slides.filter((slide) => slide !== of);
  setting.regime = others.reduce((regime, slide) => regime.slidingAlong(slide), free);
}

/** Ends each slide that a side has let go of. False if both have at once, and nothing says where the solution goes. */
function releaseLoose(setting: Setting, free: Regime, point: Point): boolean {
  const { regime, parameters } = setting;
  if (regime.slides.length === 0 || !regime.watched) return true;
  const values = valuesOf(regime.watched, parameters, point);
  const [loose, next] = regime.watches.flatMap((watch, k) =>
    watch.kind === 'release' && values[k] < 0 ? watch : [],
  );
  if (!loose) return true;
  const { of } = loose;
  if (!loose.keepsMode)
    for (const one of [of, ...of.followers]) parameters[one.mode] = parameters[one.otherMode];
  release(setting, free, of);
  if (next?.of === of) {
    const middle = sideOf(of, 0, setting, point);
    if (of.isFloor || middle.rate !== 0) return false;
    middle.parameters.forEach((value, k) => (parameters[k] = value));
  }
  return releaseLoose(setting, free, point);
}

/** Whether the test of one of these switches has a pole at the crossing. */
function isAtPole(switches: Switch[], parameters: number[], point: Crossing): boolean {
  const tests = switches.flatMap(({ test, hasPole }) => (hasPole ? test : []));
  return tests.length > 0 && vanishingDivisor(tests, [point.before, point], parameters) !== null;
}

/** Whether the regime can slide along one more switch. Each switch has only one other mode. */
function hasRoomFor(of: Switch, { slides, system }: Regime): boolean {
  const taken = slides.flatMap((slide) => [slide, ...slide.followers]);
  const isTooLarge = slides.length > 0 && system.work > LARGEST_WITH_SLIDES;
  return !isTooLarge && ![of, ...of.followers].some((one) => taken.includes(one));
}

/**
 * Whether a new slide also stays on another jump, as one along sign(v) does on floor(sin(v)). Which side of that one
 * holds is then undecided. `arriving` has the tests and their rates from before the slide.
 */
function hasTwin(
  of: Switch,
  { regime, parameters }: Setting,
  arriving: Float64Array,
  point: Crossing,
): boolean {
  const [before, now] = [point.before, point].map((at) => valuesOf(regime.tests, parameters, at));
  return regime.locked.switches.some((one, k) => {
    if (!one.isJump || regime.slides.includes(one) || of.followers.includes(one)) return false;
    const isOnIt = Math.abs(now[k] - (one.isFloor ? Math.round(now[k]) : 0)) <= Math.abs(now[k] - before[k]);
    const rate = Math.abs(now[regime.switches.length + k]);
    return isOnIt && rate < STILL * Math.abs(arriving[arriving.length / 2 + k]);
  });
}

/** Starts to slide along a switch that was just crossed from `oldMode`, if its new side points back. False if it cannot. */
function stick(setting: Setting, of: Switch, oldMode: number, point: Crossing): boolean {
  const { regime, parameters } = setting;
  const mode = parameters[of.mode];
  const other = oldMode === 0 && !of.isFloor ? -mode : oldMode;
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
  for (const one of [of, ...of.followers])
    parameters[sticks ? one.otherMode : one.mode] = old.parameters[one.mode];
  if (sticks) setting.regime = regime.slidingAlong(of);
  return !sticks || !hasTwin(of, setting, valuesOf(regime.tests, old.parameters, point), point);
}

/** The equations that hold from `point`, which lies just past a guard and may be moved onto it. Null if the switches only chatter. */
export function settingAfter(old: Setting, free: Regime, point: Crossing): Setting | null {
  if (isAtPole(old.regime.slides, old.parameters, point)) return null;
  const setting = { regime: old.regime, parameters: [...old.parameters] };
  const { switches } = free.locked;
  const before = valuesOf(old.regime.tests, old.parameters, point);
  const after = settleModes(setting, point);

  // A test that has itself jumped is no longer at its switch.
  const torn = old.regime.slides.filter(
    (one) => before[switches.indexOf(one)] !== after[switches.indexOf(one)],
  );
  torn.forEach((one) => release(setting, free, one));
  if (torn.length > 0) settleModes(setting, point);

  const crossed = switches.filter(
    ({ canStick, mode }, k) =>
      canStick && before[k] === after[k] && setting.parameters[mode] !== old.parameters[mode],
  );
  const goesOn =
    releaseLoose(setting, free, point) &&
    crossed.every((one) => stick(setting, one, old.parameters[one.mode], point));
  return goesOn ? setting : null;
}
