import { Block, type Inputs } from '../expression/block';
import { compile } from '../expression/compile';
import { sizeOf, usesX, type Tree } from '../expression/tree';

/** Writes the right sides at (x, y) into `out`. */
export type Slopes = (x: number, y: Float64Array, out: Float64Array) => void;

/** Sees every point at which the right sides are evaluated. */
export type Watcher = (x: number, y: number[]) => void;

/** In tree nodes. Compiling larger equations once for every stage would stall the screen, so they are called instead. */
const LARGEST_INLINED = 600;

/** The equations, as the loop templates use them. */
export class System {
  readonly size: number;
  readonly usesX: boolean;
  private readonly isInlined: boolean;
  private called?: (x: number, y: number[]) => number[];

  constructor(
    private readonly rightSides: readonly Tree[],
    private readonly watch?: Watcher,
  ) {
    this.size = rightSides.length;
    this.usesX = watch !== undefined || rightSides.some(usesX);
    this.isInlined = rightSides.reduce((sum, tree) => sum + sizeOf(tree), 0) <= LARGEST_INLINED;
  }

  map<Item>(item: (index: number) => Item): Item[] {
    return this.rightSides.map((_, index) => item(index));
  }

  /** One statement for each variable. */
  each(statement: (index: number) => string): string {
    return this.map(statement).join('\n');
  }

  /** The code of each right side; what they need first goes into `block`. */
  slopes(block: Block, inputs: Inputs): string[] {
    const point = (): string => `${this.usesX ? inputs.x() : 0}, [${this.map(inputs.y).join(', ')}]`;
    if (this.watch) block.add(`watch(${point()});`);
    if (this.isInlined) return this.rightSides.map((tree) => block.expression(tree, inputs));
    const slopes = block.hold(`rightSides(${point()})`);
    return this.map((i) => `${slopes}[${i}]`);
  }

  /** Compiles source that was written with `slopes`. */
  compile<Compiled>(parameters: string, body: string): Compiled {
    if (!this.isInlined && !this.called) {
      const block = new Block();
      const slopes = this.rightSides.map((tree) =>
        block.expression(tree, { x: () => 'x', y: (i) => `y[${i}]` }),
      );
      this.called = compile('x, y', `${block.source}\nreturn [${slopes.join(', ')}];`);
    }
    return compile(parameters, body, { watch: this.watch, rightSides: this.called });
  }

  /** Statements that assign each right side to `target(i)`. */
  assignSlopes(target: (index: number) => string, x: string, y: Inputs['y']): string {
    const block = new Block();
    this.slopes(block, { x: () => x, y }).forEach((slope, i) => block.add(`${target(i)} = ${slope};`));
    return block.source;
  }

  /** Compiles a loop over the trajectory `run`, whose columns it sees as xs, ys0, ys1… and last row as n, y0, y1… */
  compileLoop<Loop>(parameters: string, body: string): Loop {
    const start = `
      var n = run.steps, xs = run.x;
      ${this.each((i) => `var ys${i} = run.y[${i}], y${i} = ys${i}[n];`)}`;
    return this.compile(`run, ${parameters}`, start + body);
  }

  compileSlopes(): Slopes {
    const body = this.assignSlopes(
      (i) => `out[${i}]`,
      'x',
      (i) => `y[${i}]`,
    );
    return this.compile('x, y, out', body);
  }
}
