import { perSystem } from '../../codegen/system';
import { resize, startTrajectory, valuesAt, type Trajectory } from '../trajectory';
import type { KernelMaker } from './fixed-step';
import { compileNewtonLoop, type NewtonLoop } from './newton';
import type { ImplicitWeights } from './tableaux';

const MAX_TRIES = 60;

function setNextRow(path: Trajectory, values: readonly number[]): void {
  path.y.forEach((column, i) => (column[path.steps + 1] = values[i]));
}

/** Follows the root from the old y as the step grows from 0 to h. Null if that branch never gets there. */
function followRoot(loop: NewtonLoop, path: Trajectory, h: number, sizes: number[]): number[] | null {
  const x = path.x[path.steps];
  let root = valuesAt(path, path.steps);
  const trial = startTrajectory(x, root);
  resize(trial, 2);

  let reached = 0;
  let increment = 1 / 2;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const fraction = Math.min(1, reached + increment);
    const origin = fraction === 1 ? path.x[path.steps + 1] : x + fraction * h;
    trial.steps = 0;
    setNextRow(trial, root);
    const step = { to: 1, h: fraction * h, origin, spacing: 0, isShortened: true };
    if (loop(trial, step, [...sizes]) === 'converged') {
      root = valuesAt(trial, trial.steps);
      if (fraction === 1) return root;
      reached = fraction;
      increment *= 2;
    } else {
      increment /= 2;
    }
  }
  return null;
}

export function implicitKernel(weights: ImplicitWeights): KernelMaker {
  const loopOf = perSystem((system) => compileNewtonLoop(system, weights));
  return (system, { parameters }) => {
    const loop = loopOf(system)(parameters);
    const sizes = system.map(() => 0);
    return (path, stretch) => {
      setNextRow(path, valuesAt(path, path.steps));
      const outcome = loop(path, stretch, sizes);
      if (outcome === 'failed') return 'newtonFailed';
      if (outcome === 'suspect') {
        const root = followRoot(loop, path, stretch.h, sizes);
        if (root) setNextRow(path, root);
        path.steps++;
      }
      return null;
    };
  };
}
