import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View as Box } from 'react-native';
import { usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { withEqualScales, type Frame, type Size, type View } from '@/lib/plot/view/viewport';
import { space } from '@/lib/theme';
import { ViewLayout } from '../results/view-layout';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { useGutters } from './axes';
import { Canvas, type PlotContent, type Zoomable } from './canvas';
import { Scrubber } from './scrubber';
import { ZOOM_STEP } from './use-gestures';

interface Props extends PlotContent {
  plot: 'graph' | 'phase';
  home: View;
  /** What the axes show. A moved view is kept only while this stays the same; a graph keeps its x range even so. */
  meaning: string;
  /** Chips and notes that belong to this plot. */
  choices: ReactNode;
  notes: string[];
  extraButton?: ReactNode;
}

/** The one plot surface, with its controls. The graph and the phase plane fill it. */
export function PlotView({ plot, home, meaning, choices, notes, extraButton, ...content }: Props): ReactNode {
  const t = useTranslate();
  const { movedViews } = usePlots();
  const gutters = useGutters();
  const canvas = useRef<Zoomable>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [resets, setResets] = useState(0);
  const remember = useCallback(
    (view: View) => void movedViews.set(plot, { view, meaning }),
    [movedViews, plot, meaning],
  );

  function start(within: Size): { frame: Frame; isHome: boolean } {
    const kept = movedViews.get(plot);
    const view =
      kept?.meaning === meaning ? kept.view : kept && plot === 'graph' ? { x: kept.view.x, y: home.y } : home;
    const frame = { ...within, view };
    return {
      frame: content.equalScales ? { ...frame, view: withEqualScales(frame) } : frame,
      isHome: view === home,
    };
  }

  function reset(): void {
    movedViews.delete(plot);
    setResets(resets + 1);
  }

  return (
    <ViewLayout
      choices={
        <>
          {choices}
          {notes.map((note) => (
            <Text key={note} testID="plot-note" variant="note" tone="quiet" style={styles.note}>
              {note}
            </Text>
          ))}
        </>
      }
      controls={
        <>
          <Scrubber />
          <Box style={styles.buttons}>
            <Button
              testID="zoom-out"
              iconOnly
              icon="minus"
              label={t('plot.zoomOut')}
              onPress={() => canvas.current?.zoomBy(1 / ZOOM_STEP)}
            />
            <Button
              testID="zoom-in"
              iconOnly
              icon="plus"
              label={t('plot.zoomIn')}
              onPress={() => canvas.current?.zoomBy(ZOOM_STEP)}
            />
            <Button
              testID="reset-view"
              icon="maximize"
              label={t('plot.reset')}
              onPress={reset}
              style={styles.reset}
            />
            {extraButton}
          </Box>
        </>
      }
    >
      <Box
        testID="plot-area"
        style={[styles.area, { marginLeft: gutters.left, marginBottom: gutters.bottom }]}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && (
          <Canvas
            key={JSON.stringify([home, meaning, size, content.equalScales, resets])}
            ref={canvas}
            start={() => start(size)}
            onMove={remember}
            {...content}
          />
        )}
      </Box>
    </ViewLayout>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginTop: space.s, marginRight: space.l },
  note: { paddingHorizontal: space.l },
  buttons: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  reset: { flex: 1 },
});
