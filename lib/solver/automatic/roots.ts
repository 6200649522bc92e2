import { perSystem, type System } from '../../codegen/system';
import { pointAtRow, valuesOf, type Path } from './points';
import { freeRegimeOf, systemFrom, type Phase } from './regime';

/** A radicand below this share of its peak is as good as 0. */
const TOUCHING = 1e-4;

const radicandsOf = perSystem((system) => {
  const { edges, cubeRoots } = freeRegimeOf(system).locked;
  const radicands = [...edges.values(), ...cubeRoots.values()];
  return radicands.length > 0 ? systemFrom(radicands) : null;
});

/**
 * Notices whether a pass comes to the zero of a root. The slope has no derivative there, so a step's error can be
 * a hundred times its estimate, and a tighter pass need not be a better one.
 */
export class Roots {
  private readonly radicands: System | null;
  private readonly least: number[] = [];
  private readonly peaks: number[] = [];

  constructor(
    system: System,
    private readonly path: Path,
  ) {
    this.radicands = radicandsOf(system);
  }

  get areAny(): boolean {
    return this.radicands !== null;
  }

  get isTouched(): boolean {
    return this.least.some((least, k) => least <= TOUCHING * this.peaks[k]);
  }

  /** Looks at the last point. It is enough to do so between bursts, which end at such zeros or close by. */
  note({ parameters }: Phase): void {
    if (!this.radicands) return;
    valuesOf(this.radicands, parameters, pointAtRow(this.path, this.path.steps)).forEach((value, k) => {
      if (Number.isNaN(value)) return;
      this.least[k] = Math.min(this.least[k] ?? Infinity, Math.abs(value));
      this.peaks[k] = Math.max(this.peaks[k] ?? 0, Math.abs(value));
    });
  }
}
