import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback, useNow } from '@/hooks';
import { applySeasonalIcon, getSeason } from '@/seasons/seasonalIcon';
import { type Season, useIsForeground, useServices } from '@/services';

const CHECK_INTERVAL_MS = 60_000;

export function useSeasonalIcon(): void {
  const { t } = useTranslation('settings');
  const services = useServices();
  const { showInfo } = useFeedback();
  const isForeground = useIsForeground();
  const season = getSeason(new Date(useNow(CHECK_INTERVAL_MS)));

  const announceSeason = useEffectEvent((newSeason: Season) =>
    showInfo(t(`seasons.${newSeason}.message`), t(`seasons.${newSeason}.title`)),
  );

  useEffect(() => {
    // iOS changes the icon only for an app in the foreground.
    if (!isForeground) return;
    applySeasonalIcon(services, season).then((isChanged) => {
      if (isChanged) announceSeason(season);
    }, services.crashReporter.reportError);
  }, [isForeground, season, services]);
}
