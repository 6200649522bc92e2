import type { FunctionName } from './builtins';
import { operationOf, type Shared } from './share';
import type { Operator } from './tree';

// Interval arithmetic. Where an operand is partly outside an operation's domain, the rest is enclosed; where all of it
// is, the result is NaN. Each operation leaves its result in `low` and `high`, since a pair would be allocated.

let low = 0;
let high = 0;

/** An operation on [a, b] and, if it takes two operands, [c, d]. */
type Operation = (a: number, b: number, c: number, d: number) => void;

const { abs, ceil, floor, max, min, PI } = Math;

function set(from: number, to: number): void {
  low = from;
  high = to;
}

function setHull(p: number, q: number, r: number, s: number): void {
  low = min(p, q, r, s);
  high = max(p, q, r, s);
}

function rising(f: (value: number) => number, from = -Infinity, to = Infinity): Operation {
  return (a, b) => (b < from || a > to ? set(NaN, NaN) : set(f(a < from ? from : a), f(b > to ? to : b)));
}

function size(a: number, b: number): void {
  // No −0, whose negative powers are −∞.
  if (a >= 0) set(a + 0, b + 0);
  else if (b <= 0) set(0 - b, -a);
  else set(a < 0 ? 0 : a, max(-a, b));
}

const holdsTurn = (a: number, b: number, phase: number, period: number): boolean =>
  floor((b - phase) / period) >= ceil((a - phase) / period);

/** A wave between −1 and 1 with a crest at `crest`. */
function wave(f: (value: number) => number, crest: number): Operation {
  return (a, b) => {
    const first = f(a);
    const last = f(b);
    low = holdsTurn(a, b, crest + PI, 2 * PI) ? -1 : min(first, last);
    high = holdsTurn(a, b, crest, 2 * PI) ? 1 : max(first, last);
  };
}

const product: Operation = (a, b, c, d) => {
  if (a >= 0 && c >= 0) set(a * c, b * d);
  else setHull(a * c, a * d, b * c, b * d);
  // 0·∞: the infinity stands for large finite values.
  if (low !== low || high !== high) {
    if (a <= b && c <= d) setHull(a * c || 0, a * d || 0, b * c || 0, b * d || 0);
  }
};

const quotient: Operation = (a, b, c, d) => {
  if (c < 0 && d > 0) set(a <= b ? -Infinity : NaN, a <= b ? Infinity : NaN);
  else product(a, b, d === 0 ? -Infinity : 1 / d, c === 0 ? Infinity : 1 / c);
};

const power: Operation = (a, b, c, d) => {
  if (c !== d || c !== floor(c)) {
    // A negative base has a power only at whole exponents, and then of either sign.
    const takesNegatives = a < 0 && floor(d) >= c;
    if (takesNegatives) size(a, b);
    else set(b < 0 ? NaN : max(a, 0), b);
    setHull(low ** c, low ** d, high ** c, high ** d);
    // 1^∞ is NaN as a double.
    if (high !== high && a <= b && c <= d && (takesNegatives || b >= 0)) set(0, Infinity);
    if (takesNegatives) low = -high;
    return;
  }
  if (c % 2 === 0) size(a, b);
  else set(a, b);
  if (c === 2) set(low * low, high * high);
  else set(low ** abs(c), high ** abs(c));
  if (c < 0) quotient(1, 1, low, high);
};

