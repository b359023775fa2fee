import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ConnectionType, Services } from '@/services';

function setConnectionType(connectionType: ConnectionType): void {
  onlineManager.setOnline(connectionType !== 'offline');
}

/** Makes queries pause while offline, and refetch on reconnection and on return to the app. */
export function useQueryManagers({ appState, network }: Services): void {
  useEffect(() => {
    void network.getConnectionType().then(setConnectionType);
    return network.subscribe(setConnectionType);
  }, [network]);
  useEffect(
    () => appState.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [appState],
  );
}
