import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { movingLayerStyle } from '@/lib/platform/styles';
import { clamp, isWithin, toPixels } from '@/lib/plot/view/viewport';
import { useLive } from './surface-context';

interface Props extends ViewProps {
  /** The values to stay on. Along an axis without one, it does not move. */
  x?: number;
  y?: number;
}

/** Stays on a value through every frame of a gesture, at its own size, and hides when that leaves the view. */
export function Pinned({ x, y, style, ...props }: Props): ReactNode {
  const { live, size } = useLive();
  const pinned = useAnimatedStyle(() => {
    const pixel = toPixels({ ...size, view: live.get() }, { x: x ?? 0, y: y ?? 0 });
    const at = { x: x === undefined ? 0 : pixel.x, y: y === undefined ? 0 : pixel.y };
    return {
      opacity: isWithin(size, at, 1) ? 1 : 0,
      transform: [
        { translateX: clamp(at.x || 0, 0, size.width) },
        { translateY: clamp(at.y || 0, 0, size.height) },
      ],
    };
  });
  return <Animated.View {...props} style={[styles.pinned, movingLayerStyle, style, pinned]} />;
}

/** The style that centres a pinned square of this side on its value. */
export function centred(side: number): { left: number; top: number; width: number; height: number } {
  return { left: -side / 2, top: -side / 2, width: side, height: side };
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
