import { accuraciesOf } from '../../analysis/compare';
import type { Translate } from '../../i18n/translate';
import { finish } from '../../job';
import { METHODS } from '../../solver/method-table';
import type { MethodId } from '../../solver/spec';
import { plot } from '../../theme';
import { curvesThrough } from '../curves/lens';
import { pathOf } from '../curves/path';
import { createPen } from '../curves/pen';
import { fitAxis, toPixels, valueAt, type Point } from '../view/viewport';
import type { Key, Layer, Scene, Series } from './scene';
import type { Study } from './study';

const MARGIN = 0.18;
/** The first view reaches this many halvings below the finest h, where the next runs will land. */
const HALVINGS_AHEAD = 1;
const HALVING = Math.log10(2);

/** Each fixed-step method's measured errors by rising h. */
function errorsByMethod({ runs, checks }: Study): Map<MethodId, Point[]> {
  const byMethod = new Map<MethodId, Point[]>();
  accuraciesOf(runs, checks).forEach(({ error, isBound }, k) => {
    const { method, h } = runs[k].spec;
    if (METHODS[method].control !== 'step' || !error || isBound) return;
    byMethod.set(
      method,
      [...(byMethod.get(method) ?? []), { x: h, y: error.value }].sort((a, b) => a.x - b.x),
    );
  });
  return byMethod;
}

/** The line through a point, in logarithms, whose slope is a method's order. */
function guide(through: Point, order: number, paint: number): Layer {
  return {
    id: 'slope-guide',
    style: { paint, width: plot.hairline, dashes: plot.stopDashes },
    path: (frame) => {
      const { strokes, line } = createPen(frame);
      const [from, to] = [-1, 2]
        .map((fraction) => valueAt(frame.view.x, fraction))
        .map((x) => toPixels(frame, { x, y: through.y + order * (x - through.x) }));
      line(from.x, from.y, to.x, to.y);
      return pathOf(strokes);
    },
  };
}

/** The error at x end against h, on logarithmic axes. */
export function convergenceScene(study: Study, t: Translate): Scene & { keys: Key[] } {
  const series: Series[] = [];
  const under: Layer[] = [];
  const keys: Key[] = [];
  const framed: Point[] = [];
  [...errorsByMethod(study)].forEach(([method, points], paint) => {
    const [xs, errors] = [points.map(({ x }) => x), points.map(({ y }) => y)].map((list) =>
      Float64Array.from(list),
    );
    const sheet = { xs, columns: [errors], bends: null, isEven: false, floor: 0 };
    const [curve] = finish(curvesThrough({ log: true, logX: true, stretches: null }, sheet));
    const logs = points.map(({ x, y }) => ({ x: Math.log10(x), y: Math.log10(y) }));
    const { order } = METHODS[method];
    const style = { paint, width: plot.curve };
    series.push({ id: 'convergence', dotsId: 'convergence-dots', curve, style });
    under.push(guide(logs[0], order, paint));
    keys.push({
      label: t('compare.slope', { method: t(`method.${method}`), order }),
      style: under[paint].style,
    });
    framed.push(...logs, {
      x: logs[0].x - HALVINGS_AHEAD * HALVING,
      y: logs[0].y - HALVINGS_AHEAD * HALVING * order,
    });
  });
  const [x, y] = (['x', 'y'] as const)
    .map((axis) => framed.map((point) => point[axis]))
    .map((values) => fitAxis(Math.min(...values), Math.max(...values), MARGIN, true));
  const isChecked = study.checks.every((check, k) => check || study.runs[k].status === 'cancelled');
  return {
    axes: {
      home: { x, y },
      names: { x: 'h', y: t('plot.error') },
      meaning: { x: 'log h', y: 'log end error' },
      equalScales: false,
    },
    under,
    series,
    orbits: [],
    over: [],
    marks: () =>
      series.length === 0 && isChecked
        ? [{ kind: 'captions', entries: [{ role: 'notice', look: null, text: t('compare.nothingToPlot') }] }]
        : [],
    description: t('compare.plot'),
    notes: [],
    keys,
    cursorAt: () => [],
    xTapped: () => null,
    xDragged: () => null,
  };
}
