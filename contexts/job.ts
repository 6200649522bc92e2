import { useCallback, useEffect, useMemo, useState } from 'react';
import { runSlice, runSliced, type Job } from '@/lib/job';
import { useServices } from './services';

/** Works on a job in slices, from the next pause on, and returns the function that drops it. */
export function startJob<Result>(
  job: Job<Result>,
  yieldToUi: () => Promise<void>,
  onDone: (result: Result) => void,
  onFault?: (fault: unknown) => void,
): () => void {
  let isWanted = true;
  // A job that is no longer wanted is never resumed.
  const pause = (): Promise<void> => yieldToUi().then(() => (isWanted ? undefined : new Promise(() => {})));
  pause()
    .then(() => runSliced(job, pause))
    .then((result) => isWanted && onDone(result), onFault);
  return () => {
    isWanted = false;
  };
}

/**
 * Runs the job that `start` makes, and drops it as soon as `start` changes: the latest request wins.
 * A short job is done within the render that asks for it. While a long one works in slices, the result before it
 * stands, or null if there is none. `start` must be memoised.
 */
export function useJob<Result extends object>(start: () => Job<Result>): Result | null {
  const { yieldToUi } = useServices();
  const { job, first } = useMemo(() => {
    const begun = start();
    return { job: begun, first: runSlice(begun) };
  }, [start]);
  const [latest, setLatest] = useState(first.done ? first.value : null);
  if (first.done && first.value !== latest) setLatest(first.value);

  useEffect(() => (first.done ? undefined : startJob(job, yieldToUi, setLatest)), [job, first, yieldToUi]);

  return latest;
}

export interface Answer<Request, Result> {
  request: Request;
  result: Result;
}

/**
 * As `useJob`, for what a slider asks for. One draft's job is finished before the next draft's is begun, or slow work
 * would show nothing until the finger rests. `wanted` and `start` must be memoised.
 */
export function useDraftedJob<Request extends { isDraft: boolean }, Result>(
  wanted: Request,
  start: (request: Request) => Job<Result>,
): Answer<Request, Result> | null {
  const [begun, setBegun] = useState(wanted);
  const answer = useJob(useCallback(() => answering(begun, start), [begun, start]));
  if (wanted !== begun && (!wanted.isDraft || !begun.isDraft || answer?.request === begun)) setBegun(wanted);
  return answer;
}

function* answering<Request, Result>(
  request: Request,
  start: (request: Request) => Job<Result>,
): Job<Answer<Request, Result>> {
  return { request, result: yield* start(request) };
}
