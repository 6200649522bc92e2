import { isBlank } from '../expression/scan';

export interface Line {
  /** Counted from 1, blank lines included. */
  number: number;
  text: string;
}

/** Pasted text may hold other line ends than the box's own. */
export function linesOf(typed: readonly string[]): string[] {
  return typed.join('\n').split(/\r\n|[\n\r\u2028\u2029]/);
}

export function filledLines(typed: readonly string[]): Line[] {
  return linesOf(typed)
    .map((text, index) => ({ number: index + 1, text }))
    .filter(({ text }) => !isBlank(text));
}
