import sanitize from 'sanitize-filename';
import type { MethodId } from './problem/model';

const MAX_NAME_BYTES = 255;

/** `<title>_<method>.csv`, with what file systems refuse left out. */
export function csvFileName(title: string, untitled: string, method: MethodId): string {
  const ending = `_${method}.csv`;
  // A leading dot would hide the file; # and % mean something in the file's URI; direction marks can disguise the ending.
  const safe = sanitize(title.replace(/[#%\u202a-\u202e\u2066-\u2069]/g, '').replace(/\s+/g, ' ')).replace(
    /^[. ]+/,
    '',
  );
  const letters = Array.from(safe || untitled);
  while (new TextEncoder().encode(letters.join('') + ending).length > MAX_NAME_BYTES) letters.pop();
  return letters.join('') + ending;
}
