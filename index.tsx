import { registerRootComponent } from 'expo';

import { defineBackgroundSendingTask } from '@/adapters/backgroundSending';
import { createDeviceServices } from '@/adapters/createDeviceServices';
import { App } from '@/App';
import { sendQueueInBackground } from '@/queue';

// The screens and the background task share these services, and through them one upload queue.
const services = createDeviceServices();

defineBackgroundSendingTask(
  () => sendQueueInBackground(services),
  services.crashReporter.reportError,
);

registerRootComponent(() => <App services={services} />);
