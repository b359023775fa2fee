import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { connectToControlPanel, createBrowserDevice } from './browser/browserDevice';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulateFontScale } from './browser/fontScale';
import { ControlPanelPage, isControlPanelPage } from './panel/ControlPanelPage';

async function startPreview() {
  const device = createBrowserDevice();
  if (isControlPanelPage()) {
    registerRootComponent(() => <ControlPanelPage device={device} />);
    return;
  }
  connectToControlPanel(device);
  emulateFontScale(device.getState().fontScale);
  const services = await createBrowserServices(device);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
