import { compiledSlopes, enclosureOf, type Slopes } from '../../codegen/slopes';
import type { System } from '../../codegen/system';
import { boxOf, type Box, type Enclosure } from '../../expression/interval';
import { BEND_SIZE, bendReach } from '../bend';
import { valueIn, type Path } from './points';
import type { Regime } from './regime';

/** Evaluates watches along a path, at points and over stretches. Each result is written over by the next of its kind. */
export class Probe {
  /** Evaluations so far, in operations. */
  work = 0;
  private readonly evaluate: Slopes;
  private readonly enclosure: Enclosure;
  private readonly variables: number[];
  private readonly box: Box;
  private readonly y: Float64Array;
  private readonly values: Float64Array;

  constructor(
    private readonly path: Path,
    private readonly regime: Regime,
    private readonly watched: System,
    private readonly parameters: number[],
  ) {
    this.evaluate = compiledSlopes(watched)(parameters);
    this.enclosure = enclosureOf(watched);
    this.variables = watched.variables;
    this.box = boxOf(2 * path.y.length + 1);
    this.y = new Float64Array(path.y.length);
    this.values = new Float64Array(watched.size);
  }

  at(step: number, x: number): Float64Array {
    const { path, variables, y } = this;
    const theta = (x - path.x[step]) / (path.x[step + 1] - path.x[step]);
    for (let k = 0; k < variables.length; k++) {
      const i = variables[k];
      y[i] = theta === 1 ? path.y[i][step + 1] : valueIn(path, i, step, theta);
    }
    this.work += this.watched.work + 20;
    this.evaluate(x, y, this.values);
    return this.values;
  }

  /** The ranges over the steps from row `from` to row `to`. */
  overRows(from: number, to: number): Box {
    const { path, variables, box } = this;
    for (let k = 0; k < variables.length; k++) {
      const column = path.y[variables[k]];
      const bends = path.bends[variables[k]];
      let low = Infinity;
      let high = -Infinity;
      for (let step = from, first = column[from]; step < to; step++) {
        const last = column[step + 1];
        const reach = strayOf(first, last, bendReach(bends, step * BEND_SIZE));
        if ((first < last ? first : last) - reach < low) low = (first < last ? first : last) - reach;
        if ((first < last ? last : first) + reach > high) high = (first < last ? last : first) + reach;
        first = last;
      }
      box.lows[variables[k] + 1] = low;
      box.highs[variables[k] + 1] = high;
    }
    return this.enclose(path.x[from], path.x[to]);
  }

  /** The ranges over part of one step. */
  between(step: number, from: number, to: number): Box {
    const { path, variables, box } = this;
    const h = path.x[step + 1] - path.x[step];
    const start = (from - path.x[step]) / h;
    const end = (to - path.x[step]) / h;
    for (let k = 0; k < variables.length; k++) {
      const i = variables[k];
      const first = valueIn(path, i, step, start);
      const last = valueIn(path, i, step, end);
      const reach = strayOf(first, last, bendReach(path.bends[i], step * BEND_SIZE) * (end - start) ** 2);
      box.lows[i + 1] = (first < last ? first : last) - reach;
      box.highs[i + 1] = (first < last ? last : first) + reach;
    }
    return this.enclose(from, to);
  }

  /**
   * Narrows what `between` has just found by the mean-value theorem. Plain enclosures are too wide where terms
   * cancel, as in x² − 2x + 1, by the length of the stretch; these only by its square.
   */
  narrow(ranges: Box, step: number, from: number, to: number): Box {
    const { path, variables, box } = this;
    const h = path.x[step + 1] - path.x[step];
    const [start, end] = [from, to].map((x) => (x - path.x[step]) / h);
    for (const i of variables) {
      const slope = (valueIn(path, i, step, end) - valueIn(path, i, step, start)) / (to - from);
      const tilt = Math.abs((4 * bendReach(path.bends[i], step * BEND_SIZE) * (end - start)) / h);
      box.lows[path.y.length + i + 1] = slope - tilt;
      box.highs[path.y.length + i + 1] = slope + tilt;
    }
    const { watchedRates } = this.regime;
    const rates = enclosureOf(watchedRates).over(box, this.parameters);
    this.work += 10 * watchedRates.work;
    const first = Array.from(this.at(step, from));
    this.at(step, to).forEach((last, k) => {
      // An infinite rate may be that of a pole, across which the watch jumps.
      if (!(rates.highs[k] - rates.lows[k] < Infinity)) return;
      const slack = Math.max(0, Math.min(-rates.lows[k], rates.highs[k])) * Math.abs(to - from);
      const [low, high] = [Math.min(first[k], last) - slack, Math.max(first[k], last) + slack];
      if (low > ranges.lows[k]) ranges.lows[k] = low;
      if (high < ranges.highs[k]) ranges.highs[k] = high;
    });
    return ranges;
  }

  private enclose(from: number, to: number): Box {
    this.box.lows[0] = from < to ? from : to;
    this.box.highs[0] = from < to ? to : from;
    this.work += 10 * this.watched.work + 50;
    return this.enclosure.over(this.box, this.parameters);
  }
}

/** How far an arc can pass its ends. A bend of reach r tilts it by at most 4r, so a steeper arc stays between them. */
function strayOf(first: number, last: number, reach: number): number {
  return 4 * reach > last - first && 4 * reach > first - last ? reach : 0;
}
