import { runInSlices, yieldIfBusy, yieldToEventLoop } from './scheduling';

let clockMs = 0;

beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => clockMs));
afterEach(yieldToEventLoop);

function scheduleTask() {
  const task = jest.fn();
  setTimeout(task, 0);
  return task;
}

function* workInSteps(stepCount, stepMs) {
  for (let index = 0; index < stepCount; index++) {
    clockMs += stepMs;
    yield;
  }
}

test('a long job lets another task run before it ends', async () => {
  const task = scheduleTask();
  await runInSlices(workInSteps(5, 4));
  expect(task).toHaveBeenCalled();
});

test('a short job ends in the task that began it', async () => {
  const task = scheduleTask();
  await runInSlices(workInSteps(5, 1));
  expect(task).not.toHaveBeenCalled();
});

test('time spent waiting does not count as work', async () => {
  await yieldIfBusy();
  await yieldToEventLoop();
  clockMs += 1000;
  const task = scheduleTask();
  await yieldIfBusy();
  expect(task).not.toHaveBeenCalled();
});
