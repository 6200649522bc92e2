export interface Eigenvalue {
  real: number;
  imaginary: number;
}

type Matrix = readonly (readonly number[])[];

const MAX_SWEEPS = 40;
const BALANCING_ROUNDS = 8;

/** Rescales the variables so that each row is about as large as its column; their units then cost no digits. */
function balance(m: number[][]): void {
  for (let round = 0; round < BALANCING_ROUNDS; round++) {
    m.forEach((row, i) => {
      let [across, down] = [0, 0];
      for (let j = 0; j < m.length; j++) {
        if (j === i) continue;
        across += Math.abs(row[j]);
        down += Math.abs(m[j][i]);
      }
      const factor = across > 0 && down > 0 ? 2 ** Math.round((Math.log2(across) - Math.log2(down)) / 2) : 1;
      for (let j = 0; factor !== 1 && j < m.length; j++) {
        row[j] /= factor;
        m[j][i] *= factor;
      }
    });
  }
}

/** Reflects the leading `size` rows and columns, so that the vector `v`, standing from index `first`, keeps only that entry. */
function reflect(m: number[][], size: number, first: number, v: number[]): void {
  const length = (v[0] < 0 ? -1 : 1) * Math.hypot(...v);
  if (length === 0) return;
  const u = v.map((entry, k) => entry / length + (k === 0 ? 1 : 0));
  for (let j = 0; j < size; j++) {
    let share = 0;
    for (let k = 0; k < u.length; k++) share += u[k] * m[first + k][j];
    for (let k = 0; share !== 0 && k < u.length; k++) m[first + k][j] -= (share / u[0]) * u[k];
  }
  for (let i = 0; i < size; i++) {
    const row = m[i];
    let share = 0;
    for (let k = 0; k < u.length; k++) share += u[k] * row[first + k];
    for (let k = 0; share !== 0 && k < u.length; k++) row[first + k] -= (share / u[0]) * u[k];
  }
}

/** Clears each column from `from` on below its subdiagonal, where it has at most `depth` entries. */
function toHessenberg(m: number[][], size: number, from: number, depth: number): void {
  for (let j = from; j < size - 2; j++) {
    const below = m.slice(j + 1, Math.min(size, j + 1 + depth)).map((row) => row[j]);
    reflect(m, size, j + 1, below);
    for (let k = 1; k < below.length; k++) m[j + 1 + k][j] = 0;
  }
}

function ofPair(a: number, b: number, c: number, d: number): Eigenvalue[] {
  const mean = (a + d) / 2;
  const discriminant = ((a - d) / 2) ** 2 + b * c;
  const spread = Math.sqrt(Math.abs(discriminant));
  if (discriminant < 0) return [spread, -spread].map((imaginary) => ({ real: mean, imaginary }));
  // The smaller root comes from the product, since a difference would lose a stiff system's digits.
  const larger = mean + (mean < 0 ? -spread : spread);
  return [larger, larger && (a * d - b * c) / larger].map((real) => ({ real, imaginary: 0 }));
}

/** One double-shift QR sweep over the rows from `top` to `size` − 1. An odd shift now and then breaks a cycle. */
function sweep(m: number[][], size: number, top: number, isOdd: boolean): void {
  const [p, q] = [size - 2, size - 1];
  const odd = Math.abs(m[q][p]) + Math.abs(m[p][p - 1]);
  const trace = isOdd ? 1.5 * odd + 2 * m[q][q] : m[p][p] + m[q][q];
  const determinant = isOdd ? trace ** 2 / 4 + odd ** 2 / 2 : m[p][p] * m[q][q] - m[p][q] * m[q][p];
  const [first, second, third] = [m[top], m[top + 1], m[top + 2]];
  reflect(m, size, top, [
    first[top] * (first[top] - trace) + first[top + 1] * second[top] + determinant,
    second[top] * (first[top] + second[top + 1] - trace),
    second[top] * third[top + 1],
  ]);
  toHessenberg(m, size, top, 3);
}

/** The eigenvalues of the rows and columns in `loop`, by Francis's QR iteration. NaN for any that it cannot find. */
export function modesOf(matrix: Matrix, loop: readonly number[]): Eigenvalue[] {
  if (loop.length === 1) return [{ real: matrix[loop[0]][loop[0]], imaginary: 0 }];
  const m = loop.map((i) => loop.map((j) => matrix[i][j]));
  balance(m);
  toHessenberg(m, m.length, 0, m.length);
  const largest = Math.max(...m.flat().map(Math.abs));
  const isCut = (i: number): boolean =>
    Math.abs(m[i][i - 1]) <= Number.EPSILON * (Math.abs(m[i][i]) + Math.abs(m[i - 1][i - 1]) || largest);

  const found: Eigenvalue[] = [];
  for (let sweeps = 0; found.length < m.length;) {
    const size = m.length - found.length;
    let top = size - 1;
    while (top > 0 && !isCut(top)) top--;
    if (top > 0) m[top][top - 1] = 0;
    if (size - top > 2 && ++sweeps <= MAX_SWEEPS) {
      sweep(m, size, top, sweeps % 10 === 0);
      continue;
    }
    if (size - top === 2)
      found.push(...ofPair(m[top][top], m[top][top + 1], m[top + 1][top], m[top + 1][top + 1]));
    else found.push({ real: size - top === 1 ? m[top][top] : NaN, imaginary: 0 });
    sweeps = 0;
  }
  return found;
}

/** Variable i, and those among `others` that both act on it and feel it, directly or not. */
export function loopOf(matrix: Matrix, i: number, others: readonly number[]): number[] {
  const linked = (isLinked: (from: number, to: number) => boolean, among: readonly number[]): number[] => {
    const found = [i];
    for (let at = 0; at < found.length; at++)
      found.push(...among.filter((j) => !found.includes(j) && isLinked(j, found[at])));
    return found;
  };
  const causes = linked((from, to) => matrix[to][from] !== 0, others);
  return linked((from, to) => matrix[from][to] !== 0, causes);
}

/** The eigenvalues of a small real matrix. Each loop of variables is taken alone, so one-way couplings cost no digits. */
export function eigenvaluesOf(matrix: Matrix): Eigenvalue[] {
  const found: Eigenvalue[] = [];
  for (let left = matrix.map((_, i) => i); left.length > 0;) {
    const loop = loopOf(matrix, left[0], left);
    found.push(...modesOf(matrix, loop));
    left = left.filter((i) => !loop.includes(i));
  }
  return found;
}
