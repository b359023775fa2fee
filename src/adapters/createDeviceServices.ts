import type { PermissionService, Services } from '@/services';
import { networkTransport } from '@/services/networkTransport';

import { createAppIcon } from './appIcon';
import { audioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createBackgroundSending } from './backgroundSending';
import { readBuildSettings } from './buildSettings';
import { createCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DateField } from './DateField';
import { fileExporter } from './fileExporter';
import { createLocationProvider } from './location';
import { createMapRenderer } from './map/createMapRenderer';
import { mediaFiles } from './mediaFiles';
import { createNetworkMonitor } from './network';
import { photoPicker } from './photoPicker';
import { createSharing } from './sharing';
import { storage, tokenStore } from './storage';
import { createSystemServices } from './system';

export function createDeviceServices(): Services {
  const { mapboxToken, sentryDsn, metaAppId, ...config } = readBuildSettings();
  const crashReporter = createCrashReporter(sentryDsn);
  const system = createSystemServices(config.publicUrl);
  const sharing = createSharing(metaAppId);
  const { keepAppOpenDuring, ...appIcon } = createAppIcon(
    system.appState,
    crashReporter.reportError,
  );

  function keepAppOpenDuringPrompt<Service extends PermissionService>(service: Service): Service {
    return { ...service, requestPermission: keepAppOpenDuring(service.requestPermission) };
  }

  return {
    ...system,
    appIcon,
    audioPlayer,
    audioRecorder: keepAppOpenDuringPrompt(createAudioRecorder()),
    backgroundSending: createBackgroundSending(),
    camera: keepAppOpenDuringPrompt(createCamera()),
    config,
    crashReporter,
    datePicker: { DateField },
    fileExporter: { exportFile: keepAppOpenDuring(fileExporter.exportFile) },
    location: keepAppOpenDuringPrompt(createLocationProvider()),
    mapRenderer: createMapRenderer(mapboxToken),
    mediaFiles,
    network: createNetworkMonitor(config.apiUrl),
    photoPicker: { pickPhoto: keepAppOpenDuring(photoPicker.pickPhoto) },
    pushGateway: null,
    sharing: {
      ...sharing,
      shareCard: keepAppOpenDuring(sharing.shareCard),
      shareLink: keepAppOpenDuring(sharing.shareLink),
    },
    storage,
    systemSettings: { openSettings: keepAppOpenDuring(system.systemSettings.openSettings) },
    tokenStore,
    transport: networkTransport,
  };
}
