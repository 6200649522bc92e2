import { FUNCTIONS } from './builtins';

const MATH_NAMES = Object.values(FUNCTIONS);
const MATH_FUNCTIONS = MATH_NAMES.map((name) => Math[name]);

/** Turns generated source into a function that sees the `Math` functions and `bindings` by their bare names. */
export function compile<Compiled>(
  parameters: string,
  body: string,
  bindings: Record<string, unknown> = {},
): Compiled {
  const source = `"use strict"; return function (${parameters}) {\n${body}\n};`;
  const create = new Function(...MATH_NAMES, ...Object.keys(bindings), source);
  return create(...MATH_FUNCTIONS, ...Object.values(bindings)) as Compiled;
}
