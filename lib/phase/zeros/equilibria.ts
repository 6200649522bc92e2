import type { Job } from '../../job';
import {
  cellAround,
  centreOf,
  halvesOf,
  holds,
  pixelsApart,
  sideOf,
  SPECK,
  THIN,
  type Cell,
  type Region,
} from '../cell';
import { UNBROKEN, type Side, type Surface } from '../surface';
import { classify, type Equilibrium } from './classify';
import { areApart } from './clinging';
import { contracted, type Contraction } from './contract';
import { lineThrough, nearestOn } from './equilibrium-line';
import type { Segment } from './nullclines';
import { rootFrom, roundedWithin, type Equations, type Root } from './root';
import { unsmeared } from './smear';

// Interval arithmetic discards the cells that hold no root, and proves that others hold exactly one. What is left
// when the cells have become tiny is a multiple root, a root on a break, or a line of roots.

export interface Equilibria {
  isolated: Equilibrium[];
  /** Only in the plane. */
  lines: Segment[];
}

const MOST_ISOLATED = 120;
/** In cells for each variable, since the work on a cell grows with their number. */
const MOST_WORK = 12_000;
const WORK_PER_CHUNK = 48;
/** A search by Newton's method, in cells. */
const NEWTON_WORK = 3;
/** Second derivatives take a while to prepare, and few searches that go on for longer than this can do without. */
const PLAIN_WORK = 1000;
/** The longest piece in which a curved line of equilibria is drawn. */
const LINE_PIECE = 24;
/** A cell this small that is still undecided may hold a multiple root. Such a root stands for all twice as near. */
const TINY = 1e-3;
/** Rounding smears a multiple root out, over about this many times its doubt. Past `SMUDGE` it is no point. */
const SMEAR = 8;
const SMUDGE = 4;

const isDegenerate = ({ kind }: Equilibrium): boolean => kind === 'degenerate';

class Search implements Equilibria {
  readonly isolated: Equilibrium[] = [];
  readonly lines: Segment[] = [];
  hasFailed = false;
  work = 0;
  /** Cells around multiple roots. */
  private readonly claimed: Cell[] = [];
  /** The equations that have a true line of roots. */
  private readonly lined = new Set<Equations>();

  constructor(
    private readonly region: Region,
    private readonly known: Equilibrium[],
  ) {}

  /** Returns what is left to search of the cell. */
  visit(equations: Equations, cell: Cell): Cell[] {
    const { pixel } = equations;
    this.work += pixel.length;
    if (this.claimed.some((claim) => holds(claim, cell.lows) && holds(claim, cell.highs))) return [];
    const found = contracted(equations, cell);
    if (!found) return [];
    if (found.hasExactlyOne) {
      if (this.recalls(equations, found.cell)) return [];
      const root = this.rootFrom(equations, centreOf(found.cell));
      if (root && holds(cell, root.at)) return this.add(equations, root);
    }

    const sides = pixel.map((_, j) => sideOf(found.cell, j, pixel));
    const longest = Math.max(...sides);
    const { brokenBy, mayJump } = found;
    if (brokenBy >= 0 && sides[brokenBy] > THIN) return halvesOf(cell, brokenBy);
    // Along a jump nothing is ever discarded.
    if (longest <= THIN || (mayJump && brokenBy >= 0 && longest <= SPECK))
      return this.settle(equations, found);
    if (!found.hasExactlyOne && (this.areApart(equations, found) || this.isOnLine(equations, found, longest)))
      return [];
    if (longest <= TINY) {
      const root = this.rootFrom(equations, centreOf(found.cell));
      if (root) this.add(equations, root);
    }
    const hasShrunk = longest < Math.max(...pixel.map((_, j) => sideOf(cell, j, pixel))) / 2;
    return hasShrunk ? [found.cell] : halvesOf(found.cell, sides.indexOf(longest));
  }

  private rootFrom(equations: Equations, seed: number[]): Root | null {
    this.work += NEWTON_WORK * seed.length;
    return rootFrom(equations, seed);
  }

  /** Whether the cell's one root is known from another view, and is then added. */
  private recalls({ factors, pixel }: Equations, cell: Cell): boolean {
    const point = this.known.find(({ at }) => holds(cell, at));
    if (!point || isDegenerate(point) || !factors.every((factor) => factor.vanishesAt(point.at, point.doubt)))
      return false;
    // On the border of two cells, it may have been found anew in the other.
    if (!this.isolated.some(({ at }) => pixelsApart(at, point.at, pixel) <= THIN)) this.isolated.push(point);
    this.hasFailed ||= this.isolated.length > MOST_ISOLATED;
    return true;
  }

  private areApart(equations: Equations, { cell, brokenBy }: Contraction): boolean {
    if (this.work < PLAIN_WORK || brokenBy !== UNBROKEN || this.lined.has(equations)) return false;
    this.work += cell.lows.length;
    return [equations.factors, equations.wholes].some((surfaces) =>
      areApart(surfaces, cell, equations.pixel),
    );
  }

