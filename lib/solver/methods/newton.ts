import { absolute, Block, finiteness, literal } from '../../codegen/block';
import type { Compiled, System } from '../../codegen/system';
import { openingSource, type Trajectory } from '../trajectory';
import { eliminationSource } from './elimination';
import { STRETCH_SOURCE, type Stretch } from './fixed-step';
import type { ImplicitWeights } from './tableaux';

// A step solves z = known + hEnd·f(xNext, z), where known = y + hStart·f(x, y).

const MAX_ITERATIONS = 20;
const TOLERANCE = 1e-10;
const DIFFERENCE_STEP = Math.sqrt(Number.EPSILON);

/**
 * Differences are taken at a scale of at least 1, which shrinks for a variable whose values and change are below this.
 * Otherwise δ would dwarf y, and y' = −1e20·y² from 1e-20 would "converge" without moving.
 */
const TINY = 1e-4;

/** A `suspect` root may lie on another branch than the old y. It is left in the row after `path.steps`. */
export type NewtonOutcome = 'converged' | 'suspect' | 'failed';

/** Takes implicit steps; the first starts Newton from the row after `path.steps`. `sizes` is each variable's largest |y| so far. */
export type NewtonLoop = (path: Trajectory, stretch: Stretch, sizes: number[]) => NewtonOutcome;

/** Raises `bound` to |name| if that is larger. */
function raiseTo(bound: string, name: string): string {
  return `if (${name} > ${bound}) ${bound} = ${name}; else if (-${name} > ${bound}) ${bound} = -${name};`;
}

/** Reads x and y0…, and writes known0… A slope without weight is not asked for: it may be undefined at x0. */
function knownPart(system: System, weight: number): string {
  if (weight === 0) return system.each((i) => `var known${i} = y${i};`);
  const slopes = system.assignSlopes(
    (i) => `var f${i}`,
    'x',
    (i) => `y${i}`,
  );
  return slopes + system.each((i) => `var known${i} = y${i} + hStart * f${i};`);
}

/** Reads size, z and r of variable j, and writes its `unit`: the least scale at which it is moved. */
function differenceUnit(j: number): string {
  return `
    var unit${j} = 1;
    if (size${j} < ${TINY}) {
      var reach = size${j};
      ${raiseTo('reach', `z${j}`)} ${raiseTo('reach', `r${j}`)}
      if (reach > 1e-300 && reach < ${TINY}) unit${j} = reach / ${TINY};
    }`;
}

/** Reads z0…, and writes the residual r = known + hEnd·f(z) − z and the matrix m = I − hEnd·∂f/∂z, by forward differences. */
function linearisation(system: System): string {
  const block = new Block();
  const slopesAt = (z: (i: number) => string): string[] => system.slopes(block, { x: () => 'xNext', y: z });
  const slopes = slopesAt((i) => `z${i}`);
  slopes.forEach((slope, i) => block.add(`var r${i} = known${i} + hEnd * ${block.hold(slope)} - z${i};`));
  for (let j = 0; j < system.size; j++) {
    block.add(differenceUnit(j));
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
 * Adds the updates r0… to z0…, and writes each variable's scale0…, `isSettled` if every update is small at its own
 * scale, and `hasStrayed` if the largest is not small even beside the largest variable.
 */
function update(system: System): string {
  const updateOne = (i: number): string => `
    z${i} += r${i};
    var change = ${absolute(`r${i}`)}, scale${i} = size${i};
    ${raiseTo(`scale${i}`, `z${i}`)}
    if (change > largestChange) largestChange = change;
    if (scale${i} > largestScale) largestScale = scale${i};
    if (change > ${TOLERANCE} * scale${i}) isSettled = false;`;
  return `var largestChange = 0, largestScale = 0, isSettled = true;
    ${system.each(updateOne)}
    var hasStrayed = largestChange > ${TOLERANCE} * largestScale;`;
}

/**
 * Newton's iteration on z0…; it writes `hasFailed`, and `isSuspect` if the matrix suggests another branch. A far smaller
 * variable gets the remaining iterations to settle, but cannot fail the step, since it may be nothing but rounding noise.
 */
function iteration(system: System): string {
  return `
    var iterationsLeft = ${MAX_ITERATIONS};
    do {
      ${linearisation(system)}
      var negativeDiagonal = ${system.map((i) => `m${i}_${i} < 0`).join(' || ')};
      ${eliminationSource(system.size)}
      ${update(system)}
      var isBroken = ${finiteness(['orientation', ...system.map((i) => `z${i}`)])} !== 0;
    } while (--iterationsLeft > 0 && !isSettled && !isBroken);
    var hasFailed = isBroken || hasStrayed, isSuspect = orientation < 0 || negativeDiagonal;`;
}

export function compileNewtonLoop(system: System, [start, end]: ImplicitWeights): Compiled<NewtonLoop> {
  return system.compile(
    'path, stretch, sizes',
    `${openingSource(system.size)} ${STRETCH_SOURCE}
    var hStart = h * ${literal(start)}, hEnd = h * ${literal(end)}, x, xNext = xs[n], outcome = 'converged';
    ${system.each((i) => `var z${i} = ys${i}[n + 1], size${i} = sizes[${i}]; ${raiseTo(`size${i}`, `y${i}`)}`)}
    for (; n < to; n++) {
      x = xNext;
      xs[n + 1] = xNext = origin + (n + 1) * spacing;
      ${knownPart(system, start)}
      ${iteration(system)}
      ${system.each((i) => `ys${i}[n + 1] = y${i} = z${i};`)}
      if (hasFailed || isSuspect) {
        outcome = hasFailed ? 'failed' : 'suspect';
        break;
      }
      ${system.each((i) => `size${i} = scale${i};`)}
    }
    path.steps = n;
    ${system.each((i) => `sizes[${i}] = size${i};`)}
    return outcome;`,
  );
}
