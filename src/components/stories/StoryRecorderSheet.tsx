import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Sheet, Text } from '@/components/base';
import { useConfirm, useFeedback } from '@/hooks';
import { useSubmitItem } from '@/hooks/queue/useSubmitItem';
import { useStoryRecorder } from '@/hooks/stories/useStoryRecorder';
import { type RecordedAudio, usePermission, useServices } from '@/services';

import { AudioPlayerBar } from './AudioPlayerBar';
import { RecordingPanel } from './RecordingPanel';

interface StoryRecorderSheetProps {
  isVisible: boolean;
  treeId: string;
  speciesTaxonId?: string | null;
  /** A refused story whose recording the new one replaces. */
  queueItemId?: string;
  onSaved?: () => void;
  onClose: () => void;
}

export function StoryRecorderSheet({ isVisible, ...sheetProps }: StoryRecorderSheetProps) {
  // Unmounting releases the microphone, so the content exists only while the sheet is visible.
  return isVisible ? <VisibleRecorderSheet {...sheetProps} /> : null;
}

function getDurationSec({ durationMs }: RecordedAudio): number {
  return Math.round(durationMs / 1000);
}

function VisibleRecorderSheet({
  treeId,
  speciesTaxonId = null,
  queueItemId,
  onSaved,
  onClose,
}: Omit<StoryRecorderSheetProps, 'isVisible'>) {
  const { t } = useTranslation(['stories', 'common']);
  const { audioRecorder, systemSettings } = useServices();
  const { status: permission, requestPermission } = usePermission(audioRecorder);
  const { state, startRecording, stopRecording, discardRecording } = useStoryRecorder();
  const submission = useSubmitItem(queueItemId);
  const confirm = useConfirm();
  const { showSuccess } = useFeedback();

  async function startWithPermission() {
    if ((await requestPermission()) === 'granted') await startRecording();
  }

  async function closeWithConfirmation() {
    if (submission.isPending) return;
    stopRecording();
    const canClose =
      state.phase === 'idle' ||
      (await confirm({
        title: t('recorder.discardTitle'),
        message: t('recorder.discardMessage'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  function saveStory(audio: RecordedAudio) {
    const payload = { treeId, speciesTaxonId, durationSec: getDurationSec(audio) };
    submission.mutate(
      { kind: 'story', payload, mediaUri: audio.uri },
      {
        onSuccess: () => {
          showSuccess(t('recorder.saved'));
          onSaved?.();
          onClose();
        },
      },
    );
  }

  function renderContent() {
    if (state.phase === 'recorded') {
      return (
        <>
          <Text color="muted">{t('recorder.previewHint')}</Text>
          <Card>
            <AudioPlayerBar
              uri={state.audio.uri}
              durationSec={getDurationSec(state.audio)}
              title={t('recorder.previewTitle')}
            />
          </Card>
          <Button
            label={t('recorder.save')}
            isLoading={submission.isPending}
            onPress={() => saveStory(state.audio)}
          />
          <Button
            variant="secondary"
            icon="restore"
            label={t('recorder.recordAgain')}
            isDisabled={submission.isPending}
            onPress={discardRecording}
          />
        </>
      );
    }
    if (permission === 'denied') {
      return (
        <EmptyState
          isCompact
          illustration="microphone"
          title={t('recorder.deniedTitle')}
          message={t('recorder.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: systemSettings.openSettings }}
        />
      );
    }
    return (
      <>
        <Text color="muted">{t('recorder.hint')}</Text>
        <RecordingPanel state={state} onStart={startWithPermission} onStop={stopRecording} />
      </>
    );
  }

  return (
    <Sheet isVisible title={t('recorder.title')} onClose={closeWithConfirmation}>
      {renderContent()}
    </Sheet>
  );
}
