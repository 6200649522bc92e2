import type { ReactNode } from 'react';
import { useGraph } from '@/contexts/plot';
import { PlotView } from '../plot-view';
import { Preparing } from '../preparing';
import { GraphControls } from './graph-controls';
import { Legend } from './legend';

export function Graph(): ReactNode {
  const { study, scene, keptView, choices, choose } = useGraph();
  if (!scene) return <Preparing />;
  return (
    <PlotView
      study={study}
      scene={scene}
      keptView={keptView}
      choices={<Legend variables={study.model.variables} scene={scene} choices={choices} choose={choose} />}
      viewControls={<GraphControls study={study} choices={choices} choose={choose} />}
    />
  );
}
