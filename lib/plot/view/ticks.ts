import { decimal, labelsOf, scientific } from './tick-labels';
import { fitAxis, fractionOf, valueAt, type Axis } from './viewport';

export interface Ticks {
  /** Those in view, as positions on the axis. */
  labelled: { at: number; label: string }[];
  /** Where grid lines go; they reach past the view. */
  lines: number[];
  note: string;
}

export interface Ruler {
  length: number;
  /** How many pixels past each end the grid reaches. */
  overscan: number;
  /** The least distance between the centres of labels of this many characters. */
  room: (characters: number) => number;
}

/** A step of `multiple` · 10^exponent. */
type Step = [multiple: number, exponent: number];

const LOG_RANGE = { low: -323, high: 308 };

/** value / 10^exponent, by moving the decimal point. */
function inUnits(value: number, exponent: number): number {
  const [mantissa, power] = value.toExponential().split('e');
  return Number(`${mantissa}e${Number(power) - exponent}`);
}

function nextStep([multiple, exponent]: Step): Step {
  return multiple === 5 ? [1, exponent + 1] : [multiple === 1 ? 2 : 5, exponent];
}

function stepOfAtLeast(pixels: number, { radius }: Axis, length: number): Step {
  const least = Math.min(radius * ((2 * pixels) / length), Number.MAX_VALUE);
  let step: Step = [1, Math.floor(Math.log10(least))];
  while (step[0] < inUnits(least, step[1])) step = nextStep(step);
  return step;
}

/** The multiples of a step on the axis and `beyond` of its length past each end, in units of 10^exponent. */
function multiplesOn({ centre, radius }: Axis, [multiple, exponent]: Step, beyond: number): number[] {
  const middle = inUnits(centre, exponent);
  const reach = inUnits(radius, exponent) * (1 + 2 * beyond);
  const first = Math.ceil((middle - reach) / multiple);
  const count = Math.floor((middle + reach) / multiple) - first + 1;
  return Array.from({ length: count }, (_, k) => (first + k) * multiple).filter((units) =>
    Number.isFinite(decimal(units, exponent)),
  );
}

function linearTicks(axis: Axis, { length, overscan, room }: Ruler): Ticks {
  for (let step = stepOfAtLeast(room(1), axis, length); ; step = nextStep(step)) {
    const [multiple, exponent] = step;
    const units = multiplesOn(axis, step, 1e-9);
    const { labels, note } = labelsOf(units, exponent);
    const gap = (multiple / inUnits(axis.radius, exponent) / 2) * length;
    if (units.length > 1 && gap < room(Math.max(...labels.map((label) => label.length)))) continue;
    return {
      labelled: units.map((count, k) => ({ at: decimal(count, exponent), label: labels[k] })),
      lines: multiplesOn(axis, step, overscan / length).map((count) => decimal(count, exponent)),
      note,
    };
  }
}

/** Within less than a decade, round values are evenly spaced ones; they crowd towards the top. */
function ticksWithinDecade(axis: Axis, ruler: Ruler): Ticks {
  const [low, high] = [0, 1].map((end) => Math.min(10 ** valueAt(axis, end), Number.MAX_VALUE));
  const crowding = (1 - low / high) / Math.log(high / low) || 1;
  const { labelled, lines, note } = linearTicks(fitAxis(low, high, 0), {
    ...ruler,
    length: ruler.length * crowding,
  });
  return {
    labelled: labelled.map(({ at, label }) => ({ at: Math.log10(at), label })),
    lines: lines.filter((value) => value > 0).map(Math.log10),
    note,
  };
}

function logTicks(axis: Axis, ruler: Ruler): Ticks {
  const { length, overscan, room } = ruler;
  const decade = length / (2 * axis.radius);
  if (axis.radius < 1 / 2) return ticksWithinDecade(axis, ruler);

  const multiples = decade * Math.log10(2) >= room(1) ? [1, 2, 5] : [1];
  const step: Step = decade >= room(1) ? [1, 0] : stepOfAtLeast(room(1), axis, length);
  const values = multiplesOn(axis, step, overscan / length + 1)
    .map((units) => decimal(units, step[1]))
    .filter((power) => power >= LOG_RANGE.low && power <= LOG_RANGE.high)
    .flatMap((power) => multiples.map((multiple) => decimal(multiple, power)))
    .filter(Number.isFinite);
  const isModest = values
    .filter((value) => Math.abs(fractionOf(axis, Math.log10(value)) - 1 / 2) <= 1 / 2)
    .every((value) => value >= 1e-3 && value <= 1e4);
  return {
    labelled: values.map((value) => ({
      at: Math.log10(value),
      label: isModest ? `${value}` : scientific(value),
    })),
    lines: values.map(Math.log10),
    note: '',
  };
}

export function ticksOf(axis: Axis, ruler: Ruler): Ticks {
  const { labelled, lines, note } = axis.log ? logTicks(axis, ruler) : linearTicks(axis, ruler);
  const isNear = (at: number, pixels: number): boolean =>
    Math.abs(fractionOf(axis, at) - 1 / 2) <= 1 / 2 + pixels / ruler.length;
  return {
    labelled: labelled.filter(({ at }) => isNear(at, 1 / 2)),
    lines: lines.filter((at) => isNear(at, ruler.overscan)),
    note,
  };
}
