import { remembered, type Job } from '../job';
import type { Solution } from '../solver/solution';
import { cellAround, centreOf, holds, hullOf, radiiOf, type Cell, type Region } from './cell';
import { cycleOn, isSameCycle, type Cycle } from './cycles/cycles';
import type { CheckedOrbit } from './orbits/checked-orbit';
import { courseFrom, orbitThrough } from './orbits/extra-orbit';
import { fillingOf, type Filling } from './orbits/fill';
import { branchesOf } from './orbits/separatrices';
import { sidesOf, type Side } from './surface';
import { classify, type Equilibrium } from './zeros/classify';
import { equilibriaIn, type Equilibria } from './zeros/equilibria';
import { equilibriaNear } from './zeros/nearby';
import { nullclineIn, type Nullcline } from './zeros/nullclines';
import { rootFrom } from './zeros/root';

/** Where an orbit starts, and half the view's extent when it was asked for, each by variable. */
export interface Seed {
  start: number[];
  radii: number[];
}

const MOST_SADDLES = 24;
/** Branches are followed this many times as far as a view needs, so that the next view can use them too. */
const SPARE = 1.5;
const KEY_DIGITS = 9;
/** From the middle of a picture to its edge. */
const PIXELS = 400;

const isSaddle = ({ kind }: Equilibrium): boolean => kind === 'saddle';

/** What is known of a run's equations with its constants. Each part is worked out when first asked for. */
export class Portrait {
  private readonly sides: Side[];
  private near?: Equilibrium[] | null;
  /** Those of the view before. */
  private latest: Equilibrium[] = [];
  private readonly equilibria = new WeakMap<Region, { found: Equilibria | null }>();
  private readonly nullclines = new WeakMap<Region, (Nullcline | null)[]>();
  private readonly fillings = new WeakMap<Region, Filling>();
  private readonly orbits = new WeakMap<Seed, CheckedOrbit[]>();
  private readonly cycles = new Map<string, Cycle[]>();
  private readonly branches = new Map<string, { bounds: Cell; halves: CheckedOrbit[] }>();

  constructor(private readonly run: Solution) {
    this.sides = sidesOf(run);
  }

  /** `extent` is the run's, and so always the same. */
  *equilibriaNear(extent: Cell): Job<Equilibrium[] | null> {
    if (this.near === undefined) this.near = yield* equilibriaNear(extent, this.sides);
    return this.near;
  }

  *equilibriaIn(region: Region): Job<Equilibria | null> {
    const known = this.equilibria.get(region) ?? {
      found: yield* equilibriaIn(region, this.sides, this.latest),
    };
    this.equilibria.set(region, known);
    this.latest = known.found?.isolated ?? [];
    return known.found;
  }

  /** The equilibrium at a point that lies on a line of them. */
  equilibriumOnLine(point: number[], pixel: number[]): Equilibrium | null {
    const wholes = this.sides.map(({ whole }) => whole);
    const root = rootFrom({ factors: wholes, wholes, pixel }, point, true);
    return root && { ...classify(wholes, root, pixel), kind: 'line' };
  }

  *nullclinesIn(region: Region): Job<(Nullcline | null)[]> {
    const [f, g] = this.sides;
    const known = this.nullclines.get(region) ?? [
      yield* nullclineIn(region, f),
      yield* nullclineIn(region, g),
    ];
    this.nullclines.set(region, known);
    return known;
  }

  fillingOf(region: Region): Job<Filling> {
    return remembered(this.fillings, region, fillingOf(this.run, region, this.run.points));
  }

  orbitThrough(seed: Seed): CheckedOrbit[] {
    const halves = this.orbits.get(seed) ?? orbitThrough(this.run, seed.start, seed.radii);
    this.orbits.set(seed, halves);
    return halves;
  }

  /** The branches of the saddles in a region and near the run, whose picture is `home`; null if they are too many. */
  *separatricesIn(region: Region, home: Cell): Job<CheckedOrbit[] | null> {
    const found = yield* this.equilibriaIn(region);
    const outside = (this.near ?? []).filter(({ at }) => !holds(region, at));
    const saddles = [...(found?.isolated ?? []), ...outside].filter(isSaddle);
    if (!found || saddles.length > MOST_SADDLES) return null;
    const needed = hullOf(region, home);
    const radii = radiiOf(needed).map((radius) => SPARE * radius);
    const bounds = { ...cellAround(centreOf(needed), radii), pixel: radii.map((radius) => radius / PIXELS) };
    const all: CheckedOrbit[] = [];
    let ends: Equilibrium[] | undefined;
    for (const saddle of saddles) {
      const key = saddle.at.map((value) => value.toPrecision(KEY_DIGITS)).join();
      let known = this.branches.get(key);
      if (!known || !holds(known.bounds, needed.lows) || !holds(known.bounds, needed.highs)) {
        ends ??= [
          ...saddles,
          ...((yield* equilibriaIn(bounds, this.sides, this.latest))?.isolated.filter(isSaddle) ?? []),
        ];
        known = { bounds, halves: branchesOf(this.run, saddle, bounds, ends) };
      }
      this.branches.set(key, known);
      all.push(...known.halves);
    }
    return all;
  }

  /** The closed orbit through a seed, or the limit cycles on which its orbit settles either way, if not `known`. */
  *cyclesFrom({ start, radii }: Seed, known: Cycle[], takesDetours: boolean): Job<Cycle[]> {
    const key = `${start} ${radii}`;
    const cycles = this.cycles.get(key) ?? [];
    for (const direction of this.cycles.has(key) ? [] : [1, -1]) {
      const course = courseFrom(start, radii, direction);
      const cycle = yield* cycleOn(this.run, takesDetours ? course : { ...course, detour: 0 }, known);
      if (cycle) cycles.push(cycle);
      if (cycle?.kind === 'closed') break;
    }
    this.cycles.set(key, cycles);
    return cycles.filter(
      (cycle, k) => ![...known, ...cycles.slice(0, k)].some((other) => isSameCycle(cycle, other)),
    );
  }
}

const known = new WeakMap<Solution, Portrait>();

export function portraitOf(run: Solution): Portrait {
  const portrait = known.get(run) ?? new Portrait(run);
  known.set(run, portrait);
  return portrait;
}
