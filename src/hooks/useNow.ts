import { useEffect, useState } from 'react';

import { useServices } from '@/services';

/** Returns milliseconds since the epoch, and re-renders every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timerId = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [clock, intervalMs]);
  return now;
}
