export interface Grid {
  steps: number;
  /** The last step is shorter than h, to land on x end. */
  shortened: boolean;
}

const WHOLE_TOLERANCE = 1e-9;

function roundingOf(x0: number, xEnd: number): number {
  return Number.EPSILON * Math.max(Math.abs(x0), Math.abs(xEnd));
}

/** Below this step, x would not move evenly. */
export function smallestStep(x0: number, xEnd: number): number {
  return 8 * roundingOf(x0, xEnd);
}

/** A ratio that is whole but for rounding counts as whole: a bare ceil takes 4 steps from 1 to 1.3 at h 0.1. */
export function gridOf(x0: number, xEnd: number, h: number): Grid {
  const ratio = Math.abs(xEnd - x0) / h;
  const whole = Math.round(ratio);
  const slack = WHOLE_TOLERANCE * whole + (2 * roundingOf(x0, xEnd)) / h;
  if (whole >= 1 && Math.abs(ratio - whole) <= slack) return { steps: whole, shortened: false };
  return { steps: Math.max(1, Math.ceil(ratio)), shortened: true };
}
