import type { Services } from '@/services/services';
import { loadStoredSession } from '@/session/sessionStorage';
import { loadSettings } from '@/settings/settingsStorage';

import { getUploadQueue } from './uploadQueue';

/** The entry point of the background task, which runs without a React tree. */
export async function sendQueueInBackground(services: Services): Promise<void> {
  const settings = await loadSettings(services.storage);
  const session = await loadStoredSession(services);
  if (!session) return;
  const queue = getUploadQueue(services);
  queue.setPhotosOnMobileData(settings.photosOnMobileData);
  queue.setAccount({ userId: session.user.id, token: session.token });
  await queue.sendReadyItems();
}
