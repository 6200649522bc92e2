import { formatNumber, formatOnGrid } from '../../format';
import type { Translate } from '../../i18n/translate';
import type { Point } from '../view/viewport';
import type { Exit } from './first-view';
import type { Readout } from './scene';
import type { Study } from './study';

const ERROR_DIGITS = 2;
const EXIT_DIGITS = 2;

/** A row's x, and the given variables' values there with their exact values and errors. */
export function readoutOf(
  { model, runs: [{ points, exact, exactErrors }] }: Study,
  { row, variables, about }: { row: number; variables: number[]; about: Point },
  t: Translate,
): Readout {
  const heading = `${model.independent} = ${formatOnGrid(points.x[row], points.x[row > 0 ? row - 1 : 1])}`;
  const values = variables.map((i) => ({
    paint: i,
    text: `${model.variables[i]} = ${formatNumber(points.y[i][row])}`,
  }));
  const comparisons =
    exact && exactErrors
      ? [
          [t('plot.exact'), ...variables.map((i) => formatNumber(exact[i][row]))],
          [t('plot.error'), ...variables.map((i) => formatNumber(exactErrors[i][row], ERROR_DIGITS))],
        ]
      : [];
  const lines = values.map(({ text }, k) =>
    [text, ...comparisons.map((column) => `${column[0]} ${column[k + 1]}`)].join(', '),
  );
  return { kind: 'readout', about, heading, values, comparisons, spoken: [heading, ...lines].join('; ') };
}

export function exitNote(name: string, { reaches }: Exit, t: Translate): string {
  return t('graph.leavesFrame', { name, value: formatNumber(reaches, EXIT_DIGITS) });
}
