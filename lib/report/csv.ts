import { columnsOf } from './columns';
import { finish, type Job } from '../job';
import type { Refusal, Run } from '../analysis/run';

/** `dot` writes 0.5 with commas between cells, `comma` writes 0,5 with semicolons. */
export type CsvStyle = 'dot' | 'comma';

const CELLS_PER_CHUNK = 1000;
const LINE_END = '\r\n';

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

  write(columns.map(({ name }) => name).join(delimiter) + LINE_END);
  for (let from = 0; from < rows; from += rowsPerChunk) {
    const text = Array.from({ length: Math.min(rowsPerChunk, rows - from) }, (_, row) =>
      line(from + row),
    ).join('');
    write(style === 'dot' ? text : text.replace(/\./g, ','));
    yield from / rows;
  }
}

export function toCsv(run: Run | Refusal, style: CsvStyle): string {
  const pieces: string[] = [];
  finish(writingCsv(run, style, (text) => pieces.push(text)));
  return pieces.join('');
}
