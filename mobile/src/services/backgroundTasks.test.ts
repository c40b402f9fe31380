import { createDeferred } from '../../dev/testing/launchServices';
import { coalesceRuns } from './backgroundTasks';

test('triggers during a run share one further run', async () => {
  const firstRun = createDeferred();
  const task = jest.fn().mockReturnValueOnce(firstRun.promise).mockResolvedValue(undefined);
  const requestRun = coalesceRuns(task);

  const requests = [requestRun(), requestRun(), requestRun()];
  expect(task).toHaveBeenCalledTimes(1);
  firstRun.resolve();
  await Promise.all(requests);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a trigger during a run that fails is not lost', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(undefined);
  const requestRun = coalesceRuns(task);

  const results = await Promise.allSettled([requestRun(), requestRun()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
