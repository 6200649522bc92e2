import { useEffect, useMemo, useState } from 'react';
import { runSlice, runSliced, type Job } from '@/lib/job';
import { useServices } from './services';

/** A job's result, or null while it works in slices. A short job is done within the first render. `start` must be memoised. */
export function useJob<Result>(start: () => Job<Result>): Result | null {
  const { yieldToUi } = useServices();
  const begun = useMemo(() => {
    const job = start();
    return { job, first: runSlice(job) };
  }, [start]);
  const [late, setLate] = useState<{ job: Job<Result>; result: Result } | null>(null);

  useEffect(() => {
    const { job, first } = begun;
    if (first.done) return;
    let isWanted = true;
    // A job that is no longer wanted is never resumed.
    const pause = (): Promise<void> => yieldToUi().then(() => (isWanted ? undefined : new Promise(() => {})));
    pause()
      .then(() => runSliced(job, pause))
      .then((result) => setLate({ job, result }));
    return () => {
      isWanted = false;
    };
  }, [begun, yieldToUi]);

  if (begun.first.done) return begun.first.value;
  return late?.job === begun.job ? late.result : null;
}
