export const MAX_TITLE_LENGTH = 80;

/** The title as it is stored, or null if it is blank or too long. */
export function readTitle(typed: string): string | null {
  const title = typed.trim();
  return title !== '' && Array.from(title).length <= MAX_TITLE_LENGTH ? title : null;
}

/** `decorate` applied to as much of the title as leaves the result within the limit. */
export function decoratedTitle(title: string, decorate: (title: string) => string): string {
  const room = MAX_TITLE_LENGTH - Array.from(decorate('')).length;
  return decorate(Array.from(title).slice(0, room).join(''));
}
