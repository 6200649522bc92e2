import Slider, { type SliderProps } from '@react-native-community/slider';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/theme';
import { size, space } from '@/lib/theme';
import { FieldNote } from '../../ui/field-note';

export function PanelRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

/** Why the last thing that was asked for could not be done. */
export function PanelFault({ message }: { message: string | null }): ReactNode {
  if (!message) return null;
  return (
    <View style={styles.fault}>
      <FieldNote testID="tool-fault" isError>
        {message}
      </FieldNote>
    </View>
  );
}

interface TrackProps extends Pick<SliderProps, 'testID' | 'accessibilityLabel' | 'disabled'> {
  /** From 0 to 1. */
  share: number;
  isIdle?: boolean;
  /** A screen reader moves the thumb without grabbing or releasing it. */
  onGrab?: () => void;
  onMove: (share: number) => void;
  /** Null if a scroll took the finger away. */
  onRelease?: (share: number | null) => void;
}

/** A slider. It counts from 1 inside, because the library ignores a value of 0. */
export function Track({ share, isIdle, onGrab, onMove, onRelease, ...props }: TrackProps): ReactNode {
  const colors = useColors();
  return (
    <Slider
      {...props}
      minimumValue={1}
      maximumValue={2}
      value={1 + share}
      onSlidingStart={onGrab}
      onValueChange={(value) => onMove(value - 1)}
      onSlidingComplete={(value) => onRelease?.(value - 1)}
      onResponderTerminate={() => onRelease?.(null)}
      tapToSeek
      minimumTrackTintColor={colors.chosen}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={isIdle ? colors.outline : colors.chosen}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  fault: { paddingHorizontal: space.l },
  track: { flex: 1, height: size.target },
});
