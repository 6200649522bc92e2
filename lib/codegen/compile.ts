import { FUNCTIONS } from '../expression/builtins';

const MATH_NAMES = Object.values(FUNCTIONS);
const MATH_FUNCTIONS = MATH_NAMES.map((name) => Math[name]);

/** Turns generated source into a function that sees the `Math` functions by their bare names. */
export function compile<Compiled>(parameters: string, body: string): Compiled {
  const create = new Function(...MATH_NAMES, `"use strict"; return function (${parameters}) {\n${body}\n};`);
  return create(...MATH_FUNCTIONS) as Compiled;
}
