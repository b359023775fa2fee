import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/base';
import { useFormat } from '@/hooks';
import type { ScanDraft } from '@/hooks/scan/useScanDraft';
import { useServices } from '@/services';

/** A fix this wide comes from the approximate-location permission, not from poor reception. */
const MIN_APPROXIMATE_ACCURACY_METRES = 500;

/** Says why the scan's position cannot be saved yet. */
export function LocationNotice({ draft }: { draft: ScanDraft }) {
  const { t } = useTranslation(['scan', 'common']);
  const { formatDistance } = useFormat();
  const { systemSettings } = useServices();
  const { location, status } = draft.locationState;

  if (draft.excessiveDistanceMetres !== null) {
    const distance = formatDistance(draft.excessiveDistanceMetres);
    return (
      <Notice
        tone="reward"
        icon="map-marker-distance"
        message={t('location.tooFar', { distance })}
      />
    );
  }
  if (status === 'ready' || status === 'locating') return null;

  const accuracyMetres = location?.accuracyMetres ?? 0;
  const isApproximate = status === 'imprecise' && accuracyMetres >= MIN_APPROXIMATE_ACCURACY_METRES;
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => void systemSettings.openSettings(),
  };
  return (
    <Notice
      tone="reward"
      icon="map-marker-alert-outline"
      message={t(`location.${isApproximate ? 'approximate' : status}`, {
        accuracy: formatDistance(accuracyMetres),
      })}
      action={isApproximate || status === 'denied' ? settingsAction : undefined}
    />
  );
}
