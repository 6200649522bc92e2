import { share, type Shared } from '../expression/share';
import type { Tree } from '../expression/tree';
import { Block } from './block';
import { compile } from './compile';
import { Formulas, type Inputs } from './formulas';

/** Compiled code, waiting for its parameters' values. Giving them compiles nothing. */
export type Compiled<Code> = (parameters: ArrayLike<number>) => Code;

/** Sees every point at which the right sides are evaluated. */
export type Watcher = (x: number, y: number[]) => void;

type Called = (x: number, y: number[]) => number[];

/** In operations. Compiling larger equations once for every stage would stall the screen, so they are called instead. */
const LARGEST_INLINED = 300;
const SYSTEMS_KEPT = 32;
/** In all of them together. Each costs about 600 bytes. */
const STEPS_KEPT = 20_000;

/** Trees as the loop templates use them. */
export class System {
  readonly trees: Tree[];
  readonly size: number;
  readonly usesX: boolean;
  /** The operations in one evaluation. */
  readonly work: number;
  /** The indices of the variables that are used. */
  readonly variables: number[];
  private readonly formulas: Formulas;
  private readonly isInlined: boolean;
  private called?: Compiled<Called>;

  /** With a `watcher`, each evaluation is shown to whatever it holds at the time. */
  constructor(
    readonly shared: Shared,
    private readonly watcher?: { current: Watcher },
  ) {
    this.trees = shared.trees;
    this.size = shared.trees.length;
    this.formulas = new Formulas(shared);
    this.variables = this.formulas.variables.flatMap((_, i) => i);
    this.work = this.formulas.size;
    this.usesX = watcher !== undefined || this.formulas.usesX;
    this.isInlined = watcher === undefined && this.work <= LARGEST_INLINED;
  }

  map<Item>(item: (index: number) => Item): Item[] {
    return this.trees.map((_, index) => item(index));
  }

  /** One statement for each variable. */
  each(statement: (index: number) => string): string {
    return this.map(statement).join('\n');
  }

  /** The names of all that the right sides need to know of `x`, to be kept for another evaluation there. */
  forcingAt(block: Block, x: string): string[] {
    if (!this.usesX) return [];
    return this.isInlined ? this.formulas.forcingAt(block, x) : [block.hold(x)];
  }

  /** The code of each right side; what they need first goes into `block`. */
  slopes(block: Block, inputs: Inputs): string[] {
    if (this.isInlined) return this.formulas.at(block, inputs);
    const x = this.usesX ? (inputs.forcing?.[0] ?? inputs.x()) : 0;
    const variables = this.watcher
      ? this.map(inputs.y)
      : Array.from(this.formulas.variables, (isUsed, i) => (isUsed ? inputs.y(i) : 0));
    const slopes = block.hold(`rightSides(${x}, [${variables.join(', ')}])`);
    return this.map((i) => `${slopes}[${i}]`);
  }

  /** Statements that assign each right side to `target(i)`. */
  assignSlopes(target: (index: number) => string, x: string, y: Inputs['y']): string {
    const block = new Block();
    this.slopes(block, { x: () => x, y }).forEach((slope, i) => block.add(`${target(i)} = ${slope};`));
    return block.source;
  }

  /** Compiles source that was written with `slopes`. */
  compile<Code>(parameters: string, body: string): Compiled<Code> {
    const code = `return function (${parameters}) {\n${body}\n};`;
    if (this.isInlined) return compile('parameters', this.formulas.constants + code);
    const bind = compile<(rightSides: Called) => Code>('rightSides', code);
    const called = (this.called ??= this.compileCalled());
    const { watcher } = this;
    return (values) => {
      const rightSides = called(values);
      return bind(watcher ? (x, y) => (watcher.current(x, y), rightSides(x, y)) : rightSides);
    };
  }

  private compileCalled(): Compiled<Called> {
    const block = new Block();
    const slopes = this.formulas.at(block, { x: () => 'x', y: (i) => `y[${i}]` });
    return compile(
      'parameters',
      `${this.formulas.constants} return function (x, y) { ${block.source} return [${slopes.join(', ')}]; };`,
    );
  }
}

const byTrees = new WeakMap<readonly Tree[], System>();
const byKey = new Map<string, System>();

function forgetOldest(): void {
  let steps = [...byKey.values()].reduce((sum, { shared }) => sum + shared.steps.length, 0);
  for (const [key, { shared }] of byKey) {
    if (byKey.size === 1 || (byKey.size <= SYSTEMS_KEPT && steps <= STEPS_KEPT)) return;
    byKey.delete(key);
    steps -= shared.steps.length;
  }
}

/** The same System for equal trees, so that what was compiled for a recent problem is found again. */
export function systemOf(trees: readonly Tree[]): System {
  let system = byTrees.get(trees);
  if (system) return system;
  const shared = share(trees);
  system = byKey.get(shared.key) ?? new System(shared);
  byKey.delete(shared.key);
  byKey.set(shared.key, system);
  forgetOldest();
  byTrees.set(trees, system);
  return system;
}

/** Makes `make` run once for each System, when it is first asked for. */
export function perSystem<Made>(make: (system: System) => Made): (system: System) => Made {
  const made = new WeakMap<System, Made>();
  return (system) => {
    if (!made.has(system)) made.set(system, make(system));
    return made.get(system) as Made;
  };
}
