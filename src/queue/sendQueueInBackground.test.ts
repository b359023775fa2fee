import { saveSession } from '@/session/sessionStorage';
import { DEFAULT_SETTINGS, saveSettings } from '@/settings/settingsStorage';
import { createQueueEnvironment } from '@test/queueEnvironment';

import { sendQueueInBackground } from './sendQueueInBackground';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Leaves a scan and a report in storage, with the app closed and the device on mobile data. */
async function createClosedAppEnvironment() {
  const environment = createQueueEnvironment({ connectionType: 'offline' });
  await saveSession(environment.services, { ...environment.account, user: environment.user });
  await environment.enqueueItem('scan');
  await environment.enqueueItem('report');
  environment.getQueue().setAccount(null);
  environment.device.setState({ connectionType: 'mobile' });
  return environment;
}

it('sends a report and keeps a scan on mobile data', async () => {
  const { server, services } = await createClosedAppEnvironment();

  await sendQueueInBackground(services);

  expect([server.database.reports.size, server.database.trees.size]).toEqual([1, 0]);
});

it('follows the stored photosOnMobileData setting', async () => {
  const { server, services } = await createClosedAppEnvironment();
  await saveSettings(services.storage, { ...DEFAULT_SETTINGS, photosOnMobileData: true });

  await sendQueueInBackground(services);

  expect(server.database.trees.size).toBe(1);
});

it('sends nothing while signed out', async () => {
  const { server, services } = await createClosedAppEnvironment();
  await services.tokenStore.clearToken();

  await sendQueueInBackground(services);

  expect(server.requests).toEqual([]);
});

it('sends each item once when two runs share a process', async () => {
  const { countRequests, services } = await createClosedAppEnvironment();

  await Promise.all([sendQueueInBackground(services), sendQueueInBackground(services)]);

  expect(countRequests('put')).toBe(1);
});
