import { GroupQueue } from './GroupQueue';

/** A job is its own size, and its result is ten times that. */
function createQueue() {
  const runGroup = jest.fn(async (_key, jobs) => jobs.map((job) => job * 10));
  const queue = new GroupQueue({ runGroup, getJobSize: (job) => job, maxGroupSize: 5 });
  const runJobs = (jobs) => jobs.map((job) => queue.runJob('first', job));
  return { queue, runGroup, runJobs };
}

test('each job gets its own result', async () => {
  expect(await Promise.all(createQueue().runJobs([1, 2, 3]))).toEqual([10, 20, 30]);
});

test('jobs that arrive while a group runs are grouped up to the size limit', async () => {
  const { runGroup, runJobs } = createQueue();
  await Promise.all(runJobs([1, 2, 3, 9, 1]));
  expect(runGroup.mock.calls.map(([, jobs]) => jobs)).toEqual([[1], [2, 3], [9], [1]]);
});

test('a failed group does not affect the next one', async () => {
  const { runGroup, runJobs } = createQueue();
  runGroup.mockRejectedValueOnce(new Error('Connection lost'));
  expect(await Promise.allSettled(runJobs([1, 2]))).toMatchObject([
    { status: 'rejected' },
    { value: 20 },
  ]);
});

test('a key does not wait for another key', async () => {
  const { queue, runGroup, runJobs } = createQueue();
  runGroup.mockReturnValueOnce(new Promise(() => {}));
  runJobs([1]);
  expect(await queue.runJob('second', 2)).toBe(20);
});
