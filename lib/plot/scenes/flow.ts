import { formatNumber } from '../../format';
import type { Translate } from '../../i18n/translate';
import { formatEigenvalues } from '../../phase/classify';
import { equilibriumAt, equilibriumLines, type Equilibrium } from '../../phase/equilibria';
import { fieldPath } from '../../phase/field';
import { nullcline } from '../../phase/nullclines';
import type { Portrait } from '../../phase/portrait';
import { opacity, plot, size } from '../../theme';
import { pathOf } from '../curves/path';
import type { Frame, Point } from '../view/viewport';
import type { Axes, EquilibriumCard, Layer, Mark } from './scene';

type Names = Axes['names'];

export function fieldLayer({ samples }: Portrait): Layer {
  return {
    id: 'field',
    style: { paint: 'field', width: plot.hairline, isSharp: true },
    path: (frame) => fieldPath(samples(frame)),
  };
}

export function equilibriumLineLayer({ equilibria }: Portrait): Layer {
  return {
    id: 'equilibrium-line',
    style: { paint: 'equilibrium', width: plot.equilibriumLine, opacity: opacity.faint },
    path: (frame) => pathOf(equilibriumLines(equilibria(frame).onLines, frame)),
  };
}

/** Each is in the colour of the variable that stands still on it. */
export function nullclineLayers({ samples }: Portrait, axes: number[]): Layer[] {
  return axes.map((variable, component) => ({
    id: `nullcline-${variable}`,
    style: { paint: variable, width: plot.nullcline },
    path: (frame) => pathOf(nullcline(samples(frame), component)),
  }));
}

function cardOf({ x, y, kind, eigenvalues }: Equilibrium, names: Names, t: Translate): EquilibriumCard {
  const title = t(`kind.${kind}`);
  const figures = [
    `${names.x} = ${formatNumber(x)}, ${names.y} = ${formatNumber(y)}`,
    t('phase.eigenvalues', { values: formatEigenvalues(eigenvalues) }),
  ];
  return {
    kind: 'card',
    about: { x, y },
    shape: kind,
    title,
    figures,
    spoken: [title, ...figures].join('. '),
  };
}

export function equilibriumMarks(portrait: Portrait, frame: Frame, names: Names, t: Translate): Mark[] {
  const { isolated, tooMany } = portrait.equilibria(frame);
  if (tooMany) return [{ kind: 'notice', text: t('phase.tooMany') }];
  return isolated.map((point) => {
    const { about, shape, spoken } = cardOf(point, names, t);
    return { kind: 'equilibrium', at: about, shape, spoken };
  });
}

/** The card of the equilibrium under a finger, if there is one. */
export function cardTapped(
  { samples, equilibria }: Portrait,
  pixel: Point,
  frame: Frame,
  names: Names,
  t: Translate,
): EquilibriumCard | null {
  const point = equilibriumAt(samples(frame), equilibria(frame), pixel, size.target / 2);
  return point && cardOf(point, names, t);
}
