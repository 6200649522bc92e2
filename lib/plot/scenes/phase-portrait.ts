import { formatNumber } from '../../format';
import type { Translate } from '../../i18n/translate';
import type { Job } from '../../job';
import { overlaps, radiiOf, type Region } from '../../phase/cell';
import type { Cycle } from '../../phase/cycles/cycles';
import type { CheckedOrbit } from '../../phase/orbits/checked-orbit';
import type { Half } from '../../phase/orbits/half';
import type { Portrait } from '../../phase/portrait';
import type { Equilibria } from '../../phase/zeros/equilibria';
import { roundedUp } from '../../problem/prepare';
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
  /** A slider is moving, and orbits are left unchecked. */
  isDraft: boolean;
}

const knownRegions = new WeakMap<Frame, Region[]>();

/** The same object for the same frame, so that the Portrait finds what it knows of it. */
function canvasOf(plane: Plane, frame: Frame): Region {
  const known = knownRegions.get(frame) ?? [];
  knownRegions.set(frame, known);
  return (known[plane[0]] ??= regionOf(plane, frame, plot.overscan));
}

function* cyclesOf({ portrait, choices, start, home }: Setting, fillStarts: number[][]): Job<Cycle[]> {
  const { fill } = choices;
  const fillSeeds = fill
    ? fillStarts.slice(0, SCOUTED_FILL).map((start) => ({ start, radii: radiiOf(fill) }))
    : [];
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

function periodText({ period, periodError }: Cycle): string {
  const shown = formatNumber(period, PERIOD_DIGITS);
  if (2 * periodError <= period / 10 ** PERIOD_DIGITS) return shown;
  return `${shown} ± ${formatNumber(roundedUp(periodError + Math.abs(Number(shown) - period)))}`;
}

/** Gathers one frame's portrait, layer by layer. */
class Drawing implements PlanePortrait {
  equilibria: Equilibria | null = null;
  readonly under: Layer[] = [];
  readonly orbits: Orbit[] = [];
  readonly keys: Key[] = [];
  readonly captions: Caption[] = [];
  private readonly leftOut: string[] = [];
  private readonly halves: Half[] = [];
  private readonly portrait: Portrait;
  private readonly plane: Plane;
  private readonly region: Region;

  constructor(
    private readonly setting: Setting,
    private readonly frame: Frame,
    private readonly t: Translate,
  ) {
    this.portrait = setting.portrait;
    this.plane = setting.choices.axes;
    this.region = canvasOf(this.plane, frame);
  }

  *addEquilibria(): Job<void> {
    this.equilibria = yield* this.portrait.equilibriaIn(this.region);
    if (this.equilibria) this.under.push(equilibriumLineLayer(this.equilibria.lines, this.plane));
    else this.leftOut.push(this.t('phase.equilibria'));
  }

  *addNullclines(): Job<void> {
    (yield* this.portrait.nullclinesIn(this.region)).forEach((nullcline, i) => {
      const name = `${this.setting.variables[i]}' = 0`;
      if (!nullcline) return this.leftOut.push(name);
      this.under.push(...nullclineLayers(nullcline, i, this.plane));
      this.keys.push({ label: name, style: nullclineLook(i) });
    });
  }

  *addOrbits(id: string, checkable: CheckedOrbit[]): Job<void> {
    const pieces = piecesOf(this.plane, yield* this.halvesOf(checkable));
    this.orbits.push({ id, style: ORBIT_LOOK, pieces });
  }

  *addSeparatrices(): Job<void> {
    const { plane, t } = this;
    const home = regionOf(plane, { ...this.frame, view: this.setting.home }, 0);
    const branches = yield* this.portrait.separatricesIn(this.region, home);
    if (!branches) return void this.leftOut.push(t('phase.separatrices'));
    if (branches.length === 0) return this.remark(t('phase.noSaddle'));
    const halves = yield* this.halvesOf(branches);
    for (const { name, direction, look } of BRANCHES) {
      const own = halves.filter((half) => half.direction === direction);
      this.orbits.push({ id: 'separatrix', style: look, pieces: piecesOf(plane, own) });
      this.keys.push({ label: t(`phase.${name}Branch`), style: look });
    }
  }

  *addCycles(cycles: Cycle[]): Job<void> {
    const periods: Key[] = [];
    for (const cycle of cycles) {
      const look = CYCLE_LOOKS[cycle.kind];
      const params = { period: periodText(cycle) };
      // A caption would cover much of a low plot.
      if (this.frame.height < size.lowPlot)
        periods.push({ label: this.t('cycle.period', params), style: look });
      else this.captions.push({ role: 'cycle', look, text: this.t(`cycle.${cycle.kind}`, params) });
      if (!look) continue;
      const half = yield* cycle.lap.drawnIn(this.region);
      const pieces = piecesOf(this.plane, [half]);
      this.halves.push(half);
      this.under.push({ id: 'limit-cycle', style: look, path: (shown) => pathOf(trace(pieces, shown)[0]) });
    }
    this.keys.unshift(...periods);
  }

  tellWhatIsMissing(): void {
    const layers = this.leftOut.join(', ');
    if (layers) this.captions.push({ role: 'notice', look: null, text: this.t('phase.tooMany', { layers }) });
    const view = regionOf(this.plane, this.frame, 0);
    if (this.halves.some(({ lost }) => lost && overlaps(lost, view))) this.remark(this.t('phase.cutShort'));
  }

  private remark(text: string): void {
    this.captions.push({ role: 'remark', look: null, text });
  }

  private *halvesOf(checkable: CheckedOrbit[]): Job<Half[]> {
    const halves: Half[] = [];
    for (const each of checkable)
      halves.push(yield* this.setting.isDraft ? each.draft() : each.drawnIn(this.region));
    this.halves.push(...halves);
    return halves;
  }
}

export function* planePortrait(setting: Setting, frame: Frame, t: Translate): Job<PlanePortrait> {
  const { portrait, choices } = setting;
  const drawing = new Drawing(setting, frame, t);
  if (choices.equilibria) yield* drawing.addEquilibria();
  if (choices.nullclines) yield* drawing.addNullclines();
  const filling = choices.fill && (yield* portrait.fillingOf(choices.fill));
  if (filling) yield* drawing.addOrbits('fill-orbits', filling.halves);
  for (const seed of choices.seeds) yield* drawing.addOrbits('extra-orbit', portrait.orbitThrough(seed));
  if (choices.separatrices) yield* drawing.addSeparatrices();
  yield* drawing.addCycles(yield* cyclesOf(setting, filling?.starts ?? []));
  drawing.tellWhatIsMissing();
  return drawing;
}
