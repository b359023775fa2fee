import type { View } from 'react-native';

export const SHARE_CARD_SIZE_PX = { width: 1080, height: 1920 };

/** `cardOnly` is the system sheet with the picture and nothing else, such as for saving it. */
export type ShareTarget = 'instagramStory' | 'whatsapp' | 'system' | 'cardOnly';

export interface SharedLink {
  message: string;
  url: string;
}

export interface SharedCard extends SharedLink {
  cardUri: string;
}

/** A user who cancels a share sheet causes no rejection. */
export interface SharingService {
  /** Resolves with the URI of a temporary JPEG of `view`, of the size `SHARE_CARD_SIZE_PX`. */
  captureCard(view: View): Promise<string>;
  shareCard(target: ShareTarget, card: SharedCard): Promise<'opened' | 'appMissing'>;
  shareLink(link: SharedLink): Promise<void>;
}
