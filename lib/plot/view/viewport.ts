'worklet';
// Gestures call these on the UI thread. Worklets are not hoisted, so each stands before its first use.

/** A range as centre ± radius, which stays finite where high − low would overflow. */
export interface Axis {
  centre: number;
  radius: number;
  /** The range is of log10 of the values. */
  log: boolean;
}

export interface View {
  x: Axis;
  y: Axis;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A view and the pixels it fills. Pixel (0, 0) is the top left corner. */
export interface Frame extends Size {
  view: View;
}

export function clamp(value: number, low: number, high: number): number {
  // Redraws call this often, and calls to Math are slow on Hermes.
  return value < low ? low : value > high ? high : value;
}

function finite(value: number): number {
  return clamp(value, -Number.MAX_VALUE, Number.MAX_VALUE);
}

/** Zoom stops while about a thousand doubles still lie across the axis. */
export function finestRadius({ centre, log }: Axis): number {
  return Math.max(Math.abs(centre) * 2 ** -43, log ? 1e-12 : 1e-312);
}

/** 0 at the axis's low end and 1 at its high end. */
export function fractionOf({ centre, radius }: Axis, value: number): number {
  return (value / 2 - centre / 2) / radius + 1 / 2;
}

export function valueAt({ centre, radius }: Axis, fraction: number): number {
  return finite(2 * (centre / 2 + (fraction - 1 / 2) * radius));
}

/** The number that a place on an axis stands for. */
export function unplotted({ log }: Axis, place: number): number {
  return log ? 10 ** place : place;
}

export function toPixels({ view, width, height }: Frame, { x, y }: Point): Point {
  return { x: fractionOf(view.x, x) * width, y: (1 - fractionOf(view.y, y)) * height };
}

export function toValues({ view, width, height }: Frame, { x, y }: Point): Point {
  return { x: valueAt(view.x, x / width), y: valueAt(view.y, 1 - y / height) };
}

export function isWithin({ width, height }: Size, { x, y }: Point, margin: number): boolean {
  return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
}

/** An axis that shows low to high, with `margin` of the range to spare at each end. */
export function fitAxis(low: number, high: number, margin: number, log = false): Axis {
  if (!(low <= high)) return { centre: 0, radius: 1, log };
  const axis = { centre: low / 2 + high / 2, radius: finite((high / 2 - low / 2) * (1 + 2 * margin)), log };
  const isConstant = axis.radius <= 4 * Number.EPSILON * Math.abs(axis.centre);
  const radius = isConstant ? (log ? 1 : Math.abs(axis.centre) / 2 || 1) : axis.radius;
  return { ...axis, radius: Math.max(radius, finestRadius(axis)) };
}

function allowedZoom(axis: Axis, zoom: number): number {
  const widest = axis.log ? 1000 : Number.MAX_VALUE;
  return clamp(zoom, Math.min(1, axis.radius / widest), Math.max(1, axis.radius / finestRadius(axis)));
}

function movedAxis(axis: Axis, from: number, to: number, zoom: number): Axis {
  const radius = finite(axis.radius / zoom);
  const shift = (from - 1 / 2) * axis.radius - (to - 1 / 2) * radius;
  return { centre: finite(2 * (axis.centre / 2 + shift)), radius, log: axis.log };
}

/** Magnifies each axis by its `zoom`, and carries the value under pixel `from` to pixel `to`. */
export function moved({ view, width, height }: Frame, from: Point, to: Point, zoom: Point): View {
  // A zoom meant for both axes alike stops on both as soon as one reaches its limit.
  const isUniform = zoom.x === zoom.y;
  const zoomY = allowedZoom(view.y, isUniform ? allowedZoom(view.x, zoom.x) : zoom.y);
  const zoomX = isUniform ? zoomY : allowedZoom(view.x, zoom.x);
  return {
    x: movedAxis(view.x, from.x / width, to.x / width, zoomX),
    y: movedAxis(view.y, 1 - from.y / height, 1 - to.y / height, zoomY),
  };
}

export function zoomedAt(frame: Frame, at: Point, zoom: number): View {
  return moved(frame, at, at, { x: zoom, y: zoom });
}

/** Widens one axis so that a unit is as long on both. */
export function withEqualScales({ view, width, height }: Frame): View {
  const { x, y } = view;
  const unit = Math.max(x.radius / width, y.radius / height);
  return { x: { ...x, radius: finite(unit * width) }, y: { ...y, radius: finite(unit * height) } };
}

function axisBetween(from: Axis, to: Axis, share: number): Axis {
  return {
    centre: finite(from.centre * (1 - share) + to.centre * share),
    radius: finite(from.radius * (1 - share) + to.radius * share),
    log: to.log,
  };
}

/** A point that two views show at the same pixel stays there in every view between them. */
export function viewBetween(from: View, to: View, share: number): View {
  return { x: axisBetween(from.x, to.x, share), y: axisBetween(from.y, to.y, share) };
}

export type Transform = [
  { translateX: number },
  { translateY: number },
  { scaleX: number },
  { scaleY: number },
];

/** The transform, about the plot's centre, that makes a picture of `drawn` show `wanted`. */
export function transformBetween(drawn: View, wanted: View, { width, height }: Size): Transform {
  return [
    { translateX: (fractionOf(wanted.x, drawn.x.centre) - 1 / 2) * width },
    { translateY: (1 / 2 - fractionOf(wanted.y, drawn.y.centre)) * height },
    { scaleX: drawn.x.radius / wanted.x.radius },
    { scaleY: drawn.y.radius / wanted.y.radius },
  ];
}
