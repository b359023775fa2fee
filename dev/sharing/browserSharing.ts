import { domToBlob } from 'modern-screenshot';

import { SHARE_CARD_SIZE_PX, type SharingService } from '@/services/sharing';

import type { SimulatedDevice } from '../device/simulatedDevice';
import { showShareDialog } from './ShareDialog';
import { createSharingStandIn, type ShareOutput } from './sharingStandIn';

const captureCard: SharingService['captureCard'] = async (view) => {
  if (!(view instanceof HTMLElement)) throw new Error('view is not mounted as a DOM element');
  const blob = await domToBlob(view, {
    type: 'image/jpeg',
    width: view.offsetWidth,
    height: view.offsetHeight,
    scale: SHARE_CARD_SIZE_PX.width / view.offsetWidth,
  });
  return URL.createObjectURL(blob);
};

/** Shows what the other app would receive. */
export function createBrowserSharing(device: SimulatedDevice): SharingService {
  device.outputs.subscribe(({ type, detail }) => {
    if (type === 'share') showShareDialog(detail as ShareOutput, device.links.emit);
  });
  return createSharingStandIn(device, captureCard);
}
