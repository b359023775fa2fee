import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { DateFieldProps, RecordedAudio, Services, ViewfinderProps } from '@/services';

import { createPermissionStandIn } from '../dev/device/permissionStandIn';
import type { SimulatedDevice } from '../dev/device/simulatedDevice';
import type { MemoryFileSystem } from './memoryStandIns';

const PROGRESS_INTERVAL_MS = 100;

function DateField({ value, accessibilityLabel, onChange }: DateFieldProps) {
  return (
    <TextInput value={value} accessibilityLabel={accessibilityLabel} onChangeText={onChange} />
  );
}

/** Returns the camera, picker and audio stand-ins that need no browser. */
export function createMediaStandIns(device: SimulatedDevice, fileSystem: MemoryFileSystem) {
  const cameraPermission = createPermissionStandIn(device, 'cameraPermission');

  function Viewfinder({ ref, isActive, style, onReady }: ViewfinderProps) {
    const reportReady = useEffectEvent(() => onReady?.());
    useEffect(() => {
      if (isActive) reportReady();
    }, [isActive]);
    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        device.recordOutput('photoCapture');
        return fileSystem.createTemporaryFile('jpg');
      },
    }));
    return <View testID="viewfinder" style={style} />;
  }

  return {
    camera: { ...cameraPermission, Viewfinder },
    datePicker: { DateField },
    photoPicker: {
      pickPhoto: async (source) =>
        source === 'camera' && (await cameraPermission.requestPermission()) !== 'granted'
          ? { status: 'denied' }
          : { status: 'picked', uri: fileSystem.createTemporaryFile('jpg') },
    },
    audioRecorder: {
      ...createPermissionStandIn(device, 'microphonePermission'),
      async startRecording({ maxDurationMs, onProgress }) {
        let durationMs = 0;
        let stop = () => {};
        const result = new Promise<RecordedAudio>((resolve) => {
          const progressTimer = setInterval(() => {
            durationMs += PROGRESS_INTERVAL_MS;
            onProgress({ durationMs, level: 0.5 });
            if (durationMs >= maxDurationMs) stop();
          }, PROGRESS_INTERVAL_MS);
          const uri = fileSystem.createTemporaryFile('m4a');
          stop = () => {
            clearInterval(progressTimer);
            resolve({ uri, durationMs });
          };
        });
        return { result, stop };
      },
    },
    audioPlayer: {
      createPlayback: (uri, onStatus) => ({
        play() {
          device.recordOutput('audioPlayback', uri);
          onStatus({ state: 'playing', positionMs: 0 });
        },
        pause: () => onStatus({ state: 'paused', positionMs: 0 }),
        release: () => device.recordOutput('audioRelease', uri),
      }),
    },
  } satisfies Partial<Services>;
}
