import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useCursor, usePlots } from '@/contexts/plot';
import { useServices } from '@/contexts/services';
import { useTranslate } from '@/contexts/settings';
import { useColors } from '@/contexts/theme';
import { runSliced } from '@/lib/job';
import { equilibriumAt, type Equilibrium } from '@/lib/phase/equilibria';
import { MAX_EXTRA_ORBITS, orbitThrough } from '@/lib/phase/extra-orbit';
import { flowOf } from '@/lib/phase/flow';
import { portraitOf } from '@/lib/phase/portrait';
import { exitOf, firstPhaseView } from '@/lib/plot/scenes/first-view';
import { nearestRow } from '@/lib/plot/curves/nearest';
import type { Track } from '@/lib/plot/curves/track';
import { toValues } from '@/lib/plot/view/viewport';
import { plot, size } from '@/lib/theme';
import { CursorMark } from '../../plot/cursor-mark';
import { exitNote } from '../../plot/exit-note';
import { PlotView } from '../../plot/plot-view';
import { Readout } from '../../plot/readout';
import { useCursorPoints } from '../../plot/use-cursor-points';
import type { PlotTouch } from '../../plot/use-gestures';
import { Button } from '../../ui/button';
import { EndMarks } from './end-marks';
import { EquilibriumCallout, EquilibriumMarks } from './equilibrium-marks';
import { FlowPicture } from './flow-picture';
import { OrbitPicture } from './orbit-picture';
import { PhaseChoices } from './phase-choices';

/** Starts another orbit through a pressed point. */
function useOrbitStarter(): PlotTouch {
  const { run, choices, choose } = usePlots();
  const { yieldToUi } = useServices();
  const [across] = choices.axes;
  return useCallback(
    (pixel, frame) => {
      const inOrder = (u: number, v: number): number[] => (across === 0 ? [u, v] : [v, u]);
      const { x, y } = toValues(frame, pixel);
      const job = orbitThrough(
        run.prepared,
        inOrder(x, y),
        inOrder(frame.view.x.radius, frame.view.y.radius),
      );
      runSliced(job, yieldToUi).then((orbit) =>
        choose(({ orbits }) => ({ orbits: [...orbits, orbit].slice(-MAX_EXTRA_ORBITS) })),
      );
    },
    [run, across, choose, yieldToUi],
  );
}

export function PhasePlane({ tracks }: { tracks: Track[] }): ReactNode {
  const t = useTranslate();
  const colors = useColors();
  const { run, choices, choose } = usePlots();
  const { row, setRow } = useCursor();
  const { axes, orbits, equilibria } = choices;
  const { variables, x0, xEnd } = run.prepared;
  const startOrbit = useOrbitStarter();

  const { curves, home, exits, names, flow, portrait } = useMemo(() => {
    const [across, up] = axes.map((variable) => tracks[variable]);
    const found = flowOf(run.prepared, axes[0]);
    const first = firstPhaseView(run, across, up);
    return {
      curves: [{ across, up, direction: Math.sign(xEnd - x0) }],
      home: first,
      exits: [exitOf(across, first.view.x), exitOf(up, first.view.y)],
      names: { x: variables[axes[0]], y: variables[axes[1]] },
      flow: found,
      portrait: typeof found === 'string' ? null : portraitOf(found),
    };
  }, [run, tracks, axes, variables, x0, xEnd]);
  const extraCurves = useMemo(
    () =>
      orbits.map(({ halves }) =>
        halves.map((half) => ({
          across: half.tracks[axes[0]],
          up: half.tracks[axes[1]],
          direction: half.direction,
        })),
      ),
    [orbits, axes],
  );
  const equalScales = choices.equalScales ?? home.suitsEqualScales;

  // A tapped equilibrium takes the cursor's place, and holds only for the axes it was found in.
  const [tapped, setTapped] = useState<{ point: Equilibrium; axes: number[] } | null>(null);
  const described = row === null && equilibria && tapped?.axes === axes ? tapped.point : null;
  const moveCursor = useCallback<PlotTouch>(
    (pixel, frame) => setRow(nearestRow(curves, frame, pixel)),
    [curves, setRow],
  );
  const onTap = useCallback<PlotTouch>(
    (pixel, frame) => {
      const point =
        portrait && equilibria
          ? equilibriumAt(portrait.samples(frame), portrait.equilibria(frame), pixel, size.target / 2)
          : null;
      setTapped(point && { point, axes });
      if (point) setRow(null);
      else moveCursor(pixel, frame);
    },
    [portrait, equilibria, axes, setRow, moveCursor],
  );
  const handles = useCursorPoints(curves);

  const notes = exits.flatMap((exit, k) => (exit ? exitNote(variables[axes[k]], exit, t) : []));
  notes.push(t(typeof flow === 'string' ? `phase.${flow}` : 'phase.hint'));

  return (
    <PlotView
      plot="phase"
      home={home.view}
      meaning={axes.join()}
      description={t('phase.description', { horizontal: names.x, vertical: names.y })}
      names={names}
      equalScales={equalScales}
      choices={<PhaseChoices equalScales={equalScales} hasFlow={portrait !== null} />}
      notes={notes}
      extraButton={
        orbits.length > 0 && (
          <Button
            testID="clear-orbits"
            iconOnly
            icon="trash-2"
            label={t('phase.clearOrbits')}
            onPress={() => choose(() => ({ orbits: [] }))}
          />
        )
      }
      picture={
        <>
          {portrait && <FlowPicture portrait={portrait} />}
          {extraCurves.map((halves, k) => (
            <OrbitPicture
              key={k}
              testID="extra-orbit"
              curves={halves}
              color={colors.extraOrbit}
              width={plot.thinCurve}
            />
          ))}
          <OrbitPicture
            testID="orbit"
            curves={curves}
            color={colors.ink}
            width={variables.length > 2 ? plot.thinCurve : plot.curve}
          />
        </>
      }
      marks={
        <>
          <EndMarks orbit={curves[0]} />
          {portrait && equilibria && <EquilibriumMarks portrait={portrait} names={names} />}
          {row !== null && <CursorMark at={handles[0]} color={colors.chalk} />}
          {row !== null && <Readout row={row} variables={axes} about={handles[0]} />}
          {described && <EquilibriumCallout point={described} names={names} />}
        </>
      }
      handles={handles}
      onTap={onTap}
      onHandleDrag={moveCursor}
      onLongPress={portrait ? startOrbit : undefined}
    />
  );
}
