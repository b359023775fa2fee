import type { AudioStatus } from 'expo-audio';

import { audioPlayer } from './audioPlayer';

const mockPlayer = {
  addListener: jest.fn((_event: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove: jest.fn(),
  })),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));

const onStatus = jest.fn();
const createPlayback = () => audioPlayer.createPlayback('https://api.example/media/key', onStatus);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function reportStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.lastCall![1]({ currentTime: 1.5, isLoaded: true, ...status });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ isLoaded: false }, 'loading'],
  [{ isBuffering: true }, 'loading'],
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'ended'],
  [{ error: 'Not found' }, 'failed'],
])('reports %o as %s', (status, state) => {
  createPlayback();
  reportStatus(status);
  expect(onStatus).toHaveBeenCalledWith({ state, positionMs: 1500 });
});

it('plays from the beginning after the end', async () => {
  const playback = createPlayback();
  reportStatus({ didJustFinish: true });
  reportStatus({ didJustFinish: false });
  playback.play();
  await flushPromises();
  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
});

it('does not start a player that was released meanwhile', async () => {
  const playback = createPlayback();
  playback.play();
  playback.release();
  await flushPromises();
  expect(mockPlayer.play).not.toHaveBeenCalled();
});
