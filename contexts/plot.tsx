import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { FIRST_GRAPH_CHOICES, graphScene, type GraphChoices, type GraphScene } from '@/lib/plot/scenes/graph';
import { FIRST_PHASE_CHOICES, phaseScene, type PhaseChoices, type PhaseScene } from '@/lib/plot/scenes/phase';
import type { Study } from '@/lib/plot/scenes/study';
import type { MovedView } from '@/lib/plot/view/opening';
import { useJob } from './job';
import { requiredContext } from './required-context';
import { useTranslate } from './settings';
import { useStudy } from './study';

/** Where the user has moved a plot. It changes with every frame of a gesture, so it is not state. */
export interface KeptView {
  get: () => MovedView | null;
  set: (moved: MovedView | null) => void;
  /** Calls `listener` after each change, until the function that it returns is called. */
  listen: (listener: () => void) => () => void;
}

/** What belongs to the user in one plot. It outlives the plot's screen, and any change of the Study. */
export interface PlotState<Choices> {
  choices: Choices;
  choose: (change: (old: Choices) => Partial<Choices>) => void;
  keptView: KeptView;
}

interface Plots {
  graph: PlotState<GraphChoices>;
  phase: PlotState<PhaseChoices>;
}

interface Cursor {
  /** Null while it is hidden. */
  x: number | null;
  setX: (x: number | null) => void;
}

const [PlotsContext, usePlots] = requiredContext<Plots>('Plots');
const [CursorContext, useCursor] = requiredContext<Cursor>('Plots');
export { useCursor };

function createKeptView(): KeptView {
  let kept: MovedView | null = null;
  const listeners = new Set<() => void>();
  return {
    get: () => kept,
    set(moved) {
      kept = moved;
      listeners.forEach((listener) => listener());
    },
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function usePlotState<Choices>(first: Choices): PlotState<Choices> {
  const [choices, setChoices] = useState(first);
  const [keptView] = useState(createKeptView);
  const choose = useCallback<PlotState<Choices>['choose']>(
    (change) => setChoices((old) => ({ ...old, ...change(old) })),
    [],
  );
  return useMemo(() => ({ choices, choose, keptView }), [choices, choose, keptView]);
}

export function PlotProvider({ children }: PropsWithChildren): ReactNode {
  const graph = usePlotState(FIRST_GRAPH_CHOICES);
  const phase = usePlotState(FIRST_PHASE_CHOICES);
  const [x, setX] = useState<number | null>(null);
  const plots = useMemo(() => ({ graph, phase }), [graph, phase]);
  const cursor = useMemo(() => ({ x, setX }), [x]);
  return (
    <PlotsContext value={plots}>
      <CursorContext value={cursor}>{children}</CursorContext>
    </PlotsContext>
  );
}

/** `scene` is null until the first is ready. After a change, the one before stands until the next is. */
type Shown<Choices, Shape> = PlotState<Choices> & { study: Study; scene: Shape | null };

export function useGraph(): Shown<GraphChoices, GraphScene> {
  const t = useTranslate();
  const study = useStudy();
  const { graph } = usePlots();
  const { choices } = graph;
  const scene = useJob(useCallback(() => graphScene(study, choices, t), [study, choices, t]));
  return { ...graph, study, scene };
}

export function usePhasePlane(): Shown<PhaseChoices, PhaseScene> {
  const t = useTranslate();
  const study = useStudy();
  const { phase } = usePlots();
  const { choices } = phase;
  const scene = useJob(useCallback(() => phaseScene(study, choices, t), [study, choices, t]));
  return { ...phase, study, scene };
}

/** The first variable that the graph does not hide. */
export function useFirstShownVariable(): number {
  const { hidden } = usePlots().graph.choices;
  return Math.max(
    0,
    useStudy().model.variables.findIndex((_, i) => !hidden.includes(i)),
  );
}
