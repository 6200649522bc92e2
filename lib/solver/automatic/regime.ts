import { perSystem, System } from '../../codegen/system';
import { call, minus, negative, ONE, over, parameter, times, variable } from '../../expression/build';
import { ratesOf } from '../../expression/derivative';
import { share } from '../../expression/share';
import { foldAll, withChildren, type Tree } from '../../expression/tree';
import { lock, type Locked, type Switch } from './lock';
import { withPlainSigns } from './signs';
import { guardsOf, shapeWatchesOf, type Watch } from './watches';

export const systemFrom = (trees: readonly Tree[]): System => new System(share(trees));

/** The trees with the switch, and its followers, on its other side. Those that do not use it stay the same objects. */
function onOtherSide(trees: readonly Tree[], of: Switch): Tree[] {
  const others = new Map([of, ...of.followers].map(({ mode, otherMode }) => [mode, parameter(otherMode)]));
  const moved = foldAll<{ old: Tree; tree: Tree }>(trees, (old, children) => {
    if (old.kind === 'parameter') return { old, tree: others.get(old.index) ?? old };
    const isSame = children.every((child) => child.old === child.tree);
    return {
      old,
      tree: isSame
        ? old
        : withChildren(
            old,
            children.map(({ tree }) => tree),
          ),
    };
  });
  return moved.map(({ tree }) => tree);
}

/** A switch's followers as they are on its other side, where each has a mode of its own. */
function shadowsOf(of: Switch): Switch[] {
  const tests = onOtherSide(
    of.followers.map(({ test }) => test),
    of,
  );
  return of.followers.map((one, k) => ({
    ...one,
    test: tests[k],
    mode: one.otherMode,
    canStick: false,
    isJump: false,
    followers: [],
  }));
}

/** The smooth equations that hold while the solution slides along `slides`, if any, and what to watch meanwhile. */
export class Regime {
  /** Those of the equations, and then the shadows of each slide. */
  readonly switches: Switch[];
  readonly watches: Watch[];
  /** The watches' trees; null if there are none. */
  readonly watched: System | null;
  private readonly inner = new Map<Switch, Regime>();
  private switchStates?: System;
  private watchRates?: System;

  constructor(
    readonly locked: Locked,
    private readonly shapeWatches: Watch[],
    readonly system: System,
    readonly slides: Switch[] = [],
    private readonly releases: Watch[] = [],
  ) {
    this.switches = [...locked.switches, ...slides.flatMap(shadowsOf)];
    const guards = this.switches.filter((one) => !slides.includes(one)).flatMap(guardsOf);
    this.watches = [...guards, ...releases, ...shapeWatches];
    this.watched = this.watches.length > 0 ? systemFrom(this.watches.map(({ tree }) => tree)) : null;
  }

  /** Each watch's rate of change, where the variables after the system's own are their slopes. */
  get watchedRates(): System {
    const trees = (): Tree[] => this.watches.map(({ tree }) => tree);
    return (this.watchRates ??= systemFrom(
      ratesOf(trees(), ONE, (index) => variable(this.system.size + index)),
    ));
  }

  /** Every switch's test, and then the rate of each along the solution. */
  get tests(): System {
    if (this.switchStates) return this.switchStates;
    const { switches } = this;
    const rates = this.ratesOf(switches.map(({ test, canStick }) => (canStick ? test : ONE)));
    return (this.switchStates = systemFrom([...switches.map(({ test }) => test), ...rates]));
  }

  /** Filippov's solution: the blend of the two sides' slopes that stays on the switch, while both point into it. */
  slidingAlong(of: Switch): Regime {
    const known = this.inner.get(of);
    if (known) return known;
    const [rate] = this.ratesOf([of.test]);
    const own = [rate, ...this.system.trees, ...this.releases.map(({ tree }) => tree)];
    const other = onOtherSide(own, of);
    const [otherRate] = other;
    const blended = own.map((tree, k) =>
      tree === other[k]
        ? tree
        : over(minus(times(otherRate, tree), times(rate, other[k])), minus(otherRate, rate)),
    );

    const towardsOwnSide = times(
      parameter(this.locked.direction),
      call('sign', minus(parameter(of.mode), parameter(of.otherMode))),
    );
    const { size } = this.system;
    const releases: Watch[] = [
      ...this.releases.map((release, k) => ({ ...release, tree: blended[1 + size + k] })),
      { kind: 'release', of, keepsMode: true, tree: negative(times(towardsOwnSide, rate)) },
      { kind: 'release', of, keepsMode: false, tree: times(towardsOwnSide, otherRate) },
    ];
    const system = systemFrom(blended.slice(1, 1 + size));
    const regime = new Regime(this.locked, this.shapeWatches, system, [...this.slides, of], releases);
    this.inner.set(of, regime);
    return regime;
  }

  private ratesOf(trees: Tree[]): Tree[] {
    return ratesOf(trees, ONE, (index) => this.system.trees[index]);
  }
}

/** The regime without sliding. */
export const freeRegimeOf = perSystem((system) => {
  const locked = lock(withPlainSigns(system.trees));
  const isSmooth = locked.switches.length === 0 && locked.edges.size === 0;
  return new Regime(locked, shapeWatchesOf(locked), isSmooth ? system : systemFrom(locked.rightSides));
});

/** The equations in force from a row on. */
export interface Phase {
  row: number;
  regime: Regime;
  parameters: number[];
}
