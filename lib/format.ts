const PLAIN_FROM = 1e-4;

/** A number to `digits` significant digits, with an exponent where that is shorter to read. Empty for NaN. */
export function formatPadded(value: number, digits: number): string {
  if (!Number.isFinite(value)) return '';
  const isTiny = value !== 0 && Math.abs(value) < PLAIN_FROM;
  return (isTiny ? value.toExponential(digits - 1) : value.toPrecision(digits)).replace('e+', 'e');
}

/** The same without trailing zeros. */
export function formatNumber(value: number, digits = 6): string {
  return formatPadded(value, digits).replace(/(\.\d*?)0*(?=e|$)/, (_, kept: string) =>
    kept === '.' ? '' : kept,
  );
}

/** The most characters that `formatPadded` can give: a sign, a point and an exponent such as e-308. */
export function paddedLength(digits: number): number {
  return digits + 7;
}

/** With enough digits to tell `value` from `other`, so that a stop just short of 1 does not read as 1. */
export function formatApart(value: number, other: number): string {
  let digits = 6;
  while (digits < 17 && value !== other && value.toPrecision(digits) === other.toPrecision(digits)) digits++;
  // 1000000010 reads better than 1.00000001e9.
  const wholeDigits = Math.floor(Math.log10(Math.abs(value))) + 1;
  return formatNumber(value, digits > 6 && wholeDigits <= 17 ? Math.max(digits, wholeDigits) : digits);
}

/** The digits that resolve a hundredth of the way from one value to another. */
export function digitsAcross(low: number, high: number): number {
  const digits = Math.ceil(Math.log10(Math.max(Math.abs(low), Math.abs(high)) / Math.abs(high - low))) + 2;
  return digits > 3 ? Math.min(digits, 17) : 3;
}

export function formatSpan(low: number, high: number): string {
  return [low, high].map((end) => formatNumber(end, digitsAcross(low, high))).join(' … ');
}
