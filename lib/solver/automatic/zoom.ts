import { perSystem, type System } from '../../codegen/system';
import { parameter } from '../../expression/build';
import { rewrite } from '../../expression/tree';
import type { RunSpec } from '../spec';
import type { Effort } from './floors';
import { valuesOf, type Point } from './points';
import { freeRegimeOf, systemFrom, type Phase } from './regime';
import { keepsDivisors } from './singular';

// An ignition can be far briefer than the last digit of x, and looks like a blow-up. It is followed on a clock of its
// own, which starts at 0, while the x in the equations stands still. One that is too brief for that clock as well
// gets another, so a blow-up is what goes on until it overflows.

/** Each clock is some ten digits finer than the last, so this many reach the end of the doubles. */
export const MOST_ZOOMS = 32;

const MOST_POINTS = 10_000;
const SAME_SLOPE = 1e-6;

const ownParametersOf = (system: System): number => freeRegimeOf(system).locked.direction;

/** The equations with one more parameter in the place of x. */
const stilledOf = perSystem((system) => {
  const x = parameter(ownParametersOf(system));
  return system.usesX ? systemFrom(rewrite(system.trees, (node) => (node.kind === 'x' ? x : node))) : system;
});

/** Whether x makes no difference from a point up to `xNext`. If it does, the trouble lies in x, and is no front. */
export function canHoldX(system: System, phase: Phase, start: Point, xNext: number): boolean {
  const later = { x: xNext, y: start.y };
  const [first, last] = [start, later].map((point) => valuesOf(system, phase.parameters, point));
  const isSame = first.every((slope, i) => Math.abs(slope - last[i]) <= SAME_SLOPE * Math.abs(slope));
  return !system.usesX || (isSame && keepsDivisors(phase, start, later));
}

/** The problem of the stretch from a point up to `xNext`, on its own clock. */
export function zoomed(system: System, spec: RunSpec, { x, y }: Point, xNext: number): [System, RunSpec] {
  const parameters = [...spec.parameters.slice(0, ownParametersOf(system)), x];
  return [
    stilledOf(system),
    {
      ...spec,
      x0: 0,
      xEnd: xNext - x,
      y0: Array.from(y),
      parameters,
      maxPoints: MOST_POINTS,
    },
  ];
}

/** A fuel that burns out would use up the points on its way to underflow, if it were followed as tightly as the rest. */
export function zoomedEffort({ tolerance, rough, zooms }: Effort, isSoaring: boolean): Effort {
  return {
    tolerance: Math.max(tolerance, 1e-8),
    rough: Math.max(rough, 1e-3),
    zooms: isSoaring ? zooms - 1 : 0,
  };
}
