import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, LightStatusBar, Notice } from '@/components/base';
import { PinPlacementModal } from '@/components/map/PinPlacementModal';
import { CameraDenied } from '@/components/scan/CameraDenied';
import { CaptureView } from '@/components/scan/CaptureView';
import { GpsChip } from '@/components/scan/GpsChip';
import { LocationNotice } from '@/components/scan/LocationNotice';
import { ResultHeading } from '@/components/scan/ResultHeading';
import { SaveScanButton } from '@/components/scan/SaveScanButton';
import { ScanResult } from '@/components/scan/ScanResult';
import { SpeciesDecision } from '@/components/scan/SpeciesDecision';
import { useConfirm, useErrorMessage } from '@/hooks';
import { useQueueItem } from '@/hooks/queue';
import { useSubmitItem } from '@/hooks/queue/useSubmitItem';
import { useScanDraft } from '@/hooks/scan/useScanDraft';
import { useTreeQuery } from '@/hooks/trees/treeQueries';
import type { RootScreenProps } from '@/navigation/types';
import { getParentTreeId, type QueueItem } from '@/queue';
import { usePermission, useServices } from '@/services';
import { createStyles, spacing } from '@/styles';

const CAPTURE_HINT_KEYS = ['camera.leafHint', 'camera.barkHint', 'camera.treeHint'] as const;

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { status: permission, requestPermission } = usePermission(useServices().camera);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const [isPlacingPin, setIsPlacingPin] = useState(false);

  const queueItem = useQueueItem(route.params?.queueItemId);
  const [editedItem] = useState(
    queueItem?.kind === 'scan' && queueItem.state === 'failed' ? queueItem : undefined,
  );
  const { data: targetTree } = useTreeQuery(route.params?.existingTreeId);
  const draft = useScanDraft({ editedItem, targetTree, isCameraGranted: permission === 'granted' });
  const { photoUris, locationState, queueContent } = draft;
  const submission = useSubmitItem(editedItem?.id);
  const isCapturing = photoUris.length === 0 || isAddingPhoto;

  const needsPrompt = isCapturing && permission === 'undetermined';
  useEffect(() => {
    if (needsPrompt) void requestPermission();
  }, [needsPrompt, requestPermission]);

  usePreventRemove(photoUris.length > 0 && !editedItem && !submission.data, async ({ data }) => {
    if (isAddingPhoto) return setIsAddingPhoto(false);
    const shouldDiscard = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // An effect, so that it runs after the render that has stopped preventing removal.
  const showSavedTree = useEffectEvent((item: QueueItem) => {
    if (editedItem) navigation.goBack();
    else navigation.popTo('TreeDetail', { treeId: getParentTreeId(item) ?? item.id });
  });
  useEffect(() => {
    if (submission.data) showSavedTree(submission.data);
  }, [submission.data]);

  const closeView = () => (isAddingPhoto ? setIsAddingPhoto(false) : navigation.goBack());

  if (isCapturing && permission !== null && permission !== 'granted') {
    return (
      <CameraDenied
        onRequestPermission={needsPrompt ? () => void requestPermission() : undefined}
        onClose={closeView}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.topBar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon={isAddingPhoto ? 'arrow-left' : 'close'}
          variant="darkGlass"
          accessibilityLabel={t(isAddingPhoto ? 'common:back' : 'common:close')}
          onPress={closeView}
        />
        <View style={styles.spacer}>
          {!isCapturing && (
            <IconButton
              icon="restore"
              variant="darkGlass"
              accessibilityLabel={t('retake')}
              onPress={draft.clearPhotos}
            />
          )}
        </View>
        <GpsChip locationState={locationState} onPress={() => setIsPlacingPin(true)} />
      </View>
      {isCapturing && permission === 'granted' && (
        <CaptureView
          hint={t(
            targetTree
              ? 'camera.firstPhotoHint'
              : (CAPTURE_HINT_KEYS[photoUris.length] ?? 'camera.leafHint'),
          )}
          onCapture={(photoUri) => {
            draft.addPhoto(photoUri);
            setIsAddingPhoto(false);
          }}
        />
      )}
      {!isCapturing && (
        <ScanResult
          photoUris={photoUris}
          footer={
            <SaveScanButton
              draft={draft}
              isSaving={submission.isPending || submission.isSuccess}
              onSave={() => queueContent && submission.mutate(queueContent)}
              onPlacePin={() => setIsPlacingPin(true)}
            />
          }
        >
          <ResultHeading draft={draft} targetTree={targetTree} />
          {editedItem?.lastError && (
            <Notice
              tone="error"
              icon="alert-circle-outline"
              message={getErrorMessage(editedItem.lastError)}
            />
          )}
          <LocationNotice draft={draft} />
          {!targetTree && (
            <SpeciesDecision draft={draft} onAddPhoto={() => setIsAddingPhoto(true)} />
          )}
        </ScanResult>
      )}
      <PinPlacementModal
        isVisible={isPlacingPin}
        initialCoordinate={locationState.location ?? targetTree ?? null}
        onConfirm={(coordinate) => {
          locationState.setManualLocation(coordinate);
          setIsPlacingPin(false);
        }}
        onCancel={() => setIsPlacingPin(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.deepGreen },
  topBar: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  spacer: { flexGrow: 1, pointerEvents: 'box-none' },
}));
