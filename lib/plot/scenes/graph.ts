import type { Check } from '../../analysis/check';
import type { Run } from '../../analysis/run';
import { formatSpan } from '../../format';
import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import { opacity, plot } from '../../theme';
import { curvesThrough, type Lens } from '../curves/lens';
import { errorSheetOf, roughSheetOf, sheetOf, type Sheet } from '../curves/sheet';
import { plotted } from '../curves/track';
import { leavesEarly } from './first-view';
import { graphCursor } from './graph-cursor';
import { framing, type GraphFrame } from './graph-frame';
import { exactCurves, offBand, offMarks, stopLine } from './graph-layers';
import { EXACT_LOOK, ghostLook, runLook, shownTruth, TRUE_LOOK, trustedSheetOf } from './run-looks';
import type { Key, Mark, Scene, Series, Style } from './scene';
import { slopeField, solutionsThrough, type Start } from './slope-field';
import { stillLayer } from './still-layer';
import type { Study } from './study';
import { exitNote, ghostKeys, offWord, runKeys } from './words';

export interface GraphChoices {
  /** Indices of the variables that are left out. */
  hidden: number[];
  log: boolean;
  logX: boolean;
  /** Plot each variable's error instead of its value. */
  errors: boolean;
  /** Null until the user has chosen. */
  truth: boolean | null;
  ownScales: boolean;
  /** These two are for one equation of first order. */
  field: boolean;
  starts: Start[];
}

export const FIRST_GRAPH_CHOICES: GraphChoices = {
  hidden: [],
  log: false,
  logX: false,
  errors: false,
  truth: null,
  ownScales: false,
  field: false,
  starts: [],
};

export interface GraphScene extends Scene {
  keys: Key[];
  /** It can show a slope field, and take more solutions. */
  hasSlopes: boolean;
  /** Each variable's name, with its extremes if it has a scale of its own. */
  labels: string[];
}

const MANY_VARIABLES = 4;
const MOST_EXIT_NOTES = 2;

/** A typed exact solution comes first; without one, the check's errors stand in. */
function errorsOf(run: Run, check: Check | null): Sheet | null {
  const errors = run.exactErrors ?? check?.errors;
  return errors ? errorSheetOf(run, errors) : null;
}

/** Automatic is its own truth, so it has errors only against an exact solution. */
export function hasErrors({ runs }: Study): boolean {
  return runs.some(({ exact, selfCheck, status }) => exact || (!selfCheck && status !== 'cancelled'));
}

function variableLook({ model }: Study, variable: number): Style {
  return { paint: variable, width: model.variables.length < MANY_VARIABLES ? plot.curve : plot.thinCurve };
}

function* seriesOf(
  name: string,
  sheet: Sheet,
  lens: Lens,
  shown: number[],
  look: (variable: number) => Style,
): Job<Series[]> {
  const curves = yield* curvesThrough(lens, sheet);
  return shown.map((i) => ({ id: `${name}-${i}`, curve: curves[i], style: look(i) }));
}

function exitMarks(
  { model, runs: [run] }: Study,
  { exits, lens }: GraphFrame,
  areErrors: boolean,
  t: Translate,
): Mark[] {
  const { x: xs } = run.points;
  const lines = exits
    .slice(0, MOST_EXIT_NOTES)
    .map((exit) => exitNote(model.variables[exit.variable], exit, t, areErrors));
  const arrows = exits.map(({ variable, row, share, isHigh }): Mark => {
    const x = xs[row - 1] * (1 - share) + xs[row] * share;
    return { kind: 'exit', x: plotted(x, lens.logX), isHigh, paint: variable };
  });
  return exits.length > 0 ? [...arrows, { kind: 'homeNote', lines }] : [];
}

