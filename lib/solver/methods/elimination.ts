import { absolute } from '../../codegen/block';

function range(from: number, to: number): number[] {
  return Array.from({ length: to - from }, (_, offset) => from + offset);
}

/**
 * Source for Gaussian elimination with partial pivoting on the locals m0_0… and r0….
 * It leaves the solution in r0…, and the determinant's sign in `orientation` (NaN if singular or not finite).
 */
export function eliminationSource(size: number): string {
  const row = (i: number, from: number): string[] => [...range(from, size).map((j) => `m${i}_${j}`), `r${i}`];
  const alongRows = (
    i: number,
    p: number,
    from: number,
    statement: (own: string, pivot: string) => string,
  ): string =>
    row(i, from)
      .map((own, j) => statement(own, row(p, from)[j]))
      .join(' ');

  const raiseIfLarger = (i: number, p: number): string => `
    if (m${i}_${p} > pivot || m${i}_${p} < -pivot) {
      ${alongRows(i, p, p, (own, pivot) => `swap = ${own}; ${own} = ${pivot}; ${pivot} = swap;`)}
      pivot = ${absolute(`m${p}_${p}`)};
      orientation = -orientation;
    }`;
  const clear = (i: number, p: number): string => `
    if (m${i}_${p} !== 0) {
      factor = m${i}_${p} / m${p}_${p};
      ${alongRows(i, p, p + 1, (own, pivot) => `${own} -= factor * ${pivot};`)}
    }`;
  const reduceColumn = (p: number): string => `
    pivot = ${absolute(`m${p}_${p}`)};
    ${range(p + 1, size)
      .map((i) => raiseIfLarger(i, p))
      .join('')}
    orientation *= m${p}_${p} / pivot;
    ${range(p + 1, size)
      .map((i) => clear(i, p))
      .join('')}`;
  const substitute = (i: number): string =>
    `r${i} = (r${i}${range(i + 1, size)
      .map((j) => ` - m${i}_${j} * r${j}`)
      .join('')}) / m${i}_${i};`;

  return `
    var pivot, swap, factor, orientation = 1;
    ${range(0, size).map(reduceColumn).join('')}
    ${range(0, size).reverse().map(substitute).join('\n')}`;
}
