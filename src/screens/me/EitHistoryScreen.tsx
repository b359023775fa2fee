import { useTranslation } from 'react-i18next';

import { EitCoin } from '@/components/art';
import { EmptyState, PagedList, Screen, SummaryCard, Text } from '@/components/base';
import { LedgerRow } from '@/components/progress/LedgerRow';
import { useScanAction, useSession } from '@/hooks';
import { useLedgerQuery } from '@/hooks/progress/progressQueries';

export function EitHistoryScreen() {
  const { t } = useTranslation(['progress', 'common']);
  const { user } = useSession();
  const scanAction = useScanAction();
  const ledgerQuery = useLedgerQuery();

  return (
    <Screen title={t('history.title')} isScrollable={false} hasPadding={false}>
      <PagedList
        query={ledgerQuery}
        isGrouped
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        header={
          <SummaryCard picture={<EitCoin size={56} />}>
            <Text variant="title" color="rewardOnDeep">
              {t('common:eitAmount', { amount: user.eitBalance })}
            </Text>
            <Text variant="caption" color="onDeepMuted">
              {t('history.explanation')}
            </Text>
          </SummaryCard>
        }
        empty={
          <EmptyState
            illustration="camera"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={scanAction}
          />
        }
      />
    </Screen>
  );
}
