import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, PlaybackStatus } from '@/services';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState(status: AudioStatus, hasEnded: boolean): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (hasEnded) return 'ended';
  if (status.playing) return 'playing';
  return status.isLoaded && !status.isBuffering ? 'paused' : 'loading';
}

export const audioPlayer: AudioPlayer = {
  createPlayback(uri, onStatus, headers) {
    const player = createAudioPlayer({ uri, headers }, { updateInterval: STATUS_INTERVAL_MS });
    // `didJustFinish` is true in one status only, and the player stays at the end.
    let hasEnded = false;
    let isPlayRequested = false;

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      hasEnded ||= status.didJustFinish;
      onStatus({
        state: getPlaybackState(status, hasEnded),
        positionMs: status.currentTime * 1000,
      });
    });

    async function startPlayer() {
      // Without this, an iPhone whose ring switch is set to silent plays nothing.
      await setAudioModeAsync({ playsInSilentMode: true });
      if (isPlayRequested && hasEnded) await player.seekTo(0);
      if (!isPlayRequested) return;
      hasEnded = false;
      player.play();
    }

    function pause() {
      isPlayRequested = false;
      player.pause();
    }

    return {
      play() {
        isPlayRequested = true;
        startPlayer().catch(() => onStatus({ state: 'failed', positionMs: 0 }));
      },
      pause,
      release() {
        subscription.remove();
        pause();
        player.remove();
        player.release();
      },
    };
  },
};
