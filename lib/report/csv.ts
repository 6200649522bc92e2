import type { Refusal, Run } from '../analysis/run';
import { formatNumber } from '../format';
import { finish, type Job } from '../job';
import { studyOf } from '../plot/scenes/study';
import { hasFixedStep } from './rows';
import { tabulate, type Tabulation } from './tabulate';

/** `dot` writes 0.5 with commas between cells, `comma` writes 0,5 with semicolons. */
export type CsvStyle = 'dot' | 'comma';

const CELLS_PER_CHUNK = 1000;
const LINE_END = '\r\n';
/** Without it Excel reads a local code page; with it some scripts misread the first name. So only files that need it get it. */
const BYTE_ORDER_MARK = '\ufeff';

function tagOf(run: Run): string {
  return run.spec.method + (hasFixedStep(run) ? ` h=${formatNumber(run.spec.h)}` : '');
}

/** Hands the CSV to `write` piece by piece. Names start with a letter and hold no delimiter, so no cell needs quotes. */
export function* writingCsv(table: Tabulation, style: CsvStyle, write: (text: string) => void): Job<void> {
  const { study, xs, columns, rowAt } = table;
  const { model, runs } = study;
  const delimiter = style === 'dot' ? ',' : ';';
  // V8's `replace` would return a chain of fragments, several times the size of the text.
  const inStyle = (text: string): string => (style === 'dot' ? text : text.split('.').join(','));
  const marked = runs.flatMap((_, run) => (table.interpolates[run] ? run : []));
  const heading = (name: string, run: number | null): string =>
    run === null || runs.length === 1 ? name : `${name} (${tagOf(runs[run])})`;

  // Counted loops, here and in `rowAt`: on Hermes, callbacks cost a short row as much as printing its numbers.
  function line(row: number): string {
    const { values, readings } = rowAt(row);
    const cells: (number | '')[] = [xs[row]];
    for (let k = 0; k < values.length; k++) cells[k + 1] = Number.isFinite(values[k]) ? values[k] : '';
    for (let k = 0; k < marked.length; k++) cells.push(Number(readings[marked[k]].isInterpolated));
    return cells.join(delimiter);
  }

  const header = [
    model.independent,
    ...columns.map(({ name, run }) => heading(name, run)),
    ...marked.map((run) => heading('interpolated', run)),
  ].join(delimiter);
  write((/[^ -~]/.test(header) ? BYTE_ORDER_MARK : '') + inStyle(header) + LINE_END);
  const rowsPerChunk = Math.ceil(CELLS_PER_CHUNK / (columns.length + 1));
  for (let from = 0; from < xs.length; from += rowsPerChunk) {
    const to = Math.min(from + rowsPerChunk, xs.length);
    const lines: string[] = [];
    for (let row = from; row < to; row++) lines.push(line(row));
    write(inStyle(lines.join(LINE_END) + LINE_END));
    yield from / xs.length;
  }
}

/** The solver's own steps. */
export function toCsv(run: Run | Refusal, style: CsvStyle): string {
  if (run.status === 'error') return `x${LINE_END}`;
  const pieces: string[] = [];
  finish(writingCsv(tabulate(studyOf(run), 'steps'), style, (text) => pieces.push(text)));
  return pieces.join('');
}
