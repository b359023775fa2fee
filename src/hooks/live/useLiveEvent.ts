import { createContext, useEffect, useEffectEvent } from 'react';

import type { LiveEvent, LiveEventsClient } from '@/live/liveEventsClient';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const LiveEventsContext = createContext<LiveEventsClient | null>(null);

type LiveEventOfType<Type extends LiveEvent['type']> = Extract<LiveEvent, { type: Type }>;

function isEventOfType<Type extends LiveEvent['type']>(
  event: LiveEvent,
  type: Type,
): event is LiveEventOfType<Type> {
  return event.type === type;
}

export function useLiveEventsClient(): LiveEventsClient {
  return useRequiredContext(LiveEventsContext, 'LiveEventsProvider');
}

/** Events are not replayed after a gap, so also refetch what they update on `ready`. */
export function useLiveEvent<Type extends LiveEvent['type']>(
  type: Type,
  onEvent: (event: LiveEventOfType<Type>) => void,
): void {
  const client = useLiveEventsClient();
  const handleEvent = useEffectEvent((event: LiveEvent) => {
    if (isEventOfType(event, type)) onEvent(event);
  });
  useEffect(() => client.subscribe((event) => handleEvent(event)), [client]);
}
