import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconBadge, PressableScale, RemotePhoto, Text } from '@/components/base';
import { useFormat } from '@/hooks';
import { useQueueMediaUri } from '@/hooks/queue';
import { useItemTitle } from '@/hooks/queue/useItemTitle';
import { useOpenItem } from '@/hooks/useOpenItem';
import { getParentTreeId, type QueueItem } from '@/queue';
import { createStyles } from '@/styles';

import { QueueItemActions } from './QueueItemActions';
import { QueueItemStatusLine, useItemStatusText } from './QueueItemStatusLine';

const THUMBNAIL_SIZE = 68;
const SENT_THUMBNAIL_SIZE = 44;

function Thumbnail({ item }: { item: QueueItem }) {
  const styles = useStyles();
  const mediaUri = useQueueMediaUri(item);
  const isSent = item.state === 'sent';
  const size = isSent ? SENT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  if (item.kind === 'story') return <IconBadge icon="waveform" shape="square" size={size} />;
  return (
    <RemotePhoto
      isThumbnail
      photoKey={item.mediaKey}
      uri={isSent ? null : mediaUri}
      style={[styles.photo, { width: size, height: size }]}
    />
  );
}

export function QueueItemCard({ item, now }: { item: QueueItem; now: number }) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const openItem = useOpenItem();
  const { formatDate, formatTime } = useFormat();
  const title = useItemTitle(item);
  const statusText = useItemStatusText(item);
  const kindName = t(`kinds.${item.kind}`);
  const isSent = item.state === 'sent';

  function formatCreationTime(): string {
    const ageInDays = differenceInCalendarDays(now, item.createdAt);
    if (ageInDays <= 0) return formatTime(item.createdAt);
    return ageInDays === 1 ? t('yesterday') : formatDate(item.createdAt);
  }

  function openDetail() {
    if (item.kind === 'report') openItem('report', item.id);
    else if (item.kind === 'plant') openItem('planting', item.id);
    else openItem('tree', getParentTreeId(item) ?? item.id);
  }

  return (
    <Card padding="ms" style={styles.card}>
      <PressableScale
        accessibilityLabel={[kindName, title, statusText].join(', ')}
        onPress={openDetail}
        style={styles.summary}
      >
        <Thumbnail item={item} />
        <View style={styles.texts}>
          {!isSent && (
            <Text variant="overline">
              {kindName} · {formatCreationTime()}
            </Text>
          )}
          <Text variant="button">{title}</Text>
          {isSent ? (
            <Text variant="caption">
              {kindName} · {statusText}
            </Text>
          ) : (
            <QueueItemStatusLine item={item} />
          )}
        </View>
        {isSent && <Icon name="check-circle" size={24} color="primary" />}
      </PressableScale>
      <QueueItemActions item={item} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  photo: { borderRadius: radii.control },
  texts: { flex: 1, gap: 2 },
}));
