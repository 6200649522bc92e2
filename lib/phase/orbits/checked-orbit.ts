import type { Job } from '../../job';
import type { Region } from '../cell';
import { ROUGH, TOLERANCES, type Dynamics } from '../dynamics';
import { Doubted, gapsBetween, magnified } from './doubts';
import { MOST_TIGHT_STEPS } from './follow';
import { firstSteps, halfOf, lostFrom, type Half } from './half';
import type { Trail } from './trail';

/** In pixels. Passes that are this close make the same picture. */
const UNSEEN = 0.25;

/** An orbit from a point on, one way. It is followed at ever tighter tolerances, as far as a picture needs. */
export class CheckedOrbit {
  private level = 0;
  private latest?: Half;
  private checked?: Doubted;
  /** The rough pass, as far as it was compared. It is quicker to draw. */
  private plain?: Half;

  /** `sizes` is how large the picture is for which `pass` follows it. */
  constructor(
    private readonly dynamics: Dynamics,
    private readonly sizes: number[],
    private readonly pass: (tolerance: number) => Job<Trail>,
  ) {}

  /** Unchecked, for a picture that is wanted at once. */
  *draft(): Job<Half> {
    return (this.latest ??= yield* halfOf(yield* this.pass(ROUGH)));
  }

  /** The tighter of two passes that agree in a region. If none do, it ends where the last two part. */
  *drawnIn(region: Region): Job<Half> {
    while (!this.checked?.holdsIn(region) && this.level < TOLERANCES.length - 1) yield* this.tighten(region);
    const checked = this.checked as Doubted;
    if (this.plain && checked.worst.every((doubt, i) => doubt <= UNSEEN * region.pixel[i])) return this.plain;
    yield 1;
    return yield* checked.drawnIn(region);
  }

  private *tighten({ pixel }: Region): Job<void> {
    const { dynamics, sizes } = this;
    const rough = yield* this.draft();
    const level = this.level + 1;
    const tolerance = TOLERANCES[level];
    const whole = yield* halfOf(yield* this.pass(tolerance));
    const { gaps, reached } = yield* gapsBetween(rough, whole, pixel);
    const isSpent = whole.times.length >= MOST_TIGHT_STEPS;
    const fine = { ...whole, lost: isSpent ? lostFrom(rough, reached, [0, 0]) : null };
    const compared = yield* firstSteps(fine, gaps[0].length);
    const own = yield* magnified(dynamics, compared, { tolerance, sizes, atStart: 0 });
    const plain = yield* firstSteps(rough, Math.min(reached + 1, rough.times.length - 1));
    // A job may be dropped at any pause, so these change together.
    this.plain = { ...plain, lost: fine.lost };
    [this.level, this.latest, this.checked] = [level, fine, new Doubted(compared, [gaps, own])];
  }
}
