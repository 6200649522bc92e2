/** Long work that pauses about every millisecond, yielding how far it has come, from 0 to 1. */
export type Job<Result> = Generator<number, Result, void>;

const SLICE_MS = 5;

export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const state = job.next();
    if (state.done) return state.value;
  }
}

/** The result that is known for `key`; failing that, the job's, which is then known. */
export function* remembered<Key extends object, Result>(
  known: WeakMap<Key, Result>,
  key: Key,
  job: Job<Result>,
): Job<Result> {
  const result = known.get(key) ?? (yield* job);
  known.set(key, result);
  return result;
}

/** Works on a job for one slice of time. */
export function runSlice<Result>(job: Job<Result>): IteratorResult<number, Result> {
  const deadline = Date.now() + SLICE_MS;
  let state = job.next();
  while (!state.done && Date.now() < deadline) state = job.next();
  return state;
}

/** Runs a job in slices. `pause` lets the screen work between them, and is told the progress. */
export async function runSliced<Result>(
  job: Job<Result>,
  pause: (progress: number) => Promise<void>,
): Promise<Result> {
  for (;;) {
    const state = runSlice(job);
    if (state.done) return state.value;
    await pause(state.value);
  }
}
