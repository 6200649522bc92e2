import { plot } from '../../theme';
import type { Strokes } from './pen';

const PARTS_PER_PIXEL = 10;
const ORIGIN = 2 * plot.overscan * PARTS_PER_PIXEL;

// Printing a number is the slowest part of a redraw on Hermes, and a screen has few distinct coordinates.
const printed: string[] = Array(2 ** 15).fill('');

/** A coordinate on the canvas, to a tenth of a pixel, with a space before it. */
export function coordinate(pixels: number): string {
  const index = (pixels * PARTS_PER_PIXEL + ORIGIN + 1 / 2) | 0;
  return printed[index] || (printed[index] = ` ${(index - ORIGIN) / PARTS_PER_PIXEL}`);
}

/** SVG path data. The pairs after a move are lines without saying so. */
export function pathOf(strokes: Strokes): string {
  let path = '';
  for (let k = 0; k < strokes.length; k++) {
    const stroke = strokes[k];
    path += 'M';
    for (let at = 0, end = stroke.length; at < end; at++) {
      // The table is read in place: a call for each number would add half to the time.
      path += printed[(stroke[at] * PARTS_PER_PIXEL + ORIGIN + 1 / 2) | 0] || coordinate(stroke[at]);
    }
  }
  return path;
}
