import { useCallback, useState, type ReactNode } from 'react';
import { usePhasePlane } from '@/contexts/plot';
import { seedsWith } from '@/lib/plot/scenes/phase';
import type { EquilibriumCard } from '@/lib/plot/scenes/scene';
import type { Frame, Point } from '@/lib/plot/view/viewport';
import { PlotView } from '../plot-view';
import { Preparing } from '../preparing';
import { AxisPickers, PhaseControls } from './phase-chips';

export function PhasePlane(): ReactNode {
  const { study, scene, keptView, choices, choose } = usePhasePlane();
  const { axes, equilibria } = choices;

  // A tapped equilibrium takes the cursor's place, and holds only for the axes it was found in.
  const [tapped, setTapped] = useState<{ card: EquilibriumCard; axes: number[] } | null>(null);
  const takeTap = useCallback(
    (pixel: Point, frame: Frame) => {
      const card = scene?.cardTapped(pixel, frame) ?? null;
      setTapped(card && { card, axes });
      return card !== null;
    },
    [scene, axes],
  );
  const addOrbit = useCallback(
    (pixel: Point, frame: Frame) => choose((old) => ({ seeds: seedsWith(old, pixel, frame) })),
    [choose],
  );

  if (!scene) return <Preparing />;
  return (
    <PlotView
      study={study}
      scene={scene}
      keptView={keptView}
      choices={
        <AxisPickers
          variables={study.model.variables}
          hasFlow={scene.hasFlow}
          choices={choices}
          choose={choose}
        />
      }
      viewControls={
        <PhaseControls
          equalScales={scene.axes.equalScales}
          hasFlow={scene.hasFlow}
          choices={choices}
          choose={choose}
        />
      }
      card={equilibria && tapped?.axes === axes ? tapped.card : null}
      takeTap={takeTap}
      onLongPress={scene.hasFlow ? addOrbit : undefined}
    />
  );
}
