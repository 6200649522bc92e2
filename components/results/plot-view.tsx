import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useCursor, useOpenTool, type KeptView } from '@/contexts/plot';
import { useSettings } from '@/contexts/settings';
import type { Mark, Scene } from '@/lib/plot/scenes/scene';
import type { Study } from '@/lib/plot/scenes/study';
import type { PlotHandle } from '../plot/canvas';
import { Plot } from '../plot/plot';
import type { PlotTouch } from '../plot/use-gestures';
import { Form } from '../ui/form';
import { Scrubber } from './tools/scrubber';
import { ToolBar } from './tools/tool-bar';
import { ViewLayout } from './view-layout';
import { ZoomButtons } from './zoom-buttons';

interface Props {
  study: Study;
  scene: Scene;
  keptView: KeptView;
  /** The one row above the plot: its legend, or its axis pickers. */
  choices: ReactNode;
  /** This plot's own part of the View panel. */
  viewControls: ReactNode;
  /** Shown while the cursor is hidden. */
  card?: Mark | null;
  /** Returns whether it has taken the tap, which otherwise places the cursor. */
  takeTap?: (...touch: Parameters<PlotTouch>) => boolean;
  onLongPress?: PlotTouch;
}

/** A scene with its cursor, notes and tools. */
export function PlotView({
  study,
  scene,
  keptView,
  choices,
  viewControls,
  card,
  takeTap,
  onLongPress,
}: Props): ReactNode {
  const digits = useSettings().settings.sigDigits;
  const { tool } = useOpenTool();
  const plot = useRef<PlotHandle>(null);
  const { x, setX } = useCursor();
  const overlay = useMemo(
    () => (x !== null ? scene.cursorAt(x, digits) : card ? [card] : []),
    [scene, x, digits, card],
  );
  const onTap = useCallback<PlotTouch>(
    (pixel, frame) => setX(takeTap?.(pixel, frame) ? null : scene.xTapped(pixel, frame)),
    [scene, setX, takeTap],
  );
  const onHandleDrag = useCallback<PlotTouch>(
    (pixel, frame) => setX(scene.xDragged(pixel, frame)),
    [scene, setX],
  );

  const panels = {
    read: <Scrubber xs={study.runs[0].points.x} />,
    view: viewControls,
  };

  return (
    <ViewLayout
      choices={choices}
      notes={scene.notes}
      panel={
        tool && (
          <Form key={tool} isDense>
            {panels[tool]}
          </Form>
        )
      }
      toolBar={<ToolBar />}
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
      <ZoomButtons plot={plot} />
    </ViewLayout>
  );
}
