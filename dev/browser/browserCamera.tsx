import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraService, PhotoPicker, ViewfinderProps } from '@/services';

import leafPicture from '../assets/leaf.jpg';
import reportPicture from '../assets/report.jpg';
import { createPermissionStandIn } from '../device/permissionStandIn';
import type { SimulatedDevice } from '../device/simulatedDevice';
import { capturePhoto } from './canvasPhotos';

const leafUri = Asset.fromModule(leafPicture).uri;
const reportUri = Asset.fromModule(reportPicture).uri;

/** The viewfinder becomes ready once `prepareCapture` resolves. */
export function createBrowserCamera(
  device: SimulatedDevice,
  prepareCapture: () => Promise<void>,
): CameraService {
  const getFixedPhotoUri = () => device.getState().cameraPhotoUri;

  function Viewfinder({ ref, isActive, style, onReady }: ViewfinderProps) {
    const fixedPhotoUri = useSyncExternalStore(device.subscribe, getFixedPhotoUri);
    const reportReady = useEffectEvent(() => onReady?.());

    useEffect(() => {
      if (isActive) void prepareCapture().then(() => reportReady());
    }, [isActive]);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        device.recordOutput('photoCapture');
        return capturePhoto(getFixedPhotoUri(), leafUri);
      },
    }));

    return (
      <View style={style} aria-hidden>
        <Image source={fixedPhotoUri ?? leafUri} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  return { ...createPermissionStandIn(device, 'cameraPermission'), Viewfinder };
}

export function createBrowserPhotoPicker(
  device: SimulatedDevice,
  camera: CameraService,
): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
        return { status: 'denied' };
      }
      return {
        status: 'picked',
        uri: await capturePhoto(device.getState().cameraPhotoUri, reportUri),
      };
    },
  };
}
