import type { SharedFile, TextFate } from '../services';

const PIECE_LENGTH = 2 ** 19;
const DOWNLOAD_START_MS = 10_000;

function download(name: string, parts: BlobPart[], type: string): void {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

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
    share: async () => download(name, [...pieces, pending], 'text/csv;charset=utf-8'),
  };
}

export async function sharePng(name: string, base64: string): Promise<void> {
  download(name, [Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], 'image/png');
}

export async function shareText(text: string): Promise<TextFate> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}
