import { useCallback, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Translate } from '@/lib/i18n/translate';
import type { Job } from '@/lib/job';
import { FIRST_GRAPH_CHOICES, graphScene, type GraphChoices, type GraphScene } from '@/lib/plot/scenes/graph';
import { phaseScene, type PhaseScene } from '@/lib/plot/scenes/phase';
import { FIRST_PHASE_CHOICES, type PhaseChoices } from '@/lib/plot/scenes/phase-choices';
import type { Study } from '@/lib/plot/scenes/study';
import type { MovedView } from '@/lib/plot/view/opening';
import type { Frame } from '@/lib/plot/view/viewport';
import { useDraftedJob, useJob } from './job';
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
  /** The place of a tapped equilibrium, by variable. It and the cursor each take the other's place. */
  equilibrium: number[] | null;
  setEquilibrium: (place: number[] | null) => void;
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

function useCursorState(): Cursor {
  const [x, putX] = useState<number | null>(null);
  const [equilibrium, putEquilibrium] = useState<number[] | null>(null);
  const setX = useCallback<Cursor['setX']>((next) => {
    putX(next);
    putEquilibrium(null);
  }, []);
  const setEquilibrium = useCallback<Cursor['setEquilibrium']>((place) => {
    putX(null);
    putEquilibrium(place);
  }, []);
  return useMemo(() => ({ x, setX, equilibrium, setEquilibrium }), [x, setX, equilibrium, setEquilibrium]);
}

export function PlotProvider({ children }: PropsWithChildren): ReactNode {
  const graph = usePlotState(FIRST_GRAPH_CHOICES);
  const phase = usePlotState(FIRST_PHASE_CHOICES);
  const cursor = useCursorState();
  const plots = useMemo(() => ({ graph, phase }), [graph, phase]);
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

/** The frame that the plot last drew, for which the portrait is worked out. */
interface Framed {
  frame: Frame | null;
  setFrame: (frame: Frame) => void;
  /** The scene holds that frame's portrait. */
  isComplete: boolean;
}

function phaseSceneFor({
  study,
  choices,
  t,
  frame,
}: {
  study: Study;
  choices: PhaseChoices;
  t: Translate;
  frame: Frame | null;
}): Job<PhaseScene> {
  return phaseScene(study, choices, t, frame);
}

export function usePhasePlane(): Shown<PhaseChoices, PhaseScene> & Framed {
  const t = useTranslate();
  const study = useStudy();
  const { phase } = usePlots();
  const { choices } = phase;
  const [frame, setFrame] = useState<Frame | null>(null);
  const wanted = useMemo(
    () => ({ study, choices, t, frame, isDraft: study.isDraft }),
    [study, choices, t, frame],
  );
  const answer = useDraftedJob(wanted, phaseSceneFor);
  const isComplete = frame !== null && answer?.request === wanted;
  return { ...phase, study, scene: answer?.result ?? null, frame, setFrame, isComplete };
}

/** The first variable that the graph does not hide. */
export function useFirstShownVariable(): number {
  const { hidden } = usePlots().graph.choices;
  return Math.max(
    0,
    useStudy().model.variables.findIndex((_, i) => !hidden.includes(i)),
  );
}
