import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { themedStyles } from '@/contexts/theme';
import { listenToWheel } from '@/lib/platform/wheel';
import { zoomedAt, type Frame, type View } from '@/lib/plot/view/viewport';
import { plot } from '@/lib/theme';
import { AxisLabels, Grid, useTicks } from './axes';
import { MovingPicture } from './moving-picture';
import { DrawingContext, LiveContext } from './surface-context';
import { useGestures, ZOOM_MS, type PlotTouches } from './use-gestures';
import { useGlide } from './use-glide';
import { useRedraw } from './use-redraw';

const WHEEL_PIXELS_PER_DOUBLING = 300;

export interface PlotContent extends PlotTouches {
  /** For a screen reader. */
  description: string;
  names: { x: string; y: string };
  equalScales: boolean;
  /** SVG elements. They and `marks` read the frame with `useDrawing`. */
  picture: ReactNode;
  /** Views over the picture, usually pinned to values. */
  marks: ReactNode;
}

export interface Zoomable {
  zoomBy: (factor: number) => void;
}

interface Props extends PlotContent {
  ref: Ref<Zoomable>;
  /** Read once: a new size or first view makes a new canvas. */
  start: () => { frame: Frame; isHome: boolean };
  onMove: (view: View) => void;
}

export function Canvas({
  ref,
  start,
  onMove,
  description,
  names,
  equalScales,
  picture,
  marks,
  ...touches
}: Props): ReactNode {
  const styles = useStyles();
  const [first] = useState(start);
  const live = useSharedValue(first.frame.view);
  const shared = useMemo(
    () => ({ live, size: { width: first.frame.width, height: first.frame.height } }),
    [live, first],
  );
  const { size } = shared;
  const glide = useGlide(live);
  const gesture = useGestures(live, size, equalScales, glide, touches);
  const { frame, resting } = useRedraw(live, first.frame, onMove);
  const drawing = useMemo(
    () => ({ frame, resting, isHome: first.isHome && frame === first.frame }),
    [frame, resting, first],
  );
  const ticks = useTicks(frame);
  const surface = useRef<Box>(null);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) =>
      scheduleOnUI(() => {
        'worklet';
        const centre = { x: size.width / 2, y: size.height / 2 };
        glide.to(zoomedAt({ ...size, view: glide.destination() }, centre, factor), ZOOM_MS);
      }),
  }));

  useEffect(() => {
    if (!surface.current) return;
    return listenToWheel(surface.current, (delta, x, y) => {
      glide.stop();
      live.set(zoomedAt({ ...size, view: live.get() }, { x, y }, 2 ** (-delta / WHEEL_PIXELS_PER_DOUBLING)));
    });
  }, [glide, live, size]);

  return (
    <LiveContext value={shared}>
      <DrawingContext value={drawing}>
        <GestureDetector gesture={gesture}>
          <Box
            ref={surface}
            testID="plot"
            collapsable={false}
            accessible
            role="img"
            aria-label={description}
            style={styles.window}
          >
            <MovingPicture>
              <Grid frame={frame} ticks={ticks} />
              {picture}
            </MovingPicture>
          </Box>
        </GestureDetector>
        <Box style={styles.border} />
        <AxisLabels ticks={ticks} names={names} />
        {marks}
      </DrawingContext>
    </LiveContext>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, overflow: 'hidden' },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: plot.hairline,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
}));
