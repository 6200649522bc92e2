import type { System } from '../../codegen/system';
import type { Lookout } from './lookout';
import { rangesAt } from './noise';
import type { Point } from './points';
import type { Phase } from './regime';
import { project } from './switching';
import type { Watch } from './watches';

/**
 * The edges of the domain that the solution rests on. One that reaches an edge with slope 0, as a tank's level does,
 * stays there. If it goes on, further than its errors explain, it ended where it arrived.
 */
export class Rests {
  private readonly rests = new Map<Watch, { row: number; slack: number }>();

  constructor(private readonly tolerance: number) {}

  /** The row at which the solution came to this edge, if it is resting there. */
  arrivalAt(edge: Watch): number | undefined {
    return this.rests.get(edge)?.row;
  }

  /** Moves `point`, which will be row `row`, onto the edge that it has just crossed. */
  settle({ regime, parameters }: Phase, watch: number, point: Point, row: number): void {
    const edge = regime.watches[watch];
    project(point, edge.tree, 0, parameters);
    const doubts = point.y.map((value) => 10 * this.tolerance * Math.abs(value));
    const { lows, highs } = rangesAt(regime.watched as System, parameters, point, doubts);
    this.rests.set(edge, { row, slack: highs[watch] - lows[watch] });
  }

  /** Forgets the edges that the solution has left by x, and tells the lookout how far past the others it may go. */
  brief(lookout: Lookout, { regime }: Phase, step: number, x: number): void {
    if (this.rests.size === 0) return;
    const values = lookout.probe.at(step, x);
    regime.watches.forEach((watch, k) => {
      if (values[k] > (this.rests.get(watch)?.slack ?? Infinity)) this.rests.delete(watch);
      lookout.least[k] = -(this.rests.get(watch)?.slack ?? 0);
    });
  }
}
