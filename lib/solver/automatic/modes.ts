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

/** The parameters on one side of a switch, and how fast its test rises there along the run. */
export function sideOf(of: Switch, mode: number, { regime, parameters: own }: Setting, point: Point): Side {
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
