import type { Region } from '../../phase/cell';
import type { Seed } from '../../phase/portrait';
import { toValues, type Frame, type Point } from '../view/viewport';
import { byVariable, type Plane } from './phase-plane';

export interface PhaseChoices {
  axes: Plane;
  /** Null until the user has chosen. */
  equalScales: boolean | null;
  field: boolean;
  nullclines: boolean;
  equilibria: boolean;
  separatrices: boolean;
  seeds: Seed[];
  /** The view that was last filled with orbits. */
  fill: Region | null;
}

export const FIRST_PHASE_CHOICES: PhaseChoices = {
  axes: [0, 1],
  equalScales: null,
  field: true,
  nullclines: false,
  equilibria: true,
  separatrices: false,
  seeds: [],
  fill: null,
};

/** Past this many, the oldest gives way. */
const MOST_SEEDS = 24;

export function seedAt(plane: Plane, pixel: Point, frame: Frame): Seed {
  const radii = { x: frame.view.x.radius, y: frame.view.y.radius };
  return { start: byVariable(plane, toValues(frame, pixel)), radii: byVariable(plane, radii) };
}

export function withSeed({ seeds }: PhaseChoices, seed: Seed): Partial<PhaseChoices> {
  return { seeds: [...seeds, seed].slice(-MOST_SEEDS) };
}
