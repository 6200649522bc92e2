import { useMemo } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { viewBetween, type View } from '@/lib/plot/view/viewport';

export interface Glide {
  /** Eases the live view to `target`. It sets off at three times its mean speed. */
  to: (target: View, duration: number) => void;
  stop: () => void;
  /** Where the view is going, so that quick presses of a zoom button add up. */
  destination: () => View;
}

/** Its functions are worklets. */
export function useGlide(live: SharedValue<View>): Glide {
  const path = useSharedValue<{ from: View; to: View } | null>(null);
  const share = useSharedValue(0);
  useAnimatedReaction(
    () => share.get(),
    (now) => {
      const ends = path.get();
      if (ends) live.set(viewBetween(ends.from, ends.to, now));
    },
  );
  return useMemo(
    () => ({
      to: (target, duration) => {
        'worklet';
        path.set({ from: live.get(), to: target });
        share.set(0);
        share.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
      },
      stop: () => {
        'worklet';
        path.set(null);
      },
      destination: () => {
        'worklet';
        return path.get()?.to ?? live.get();
      },
    }),
    [live, path, share],
  );
}
