import type { SharedLink, ShareTarget, SharingService } from '@/services/sharing';

import type { SimulatedDevice } from '../device/simulatedDevice';

/** The detail of the device's `share` output. */
export interface ShareOutput extends SharedLink {
  target: ShareTarget;
  cardUri?: string;
}

export function createSharingStandIn(
  device: SimulatedDevice,
  captureCard: SharingService['captureCard'] = async () => 'file:///cache/card.jpg',
): SharingService {
  const recordShare = (output: ShareOutput) => device.recordOutput('share', output);
  return {
    captureCard,
    shareCard: async (target, card) => {
      recordShare({ target, ...card });
      return 'opened';
    },
    shareLink: async (link) => recordShare({ target: 'system', ...link }),
  };
}
