import { cellAround } from '../cell';
import type { Dynamics } from '../dynamics';
import { CheckedOrbit } from './checked-orbit';
import { follow, type Course } from './follow';
import { untilGone } from './trail';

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

/** The forward and the backward half of the orbit through a chosen point. */
export function orbitThrough(dynamics: Dynamics, start: number[], radii: number[]): CheckedOrbit[] {
  return [1, -1].map((direction) => {
    const course = courseFrom(start, radii, direction);
    return new CheckedOrbit(dynamics, radii, function* (tolerance) {
      return untilGone(yield* follow(dynamics, course, tolerance), course.bounds);
    });
  });
}
