import { columnsOf } from './columns';
import { finish, type Job } from '../job';
import type { Refusal, Run } from '../analysis/run';

/** `dot` writes 0.5 with commas between cells, `comma` writes 0,5 with semicolons. */
export type CsvStyle = 'dot' | 'comma';

const CELLS_PER_CHUNK = 1000;
const LINE_END = '\r\n';
/** Without it Excel reads a local code page; with it some scripts misread the first name. So only files that need it get it. */
const BYTE_ORDER_MARK = '\ufeff';

/** Hands the CSV to `write` piece by piece. Names start with a letter and hold no punctuation, so no cell needs quotes. */
export function* writingCsv(run: Run | Refusal, style: CsvStyle, write: (text: string) => void): Job<void> {
  const columns = columnsOf(run);
  const delimiter = style === 'dot' ? ',' : ';';
  const rows = run.points.x.length;
  const rowsPerChunk = Math.ceil(CELLS_PER_CHUNK / columns.length);
  const line = (row: number): string =>
    columns
      .map(({ at }) => {
        const value = at(row);
        return Number.isFinite(value) ? value : '';
      })
      .join(delimiter) + LINE_END;

  const header = columns.map(({ name }) => name).join(delimiter);
  write((/[^ -~]/.test(header) ? BYTE_ORDER_MARK : '') + header + LINE_END);
  for (let from = 0; from < rows; from += rowsPerChunk) {
    const text = Array.from({ length: Math.min(rowsPerChunk, rows - from) }, (_, row) =>
      line(from + row),
    ).join('');
    // V8's `replace` would return a chain of fragments, several times the size of the text.
    write(style === 'dot' ? text : text.split('.').join(','));
    yield from / rows;
  }
}

export function toCsv(run: Run | Refusal, style: CsvStyle): string {
  const pieces: string[] = [];
  finish(writingCsv(run, style, (text) => pieces.push(text)));
  return pieces.join('');
}
