import type { SharedFile } from '../services';

const DOWNLOAD_START_MS = 10_000;

export function createCsvFile(name: string): SharedFile {
  // Each piece is encoded as it comes, so that joining them does not stall the page.
  const pieces: Blob[] = [];
  return {
    write: (text) => pieces.push(new Blob([text])),
    async share() {
      const href = URL.createObjectURL(new Blob(pieces, { type: 'text/csv;charset=utf-8' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
  };
}
