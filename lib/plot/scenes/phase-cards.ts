import { formatNumber } from '../../format';
import type { Translate } from '../../i18n/translate';
import { pixelsApart } from '../../phase/cell';
import { eigenvectorsOf, type Equilibrium } from '../../phase/zeros/classify';
import type { Equilibria } from '../../phase/zeros/equilibria';
import { nearestOn } from '../../phase/zeros/equilibrium-line';
import { roundedWithin } from '../../phase/zeros/root';
import type { Eigenvalue } from '../../solver/eigenvalues';
import { plot, size } from '../../theme';
import { isWithin, toPixels, toValues, type Frame, type Point } from '../view/viewport';
import { byVariable, placeOn, regionOf, type Plane } from './phase-plane';
import type { EquilibriumCard, Mark } from './scene';

const LINEAR_DIGITS = 4;
/** A glyph's side, for the gap to its neighbour. Its margin may overlap. */
const CROWDED = 1.2;
/** How far a chosen equilibrium may move, as a slider moves it, and still be the chosen one. In pixels. */
const FOLLOWED = 100;

/** The equilibria that a plot shows, and what it needs to tell of them. */
export interface Marked extends Equilibria {
  plane: Plane;
  variables: string[];
  /** The equilibrium at a point of a line. */
  onLine: (point: number[], pixel: number[]) => Equilibrium | null;
}

const short = (value: number): string => formatNumber(value, LINEAR_DIGITS) || '—';

/** A conjugate pair is written once, with ±. */
function formatEigenvalues(eigenvalues: Eigenvalue[]): string {
  const format = ({ real, imaginary }: Eigenvalue): string =>
    imaginary === 0
      ? short(real)
      : `${real === 0 ? '±' : `${short(real)} ± `}${short(imaginary) === '1' ? '' : short(imaginary)}i`;
  return eigenvalues
    .filter(({ imaginary }) => !(imaginary < 0))
    .map(format)
    .join(', ');
}

function cardOf(point: Equilibrium, { plane, variables }: Marked, t: Translate): EquilibriumCard {
  const { at, doubt, kind, linear } = point;
  const order = variables.length === 2 ? plane : variables.map((_, i) => i);
  // Rounding smears a multiple root out, so its last digits may not hold.
  const placeOf = (i: number): number => (kind === 'degenerate' ? roundedWithin(at[i], doubt[i]) : at[i]);
  const title = t(`kind.${kind}`);
  const figures = [
    order.map((i) => `${variables[i]} = ${formatNumber(placeOf(i))}`).join(', '),
    linear ? t('phase.eigenvalues', { values: formatEigenvalues(linear.eigenvalues) }) : t('phase.notSmooth'),
    ...eigenvectorsOf(point).map(({ eigenvalue, vector }) =>
      t('phase.eigenvector', {
        value: short(eigenvalue),
        vector: order.map((i) => short(vector[i])).join(', '),
      }),
    ),
  ];
  const spoken = [title, ...figures].join('. ');
  return { kind: 'card', about: placeOn(plane, at), shape: kind, title, figures, spoken };
}

/** Marks that stand close together are smaller, so that each keeps its shape. */
export function equilibriumMarks(marked: Marked, frame: Frame, t: Translate): Mark[] {
  const shown = marked.isolated
    .map((point) => ({ point, pixel: toPixels(frame, placeOn(marked.plane, point.at)) }))
    .filter(({ pixel }) => isWithin(frame, pixel, 0));
  return shown.map(({ point, pixel }) => {
    let room = plot.glyph;
    for (const other of shown) {
      const gap = Math.abs(other.pixel.x - pixel.x) + Math.abs(other.pixel.y - pixel.y);
      if (gap > 0 && gap * CROWDED < room) room = gap * CROWDED;
    }
    const { about, shape, spoken } = cardOf(point, marked, t);
    const id = point.at.join();
    return { kind: 'equilibrium', id, at: about, shape, side: Math.max(room, plot.glyph / 2), spoken };
  });
}

/** The equilibrium within `reach` of a pixel, isolated ones first. `rank` orders those that share their place. */
function equilibriumNear(
  marked: Marked,
  frame: Frame,
  pixel: Point,
  reach: number,
  rank: (at: number[]) => number,
): Equilibrium | null {
  const { isolated, lines, plane, onLine } = marked;
  const distance = (at: number[]): number => {
    const { x, y } = toPixels(frame, placeOn(plane, at));
    return Math.hypot(x - pixel.x, y - pixel.y);
  };
  const nearest = <Found extends { at: number[] }>(points: Found[]): Found | undefined =>
    points
      .filter(({ at }) => distance(at) <= reach)
      .sort((a, b) => distance(a.at) - distance(b.at) || rank(a.at) - rank(b.at))[0];
  const point = nearest(isolated);
  if (lines.length === 0) return point ?? null;
  const scales = regionOf(plane, frame, 0).pixel;
  const target = byVariable(plane, toValues(frame, pixel));
  const foot = nearest(lines.map((line) => ({ at: nearestOn(line, target, scales) })));
  const isOnLine = foot && (!point || distance(point.at) > distance(foot.at) + size.target / 2);
  return isOnLine ? onLine(foot.at, scales) : (point ?? null);
}

/** The place, by variable, of the equilibrium under a finger. Of two that one mark stands for, each tap takes the other. */
export function equilibriumTapped(
  marked: Marked,
  frame: Frame,
  pixel: Point,
  chosen: number[] | null,
): number[] | null {
  const isChosen = (at: number[]): number => Number(at.join() === chosen?.join());
  return equilibriumNear(marked, frame, pixel, size.target / 2, isChosen)?.at ?? null;
}

/** The card of the equilibrium that was chosen at a place, for as long as it is in the frame. */
export function cardFor(
  marked: Marked,
  frame: Frame,
  chosen: number[],
  t: Translate,
): EquilibriumCard | null {
  const pixel = toPixels(frame, placeOn(marked.plane, chosen));
  const ones = chosen.map(() => 1);
  // A typed value can move it far at once, and a lone one cannot be mistaken.
  const reach = marked.isolated.length === 1 && isWithin(frame, pixel, 0) ? Infinity : FOLLOWED;
  const point = equilibriumNear(marked, frame, pixel, reach, (at) => pixelsApart(at, chosen, ones));
  return point && isWithin(frame, toPixels(frame, placeOn(marked.plane, point.at)), 0)
    ? cardOf(point, marked, t)
    : null;
}
