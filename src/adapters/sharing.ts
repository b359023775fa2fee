import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import {
  SHARE_CARD_SIZE_PX,
  type SharedCard,
  type SharedLink,
  type ShareTarget,
  type SharingService,
} from '@/services/sharing';

const CARD_FILE_NAME = 'treeward.jpg';
const CARD_MIME_TYPE = 'image/jpeg';
const CARD_QUALITY = 0.92;

type CardSharer = (card: SharedCard) => ReturnType<SharingService['shareCard']>;

function formatCaption({ message, url }: SharedLink): string {
  return `${message}\n${url}`;
}

const captureCard: SharingService['captureCard'] = async (view) => {
  // view-shot takes the size in points on iOS, and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const content = await captureRef(view, {
    width: SHARE_CARD_SIZE_PX.width / pixelsPerUnit,
    height: SHARE_CARD_SIZE_PX.height / pixelsPerUnit,
    format: 'jpg',
    quality: CARD_QUALITY,
    // On Android, view-shot's own file can be outside the paths that react-native-share may expose.
    result: 'base64',
  });
  const file = new File(Paths.cache, CARD_FILE_NAME);
  file.create({ overwrite: true });
  file.write(content, { encoding: 'base64' });
  return file.uri;
};

const shareWithSystemSheet: CardSharer = async (card) => {
  await Share.open({
    url: card.cardUri,
    type: CARD_MIME_TYPE,
    message: formatCaption(card),
    failOnCancel: false,
  });
  return 'opened';
};

const shareCardOnly: CardSharer = async ({ cardUri }) => {
  await shareAsync(cardUri, { mimeType: CARD_MIME_TYPE, UTI: 'public.jpeg' });
  return 'opened';
};

const shareWithWhatsApp: CardSharer = async (card) => {
  const url = `whatsapp://send?text=${encodeURIComponent(formatCaption(card))}`;
  if (!(await Linking.canOpenURL(url))) return 'appMissing';
  if (Platform.OS === 'ios') {
    // WhatsApp on iOS drops the caption of an image. The link's preview supplies the picture.
    await Linking.openURL(url);
  } else {
    await Share.shareSingle({
      social: Social.Whatsapp,
      url: card.cardUri,
      type: CARD_MIME_TYPE,
      message: formatCaption(card),
    });
  }
  return 'opened';
};

function createInstagramSharer(appId: string): CardSharer {
  return async ({ cardUri, url }) => {
    const appUrl = Platform.OS === 'ios' ? 'instagram-stories://share' : 'instagram://app';
    if (!(await Linking.canOpenURL(appUrl))) return 'appMissing';
    await Share.shareSingle({
      social: Social.InstagramStories,
      appId,
      backgroundImage: cardUri,
      attributionURL: url,
    });
    return 'opened';
  };
}

/** Instagram refuses a story without `metaAppId`, so the card then goes to the system sheet. */
export function createSharing(metaAppId: string | undefined): SharingService {
  const sharers: Record<ShareTarget, CardSharer> = {
    instagramStory: metaAppId ? createInstagramSharer(metaAppId) : shareCardOnly,
    whatsapp: shareWithWhatsApp,
    system: shareWithSystemSheet,
    cardOnly: shareCardOnly,
  };
  return {
    captureCard,
    shareCard: (target, card) => sharers[target](card),
    shareLink: async (link) => {
      await Share.open({ message: formatCaption(link), failOnCancel: false });
    },
  };
}
