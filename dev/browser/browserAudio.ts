import type { AudioPlayer, AudioRecorder, PlaybackStatus, RecordedAudio } from '@/services';

import { createPermissionStandIn } from '../device/permissionStandIn';
import type { SimulatedDevice } from '../device/simulatedDevice';

const PROGRESS_INTERVAL_MS = 100;

/** Records a random whistle in place of the microphone. */
export function createBrowserAudioRecorder(device: SimulatedDevice): AudioRecorder {
  return {
    ...createPermissionStandIn(device, 'microphonePermission'),
    async startRecording({ maxDurationMs, onProgress }) {
      const context = new AudioContext();
      const oscillator = new OscillatorNode(context);
      const volume = new GainNode(context, { gain: 0 });
      const destination = new MediaStreamAudioDestinationNode(context);
      oscillator.connect(volume).connect(destination);
      oscillator.start();

      // Without a timeslice, the MP4 header holds the duration that the server measures.
      const recorder = new MediaRecorder(destination.stream, { mimeType: 'audio/mp4' });
      recorder.start();
      const startedAt = performance.now();
      const getDurationMs = () => Math.min(maxDurationMs, performance.now() - startedAt);

      const progressTimer = setInterval(() => {
        const level = 0.15 + 0.7 * Math.random();
        oscillator.frequency.setTargetAtTime(900 + 1600 * level, context.currentTime, 0.04);
        volume.gain.setTargetAtTime(0.08 * level, context.currentTime, 0.02);
        onProgress({ durationMs: getDurationMs(), level });
        if (getDurationMs() >= maxDurationMs) stop();
      }, PROGRESS_INTERVAL_MS);

      function stop() {
        clearInterval(progressTimer);
        recorder.stop();
      }

      const result = new Promise<RecordedAudio>((resolve) => {
        recorder.ondataavailable = ({ data }) => {
          void context.close();
          resolve({ uri: URL.createObjectURL(data), durationMs: getDurationMs() });
        };
      });
      return { result, stop };
    },
  };
}

function getPlaybackState(audio: HTMLAudioElement): PlaybackStatus['state'] {
  if (audio.error) return 'failed';
  if (audio.ended) return 'ended';
  if (audio.readyState < audio.HAVE_METADATA) return 'loading';
  return audio.paused ? 'paused' : 'playing';
}

export const browserAudioPlayer: AudioPlayer = {
  createPlayback(uri, onStatus, headers) {
    const audio = new Audio();
    // An audio element cannot send headers, so the file is downloaded first.
    const sourceLoaded = fetch(uri, { headers })
      .then(async (response) => void (audio.src = URL.createObjectURL(await response.blob())))
      .catch(() => onStatus({ state: 'failed', positionMs: 0 }));
    const subscription = new AbortController();
    const reportStatus = () =>
      onStatus({ state: getPlaybackState(audio), positionMs: audio.currentTime * 1000 });
    for (const type of ['loadedmetadata', 'playing', 'pause', 'timeupdate', 'ended', 'error']) {
      audio.addEventListener(type, reportStatus, { signal: subscription.signal });
    }
    const pause = () => void sourceLoaded.then(() => audio.pause());
    return {
      // The `error` and `pause` events report every cause of a rejection.
      play: () => void sourceLoaded.then(() => audio.play()).catch(() => {}),
      pause,
      release() {
        subscription.abort();
        pause();
      },
    };
  },
};