/** Each variable, or its error, against x. */
export function* graphScene(study: Study, choices: GraphChoices, t: Translate): Job<GraphScene> {
  const { model, runs, checks } = study;
  const { variables, independent: letter } = model;
  const [[run], [check]] = [runs, checks];
  const { log, logX } = choices;
  const errors = choices.errors && hasErrors(study);
  const shown = variables.flatMap((_, variable) => (choices.hidden.includes(variable) ? [] : variable));
  const sheets = runs.map((each, k) =>
    errors ? errorsOf(each, checks[k]) : study.isDraft ? roughSheetOf(each) : sheetOf(each),
  );
  const truth = errors ? null : shownTruth(check, choices.truth);
  const ghost = errors ? null : study.ghost;
  const off = check?.off;

  const frame = yield* framing(study, {
    ...choices,
    sheets,
    ghost,
    shown,
    truth: off ? truth : null,
    showsExact: !errors,
  });
  const { home, lens, exits, ownRanges } = frame;
  // A run that swings far out of the frame fills it with strokes, which would hide the true solution.
  const isFaint = truth !== null && exits.some((exit) => leavesEarly(run, exit));
  const byRun: Series[][] = [];
  for (const [k, sheet] of sheets.entries()) {
    const look = (i: number): Style => ({
      ...runLook(variableLook(study, i), k, variables.length),
      ...(isFaint && k === 0 && { opacity: opacity.faint }),
    });
    // On a logarithmic x axis, bent steps are cut into rows that were never computed.
    const hasDots = !(logX && sheet?.bends) && !(study.isDraft && runs[k].bends);
    const lines = sheet ? yield* seriesOf('curve', sheet, lens, shown, look) : [];
    byRun.push(lines.map((line, n) => (hasDots ? { ...line, dotsId: `dots-${shown[n]}` } : line)));
  }
  const ghosts = ghost
    ? yield* seriesOf('ghost-curve', sheetOf(ghost), lens, shown, (i) => ghostLook(variableLook(study, i)))
    : [];
  const truths = truth
    ? yield* seriesOf('true-curve', trustedSheetOf(truth), lens, shown, () => TRUE_LOOK)
    : [];
  const hasSlopes = variables.length === 1 && !errors;
  const added = hasSlopes ? yield* solutionsThrough(study, choices.starts, lens) : [];
  const exact = errors ? [] : exactCurves(run, shown, lens);
  const curves = byRun[0].map(({ curve }) => curve);

  // While a slider moves the view is held, so it is not the one that these marks speak of.
  const marks = study.isDraft ? [] : exitMarks(study, frame, errors, t);
  if (run.stopX !== null) marks.unshift({ kind: 'stop', x: plotted(run.stopX, logX), word: t('plot.stop') });

  const notes = shown.length === 0 ? [t('graph.allHidden')] : [];
  if (added.at(-1)?.length === 0) notes.push(t('graph.noSolution'));
  const leavesOutX = logX && Math.min(run.spec.x0, run.points.x[run.stepsTaken]) <= 0;
  if (leavesOutX || curves.some(({ up }) => up.leavesOut)) notes.push(t('graph.notPositive'));

  const yName = variables.length === 1 || shown.length === 1 || ownRanges ? variables[shown[0] ?? 0] : '';
  return {
    axes: {
      home,
      names: { x: letter, y: errors ? t('plot.error') : yName },
      meaning: {
        x: logX ? 'log x' : 'x',
        y: `${log ? 'log ' : ''}${errors ? 'errors' : 'values'}${ownRanges ? ` of ${shown[0]}` : ''}`,
      },
      equalScales: false,
    },
    under: [
      ...(off ? [offBand(off)] : []),
      ...(hasSlopes && choices.field ? [slopeField(run)] : []),
      ...(run.stopX === null ? [] : [stopLine(run.stopX)]),
      ...ghosts.map(({ id, curve, style }) => stillLayer(id, curve, style)),
    ],
    series: [...added.flat(), ...byRun.flat(), ...truths],
    orbits: [],
    over: exact.map(({ layer }) => layer),
    marks: (seen) => [
      ...marks,
      ...(off ? offMarks(off, offWord(check, t), seen) : []),
      ...exact.flatMap((curve) => curve.marks(seen)),
    ],
    description: t('graph.description', { names: shown.map((i) => variables[i]).join(', '), letter }),
    notes,
    keys: [
      ...runKeys(study, t),
      ...(exact.length > 0 ? [{ label: t('plot.exact'), style: EXACT_LOOK }] : []),
      ...(truth ? [{ label: t('plot.true'), style: TRUE_LOOK }] : []),
      ...(ghost ? ghostKeys(study, variableLook(study, shown[0] ?? 0), t) : []),
    ],
    labels: variables.map((name, i) =>
      ownRanges ? `${name}: ${formatSpan(ownRanges[i].low, ownRanges[i].high)}` : name,
    ),
    hasSlopes,
    ...graphCursor(
      study,
      { shown: sheets[0] ? shown : [], curves, lens, errors: errors ? sheets[0] : null },
      t,
    ),
  };
}
