export const METHOD_IDS = [
  'auto',
  'euler',
  'heun',
  'midpoint',
  'rk4',
  'abm4',
  'dopri54',
  'implicitEuler',
  'trapezoid',
] as const;

export type MethodId = (typeof METHOD_IDS)[number];

export interface Limits {
  maxPoints: number;
}

/** All 0 for a method that takes no tolerances. */
export interface StepControl {
  rtol: number;
  atol: number;
  hMin: number;
}

/** One run of a Model, as plain numbers. None of them reaches generated source. */
export interface RunSpec extends StepControl, Limits {
  method: MethodId;
  x0: number;
  xEnd: number;
  y0: number[];
  /** The values of the trees' parameters. */
  parameters: number[];
  /** The step's size; x0 and xEnd give the direction. 0 for a method that takes none. */
  h: number;
}
