import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Boost } from '@/api/friends';
import { Card, IconBadge, ProgressBar, Text } from '@/components/base';
import { createStyles } from '@/styles';

export function BoostCard({ boost }: { boost: Boost }) {
  const { t } = useTranslation('friends');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <IconBadge icon="lightning-bolt" tone="report" />
        <View style={styles.texts}>
          <Text variant="section">{t('boost.value', { percentage: boost.boostPct })}</Text>
          <Text variant="caption">{t('boost.label', { maximum: boost.maxBoostPct })}</Text>
        </View>
      </View>
      <ProgressBar
        value={boost.boostPct / boost.maxBoostPct}
        height={10}
        accessibilityLabel={t('boost.title')}
      />
      <Text variant="caption">
        {t('boost.explanation', {
          perDay: boost.boostPctPerActiveDay,
          dayCount: boost.activityWindowDays,
          perFriend: boost.maxSlotBoostPct,
        })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
}));
