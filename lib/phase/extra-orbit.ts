import { slopesOf } from '../codegen/slopes';
import type { Job } from '../job';
import { tracking } from '../plot/curves/run-tracks';
import type { IndexedTrack } from '../plot/curves/track';
import { DEFAULT_METHOD } from '../solver/method-table';
import { integrate, type Solution } from '../solver/solution';

/** An orbit through a chosen point: its forward and its backward half, each with a track for every variable. */
export interface ExtraOrbit {
  halves: { direction: number; tracks: IndexedTrack[] }[];
}

const STEPS_EACH_WAY = 600;
/** An orbit runs for as long as the user's own, or for this many crossings of the view at its first speed. */
const CROSSINGS = 12;

/** `radii` is half the view's extent in each variable. */
export function* orbitThrough({ model, spec }: Solution, start: number[], radii: number[]): Job<ExtraOrbit> {
  const speeds = new Float64Array(start.length);
  slopesOf(model.rightSides, spec.parameters)(0, Float64Array.from(start), speeds);
  const crossing = Math.min(...radii.map((radius, i) => Math.abs((2 * radius) / speeds[i])));
  const span = Math.max(
    Math.abs(spec.xEnd - spec.x0),
    crossing * CROSSINGS < Infinity ? crossing * CROSSINGS : 0,
  );

  const halves: ExtraOrbit['halves'] = [];
  for (const direction of [1, -1]) {
    const half = yield* integrate(model, {
      ...spec,
      method: DEFAULT_METHOD,
      x0: 0,
      xEnd: direction * span,
      y0: start,
      maxPoints: STEPS_EACH_WAY,
    });
    halves.push({ direction, tracks: yield* tracking(half) });
  }
  return { halves };
}
