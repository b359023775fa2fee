import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EitCoin } from '@/components/art';
import { Card, EmptyState, PagedList, Screen, Text } from '@/components/base';
import { LedgerRow } from '@/components/progress/LedgerRow';
import { useSession } from '@/hooks';
import { useLedgerQuery } from '@/hooks/progress/progressQueries';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

export function EitHistoryScreen({ navigation }: RootScreenProps<'EitHistory'>) {
  const { t } = useTranslation(['progress', 'common']);
  const styles = useStyles();
  const { user } = useSession();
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
            action={{
              label: t('scanTree'),
              icon: 'camera',
              onPress: () => navigation.navigate('Scan'),
            }}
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
