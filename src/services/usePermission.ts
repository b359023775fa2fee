import { useCallback, useEffect, useState } from 'react';

import type { PermissionService, PermissionStatus } from './permission';
import { useServices } from './ServicesProvider';

interface PermissionState {
  /** Null until the first read finishes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Tracks a permission, and reads it again when the user returns from the system settings. */
export function usePermission(service: PermissionService): PermissionState {
  const { appState } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = () => void service.getPermission().then(setStatus);
    readStatus();
    return appState.subscribe((isForeground) => {
      if (isForeground) readStatus();
    });
  }, [appState, service]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await service.requestPermission();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [service]);

  return { status, requestPermission };
}
