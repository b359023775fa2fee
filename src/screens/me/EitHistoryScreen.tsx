import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EitCoin } from '@/components/art';
import { Card, EmptyState, PagedList, Screen, Text } from '@/components/base';
import { LedgerRow } from '@/components/progress/LedgerRow';
import { useScanAction, useSession } from '@/hooks';
import { useLedgerQuery } from '@/hooks/progress/progressQueries';
import { createStyles } from '@/styles';

export function EitHistoryScreen() {
  const { t } = useTranslation(['progress', 'common']);
  const styles = useStyles();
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
          <Card variant="deep" style={styles.balance}>
            <EitCoin size={56} />
            <View style={styles.texts}>
              <Text variant="title" color="rewardOnDeep">
                {t('common:eitAmount', { amount: user.eitBalance })}
              </Text>
              <Text variant="caption" color="onDeepMuted">
                {t('history.explanation')}
              </Text>
            </View>
          </Card>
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

const useStyles = createStyles(({ spacing }) => ({
  balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
