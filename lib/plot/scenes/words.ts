import type { Check } from '../../analysis/check';
import { isInterpolated, quantitiesAt, quantitiesOf } from '../../analysis/reading';
import type { Run } from '../../analysis/run';
import { evaluate } from '../../expression/evaluate';
import { formatNumber } from '../../format';
import type { Translate } from '../../i18n/translate';
import { METHODS } from '../../solver/method-table';
import type { RunSpec } from '../../solver/spec';
import { rowAtOrBefore } from '../../solver/trajectory';
import type { Point } from '../view/viewport';
import type { Exit } from './first-view';
import { ghostLook, runKeyLook } from './run-looks';
import type { Key, Readout, Style } from './scene';
import type { Study } from './study';

const ERROR_DIGITS = 2;
const EXIT_DIGITS = 2;
const MOST_DIGITS = 15;
const RANGE_SAMPLES = 32;
/** A range below this share of its values is rounding noise. */
const NOISE = 1e-12;

/** The digits of Settings, or more if they would not resolve a hundredth of the column's range. */
function formatInColumn(value: number, column: Float64Array | undefined, digits: number): string {
  if (!column) return formatNumber(value, digits);
  const samples = Array.from(
    { length: RANGE_SAMPLES + 1 },
    (_, k) => column[Math.round((k * (column.length - 1)) / RANGE_SAMPLES)],
  );
  const share = (Math.max(...samples) - Math.min(...samples)) / Math.abs(value);
  const needed = share > NOISE ? Math.ceil(-Math.log10(share)) + 2 : 0;
  return formatNumber(value, Math.min(MOST_DIGITS, Math.max(digits, needed)));
}

/** Where a step crosses 0, what is left of a value this far below the step's ends is the interpolant's error. */
const CROSSING = 1e-6;

function crossesZeroAt({ points }: Run, i: number, x: number, value: number): boolean {
  const row = rowAtOrBefore(points.x, x);
  const [from, to] = [points.y[i]?.[row], points.y[i]?.[row + 1]];
  return x !== points.x[row] && from * to < 0 && Math.abs(value) < CROSSING * Math.abs(to - from);
}

/** x and each quantity there, as they are shown. */
export function readingAt(run: Run, x: number, digits: number): { x: string; values: string[] } {
  const { points } = run;
  return {
    x: formatInColumn(x, points.x, digits),
    values: quantitiesAt(run, x).map((value, i) =>
      crossesZeroAt(run, i, x, value) ? '0' : formatInColumn(value, points.y[i], digits) || '—',
    ),
  };
}

/** The exact solution that was typed, or else the true one where the check knows it, with the errors against it. */
function comparisonsAt(
  { runs: [run], checks: [check] }: Study,
  x: number,
  variables: number[],
  digits: number,
  t: Translate,
): string[][] {
  const { exactTrees, spec, points } = run;
  const doubted = check?.truth?.selfCheck.verdict.off;
  const isKnown = !doubted || Math.abs(x - spec.x0) <= Math.abs(doubted.from - spec.x0);
  const others = exactTrees
    ? exactTrees.map((tree) => evaluate(tree, { x, parameters: spec.parameters }))
    : check?.off && isKnown && check.truth?.at(x);
  if (!others || others.every(Number.isNaN)) return [];
  const own = run.at(x);
  const text = (i: number): string =>
    exactTrees
      ? formatInColumn(others[i], points.y[i], digits)
      : formatNumber(others[i], Math.min(digits, 5));
  return [
    [t(exactTrees ? 'plot.exact' : 'plot.true'), ...variables.map(text)],
    [t('plot.error'), ...variables.map((i) => formatNumber(Math.abs(own[i] - others[i]), ERROR_DIGITS))],
  ];
}

/** The given variables and every formula at an x of the first run. */
export function readoutOf(
  study: Study,
  { x, variables, about, digits }: { x: number; variables: number[]; about: Point; digits: number },
  t: Translate,
): Readout {
  const { model, runs } = study;
  const reading = readingAt(runs[0], x, digits);
  const names = quantitiesOf(model);
  const formulas = model.formulas.map((_, k) => model.variables.length + k);
  const values = [...variables, ...formulas].map((i) => ({
    paint: i < model.variables.length ? i : null,
    name: names[i],
    text: reading.values[i],
  }));
  const heading = `${model.independent} = ${reading.x}`;
  const remark = isInterpolated(runs[0], x) ? t('plot.interpolated') : null;
  const comparisons = comparisonsAt(study, x, variables, digits, t);
  const lines = values.map(({ name, text }, k) =>
    [
      `${name} = ${text}`,
      ...comparisons.flatMap((column) => (column[k + 1] ? `${column[0]} ${column[k + 1]}` : [])),
    ].join(', '),
  );
  const spoken = [heading, ...lines, ...(remark ? [remark] : [])].join('; ');
  return { kind: 'readout', about, heading, remark, values, comparisons, spoken };
}

/** What tells a run from those that it is compared with. */
export function runName({ method, h }: RunSpec, t: Translate): string {
  const name = t(`method.${method}`);
  return METHODS[method].control === 'step' ? `${name}, ${t('results.step', { h: formatNumber(h) })}` : name;
}

/** A lone run needs no key. */
export function runKeys(study: Study, t: Translate): Key[] {
  const { runs } = study;
  return runs.length > 1
    ? runs.map(({ spec }, k) => ({ label: runName(spec, t), style: runKeyLook(study, k) }))
    : [];
}

/** Names the ghost by the value that it had. Of several that differ, the first is the one that the others follow. */
export function ghostKeys({ model, runs: [{ spec }], ghost }: Study, look: Style, t: Translate): Key[] {
  if (!ghost) return [];
  const old = ghost.spec;
  const values: [name: string, before: number, now: number][] = [];
  model.constants.forEach(({ name }, k) => values.push([name, old.parameters[k], spec.parameters[k]]));
  model.variables.forEach((name, i) =>
    values.push([`${name}(${formatNumber(old.x0)})`, old.y0[i], spec.y0[i]]),
  );
  if (METHODS[old.method].control === 'step') values.push(['h', old.h, spec.h]);
  const changed = values.find(([, before, now]) => before !== now);
  const value = changed ? ` (${changed[0]} = ${formatNumber(changed[1])})` : '';
  return [{ label: t('plot.before') + value, style: ghostLook(look) }];
}

export function offWord(check: Check | null, t: Translate): string {
  return t(check?.offCause === 'wrong' || check?.offCause === 'ended' ? 'plot.off' : 'plot.doubtful');
}

export function exitNote(name: string, { reaches }: Exit, t: Translate, isError = false): string {
  return t(isError ? 'graph.errorLeavesFrame' : 'graph.leavesFrame', {
    name,
    value: formatNumber(Number(reaches.toPrecision(EXIT_DIGITS))),
  });
}
