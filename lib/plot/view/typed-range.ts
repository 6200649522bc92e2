import { fitAxis, valueAt, type Axis, type View } from './viewport';

interface Ends {
  low: number;
  high: number;
}

/** An end this near to 0, as a share of the axis, is 0 but for rounding. */
const ROUNDING = 1e-12;

/** The values at an axis's ends. */
export function rangeOf(axis: Axis): Ends {
  const [low, high] = [0, 1]
    .map((end) => valueAt(axis, end))
    .map((place) => (axis.log ? 10 ** place : Math.abs(place) < ROUNDING * axis.radius ? 0 : place));
  return { low, high };
}

/** The view with one axis set to a range of values. Under equal scales the other follows about its centre. */
export function withRange(view: View, name: keyof View, { low, high }: Ends, equalScales: boolean): View {
  const { log, radius } = view[name];
  const axis = log ? fitAxis(Math.log10(low), Math.log10(high), 0, log) : fitAxis(low, high, 0);
  const kept = view[name === 'x' ? 'y' : 'x'];
  const other = equalScales ? { ...kept, radius: kept.radius * (axis.radius / radius) } : kept;
  return name === 'x' ? { x: axis, y: other } : { x: other, y: axis };
}
