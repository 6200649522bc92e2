import Slider, { type SliderProps } from '@react-native-community/slider';
import { useReducer, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/theme';
import { size } from '@/lib/theme';

interface Props extends Pick<SliderProps, 'testID' | 'accessibilityLabel' | 'disabled'> {
  /** From 0 to 1. */
  share: number;
  isIdle?: boolean;
  /** A screen reader moves the thumb without grabbing or releasing it. */
  onGrab?: () => void;
  onMove: (share: number) => void;
  /** Null if the finger only rested on the thumb, or a scroll took it away. */
  onRelease?: (share: number | null) => void;
}

/** As shares of the track: how near the thumb's middle a finger is on it, and how much one that rests may waver. */
const THUMB = 0.08;
const WAVER = 0.01;

/** A slider. It counts from 1 inside, because the library ignores a value of 0. */
export function Track({ share, isIdle, onGrab, onMove, onRelease, ...props }: Props): ReactNode {
  const colors = useColors();
  /** Set from a grab until the finger is seen to move. `at` is where it was first reported. */
  const resting = useRef<{ at?: number } | null>(null);
  // The library draws the thumb under a resting finger, and hears of no value that has not changed.
  const [serial, putThumbBack] = useReducer((count) => count + 1, 0);

  function hasMoved(to: number): boolean {
    if (!resting.current) return true;
    const at = (resting.current.at ??= to);
    if (isIdle || Math.abs(at - share) > THUMB || Math.abs(to - at) > WAVER) resting.current = null;
    return !resting.current;
  }

  function release(to: number | null): void {
    if (resting.current) putThumbBack();
    resting.current = null;
    onRelease?.(to);
  }

  return (
    <Slider
      key={serial}
      {...props}
      minimumValue={1}
      maximumValue={2}
      value={1 + share}
      onSlidingStart={() => {
        resting.current = {};
        onGrab?.();
      }}
      onValueChange={(value) => hasMoved(value - 1) && onMove(value - 1)}
      onSlidingComplete={(value) => release(hasMoved(value - 1) ? value - 1 : null)}
      onResponderTerminate={() => release(null)}
      tapToSeek
      minimumTrackTintColor={colors.chosen}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={isIdle ? colors.outline : colors.chosen}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: size.target } });
