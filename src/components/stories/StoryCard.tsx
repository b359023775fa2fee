import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMediaUrl } from '@/api/media';
import { deleteStory, type Story } from '@/api/stories';
import { Avatar } from '@/components/art';
import { Card, IconButton, Tag, Text } from '@/components/base';
import { FlagSheet } from '@/components/moderation/FlagSheet';
import { QueueItemActions } from '@/components/queue/QueueItemActions';
import { QueueItemStatusLine } from '@/components/queue/QueueItemStatusLine';
import { type MenuAction, useActionMenu, useApiClient, useFormat, useUserName } from '@/hooks';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { QueueItemOfKind } from '@/queue';
import { useServices } from '@/services';
import { createStyles } from '@/styles';

import { AudioPlayerBar } from './AudioPlayerBar';

const AVATAR_SIZE = 40;

export function StoryCard({ story }: { story: Story }) {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const { config } = useServices();
  const client = useApiClient();
  const showActionMenu = useActionMenu();
  const { formatRelativeTime } = useFormat();
  const [isFlagSheetVisible, setIsFlagSheetVisible] = useState(false);
  const { author, isOwn } = story;
  const authorName = useUserName()(author);
  const title = isOwn ? t('ownStory') : t('storyBy', { name: authorName });

  const deleteAction = useConfirmedDeletion({
    texts: t('delete', { returnObjects: true }),
    deleteItem: () => deleteStory(client, story.id),
  });
  const flagAction: MenuAction = {
    label: t('flagOrBlock'),
    icon: 'flag-outline',
    onPress: () => setIsFlagSheetVisible(true),
  };

  return (
    <Card padding="ms" style={styles.card}>
      <View style={styles.header}>
        <Avatar userId={author.id} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text variant="button">{isOwn ? t('you') : authorName}</Text>
          <Text variant="caption">{formatRelativeTime(story.createdAt)}</Text>
        </View>
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          accessibilityLabel={t('moreActions', { title })}
          onPress={() => showActionMenu({ actions: [isOwn ? deleteAction : flagAction] })}
        />
      </View>
      {story.isHidden && <Tag tone="report" icon="eye-off-outline" label={t('hidden')} />}
      <AudioPlayerBar
        uri={getMediaUrl(config.apiUrl, story.audioKey)}
        durationSec={story.durationSec}
        title={title}
      />
      <FlagSheet
        isVisible={isFlagSheetVisible}
        itemType="story"
        itemId={story.id}
        author={author}
        onClose={() => setIsFlagSheetVisible(false)}
      />
    </Card>
  );
}

export function UnsentStoryCard({ item }: { item: QueueItemOfKind<'story'> }) {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const { mediaFiles } = useServices();
  return (
    <Card padding="ms" style={styles.card}>
      <View style={styles.header}>
        <Avatar userId={item.ownerId} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text variant="button">{t('you')}</Text>
          <QueueItemStatusLine item={item} />
        </View>
      </View>
      <AudioPlayerBar
        uri={mediaFiles.resolveUri(item.mediaPath)}
        durationSec={item.payload.durationSec}
        title={t('ownStory')}
      />
      <QueueItemActions item={item} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
}));
