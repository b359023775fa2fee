import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen, Switch } from '@/components/base';
import { QueueItemCard } from '@/components/queue/QueueItemCard';
import { QueueSummary } from '@/components/queue/QueueSummary';
import { useFeedback, useNow, useSettings } from '@/hooks';
import { useQueueItems, useUnsentItems } from '@/hooks/queue';
import { createStyles } from '@/styles';

const TIME_REFRESH_INTERVAL_MS = 30_000;

export function WaitingToSendScreen() {
  const { t } = useTranslation('queue');
  const styles = useStyles();
  const now = useNow(TIME_REFRESH_INTERVAL_MS);
  const { settings, updateSettings } = useSettings();
  const { showError } = useFeedback();
  const sentItems = useQueueItems().filter(({ state }) => state === 'sent');
  const items = [...useUnsentItems(), ...sentItems];

  const mobileDataSwitch = (
    <Switch
      label={t('photosOnMobileData')}
      value={settings.photosOnMobileData}
      onValueChange={(photosOnMobileData) =>
        void updateSettings({ photosOnMobileData }).catch(showError)
      }
      style={styles.row}
    />
  );

  if (items.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState illustration="allSent" title={t('empty.title')} message={t('empty.message')} />
        {mobileDataSwitch}
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} isScrollable={false} hasPadding={false}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <QueueItemCard key={item.id} item={item} now={now} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<QueueSummary now={now} />}
        ListFooterComponent={mobileDataSwitch}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingTop: spacing.ms },
}));
