import { createFakeClock } from '../../test/fakes/fakeClock';
import { createProgressReporter, runStepsWithProgress, TaskCancelledError } from './longTask';

/** A task of four steps of 25 ms each. */
function createTestTask() {
  const clock = createFakeClock();
  const abortController = new AbortController();
  const onProgress = jest.fn();

  function* computeResult() {
    for (const progress of [0.25, 0.5, 0.75, 1]) {
      clock.stallThread(0.025);
      yield progress;
    }
    return 'result';
  }

  function runTask() {
    const control = { signal: abortController.signal, onProgress };
    return runStepsWithProgress(computeResult(), createProgressReporter(clock, control));
  }

  return { clock, abortController, onProgress, runTask };
}

it('resolves with the result of the steps', async () => {
  await expect(createTestTask().runTask()).resolves.toBe('result');
});

it('yields to the event loop only after 40 ms of work', async () => {
  const { clock, runTask } = createTestTask();
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');

  await runTask();

  expect(yieldToEventLoop).toHaveBeenCalledTimes(2);
});

it('reports the progress whenever it yields', async () => {
  const { onProgress, runTask } = createTestTask();

  await runTask();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('runs no step after a cancellation', async () => {
  const { clock, abortController, onProgress, runTask } = createTestTask();
  onProgress.mockImplementation(() => abortController.abort());

  await expect(runTask()).rejects.toThrow(TaskCancelledError);

  expect(clock.getMonotonicSeconds()).toBeCloseTo(0.05);
});
