import type { Run } from '../../analysis/run';
import type { Truth } from '../../analysis/truth';
import { slopesOf } from '../../codegen/slopes';
import { remembered, type Job } from '../../job';
import { fieldPath } from '../../phase/field';
import { sample } from '../../phase/samples';
import { DEFAULT_METHOD } from '../../solver/method-table';
import { integrate } from '../../solver/solution';
import { plot } from '../../theme';
import { curvesThrough, type Lens } from '../curves/lens';
import { sheetOf, type Sheet } from '../curves/sheet';
import { toValues, unplotted, valueAt, type Frame, type Point } from '../view/viewport';
import { trustedSheetOf } from './run-looks';
import type { Layer, Series } from './scene';
import type { Study } from './study';

/** A point through which the user asked for another solution, and the two x that it is followed to. */
export interface Start extends Point {
  ends: number[];
}

/** Past this many, the oldest gives way. */
const MOST_STARTS = 24;
const MOST_POINTS = 2000;

/** The starts, with one more at a pixel. Its solution reaches a view's width past each side of the view. */
export function startsWith(starts: Start[], pixel: Point, frame: Frame): Start[] {
  const { view } = frame;
  const { x, y } = toValues(frame, pixel);
  const ends = [-1, 2].map((fraction) => unplotted(view.x, valueAt(view.x, fraction)));
  return [...starts, { x: unplotted(view.x, x), y: unplotted(view.y, y), ends }].slice(-MOST_STARTS);
}

/** y′ = f is the flow x′ = 1, y′ = f. Along a logarithmic axis the speed is that of the logarithm. */
export function slopeField({ model, spec }: Run): Layer {
  const slopeAt = slopesOf(model.rightSides, spec.parameters);
  const value = new Float64Array(1);
  return {
    id: 'field',
    style: { paint: 'field', width: plot.hairline, isSharp: true },
    path(frame) {
      const { x: across, y: up } = frame.view;
      const slopes = (_: number, place: Float64Array, out: Float64Array): void => {
        const x = unplotted(across, place[0]);
        const y = (value[0] = unplotted(up, place[1]));
        slopeAt(x, value, value);
        out[0] = across.log ? 1 / (x * Math.LN10) : 1;
        out[1] = up.log ? value[0] / (y * Math.LN10) : value[0];
      };
      return fieldPath(sample({ slopes }, frame));
    },
  };
}

function* halvesThrough({ runs: [{ model, spec }], isDraft }: Study, { x, y, ends }: Start): Job<Sheet[]> {
  const halves: Sheet[] = [];
  for (const xEnd of ends) {
    const own = { ...spec, method: DEFAULT_METHOD, x0: x, xEnd, y0: [y], maxPoints: MOST_POINTS };
    const half = yield* integrate(model, own, { isDraft });
    halves.push(isDraft ? sheetOf(half) : trustedSheetOf(half as Truth));
  }
  return halves.filter(({ xs }) => xs.length > 1);
}

const known = new WeakMap<Run, WeakMap<Start, Sheet[]>>();

/** For each start, its solution's halves: none if the equation is undefined there. */
export function* solutionsThrough(study: Study, starts: Start[], lens: Lens): Job<Series[][]> {
  const [run] = study.runs;
  const ofRun = known.get(run) ?? new WeakMap<Start, Sheet[]>();
  known.set(run, ofRun);
  const solutions: Series[][] = [];
  for (const start of starts) {
    const halves: Series[] = [];
    for (const sheet of yield* remembered(ofRun, start, halvesThrough(study, start))) {
      const [curve] = yield* curvesThrough(lens, sheet);
      halves.push({ id: 'extra-curve', curve, style: { paint: 'extraOrbit', width: plot.thinCurve } });
    }
    solutions.push(halves);
  }
  return solutions;
}
