import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { ExtraOrbit } from '@/lib/phase/extra-orbit';
import { tracking } from '@/lib/plot/curves/run-tracks';
import type { Track } from '@/lib/plot/curves/track';
import type { View } from '@/lib/plot/view/viewport';
import type { FinishedRun } from '@/lib/solver/run';
import { useJob } from './job';
import { requiredContext } from './required-context';

export interface PlotChoices {
  /** Indices of the variables that the graph leaves out. */
  hidden: number[];
  log: boolean;
  errors: boolean;
  /** The phase plane's horizontal and vertical variable. */
  axes: [number, number];
  /** Null until the user has chosen. */
  equalScales: boolean | null;
  field: boolean;
  nullclines: boolean;
  equilibria: boolean;
  orbits: ExtraOrbit[];
}

/** Where the user has moved each plot, and what its axes meant then. It changes with every frame, so it is not state. */
export type MovedViews = Map<'graph' | 'phase', { view: View; meaning: string }>;

interface Plots {
  run: FinishedRun;
  /** Each variable's plain track, or null while they are being indexed. */
  tracks: Track[] | null;
  choices: PlotChoices;
  choose: (change: (old: PlotChoices) => Partial<PlotChoices>) => void;
  movedViews: MovedViews;
}

interface Cursor {
  row: number | null;
  setRow: (row: number | null) => void;
}

const FIRST_CHOICES: PlotChoices = {
  hidden: [],
  log: false,
  errors: false,
  axes: [0, 1],
  equalScales: null,
  field: true,
  nullclines: false,
  equilibria: true,
  orbits: [],
};

const [PlotsContext, usePlots] = requiredContext<Plots>('Plots');
const [CursorContext, useCursor] = requiredContext<Cursor>('Plots');
export { useCursor, usePlots };

/** What the graph and the phase plane of one run share, and keep while another view is open. */
export function PlotProvider({ run, children }: PropsWithChildren<{ run: FinishedRun }>): ReactNode {
  const tracks = useJob(useCallback(() => tracking(run), [run]));
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [movedViews] = useState<MovedViews>(() => new Map());
  const [row, setRow] = useState<number | null>(null);

  const plots = useMemo(
    (): Plots => ({
      run,
      tracks,
      choices,
      movedViews,
      choose: (change) => setChoices((old) => ({ ...old, ...change(old) })),
    }),
    [run, tracks, choices, movedViews],
  );
  const cursor = useMemo(() => ({ row, setRow }), [row]);
  return (
    <PlotsContext value={plots}>
      <CursorContext value={cursor}>{children}</CursorContext>
    </PlotsContext>
  );
}
