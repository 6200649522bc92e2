import type { Translate } from '../../i18n/translate';
import { remembered, type Job } from '../../job';
import { orbitThrough, type ExtraOrbit } from '../../phase/extra-orbit';
import { flowOf } from '../../phase/flow';
import { portraitOf } from '../../phase/portrait';
import { onSolution } from '../../analysis/reading';
import type { Run } from '../../analysis/run';
import { plot } from '../../theme';
import { nearestX } from '../curves/nearest';
import { tracking } from '../curves/run-tracks';
import { pointAt, type Curve } from '../curves/track';
import { toValues, type Frame, type Point } from '../view/viewport';
import { exitOf, firstPhaseView } from './first-view';
import { cardTapped, equilibriumLineLayer, equilibriumMarks, fieldLayer, nullclineLayers } from './flow';
import { runOrbits } from './run-orbits';
import type { EquilibriumCard, Layer, Mark, Orbit, Scene } from './scene';
import type { Study } from './study';
import { exitNote, readoutOf } from './words';

/** Where the user asked for another orbit, and half the view's extent then, each by variable. */
export interface Seed {
  start: number[];
  radii: number[];
}

export interface PhaseChoices {
  /** The horizontal and the vertical variable. */
  axes: [number, number];
  /** Null until the user has chosen. */
  equalScales: boolean | null;
  field: boolean;
  nullclines: boolean;
  equilibria: boolean;
  seeds: Seed[];
}

export const FIRST_PHASE_CHOICES: PhaseChoices = {
  axes: [0, 1],
  equalScales: null,
  field: true,
  nullclines: false,
  equilibria: true,
  seeds: [],
};

export interface PhaseScene extends Scene {
  /** The equations have a direction field, nullclines and equilibria, and can take more orbits. */
  hasFlow: boolean;
  cardTapped: (pixel: Point, frame: Frame) => EquilibriumCard | null;
}

/** Past this many, the oldest gives way. */
const MOST_SEEDS = 24;

/** The seeds, with one more at a pixel. */
export function seedsWith({ axes, seeds }: PhaseChoices, pixel: Point, frame: Frame): Seed[] {
  const inOrder = (u: number, v: number): number[] => (axes[0] === 0 ? [u, v] : [v, u]);
  const { x, y } = toValues(frame, pixel);
  const seed = { start: inOrder(x, y), radii: inOrder(frame.view.x.radius, frame.view.y.radius) };
  return [...seeds, seed].slice(-MOST_SEEDS);
}

const knownOrbits = new WeakMap<Run, WeakMap<Seed, ExtraOrbit>>();

function* seededOrbits(run: Run, { axes, seeds }: PhaseChoices): Job<Orbit[]> {
  const known = knownOrbits.get(run) ?? new WeakMap<Seed, ExtraOrbit>();
  knownOrbits.set(run, known);
  const orbits: Orbit[] = [];
  for (const seed of seeds) {
    const { halves } = yield* remembered(known, seed, orbitThrough(run, seed.start, seed.radii));
    orbits.push({
      id: 'extra-orbit',
      style: { paint: 'extraOrbit', width: plot.thinCurve },
      pieces: halves.map(({ tracks, direction }) => ({
        across: tracks[axes[0]],
        up: tracks[axes[1]],
        direction,
      })),
    });
  }
  return orbits;
}

function endMarks({ stepsTaken, stopX }: Run, curve: Curve, t: Translate): Mark[] {
  const isStop = stopX !== null;
  return [
    { kind: 'start', at: pointAt(curve, 0), word: t('phase.start'), isStop: false },
    { kind: 'end', at: pointAt(curve, stepsTaken), word: t(isStop ? 'plot.stop' : 'phase.end'), isStop },
  ];
}

/** One variable against another. */
export function* phaseScene(study: Study, choices: PhaseChoices, t: Translate): Job<PhaseScene> {
  const { axes } = choices;
  const { variables } = study.model;
  const [run] = study.runs;
  const { x: xs } = run.points;
  const names = { x: variables[axes[0]], y: variables[axes[1]] };

  const own = yield* runOrbits(study, axes);
  const orbits = [...(yield* seededOrbits(run, choices)), ...own.orbits];
  const tracks = yield* tracking(run);
  const curve = { across: tracks[axes[0]], up: tracks[axes[1]] };
  const { view: home, suitsEqualScales } = firstPhaseView(run, curve.across, curve.up);
  const exits = [exitOf(curve.across, home.x), exitOf(curve.up, home.y)];

  const flow = flowOf(run, axes[0]);
  const portrait = typeof flow === 'string' ? null : portraitOf(flow);
  const withEquilibria = choices.equilibria ? portrait : null;
  const under: Layer[] = [];
  if (portrait && choices.field) under.push(fieldLayer(portrait));
  if (withEquilibria) under.push(equilibriumLineLayer(withEquilibria));
  if (portrait && choices.nullclines) under.push(...nullclineLayers(portrait, axes));

  const xNear = (pixel: Point, frame: Frame): number | null => nearestX(xs, [curve], frame, pixel);
  return {
    axes: {
      home,
      names,
      meaning: { x: axes.join(), y: axes.join() },
      equalScales: choices.equalScales ?? suitsEqualScales,
    },
    under,
    series: [],
    orbits,
    over: own.over,
    marks: (frame) => [
      ...endMarks(run, curve, t),
      ...(withEquilibria ? equilibriumMarks(withEquilibria, frame, names, t) : []),
    ],
    description: t('phase.description', { horizontal: names.x, vertical: names.y }),
    notes: [
      ...exits.flatMap((exit, k) => (exit ? exitNote(variables[axes[k]], exit, t) : [])),
      t(typeof flow === 'string' ? `phase.${flow}` : 'phase.hint', { letter: study.model.independent }),
    ],
    cursorAt: (wanted, digits) => {
      const x = onSolution(run, wanted);
      const y = run.at(x);
      const at = { x: y[axes[0]], y: y[axes[1]] };
      return [
        { kind: 'cursor', at, paint: 'chalk' },
        readoutOf(study, { x, variables: axes, about: at, digits }, t),
      ];
    },
    xTapped: xNear,
    xDragged: xNear,
    hasFlow: portrait !== null,
    cardTapped: (pixel, frame) => withEquilibria && cardTapped(withEquilibria, pixel, frame, names, t),
  };
}
