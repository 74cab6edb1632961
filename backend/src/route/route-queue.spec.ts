import { RouteQueue } from './route-queue';

const createJob = (durationMs) =>
  jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs, 'route')));

async function runJobs(queue, jobs) {
  const results = jobs.map((job) => queue.runJob(job).catch((error) => error.getStatus()));
  await jest.runAllTimersAsync();
  return Promise.all(results);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs no more jobs at once than its concurrency', async () => {
  const queue = new RouteQueue(2, 10);
  const job = createJob(100);
  for (let index = 0; index < 5; index += 1) queue.runJob(job);
  await jest.advanceTimersByTimeAsync(50);
  expect(job).toHaveBeenCalledTimes(2);
});

it('rejects the jobs past its queue limit with 503', async () => {
  const results = await runJobs(new RouteQueue(1, 1), Array(3).fill(createJob(100)));
  expect(results).toEqual(['route', 'route', 503]);
});

it('accepts jobs again once it has drained', async () => {
  const queue = new RouteQueue(1, 0);
  await runJobs(queue, Array(2).fill(createJob(100)));
  expect(await runJobs(queue, [createJob(100)])).toEqual(['route']);
});

it('rejects a job with 503 when it has waited longer than the app does', async () => {
  const results = await runJobs(new RouteQueue(1, 1), [createJob(10_000), createJob(100)]);
  expect(results).toEqual(['route', 503]);
});
