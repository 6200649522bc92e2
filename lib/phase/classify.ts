import { formatNumber } from '../format';
import type { Point } from '../plot/view/viewport';
import type { Linearisation } from './flow';

export type Kind =
  | 'saddle'
  | 'stableNode'
  | 'unstableNode'
  | 'stableSpiral'
  | 'unstableSpiral'
  | 'centre'
  | 'degenerate'
  | 'line';

export interface Eigenvalue {
  real: number;
  imaginary: number;
}

export interface Linear {
  kind: Kind;
  eigenvalues: [Eigenvalue, Eigenvalue];
}

const ROUNDING = 1e-13;

/**
 * The kind of the equilibrium at `root`, whose position is known to within `doubt`.
 * A trace, determinant or discriminant that changes by more than its size within that doubt counts as 0.
 */
export function classify(linearise: Linearisation, root: Point, doubt: Point): Linear {
  const jacobianAt = (u: number, v: number): number[] => {
    const { f, g } = linearise(u, v);
    return [f.byU, f.byV, g.byU, g.byV];
  };
  // Rates are measured in the largest, so that their products neither overflow nor vanish.
  const unit = Math.max(...jacobianAt(root.x, root.y).map(Math.abs)) || 1;
  const invariantsAt = (u: number, v: number): { values: number[]; sizes: number[] } => {
    const [a, b, c, d] = jacobianAt(u, v).map((rate) => rate / unit);
    const diagonal = Math.abs(a) + Math.abs(d);
    return {
      values: [a + d, a * d - b * c, (a - d) ** 2 + 4 * b * c],
      sizes: [diagonal, Math.abs(a * d) + Math.abs(b * c), diagonal ** 2 + Math.abs(b * c)],
    };
  };
  const { values, sizes } = invariantsAt(root.x, root.y);
  const nearby = [invariantsAt(root.x + doubt.x, root.y), invariantsAt(root.x, root.y + doubt.y)];
  const [trace, determinant, discriminant] = values.map((value, k) => {
    const change = Math.max(...nearby.map((other) => Math.abs(other.values[k] - value) || 0));
    return Math.abs(value) <= change + ROUNDING * sizes[k] ? 0 : value;
  });

  const spread = Math.sqrt(Math.abs(discriminant)) / 2;
  // The smaller root comes from the product, since a difference would lose a stiff system's digits.
  const larger = determinant === 0 ? trace : trace / 2 + (trace < 0 ? -spread : spread);
  const scaled = (real: number, imaginary = 0): Eigenvalue => ({
    real: real * unit,
    imaginary: imaginary && imaginary * unit,
  });
  const eigenvalues: Linear['eigenvalues'] =
    discriminant < 0 && determinant !== 0
      ? [scaled(trace / 2, spread), scaled(trace / 2, -spread)]
      : [scaled(larger), scaled(determinant === 0 ? 0 : determinant / larger)];

  if (determinant < 0) return { kind: 'saddle', eigenvalues };
  if (!(determinant > 0 && determinant < Infinity)) return { kind: 'degenerate', eigenvalues };
  if (trace === 0) return { kind: 'centre', eigenvalues };
  return { kind: `${trace < 0 ? 'stable' : 'unstable'}${discriminant < 0 ? 'Spiral' : 'Node'}`, eigenvalues };
}

const EIGENVALUE_DIGITS = 4;

export function formatEigenvalues([first, second]: Linear['eigenvalues']): string {
  const [real, imaginary, other] = [first.real, first.imaginary, second.real].map(
    (value) => formatNumber(value, EIGENVALUE_DIGITS) || '—',
  );
  if (first.imaginary === 0) return `${real}, ${other}`;
  return `${first.real === 0 ? '±' : `${real} ± `}${imaginary === '1' ? '' : imaginary}i`;
}
