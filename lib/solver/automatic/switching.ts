import type { Switch } from './lock';
import { modeOf, settleModes, sideOf, type Setting } from './modes';
import { valuesOf, type Crossing, type Point } from './points';
import type { Regime } from './regime';
import { isAtPole, restAt, stick } from './sticking';

function release(setting: Setting, free: Regime, of: Switch): void {
  const others = setting.regime.slides.filter((slide) => slide !== of);
  setting.regime = others.reduce((regime, slide) => regime.slidingAlong(slide), free);
}

/** Settles all switches but the `held`. One of those whose test has jumped from `before` is no longer at its switch, and is let go. */
function settleAround(
  held: Switch[],
  before: Float64Array,
  setting: Setting,
  free: Regime,
  point: Point,
): Float64Array {
  const others = held.length > 0 ? setting.regime.switches.filter((one) => !held.includes(one)) : undefined;
  const tests = settleModes(setting, point, others);
  const kept = free.switches.filter((one, k) => before[k] === tests[k] && held.includes(one));
  if (held.every((one) => kept.includes(one))) return tests;
  for (const one of setting.regime.slides) if (!kept.includes(one)) release(setting, free, one);
  return settleAround(kept, before, setting, free, point);
}

/** Settles the jumps whose tests a kink has made constant. No guard would ever notice that such a mode is wrong. */
function settleFlat(setting: Setting, point: Point): void {
  const { regime, parameters } = setting;
  const elsewhere = {
    x: point.x,
    y: point.y.map((value, i) => value + (Math.abs(value) + 1) / (Math.PI + i)),
  };
  const [here, there] = [point, elsewhere].map((at) => valuesOf(regime.tests, parameters, at));
  const flat = regime.switches.filter(
    (one, k) => one.isJump && here[k] === there[k] && modeOf(one, here[k]) !== parameters[one.mode],
  );
  if (flat.length > 0)
    settleModes(
      setting,
      point,
      flat.flatMap((one) => [one, ...one.followers]),
    );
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

/**
 * The equations that hold from `point`, which lies just past a guard and may be moved onto it. The `unmoved` switches keep
 * their modes. Null if the switches only chatter.
 */
export function settingAfter(old: Setting, free: Regime, point: Crossing, unmoved: Switch[]): Setting | null {
  if (isAtPole(old.regime.slides, old.parameters, point)) return null;
  const setting = { regime: old.regime, parameters: [...old.parameters] };
  const { switches } = free.locked;
  const before = valuesOf(old.regime.tests, old.parameters, point);
  const after = settleAround([...old.regime.slides, ...unmoved], before, setting, free, point);
  const earlier = valuesOf(old.regime.tests, setting.parameters, point.before);
  const isContinuous = (k: number): boolean =>
    Math.abs(after[k] - before[k]) <= (Math.abs(after[k] - earlier[k]) || 0);
  const crossed = switches.filter(
    ({ canStick, mode }, k) =>
      canStick && setting.parameters[mode] !== old.parameters[mode] && isContinuous(k),
  );
  // Where switches coincide it is a jump that turns the solution back, and first of all one whose test has a kink here.
  const kinkIn = (one: Switch): number =>
    Number(after[switches.indexOf(one)] !== before[switches.indexOf(one)]);
  const jumps = crossed.filter(({ isJump }) => isJump).sort((a, b) => kinkIn(b) - kinkIn(a));
  const goesOn =
    releaseLoose(setting, free, point) &&
    (jumps.length > 0 ? jumps : crossed).every((one) => stick(setting, one, old.parameters[one.mode], point));
  if (!goesOn) return null;
  restAt(jumps, old, setting, point);
  if (switches.length > 1) settleFlat(setting, point);
  return setting;
}
