/** The sine of the angle below which a row adds nothing to those before it. */
export const PARALLEL = 1e-12;

/** A square matrix's rows, made orthogonal. */
export interface Orthogonal {
  /** Of length 1, or what little is left of a row that depends on the others. */
  rows: number[][];
  /** Row i is this mix of the matrix's own. */
  mixes: number[][];
  isIndependent: boolean[];
  isRegular: boolean;
  /** Takes wanted changes of the rows' values to the shortest step that makes them, as far as any can. */
  inverse: number[][];
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** The most that `dot` can be, for any signs of the sizes in `b`. */
export function dotOfSizes(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += (a[i] < 0 ? -a[i] : a[i]) * b[i];
  return sum;
}

function addTo(target: number[], factor: number, source: readonly number[]): void {
  for (let i = 0; i < target.length; i++) target[i] += factor * source[i];
}

function divide(target: number[], divisor: number): void {
  for (let i = 0; i < target.length; i++) target[i] /= divisor;
}

/** Gram–Schmidt. Unlike elimination it also serves a singular matrix, which a line of equilibria has. It reuses `rows`. */
export function orthogonalised(rows: number[][]): Orthogonal {
  const size = rows.length;
  const zeros = rows.map(() => 0);
  const inverse = rows.map(() => zeros.slice());
  const mixes: number[][] = [];
  const isIndependent: boolean[] = [];
  for (let i = 0; i < size; i++) {
    const row = rows[i];
    const mix = (mixes[i] = zeros.slice());
    let largest = 0;
    for (let j = 0; j < size; j++)
      largest = row[j] > largest ? row[j] : -row[j] > largest ? -row[j] : largest;
    divide(row, largest || 1);
    mix[i] = 1 / (largest || 1);
    for (let k = 0; k < i; k++) {
      const share = isIndependent[k] ? dot(row, rows[k]) : 0;
      if (share === 0) continue;
      addTo(row, -share, rows[k]);
      addTo(mix, -share, mixes[k]);
    }
    const length = Math.sqrt(dot(row, row));
    isIndependent[i] = length > PARALLEL;
    if (!isIndependent[i]) continue;
    divide(row, length);
    divide(mix, length);
    for (let j = 0; j < size; j++) addTo(inverse[j], row[j], mix);
  }
  return { rows, mixes, isIndependent, isRegular: !isIndependent.includes(false), inverse };
}

/** A unit vector that a singular matrix takes to 0. */
export function nullVectorOf({ rows, isIndependent }: Orthogonal): number[] {
  const leftovers = rows.map((_, axis) => {
    const vector = rows.map((__, j): number => (j === axis ? 1 : 0));
    rows.forEach((row, i) => isIndependent[i] && addTo(vector, -row[axis], row));
    return vector;
  });
  const longest = leftovers.reduce((a, b) => (dot(a, a) >= dot(b, b) ? a : b));
  divide(longest, Math.sqrt(dot(longest, longest)));
  return longest;
}
