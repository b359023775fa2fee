import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/base';
import { useGamesSummaryQuery } from '@/hooks/games/useGamesSummaryQuery';

/** Says whether the player is eligible for the flight game's daily reward. */
export function DailyRewardNotice() {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { data: summary } = useGamesSummaryQuery();
  if (!summary) return null;

  const amount = summary.dailyRewardAmount;
  if (summary.hasPassedSchool) {
    return (
      <Notice
        icon="check-circle"
        title={t('prize.passedTitle')}
        message={t('prize.passed', { amount })}
      />
    );
  }
  return (
    <Notice
      tone="reward"
      icon="school"
      title={t('prize.missingTitle')}
      message={t('prize.missing', { amount })}
      action={{ label: t('prize.action'), onPress: () => navigation.navigate('EcoSchool') }}
    />
  );
}
