import type { Kind } from '../../phase/zeros/classify';
import type { Colors } from '../../theme';
import type { Curve } from '../curves/track';
import type { Framing } from '../view/opening';
import type { Frame, Point } from '../view/viewport';

/** A colour of the theme: by name, or by the index of the variable whose colour it is. */
export type Paint = Exclude<keyof Colors, 'series'> | number;

export interface Style {
  paint: Paint;
  width: number;
  dashes?: string;
  opacity?: number;
  /** Ends and corners are round unless this is set. Hundreds of small shapes are cheaper without. */
  isSharp?: boolean;
  isFilled?: boolean;
}

/** What a kind of line stands for. */
export interface Key {
  label: string;
  /** Null for words that stand for no line of their own. */
  style: Style | null;
}

/** An id names the kind of thing drawn, for tests; several things may share it. */
interface Styled {
  id: string;
  style: Style;
}

/** A quantity against x, with a dot on each computed point where there is room. */
export interface Series extends Styled {
  curve: Curve;
  /** Without it, no dots are drawn. */
  dotsId?: string;
}

/** One quantity against another, with arrows toward increasing x. */
export interface Orbit extends Styled {
  /** `direction` is −1 for a piece whose rows run against increasing x. */
  pieces: (Curve & { direction: number })[];
}

/** What is worked out afresh for each frame, as SVG path data in that frame's pixels. */
export interface Layer extends Styled {
  path: (frame: Frame) => string;
}

/** The values at the cursor, laid out as a table. */
export interface Readout {
  kind: 'readout';
  about: Point;
  heading: string;
  /** Says that the values lie between computed points. */
  remark: string | null;
  /** A formula has no paint. */
  values: { paint: Paint | null; name: string; text: string }[];
  /** Further columns, each a heading and a cell for each value. */
  comparisons: string[][];
  spoken: string;
}

export interface EquilibriumCard {
  kind: 'card';
  about: Point;
  shape: Kind;
  title: string;
  figures: string[];
  spoken: string;
}

/** A line of words on the plot: a cycle's period, what was left out, or why a layer is empty. */
export interface Caption {
  role: 'cycle' | 'notice' | 'remark';
  look: Style | null;
  text: string;
}

/** What keeps its size as the view moves. Places are values, not pixels. */
export type Mark =
  | { kind: 'cursor'; at: Point; paint: Paint }
  | { kind: 'rule'; x: number }
  /** Names the stretch that is off, at its middle. */
  | { kind: 'off'; x: number; word: string }
  /** Shown only in the first view. */
  | { kind: 'homeNote'; lines: string[] }
  /** Points to a curve that lies wholly above or below the view. */
  | { kind: 'beyond'; x: number; isHigh: boolean; paint: Paint }
  | { kind: 'stop'; x: number; word: string }
  /** Where a curve leaves the first view, and shown only in that view. */
  | { kind: 'exit'; x: number; isHigh: boolean; paint: Paint }
  | { kind: 'start' | 'end'; at: Point; word: string; isStop: boolean; isAbove: boolean }
  | { kind: 'equilibrium'; id: string; at: Point; shape: Kind; side: number; spoken: string }
  | { kind: 'captions'; entries: Caption[] }
  | Readout
  | EquilibriumCard;

export type MarkOf<Name extends Mark['kind']> = Extract<Mark, { kind: Name }>;

export interface Axes extends Framing {
  names: { x: string; y: string };
}

/** All that a plot shows, in the order in which it is drawn, and how it is read. */
export interface Scene {
  axes: Axes;
  under: Layer[];
  series: Series[];
  orbits: Orbit[];
  over: Layer[];
  marks: (frame: Frame) => Mark[];

  /** For a screen reader. */
  description: string;
  notes: string[];

  /** The cursor's marks. They are asked for apart, so that moving the cursor redraws no curve. */
  cursorAt: (x: number, digits: number) => Mark[];
  /** The cursor's x for a tap, and for a drag of the cursor from an x; null if there is nothing to point at. */
  xTapped: (pixel: Point, frame: Frame) => number | null;
  xDragged: (pixel: Point, frame: Frame, from: number) => number | null;
}
