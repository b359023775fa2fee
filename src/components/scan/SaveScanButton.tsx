import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base';
import { useRewardRates } from '@/hooks/rewards/useRewardRates';
import type { ScanDraft } from '@/hooks/scan/useScanDraft';
import { useTreeName } from '@/hooks/trees/useTreeName';

interface SaveScanButtonProps {
  draft: ScanDraft;
  isSaving: boolean;
  onSave: () => void;
  onPlacePin: () => void;
}

/** Saves the scan or, while its position is unusable, leads to the pin. */
export function SaveScanButton({ draft, isSaving, onSave, onPlacePin }: SaveScanButtonProps) {
  const { t } = useTranslation('scan');
  const getTreeName = useTreeName();
  const rates = useRewardRates();
  const { choice, locationState, queueContent, recognition } = draft;

  if (locationState.status === 'locating') {
    return <Button label={t('save.locating')} variant="secondary" isLoading onPress={onPlacePin} />;
  }
  if (!queueContent)
    return <Button label={t('save.placePin')} icon="map-marker" onPress={onPlacePin} />;

  const getLabel = () => {
    if (choice.type === 'existing')
      return t(choice.tree.photoKey ? 'save.existing' : 'save.firstPhoto');
    if (choice.type !== 'species') return t(`save.${choice.type}`);
    const speciesName = recognition.result?.suggestions.find(
      ({ taxonId }) => taxonId === choice.taxonId,
    )?.name;
    return t('save.species', {
      name: getTreeName({ speciesTaxonId: choice.taxonId, speciesName }),
    });
  };
  const isRewarded = choice.type !== 'existing' || !choice.tree.photoKey;
  const isAwaitingSuggestions = choice.type === 'pending' && recognition.status === 'loading';
  return (
    <Button
      label={getLabel()}
      variant={isAwaitingSuggestions ? 'secondary' : 'primary'}
      eitAmount={isRewarded ? rates?.scan : undefined}
      isLoading={isSaving}
      onPress={onSave}
    />
  );
}
