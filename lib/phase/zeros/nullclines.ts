import type { Job } from '../../job';
import { centreOf, halvesOf, pixelsApart, sideOf, SPECK, THIN, type Cell, type Region } from '../cell';
import { UNBROKEN, type Side, type Surface } from '../surface';
import { hiddenZero, plainZero, type Edge } from './edge-zero';

// Interval arithmetic discards the cells that hold no zero. The rest are halved until the zeros in each provably lie
// along a straight line, or until it is a speck.

export type Segment = [from: number[], to: number[]];

export interface Nullcline {
  segments: Segment[];
  /** Where the right side is 0 all over, as in a dead zone. */
  areas: Cell[];
}

const MOST_CELLS = 16_000;
/** A rate that changes the value by less than this share of its range over the cell may be rounding alone. */
const ROUNDING = 1e-14;
const CELLS_PER_CHUNK = 64;
/** How far the zeros may lie from the line of the tangent plane, at worst. A chord's error is about a quarter of it. */
const STRAIGHT = 0.9;
/** Lines closer than this, on average, run into a wash of colour. */
const LEAST_SPACING = 5;
/** The length of the pieces in which a line that lies on a break is drawn. */
const ALONG_BREAK = 8;

/** What to do with a cell: the axis to cut it along, or one of these. */
const SETTLED = -1;
const BLURRED = -2;

/** The edges as bottom, top, left and right, and the corners at the ends of each. */
const EDGE_ENDS = [
  [0, 1],
  [2, 3],
  [0, 2],
  [1, 3],
];

class Tracer implements Nullcline {
  readonly segments: Segment[] = [];
  readonly areas: Cell[] = [];
  length = 0;
  private corners: number[][] = [];
  private values: number[] = [];

  constructor(
    private readonly whole: Surface,
    private readonly pixel: number[],
  ) {}

  visit(factor: Surface, cell: Cell): number {
    const { whole, pixel } = this;
    const { lows, highs } = factor.over(cell);
    if (!(lows[0] <= 0 && highs[0] >= 0)) return SETTLED;
    const width = sideOf(cell, 0, pixel);
    const height = sideOf(cell, 1, pixel);
    // The rates for a pixel, as middle ± doubt.
    const across = ((lows[1] + highs[1]) / 2) * pixel[0];
    const up = ((lows[2] + highs[2]) / 2) * pixel[1];
    const acrossDoubt = ((highs[1] - lows[1]) / 2) * pixel[0];
    const upDoubt = ((highs[2] - lows[2]) / 2) * pixel[1];

    if (whole.canBreak) {
      const range = whole.over(cell);
      if (!(range.lows[0] <= range.highs[0])) return SETTLED;
      if (whole.brokenBy !== UNBROKEN) return this.visitBroken(factor, cell, width, height);
    }

    const rounding = ROUNDING * (highs[0] - lows[0]) || 0;
    const isLevelAcross =
      lows[1] <= 0 && highs[1] >= 0 && acrossDoubt * width <= rounding && rounding < Infinity;
    const isLevelUp = lows[2] <= 0 && highs[2] >= 0 && upDoubt * height <= rounding && rounding < Infinity;
    if (isLevelAcross && isLevelUp) {
      const centre = centreOf(cell);
      if (Math.abs(factor.at(centre)[0]) <= factor.noiseAt(centre)) this.areas.push(cell);
      return SETTLED;
    }

    const bendAcross = (acrossDoubt * width) / 2;
    const bendUp = (upDoubt * height) / 2;
    const steepAcross = across < 0 ? -across : across;
    const steepUp = up < 0 ? -up : up;
    const middle = factor.at(centreOf(cell))[0];
    const reach = (steepAcross * width + steepUp * height) / 2 + bendAcross + bendUp;
    if (middle > 1.001 * reach || middle < -1.001 * reach) return SETTLED;

    const isStraight = bendAcross + bendUp < STRAIGHT * (steepAcross > steepUp ? steepAcross : steepUp);
    const isSpeck = (isLevelAcross || width <= SPECK) && (isLevelUp || height <= SPECK);
    if (isStraight || isSpeck) {
      if (!this.readCorners(factor, cell)) return BLURRED;
      // Along an edge on which the function may turn, it must stay clear of 0, or a graze would be missed.
      const turnsAcross = acrossDoubt > steepAcross && this.mayGraze(0, (steepAcross + acrossDoubt) * width);
      const turnsUp = upDoubt > steepUp && this.mayGraze(2, (steepUp + upDoubt) * height);
      const isPlain = isStraight && !turnsAcross && !turnsUp;
      if (isPlain || isSpeck) {
        if (this.join(this.zerosOnEdges(factor, cell, isPlain)) || isPlain) return SETTLED;
      }
    }

    const canCutAcross = !isLevelAcross && width > (isSpeck ? THIN : SPECK);
    const canCutUp = !isLevelUp && height > (isSpeck ? THIN : SPECK);
    if (canCutAcross && canCutUp) {
      // Cut what makes the zeros bend. If both sides do, cut across the zeros, so that one half may be discarded.
      if (bendAcross > 4 * bendUp || bendUp > 4 * bendAcross) return bendAcross > bendUp ? 0 : 1;
      const lead = (steepAcross + acrossDoubt) * width - (steepUp + upDoubt) * height;
      return (lead || width - height) > 0 ? 0 : 1;
    }
    if (canCutAcross || canCutUp) return canCutAcross ? 0 : 1;
    if (isLevelAcross || isLevelUp || !(reach < Infinity || lows[0] === 0)) return BLURRED;
    // A lone zero, as u² + v² has.
    this.join([centreOf(cell)]);
    return SETTLED;
  }

