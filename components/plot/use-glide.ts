import { useEffect, useMemo } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { viewBetween, type View } from '@/lib/plot/view/viewport';

export interface Glide {
  /** Eases the live view to `target`. It sets off at three times its mean speed. */
  to: (target: View, duration: number) => void;
  stop: () => void;
  /** Where the view is going, so that quick presses of a zoom button add up. */
  destination: () => View;
}

const LISTENER = 0;

/**
 * Its functions are worklets. A listener moves the view, before any style is worked out for the frame. A reaction
 * would run among the styles in the order of mounting, and those mounted before it would lag the rest by a frame.
 */
export function useGlide(live: SharedValue<View>): Glide {
  const goal = useSharedValue<View | null>(null);
  const share = useSharedValue(0);
  const glide = useMemo(
    (): Glide => ({
      to: (target, duration) => {
        'worklet';
        const from = live.get();
        goal.set(target);
        share.addListener(LISTENER, (now) => live.set(viewBetween(from, target, now)));
        share.set(0);
        share.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
      },
      stop: () => {
        'worklet';
        goal.set(null);
        share.removeListener(LISTENER);
      },
      destination: () => {
        'worklet';
        return goal.get() ?? live.get();
      },
    }),
    [live, goal, share],
  );
  useEffect(() => () => scheduleOnUI(glide.stop), [glide]);
  return glide;
}
