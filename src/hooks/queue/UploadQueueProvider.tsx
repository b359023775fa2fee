import { type ReactNode, useEffect } from 'react';

import { useSession, useSettings } from '@/hooks';
import { useServices } from '@/services';

import { useSendResultEffects } from './useSendResultEffects';
import { useIsQueueLoaded, usePendingCount, useUploadQueue } from './useUploadQueue';

/** Runs the upload queue for the signed-in account. */
export function UploadQueueProvider({ children }: { children: ReactNode }) {
  const { backgroundSending, crashReporter } = useServices();
  const queue = useUploadQueue();
  const { token, user } = useSession();
  const { photosOnMobileData } = useSettings().settings;
  const isLoaded = useIsQueueLoaded();
  const hasUnsentItems = usePendingCount() > 0;

  useEffect(() => queue.setPhotosOnMobileData(photosOnMobileData), [queue, photosOnMobileData]);

  useEffect(() => {
    queue.setAccount({ userId: user.id, token });
    const stopQueue = queue.start();
    return () => {
      stopQueue();
      queue.setAccount(null);
    };
  }, [queue, token, user.id]);

  useEffect(() => {
    // iOS also mounts the app to run the task, which an unread queue must not unregister.
    if (isLoaded) backgroundSending.setEnabled(hasUnsentItems).catch(crashReporter.reportError);
  }, [backgroundSending, crashReporter, hasUnsentItems, isLoaded]);

  useSendResultEffects();

  return children;
}
