import { useEffect, useRef, useState } from 'react';

import { type RecordedAudio, type Recording, useServices } from '@/services';

import { pauseActivePlayback } from './usePlayback';

export const MAX_STORY_DURATION_MS = 60_000;
const MIN_STORY_DURATION_MS = 1000;
export const LEVEL_COUNT = 28;

export type RecorderState =
  | { phase: 'idle'; problem?: 'tooShort' | 'failed' }
  | { phase: 'starting' }
  /** `levels` holds the latest input levels, oldest first. */
  | { phase: 'recording'; durationMs: number; levels: number[] }
  | { phase: 'recorded'; audio: RecordedAudio };

interface StoryRecorder {
  state: RecorderState;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
  discardRecording: () => void;
}

/** Records one story. Unmounting stops the microphone and deletes the temporary file. */
export function useStoryRecorder(): StoryRecorder {
  const { appState, audioRecorder, crashReporter, mediaFiles } = useServices();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const recordingRef = useRef<Recording | null>(null);
  const isBusyRef = useRef(false);
  const isMountedRef = useRef(false);
  const recordedUri = state.phase === 'recorded' ? state.audio.uri : null;

  useEffect(() => {
    isMountedRef.current = true;
    const unsubscribe = appState.subscribe((isForeground) => {
      if (!isForeground) recordingRef.current?.stop();
    });
    return () => {
      isMountedRef.current = false;
      unsubscribe();
      recordingRef.current?.stop();
    };
  }, [appState]);

  useEffect(() => {
    if (!recordedUri) return;
    return () => void mediaFiles.deleteFile(recordedUri).catch(crashReporter.reportError);
  }, [crashReporter, mediaFiles, recordedUri]);

  function appendProgress({ durationMs, level }: { durationMs: number; level: number }) {
    setState((current) => {
      if (current.phase !== 'recording') return current;
      return { ...current, durationMs, levels: [...current.levels, level].slice(-LEVEL_COUNT) };
    });
  }

  async function startRecording() {
    // Two taps can both wait for the permission, and a second recorder could not be stopped.
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    pauseActivePlayback();
    setState({ phase: 'starting' });
    try {
      const recording = await audioRecorder.startRecording({
        maxDurationMs: MAX_STORY_DURATION_MS,
        onProgress: appendProgress,
      });
      recordingRef.current = recording;
      if (!isMountedRef.current) recording.stop();
      setState({ phase: 'recording', durationMs: 0, levels: [] });
      const audio = await recording.result;
      if (isMountedRef.current && audio.durationMs >= MIN_STORY_DURATION_MS) {
        setState({ phase: 'recorded', audio });
      } else {
        setState({ phase: 'idle', problem: 'tooShort' });
        await mediaFiles.deleteFile(audio.uri);
      }
    } catch (error) {
      crashReporter.reportError(error);
      setState({ phase: 'idle', problem: 'failed' });
    } finally {
      isBusyRef.current = false;
    }
  }

  return {
    state,
    startRecording,
    stopRecording: () => recordingRef.current?.stop(),
    discardRecording: () => setState({ phase: 'idle' }),
  };
}
