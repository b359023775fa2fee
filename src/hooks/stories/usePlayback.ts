import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/hooks';
import { type Playback, type PlaybackStatus, useServices } from '@/services';

/** The playback that was started last. The device has one speaker, so this is module state. */
let activePlayback: Playback | null = null;

export function pauseActivePlayback(): void {
  activePlayback?.pause();
}

interface PlaybackControl {
  /** Null before the first play. */
  status: PlaybackStatus | null;
  togglePlayback: () => void;
}

/** Loads `uri` on the first play, and pauses any other playback. */
export function usePlayback(uri: string): PlaybackControl {
  const { audioPlayer, config } = useServices();
  const { token } = useSession();
  const playbackRef = useRef<Playback | null>(null);
  const [status, setStatus] = useState<PlaybackStatus | null>(null);

  function releasePlayback() {
    if (activePlayback === playbackRef.current) activePlayback = null;
    playbackRef.current?.release();
    playbackRef.current = null;
    setStatus(null);
  }

  useEffect(() => releasePlayback, [uri]);

  function togglePlayback() {
    if (status?.state === 'loading') return releasePlayback();
    if (status?.state === 'playing') return playbackRef.current?.pause();
    if (status?.state === 'failed') releasePlayback();
    if (activePlayback !== playbackRef.current) pauseActivePlayback();
    // The API serves a hidden story only to its author and to moderators.
    const isApiUri = uri.startsWith(`${config.apiUrl}/`);
    const headers = isApiUri ? { Authorization: `Bearer ${token}` } : undefined;
    playbackRef.current ??= audioPlayer.createPlayback(uri, setStatus, headers);
    activePlayback = playbackRef.current;
    activePlayback.play();
  }

  return { status, togglePlayback };
}
