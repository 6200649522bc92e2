import type { System } from '../../codegen/system';
import { gridOf } from '../grid';
import type { RunSpec } from '../spec';
import type { Stepper } from '../stepping';
import { resize, type StopReason, type Trajectory } from '../trajectory';

/** Equal steps of signed size h, up to row `to`. Row n lies at origin + n·spacing. */
export interface Stretch {
  to: number;
  h: number;
  origin: number;
  spacing: number;
  /** This is the last step, and shorter than the others. */
  isShortened: boolean;
}

/** Source that unpacks the Stretch `stretch` into locals of the same names. */
export const STRETCH_SOURCE =
  'var to = stretch.to, h = stretch.h, origin = stretch.origin, spacing = stretch.spacing;';

/** Takes a stretch's steps, and may stop short. */
export type Kernel = (path: Trajectory, stretch: Stretch) => StopReason | null;

export type KernelMaker = (system: System, spec: RunSpec) => Kernel;

/** Fills the rows after `path.steps`, finite or not. */
export type ExplicitLoop = (path: Trajectory, stretch: Stretch) => void;

/** A value that is not finite stays so, which lets the loop run unchecked and be cut back afterwards. */
export function keepingFinite(loop: ExplicitLoop): Kernel {
  return (path, stretch) => {
    loop(path, stretch);
    let last = stretch.to;
    for (const column of path.y) {
      while (!Number.isFinite(column[last])) last--;
    }
    path.steps = last;
    return last < stretch.to ? 'divergence' : null;
  };
}

export function fixedStepper({ x0, xEnd, h: size }: RunSpec, kernel: Kernel): Stepper {
  const { steps, shortened } = gridOf(x0, xEnd, size);
  const h = xEnd > x0 ? size : -size;
  return {
    lastStep: () => size,
    advance(path, budget) {
      resize(path, steps + 1);
      if (path.steps < steps - 1) {
        const to = Math.min(path.steps + budget, steps - 1);
        return kernel(path, { to, h, origin: x0, spacing: h, isShortened: false });
      }
      const last = {
        to: steps,
        h: xEnd - path.x[steps - 1],
        origin: xEnd,
        spacing: 0,
        isShortened: shortened,
      };
      return kernel(path, last) ?? 'done';
    },
  };
}
