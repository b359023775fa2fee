import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type Recognition, recogniseSpecies } from '@/api/scans';
import type { Coordinate } from '@/geo/coordinate';
import { useApiClient, useIsOnline } from '@/hooks';
import { useCanSendScanPhoto } from '@/hooks/queue';
import { useServices } from '@/services';

export type RecognitionStatus = 'loading' | 'done' | 'failed' | 'offline' | 'waitingForWifi';

export interface RecognitionState {
  status: RecognitionStatus;
  result: Recognition | undefined;
  error: Error | null;
  /** Lifts the Wi-Fi rule for this scan's recognition. Its upload still waits. */
  allowMobileData: () => void;
  retry: () => void;
}

/** Sends no photo while the Wi-Fi rule makes scans wait. */
export function useRecognition(
  photoUris: readonly string[],
  position: Coordinate | null,
): RecognitionState {
  const client = useApiClient();
  const { mediaFiles } = useServices();
  const isOnline = useIsOnline();
  const [isMobileDataAllowed, setIsMobileDataAllowed] = useState(false);
  const canSend = useCanSendScanPhoto() || (isOnline && isMobileDataAllowed);

  const query = useQuery({
    // Moving the pin by a few metres would not change the result, but a first position can.
    queryKey: ['recognition', photoUris, position !== null],
    queryFn: () => recogniseSpecies(client, mediaFiles, photoUris, position),
    enabled: canSend && photoUris.length > 0,
    staleTime: 'static',
    gcTime: 0,
    // A paused or retried request could resume on mobile data.
    networkMode: 'always',
    retry: false,
  });

  const getStatus = (): RecognitionStatus => {
    if (query.data) return 'done';
    if (query.isFetching) return 'loading';
    if (!canSend) return isOnline ? 'waitingForWifi' : 'offline';
    return query.isError ? 'failed' : 'loading';
  };

  return {
    status: getStatus(),
    result: query.data,
    error: query.error,
    allowMobileData: () => setIsMobileDataAllowed(true),
    retry: () => void query.refetch(),
  };
}
