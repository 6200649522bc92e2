'worklet';
import { pinchZoom } from './pinch';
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

function spanOf(a: Point, b: Point): Point {
  return { x: Math.abs(b.x - a.x), y: Math.abs(b.y - a.y) };
}

/** The view that keeps the point between the first two fingers on its value, and zooms as they pinch. */
export function heldView({ frame, anchors, fingers }: Grip, equalScales: boolean): View {
  const second = Math.min(1, fingers.length - 1);
  const [a0, b0, a, b] = [anchors[0], anchors[second], fingers[0], fingers[second]];
  const zoom = pinchZoom(spanOf(a0, b0), spanOf(a, b), equalScales);
  return moved(frame, midpoint(a0, b0), midpoint(a, b), zoom);
}
