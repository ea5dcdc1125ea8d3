import { createCheckpoint } from '@/utils/async/checkpoint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('sets no timer within a time slice', async () => {
  await createCheckpoint(new AbortController().signal)();

  expect(jest.getTimerCount()).toBe(0);
});

test('yields to the event loop after a time slice', () => {
  const checkpoint = createCheckpoint(new AbortController().signal);
  jest.advanceTimersByTime(20);

  void checkpoint();

  expect(jest.getTimerCount()).toBe(1);
});

test('rejects after an abort', async () => {
  const controller = new AbortController();
  const checkpoint = createCheckpoint(controller.signal);

  controller.abort();

  await expect(checkpoint()).rejects.toThrow('aborted');
});
