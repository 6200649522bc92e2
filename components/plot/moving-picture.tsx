import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { movingLayerStyle } from '@/lib/platform/styles';
import { transformBetween, type Size, type View } from '@/lib/plot/view/viewport';
import { plot } from '@/lib/theme';
import { useDrawing, useLive } from './surface-context';

/** Native transforms are floats; past these the two would no longer cancel to within a fraction of a pixel. */
const FARTHEST_SHIFT = 20_000;
const GREATEST_SCALE = 64;

function isFar(base: View, view: View, size: Size): boolean {
  const [{ translateX }, { translateY }, { scaleX }, { scaleY }] = transformBetween(base, view, size);
  const scale = Math.max(scaleX, scaleY, 1 / scaleX, 1 / scaleY);
  return !(scale < GREATEST_SCALE && Math.hypot(translateX, translateY) < FARTHEST_SHIFT);
}

function Follower({ base, children }: PropsWithChildren<{ base: View }>): ReactNode {
  const { live, size } = useLive();
  const following = useAnimatedStyle(() => ({ transform: transformBetween(base, live.get(), size) }));
  return <Animated.View style={[styles.layer, following]}>{children}</Animated.View>;
}

/**
 * The SVG, moved between redraws. A new drawing and its transform must reach the screen together, and React and
 * the UI thread cannot agree on a frame. So React maps the drawing onto a fixed base view, in the same commit
 * as its paths, and the UI thread maps that base onto the live view.
 */
export function MovingPicture({ children }: PropsWithChildren): ReactNode {
  const { frame } = useDrawing();
  const { live } = useLive();
  const [base, setBase] = useState({ live, view: frame.view, serial: 0 });
  // Only a follower that is new has its transform in the commit that draws it.
  if (base.live !== live || (base.view !== frame.view && isFar(base.view, frame.view, frame)))
    setBase({ live, view: frame.view, serial: base.serial + 1 });
  // Svg drops the fraction of its size but not of its viewBox, which would shrink the picture.
  const [width, height] = [frame.width, frame.height].map((side) => Math.ceil(side) + 2 * plot.overscan);
  return (
    <Follower key={base.serial} base={base.view}>
      <Box style={[styles.layer, { transform: transformBetween(frame.view, base.view, frame) }]}>
        <Box style={[styles.canvas, movingLayerStyle]}>
          <Svg
            width={width}
            height={height}
            viewBox={`${-plot.overscan} ${-plot.overscan} ${width} ${height}`}
          >
            {children}
          </Svg>
        </Box>
      </Box>
    </Follower>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { position: 'absolute', left: -plot.overscan, top: -plot.overscan },
});
