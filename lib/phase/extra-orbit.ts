import type { Job } from '../job';
import { cellAround } from './cell';
import type { Dynamics } from './dynamics';
import { follow, type Course } from './follow';
import { halfOf, type Half } from './trail';

/** An orbit through a chosen point: its forward and its backward half. */
export interface ExtraOrbit {
  halves: Half[];
}

/** An orbit is followed for this many laps, and this many of the view's radii away. */
const LAPS = 10;
const REACH = 16;
/** The steps that it may take beyond that: a stiff orbit's jump goes far out of any view of its slow parts. */
const DETOUR = 300;

/** `radii` is half the view's extent in each variable. */
export function courseFrom(start: number[], radii: number[], direction: number): Course {
  const reaches = radii.map((radius) => REACH * radius);
  return { start, direction, sizes: radii, bounds: cellAround(start, reaches), detour: DETOUR, laps: LAPS };
}

export function* orbitThrough(dynamics: Dynamics, start: number[], radii: number[]): Job<ExtraOrbit> {
  const halves: Half[] = [];
  for (const direction of [1, -1])
    halves.push(yield* halfOf(yield* follow(dynamics, courseFrom(start, radii, direction))));
  return { halves };
}
