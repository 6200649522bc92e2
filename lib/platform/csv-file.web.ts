import type { SharedFile } from '../services';

const PIECE_LENGTH = 2 ** 19;
const DOWNLOAD_START_MS = 10_000;

export function createCsvFile(name: string): SharedFile {
  // Text is encoded as it comes, in few enough pieces that joining them does not stall the page.
  const pieces: Blob[] = [];
  let pending = '';
  return {
    write(text) {
      pending += text;
      if (pending.length < PIECE_LENGTH) return;
      pieces.push(new Blob([pending]));
      pending = '';
    },
    async share() {
      const href = URL.createObjectURL(new Blob([...pieces, pending], { type: 'text/csv;charset=utf-8' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
  };
}
