import { compiledSlopes, enclosureOf, type Slopes } from '../codegen/slopes';
import { systemOf, type System } from '../codegen/system';
import { number, ONE, plus, ZERO } from '../expression/build';
import { ratesOf } from '../expression/derivative';
import { boxOf, type Box, type Enclosure } from '../expression/interval';
import type { Model } from '../expression/model';
import { share } from '../expression/share';
import { rewrite, type Tree } from '../expression/tree';
import { cellAround, type Cell } from './cell';
import type { Dynamics } from './dynamics';
import { breaksOf, factorsOf, isExponential } from './factors';
import { dotOfSizes } from './rows';

/** Added to exponentials, whose underflow would look like a zero. */
const NEVER_ZERO = number(1e-150);
/** How far from a point a zero may lie and still be at it, in pixels. */
export const HAIR = 1e-12;
/** Over a cell this many times smaller, a continuous function's range is at least halved. */
const SHRINKING = 1e6;

/** Where a surface breaks in a cell: nowhere, along any line, or else only at values of the variable of this index. */
export const UNBROKEN = -2;
const ASLANT = -1;

/** All of a Surface that needs no parameters. The system's trees are the value, its rates, and the breaks' tests. */
interface Shape {
  system: System;
  size: number;
  breaks: { axis: number; isJump: boolean }[];
  /** Those of its rates, as far as they have been needed. */
  rates: Shape[];
}

function shapeOf(typed: Tree, size: number): Shape {
  const guarded = rewrite(share([typed]).trees, (node) =>
    isExponential(node) ? plus(node, NEVER_ZERO) : node,
  );
  const rates = Array.from({ length: size }, (_, j) => ratesOf(guarded, ZERO, (i) => (i === j ? ONE : ZERO)));
  const breaks = breaksOf(guarded[0])
    .map((found) => ({ ...found, variables: systemOf([found.test]).variables }))
    .filter(({ variables }) => variables.length > 0);
  return {
    system: systemOf([...guarded, ...rates.flat(), ...breaks.map(({ test }) => test)]),
    size,
    rates: [],
    breaks: breaks.map(({ variables, isJump }) => ({
      axis: variables.length > 1 ? ASLANT : variables[0],
      isJump,
    })),
  };
}

export function hairsAt(point: readonly number[], pixel: readonly number[]): number[] {
  return point.map((at, i) => Math.max(HAIR * pixel[i], 4 * Number.EPSILON * Math.abs(at)));
}

/** A function of the variables. Entry 0 of what it gives is its value, and entry 1 + j its rate by variable j. */
export class Surface {
  /** As `over` last found them. */
  brokenBy = UNBROKEN;
  mayJump = false;
  readonly canBreak: boolean;
  readonly canJump: boolean;
  private readonly enclosure: Enclosure;
  private slopes?: Slopes;
  private readonly rates: Surface[] = [];
  private readonly box: Box;
  private readonly point: Float64Array;
  private readonly out: Float64Array;

  constructor(
    private readonly shape: Shape,
    private readonly parameters: readonly number[],
  ) {
    this.canBreak = shape.breaks.length > 0;
    this.canJump = shape.breaks.some(({ isJump }) => isJump);
    this.enclosure = enclosureOf(shape.system);
    this.box = boxOf(shape.size + 1);
    this.point = new Float64Array(shape.size);
    this.out = new Float64Array(shape.system.size);
  }

  /** The result holds until the next call, as does that of `over`. */
  at(point: readonly number[]): Float64Array {
    for (let i = 0; i < point.length; i++) this.point[i] = point[i];
    this.slopes ??= compiledSlopes(this.shape.system)(this.parameters);
    this.slopes(0, this.point, this.out);
    return this.out;
  }

  /** Ranges that take in every value on the cell, and their rounding. */
  over({ lows, highs }: Cell): Box {
    const { box } = this;
    const { size, breaks } = this.shape;
    for (let i = 0; i < size; i++) {
      box.lows[i + 1] = lows[i];
      box.highs[i + 1] = highs[i];
    }
    const ranges = this.enclosure.over(box, this.parameters, Number.EPSILON);
    this.brokenBy = UNBROKEN;
    this.mayJump = false;
    for (let k = 0; k < breaks.length; k++) {
      if (!(ranges.lows[1 + size + k] <= 0 && ranges.highs[1 + size + k] >= 0)) continue;
      const { axis, isJump } = breaks[k];
      if (axis > this.brokenBy) this.brokenBy = axis;
      this.mayJump ||= isJump;
    }
    return ranges;
  }

