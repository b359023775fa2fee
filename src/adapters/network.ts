import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '@/services';

const UNMETERED_TYPES: string[] = ['wifi', 'ethernet'];

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // iOS has no reachability value, so NetInfo probes a URL, by default one of Google's.
  // `configure` drops existing listeners and must therefore run first.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });

  let unreachableType: NetInfoState['type'] | null = null;

  /** Reachability is null during each probe. Until it ends, the network's last result holds. */
  function resolveConnectionType(state: NetInfoState): ConnectionType {
    const { type, isConnected, isInternetReachable } = state;
    const isReachable = isInternetReachable ?? type !== unreachableType;
    unreachableType = isReachable ? null : type;
    if (isConnected === false || !isReachable) return 'offline';
    return UNMETERED_TYPES.includes(type) ? 'wifi' : 'mobile';
  }

  return {
    getConnectionType: async () => resolveConnectionType(await NetInfo.refresh()),

    subscribe(listener) {
      // `refresh` notifies every listener, so a listener that queries would otherwise loop.
      let reportedType: ConnectionType | null = null;
      return NetInfo.addEventListener((state) => {
        const connectionType = resolveConnectionType(state);
        if (connectionType === reportedType) return;
        reportedType = connectionType;
        listener(connectionType);
      });
    },
  };
}
