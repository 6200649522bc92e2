'worklet';
import { moved, type Frame, type Point, type View } from './viewport';

export interface Finger extends Point {
  id: number;
}

/** The fingers on the plot. It is taken afresh whenever one lands or lifts, so nothing jumps. */
export interface Grip {
  frame: Frame;
  /** Where each finger was when the grip was taken, and where it is now. */
  anchors: Finger[];
  fingers: Finger[];
}

function gripOf(frame: Frame, fingers: Finger[]): Grip {
  return { frame, anchors: fingers, fingers };
}

function without(fingers: Finger[], others: Finger[]): Finger[] {
  return fingers.filter(({ id }) => !others.some((other) => other.id === id));
}

export function afterLanding(grip: Grip | null, landed: Finger[], frame: Frame): Grip {
  return gripOf(frame, [...without(grip?.fingers ?? [], landed), ...landed]);
}

export function afterLifting(grip: Grip, lifted: Finger[], frame: Frame): Grip | null {
  const fingers = without(grip.fingers, lifted);
  return fingers.length > 0 ? gripOf(frame, fingers) : null;
}

export function afterMoving(grip: Grip, changed: Finger[]): Grip {
  return {
    ...grip,
    fingers: grip.fingers.map((finger) => changed.find(({ id }) => id === finger.id) ?? finger),
  };
}

function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Fingers that start under 40 pt apart say too little about scale; ones that meet or cross do not flip it. */
function stretch(startGap: number, gap: number): number {
  return Math.abs(startGap) < 40 ? 1 : Math.max(gap / startGap, 4 / Math.abs(startGap));
}

/** The view that keeps the first two fingers on the values they took hold of. */
export function heldView({ frame, anchors, fingers }: Grip, equalScales: boolean): View {
  const second = Math.min(1, fingers.length - 1);
  const [a0, b0, a, b] = [anchors[0], anchors[second], fingers[0], fingers[second]];
  const both = stretch(Math.hypot(b0.x - a0.x, b0.y - a0.y), Math.hypot(b.x - a.x, b.y - a.y));
  const zoom = equalScales
    ? { x: both, y: both }
    : { x: stretch(b0.x - a0.x, b.x - a.x), y: stretch(b0.y - a0.y, b.y - a.y) };
  return moved(frame, midpoint(a0, b0), midpoint(a, b), zoom);
}
