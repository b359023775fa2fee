import { dehydrate, MutationObserver, onlineManager } from '@tanstack/react-query';

import { createTestEnvironment } from '@test/createTestEnvironment';

import { createPersistOptions, createQueryClient } from './queryClient';

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(false);
});

afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

/** Returns a client with a mutation that waits for a connection and whose screen has closed. */
function createClientWithPausedMutation() {
  const queryClient = createQueryClient();
  const observer = new MutationObserver(queryClient, {
    mutationFn: async () => {},
    networkMode: 'online',
  });
  const unsubscribe = observer.subscribe(() => {});
  void observer.mutate();
  unsubscribe();
  return queryClient;
}

it('does not spin a zero-delay timer for a paused mutation', () => {
  createClientWithPausedMutation();
  jest.advanceTimersByTime(10);
  const startedAt = jest.now();

  jest.advanceTimersToNextTimer();

  expect(jest.now() - startedAt).toBeGreaterThan(100);
});

it('persists no paused mutation', () => {
  const { services } = createTestEnvironment();
  const { dehydrateOptions } = createPersistOptions(services, 'user-1', () => true);

  expect(dehydrate(createClientWithPausedMutation(), dehydrateOptions).mutations).toEqual([]);
});
