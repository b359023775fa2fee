import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/base';
import { useQueueItem } from '@/hooks/queue';
import { createStyles } from '@/styles';

import { QueueItemActions } from './QueueItemActions';
import { QueueItemStatusLine } from './QueueItemStatusLine';

/** For the detail screen of an unsent item. Discarding the item leaves that screen. */
export function QueueStatusCard({ itemId }: { itemId: string }) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const navigation = useNavigation();
  const item = useQueueItem(itemId);
  if (!item || item.state === 'sent') return null;
  return (
    <Card padding="ms" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="overline">{t('notSentYet')}</Text>
        <QueueItemStatusLine item={item} />
      </View>
      <QueueItemActions item={item} onDiscarded={navigation.goBack} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  texts: { gap: spacing.xs },
}));
