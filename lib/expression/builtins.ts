export const CONSTANTS = { pi: Math.PI, e: Math.E };

/** Each function's name as typed, and its name on `Math`. */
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

const UNTYPED = ['asinh', 'acosh', 'atanh', 'atan2', 'cbrt'];
export const FUNCTION_NAMES = Object.keys(FUNCTIONS).filter(
  (name) => !UNTYPED.includes(name),
) as FunctionName[];

export function functionNamed(name: string): FunctionName | undefined {
  const lowerCase = name.toLowerCase();
  return FUNCTION_NAMES.find((candidate) => candidate === lowerCase);
}

export function constantNamed(name: string): ConstantName | undefined {
  if (name === 'e') return 'e';
  return name.toLowerCase() === 'pi' ? 'pi' : undefined;
}

export function takesTwoArguments(name: FunctionName | undefined): boolean {
  return name === 'min' || name === 'max' || name === 'pow' || name === 'atan2';
}

export function isReserved(name: string): boolean {
  return name === 'x' || constantNamed(name) !== undefined || functionNamed(name) !== undefined;
}
