import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCursor, type KeptView } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import type { Mark, Scene } from '@/lib/plot/scenes/scene';
import type { Study } from '@/lib/plot/scenes/study';
import { space } from '@/lib/theme';
import type { PlotHandle } from '../plot/canvas';
import { Plot } from '../plot/plot';
import type { PlotTouch } from '../plot/use-gestures';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { Scrubber } from './scrubber';
import { ViewLayout } from './view-layout';

interface Props {
  study: Study;
  scene: Scene;
  keptView: KeptView;
  /** The chips that belong to this plot. */
  choices: ReactNode;
  extraButton?: ReactNode;
  /** Shown while the cursor is hidden. */
  card?: Mark | null;
  /** Returns whether it has taken the tap, which otherwise places the cursor. */
  takeTap?: (...touch: Parameters<PlotTouch>) => boolean;
  onLongPress?: PlotTouch;
}

/** A scene with its cursor, notes and controls. */
export function PlotView({
  study,
  scene,
  keptView,
  choices,
  extraButton,
  card,
  takeTap,
  onLongPress,
}: Props): ReactNode {
  const t = useTranslate();
  const plot = useRef<PlotHandle>(null);
  const { x, setX } = useCursor();
  const overlay = useMemo(() => (x !== null ? scene.cursorAt(x) : card ? [card] : []), [scene, x, card]);
  const onTap = useCallback<PlotTouch>(
    (pixel, frame) => setX(takeTap?.(pixel, frame) ? null : scene.xTapped(pixel, frame)),
    [scene, setX, takeTap],
  );
  const onHandleDrag = useCallback<PlotTouch>(
    (pixel, frame) => setX(scene.xDragged(pixel, frame)),
    [scene, setX],
  );

  return (
    <ViewLayout
      choices={
        <>
          {choices}
          {scene.notes.map((note) => (
            <Text key={note} testID="plot-note" variant="note" tone="quiet" style={styles.note}>
              {note}
            </Text>
          ))}
        </>
      }
      controls={
        <>
          <Scrubber xs={study.runs[0].points.x} />
          <View style={styles.buttons}>
            <Button
              testID="zoom-out"
              iconOnly
              icon="minus"
              label={t('plot.zoomOut')}
              onPress={() => plot.current?.zoomOut()}
            />
            <Button
              testID="zoom-in"
              iconOnly
              icon="plus"
              label={t('plot.zoomIn')}
              onPress={() => plot.current?.zoomIn()}
            />
            <Button
              testID="reset-view"
              icon="maximize"
              label={t('plot.reset')}
              onPress={() => plot.current?.goHome()}
              style={styles.reset}
            />
            {extraButton}
          </View>
        </>
      }
    >
      <Plot
        ref={plot}
        scene={scene}
        overlay={overlay}
        movedView={keptView.get}
        onMove={keptView.set}
        onTap={onTap}
        onHandleDrag={onHandleDrag}
        onLongPress={onLongPress}
      />
    </ViewLayout>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.l },
  buttons: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  reset: { flex: 1 },
});
