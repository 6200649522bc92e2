import { eigenvaluesOf } from '../eigenvalues';
import type { Switch } from './lock';
import { rangesAt } from './noise';
import { restsOnJump } from './on-switch';
import type { Pass } from './pass';
import { pointAt, valuesOf, type Point } from './points';
import type { Phase } from './regime';

// Where ∂f/∂y is +∞ a problem has many solutions: y′ = 3y^(2/3) from 0 has x³ as well as 0.

const SAMPLES = 32;
/** As shares of a variable, or of its peak if it is 0. Over the smaller, a root or a jump is far steeper; a smooth slope is not. */
const NUDGES = [1e-12, 1e-6];
const STEEPER = 3;
/** A rate below this share of the fastest may be rounding. */
const ROUNDING_SHARE = 1e-2;

/** How fast nudges of this size to the variables at rest grow along the run, on the side where they grow most; 0 if they do not. */
function growthAt(pass: Pass, point: Point, nudge: number): number {
  const { regime, parameters } = pass.phaseAt(point.x);
  const { system } = pass;
  const slopes = valuesOf(system, parameters, point);
  const { lows, highs } = rangesAt(system, parameters, point);
  const resting = system.map((i) => i).filter((i) => lows[i] <= 0 && highs[i] >= 0);
  const rates = [nudge, -nudge].flatMap((share) => {
    const gains = resting.map((j) => {
      const moved = share * (Math.abs(point.y[j]) || pass.floors.peaks[j]);
      const y = point.y.map((value, i) => (i === j ? value + moved : value));
      const nudged = valuesOf(system, parameters, { x: point.x, y });
      return resting.map((i) => (parameters[regime.locked.direction] * (nudged[i] - slopes[i])) / moved || 0);
    });
    const modes = eigenvaluesOf(gains);
    const largest = Math.max(...modes.map(({ real, imaginary }) => Math.hypot(real, imaginary)));
    return modes.flatMap(({ real }) => (real > ROUNDING_SHARE * largest ? real : []));
  });
  return Math.max(0, ...rates);
}

/** Solutions part only at the zero of a root, or on a switch that they do not slide along. */
function mayFork({ path, roots }: Pass, phase: Phase): boolean {
  const { regime, parameters } = phase;
  const isOnIt = ({ mode, canStick, isFloor }: Switch): boolean =>
    canStick && !isFloor && parameters[mode] === 0;
  return (
    regime.slides.length === 0 &&
    (roots.isTouched || regime.switches.some(isOnIt) || restsOnJump(path, phase))
  );
}

/** An x soon after which other solutions leave the one that the pass follows; null if none does. */
export function forkOf(pass: Pass): number | null {
  const { path, lastX } = pass;
  for (let k = 0, from = path.x[0]; k < SAMPLES; k++) {
    const x = path.x[0] + ((k + 1 / 2) / SAMPLES) * (lastX - path.x[0]);
    if (path.steps > 0 && mayFork(pass, pass.phaseAt(x))) {
      const [near, far] = NUDGES.map((nudge) => growthAt(pass, pointAt(path, x), nudge));
      if (far > 0 && near > STEEPER * far) return from;
    }
    from = x;
  }
  return null;
}
