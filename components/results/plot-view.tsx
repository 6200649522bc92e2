import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useHandler } from '@/contexts/handler';
import type { KeptView } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { useTools } from '@/contexts/tools';
import { convergenceScene } from '@/lib/plot/scenes/convergence';
import type { Mark, Scene } from '@/lib/plot/scenes/scene';
import type { Study } from '@/lib/plot/scenes/study';
import { toValues } from '@/lib/plot/view/viewport';
import type { PlotHandle, PlotProps } from '../plot/canvas';
import { Plot } from '../plot/plot';
import type { PlotTouch } from '../plot/use-gestures';
import { Form } from '../ui/form';
import { Keys } from './keys';
import { AxisRanges } from './tools/axis-ranges';
import { ComparePanel } from './tools/compare-panel';
import { ReadPanel } from './tools/read-panel';
import { ToolBar } from './tools/tool-bar';
import { VaryPanel } from './tools/vary-panel';
import { useCursorMarks } from './use-cursor-marks';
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
  onDraw?: PlotProps['onDraw'];
}

/** While a slider moves, the scene keeps the axes that it had, so that the plot's camera is left alone. */
function useSteady(scene: Scene, isDraft: boolean): Scene {
  const [axes, setAxes] = useState(scene.axes);
  if (!isDraft && axes !== scene.axes) setAxes(scene.axes);
  return useMemo(() => (axes === scene.axes ? scene : { ...scene, axes }), [scene, axes]);
}

/** A scene with its cursor, notes and tools. */
export function PlotView({
  study,
  scene: latest,
  keptView,
  choices,
  viewControls,
  card,
  takeTap,
  onLongPress,
  onDraw,
}: Props): ReactNode {
  const t = useTranslate();
  const { open: tool, showsConvergence } = useTools();
  const scene = useSteady(latest, study.isDraft);
  const convergence = useMemo(
    () => (showsConvergence ? convergenceScene(study, t) : null),
    [showsConvergence, study, t],
  );
  const plot = useRef<PlotHandle>(null);
  const { overlay, place } = useCursorMarks(scene, card, tool !== null);
  // A slider makes a new scene for each frame, and new handlers would rebuild the plot's gestures as often.
  const onTap = useHandler<Parameters<PlotTouch>>(
    (pixel, frame) =>
      takeTap?.(pixel, frame) || place(() => scene.xTapped(pixel, frame), toValues(frame, pixel)),
  );
  const onHandleDrag = useHandler<Parameters<PlotTouch>>((pixel, frame) =>
    place((from) => (from === null ? null : scene.xDragged(pixel, frame, from)), toValues(frame, pixel)),
  );
  const onPress = useHandler<Parameters<PlotTouch>>((pixel, frame) => onLongPress?.(pixel, frame));

  const panels = {
    read: <ReadPanel />,
    vary: (
      <VaryPanel
        holdView={() =>
          keptView.get() ?? keptView.set({ view: scene.axes.home, meaning: scene.axes.meaning, isHeld: true })
        }
      />
    ),
    compare: <ComparePanel />,
    view: (
      <>
        {viewControls}
        <AxisRanges axes={scene.axes} keptView={keptView} plot={plot} />
      </>
    ),
  };

  return (
    <ViewLayout
      choices={convergence ? <Keys keys={convergence.keys} /> : choices}
      notes={(convergence ?? scene).notes}
      panel={
        tool && (
          <Form key={tool} isDense>
            {panels[tool]}
          </Form>
        )
      }
      toolBar={<ToolBar />}
    >
      {convergence ? (
        <Plot key="convergence" ref={plot} scene={convergence} />
      ) : (
        <Plot
          ref={plot}
          scene={scene}
          overlay={overlay}
          movedView={keptView.get}
          onMove={keptView.set}
          onTap={onTap}
          onHandleDrag={onHandleDrag}
          onLongPress={onPress}
          onDraw={onDraw}
        />
      )}
      <ZoomButtons plot={plot} />
    </ViewLayout>
  );
}
