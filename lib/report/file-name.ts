import sanitize from 'sanitize-filename';
import type { MethodId } from '../solver/spec';

const MAX_NAME_BYTES = 255;

// Android reaches the file through java.net.URI, which throws on brackets and carets. Direction marks can disguise the ending.
const UNSAFE = /[#%[\]^{}`\u202a-\u202e\u2066-\u2069]/g;

/** `<title>_<method>.csv`, with what file systems refuse left out. */
export function csvFileName(title: string, untitled: string, method: MethodId): string {
  const ending = `_${method}.csv`;
  const spaced = title.replace(UNSAFE, '').replace(/\s+/g, ' ');
  // A leading dot would hide the file.
  const safe = sanitize(spaced).replace(/^[. ]+/, '');
  const letters = Array.from(safe || untitled);
  while (new TextEncoder().encode(letters.join('') + ending).length > MAX_NAME_BYTES) letters.pop();
  return letters.join('') + ending;
}
