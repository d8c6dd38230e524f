import { paced } from '@/lib/progress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long job gives way on a timer, and stops once it is not wanted', async () => {
  const show = jest.fn();
  const job = new AbortController();
  const onProgress = paced(show, job.signal);
  await onProgress(0.1);
  expect(show).not.toHaveBeenCalled();

  jest.advanceTimersByTime(60);
  const pause = onProgress(0.5);
  expect([show.mock.calls, jest.getTimerCount()]).toEqual([[[0.5]], 1]);
  job.abort();
  jest.runAllTimers();
  await expect(pause).rejects.toThrow('no longer wanted');
});
