import { act, renderHook } from '@testing-library/react-native';
import { useJob } from '@/contexts/job';
import { ServicesContext } from '@/contexts/services';

const services = { yieldToUi: () => new Promise((resolve) => setTimeout(resolve, 10)) };
const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A request whose job fills so many slices, and counts those that were done. */
function request(name, slices) {
  function* start() {
    for (; start.done < slices; start.done++) {
      jest.setSystemTime(Date.now() + 5);
      yield 0;
    }
    return { name };
  }
  start.done = 0;
  return start;
}

test('the latest request wins, and the result before it stands meanwhile', async () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useJob, { wrapper, initialProps: request('first', 3) });
  expect(result.current).toBeNull();
  await pass(100);
  expect(result.current).toEqual({ name: 'first' });

  const overtaken = request('overtaken', 20);
  rerender(overtaken);
  await pass(50);
  rerender(request('latest', 3));
  expect(result.current).toEqual({ name: 'first' });
  await pass(1000);
  expect(result.current).toEqual({ name: 'latest' });
  expect(overtaken.done).toBe(5);

  rerender(request('short', 0));
  expect(result.current).toEqual({ name: 'short' });
});
