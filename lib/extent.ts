/** Low is above high if there are no values. */
export interface Extent {
  low: number;
  high: number;
}

/** Of the values from `first` to `last`, leaving out NaN. */
export function extentBetween(values: ArrayLike<number>, first: number, last: number): Extent {
  let low = Infinity;
  let high = -Infinity;
  for (let row = first; row <= last; row++) {
    const value = values[row];
    if (value < low) low = value;
    if (value > high) high = value;
  }
  return { low, high };
}

export function rangeOf(values: ArrayLike<number>, last = values.length - 1): number {
  const { low, high } = extentBetween(values, 0, last);
  return high - low;
}

export function union(extents: Extent[]): Extent {
  return {
    low: Math.min(...extents.map(({ low }) => low)),
    high: Math.max(...extents.map(({ high }) => high)),
  };
}
