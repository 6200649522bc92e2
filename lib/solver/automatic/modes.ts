import type { RunSpec } from '../spec';
import type { Switch } from './lock';
import { valuesOf, type Point } from './points';
import type { Phase, Regime } from './regime';

export type Setting = Omit<Phase, 'row'>;

interface Side {
  parameters: number[];
  rate: number;
}

export function modeOf({ isFloor }: Switch, test: number): number {
  return isFloor ? Math.floor(test) : Math.sign(test);
}

/** Gives each switch that is not slid along, or `only` some, the mode of its test. Inner switches decide outer tests, so it repeats. */
export function settleModes({ regime, parameters }: Setting, point: Point, only?: Switch[]): Float64Array {
  for (;;) {
    const tests = valuesOf(regime.tests, parameters, point);
    let isSettled = true;
    regime.switches.forEach((one, k) => {
      if (only && !only.includes(one)) return;
      const mode = modeOf(one, tests[k]);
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

/** Settles a switch's followers. One that lands on its own switch, as floor(mod(y, 2)) does, takes the mode just beside it. */
function settleFollowers(of: Switch, setting: Setting, point: Point): Float64Array {
  const {
    parameters,
    regime: { switches },
  } = setting;
  const tests = settleModes(setting, point, of.followers);
  const own = switches.indexOf(of);
  const side = of.isFloor ? parameters[of.mode] + 1 / 2 - tests[own] : parameters[of.mode];
  const others: Switch[] = [];
  for (const one of of.followers) {
    const k = switches.indexOf(one);
    const rise = (side * tests[switches.length + k]) / tests[switches.length + own];
    const isOnIt = tests[k] === (one.isFloor ? parameters[one.mode] : 0);
    if (isOnIt && Number.isFinite(rise) && rise !== 0)
      parameters[one.mode] = modeOf(one, tests[k] + Math.sign(rise) / 2);
    else others.push(one);
  }
  return others.length < of.followers.length ? settleModes(setting, point, others) : tests;
}

/** The parameters on one side of a switch, and how fast its test rises there along the run. */
export function sideOf(of: Switch, mode: number, { regime, parameters: own }: Setting, point: Point): Side {
  const { switches, locked } = regime;
  const parameters = own.map((value, index) => (index === of.mode ? mode : value));
  const tests = settleFollowers(of, { regime, parameters }, point);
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
