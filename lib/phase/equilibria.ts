import { createPen, type Strokes } from '../plot/curves/pen';
import { isWithin, toPixels, type Frame, type Point } from '../plot/view/viewport';
import { classify, type Linear } from './classify';
import type { Linearisation } from './flow';
import { rootNear, type Root } from './root';
import { CELL, type Samples } from './samples';

export type Equilibrium = Point & Linear;

export interface Equilibria {
  isolated: Equilibrium[];
  /** Points on lines of equilibria, about a cell apart. */
  onLines: Root[];
  /** The view holds more than can be told apart, and none are given. */
  tooMany: boolean;
}

const MAX_ISOLATED = 60;
const MAX_SEARCHES = 1500;
/** In cells: how well a root's position is known, and how close two roots must be to be the same. */
const DOUBT = 1e-6;
const SAME = 0.05;
const SEED_OFFSETS = [0, -0.3, 0.3, -0.6, 0.6];

/** Whether a right side could reach 0 within about a cell, judging by its change to the next samples. */
function mayVanish(values: number[], at: number, columns: number): boolean {
  const value = values[at];
  const across = values[at + 1] - value;
  const down = values[at + columns] - value;
  const reach = (across < 0 ? -across : across) + (down < 0 ? -down : down);
  return value <= reach && -value <= reach;
}

/** Rounding leaves 1e-17 where 0 is meant; a coordinate is set to 0 if that is at least as good a root. */
function tidied(linearise: Linearisation, root: Point, doubt: Point): Point {
  const residual = ({ x, y }: Point): number => {
    const { f, g } = linearise(x, y);
    return Math.abs(f.value) + Math.abs(g.value);
  };
  const candidate = {
    x: Math.abs(root.x) < doubt.x ? 0 : root.x,
    y: Math.abs(root.y) < doubt.y ? 0 : root.y,
  };
  return residual(candidate) <= 2 * residual(root) ? candidate : { x: root.x, y: root.y };
}

function describe(linearise: Linearisation, root: Point, cell: Point): Equilibrium {
  const doubt = {
    x: Math.max(DOUBT * cell.x, 1e-9 * Math.abs(root.x)),
    y: Math.max(DOUBT * cell.y, 1e-9 * Math.abs(root.y)),
  };
  const at = tidied(linearise, root, doubt);
  return { ...at, ...classify(linearise, at, doubt) };
}

function cellOf({ view, width, height }: Frame): Point {
  return { x: (view.x.radius / width) * 2 * CELL, y: (view.y.radius / height) * 2 * CELL };
}

export function findEquilibria({
  flow: { linearise },
  frame,
  xs,
  ys,
  us,
  vs,
  slopes: [f, g],
}: Samples): Equilibria {
  const cell = cellOf(frame);
  const columns = xs.length;
  const isolated: Equilibrium[] = [];
  const onLines: Root[] = [];
  const covered = new Set<number>();
  const cellsApart = (a: Point, b: Point): number => Math.hypot((a.x - b.x) / cell.x, (a.y - b.y) / cell.y);

  /** Beside a pole, Newton's reach can be less than a cell, so a failed search is tried again from nearby. */
  function rootAround({ x, y }: Point): Root | null {
    for (const offset of SEED_OFFSETS) {
      const root = rootNear(linearise, { x: x + offset * cell.x, y: y + offset * cell.y }, cell);
      if (root) return root;
    }
    return null;
  }

  /** A search that starts along the nullcline comes back to an isolated root, and stays put on a line. */
  function liesOnLine(root: Root): boolean {
    return [0.31, -0.47].every((offset) => {
      const along = Number.isNaN(root.along.x) ? { x: 1, y: 0 } : root.along;
      const seed = { x: root.x + offset * along.x * cell.x, y: root.y + offset * along.y * cell.y };
      const other = rootNear(linearise, seed, cell);
      return other !== null && cellsApart(other, seed) < Math.abs(offset) / 3;
    });
  }

  for (let row = 0, searches = 0; row + 1 < ys.length; row++) {
    for (let column = 0, at = row * columns; column + 1 < columns; column++, at++) {
      if (!mayVanish(f, at, columns) || !mayVanish(g, at, columns) || covered.has(at)) continue;
      if (++searches > MAX_SEARCHES || isolated.length > MAX_ISOLATED)
        return { isolated: [], onLines: [], tooMany: true };
      const root = rootAround({ x: us[column], y: vs[row] });
      if (!root || isolated.some((known) => cellsApart(known, root) < SAME)) continue;
      if (liesOnLine(root)) {
        onLines.push(root);
        const corner =
          Math.floor((vs[0] - root.y) / cell.y) * columns + Math.floor((root.x - us[0]) / cell.x);
        for (const offset of [0, 1, columns, columns + 1]) covered.add(corner + offset);
      } else {
        isolated.push(describe(linearise, root, cell));
      }
    }
  }
  return {
    isolated: isolated.filter((point) => isWithin(frame, toPixels(frame, point), 0)),
    onLines,
    tooMany: false,
  };
}

/** Lines of equilibria, as overlapping strokes along them. */
export function equilibriumLines(roots: readonly Root[], frame: Frame): Strokes {
  const { strokes, line } = createPen(frame);
  for (const root of roots) {
    const { x, y } = toPixels(frame, root);
    line(x - root.along.x * CELL, y + root.along.y * CELL, x + root.along.x * CELL, y - root.along.y * CELL);
  }
  return strokes;
}

/** The equilibrium within `reach` pixels of a tap, isolated ones first. */
export function equilibriumAt(
  samples: Samples,
  { isolated, onLines }: Equilibria,
  tap: Point,
  reach: number,
): Equilibrium | null {
  const { frame, flow } = samples;
  const distance = (point: Point): number =>
    Math.hypot(toPixels(frame, point).x - tap.x, toPixels(frame, point).y - tap.y);
  const nearest = <Found extends Point>(points: Found[]): Found | undefined =>
    points.filter((point) => distance(point) <= reach).sort((a, b) => distance(a) - distance(b))[0];
  const onLine = nearest(onLines);
  return (
    nearest(isolated) ??
    (onLine ? { ...describe(flow.linearise, onLine, cellOf(frame)), kind: 'line' } : null)
  );
}
