import { Block, literal } from '../../codegen/block';
import { perSystem, type System } from '../../codegen/system';
import { stageX, weightedSum } from '../methods/stages';
import type { Trajectory } from '../trajectory';
import { burstSource, type Burst, type BurstEnd, type Control } from './burst';
import { jacobianCall, jacobianSource, type JacobianCall } from './jacobian';
import { RODAS5P } from './rodas5p';
import { factorise, type Factors, type SparseMatrix } from './sparse-solve';

const { gamma, a, c, d, coupling, dense } = RODAS5P;

/** The method's estimate is this much more wary than Dormand–Prince's. */
const STEP_LENIENCE = 4;
/** Errors between the points do not add up, so they may be this much larger, up to this tolerance. A looser pass is only a check. */
const MIDDLE_LENIENCE = 30;
const MIDDLE_TOLERANCE = 2e-6;

/** The dense output's p, q and r as a bend: start = p, end = p + q + r and quartic = −r. */
const BEND_WEIGHTS = [
  dense[0],
  dense[0].map((p, j) => p + dense[1][j] + dense[2][j]),
  dense[2].map((r) => -r),
];

/** Factorises I/(γh) − J. A variable that rests at exactly 0 stays there, however it would grow. */
function stepMatrix(block: Block, system: System, jacobian: SparseMatrix): Factors {
  block.add(`var perH = 1 / h, shift = perH * ${literal(1 / gamma)};`);
  const entry = (i: number, j: number): string | null => {
    const own = jacobian[i][j];
    if (i !== j) return own && `-${own}`;
    return own ? `(y${i} === 0 && f${i} === 0 && ${own} * h > 0 ? shift : shift - ${own})` : 'shift';
  };
  return factorise(
    block,
    system.map((i) => system.map((j) => entry(i, j))),
  );
}

/** Adds the eight stages, and returns each variable's k at every stage and its new value. */
function addStages(
  block: Block,
  system: System,
  { solve }: Factors,
  byX: SparseMatrix[0],
): { k: string[][]; z: string[] } {
  const k = system.map((): string[] => []);
  let values = system.map((i) => `y${i}`);
  const nextValues = (stage: number): string[] =>
    system.map((i) =>
      stage < a.length
        ? `y${i} + (${weightedSum(a[stage], k[i])})`
        : `${block.hold(values[i])} + ${k[i][stage - 1]}`,
    );
  c.forEach((share, stage) => {
    if (stage > 0) values = nextValues(stage);
    if (share === 1) values = values.map((value) => block.hold(value));
    const slopes =
      stage === 0
        ? system.map((i) => `f${i}`)
        : system.slopes(block, { x: () => stageX(share), y: (i) => values[i] });
    const right = system.map((i) => {
      const earlier = stage > 0 ? ` + perH * (${weightedSum(coupling[stage], k[i])})` : '';
      return slopes[i] + earlier + (byX[i] && d[stage] ? ` + ${literal(d[stage])} * h * ${byX[i]}` : '');
    });
    solve(right).forEach((name, i) => k[i].push(name));
  });
  return { k, z: nextValues(c.length).map((value) => block.hold(value)) };
}

/**
 * A stiff solution can be hit at the end of a step of any length, with nonsense between. So the interpolant's defect at
 * the middle, f(u) − u′, is turned into an error by the step's own matrix. It reads rise0…, and writes the bends.
 */
function middleErrors(block: Block, system: System, { solve }: Factors, k: string[][]): string[] {
  block.add(
    system.each((i) =>
      ['start', 'end', 'quartic']
        .map((name, at) => `var ${name}${i} = ${weightedSum(BEND_WEIGHTS[at], k[i])};`)
        .join(' '),
    ),
  );
  const slopes = system.slopes(block, {
    x: () => stageX(1 / 2),
    y: (i) => `y${i} + 0.5 * rise${i} + 0.125 * (start${i} + end${i}) + 0.0625 * quartic${i}`,
  });
  return solve(slopes.map((slope, i) => `${slope} - perH * (rise${i} + 0.25 * (end${i} - start${i}))`));
}

type StiffBurst = (path: Trajectory, control: Control, trials: number, jacobian: JacobianCall) => BurstEnd;

const loopOf = perSystem((system) => {
  const jacobian = jacobianSource(system);
  const block = new Block('r');
  const factors = stepMatrix(block, system, jacobian.entries);
  const byX = jacobian.entries.map((row) => row[system.size]);
  const { k, z } = addStages(block, system, factors, byX);
  const trial = block.source;
  const middle = middleErrors(block, system, factors, k);
  const newSlopes = system.assignSlopes(
    (i) => `f${i}`,
    'x',
    (i) => `y${i}`,
  );
  // A negative determinant means a mode that grows faster than the step can follow, and would be damped instead.
  const determinantSign = factors.inversePivots.map((inverse) => `(${inverse} * h < 0 ? -1 : 1)`).join(' * ');

  return system.compile<StiffBurst>(
    'path, control, trials, jacobian',
    burstSource(system, {
      opening: `var lenience = tolerance > ${MIDDLE_TOLERANCE} ? ${STEP_LENIENCE} : min(${MIDDLE_LENIENCE}, ${MIDDLE_TOLERANCE} / tolerance); ${jacobian.source}`,
      trial,
      z,
      norm: (scaled) => `
        if ((norm = (${system.map((i) => scaled(i, k[i][c.length - 1])).join(' + ')}) / ${STEP_LENIENCE ** 2}) <= 1) {
          ${block.source.slice(trial.length)}
          var middleNorm = (${system.map((i) => scaled(i, middle[i])).join(' + ')}) / (lenience * lenience);
          if (!(middleNorm <= norm)) norm = middleNorm;
          if (${determinantSign} < 0) norm = Infinity;
        }`,
      bends: system.map((i) => [`start${i}`, `end${i}`, `quartic${i}`]),
      advance: newSlopes + jacobian.source,
      closing: '',
      greatestFactor: 6,
    }),
  );
});

export function stiffBurstOf(system: System, parameters: number[]): Burst {
  const loop = loopOf(system)(parameters);
  const jacobian = jacobianCall(system, parameters);
  return (path, control, trials) => loop(path, control, trials, jacobian);
}
