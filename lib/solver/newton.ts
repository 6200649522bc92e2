import { absolute, Block, literal } from '../expression/block';
import { eliminationSource } from './elimination';
import type { System } from './system';
import type { ImplicitWeights } from './tableaux';
import type { Trajectory } from './trajectory';

const MAX_ITERATIONS = 20;
const TOLERANCE = 1e-10;
const DIFFERENCE_STEP = Math.sqrt(Number.EPSILON);

/**
 * Differences are taken at a scale of at least 1, which shrinks for a variable whose values and change are below this.
 * Otherwise δ would dwarf y, and y' = −1e20·y² from 1e-20 would "converge" without moving.
 */
const TINY = 1e-4;

/** A `suspect` root may lie on another branch than the old y. It is left in the row after `run.steps`. */
export type NewtonOutcome = 'converged' | 'suspect' | 'failed';

/** Takes implicit steps up to row `to`. The first one starts Newton from the row after `run.steps`. */
export type NewtonLoop = (run: Trajectory, to: number, h: number) => NewtonOutcome;

function raiseTo(bound: string, name: string): string {
  return `if (${name} > ${bound}) ${bound} = ${name}; else if (-${name} > ${bound}) ${bound} = -${name};`;
}

/** Sets r = known + hEnd·f(z) − z and m = I − hEnd·∂f/∂z, by forward differences. */
function linearisation(system: System): string {
  const block = new Block();
  const slopesAt = (z: (i: number) => string): string[] => system.slopes(block, { x: () => 'xNext', y: z });
  const slopes = slopesAt((i) => `z${i}`);
  slopes.forEach((slope, i) => block.add(`var r${i} = known${i} + hEnd * ${block.hold(slope)} - z${i};`));
  for (let j = 0; j < system.size; j++) {
    block.add(`
      var unit${j} = 1;
      if (size${j} < ${TINY}) {
        var reach = size${j};
        ${raiseTo('reach', `z${j}`)} ${raiseTo('reach', `r${j}`)}
        if (reach > 1e-300 && reach < ${TINY}) unit${j} = reach / ${TINY};
      }`);
    const delta = (): string =>
      block.hold(`${DIFFERENCE_STEP} * (z${j} > unit${j} ? z${j} : -z${j} > unit${j} ? -z${j} : unit${j})`);
    slopesAt((i) => (i === j ? `z${j} + ${delta()}` : `z${i}`)).forEach((moved, i) => {
      // The same code means that this right side does not use the variable.
      const change =
        moved === slopes[i] ? '' : ` - hEnd * ((${moved} - ${block.hold(slopes[i])}) / ${delta()})`;
      block.add(`var m${i}_${j} = ${i === j ? 1 : 0}${change};`);
    });
  }
  return block.source;
}

/**
 * Convergence is judged against the largest variable. A far smaller one gets the remaining iterations to settle at its
 * own scale, but cannot fail the step, since it may be nothing but rounding noise.
 */
export function compileNewtonLoop(system: System, [start, end]: ImplicitWeights): NewtonLoop {
  return system.compileLoop(
    'to, h',
    `var hStart = h * ${literal(start)}, hEnd = h * ${literal(end)}, sizes = run.sizes, outcome = 'converged';
    ${system.each((i) => `var z${i} = ys${i}[n + 1], size${i} = sizes[${i}]; ${raiseTo(`size${i}`, `y${i}`)}`)}
    steps: for (; n < to; n++) {
      ${system.usesX ? 'var x = xs[n], xNext = xs[n + 1];' : ''}
      ${system.assignSlopes(
        (i) => `var f${i}`,
        'x',
        (i) => `y${i}`,
      )}
      ${system.each((i) => `var known${i} = y${i} + hStart * f${i};`)}
      var iteration = 0;
      do {
        ${linearisation(system)}
        var negativeDiagonal = ${system.map((i) => `m${i}_${i} < 0`).join(' || ')};
        ${eliminationSource(system.size)}
        var update = 0, scale = 0, settled = true;
        ${system.each(
          (i) => `
            z${i} += r${i};
            var change = ${absolute(`r${i}`)}, scale${i} = size${i};
            ${raiseTo(`scale${i}`, `z${i}`)}
            if (change > update) update = change;
            if (scale${i} > scale) scale = scale${i};
            if (change > ${TOLERANCE} * scale${i}) settled = false;`,
        )}
        var isLast = ++iteration >= ${MAX_ITERATIONS};
        if ((isLast && update > ${TOLERANCE} * scale) || 0 * orientation * ${system.map((i) => `z${i}`).join(' * ')} !== 0) {
          outcome = 'failed';
          break steps;
        }
      } while (!settled && !isLast);
      ${system.each((i) => `ys${i}[n + 1] = y${i} = z${i};`)}
      if (orientation < 0 || negativeDiagonal) {
        outcome = 'suspect';
        break;
      }
      ${system.each((i) => `size${i} = scale${i};`)}
    }
    run.steps = n;
    ${system.each((i) => `sizes[${i}] = size${i};`)}
    return outcome;`,
  );
}