  /** The last word on a cell that is not divided again. */
  private settle(equations: Equations, { cell, brokenBy }: Contraction): Cell[] {
    const centre = centreOf(cell);
    const round = centre.map((value, j) => roundedWithin(value, cell.highs[j] - cell.lows[j]));
    const root = [round, centre, cell.lows, cell.highs].reduce<Root | null>(
      (known, seed) => known ?? this.rootFrom(equations, seed),
      null,
    );
    if (root) return this.add(equations, root);
    const radii = centre.map((_, j) => cell.highs[j] - cell.lows[j]);
    if (brokenBy === UNBROKEN && equations.wholes.every((whole) => whole.isDefinedAt(centre, radii)))
      this.hasFailed = true;
    return [];
  }

  /** Whether the cell needs no more search, because its roots are a piece of a line or of a multiple root, or undefined. */
  private isOnLine(
    equations: Equations,
    { cell, isLinear, isOneArc }: Contraction,
    longest: number,
  ): boolean {
    let isWhole = true;
    for (const whole of equations.wholes) {
      if (!whole.canBreak) continue;
      const { lows, highs } = whole.over(cell);
      if (!(lows[0] <= highs[0])) return true;
      isWhole &&= whole.brokenBy === UNBROKEN;
    }
    const isSimple = isWhole && (isLinear || (isOneArc && longest <= LINE_PIECE));
    if (!isSimple && longest > SPECK) return false;
    if (longest < TINY) return false;
    this.work += NEWTON_WORK * cell.lows.length;
    const root = rootFrom(equations, centreOf(cell), true);
    const line = root && !root.rates.isRegular && lineThrough(equations, root, cell);
    if (!line) return false;
    if (this.addsMultiple(equations, root)) return true;
    this.lined.add(equations);
    const isArea =
      equations.factors.every((factor) => factor.at(centreOf(cell))[0] === 0) && isLinear && !isOneArc;
    this.hasFailed ||= isArea || cell.lows.length > 2;
    this.lines.push(line);
    return true;
  }

  /** Whether a root is a multiple one, which is then added. */
  private addsMultiple(equations: Equations, root: Root): boolean {
    const multiple = root.rates.isRegular || this.lined.has(equations) ? null : unsmeared(equations, root);
    if (!multiple) return false;
    this.hasFailed ||= multiple.doubt.some((size, j) => size > SMUDGE * equations.pixel[j]);
    this.mark(equations, multiple);
    return true;
  }

  private add(equations: Equations, root: Root): Cell[] {
    if (!this.addsMultiple(equations, root)) this.mark(equations, root);
    return [];
  }

  private mark({ wholes, pixel }: Equations, root: Root): void {
    const { at, doubt } = root;
    const smear = SMEAR * Math.max(...doubt.map((size, j) => size / pixel[j]));
    const apart = (known: Equilibrium): number => pixelsApart(known.at, at, pixel);
    if (!holds(this.region, at)) return;
    const same = this.isolated.find((known) => apart(known) <= Math.min(smear, SMUDGE) + THIN);
    const point = same ?? classify(wholes, root, pixel);
    if (isDegenerate(point)) {
      const radius = Math.min(Math.max(smear, 2 * TINY), SMUDGE);
      const radii = pixel.map((size) => radius * size);
      if (!this.claimed.some((claim) => holds(claim, at)) || radius > 2 * TINY)
        this.claimed.push(cellAround(at, radii));
      const nearest = Math.min(...this.isolated.filter(isDegenerate).map(apart));
      if (nearest <= 1) return;
      this.hasFailed ||= smear > 1 && nearest < 3 * SMUDGE && !same;
    }
    if (!same) this.isolated.push(point);
    this.hasFailed ||= this.isolated.length > MOST_ISOLATED;
  }
}

/** Each way of choosing one factor from every side. */
function* choicesFrom(sides: Side[], chosen: Surface[] = []): Generator<Surface[]> {
  if (chosen.length === sides.length) yield chosen;
  else for (const factor of sides[chosen.length].factors) yield* choicesFrom(sides, [...chosen, factor]);
}

/** All equilibria in a region; null if they are too many, or cannot be told apart. `known` saves work. */
export function* equilibriaIn(
  region: Region,
  sides: Side[],
  known: Equilibrium[] = [],
): Job<Equilibria | null> {
  const { pixel } = region;
  const wholes = sides.map(({ whole }) => whole);
  const search = new Search(region, known);
  let pausedAt = 0;
  for (const factors of choicesFrom(sides)) {
    const equations = { factors, wholes, pixel };
    const cells: Cell[] = [region];
    for (let cell = cells.pop(); cell; cell = cells.pop()) {
      cells.push(...search.visit(equations, cell));
      if (search.hasFailed || search.work > MOST_WORK) return null;
      if (search.work - pausedAt > WORK_PER_CHUNK) yield (pausedAt = search.work) / MOST_WORK;
    }
  }
  const { isolated, lines } = search;
  // The ends and crossings of a line are found as points too.
  const isPartOfLine = ({ at }: Equilibrium): boolean =>
    lines.some((line) => pixelsApart(nearestOn(line, at, pixel), at, pixel) <= SPECK);
  return { isolated: isolated.filter((point) => !(isDegenerate(point) && isPartOfLine(point))), lines };
}
