import { plot } from '../../theme';
import { transformBetween, type Frame, type View } from './viewport';

/** Past this, stretched lines look too thick or too thin. */
const MOST_STRETCH = 1.25;
/** Half the overscan is held back, for the fingers to use up while the next picture is drawn. */
const USABLE_OVERSCAN = plot.overscan / 2;

function isStaleAlong(length: number, shift: number, scale: number): boolean {
  const covers = scale * (length / 2 + USABLE_OVERSCAN) - Math.abs(shift) >= length / 2;
  return !(covers && scale <= MOST_STRETCH && scale >= 1 / MOST_STRETCH);
}

/** Whether moving and stretching the picture of `drawn` no longer does for `view`. */
export function isStale(drawn: Frame, view: View): boolean {
  const [{ translateX }, { translateY }, { scaleX }, { scaleY }] = transformBetween(drawn.view, view, drawn);
  return isStaleAlong(drawn.width, translateX, scaleX) || isStaleAlong(drawn.height, translateY, scaleY);
}
