import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

it('reports a denied camera', async () => {
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('picks from the library although the camera is denied', async () => {
  const assets = [{ uri: 'file:///cache/photo.jpg', width: 4, height: 3 }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await photoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///cache/photo.jpg',
  });
});

it('reports a cancelled picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});
