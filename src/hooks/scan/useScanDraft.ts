import { useState } from 'react';

import type { TreeSummary } from '@/api/trees';
import { getDistanceMetres } from '@/geo/coordinate';
import { type ItemLocationState, useItemLocation } from '@/hooks/map/useItemLocation';
import { useEditedPhotoUri } from '@/hooks/queue';
import { formatCapturedAt, type QueueItemEdit, type QueueItemOfKind } from '@/queue';
import {
  getChoiceOfRefusedScan,
  getChoicePayload,
  getDefaultChoice,
  type ScanChoice,
} from '@/scan/scanChoice';
import { useServices } from '@/services';

import { type RecognitionState, useRecognition } from './useRecognition';

export const MAX_PHOTO_COUNT = 3;
/** The server refuses a scan that is farther than this from its `existingTreeId`. */
const SAME_TREE_RADIUS_METRES = 15;

interface ScanDraftOptions {
  /** A refused scan to correct. */
  editedItem: QueueItemOfKind<'scan'> | undefined;
  /** A tree on the map that this scan gives its first photo. */
  targetTree: TreeSummary | undefined;
  /** False holds back the location prompt, which must not open over the camera prompt. */
  isCameraGranted: boolean;
}

export interface ScanDraft {
  /** The first is saved with the tree. The others only serve recognition. */
  photoUris: string[];
  addPhoto: (uri: string) => void;
  clearPhotos: () => void;
  locationState: ItemLocationState;
  recognition: RecognitionState;
  choice: ScanChoice;
  /** Null returns to the default choice. */
  setChoice: (choice: ScanChoice | null) => void;
  /** The distance to the chosen existing tree when it is out of range, and otherwise null. */
  excessiveDistanceMetres: number | null;
  /** Null while the scan cannot be saved. */
  queueContent: QueueItemEdit | null;
}

export function useScanDraft({
  editedItem,
  targetTree,
  isCameraGranted,
}: ScanDraftOptions): ScanDraft {
  const { clock } = useServices();
  const editedPayload = editedItem?.payload;
  const itemPhotoUri = useEditedPhotoUri(editedItem);
  const [photoUris, setPhotoUris] = useState(itemPhotoUri ? [itemPhotoUri] : []);
  const [capturedAt, setCapturedAt] = useState(editedPayload?.capturedAt);
  const [userChoice, setChoice] = useState(
    editedPayload ? getChoiceOfRefusedScan(editedPayload) : null,
  );
  const [mediaUri] = photoUris;

  const locationState = useItemLocation({
    isEnabled: isCameraGranted,
    isTracking: !mediaUri,
    initialLocation: editedPayload && {
      lat: editedPayload.lat,
      lng: editedPayload.lng,
      accuracyMetres: editedPayload.accuracyMetres ?? null,
    },
  });
  const location = locationState.status === 'ready' ? locationState.location : null;
  // The position improves the suggestions, and the scan cannot be saved without it anyway.
  const isRecognitionDue = !targetTree && locationState.status !== 'locating';
  const recognition = useRecognition(isRecognitionDue ? photoUris : [], location);

  const choice: ScanChoice = targetTree
    ? { type: 'existing', tree: targetTree }
    : (userChoice ?? getDefaultChoice(recognition.result));
  const distanceMetres =
    choice.type === 'existing' && location ? getDistanceMetres(location, choice.tree) : 0;
  const isOutOfRange = distanceMetres > SAME_TREE_RADIUS_METRES;

  return {
    photoUris,
    addPhoto: (uri) => {
      if (!mediaUri) setCapturedAt(formatCapturedAt(new Date(clock.now())));
      setPhotoUris([...photoUris, uri]);
    },
    clearPhotos: () => {
      setPhotoUris([]);
      setChoice(null);
    },
    locationState,
    recognition,
    choice,
    setChoice,
    excessiveDistanceMetres: isOutOfRange ? distanceMetres : null,
    queueContent:
      mediaUri && capturedAt && location && !isOutOfRange
        ? {
            kind: 'scan',
            mediaUri,
            payload: { ...location, capturedAt, ...getChoicePayload(choice, recognition.result) },
          }
        : null,
  };
}
