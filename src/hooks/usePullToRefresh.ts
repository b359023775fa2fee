import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner only for a refetch that the user asked for, not for background ones. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      // An offline refetch stays paused until reconnection, and so would the spinner.
      if (!onlineManager.isOnline()) return;
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
