import { useCallback, type ReactNode } from 'react';
import { useGraph } from '@/contexts/plot';
import { startsWith } from '@/lib/plot/scenes/slope-field';
import type { PlotTouch } from '../../plot/use-gestures';
import { PlotView } from '../plot-view';
import { Preparing } from '../preparing';
import { GraphControls } from './graph-controls';
import { Legend } from './legend';

export function Graph(): ReactNode {
  const { study, scene, keptView, choices, choose } = useGraph();
  const addSolution = useCallback<PlotTouch>(
    (pixel, frame) => choose(({ starts }) => ({ starts: startsWith(starts, pixel, frame) })),
    [choose],
  );
  const chooseShown: typeof choose = (change) => {
    // A view that only Vary has held refits to the series that are left.
    if (keptView.get()?.isHeld) keptView.set(null);
    choose(change);
  };
  if (!scene) return <Preparing />;
  return (
    <PlotView
      study={study}
      scene={scene}
      keptView={keptView}
      choices={<Legend labels={scene.labels} keys={scene.keys} choices={choices} choose={chooseShown} />}
      viewControls={
        <GraphControls study={study} hasSlopes={scene.hasSlopes} choices={choices} choose={choose} />
      }
      onLongPress={scene.hasSlopes ? addSolution : undefined}
    />
  );
}
