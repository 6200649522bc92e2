import type { Translate } from '../i18n/translate';

export const MAX_TITLE_LENGTH = 80;

// Fillers that count as letters, and the blank Braille cell, draw nothing either.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** The title as it is stored, or null if it shows nothing or is too long. */
export function readTitle(typed: string): string | null {
  const title = typed.trim();
  return VISIBLE.test(title) && Array.from(title).length <= MAX_TITLE_LENGTH ? title : null;
}

/** The first of “Title (copy)”, “Title (copy 2)”, … that is not taken, with the title cut to stay within the limit. */
export function copyTitle(original: string, taken: ReadonlySet<string>, t: Translate): string {
  for (let number = 1; ; number++) {
    const marked = (title: string): string =>
      t(number === 1 ? 'saved.copyTitle' : 'saved.laterCopyTitle', { title, number });
    const room = MAX_TITLE_LENGTH - Array.from(marked('')).length;
    const title = marked(Array.from(original).slice(0, room).join(''));
    if (!taken.has(title)) return title;
  }
}
