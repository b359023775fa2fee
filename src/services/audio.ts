import type { PermissionService } from './permission';

export interface RecordedAudio {
  /** A temporary AAC file in an MP4 container. */
  uri: string;
  /** Never more than `maxDurationMs`. */
  durationMs: number;
}

export interface RecordingOptions {
  maxDurationMs: number;
  /** Called about ten times a second. `level` runs from 0 (silence) to 1. */
  onProgress: (progress: { durationMs: number; level: number }) => void;
}

export interface Recording {
  /** Settles after `stop()`, at `maxDurationMs`, or when the system interrupts the recording. */
  result: Promise<RecordedAudio>;
  /** Idempotent. */
  stop(): void;
}

/** The permission is the microphone's. */
export interface AudioRecorder extends PermissionService {
  startRecording(options: RecordingOptions): Promise<Recording>;
}

export interface PlaybackStatus {
  /** After `ended`, `play()` starts from the beginning. */
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  /** Stops the sound and frees the player. The playback is unusable afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** Loads a local or remote file without starting it. */
  createPlayback(
    uri: string,
    onStatus: (status: PlaybackStatus) => void,
    headers?: Record<string, string>,
  ): Playback;
}
