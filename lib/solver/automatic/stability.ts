import { eigenvaluesOf } from '../eigenvalues';

/** About the largest |λ|, from the diagonal and the loops of two variables. It does not depend on their units. */
export function fastestRate(jacobian: number[][]): number {
  let squared = 0;
  for (let i = 0; i < jacobian.length; i++) {
    for (let j = 0; j <= i; j++) {
      const loop = Math.abs(jacobian[i][j] * jacobian[j][i]);
      if (loop > squared) squared = loop;
    }
  }
  return Math.sqrt(squared);
}

/** A quick sufficient test that no mode grows by more than e over `length`: it holds even with every coupling at its worst. */
function isPlainlyStable(jacobian: number[][], length: number): boolean {
  const m = jacobian.map((row, i) =>
    row.map((entry, j) => (i === j ? 1 - length * entry : -Math.abs(length * entry))),
  );
  for (let p = 0; p < m.length; p++) {
    const pivots = m[p];
    if (!(pivots[p] > 0)) return false;
    for (let i = p + 1; i < m.length; i++) {
      const row = m[i];
      const factor = row[p] / pivots[p];
      for (let j = p + 1; factor !== 0 && j < m.length; j++) row[j] -= factor * pivots[j];
    }
  }
  return true;
}

/**
 * The largest |λ| of an oscillation that grows by more than e over the signed `length`; 0 if there is none. Long implicit
 * steps damp it, the error test cannot see it while it is tiny, and the solution would stay on an unstable branch for ever.
 */
export function growingOscillation(jacobian: number[][], length: number): number {
  if (jacobian.length < 2 || isPlainlyStable(jacobian, length)) return 0;
  const growing = eigenvaluesOf(jacobian).filter(
    ({ real, imaginary }) => real * length > 1 && imaginary !== 0,
  );
  return Math.max(0, ...growing.map(({ real, imaginary }) => Math.hypot(real, imaginary)));
}
