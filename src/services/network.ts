import type { Unsubscribe } from './subscription';

/** Ethernet counts as `wifi`; any other connection with internet access counts as `mobile`. */
export type ConnectionType = 'offline' | 'wifi' | 'mobile';

export interface NetworkMonitor {
  /** Queries the system, so the result is also current in a background task. */
  getConnectionType(): Promise<ConnectionType>;
  /** Reports changes. It may first report the current type. */
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
