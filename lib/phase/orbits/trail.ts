import { BEND_SIZE, bendOf } from '../../solver/bend';
import type { Solution } from '../../solver/solution';
import { holds, type Cell } from '../cell';

/** An orbit from a point on, one way, as far as it was followed. */
export interface Trail {
  direction: number;
  /** The time since the start, and each variable's values and bends. */
  times: number[];
  columns: number[][];
  bends: number[][];
}

export function trailFrom(start: number[], direction: number): Trail {
  return { direction, times: [0], columns: start.map((value) => [value]), bends: start.map(() => []) };
}

export function pointOf({ columns }: Trail, row: number): number[] {
  return columns.map((column) => column[row]);
}

/** A variable's value a share θ of the way through a step. */
export function valueIn({ columns, bends }: Trail, variable: number, step: number, theta: number): number {
  const column = columns[variable];
  const own = bends[variable];
  const at = step * BEND_SIZE;
  return (
    column[step] +
    theta * (column[step + 1] - column[step]) +
    bendOf(own[at], own[at + 1], own[at + 2], theta)
  );
}

/** Adds a step of one of Automatic's solutions to a trail that ends where the step begins. */
export function extend(trail: Trail, { points, bends }: Solution, step: number): void {
  const { times, columns } = trail;
  times.push(times[times.length - 1] + (points.x[step + 1] - points.x[step]) * trail.direction);
  for (let i = 0; i < columns.length; i++) {
    const own = (bends as Float64Array[])[i];
    columns[i].push(points.y[i][step + 1]);
    for (let k = 0; k < BEND_SIZE; k++) trail.bends[i].push(own[step * BEND_SIZE + k]);
  }
}

/** A trail up to the step in which it leaves a cell for good. */
export function untilGone(trail: Trail, cell: Cell): Trail {
  let steps = trail.times.length - 1;
  while (steps > 1 && !holds(cell, pointOf(trail, steps - 1)) && !holds(cell, pointOf(trail, steps))) steps--;
  return {
    direction: trail.direction,
    times: trail.times.slice(0, steps + 1),
    columns: trail.columns.map((column) => column.slice(0, steps + 1)),
    bends: trail.bends.map((bends) => bends.slice(0, steps * BEND_SIZE)),
  };
}
