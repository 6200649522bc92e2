import { onSolution } from '../../analysis/reading';
import type { Run } from '../../analysis/run';
import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import { flowOf } from '../../phase/flow';
import { portraitOf } from '../../phase/portrait';
import { plot, size, space } from '../../theme';
import { draggedX, nearestX } from '../curves/nearest';
import { tracking } from '../curves/run-tracks';
import { pointAt } from '../curves/track';
import { toPixels, type Frame, type Point } from '../view/viewport';
import { clearOfButtons, exitOf, firstPhaseView, orbitCell } from './first-view';
import { cardFor, equilibriumMarks, equilibriumTapped, type Marked } from './phase-cards';
import type { PhaseChoices } from './phase-choices';
import { fieldLayer } from './phase-layers';
import { placeOn } from './phase-plane';
import { planePortrait } from './phase-portrait';
import { runOrbits } from './run-orbits';
import type { EquilibriumCard, Key, Layer, Mark, Scene } from './scene';
import type { Study } from './study';
import { exitNote, readoutOf } from './words';

export interface PhaseScene extends Scene {
  keys: Key[];
  /** The equations have a direction field, nullclines and separatrices, and can take more orbits. */
  hasFlow: boolean;
  hasEquilibria: boolean;
  /** The place, by variable, of the equilibrium under a finger, given the one that is chosen. */
  equilibriumTapped: (pixel: Point, frame: Frame, chosen: number[] | null) => number[] | null;
  cardFor: (chosen: number[]) => EquilibriumCard | null;
}

/**
 * The higher of the two is named above and the other below, so that neither covers the other. A name that would hide an
 * equilibrium there changes sides.
 */
function endMarks(
  { stopX }: Run,
  [start, end]: Point[],
  equilibria: Mark[],
  frame: Frame,
  t: Translate,
): Mark[] {
  const taken = equilibria.flatMap((mark) => (mark.kind === 'equilibrium' ? toPixels(frame, mark.at) : []));
  function isAbove(at: Point, isHigher: boolean): boolean {
    const { x, y } = toPixels(frame, at);
    const hides = taken.some((other) => {
      const away = isHigher ? y - other.y : other.y - y;
      return (
        Math.abs(other.x - x) < size.target / 2 && away > space.hair && away < size.target - plot.pointer
      );
    });
    return isHigher !== hides;
  }
  const [isStop, rises] = [stopX !== null, end.y > start.y];
  return [
    { kind: 'start', at: start, word: t('phase.start'), isStop: false, isAbove: isAbove(start, !rises) },
    {
      kind: 'end',
      at: end,
      word: t(isStop ? 'plot.stop' : 'phase.end'),
      isStop,
      isAbove: isAbove(end, rises),
    },
  ];
}

const knownFields = new WeakMap<Run, Layer[]>();

/** One variable against another. The portrait is worked out for `frame`, which is null until the plot has one. */
export function* phaseScene(
  study: Study,
  choices: PhaseChoices,
  t: Translate,
  frame: Frame | null = null,
): Job<PhaseScene> {
  const { axes: plane } = choices;
  const { variables, independent } = study.model;
  const [run] = study.runs;
  const { x: xs } = run.points;
  const names = { x: variables[plane[0]], y: variables[plane[1]] };
  const own = yield* runOrbits(study, plane, t);
  const tracks = yield* tracking(run);
  const curve = { across: tracks[plane[0]], up: tracks[plane[1]] };

  const flow = flowOf(run, plane[0]);
  const hasFlow = typeof flow !== 'string';
  const portrait = flow === 'needsAutonomous' ? null : portraitOf(run);
  const extent = orbitCell(run, tracks);
  const near = portrait && (yield* portrait.equilibriaNear(extent));
  const rests = near?.map(({ at }) => at) ?? [];
  const ends = [pointAt(curve, 0), pointAt(curve, run.stepsTaken)];
  const { view: snug, suitsEqualScales } = firstPhaseView(extent, rests, plane);
  const home = clearOfButtons(snug, [...ends, ...rests.map((at) => placeOn(plane, at))]);
  const exits = [exitOf(curve.across, home.x), exitOf(curve.up, home.y)];

  const fields = knownFields.get(run) ?? [];
  knownFields.set(run, fields);
  const field = hasFlow && choices.field ? [(fields[plane[0]] ??= fieldLayer(flow))] : [];
  const setting = portrait &&
    hasFlow && { portrait, choices, variables, start: run.spec.y0, home, isDraft: study.isDraft };
  const drawn = setting && frame ? yield* planePortrait(setting, frame, t) : null;
  const equilibria = hasFlow
    ? drawn?.equilibria
    : choices.equilibria && near && { isolated: near, lines: [] };
  const marked: Marked | null =
    portrait && equilibria
      ? {
          ...equilibria,
          plane,
          variables,
          onLine: (point, pixel) => portrait.equilibriumOnLine(point, pixel),
        }
      : null;
  const captions = drawn?.captions ?? [];
  if (flow === 'needsTwo' && choices.equilibria && !near)
    captions.push({ role: 'notice', look: null, text: t('phase.notIsolated') });

  return {
    axes: {
      home,
      names,
      meaning: { x: `variable ${plane[0]}`, y: `variable ${plane[1]}` },
      equalScales: choices.equalScales ?? suitsEqualScales,
    },
    under: [...field, ...(drawn?.under ?? [])],
    series: [],
    orbits: [...(drawn?.orbits ?? []), ...own.orbits],
    over: own.over,
    marks: (shown) => {
      const glyphs = marked ? equilibriumMarks(marked, shown, t) : [];
      return [...glyphs, ...endMarks(run, ends, glyphs, shown, t), { kind: 'captions', entries: captions }];
    },
    description: t('phase.description', { horizontal: names.x, vertical: names.y }),
    notes: [
      ...exits.flatMap((exit, k) => (exit ? exitNote(variables[plane[k]], exit, t) : [])),
      t(hasFlow ? 'phase.hint' : `phase.${flow}`, { letter: independent }),
    ],
    cursorAt: (wanted, digits) => {
      const x = onSolution(run, wanted);
      const at = placeOn(plane, run.at(x));
      return [
        { kind: 'cursor', at, paint: 'chalk' },
        readoutOf(study, { x, variables: plane, about: at, digits }, t),
      ];
    },
    xTapped: (pixel, shown) => nearestX(xs, [curve], shown, pixel),
    xDragged: (pixel, shown, from) => draggedX(xs, curve, shown, pixel, from),
    keys: [...(drawn?.keys ?? []), ...own.keys],
    hasFlow,
    hasEquilibria: portrait !== null,
    equilibriumTapped: (pixel, shown, chosen) => marked && equilibriumTapped(marked, shown, pixel, chosen),
    cardFor: (chosen) => marked && frame && cardFor(marked, frame, chosen, t),
  };
}
