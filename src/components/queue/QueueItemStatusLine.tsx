import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/base';
import { useErrorMessage, useFormat, useNow } from '@/hooks';
import { useItemStatus } from '@/hooks/queue/useItemStatus';
import type { ItemStatus, QueueItem } from '@/queue';
import { type ColorName, createStyles } from '@/styles';

const DAY_REFRESH_INTERVAL_MS = 60_000;

const APPEARANCES: Record<ItemStatus, { icon: IconName; color: ColorName }> = {
  ready: { icon: 'tray-arrow-up', color: 'muted' },
  uploading: { icon: 'cloud-upload-outline', color: 'primary' },
  sent: { icon: 'check-circle', color: 'primary' },
  waitingForConnection: { icon: 'cloud-off-outline', color: 'muted' },
  waitingForWifi: { icon: 'wifi', color: 'muted' },
  waitingForTree: { icon: 'tree-outline', color: 'muted' },
  waitingForRetry: { icon: 'clock-outline', color: 'reportText' },
  exhausted: { icon: 'alert-circle-outline', color: 'error' },
  refused: { icon: 'alert-circle-outline', color: 'error' },
};

/** Returns the state of `item` in plain words. */
export function useItemStatusText(item: QueueItem): string {
  const { t } = useTranslation('queue');
  const { formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const now = useNow(DAY_REFRESH_INTERVAL_MS);
  const status = useItemStatus(item);

  switch (status) {
    case 'sent': {
      const sentAt = item.sentAt ?? now;
      const isToday = sentAt >= now || isSameDay(sentAt, now);
      return t(isToday ? 'status.sent' : 'status.sentYesterday', { time: formatTime(sentAt) });
    }
    case 'waitingForRetry':
      return t('status.waitingForRetry', { time: formatTime(item.nextAttemptAt ?? now) });
    case 'exhausted':
    case 'refused': {
      const httpStatus = item.lastError?.status ?? 0;
      if (httpStatus >= 500) return t('status.serverFailed', { status: httpStatus });
      return getErrorMessage(item.lastError);
    }
    default:
      return t(`status.${status}`);
  }
}

export function QueueItemStatusLine({ item }: { item: QueueItem }) {
  const styles = useStyles();
  const { icon, color } = APPEARANCES[useItemStatus(item)];
  const statusText = useItemStatusText(item);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.text}>
        {statusText}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
}));
