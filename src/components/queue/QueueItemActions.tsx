import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/base';
import { StoryRecorderSheet } from '@/components/stories/StoryRecorderSheet';
import { useFeedback } from '@/hooks';
import { useUploadQueue } from '@/hooks/queue';
import { useDiscardItem } from '@/hooks/queue/useDiscardItem';
import { useItemStatus } from '@/hooks/queue/useItemStatus';
import { useItemTitle } from '@/hooks/queue/useItemTitle';
import type { QueueItem } from '@/queue';
import { createStyles } from '@/styles';

const EDIT_ROUTE_NAMES = { scan: 'Scan', report: 'ReportForm', plant: 'PlantForm' } as const;

interface QueueItemActionsProps {
  item: QueueItem;
  onDiscarded?: () => void;
}

/** The action that the item's status calls for, and Discard. */
export function QueueItemActions({ item, onDiscarded }: QueueItemActionsProps) {
  const { t } = useTranslation(['queue', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const discardItem = useDiscardItem();
  const { showInfo } = useFeedback();
  const status = useItemStatus(item);
  const title = useItemTitle(item);
  const [isRecorderVisible, setIsRecorderVisible] = useState(false);

  function openEditor() {
    if (item.kind === 'story') setIsRecorderVisible(true);
    else navigation.navigate(EDIT_ROUTE_NAMES[item.kind], { queueItemId: item.id });
  }

  function sendNow() {
    void queue.sendNow(item.id);
    if (queue.getSnapshot().connectionType === 'offline') showInfo(t('stillOffline'));
  }

  function getMainAction(): ButtonProps {
    switch (status) {
      case 'refused':
        return { label: t('common:edit'), icon: 'pencil-outline', onPress: openEditor };
      case 'exhausted':
        return { label: t('retry'), icon: 'restore', onPress: () => void queue.retry(item.id) };
      case 'waitingForWifi':
        return { label: t('sendNow'), icon: 'send', onPress: sendNow, variant: 'primary' };
      case 'uploading':
        return { label: t('status.uploading'), onPress: sendNow, isLoading: true };
      case 'waitingForTree':
        return { label: t('sendNow'), icon: 'send', onPress: sendNow, isDisabled: true };
      default:
        return { label: t('sendNow'), icon: 'send', onPress: sendNow };
    }
  }

  if (status === 'sent') return null;
  const mainAction = getMainAction();
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        size="small"
        {...mainAction}
        accessibilityLabel={t('actionLabel', { action: mainAction.label, title })}
        style={styles.mainAction}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('common:discard')}
        accessibilityLabel={t('actionLabel', { action: t('common:discard'), title })}
        isDisabled={status === 'uploading'}
        onPress={async () => {
          if (await discardItem(item)) onDiscarded?.();
        }}
        style={styles.discardAction}
      />
      {item.kind === 'story' && (
        <StoryRecorderSheet
          isVisible={isRecorderVisible}
          treeId={item.payload.treeId}
          speciesTaxonId={item.payload.speciesTaxonId}
          queueItemId={item.id}
          onClose={() => setIsRecorderVisible(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
  mainAction: { flexGrow: 1, flexShrink: 1 },
  discardAction: { minWidth: 88, paddingHorizontal: spacing.sm },
}));
