import { Block } from '../../codegen/block';
import type { System } from '../../codegen/system';

// The error test only samples a step's stages, so a long step can pass over a narrow pulse. At evenly
// spread marks the step's interpolant u is held against the equations: its defect is h·(u′ − f(x, u)).

const MARKS = 512;
const DEFECT_LIMIT = 100;

const markAt = (index: string): string => `x0 + (${index} + 0.5) * markSpacing`;

/** Reads `spec` and `control`, and writes `marksPassed` and `nextMark`, the first that no accepted step has passed. */
export const PULSE_CHECK_OPENING = `
  var x0 = spec.x0, markSpacing = (xEnd - x0) / ${MARKS}, marksPassed = control.marksPassed;
  var nextMark = ${markAt('marksPassed')};`;

/** Reads theta, mark and the step's y0…, rise0…, bends and scale0…, and writes `defect`, the sum of the scaled squares. */
function defectAtMark(system: System): string {
  const block = new Block('d');
  // With w = θ(1−θ) and the bend's inner factor b, u = y + θ·rise + w·b.
  block.add('var rest = 1 - theta, w = theta * rest, wSlope = rest - theta;');
  block.add(system.each((i) => `var inner${i} = rest * start${i} + theta * end${i} + w * quartic${i};`));
  const slopes = system.slopes(block, {
    x: () => 'mark',
    y: (i) => `y${i} + theta * rise${i} + w * inner${i}`,
  });
  const squares = slopes.map((slope, i) => {
    const uSlope = `rise${i} + wSlope * inner${i} + w * (end${i} - start${i} + wSlope * quartic${i})`;
    const defect = block.hold(`(${uSlope} - h * (atMark${i} = ${slope})) / scale${i}`);
    return `${defect} * ${defect}`;
  });
  return `var ${system.map((i) => `atMark${i}`).join(', ')};
    ${block.source}
    var defect = ${squares.join(' + ')};`;
}

/** Sets `norm` to infinity if the step fails at one of its marks. A mark where the equations are undefined says nothing. */
export function pulseCheck(system: System): string {
  const isDefined = system.map((i) => `0 * atMark${i}`).join(' + ');
  return `
    if ((nextMark - x) / h < 1) {
      for (var index = marksPassed, mark = nextMark, theta; (theta = (mark - x) / h) < 1; mark = ${markAt('++index')}) {
        ${defectAtMark(system)}
        if (defect > ${system.size * DEFECT_LIMIT ** 2} && theta > 0 && ${isDefined} === 0) {
          norm = Infinity;
          break;
        }
      }
      if (norm <= 1) {
        marksPassed = index;
        nextMark = mark;
      }
    }`;
}
