import { formatNumber } from '../../format';
import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import type { Region } from '../../phase/cell';
import type { Cycle } from '../../phase/cycles';
import type { Equilibria } from '../../phase/equilibria';
import type { Portrait, Seed } from '../../phase/portrait';
import { opacity, plot, size } from '../../theme';
import { pathOf } from '../curves/path';
import { trace } from '../curves/trace';
import type { Frame, View } from '../view/viewport';
import type { PhaseChoices } from './phase-choices';
import { equilibriumLineLayer, nullclineLayers, nullclineLook } from './phase-layers';
import { byVariable, piecesOf, regionOf, type Plane } from './phase-plane';
import type { Caption, Key, Layer, Orbit, Style } from './scene';

const PERIOD_DIGITS = 5;
/** Fill's first orbits are spread over the whole view, and so are enough to find its cycles. */
const SCOUTED_FILL = 6;

const ORBIT_LOOK: Style = { paint: 'extraOrbit', width: plot.thinCurve };
/** What attracts is solid and what repels is dashed, as the marks are filled and hollow. */
const BRANCHES = [
  { name: 'stable', direction: -1, look: { paint: 'equilibrium', width: plot.nullcline } },
  {
    name: 'unstable',
    direction: 1,
    look: { paint: 'equilibrium', width: plot.nullcline, dashes: plot.stopDashes },
  },
] as const;
const CYCLE_LOOK: Style = { paint: 'cycle', width: plot.cycle, opacity: opacity.faint };
const CYCLE_LOOKS = {
  stable: CYCLE_LOOK,
  unstable: { ...CYCLE_LOOK, dashes: plot.cycleDashes },
  closed: null,
};

/** What two equations without x add to a frame. */
export interface PlanePortrait {
  equilibria: Equilibria | null;
  under: Layer[];
  orbits: Orbit[];
  keys: Key[];
  captions: Caption[];
}

export interface Setting {
  portrait: Portrait;
  choices: PhaseChoices;
  variables: string[];
  /** Where the run starts, and the first view. */
  start: number[];
  home: View;
}

const knownRegions = new WeakMap<Frame, Region[]>();

/** The same object for the same frame, so that the Portrait finds what it knows of it. */
function canvasOf(plane: Plane, frame: Frame): Region {
  const known = knownRegions.get(frame) ?? [];
  knownRegions.set(frame, known);
  return (known[plane[0]] ??= regionOf(plane, frame, plot.overscan));
}

function* cyclesOf({ portrait, choices, start, home }: Setting, fillSeeds: Seed[]): Job<Cycle[]> {
  const radii = byVariable(choices.axes, { x: home.x.radius, y: home.y.radius });
  const own = yield* portrait.cyclesFrom({ start, radii }, [], false);
  const limits = own.filter(({ kind }) => kind !== 'closed');
  let closed = own.find(({ kind }) => kind === 'closed');
  // Among closed orbits each search is long, and only the newest one's period is told.
  const seeds = closed ? choices.seeds.slice(-1) : [...fillSeeds, ...choices.seeds];
  for (const seed of seeds) {
    const isAdded = choices.seeds.includes(seed);
    for (const cycle of yield* portrait.cyclesFrom(seed, limits, isAdded)) {
      if (cycle.kind !== 'closed') limits.push(cycle);
      else if (isAdded) closed = cycle;
    }
  }
  return closed ? [...limits, closed] : limits;
}

export function* planePortrait(setting: Setting, frame: Frame, t: Translate): Job<PlanePortrait> {
  const { portrait, choices, variables, home } = setting;
  const { axes: plane, seeds, fill } = choices;
  const region = canvasOf(plane, frame);
  const drawn: PlanePortrait = { equilibria: null, under: [], orbits: [], keys: [], captions: [] };
  const { under, orbits, keys, captions } = drawn;
  const leftOut: string[] = [];

  if (choices.equilibria) {
    drawn.equilibria = yield* portrait.equilibriaIn(region);
    if (drawn.equilibria) under.push(equilibriumLineLayer(drawn.equilibria.lines, plane));
    else leftOut.push(t('phase.equilibria'));
  }

  const nullclines = choices.nullclines ? yield* portrait.nullclinesIn(region) : [];
  nullclines.forEach((nullcline, i) => {
    const name = `${variables[i]}' = 0`;
    if (!nullcline) return leftOut.push(name);
    under.push(...nullclineLayers(nullcline, i, plane));
    keys.push({ label: name, style: nullclineLook(i) });
  });

  const filling = fill && (yield* portrait.fillingOf(fill));
  if (filling) orbits.push({ id: 'fill-orbits', style: ORBIT_LOOK, pieces: piecesOf(plane, filling.halves) });
  for (const seed of seeds) {
    const { halves } = yield* portrait.orbitThrough(seed);
    orbits.push({ id: 'extra-orbit', style: ORBIT_LOOK, pieces: piecesOf(plane, halves) });
  }

  if (choices.separatrices) {
    const halves = yield* portrait.separatricesIn(region, regionOf(plane, { ...frame, view: home }, 0));
    if (!halves) leftOut.push(t('phase.separatrices'));
    else if (halves.length === 0) captions.push({ role: 'remark', look: null, text: t('phase.noSaddle') });
    for (const { name, direction, look } of halves?.length ? BRANCHES : []) {
      const own = halves?.filter((half) => half.direction === direction) ?? [];
      orbits.push({ id: 'separatrix', style: look, pieces: piecesOf(plane, own) });
      keys.push({ label: t(`phase.${name}Branch`), style: look });
    }
  }

  const radii = fill?.highs.map((high, i) => (high - fill.lows[i]) / 2) ?? [];
  const fillSeeds = filling?.starts.slice(0, SCOUTED_FILL).map((start) => ({ start, radii })) ?? [];
  const periods: Key[] = [];
  for (const { kind, period, half } of yield* cyclesOf(setting, fillSeeds)) {
    const look = CYCLE_LOOKS[kind];
    const pieces = piecesOf(plane, [half]);
    if (look)
      under.push({ id: 'limit-cycle', style: look, path: (shown) => pathOf(trace(pieces, shown)[0]) });
    const params = { period: formatNumber(period, PERIOD_DIGITS) };
    // A caption would cover much of a low plot.
    if (frame.height < size.lowPlot) periods.push({ label: t('cycle.period', params), style: look });
    else captions.push({ role: 'cycle', look, text: t(`cycle.${kind}`, params) });
  }
  keys.unshift(...periods);
  if (leftOut.length > 0)
    captions.push({ role: 'notice', look: null, text: t('phase.tooMany', { layers: leftOut.join(', ') }) });
  return drawn;
}
