import sanitize from 'sanitize-filename';
import type { MethodId } from '../solver/spec';

const MAX_NAME_BYTES = 255;

const STAND_IN = '_';

// Android reaches the file through java.net.URI, which throws on brackets and carets.
const UNSAFE_IN_URI = /[#%[\]^{}`]/g;
// They can disguise the ending.
const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;

/** `<title>_<method>.<type>`. What file systems refuse is replaced, not dropped, or 1/24 would read as 124. */
export function fileName(title: string, untitled: string, method: MethodId, type: 'csv' | 'png'): string {
  const ending = `_${method}.${type}`;
  const spaced = title.replace(DIRECTION_MARKS, '').replace(UNSAFE_IN_URI, STAND_IN).replace(/\s+/g, ' ');
  // A leading dot would hide the file.
  const safe = sanitize(spaced, { replacement: STAND_IN }).replace(/^[._ ]+|[_ ]+$/g, '');
  const letters = Array.from(safe || untitled);
  while (new TextEncoder().encode(letters.join('') + ending).length > MAX_NAME_BYTES) letters.pop();
  return letters.join('') + ending;
}
