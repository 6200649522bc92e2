import type { Pass } from './pass';
import { pointAt, type Point } from './points';
import { valuesOf } from './switching';

// Where ∂f/∂y is +∞ a problem has many solutions: y′ = 3y^(2/3) from 0 has x³ as well as 0.

const SAMPLES = 32;
/** As shares of a variable, or of its peak if it is 0. Over the smaller, a root or a jump is far steeper; a smooth slope is not. */
const NUDGES = [1e-12, 1e-6];
const STEEPER = 10;

/** How fast nudges of this size to the variables at rest grow along the run, each on the side where it grows most. */
function growthAt(pass: Pass, point: Point, nudge: number): number {
  const { regime, parameters } = pass.phaseAt(point.x);
  const { system } = pass;
  const slopes = valuesOf(system, parameters, point);
  return slopes.reduce((sum, slope, i) => {
    if (slope !== 0) return sum;
    const rates = [nudge, -nudge].map((share) => {
      const moved = share * (Math.abs(point.y[i]) || pass.floors.peaks[i]);
      const y = point.y.map((value, j) => (j === i ? value + moved : value));
      const change = valuesOf(system, parameters, { x: point.x, y })[i] - slope;
      return (parameters[regime.locked.direction] * change) / moved;
    });
    const known = rates.filter(Number.isFinite);
    return known.length > 0 ? sum + Math.max(...known) : sum;
  }, 0);
}

/** An x soon after which other solutions leave the one that the pass follows; null if none does. */
export function forkOf(pass: Pass): number | null {
  const { path, lastX, roots } = pass;
  for (let k = 0, from = path.x[0]; k < SAMPLES; k++) {
    const x = path.x[0] + ((k + 1 / 2) / SAMPLES) * (lastX - path.x[0]);
    const { regime, parameters } = pass.phaseAt(x);
    const isOnSwitch = regime.locked.switches.some(
      ({ mode, canStick, isFloor }) => canStick && !isFloor && parameters[mode] === 0,
    );
    if (path.steps > 0 && (roots.isTouched || isOnSwitch) && regime.slides.length === 0) {
      const [near, far] = NUDGES.map((nudge) => growthAt(pass, pointAt(path, x), nudge));
      if (far > 0 && near > STEEPER * far) return from;
    }
    from = x;
  }
  return null;
}
