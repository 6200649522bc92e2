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

  function line(row: number): string {
    const { values, readings } = rowAt(row);
    const cells = values.map((value) => (Number.isFinite(value) ? value : ''));
    for (const run of marked) cells.push(Number(readings[run].isInterpolated));
    return xs[row] + delimiter + cells.join(delimiter) + LINE_END;
  }

  const header = [
    model.independent,
    ...columns.map(({ name, run }) => heading(name, run)),
    ...marked.map((run) => heading('interpolated', run)),
  ].join(delimiter);
  write((/[^ -~]/.test(header) ? BYTE_ORDER_MARK : '') + inStyle(header) + LINE_END);
  const rowsPerChunk = Math.ceil(CELLS_PER_CHUNK / (columns.length + 1));
  for (let from = 0; from < xs.length; from += rowsPerChunk) {
    const length = Math.min(rowsPerChunk, xs.length - from);
    write(inStyle(Array.from({ length }, (_, row) => line(from + row)).join('')));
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