const OPERATIONS: Record<Operator | FunctionName | 'negate', Operation> = {
  negate: (a, b) => set(-b, -a),
  '+': (a, b, c, d) => set(a + c, b + d),
  '-': (a, b, c, d) => set(a - d, b - c),
  '*': product,
  '/': quotient,
  '^': power,
  pow: power,
  sin: wave(Math.sin, PI / 2),
  cos: wave(Math.cos, 0),
  tan: (a, b) => (holdsTurn(a, b, PI / 2, PI) ? set(-Infinity, Infinity) : set(Math.tan(a), Math.tan(b))),
  asin: rising(Math.asin, -1, 1),
  acos: (a, b) => (b < -1 || a > 1 ? set(NaN, NaN) : set(Math.acos(min(b, 1)), Math.acos(max(a, -1)))),
  atan: rising(Math.atan),
  atan2: (a, b, c, d) => {
    if (c <= 0 && a <= 0 && b >= 0 && !(a === 0 && c < 0 && d < 0)) set(-PI, PI);
    else setHull(Math.atan2(a, c), Math.atan2(a, d), Math.atan2(b, c), Math.atan2(b, d));
  },
  sinh: rising(Math.sinh),
  cosh: (a, b) => (size(a, b), set(Math.cosh(low), Math.cosh(high))),
  tanh: rising(Math.tanh),
  asinh: rising(Math.asinh),
  acosh: rising(Math.acosh, 1),
  atanh: rising(Math.atanh, -1, 1),
  exp: rising(Math.exp),
  ln: rising(Math.log, 0),
  log10: rising(Math.log10, 0),
  sqrt: rising(Math.sqrt, 0),
  cbrt: rising(Math.cbrt),
  abs: size,
  sign: rising(Math.sign),
  floor: rising(floor),
  min: (a, b, c, d) => set(min(a, c), min(b, d)),
  max: (a, b, c, d) => set(max(a, c), max(b, d)),
};

const EXACT = ['negate', 'abs', 'sign', 'floor', 'min', 'max'];

/** Ranges of x, at index 0, and of each variable after it. */
export interface Box {
  lows: Float64Array;
  highs: Float64Array;
}

export function boxOf(size: number): Box {
  return { lows: new Float64Array(size), highs: new Float64Array(size) };
}

/** Encloses trees' values over a box. */
export class Enclosure {
  /** Each tree's range, as `over` last found it. */
  readonly ranges: Box;
  private readonly nodes: Box;
  private readonly instructions: ((box: Box, parameters: ArrayLike<number>, padding: number) => void)[] = [];

  constructor(private readonly shared: Shared) {
    this.ranges = boxOf(shared.roots.length);
    const { lows, highs } = (this.nodes = boxOf(shared.steps.length));
    // What is constant rounds the same way every time, and a whole exponent has to stay whole.
    const varies: boolean[] = [];
    shared.steps.forEach(({ node, operands }, place) => {
      const [first, second = first, third] = operands;
      varies.push(
        node.kind === 'x' || node.kind === 'variable' || operands.some((operand) => varies[operand]),
      );
      if (node.kind === 'number') {
        lows[place] = highs[place] = node.value;
      } else if (node.kind === 'x' || node.kind === 'variable') {
        const at = node.kind === 'x' ? 0 : node.index + 1;
        this.instructions.push((box) => {
          lows[place] = box.lows[at];
          highs[place] = box.highs[at];
        });
      } else if (node.kind === 'parameter') {
        this.instructions.push((_, parameters) => (lows[place] = highs[place] = parameters[node.index]));
      } else if (node.kind === 'choice') {
        this.instructions.push(() => {
          const one = highs[first] > 0 ? second : third;
          const other = lows[first] > 0 ? second : third;
          // A branch that is undefined may be the unused one.
          const isOneKnown = lows[one] <= highs[one];
          lows[place] = isOneKnown && !(lows[other] < lows[one]) ? lows[one] : lows[other];
          highs[place] = isOneKnown && !(highs[other] > highs[one]) ? highs[one] : highs[other];
        });
      } else {
        const operation = OPERATIONS[operationOf(node) as keyof typeof OPERATIONS];
        const isRounded = varies[place] && !EXACT.includes(operationOf(node));
        this.instructions.push((_, __, padding) => {
          const pad = isRounded ? padding : 0;
          operation(lows[first], highs[first], lows[second], highs[second]);
          lows[place] = low * (low < 0 ? 1 + pad : 1 - pad);
          highs[place] = high * (high < 0 ? 1 - pad : 1 + pad);
        });
      }
    });
  }

  /** Each operation's result is widened by the share `padding`; at ε that takes in its rounding. */
  over(box: Box, parameters: ArrayLike<number>, padding = 0): Box {
    const { instructions, nodes, ranges } = this;
    const { roots } = this.shared;
    for (let k = 0; k < instructions.length; k++) instructions[k](box, parameters, padding);
    for (let i = 0; i < roots.length; i++) {
      ranges.lows[i] = nodes.lows[roots[i]];
      ranges.highs[i] = nodes.highs[roots[i]];
    }
    return ranges;
  }
}
