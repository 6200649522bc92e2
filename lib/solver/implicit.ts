import type { Kernel } from './fixed-step';
import { compileNewtonLoop, type NewtonLoop } from './newton';
import type { System } from './system';
import type { ImplicitWeights } from './tableaux';
import { resize, startTrajectory, valuesAt, type Trajectory } from './trajectory';

const MAX_TRIES = 60;

function setNextRow(run: Trajectory, values: readonly number[]): void {
  run.y.forEach((column, i) => (column[run.steps + 1] = values[i]));
}

/** Follows the root from the old y as the step grows from 0 to h. Null if that branch never gets there. */
function followRoot(loop: NewtonLoop, run: Trajectory, h: number): number[] | null {
  const x = run.x[run.steps];
  let root = valuesAt(run, run.steps);
  const trial = startTrajectory(x, root, h);
  resize(trial, 2);

  let reached = 0;
  let increment = 1 / 2;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const fraction = Math.min(1, reached + increment);
    trial.steps = 0;
    trial.sizes = [...run.sizes];
    trial.x[1] = fraction === 1 ? run.x[run.steps + 1] : x + fraction * h;
    setNextRow(trial, root);
    if (loop(trial, 1, fraction * h) === 'converged') {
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

export function implicitKernel(system: System, weights: ImplicitWeights): Kernel {
  const loop = compileNewtonLoop(system, weights);
  return (run, to, h) => {
    setNextRow(run, valuesAt(run, run.steps));
    const outcome = loop(run, to, h);
    if (outcome === 'failed') return 'newtonFailed';
    if (outcome === 'suspect') {
      const root = followRoot(loop, run, h);
      if (root) setNextRow(run, root);
      run.steps++;
    }
    return null;
  };
}
