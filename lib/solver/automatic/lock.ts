import {
  call,
  choice,
  minus,
  negative,
  number,
  ONE,
  parameter,
  square,
  times,
  ZERO,
} from '../../expression/build';
import { childrenOf, foldAll, withChildren, type Tree } from '../../expression/tree';
import { divisorsIn } from './divisor';

// A step must not straddle a jump or a kink. So each switch is locked to one side, its mode, which is a parameter:
// the equations are then smooth, and a step that has crossed the switch is cut back to where it did.

export interface Switch {
  /** The mode is this tree's floor, or else its sign. */
  test: Tree;
  isFloor: boolean;
  /** The test depends on y, so the solution may come to rest on the switch, or slide along it. */
  canStick: boolean;
  /** It can stick, and some slope jumps at it, which none does at a mere kink. */
  isJump: boolean;
  /** It can stick, and its test divides by something that may vary. */
  hasPole: boolean;
  /** The parameters that hold the mode, and the mode of the other side while the solution slides between the two. */
  mode: number;
  otherMode: number;
  /** The switches whose tests jump when this one flips, as the `min` in min(1, x + sign(v)) does. */
  followers: Switch[];
}

export interface Locked {
  rightSides: Tree[];
  switches: Switch[];
  /** Roots and arcsines are held at the edge of their domain. Each such node, with a tree that is negative past the edge. */
  edges: Map<Tree, Tree>;
  /** Each cube root, with its radicand. */
  cubeRoots: Map<Tree, Tree>;
  /** The parameter that holds the run's direction; the problem's own come before it. */
  direction: number;
}

interface Part {
  tree: Tree;
  usesX: boolean;
  usesY: boolean;
  /** The switches in it that depend on y and make it jump. */
  jumps: Switch[];
}

const KINKS = ['abs', 'min', 'max', 'cbrt'];

const positivePart = (a: Tree): Tree => choice(a, a, ZERO);

/** A test without its sign and numeric factor, as a difference: sign(−2v) and abs(v) are then one switch. */
function bareTest(test: Tree): { sign: number; left: Tree; right: Tree } {
  let sign = 1;
  let left = test;
  for (;;) {
    if (left.kind === 'negate') [sign, left] = [-sign, left.operand];
    else if (left.kind !== 'binary') break;
    else if (left.operator === '-') return { sign, left: left.left, right: left.right };
    else if (left.operator === '*' && left.left.kind === 'number' && left.left.value !== 0)
      [sign, left] = [sign * Math.sign(left.left.value), left.right];
    else if ('*/'.includes(left.operator) && left.right.kind === 'number' && left.right.value !== 0)
      [sign, left] = [sign * Math.sign(left.right.value), left.left];
    else break;
  }
  return { sign, left, right: ZERO };
}

/** The node held at the edge of its domain, and its margin from that edge; null if it has no edge with a finite value. */
function heldAtEdge(node: Tree): [held: Tree, margin: Tree] | null {
  const [a, b] = childrenOf(node);
  if (node.kind === 'binary' && node.operator === '^') {
    const fraction = minus(b, call('floor', b));
    const margin = choice(fraction, a, ONE);
    return margin.kind === 'number'
      ? null
      : [withChildren(node, [choice(fraction, positivePart(a), a), b]), margin];
  }
  if (node.kind !== 'call') return null;
  if (node.name === 'sqrt') return [call('sqrt', positivePart(a)), a];
  if (node.name === 'acosh') return [call('acosh', choice(minus(a, ONE), a, ONE)), minus(a, ONE)];
  if (node.name !== 'asin' && node.name !== 'acos') return null;
  const margin = minus(ONE, square(a));
  return [call(node.name, choice(margin, a, call('sign', a))), margin];
}

/** The jumps in a node that has the switch `own`, which becomes a follower of those in its test. */
function jumpsOf(node: Tree, children: Part[], own: Switch | null): Switch[] {
  const jumps = children.reduce(
    (all: Switch[], child) => (child.jumps.length > 0 ? [...new Set([...all, ...child.jumps])] : all),
    [],
  );
  if (!own) return jumps;
  const name = node.kind === 'call' ? node.name : node.kind;
  for (const { followers } of ['min', 'max'].includes(name) ? jumps : children[0].jumps)
    if (!followers.includes(own)) followers.push(own);
  if (!own.canStick || KINKS.includes(name) || jumps.includes(own)) return jumps;
  own.isJump = true;
  return [...jumps, own];
}

