import { randomUUID } from 'node:crypto';

import { plainMapRenderer } from '@/components/map/plain/plainMapRenderer';
import type { Services } from '@/services';

import { GRANTED_PERMISSIONS, type DeviceState } from '../dev/device/deviceState';
import { createLocationStandIn } from '../dev/device/locationStandIn';
import { createSimulatedDevice, type SimulatedDevice } from '../dev/device/simulatedDevice';
import { createSystemStandIns } from '../dev/device/systemStandIns';
import town from '../dev/map/town.json';
import { createFaultyTransport } from '../dev/server/faultyTransport';
import { createInMemoryServer, type InMemoryServer } from '../dev/server/inMemoryServer';
import { createSharingStandIn } from '../dev/sharing/sharingStandIn';
import { createMediaStandIns } from './mediaStandIns';
import {
  createMemoryFileSystem,
  createMemoryStorage,
  createMemoryTokenStore,
  type MemoryFileSystem,
} from './memoryStandIns';

const PUBLIC_URL = 'https://treeward.example';

export interface TestEnvironment {
  /** Assign to a key before rendering to replace one stand-in. */
  services: Services;
  device: SimulatedDevice;
  server: InMemoryServer;
  fileSystem: MemoryFileSystem;
}

/** Returns a signed-out device on Wi-Fi with every permission, and an empty in-memory server. */
export function createTestEnvironment(deviceState: Partial<DeviceState> = {}): TestEnvironment {
  const device = createSimulatedDevice({ ...GRANTED_PERMISSIONS, ...deviceState });
  const server = createInMemoryServer(device);
  const fileSystem = createMemoryFileSystem();
  const systemStandIns = createSystemStandIns(device);

  const services: Services = {
    ...systemStandIns,
    ...createMediaStandIns(device, fileSystem),
    config: { apiUrl: 'https://api.treeward.example', publicUrl: PUBLIC_URL, version: '1.0.0' },
    fileExporter: { exportFile: async (file) => device.recordOutput('fileExport', file) },
    idGenerator: { createId: () => randomUUID() },
    links: {
      prefixes: ['treeward://', PUBLIC_URL],
      getInitialURL: async () => null,
      subscribe: device.links.subscribe,
    },
    location: createLocationStandIn(device, systemStandIns.clock, () => town.centre),
    mapRenderer: plainMapRenderer,
    mediaFiles: fileSystem,
    sharing: createSharingStandIn(device),
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    transport: createFaultyTransport(device, server),
  };
  return { services, device, server, fileSystem };
}
