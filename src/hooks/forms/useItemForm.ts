import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ItemFormContext } from '@/components/forms/ItemDraftLoader';
import type { Coordinate } from '@/geo/coordinate';
import { type ItemLocationState, useItemLocation } from '@/hooks/map/useItemLocation';
import { useEditedPhotoUri } from '@/hooks/queue';
import { useSubmitItem } from '@/hooks/queue/useSubmitItem';
import type { RootParamList } from '@/navigation/types';
import { formatCapturedAt, type QueueItem, type QueueItemContent } from '@/queue';
import { useServices } from '@/services';

import { usePhotoChooser } from './usePhotoChooser';

type CapturedLocation = Coordinate & { capturedAt: string };

export interface ItemFormState extends ItemLocationState {
  photoUri: string | undefined;
  isPreparingPhoto: boolean;
  openPhotoMenu: () => void;
  isSubmitting: boolean;
  /** Does nothing while the photo or the location is missing. */
  submitItem: (buildContent: (capturedLocation: CapturedLocation) => QueueItemContent) => void;
}

function getItemCoordinate(item: QueueItem | undefined): Coordinate | null {
  return item && item.kind !== 'story' ? { lat: item.payload.lat, lng: item.payload.lng } : null;
}

/** The photo, location, draft and submission of a Report or Plant form. */
export function useItemForm<Fields>(
  { draft, editedItem, saveDraft, clearDraft }: ItemFormContext<Fields>,
  fields: Fields,
): ItemFormState {
  const { clock, mediaFiles } = useServices();
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>();
  const submission = useSubmitItem(editedItem?.id);

  const [photoPath, setPhotoPath] = useState(draft?.photoPath ?? null);
  const { openPhotoMenu, isPreparing } = usePhotoChooser(photoPath, setPhotoPath);
  const newPhotoUri = photoPath ? mediaFiles.resolveUri(photoPath) : undefined;
  const itemPhotoUri = useEditedPhotoUri(editedItem);
  const photoUri = newPhotoUri ?? itemPhotoUri;

  const initialCoordinate = draft?.location ?? getItemCoordinate(editedItem);
  const locationState = useItemLocation({
    initialLocation: initialCoordinate && { ...initialCoordinate, accuracyMetres: null },
  });
  const { location, status } = locationState;
  const coordinate =
    location && status === 'ready' ? { lat: location.lat, lng: location.lng } : null;

  // A fix belongs to the draft only with a photo. Without one, the user may continue elsewhere.
  const isLocationDecided = photoPath !== null || location?.accuracyMetres === null;
  const currentDraft = { fields, photoPath, location: isLocationDecided ? coordinate : null };
  const serialisedDraft = JSON.stringify(currentDraft);
  const savedDraftRef = useRef(serialisedDraft);
  const saveCurrentDraft = useEffectEvent(() => saveDraft(currentDraft));
  useEffect(() => {
    if (serialisedDraft === savedDraftRef.current) return;
    savedDraftRef.current = serialisedDraft;
    saveCurrentDraft();
  }, [serialisedDraft]);

  function leaveForm({ id, kind }: QueueItem) {
    if (!navigation.isFocused()) return;
    if (editedItem) navigation.goBack();
    else if (kind === 'report') navigation.replace('ReportDetail', { reportId: id });
    else navigation.replace('PlantingDetail', { plantingId: id });
  }

  return {
    ...locationState,
    photoUri,
    openPhotoMenu,
    isPreparingPhoto: isPreparing,
    isSubmitting: submission.isPending || submission.isSuccess,
    submitItem: (buildContent) => {
      if (!photoUri || !coordinate) return;
      const capturedAt = formatCapturedAt(new Date(clock.now()));
      const content = buildContent({ ...coordinate, capturedAt });
      // `useSubmitItem` reports a failure. Unlike a callback of `mutate`, this promise also
      // settles after unmounting, so the draft of a queued item is always cleared.
      submission.mutateAsync({ ...content, mediaUri: newPhotoUri }).then(
        (item) => clearDraft().then(() => leaveForm(item)),
        () => {},
      );
    },
  };
}