  /** Its rate by a variable, which breaks at its kinks too. */
  rateBy(variable: number): Surface {
    const { rates, system, size } = this.shape;
    rates[variable] ??= shapeOf(system.trees[1 + variable], size);
    return (this.rates[variable] ??= new Surface(rates[variable], this.parameters));
  }

  isWholeOver(cell: Cell): boolean {
    if (this.canBreak) this.over(cell);
    return this.brokenBy === UNBROKEN;
  }

  isSmoothOver(cell: Cell): boolean {
    return this.isWholeOver(cell) && cell.lows.every((_, j) => this.rateBy(j).isWholeOver(cell));
  }

  /** How far rounding may have moved the value at a point. */
  noiseAt(point: number[]): number {
    const { lows, highs } = this.over({ lows: point, highs: point });
    return highs[0] - lows[0];
  }

  /** Also where it has no limit, as u/v has none at 0. */
  jumpsAt(point: readonly number[], hairs: readonly number[]): boolean {
    const spread = (scale: number): number => {
      const radii = hairs.map((hair) => scale * hair);
      const { lows, highs } = this.over(cellAround(point, radii));
      return highs[0] - lows[0];
    };
    if (!this.canBreak) return false;
    const near = spread(1);
    return this.brokenBy !== UNBROKEN && near > spread(SHRINKING) / 2;
  }

  /** Whether it has values within a hair of a point, and no pole there. */
  isDefinedAt(point: readonly number[], hairs: readonly number[]): boolean {
    // 1/(1 + k/u) has a value at u = 0, by way of infinity.
    if (!this.canBreak || this.at(point)[0] === 0) return true;
    const { lows, highs } = this.over(cellAround(point, hairs));
    return this.brokenBy === UNBROKEN ? lows[0] <= highs[0] : highs[0] - lows[0] < Infinity;
  }

  /** Whether a point lies on a jump, and the value that is taken on the jump itself is 0. */
  isZeroOnJump(point: readonly number[], hairs: readonly number[]): boolean {
    this.over(cellAround(point, hairs));
    const tangent = this.at(point);
    const rates = hairs.map((_, j) => (Number.isFinite(tangent[1 + j]) ? tangent[1 + j] : 0));
    return this.mayJump && Math.abs(tangent[0]) <= dotOfSizes(rates, hairs);
  }

  /** Whether it is 0 within a hair of a point, as far as rounding can tell. A jump across 0 is no zero. */
  vanishesAt(point: readonly number[], hairs: readonly number[]): boolean {
    const { lows, highs } = this.over(cellAround(point, hairs));
    return lows[0] <= 0 && highs[0] >= 0 && highs[0] - lows[0] < Infinity && !this.jumpsAt(point, hairs);
  }
}

/** A right side, which is 0 wherever it is defined and a factor is 0. */
export interface Side {
  whole: Surface;
  factors: Surface[];
}

const knownShapes = new WeakMap<Model, { whole: Shape; factors: Shape[] }[]>();

/** The right sides of equations without x. */
export function sidesOf({ model, spec: { parameters } }: Dynamics): Side[] {
  const size = model.rightSides.length;
  // The answer only picks between forms that have the same zeros, so it may stand for other parameters too.
  function canVanish(base: Tree): boolean {
    const everywhere = boxOf(size + 1);
    everywhere.lows.fill(-Infinity);
    everywhere.highs.fill(Infinity);
    const { lows, highs } = enclosureOf(systemOf([base])).over(everywhere, parameters);
    return !(lows[0] > 0 || highs[0] < 0 || isExponential(base));
  }
  const shapes =
    knownShapes.get(model) ??
    model.rightSides.map((tree) => ({
      whole: shapeOf(tree, size),
      factors: factorsOf(tree, canVanish).map((factor) => shapeOf(factor, size)),
    }));
  knownShapes.set(model, shapes);
  return shapes.map(({ whole, factors }) => ({
    whole: new Surface(whole, parameters),
    factors: factors.map((factor) => new Surface(factor, parameters)),
  }));
}
