import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '@/services';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission on either platform.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const [asset] = (await launchPicker(PICKER_OPTIONS)).assets ?? [];
    return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
  },
};
