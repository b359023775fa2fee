import type { LinkSource } from '@/services';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { previewConfig } from './previewConfig';

/** The page's address is the link that launched the app. */
export function createBrowserLinks(device: SimulatedDevice): LinkSource {
  const { href, origin, pathname } = window.location;
  const prefixes = ['treeward://', previewConfig.publicUrl, origin];

  // In a browser, React Navigation follows the address bar and ignores `subscribe`.
  device.links.subscribe((url) => {
    const prefix = prefixes.find((candidate) => url.startsWith(candidate));
    if (!prefix) return;
    window.history.pushState(null, '', url.slice(prefix.length).replace(/^\/*/, '/'));
    window.dispatchEvent(new PopStateEvent('popstate'));
  });

  return {
    prefixes,
    getInitialURL: async () => (pathname === '/' ? null : href),
    subscribe: device.links.subscribe,
  };
}
