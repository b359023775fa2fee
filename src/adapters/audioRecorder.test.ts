import { setAudioModeAsync } from 'expo-audio';

import { createAudioRecorder } from './audioRecorder';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
}));

const onProgress = jest.fn();
const startRecording = () =>
  createAudioRecorder().startRecording({ maxDurationMs: 60_000, onProgress });

function reportStatus(status: { isRecording: boolean; durationMillis: number; metering?: number }) {
  mockRecorder.getStatus.mockReturnValue(status);
  jest.advanceTimersByTime(100);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

it.each([
  [-160, 0],
  [-25, 0.5],
  [0, 1],
])('reports %d dB as the level %d', async (metering, level) => {
  await startRecording();
  reportStatus({ isRecording: true, durationMillis: 100, metering });
  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
});

it('resolves with the file and its duration when stopped', async () => {
  const recording = await startRecording();
  reportStatus({ isRecording: true, durationMillis: 4200 });
  recording.stop();
  expect(await recording.result).toEqual({ uri: mockRecorder.uri, durationMs: 4200 });
});

it('ends at the maximum and clamps an overshoot', async () => {
  const recording = await startRecording();
  reportStatus({ isRecording: true, durationMillis: 60_080 });
  expect((await recording.result).durationMs).toBe(60_000);
});

it('keeps the duration when the system ends the recording', async () => {
  const recording = await startRecording();
  reportStatus({ isRecording: true, durationMillis: 9000 });
  reportStatus({ isRecording: false, durationMillis: 0 });
  expect((await recording.result).durationMs).toBe(9000);
});

it('returns to the playback audio mode afterwards', async () => {
  const recording = await startRecording();
  recording.stop();
  await recording.result;
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

it('releases a recorder that cannot start', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is busy'));
  await expect(startRecording()).rejects.toThrow('busy');
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
});
