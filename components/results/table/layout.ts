import { formatPadded, paddedLength } from '@/lib/format';
import type { Translate } from '@/lib/i18n/translate';
import { runName } from '@/lib/plot/scenes/words';
import type { Tabulation } from '@/lib/report/tabulate';
import { wholeLength, xLabel, xLabelRoom } from '@/lib/report/x-labels';

export const INTERPOLATED_MARK = '≈';
export const OFF_MARK = '!';

const LONGEST_HEADING = 24;
const SPACE = '\u00a0';

/** Neighbouring cells that are all off, or all not. */
export interface Cells {
  text: string;
  isOff: boolean;
}

/** The table as monospaced lines: a view for each of 28 cells would make scrolling stutter. Lengths count characters. */
export interface Layout {
  xLength: number;
  /** Where each column after x ends. */
  ends: number[];
  xHeading: string;
  /** The names, and below them the runs if there are several. */
  headings: string[];
  lineAt: (row: number) => { x: string; cells: Cells[] };
}

export function layoutOf(
  { study, xs, columns, interpolates, rowAt }: Tabulation,
  digits: number,
  t: Translate,
): Layout {
  const { model, runs, checks } = study;
  const headings = [
    columns.map(({ name }) => name.slice(0, LONGEST_HEADING)),
    ...(runs.length > 1 ? [columns.map(({ run }) => (run === null ? '' : runName(runs[run].spec, t)))] : []),
  ];
  const lengths = columns.map(({ run }, k) => {
    const marks = run === null ? 0 : Number(interpolates[run]) + Number(!!checks[run]?.off);
    return 1 + Math.max(paddedLength(digits) + marks, ...headings.map((line) => line[k].length));
  });
  const padded = (text: string, k: number): string => text.padStart(lengths[k], SPACE);
  const { whole, rest } = xLabelRoom(xs, digits);
  const xLength = Math.max(whole + rest, model.independent.length);

  function lineAt(row: number): ReturnType<Layout['lineAt']> {
    const { values, readings } = rowAt(row);
    const cells: Cells[] = [];
    columns.forEach(({ run }, k) => {
      const number = formatPadded(values[k], digits);
      const isOff = number !== '' && run !== null && readings[run].isOff;
      const isBetween = number !== '' && run !== null && readings[run].isInterpolated;
      const text = padded((isOff ? OFF_MARK : '') + (isBetween ? INTERPOLATED_MARK : '') + number, k);
      const last = cells[cells.length - 1];
      if (last?.isOff === isOff) last.text += text;
      else cells.push({ text, isOff });
    });
    const label = xLabel(xs, row, digits);
    return { x: SPACE.repeat(Math.max(0, whole - wholeLength(label))) + label, cells };
  }

  return {
    xLength,
    ends: lengths.map((_, k) => lengths.slice(0, k + 1).reduce((sum, length) => sum + length)),
    xHeading: model.independent.padStart(whole, SPACE),
    headings: headings.map((line) => line.map(padded).join('')),
    lineAt,
  };
}
