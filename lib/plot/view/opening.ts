import { fitAxis, valueAt, withEqualScales, type Axis, type Frame, type Size, type View } from './viewport';

/** What each axis measures. A range that the user chose holds for as long as either axis means the same. */
export interface Meaning {
  x: string;
  y: string;
}

/** How a picture asks to be seen. */
export interface Framing {
  home: View;
  meaning: Meaning;
  equalScales: boolean;
}

export interface MovedView {
  view: View;
  meaning: Meaning;
  /** The plot's size at the time. */
  size?: Size;
  /** It is a first view that was held while values were varied. The user has not moved it, so it crops no curve. */
  isHeld?: boolean;
}

export interface Opening {
  frame: Frame;
  /** Nothing of it was chosen by the user. */
  isHome: boolean;
}

const AXES = ['x', 'y'] as const;
const SIDES = { x: 'width', y: 'height' } as const;

/** A first view has nothing but margin within this share of its ends. */
const MARGIN = 0.025;

function widened(held: Axis, home: Axis): Axis {
  const [low, high] = [valueAt(held, 0), valueAt(held, 1)];
  if (valueAt(home, MARGIN) >= low && valueAt(home, 1 - MARGIN) <= high) return held;
  const [least, most] = [valueAt(home, 0), valueAt(home, 1)];
  return least <= low && most >= high
    ? home
    : fitAxis(Math.min(low, least), Math.max(high, most), 0, home.log);
}

/** Each axis as the user left it, if one still means the same, and otherwise at home. `size` is the plot's now. */
function viewOf({ home, meaning, equalScales }: Framing, moved: MovedView | null, size: Size): View {
  const [x, y] = AXES.map((axis) => {
    const source = AXES.find((old) => moved?.meaning[old] === meaning[axis]);
    if (!moved || !source) return home[axis];
    if (moved.isHeld) return widened(moved.view[source], home[axis]);
    // Fitting the old ranges into a new shape would zoom out at each change of size, so one scale is kept as it was.
    const growth = equalScales && moved.size ? size[SIDES[axis]] / moved.size[SIDES[source]] : 1;
    return { ...moved.view[source], radius: moved.view[source].radius * growth };
  });
  return { x, y };
}

/** The frame that a plot shows until it is next moved. */
export function openingOf(framing: Framing, moved: MovedView | null, size: Size): Opening {
  const { home, equalScales } = framing;
  const { x, y } = viewOf(framing, moved, size);
  const frame = { ...size, view: { x, y } };
  return {
    frame: equalScales ? { ...frame, view: withEqualScales(frame) } : frame,
    isHome: x === home.x && y === home.y,
  };
}

export function isSameView(a: View, b: View): boolean {
  return AXES.every(
    (axis) =>
      a[axis].centre === b[axis].centre && a[axis].radius === b[axis].radius && a[axis].log === b[axis].log,
  );
}

export function isSameFraming(a: Framing, b: Framing): boolean {
  const meansTheSame = a.meaning.x === b.meaning.x && a.meaning.y === b.meaning.y;
  return meansTheSame && a.equalScales === b.equalScales && isSameView(a.home, b.home);
}
