import { useEffect, useState } from 'react';

import type { LinkSource, Unsubscribe } from '@/services';

/**
 * Wraps `source` so that a link that arrives while nothing subscribes, as during sign-in, becomes
 * the next initial URL. Each link is delivered once.
 */
function createDeferredLinks(source: LinkSource): LinkSource & { connect(): Unsubscribe } {
  let pendingUrl = source.getInitialURL();
  let activeListener: ((url: string) => void) | null = null;

  return {
    prefixes: source.prefixes,
    connect: () =>
      source.subscribe((url) => {
        if (activeListener) activeListener(url);
        else pendingUrl = Promise.resolve(url);
      }),
    getInitialURL: () => {
      const initialUrl = pendingUrl;
      pendingUrl = Promise.resolve(null);
      return initialUrl;
    },
    subscribe: (listener) => {
      activeListener = listener;
      return () => {
        activeListener = null;
      };
    },
  };
}

/** Call it above `SessionProvider`, which remounts its children on sign-in. */
export function useDeferredLinks(source: LinkSource): LinkSource {
  const [links] = useState(() => createDeferredLinks(source));
  useEffect(() => links.connect(), [links]);
  return links;
}
