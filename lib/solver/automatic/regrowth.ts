import type { Job } from '../../job';
import { rowAtOrBefore } from '../trajectory';
import { jacobianAt } from './jacobian';
import type { Pass } from './pass';
import { pointAt } from './points';

const SAMPLES = 256;
const SAMPLES_PER_CHUNK = 16;

/**
 * A variable that has underflowed stays 0, while its true value may grow back. Its logarithm is followed by its own
 * rate of growth; this is the first x at which one would be back in range, or null.
 */
export function* regrowthOf({ path, phases, floors, lastX }: Pass): Job<number | null> {
  const found: number[] = [];
  for (let i = 0; i < path.y.length; i++) {
    const from = floors.underflows[i];
    const length = (lastX - from) / SAMPLES;
    for (let k = 0, growth = 0; k < SAMPLES && Math.abs(length) > 0; k++) {
      const point = pointAt(path, from + (k + 1 / 2) * length);
      if (point.y[i] !== 0) continue;
      const row = rowAtOrBefore(path.x, point.x, path.steps);
      const { regime, parameters } = phases.findLast((phase) => phase.row <= row) ?? phases[0];
      growth += length * jacobianAt(regime.system, parameters, point)[i][i] || 0;
      if (growth > 1) {
        found.push(from + k * length);
        break;
      }
      if (k % SAMPLES_PER_CHUNK === 0) yield 1;
    }
  }
  return found.sort((a, b) => Math.abs(a - path.x[0]) - Math.abs(b - path.x[0]))[0] ?? null;
}
