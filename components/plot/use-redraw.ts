import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame, View } from '@/lib/plot/view/viewport';

const REDRAW_MS = 64;
const REST_MS = 160;

/** Follows the live view with a frame to draw, a few times a second. `onMove` hears of every change. */
export function useRedraw(
  live: SharedValue<View>,
  first: Frame,
  onMove: (view: View) => void,
): { frame: Frame; resting: Frame } {
  const [frame, setFrame] = useState(first);
  const [resting, setResting] = useState(first);
  const pending = useRef<{ view: View; timer?: ReturnType<typeof setTimeout> }>({ view: first.view });

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const follow = useCallback(
    (view: View) => {
      // A last report from the UI thread can arrive after Reset view has replaced this canvas.
      if (!isMounted.current) return;
      onMove(view);
      pending.current.view = view;
      pending.current.timer ??= setTimeout(() => {
        pending.current.timer = undefined;
        setFrame({ ...first, view: pending.current.view });
      }, REDRAW_MS);
    },
    [first, onMove],
  );
  useAnimatedReaction(
    () => live.get(),
    (view, before) => {
      if (before && view !== before) scheduleOnRN(follow, view);
    },
  );

  useEffect(() => {
    const timer = setTimeout(() => setResting(frame), REST_MS);
    return () => clearTimeout(timer);
  }, [frame]);

  return { frame, resting };
}
