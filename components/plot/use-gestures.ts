import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  afterLanding,
  afterLifting,
  afterMoving,
  heldView,
  type Finger,
  type Grip,
} from '@/lib/plot/view/grip';
import { moved, toPixels, zoomedAt, type Frame, type Point } from '@/lib/plot/view/viewport';
import { size as themeSize } from '@/lib/theme';
import type { Camera } from './use-camera';
import type { Glide } from './use-glide';
import { DOUBLE_TAP_MS, useHeldTap } from './use-held-tap';

export const ZOOM_STEP = 2;
export const ZOOM_MS = 220;

const TAP_SLOP = 6;
const LONG_PRESS_MS = 450;
const COAST_MS = 600;
/** A finger that rested this long before lifting, or moved slower than this in pt/s, does not coast. */
const RESTED_MS = 80;
const LEAST_FLING = 150;
const HANDLE_REACH = themeSize.target / 2;

export type PlotTouch = (pixel: Point, frame: Frame) => void;

export interface PlotTouches {
  onTap: PlotTouch;
  onHandleDrag: PlotTouch;
  onLongPress?: PlotTouch;
}

/** What a touch has turned out to be. */
type Mode = 'undecided' | 'onHandle' | 'secondTap' | 'cursor' | 'drag' | 'pinch';

function now(): number {
  'worklet';
  return Date.now();
}

function fingersOf({ changedTouches }: GestureTouchEvent): Finger[] {
  'worklet';
  return changedTouches.map(({ id, x, y }) => ({ id, x, y }));
}

/**
 * Fingers are followed by id: the library's pinch has one factor for both axes and swallows the first movement.
 * A drag that starts on one of the `handles`, which are values, moves the cursor and not the view.
 */
export function useGestures(
  { live, size, framing: { equalScales } }: Camera,
  glide: Glide,
  handles: Point[],
  { onTap, onHandleDrag, onLongPress }: PlotTouches,
): { gesture: SimultaneousGesture; grip: SharedValue<Grip | null> } {
  const grip = useSharedValue<Grip | null>(null);
  const mode = useSharedValue<Mode>('undecided');
  const movedAt = useSharedValue(0);
  const lastTap = useSharedValue<(Point & { at: number }) | null>(null);
  const { holdTap, dropTap } = useHeldTap(onTap);
  const liveHandles = useSharedValue(handles);
  useEffect(() => liveHandles.set(handles), [handles, liveHandles]);
  // Fingers lose their hold when the camera jumps.
  useEffect(() => grip.set(null), [grip, live]);

  const gesture = useMemo(() => {
    const frameNow = (): Frame => {
      'worklet';
      return { ...size, view: live.get() };
    };
    const isOnHandle = (finger: Point): boolean => {
      'worklet';
      const marks = liveHandles.get().map((handle) => toPixels(frameNow(), handle));
      return marks.some(({ x, y }) => Math.hypot(x - finger.x, y - finger.y) <= HANDLE_REACH);
    };
    // The library's double tap would let the first tap through, or in a browser take any two quick taps for one.
    const modeOnLanding = (fingers: Finger[]): Mode => {
      'worklet';
      if (fingers.length > 1) return 'pinch';
      const [{ x, y }] = fingers;
      const tap = lastTap.get();
      if (tap && now() - tap.at < DOUBLE_TAP_MS && Math.hypot(x - tap.x, y - tap.y) <= themeSize.tapSlop)
        return 'secondTap';
      return isOnHandle({ x, y }) ? 'onHandle' : 'undecided';
    };

    const touches = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .onTouchesDown((event) => {
        glide.stop();
        const next = afterLanding(grip.get(), fingersOf(event), frameNow());
        grip.set(next);
        mode.set(modeOnLanding(next.fingers));
        lastTap.set(null);
        if (mode.get() === 'secondTap') scheduleOnRN(dropTap);
      })
      .onTouchesMove((event) => {
        const held = grip.get();
        if (!held) return;
        const next = afterMoving(held, fingersOf(event));
        const { x, y } = next.fingers[0];
        grip.set(next);
        movedAt.set(now());
        if (Math.hypot(x - next.anchors[0].x, y - next.anchors[0].y) > TAP_SLOP) {
          if (mode.get() === 'undecided' || mode.get() === 'secondTap') mode.set('drag');
          if (mode.get() === 'onHandle') mode.set('cursor');
        }
        if (mode.get() === 'cursor') scheduleOnRN(onHandleDrag, { x, y }, frameNow());
        if (mode.get() === 'drag' || mode.get() === 'pinch') live.set(heldView(next, equalScales));
      })
      .onTouchesUp((event) => {
        const held = grip.get();
        grip.set(held && afterLifting(held, fingersOf(event), frameNow()));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const isFling = now() - movedAt.get() < RESTED_MS && Math.hypot(velocityX, velocityY) > LEAST_FLING;
        if (mode.get() !== 'drag' || !isFling) return;
        const seconds = COAST_MS / 1000 / 3;
        const reach = { x: velocityX * seconds, y: velocityY * seconds };
        glide.to(moved(frameNow(), { x: 0, y: 0 }, reach, { x: 1, y: 1 }), COAST_MS);
      })
      .onFinalize(() => grip.set(null));

    const isStill = (): boolean => {
      'worklet';
      return mode.get() === 'undecided' || mode.get() === 'onHandle';
    };
    const tap = Gesture.Tap()
      .maxDuration(LONG_PRESS_MS)
      .onEnd(({ x, y }) => {
        if (mode.get() === 'secondTap') glide.to(zoomedAt(frameNow(), { x, y }, ZOOM_STEP), ZOOM_MS);
        if (!isStill()) return;
        lastTap.set({ x, y, at: now() });
        scheduleOnRN(holdTap, { x, y }, frameNow());
      });
    const longPress = Gesture.LongPress()
      .minDuration(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        if (onLongPress && isStill()) scheduleOnRN(onLongPress, { x, y }, frameNow());
      });
    return Gesture.Simultaneous(touches, tap, longPress);
  }, [
    live,
    size,
    equalScales,
    glide,
    grip,
    mode,
    movedAt,
    lastTap,
    liveHandles,
    holdTap,
    dropTap,
    onHandleDrag,
    onLongPress,
  ]);
  return { gesture, grip };
}
