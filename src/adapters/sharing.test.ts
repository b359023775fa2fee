import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform, type View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { createSharing } from './sharing';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create() {}, write() {} })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Whatsapp: 'whatsapp', InstagramStories: 'instagramstories' },
}));

const CARD = {
  cardUri: 'file:///cache/card.jpg',
  message: 'Oak & ash',
  url: 'https://t.example/t/1',
};
const CAPTION = 'Oak & ash\nhttps://t.example/t/1';
const sharing = createSharing('meta-app-id');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
});

it.each([
  ['ios', { width: 540, height: 960 }],
  ['android', { width: 1080, height: 1920 }],
] as const)('captures 1080 x 1920 pixels on a 2x %s screen', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2);
  const view = {} as View;

  await sharing.captureCard(view);

  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining(expectedSize));
});

it('passes picture, description and link to the system sheet, which may be cancelled', async () => {
  await sharing.shareCard('system', CARD);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: CARD.cardUri, message: CAPTION, failOnCancel: false }),
  );
});

it('sends WhatsApp the picture with a caption on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.shareCard('whatsapp', CARD);

  expect(Share.shareSingle).toHaveBeenCalledWith(
    expect.objectContaining({ social: 'whatsapp', url: CARD.cardUri, message: CAPTION }),
  );
});

it('sends WhatsApp the encoded description and link on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.shareCard('whatsapp', CARD);

  expect(Linking.openURL).toHaveBeenCalledWith(
    `whatsapp://send?text=${encodeURIComponent(CAPTION)}`,
  );
});

it('makes the card the background of an Instagram story', async () => {
  await sharing.shareCard('instagramStory', CARD);

  expect(Share.shareSingle).toHaveBeenCalledWith(
    expect.objectContaining({ appId: 'meta-app-id', backgroundImage: CARD.cardUri }),
  );
});

it('offers the story card in the system sheet when there is no Meta app ID', async () => {
  await createSharing(undefined).shareCard('instagramStory', CARD);

  expect(shareAsync).toHaveBeenCalledWith(CARD.cardUri, expect.anything());
});

it.each(['whatsapp', 'instagramStory'] as const)(
  'reports that the app for %s is missing',
  async (target) => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    await expect(sharing.shareCard(target, CARD)).resolves.toBe('appMissing');
  },
);
