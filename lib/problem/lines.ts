import { isBlank } from '../expression/tokens';

export interface Line {
  /** Counted from 1, blank lines included. */
  number: number;
  text: string;
}

export function filledLines(typed: readonly string[]): Line[] {
  return typed
    .join('\n')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((text, index) => ({ number: index + 1, text }))
    .filter(({ text }) => !isBlank(text));
}
