export const CONSTANTS = { pi: Math.PI, e: Math.E };

/** The primitive functions, which are all that a tree calls, and their names on `Math`. */
export const FUNCTIONS = {
  sin: 'sin',
  cos: 'cos',
  tan: 'tan',
  asin: 'asin',
  acos: 'acos',
  atan: 'atan',
  sinh: 'sinh',
  cosh: 'cosh',
  tanh: 'tanh',
  exp: 'exp',
  ln: 'log',
  log10: 'log10',
  sqrt: 'sqrt',
  abs: 'abs',
  sign: 'sign',
  floor: 'floor',
  min: 'min',
  max: 'max',
  pow: 'pow',
  asinh: 'asinh',
  acosh: 'acosh',
  atanh: 'atanh',
  atan2: 'atan2',
  cbrt: 'cbrt',
} as const;

export type ConstantName = keyof typeof CONSTANTS;
export type FunctionName = keyof typeof FUNCTIONS;

export const FUNCTION_NAMES = Object.keys(FUNCTIONS) as FunctionName[];

export function constantNamed(name: string): ConstantName | undefined {
  if (name === 'e') return 'e';
  return name.length === 2 && name.toLowerCase() === 'pi' ? 'pi' : undefined;
}

export function takesTwoArguments(name: FunctionName): boolean {
  return name === 'min' || name === 'max' || name === 'pow' || name === 'atan2';
}