  /** A break at one value of a variable is fenced into a thin strip. Any other is followed in specks. */
  private visitBroken(factor: Surface, cell: Cell, width: number, height: number): number {
    const axis = this.whole.brokenBy;
    if (axis < 0) {
      if (width > SPECK || height > SPECK) return width > height ? 0 : 1;
    } else {
      if ((axis === 0 ? width : height) > THIN) return axis;
      if ((axis === 0 ? height : width) > ALONG_BREAK) return 1 - axis;
    }
    this.readCorners(factor, cell);
    this.join(this.zerosOnEdges(factor, cell, false));
    return SETTLED;
  }

  /** False if a corner is 0 by rounding alone, as 1 − tanh(u) is from u = 19 on. */
  private readCorners(factor: Surface, { lows, highs }: Cell): boolean {
    const corners = (this.corners = [lows, [highs[0], lows[1]], [lows[0], highs[1]], highs]);
    let isSharp = true;
    for (let k = 0; k < 4; k++) {
      const tangent = factor.at(corners[k]);
      this.values[k] = tangent[0];
      if (tangent[0] !== 0) continue;
      const rate = Math.abs(tangent[1] * this.pixel[0]) + Math.abs(tangent[2] * this.pixel[1]);
      if (rate > 0 && rate < factor.noiseAt(corners[k])) isSharp = false;
    }
    return isSharp;
  }

  /** Whether either of two opposite edges could hold a zero, if the function changes by at most `change` along each. */
  private mayGraze(first: number, change: number): boolean {
    for (let edge = first; edge < first + 2; edge++) {
      const sum = this.values[EDGE_ENDS[edge][0]] + this.values[EDGE_ENDS[edge][1]];
      if (sum <= change && -sum <= change) return true;
    }
    return false;
  }

  private zerosOnEdges(factor: Surface, { highs }: Cell, isPlain: boolean): number[][] {
    const zeros: number[][] = [];
    for (let k = 0; k < 4; k++) {
      const start = EDGE_ENDS[k][0];
      const atStart = this.values[start];
      const atEnd = this.values[EDGE_ENDS[k][1]];
      if (isPlain && atStart > 0 === atEnd > 0) continue;
      const edge: Edge = { from: this.corners[start], axis: k >> 1, to: highs[k >> 1] };
      const zero = isPlain
        ? plainZero(factor, edge, atStart, atEnd)
        : hiddenZero(factor, this.whole, edge, this.pixel);
      if (zero) zeros.push(zero);
    }
    return zeros;
  }

  /** Joins the zeros in pairs; one that is left over is a dot. Returns whether there were any. */
  private join(zeros: number[][]): boolean {
    for (let k = 0; k < zeros.length; k += 2) {
      const to = zeros[k + 1] ?? zeros[0];
      this.segments.push([zeros[k], to]);
      this.length += pixelsApart(zeros[k], to, this.pixel);
    }
    return zeros.length > 0;
  }
}

/** All zeros of a right side in a region of the plane; null if they are too many or too close to be drawn. */
export function* nullclineIn(region: Region, { whole, factors }: Side): Job<Nullcline | null> {
  const { pixel } = region;
  const longest = (sideOf(region, 0, pixel) * sideOf(region, 1, pixel)) / LEAST_SPACING;
  const tracer = new Tracer(whole, pixel);
  let visits = 0;
  for (const factor of factors) {
    const cells: Cell[] = [region];
    for (let cell = cells.pop(); cell; cell = cells.pop()) {
      const axis = tracer.visit(factor, cell);
      if (axis === BLURRED || ++visits > MOST_CELLS || !(tracer.length <= longest)) return null;
      if (axis !== SETTLED) {
        const halves = halvesOf(cell, axis);
        cells.push(halves[1], halves[0]);
      }
      if (visits % CELLS_PER_CHUNK === 0) yield visits / MOST_CELLS;
    }
  }
  return { segments: tracer.segments, areas: tracer.areas };
}
