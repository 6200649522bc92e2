/**
 * Narrows [inside, outside], where f(inside) ≥ 0 > f(outside), to neighbouring doubles or to `width`.
 * It is the Illinois method, with a halving whenever that makes little progress.
 */
export function narrowed(
  f: (x: number) => number,
  inside: number,
  outside: number,
  width = 0,
): [number, number] {
  let [atInside, atOutside] = [f(inside), f(outside)];
  let lastSide = 0;
  let earlierLength = Infinity;
  for (let round = 0; ; round++) {
    const length = Math.abs(outside - inside);
    const middle = inside + (outside - inside) / 2;
    if (length <= width || middle === inside || middle === outside) return [inside, outside];
    const isSlow = round % 3 === 2 && length > earlierLength / 4;
    if (round % 3 === 2) earlierLength = length;
    // Staying a rounding away from the ends closes the bracket from both sides.
    const margin = Math.max(width / 2, Number.EPSILON * Math.abs(middle)) / length;
    const share = Math.min(1 - margin, Math.max(margin, atInside / (atInside - atOutside)));
    const x = isSlow || !(margin < 0.25 && share >= 0) ? middle : inside + share * (outside - inside);
    const value = f(x);
    if (value < 0) {
      [outside, atOutside] = [x, value];
      if (lastSide < 0) atInside /= 2;
      lastSide = -1;
    } else {
      [inside, atInside] = [x, value];
      if (lastSide > 0) atOutside /= 2;
      lastSide = 1;
    }
  }
}
