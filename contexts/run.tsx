import { useCallback, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { solving, type Run } from '@/lib/analysis/run';
import { runSliced } from '@/lib/job';
import type { ProblemInput } from '@/lib/problem/input';
import type { Limits } from '@/lib/solver/spec';
import { requiredContext } from './required-context';
import { useServices } from './services';

export interface Result {
  /** Counts up with each run. */
  serial: number;
  run: Run;
  title: string;
  /** The text that was solved. The editor may have moved on since. */
  problem: ProblemInput;
}

interface Solver {
  /** From 0 to 1 while a run is under way, otherwise null. */
  progress: number | null;
  /** Resolves to whether there is a new result. It does nothing while a run is under way. */
  start: (problem: ProblemInput, title: string, limits: Limits) => Promise<boolean>;
  cancel: () => void;
}

const PROGRESS_INTERVAL_MS = 100;

const [ResultContext, useLatest] = requiredContext<{ result: Result | null }>('Run');
const [SolverContext, useSolver] = requiredContext<Solver>('Run');
/** Ends the run that is under way, if any, and drops its points. */
const [AbandonContext, useAbandonRun] = requiredContext<() => void>('Run');
export { useAbandonRun, useLatest, useSolver };

export function RunProvider({ children }: PropsWithChildren): ReactNode {
  const { yieldToUi } = useServices();
  // No function here may mention `latest`: a button that keeps an old `start` would then keep an old run's points.
  const [latest, setLatest] = useState<{ result: Result | null }>({ result: null });
  const [progress, setProgress] = useState<number | null>(null);
  const current = useRef<{ isCancelled: boolean } | null>(null);

  /** Stops the run if it is still going, and makes way for the next. */
  const release = useCallback(() => {
    if (current.current) current.current.isCancelled = true;
    current.current = null;
    setProgress(null);
  }, []);

  async function start(problem: ProblemInput, title: string, limits: Limits): Promise<boolean> {
    if (current.current) return false;
    const control = (current.current = { isCancelled: false });
    let shownAt = 0;
    const pause = (share: number): Promise<void> => {
      if (!control.isCancelled && Date.now() - shownAt >= PROGRESS_INTERVAL_MS) {
        shownAt = Date.now();
        setProgress(share);
      }
      return yieldToUi();
    };
    let isWanted = false;
    const run = await runSliced(
      solving(problem, limits, { isCancelled: () => control.isCancelled }),
      pause,
    ).finally(() => {
      isWanted = current.current === control;
      if (isWanted) release();
    });
    if (!isWanted || run.status === 'error') return false;
    setLatest((old) => ({ result: { serial: (old.result?.serial ?? 0) + 1, run, title, problem } }));
    return true;
  }

  function cancel(): void {
    if (current.current) current.current.isCancelled = true;
  }

  return (
    <SolverContext value={{ progress, start, cancel }}>
      <AbandonContext value={release}>
        <ResultContext value={latest}>{children}</ResultContext>
      </AbandonContext>
    </SolverContext>
  );
}
