import { withEqualScales, type Frame, type Size, type View } from './viewport';

/** What each axis measures. A range that the user chose holds for as long as its axis means the same. */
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
}

export interface Opening {
  frame: Frame;
  /** Nothing of it was chosen by the user. */
  isHome: boolean;
}

/** Each axis as the user left it, if it still means the same, and otherwise at home. */
export function viewOf({ home, meaning }: Framing, moved: MovedView | null): View {
  const [x, y] = (['x', 'y'] as const).map((axis) =>
    moved?.meaning[axis] === meaning[axis] ? moved.view[axis] : home[axis],
  );
  return { x, y };
}

/** The frame that a plot shows until it is next moved. */
export function openingOf(framing: Framing, moved: MovedView | null, size: Size): Opening {
  const { home, equalScales } = framing;
  const { x, y } = viewOf(framing, moved);
  const frame = { ...size, view: { x, y } };
  return {
    frame: equalScales ? { ...frame, view: withEqualScales(frame) } : frame,
    isHome: x === home.x && y === home.y,
  };
}

export function isSameView(a: View, b: View): boolean {
  return (['x', 'y'] as const).every(
    (axis) =>
      a[axis].centre === b[axis].centre && a[axis].radius === b[axis].radius && a[axis].log === b[axis].log,
  );
}

export function isSameFraming(a: Framing, b: Framing): boolean {
  const meansTheSame = a.meaning.x === b.meaning.x && a.meaning.y === b.meaning.y;
  return meansTheSame && a.equalScales === b.equalScales && isSameView(a.home, b.home);
}
