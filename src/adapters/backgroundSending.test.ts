import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createBackgroundSending, defineBackgroundSendingTask } from './backgroundSending';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function runTask(sendQueue: () => Promise<void>) {
  defineBackgroundSendingTask(sendQueue, jest.fn());
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return executeTask({} as never);
}

beforeEach(() => jest.resetAllMocks());

it('tells the system that a run succeeded', async () => {
  expect(await runTask(async () => {})).toBe('success');
});

it('tells the system that a run failed', async () => {
  expect(await runTask(() => Promise.reject(new Error('The keychain is locked')))).toBe('failed');
});

it('does not unregister the task while its registration is pending', async () => {
  jest.mocked(BackgroundTask.registerTaskAsync).mockReturnValue(new Promise(() => {}));
  const { setEnabled } = createBackgroundSending();
  void setEnabled(true);
  void setEnabled(false);
  await new Promise((resolve) => setTimeout(resolve));
  expect(BackgroundTask.unregisterTaskAsync).not.toHaveBeenCalled();
});

it('registers the task again after a failed attempt', async () => {
  jest.mocked(BackgroundTask.registerTaskAsync).mockRejectedValueOnce(new Error('Unavailable'));
  const { setEnabled } = createBackgroundSending();
  await Promise.allSettled([setEnabled(true), setEnabled(true)]);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(2);
});
