import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import type { Run } from '../../analysis/run';
import { plot } from '../../theme';
import { compileExact, exactStrokes } from '../curves/exact-curve';
import { nearestX, rowNearestX } from '../curves/nearest';
import { pathOf } from '../curves/path';
import { createPen } from '../curves/pen';
import { tracking, type TrackKind } from '../curves/run-tracks';
import { pointAt, trackOfX, type Curve } from '../curves/track';
import { toPixels, toValues } from '../view/viewport';
import { exitOf, firstGraphView } from './first-view';
import type { Layer, Mark, Scene, Series, Style } from './scene';
import type { Study } from './study';
import { exitNote, readoutOf } from './words';

export interface GraphChoices extends TrackKind {
  /** Indices of the variables that are left out. */
  hidden: number[];
}

export const FIRST_GRAPH_CHOICES: GraphChoices = { hidden: [], log: false, errors: false };

const MANY_VARIABLES = 4;
const MOST_EXIT_NOTES = 2;

function stopLine(x: number): Layer {
  return {
    id: 'stop-mark',
    style: { paint: 'error', width: plot.hairline, dashes: plot.stopDashes },
    path: (frame) => {
      const { strokes, line } = createPen(frame);
      const pixel = toPixels(frame, { x, y: 0 }).x;
      line(pixel, -plot.overscan, pixel, frame.height + plot.overscan);
      return pathOf(strokes);
    },
  };
}

/** A lone exact curve is in ink. Among several it takes its series' colour, in dots wider than the line. */
function exactCurves(
  { exactTrees, spec: { x0, xEnd, parameters } }: Run,
  shown: number[],
  width: number,
): Layer[] {
  if (!exactTrees) return [];
  return shown.map((variable) => {
    const look: Style =
      shown.length === 1
        ? { paint: 'ink', width: plot.exactDot }
        : { paint: variable, width: width + plot.curve };
    const solution = compileExact(exactTrees[variable], parameters);
    return {
      id: `exact-curve-${variable}`,
      style: { ...look, dashes: plot.exactDashes },
      path: (frame) => pathOf(exactStrokes(solution, [x0, xEnd], frame)),
    };
  });
}

function* curvesOf(run: Run, shown: number[], kind: TrackKind): Job<Curve[]> {
  const tracks = yield* tracking(run, kind);
  return shown.map((variable) => ({ across: trackOfX(run.points.x), up: tracks[variable] }));
}

/** Each variable, or its error, against x. */
export function* graphScene(study: Study, choices: GraphChoices, t: Translate): Job<Scene> {
  const { hidden, log, errors } = choices;
  const { variables, independent: letter } = study.model;
  const [run] = study.runs;
  const { x: xs } = run.points;
  const shown = variables.flatMap((_, variable) => (hidden.includes(variable) ? [] : variable));
  const width = variables.length < MANY_VARIABLES ? plot.curve : plot.thinCurve;

  const series: Series[] = [];
  for (const each of study.runs) {
    const ofRun = yield* curvesOf(each, shown, choices);
    shown.forEach((i, k) =>
      series.push({ id: `curve-${i}`, dotsId: `dots-${i}`, curve: ofRun[k], style: { paint: i, width } }),
    );
  }
  const curves = series.slice(0, shown.length).map(({ curve }) => curve);

  const framed = shown.map((i, k) => ({ track: curves[k].up, exact: errors ? undefined : run.exact?.[i] }));
  const home = firstGraphView(run, framed, log);
  const exits = shown.flatMap((variable, k) => {
    const exit = exitOf(curves[k].up, home.y);
    return exit ? { ...exit, variable } : [];
  });

  const marks = exits.map(({ variable, row, share, isHigh }): Mark => ({
    kind: 'exit',
    x: xs[row - 1] * (1 - share) + xs[row] * share,
    isHigh,
    paint: variable,
  }));
  if (run.stopX !== null) marks.unshift({ kind: 'stop', x: run.stopX, word: t('plot.stop') });

  const notes = exits.slice(0, MOST_EXIT_NOTES).map((exit) => exitNote(variables[exit.variable], exit, t));
  if (shown.length === 0) notes.push(t('graph.allHidden'));
  if (curves.some(({ up }) => up.leavesOut)) notes.push(t('graph.notPositive'));

  return {
    axes: {
      home,
      names: { x: letter, y: errors ? t('plot.error') : variables.length === 1 ? variables[0] : '' },
      meaning: { x: 'x', y: `${log ? 'log ' : ''}${errors ? 'errors' : 'values'}` },
      equalScales: false,
    },
    under: run.stopX === null ? [] : [stopLine(run.stopX)],
    series,
    orbits: [],
    over: errors ? [] : exactCurves(run, shown, width),
    marks: () => marks,
    description: t('graph.description', { names: shown.map((i) => variables[i]).join(', '), letter }),
    notes,
    cursorAt: (x) => {
      const row = rowNearestX(xs, x);
      const points = curves.map((curve) => pointAt(curve, row));
      return [
        { kind: 'rule', x: xs[row] },
        ...points.map((at, k): Mark => ({ kind: 'cursor', at, paint: shown[k] })),
        readoutOf(study, { row, variables: shown, about: points[0] ?? { x: xs[row], y: 0 } }, t),
      ];
    },
    xTapped: (pixel, frame) => nearestX(xs, curves, frame, pixel),
    xDragged: (pixel, frame) => xs[rowNearestX(xs, toValues(frame, pixel).x)],
  };
}
