import { type ReactNode, useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { createLiveEventsClient } from '@/live/liveEventsClient';
import { type ConnectionType, useIsForeground, useServices } from '@/services';

import { LiveEventsContext } from './useLiveEvent';

/** Keeps the socket open while the app is in the foreground and has a connection. */
export function LiveEventsProvider({ children }: { children: ReactNode }) {
  const { config, network, transport } = useServices();
  const { token } = useSession();
  const isForeground = useIsForeground();
  const [client] = useState(() => createLiveEventsClient(transport, config.apiUrl));
  const [connectionType, setConnectionType] = useState<ConnectionType | null>(null);

  useEffect(() => network.subscribe(setConnectionType), [network]);

  // A switch between Wi-Fi and mobile data breaks a socket without closing it.
  useEffect(() => {
    if (!isForeground || connectionType === 'offline') return;
    client.connect(token);
    return client.disconnect;
  }, [client, connectionType, isForeground, token]);

  return <LiveEventsContext value={client}>{children}</LiveEventsContext>;
}
