import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useJob } from '@/contexts/job';
import { useCursor, usePlots } from '@/contexts/plot';
import { useTranslate } from '@/contexts/settings';
import { compileExact } from '@/lib/plot/curves/exact-curve';
import { exitOf, firstGraphView } from '@/lib/plot/scenes/first-view';
import { nearestRow, rowNearestX } from '@/lib/plot/curves/nearest';
import { retracking, type TrackKind } from '@/lib/plot/curves/run-tracks';
import { trackOfX, type Track } from '@/lib/plot/curves/track';
import { toValues } from '@/lib/plot/view/viewport';
import { exitNote } from '../../plot/exit-note';
import { PlotView } from '../../plot/plot-view';
import { useCursorPoints } from '../../plot/use-cursor-points';
import type { PlotTouch } from '../../plot/use-gestures';
import { GraphMarks } from './graph-marks';
import { GraphPicture } from './graph-picture';
import { Legend } from './legend';

/** The tracks for the chosen y axis. Until they are ready, the last ones stay on the screen. */
function useShownTracks(plain: Track[]): TrackKind & { tracks: Track[] } {
  const { run, choices } = usePlots();
  const { log, errors } = choices;
  const ready = useJob(useCallback(() => retracking(run, plain, { log, errors }), [run, plain, log, errors]));
  const [shown, setShown] = useState({ log: false, errors: false, tracks: plain });
  if (ready && ready !== shown.tracks) setShown({ log, errors, tracks: ready });
  return shown;
}

export function Graph({ tracks: plain }: { tracks: Track[] }): ReactNode {
  const t = useTranslate();
  const { run, choices } = usePlots();
  const { row, setRow } = useCursor();
  const { tracks, log, errors } = useShownTracks(plain);
  const { hidden } = choices;
  const { variables } = run.prepared;

  const { series, home, exits } = useMemo(() => {
    const across = trackOfX(run.points.x);
    const shown = tracks
      .map((up, variable) => ({ across, up, variable }))
      .filter(({ variable }) => !hidden.includes(variable));
    const framed = shown.map(({ up, variable }) => ({
      track: up,
      exact: errors ? undefined : run.exact?.[variable],
    }));
    const view = firstGraphView(run, framed, log);
    return {
      series: shown,
      home: view,
      exits: shown.flatMap(({ up, variable }) => {
        const exit = exitOf(up, view.y);
        return exit ? { ...exit, variable } : [];
      }),
    };
  }, [run, tracks, hidden, log, errors]);

  const exact = useMemo(() => run.prepared.exact?.map(compileExact), [run]);
  const handles = useCursorPoints(series);
  const onTap = useCallback<PlotTouch>(
    (pixel, frame) => setRow(nearestRow(series, frame, pixel)),
    [series, setRow],
  );
  const onHandleDrag = useCallback<PlotTouch>(
    (pixel, frame) => setRow(rowNearestX(run.points.x, toValues(frame, pixel).x)),
    [run, setRow],
  );

  const notes = exits.slice(0, 2).map((exit) => exitNote(variables[exit.variable], exit, t));
  if (series.length === 0) notes.push(t('graph.allHidden'));
  if (series.some(({ up }) => up.leavesOut)) notes.push(t('graph.notPositive'));

  return (
    <PlotView
      plot="graph"
      home={home}
      meaning={JSON.stringify({ log, errors })}
      description={t('graph.description', {
        names: series.map(({ variable }) => variables[variable]).join(', '),
      })}
      names={{ x: 'x', y: errors ? t('plot.error') : variables.length === 1 ? variables[0] : '' }}
      equalScales={false}
      choices={<Legend />}
      notes={notes}
      picture={<GraphPicture series={series} exact={errors ? undefined : exact} />}
      marks={<GraphMarks series={series} exits={exits} row={row} handles={handles} />}
      handles={handles}
      onTap={onTap}
      onHandleDrag={onHandleDrag}
    />
  );
}
