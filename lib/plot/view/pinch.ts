'worklet';
import { clamp, type Point } from './viewport';

/** In pt. Fingertips come no closer; a lone finger counts as two at this distance. */
const LEAST_DISTANCE = 10;
/** In pt. A narrower gap along one axis is mostly the wobble of the hand. */
const NARROW_GAP = 20;
const WIDE_GAP = 40;
/** Sines of 15° and 25°: fingers whose line is this close to one axis leave the other alone. */
const ALONG_OTHER_AXIS = 0.26;
const DIAGONAL = 0.42;
/** A pinch along one axis from a diagonal hold stretches it by up to this power of the fingers' own spread. */
const MOST_POWER = 3;

function ramp(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

function distanceOf({ x, y }: Point): number {
  return Math.max(Math.hypot(x, y), LEAST_DISTANCE);
}

function zoomAlong(axis: keyof Point, from: Point, to: Point, spread: number): number {
  const trust = ramp(Math.min(from[axis], to[axis]), NARROW_GAP, WIDE_GAP);
  const stretch = spread ** (1 - trust) * (to[axis] / from[axis]) ** trust;
  // The direction of the fingers is surest where they are furthest apart.
  const wider = spread > 1 ? to : from;
  const part = ramp(wider[axis] / distanceOf(wider), ALONG_OTHER_AXIS, DIAGONAL);
  const most = spread ** MOST_POWER;
  return clamp(stretch ** part, Math.min(1, most), Math.max(1, most));
}

/**
 * Each axis's zoom as the gaps between two fingers go `from` one pair of lengths `to` another. Spreading never zooms
 * out, closing never zooms in, and turning does neither. It is continuous, so the view never jumps under the hand.
 */
export function pinchZoom(from: Point, to: Point, equalScales: boolean): Point {
  const spread = distanceOf(to) / distanceOf(from);
  if (equalScales) return { x: spread, y: spread };
  return { x: zoomAlong('x', from, to, spread), y: zoomAlong('y', from, to, spread) };
}
