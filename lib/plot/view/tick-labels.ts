export const MAX_LABEL_LENGTH = 7;

/** Offsets are whole thousands of the tick unit, so labels keep three digits and the offset seldom changes. */
const OFFSET_UNITS = 1000;

export interface Labels {
  labels: string[];
  /** What turns a label into its value, such as `×1e-9 + 1.5`; empty if it is the value. */
  note: string;
}

/** units · 10^exponent, rounded once. Multiplying would round twice, and 10^exponent may not be a double. */
export function decimal(units: number, exponent: number): number {
  return Number(`${units}e${exponent}`);
}

export function scientific(value: number): string {
  return value === 0 ? '0' : value.toExponential().replace('e+', 'e');
}

function fits(labels: string[]): boolean {
  return labels.every((label) => label.length <= MAX_LABEL_LENGTH);
}

function plain(units: number[], exponent: number): string[] | null {
  if (Math.abs(exponent) > MAX_LABEL_LENGTH) return null;
  const labels = units.map((count) => decimal(count, exponent).toFixed(Math.max(0, -exponent)));
  return fits(labels) ? labels : null;
}

function withoutOffset(units: number[], exponent: number): Labels | null {
  const whole = plain(units, exponent) ?? units.map((count) => scientific(decimal(count, exponent)));
  if (fits(whole)) return { labels: whole, note: '' };
  const shift = String(Math.max(...units.map(Math.abs))).length - 1;
  const mantissas = plain(units, -shift);
  return mantissas && { labels: mantissas, note: `×1e${exponent + shift}` };
}

/** Short, distinct labels for the values units[i] · 10^exponent. */
export function labelsOf(units: number[], exponent: number): Labels {
  const direct = withoutOffset(units, exponent);
  if (direct) return direct;
  const base = Math.trunc(units[units.length >> 1] / OFFSET_UNITS) * OFFSET_UNITS;
  const rest = labelsOf(
    units.map((count) => count - base),
    exponent,
  );
  const offset = String(decimal(Math.abs(base), exponent)).replace('e+', 'e');
  return { labels: rest.labels, note: `${rest.note} ${base < 0 ? '-' : '+'} ${offset}`.trim() };
}
