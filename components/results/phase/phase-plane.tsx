import { useCallback, useMemo, type ReactNode } from 'react';
import { useCursor, usePhasePlane } from '@/contexts/plot';
import { useShowToast } from '@/contexts/toasts';
import { velocityAt } from '@/lib/phase/dynamics';
import { seedAt, withSeed } from '@/lib/plot/scenes/phase-choices';
import { regionOf } from '@/lib/plot/scenes/phase-plane';
import type { Frame, Point } from '@/lib/plot/view/viewport';
import { Keys } from '../keys';
import { PlotView } from '../plot-view';
import { Preparing } from '../preparing';
import { AxisPickers } from './axis-pickers';
import { PhaseControls } from './phase-controls';

export function PhasePlane(): ReactNode {
  const { study, scene, keptView, choices, choose, frame, setFrame } = usePhasePlane();
  const { equilibrium, setEquilibrium } = useCursor();
  const showToast = useShowToast();
  const { axes } = choices;
  const [run] = study.runs;

  const card = useMemo(() => equilibrium && scene?.cardFor(equilibrium), [scene, equilibrium]);
  const takeTap = useCallback(
    (pixel: Point, shown: Frame) => {
      const tapped = scene?.equilibriumTapped(pixel, shown, equilibrium);
      if (tapped) setEquilibrium(tapped.join() === equilibrium?.join() ? null : tapped);
      return !!tapped;
    },
    [scene, equilibrium, setEquilibrium],
  );
  const addOrbit = useCallback(
    (pixel: Point, shown: Frame) => {
      const seed = seedAt(axes, pixel, shown);
      const velocity = velocityAt(run, seed.start);
      if (!velocity.every(Number.isFinite)) showToast({ message: 'phase.undefinedHere' });
      else if (velocity.every((speed) => speed === 0)) showToast({ message: 'phase.restsHere' });
      else choose((old) => withSeed(old, seed));
    },
    [axes, run, choose, showToast],
  );

  if (!scene) return <Preparing />;
  return (
    <PlotView
      study={study}
      scene={scene}
      keptView={keptView}
      choices={
        <AxisPickers variables={study.model.variables} axes={axes} choose={choose}>
          <Keys isBeside keys={scene.keys} />
        </AxisPickers>
      }
      viewControls={
        <PhaseControls
          scene={scene}
          choices={choices}
          choose={choose}
          onFill={() => choose(() => ({ fill: frame && regionOf(axes, frame, 0) }))}
        />
      }
      card={card}
      takeTap={takeTap}
      onLongPress={scene.hasFlow ? addOrbit : undefined}
      onDraw={setFrame}
    />
  );
}