export function lock(rightSides: readonly Tree[]): Locked {
  const direction = Math.max(
    ...foldAll<number>(rightSides, (node, counts) =>
      Math.max(node.kind === 'parameter' ? node.index + 1 : 0, ...counts),
    ),
  );
  const switches = new Map<string, Switch>();
  const edges = new Map<Tree, Tree>();
  const cubeRoots = new Map<Tree, Tree>();
  const ids = new Map<Tree | number, number>();
  const idOf = (tree: Tree): number => {
    const key = tree.kind === 'number' ? tree.value : tree;
    return ids.get(key) ?? ids.set(key, ids.size).size - 1;
  };

  /** The switch that the node in hand has made or found. */
  let met: Switch | null;

  function modeOf(key: string, test: Tree, isFloor: boolean, canStick: boolean): Tree {
    const mode = direction + 1 + 2 * switches.size;
    const found = switches.get(key) ?? {
      test,
      isFloor,
      canStick,
      isJump: false,
      hasPole: false,
      mode,
      otherMode: mode + 1,
      followers: [],
    };
    switches.set(key, (met = found));
    return parameter(found.mode);
  }

  function signOf(test: Tree, canStick: boolean): Tree {
    const { sign, left, right } = bareTest(test);
    const isInOrder = right.kind === 'number' || (left.kind !== 'number' && idOf(left) < idOf(right));
    const [first, second] = isInOrder ? [left, right] : [right, left];
    const mode = modeOf(`${idOf(first)}-${idOf(second)}`, minus(first, second), false, canStick);
    return isInOrder === sign > 0 ? mode : negative(mode);
  }

  function locked(node: Tree, [first, second]: Part[]): Tree {
    const [a, b, c] = childrenOf(node);
    const difference = (): Tree => ({ kind: 'binary', operator: '-', left: a, right: b });
    if (node.kind === 'choice')
      return first.usesX || first.usesY ? choice(signOf(a, first.usesY), b, c) : node;
    switch (node.kind === 'call' && node.name) {
      case 'floor':
        return modeOf(`${idOf(a)}`, a, true, first.usesY);
      case 'sign':
        return signOf(a, first.usesY);
      case 'abs':
        return times(signOf(a, first.usesY), a);
      case 'min':
        return choice(signOf(difference(), first.usesY || second.usesY), b, a);
      case 'max':
        return choice(signOf(difference(), first.usesY || second.usesY), a, b);
      case 'cbrt': {
        const side = signOf(a, first.usesY);
        const root = times(side, call('cbrt', positivePart(times(side, a))));
        cubeRoots.set(root, a);
        return root;
      }
      case 'atan2': {
        // Each half plane's angle, continued across the cut.
        const side = signOf(a, first.usesY);
        const angle = minus(number(Math.PI / 2), call('atan2', b, times(side, a)));
        const onCut = choice(negative(b), minus(number(Math.PI / 2), call('atan2', b, a)), node);
        return choice(call('abs', side), choice(b, node, times(side, angle)), onCut);
      }
    }
    const edge = first?.usesX || first?.usesY ? heldAtEdge(node) : null;
    if (edge) edges.set(...edge);
    return edge ? edge[0] : node;
  }

  const parts = foldAll<Part>(rightSides, (node, children) => {
    const usesX = node.kind === 'x' || children.some((child) => child.usesX);
    const usesY = node.kind === 'variable' || children.some((child) => child.usesY);
    const operands = children.map(({ tree }) => tree);
    met = null;
    const tree = usesX || usesY ? locked(withChildren(node, operands), children) : node;
    return { tree, usesX, usesY, jumps: jumpsOf(node, children, met) };
  });
  // A test that is slid along has no guard, so its poles need their own.
  for (const one of [...switches.values()]) {
    const divisors = one.canStick ? divisorsIn(one.test) : [];
    one.hasPole = divisors.length > 0;
    divisors.forEach((divisor) => signOf(divisor, false));
  }
  return {
    rightSides: parts.map(({ tree }) => tree),
    switches: [...switches.values()],
    edges,
    cubeRoots,
    direction,
  };
}
