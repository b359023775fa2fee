import { useEffect, useState } from 'react';

import { useServices } from '@/services';

/** Returns milliseconds since the epoch, updated every `intervalMs` and on return to the app. */
export function useNow(intervalMs: number): number {
  const { appState, clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timerId = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);
  return now;
}
