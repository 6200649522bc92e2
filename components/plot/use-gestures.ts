import { useEffect, useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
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
type Mode = 'undecided' | 'onHandle' | 'cursor' | 'drag' | 'pinch';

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
): SimultaneousGesture {
  const grip = useSharedValue<Grip | null>(null);
  const mode = useSharedValue<Mode>('undecided');
  const movedAt = useSharedValue(0);
  const liveHandles = useSharedValue(handles);
  useEffect(() => liveHandles.set(handles), [handles, liveHandles]);
  // Fingers lose their hold when the camera jumps.
  useEffect(() => grip.set(null), [grip, live]);

  return useMemo(() => {
    const frameNow = (): Frame => {
      'worklet';
      return { ...size, view: live.get() };
    };
    const isOnHandle = (finger: Point): boolean => {
      'worklet';
      const marks = liveHandles.get().map((handle) => toPixels(frameNow(), handle));
      return marks.some(({ x, y }) => Math.hypot(x - finger.x, y - finger.y) <= HANDLE_REACH);
    };

    const touches = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .onTouchesDown((event) => {
        glide.stop();
        const next = afterLanding(grip.get(), fingersOf(event), frameNow());
        grip.set(next);
        mode.set(next.fingers.length > 1 ? 'pinch' : isOnHandle(next.fingers[0]) ? 'onHandle' : 'undecided');
      })
      .onTouchesMove((event) => {
        const held = grip.get();
        if (!held) return;
        const next = afterMoving(held, fingersOf(event));
        const { x, y } = next.fingers[0];
        grip.set(next);
        movedAt.set(now());
        if (Math.hypot(x - next.anchors[0].x, y - next.anchors[0].y) > TAP_SLOP) {
          if (mode.get() === 'undecided') mode.set('drag');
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
        if (isStill()) scheduleOnRN(onTap, { x, y }, frameNow());
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(HANDLE_REACH)
      .onEnd(({ x, y }) => {
        if (isStill()) glide.to(zoomedAt(frameNow(), { x, y }, ZOOM_STEP), ZOOM_MS);
      });
    const longPress = Gesture.LongPress()
      .minDuration(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        if (onLongPress && isStill()) scheduleOnRN(onLongPress, { x, y }, frameNow());
      });
    return Gesture.Simultaneous(touches, tap, doubleTap, longPress);
  }, [live, size, equalScales, glide, grip, mode, movedAt, liveHandles, onTap, onHandleDrag, onLongPress]);
}
