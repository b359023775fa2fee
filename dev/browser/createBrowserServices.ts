import type { Services } from '@/services';
import { networkTransport } from '@/services/networkTransport';

import { createLocationStandIn } from '../device/locationStandIn';
import type { SimulatedDevice } from '../device/simulatedDevice';
import { createSystemStandIns } from '../device/systemStandIns';
import { devMapRenderer } from '../map/devMapRenderer';
import { createFaultyTransport } from '../server/faultyTransport';
import { createInMemoryServer } from '../server/inMemoryServer';
import { createBrowserSharing } from '../sharing/browserSharing';
import { createAutomaticPosition } from './automaticPosition';
import { browserAudioPlayer, createBrowserAudioRecorder } from './browserAudio';
import { createBrowserCamera, createBrowserPhotoPicker } from './browserCamera';
import { BrowserDateField } from './BrowserDateField';
import { browserFileExporter } from './browserFileExporter';
import { createBrowserLinks } from './browserLinks';
import { loadBrowserMediaFiles } from './browserMediaFiles';
import { browserStorage, browserTokenStore } from './browserStorage';
import { previewConfig } from './previewConfig';

export async function createBrowserServices(device: SimulatedDevice): Promise<Services> {
  const systemStandIns = createSystemStandIns(device);
  const server =
    device.getState().server === 'real' ? networkTransport : createInMemoryServer(device);
  const automaticPosition = createAutomaticPosition(server, browserTokenStore);
  const camera = createBrowserCamera(device, async () => {
    if (device.getState().position) return;
    await automaticPosition.moveToClearPosition();
    // Any state change makes the location stand-in report a fix.
    device.setState({});
  });

  return {
    ...systemStandIns,
    audioPlayer: browserAudioPlayer,
    audioRecorder: createBrowserAudioRecorder(device),
    camera,
    config: previewConfig,
    datePicker: { DateField: BrowserDateField },
    fileExporter: browserFileExporter,
    idGenerator: { createId: () => crypto.randomUUID() },
    links: createBrowserLinks(device),
    location: createLocationStandIn(device, systemStandIns.clock, automaticPosition.getPosition),
    mapRenderer: devMapRenderer,
    mediaFiles: await loadBrowserMediaFiles(),
    photoPicker: createBrowserPhotoPicker(device, camera),
    sharing: createBrowserSharing(device),
    storage: browserStorage,
    tokenStore: browserTokenStore,
    transport: createFaultyTransport(device, server),
  };
}
