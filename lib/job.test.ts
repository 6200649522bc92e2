import { runSliced } from './job';

test('a job pauses each time it has worked for 5 ms, and reports its progress', async () => {
  jest.useFakeTimers();
  function* job() {
    for (let chunk = 1; chunk <= 10; chunk++) {
      jest.advanceTimersByTime(2);
      yield chunk / 10;
    }
    return 'result';
  }
  const progress = [];
  expect(await runSliced(job(), async (fraction) => void progress.push(fraction))).toBe('result');
  expect(progress).toEqual([0.3, 0.6, 0.9]);
});
