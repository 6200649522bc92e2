import type { Job } from '../../job';
import { rawAt } from '../../plot/curves/track';
import type { Cell } from '../cell';
import type { Dynamics } from '../dynamics';
import { STEPS_PER_CHUNK, type Half } from '../orbits/half';
import { sidesOf, UNBROKEN } from '../surface';

// Closed orbits side by side keep the areas between them, so the divergence must come to nothing round each.

/** Gauss's three-point rule, as shares of a step and their weights. */
const GAUSS = [-1, 0, 1].map((k) => ({ theta: (1 + k * Math.sqrt(0.6)) / 2, weight: k ? 5 / 18 : 8 / 18 }));
/** What may be left of the divergence round a lap: of its own size, and of its terms'. */
const BALANCED = 1e-6;
const ROUNDING = 1e-13;

/** Whether areas shrink, or grow, all over a cell. It then holds no closed orbit (Bendixson). */
export function isDampedIn(dynamics: Dynamics, cell: Cell): boolean {
  let [low, high] = [0, 0];
  return (
    sidesOf(dynamics).every(({ whole }, i) => {
      const { lows, highs } = whole.over(cell);
      [low, high] = [low + lows[1 + i], high + highs[1 + i]];
      return whole.brokenBy === UNBROKEN;
    }) &&
    (low > 0 || high < 0)
  );
}

/** Whether they shrink or grow in one lap, however faintly. */
export function* isDampedRound(dynamics: Dynamics, { times, tracks }: Half, period: number): Job<boolean> {
  const [f, g] = sidesOf(dynamics);
  let [sum, allowed] = [0, 0];
  for (let step = 0; step + 1 < times.length; step++) {
    const time = Math.min(times[step + 1], period) - times[step];
    const share = time / (times[step + 1] - times[step]);
    for (const { theta, weight } of GAUSS) {
      const point = [rawAt(tracks[0], step, share * theta), rawAt(tracks[1], step, share * theta)];
      const byU = f.whole.at(point)[1];
      const divergence = byU + g.whole.at(point)[2];
      sum += weight * time * divergence;
      allowed += weight * time * (BALANCED * Math.abs(divergence) + ROUNDING * Math.abs(byU));
    }
    if (step % STEPS_PER_CHUNK === 0) yield step / times.length;
  }
  return Math.abs(sum) > allowed;
}
