import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioRecorder, RecordedAudio, Recording, RecordingOptions } from '@/services';

import { createPermissionService } from './permissionService';

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

/** AAC in MP4 on both platforms, at about 0.5 MB a minute. LOW_QUALITY is AMR on Android. */
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDER_OPTIONS = {
  ...PRESET,
  // The constructor reads the platform's options from the top level.
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function toLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

async function startRecording({ maxDurationMs, onProgress }: RecordingOptions): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);

  async function releaseRecorder() {
    recorder.release();
    // While recording is allowed, iOS plays sound through the earpiece.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: maxDurationMs / 1000 });
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  let stop = () => {};
  const stopRequested = new Promise<void>((resolve) => (stop = resolve));

  // The native duration drops to zero once the recorder stops, so the maximum is kept here.
  let durationMs = 0;
  const progressTimer = setInterval(() => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    durationMs = Math.min(maxDurationMs, Math.max(durationMs, durationMillis));
    onProgress({ durationMs, level: toLevel(metering) });
    // A call or leaving the app pauses the recorder, which ends the recording here.
    if (!isRecording || durationMs === maxDurationMs) stop();
  }, PROGRESS_INTERVAL_MS);

  async function finishRecording(): Promise<RecordedAudio> {
    clearInterval(progressTimer);
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('The audio recorder produced no file');
      return { uri: recorder.uri, durationMs };
    } finally {
      await releaseRecorder();
    }
  }

  return { result: stopRequested.then(finishRecording), stop };
}

export function createAudioRecorder(): AudioRecorder {
  return {
    ...createPermissionService(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    startRecording,
  };
}
