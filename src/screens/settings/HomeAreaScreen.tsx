import { useTranslation } from 'react-i18next';

import { HomeAreaPicker } from '@/components/account/HomeAreaPicker';
import { EmptyState, Notice, Screen } from '@/components/base';
import { useFeedback, useFormat, useNow, useSession } from '@/hooks';
import type { RootScreenProps } from '@/navigation/types';

export function HomeAreaScreen({ navigation }: RootScreenProps<'HomeArea'>) {
  const { t } = useTranslation('settings');
  const { homeArea } = useSession().user;
  const { formatDate } = useFormat();
  const { showSuccess } = useFeedback();
  const now = useNow(60_000);

  function finishChange() {
    showSuccess(t('homeArea.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('homeArea.title')}>
      <EmptyState
        illustration="location"
        title={homeArea ? `${homeArea.cityName}, ${homeArea.countryCode}` : t('homeArea.prompt')}
      />
      {homeArea && Date.parse(homeArea.changeableAt) > now ? (
        <Notice
          icon="lock-clock"
          tone="reward"
          message={t('homeArea.locked', { date: formatDate(homeArea.changeableAt) })}
        />
      ) : (
        <>
          {homeArea && <Notice icon="calendar-clock" message={t('homeArea.limit')} />}
          <HomeAreaPicker onSaved={finishChange} />
        </>
      )}
    </Screen>
  );
}
