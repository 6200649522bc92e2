import type { System } from '../../codegen/system';
import type { Finding, Lookout } from './lookout';
import { rangesAt } from './noise';
import { pointIn, valuesOf, type Crossing, type Path, type Point } from './points';
import { project } from './project';
import type { Phase } from './regime';
import type { Watch } from './watches';

/** As a share of the interval. */
const SLIVER = 1e-12;

function pointsOutwards({ regime, parameters }: Phase, watch: number, point: Point): boolean {
  const y = Float64Array.of(...point.y, ...valuesOf(regime.system, parameters, point));
  const rate = valuesOf(regime.watchedRates, parameters, { x: point.x, y })[watch];
  return !(rate * parameters[regime.locked.direction] >= 0);
}

/**
 * The edges of the domain that the solution rests on. One that reaches an edge with slope 0, as a tank's level does,
 * stays there. If it goes on, further than its errors explain, it ended where it arrived.
 */
export class Rests {
  private readonly rests = new Map<Watch, { row: number; slack: number }>();

  constructor(
    private readonly path: Path,
    private readonly peaks: number[],
    private readonly span: number,
    private readonly tolerance: number,
  ) {}

  /** The row at which the solution came to this edge, if it is resting there. */
  arrivalAt(edge: Watch): number | undefined {
    const { x, y } = this.path;
    const row = this.rests.get(edge)?.row;
    // A start on the edge takes a sliver of a step to cross it.
    const isUnmoved = (column: Float64Array): boolean =>
      Math.abs(column[1] - column[0]) <= 4 * Number.EPSILON * Math.abs(column[0]);
    return row === 1 && Math.abs(x[1] - x[0]) < SLIVER * this.span && y.every(isUnmoved) ? 0 : row;
  }

  /** Moves `point`, which will be row `row`, onto the edge that it has just crossed. */
  settle({ regime, parameters }: Phase, watch: number, point: Crossing, row: number): void {
    const edge = regime.watches[watch];
    // Two tanks may run dry within one digit of x, and the second is then past its edge with no step to measure by.
    const leeway = point.leeway.map((own, i) => own + Number.EPSILON * this.peaks[i]);
    project({ ...point, leeway }, edge.tree, 0, parameters);
    const doubts = point.y.map((value) => 10 * this.tolerance * Math.abs(value));
    const { lows, highs } = rangesAt(regime.watched as System, parameters, point, doubts);
    this.rests.set(edge, { row, slack: highs[watch] - lows[watch] });
  }

  /** The first trouble in the steps from row `from` on, other than a dip. */
  scan(lookout: Lookout, phase: Phase, from: number): Finding | null {
    this.brief(lookout, phase, from, this.path.x[from]);
    let finding = lookout.scan(from, this.path.steps);
    while (finding?.kind === 'crossing' && this.allowsDip(lookout, phase, finding))
      finding = lookout.scan(finding.step, this.path.steps);
    return finding;
  }

  /**
   * A step may dip past the edge that it rests on by its own error, as when a trickle starts to fill an empty tank.
   * If the equations do not point outwards, this makes room for the dip.
   */
  private allowsDip({ probe, least }: Lookout, phase: Phase, { step, x, watch }: Finding): boolean {
    const { path } = this;
    const rest = this.rests.get(phase.regime.watches[watch]);
    if (!rest || probe.at(step, path.x[step])[watch] < -rest.slack) return false;
    const outside = [x, path.x[step + 1]].filter((at) => probe.at(step, at)[watch] < 0);
    const depth = -probe.overRows(step, step + 1).lows[watch];
    if (!(depth > rest.slack) || outside.some((at) => pointsOutwards(phase, watch, pointIn(path, step, at))))
      return false;
    rest.slack = 2 * depth;
    least[watch] = -rest.slack;
    return true;
  }

  /** Forgets the edges that the solution has left by x, and tells the lookout how far past the others it may go. */
  private brief(lookout: Lookout, { regime }: Phase, step: number, x: number): void {
    if (this.rests.size === 0) return;
    const values = lookout.probe.at(step, x);
    regime.watches.forEach((watch, k) => {
      if (watch.kind !== 'edge') return;
      if (values[k] > (this.rests.get(watch)?.slack ?? Infinity)) this.rests.delete(watch);
      lookout.least[k] = -(this.rests.get(watch)?.slack ?? 0);
    });
  }
}
