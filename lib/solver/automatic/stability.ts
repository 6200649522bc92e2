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

/** Brings the n × n matrix m to Hessenberg form by elimination, which keeps its eigenvalues. */
function reduce(m: Float64Array, n: number): void {
  const swap = (a: number, b: number): void => void ([m[a], m[b]] = [m[b], m[a]]);
  for (let p = 1; p < n - 1; p++) {
    let best = p;
    for (let i = p + 1; i < n; i++) if (Math.abs(m[i * n + p - 1]) > Math.abs(m[best * n + p - 1])) best = i;
    for (let j = 0; best !== p && j < n; j++) swap(p * n + j, best * n + j);
    for (let i = 0; best !== p && i < n; i++) swap(i * n + p, i * n + best);
    for (let i = p + 1; i < n; i++) {
      if (m[i * n + p - 1] === 0) continue;
      const factor = m[i * n + p - 1] / m[p * n + p - 1];
      for (let j = p - 1; j < n; j++) m[i * n + j] -= factor * m[p * n + j];
      for (let j = 0; j < n; j++) m[j * n + p] += factor * m[j * n + i];
    }
  }
}

/** The coefficients of det(λ − m), lowest first, for a Hessenberg matrix. Each leading minor follows from the smaller ones. */
function characteristic(m: Float64Array, n: number): Float64Array {
  const width = n + 1;
  const minors = new Float64Array(width * width);
  minors[0] = 1;
  for (let k = 0; k < n; k++) {
    const next = (k + 1) * width;
    for (let power = 0; power <= k; power++) minors[next + power + 1] = minors[k * width + power];
    for (let i = k, chain = 1; i >= 0 && chain !== 0; chain *= m[i * n + i - 1], i--) {
      const factor = chain * m[i * n + k];
      for (let power = 0; factor !== 0 && power <= i; power++)
        minors[next + power] -= factor * minors[i * width + power];
    }
  }
  return minors.subarray(n * width);
}

/** Routh's test that no mode grows by more than e over `length`. It costs a twentieth of finding the eigenvalues. */
function isStableOver(jacobian: number[][], length: number): boolean {
  const n = jacobian.length;
  const m = new Float64Array(n * n);
  for (let i = 0; i < n; i++) {
    for (let j = 0; j < n; j++) m[i * n + j] = length * jacobian[i][j] - (i === j ? 1 : 0);
  }
  reduce(m, n);
  const c = characteristic(m, n);
  for (let top = n; top > 0; top--) {
    if (!(c[top - 1] > 0)) return false;
    for (let k = top - 2; k > 0; k -= 2) c[k] -= (c[top] / c[top - 1]) * c[k - 1];
  }
  return true;
}

/**
 * The largest |λ| of an oscillation that grows by more than e over the signed `length`; 0 if there is none. Long implicit
 * steps damp it, the error test cannot see it while it is tiny, and the solution would stay on an unstable branch for ever.
 */
export function growingOscillation(jacobian: number[][], length: number): number {
  if (jacobian.length < 2 || isStableOver(jacobian, length)) return 0;
  const growing = eigenvaluesOf(jacobian).filter(
    ({ real, imaginary }) => real * length > 1 && imaginary !== 0,
  );
  return Math.max(0, ...growing.map(({ real, imaginary }) => Math.hypot(real, imaginary)));
}
