import { useEffect, useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { themedStyles } from '@/contexts/theme';
import { listenToWheel } from '@/lib/platform/wheel';
import type { Mark, Scene } from '@/lib/plot/scenes/scene';
import type { MovedView } from '@/lib/plot/view/opening';
import { zoomedAt, type Frame, type Size, type View } from '@/lib/plot/view/viewport';
import { plot } from '@/lib/theme';
import { AxisLabels, Grid, useTicks } from './axes';
import { Marks } from './marks/marks';
import { MovingPicture } from './moving-picture';
import { Picture } from './picture';
import { CameraContext, DrawingContext } from './surface-context';
import { useCamera } from './use-camera';
import { useFollow } from './use-follow';
import { useGestures, ZOOM_MS, ZOOM_STEP, type PlotTouches } from './use-gestures';
import { useGlide } from './use-glide';
import { useRedraw } from './use-redraw';
import { useZoom } from './use-zoom';

const WHEEL_PIXELS_PER_DOUBLING = 300;

export interface PlotHandle {
  zoomIn: () => void;
  zoomOut: () => void;
  goHome: () => void;
  /** The view that it shows, or is on its way to. */
  view: () => View;
  show: (view: View) => void;
}

export interface PlotProps extends PlotTouches {
  ref: Ref<PlotHandle>;
  scene: Scene;
  /** Marks over the scene's own. A drag that starts on a cursor among them is reported, and moves no view. */
  overlay: Mark[];
  /** What `onMove` last reported. The plot opens there, and stays there when the scene changes. */
  movedView: () => MovedView | null;
  /** Hears of every move, and null on going home. It must not change between renders. */
  onMove: (moved: MovedView | null) => void;
  /** Hears of each frame that is drawn. */
  onDraw?: (frame: Frame) => void;
}

export function Canvas({
  ref,
  scene,
  overlay,
  movedView,
  onMove,
  onDraw,
  size,
  ...touches
}: PlotProps & { size: Size }): ReactNode {
  const styles = useStyles();
  const [camera, sendHome] = useCamera(scene.axes, size, movedView);
  const { live } = camera;
  const glide = useGlide(live);
  const handles = useMemo(
    () => overlay.flatMap((mark) => (mark.kind === 'cursor' ? mark.at : [])),
    [overlay],
  );
  const { gesture, grip } = useGestures(camera, glide, handles, touches);
  const zoomBy = useZoom(scene, handles, size, glide);
  useFollow(scene, handles, camera, glide, grip);
  const drawing = useRedraw(camera, onMove);
  const { frame, resting } = drawing;
  useEffect(() => onDraw?.(frame), [frame, onDraw]);
  const ticks = useTicks(frame);
  const marks = useMemo(() => scene.marks(frame), [scene, frame]);
  const surface = useRef<Box>(null);

  useImperativeHandle(ref, () => ({
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    goHome: () => {
      onMove(null);
      sendHome();
    },
    view: () => glide.destination(),
    show: (view) => scheduleOnUI(glide.to, view, ZOOM_MS),
  }));

  useEffect(() => {
    if (!surface.current) return;
    return listenToWheel(surface.current, (delta, x, y) => {
      glide.stop();
      live.set(zoomedAt({ ...size, view: live.get() }, { x, y }, 2 ** (-delta / WHEEL_PIXELS_PER_DOUBLING)));
    });
  }, [glide, live, size]);

  return (
    <CameraContext value={camera}>
      <DrawingContext value={drawing}>
        <GestureDetector gesture={gesture}>
          <Box
            ref={surface}
            testID="plot"
            collapsable={false}
            accessible
            role="img"
            aria-label={scene.description}
            style={styles.window}
          >
            <MovingPicture>
              <Grid frame={frame} ticks={ticks} />
              <Picture scene={scene} frame={frame} resting={resting} />
            </MovingPicture>
          </Box>
        </GestureDetector>
        <Box style={styles.border} />
        <AxisLabels ticks={ticks} names={scene.axes.names} />
        <Marks marks={marks} />
        <Marks marks={overlay} />
      </DrawingContext>
    </CameraContext>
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
