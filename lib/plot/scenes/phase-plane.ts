import type { Region } from '../../phase/cell';
import type { Half } from '../../phase/orbits/half';
import { toValues, type Frame, type Point } from '../view/viewport';
import type { Orbit } from './scene';

// A portrait is worked out by variable. These carry it to the plot's axes and back.

/** The horizontal and the vertical variable. */
export type Plane = [number, number];

export function placeOn([across, up]: Plane, point: readonly number[]): Point {
  return { x: point[across], y: point[up] };
}

/** For two variables. */
export function byVariable([across]: Plane, { x, y }: Point): number[] {
  return across === 0 ? [x, y] : [y, x];
}

/** What a frame shows of two variables, and `margin` pixels around it. */
export function regionOf(plane: Plane, frame: Frame, margin: number): Region {
  const { view, width, height } = frame;
  return {
    lows: byVariable(plane, toValues(frame, { x: -margin, y: height + margin })),
    highs: byVariable(plane, toValues(frame, { x: width + margin, y: -margin })),
    pixel: byVariable(plane, { x: (view.x.radius / width) * 2, y: (view.y.radius / height) * 2 }),
  };
}

export function piecesOf([across, up]: Plane, halves: Half[]): Orbit['pieces'] {
  return halves.map(({ tracks, direction }) => ({ across: tracks[across], up: tracks[up], direction }));
}
