import { formatNumber } from '../format';

const MOST_DIGITS = 17;
const ROUNDING = 4 * Number.EPSILON;
/** Rows are told apart to this share of the gap between them. */
const GAP_SHARE = 0.01;
const SAMPLED_ROWS = 48;

const placeOf = (value: number): number => Math.floor(Math.log10(Math.abs(value)));

/** A row's x to `digits` digits, without the rounding of x0 + k·h, and with more wherever its neighbours need them. */
export function xLabel(xs: Float64Array, row: number, digits: number): string {
  const x = xs[row];
  const gap = Math.min(...[xs[row - 1], xs[row + 1]].map((other) => Math.abs(x - other) || Infinity));
  const noise = ROUNDING * Math.max(Math.abs(xs[0]), Math.abs(x));
  if (Math.abs(x) <= Math.min(noise, GAP_SHARE * gap)) return '0';
  const place = Math.min(Math.max(placeOf(x) + 1 - digits, placeOf(noise) + 1), placeOf(GAP_SHARE * gap));
  const rounded = Number(x.toPrecision(Math.max(1, Math.min(placeOf(x) + 1 - place, MOST_DIGITS))));
  // In the fewest digits, but 1000000010 reads better than 1.00000001e9.
  const fewest = rounded.toExponential().replace(/^-|\.|e.*/g, '').length;
  return formatNumber(rounded, placeOf(rounded) < 12 ? Math.max(fewest, placeOf(rounded) + 1) : fewest);
}

/** The characters before a label's decimal point or exponent. */
export function wholeLength(label: string): number {
  return label.search(/[.e]|$/);
}

/** The room that labels need on each side of the point. Printing all of them would stall, so it judges by a sample. */
export function xLabelRoom(xs: Float64Array, digits: number): { whole: number; rest: number } {
  const last = xs.length - 1;
  const labels = Array.from({ length: Math.min(SAMPLED_ROWS, xs.length) }, (_, k) => [
    k,
    last - k,
    Math.floor((last * k) / SAMPLED_ROWS),
  ])
    .flat()
    .map((row) => xLabel(xs, row, digits));
  return {
    whole: Math.max(...labels.map(wholeLength)),
    rest: Math.max(...labels.map((label) => label.length - wholeLength(label))),
  };
}
