import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, SummaryCard, Text } from '@/components/base';
import { usePendingCount, useQueueSnapshot } from '@/hooks/queue';
import { getItemStatus, type QueueSnapshot } from '@/queue';
import { createStyles } from '@/styles';

const ICONS = {
  allSent: 'cloud-check-outline',
  offline: 'cloud-off-outline',
  wifi: 'wifi-off',
  failed: 'alert-circle-outline',
  sending: 'cloud-upload-outline',
} as const satisfies Record<string, IconName>;

function getSummaryState(snapshot: QueueSnapshot, now: number): keyof typeof ICONS {
  const statuses = snapshot.items.map((item) => getItemStatus(item, snapshot, now));
  if (statuses.every((status) => status === 'sent')) return 'allSent';
  if (statuses.includes('waitingForConnection')) return 'offline';
  if (statuses.includes('waitingForWifi')) return 'wifi';
  return snapshot.items.some(({ state }) => state === 'failed') ? 'failed' : 'sending';
}

export function QueueSummary({ now }: { now: number }) {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const pendingCount = usePendingCount();
  const state = getSummaryState(useQueueSnapshot(), now);
  return (
    <SummaryCard
      picture={
        <View style={styles.iconFrame}>
          <Icon name={ICONS[state]} color="onDeep" />
        </View>
      }
    >
      <View aria-live="polite">
        <Text variant="button" color="onDeep">
          {state === 'allSent'
            ? t('summary.allSentTitle')
            : t('summary.title', { count: pendingCount })}
        </Text>
        <Text variant="caption" color="onDeepMuted">
          {t(`summary.${state}`)}
        </Text>
      </View>
    </SummaryCard>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  iconFrame: {
    padding: 11,
    borderRadius: radii.round,
    backgroundColor: colors.deepGreenLight,
  },
}));
