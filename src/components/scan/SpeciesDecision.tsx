import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Icon,
  type IconName,
  Notice,
  PressableScale,
  SkeletonList,
  Text,
} from '@/components/base';
import { type SpeciesOption, SpeciesOptions } from '@/components/species/SpeciesOptions';
import { SpeciesPickerModal } from '@/components/species/SpeciesPickerModal';
import { useErrorMessage } from '@/hooks';
import { MAX_PHOTO_COUNT, type ScanDraft } from '@/hooks/scan/useScanDraft';
import { createStyles, MIN_TARGET_SIZE } from '@/styles';

import { NearbyTreesRow } from './NearbyTreesRow';

interface SpeciesDecisionProps {
  draft: ScanDraft;
  onAddPhoto: () => void;
}

/** The suggestions, or the reason that there are none, and the other ways to name the tree. */
export function SpeciesDecision({ draft, onAddPhoto }: SpeciesDecisionProps) {
  const { t } = useTranslation(['scan', 'species', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { recognition, choice, setChoice, locationState, photoUris } = draft;

  const suggestions = recognition.result?.suggestions ?? [];
  const selectedTaxonId = choice.type === 'species' ? choice.taxonId : null;
  const isSuggested = suggestions.some(({ taxonId }) => taxonId === selectedTaxonId);
  const options: SpeciesOption[] =
    selectedTaxonId && !isSuggested ? [{ taxonId: selectedTaxonId }, ...suggestions] : suggestions;
  const canAddPhoto = suggestions.length > 0 && photoUris.length < MAX_PHOTO_COUNT;
  const isAnotherPhotoAdvised = canAddPhoto && recognition.result?.isLowConfidence === true;

  return (
    <>
      <NearbyTreesRow
        position={locationState.status === 'ready' ? locationState.location : null}
        selectedTreeId={choice.type === 'existing' ? choice.tree.id : null}
        onSelect={(tree) => setChoice(tree && { type: 'existing', tree })}
      />
      {options.length > 0 && (
        <SpeciesOptions
          options={options}
          selectedTaxonId={selectedTaxonId}
          onSelect={(taxonId) => setChoice({ type: 'species', taxonId })}
        />
      )}
      {recognition.status === 'loading' && <SkeletonList rowCount={3} rowHeight={92} />}
      {recognition.status === 'waitingForWifi' && (
        <Button
          label={t('identifyNow')}
          icon="leaf"
          variant="secondary"
          onPress={recognition.allowMobileData}
        />
      )}
      {recognition.status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(recognition.error)}
          action={{ label: t('common:retry'), icon: 'refresh', onPress: recognition.retry }}
        />
      )}
      <View style={styles.actions}>
        {canAddPhoto && (
          <Action
            label={t('addPhoto')}
            icon="camera-plus-outline"
            isHighlighted={isAnotherPhotoAdvised}
            onPress={onAddPhoto}
          />
        )}
        {recognition.result?.isPlant === false && (
          <Action label={t('tryAnotherPhoto')} icon="restore" onPress={draft.clearPhotos} />
        )}
        <Action
          label={t('searchSpecies')}
          icon="magnify"
          onPress={() => setIsPickerVisible(true)}
        />
        <Action
          label={t('species:unknown')}
          icon={choice.type === 'unknown' ? 'check-circle' : 'help-circle-outline'}
          isChecked={choice.type === 'unknown'}
          onPress={() => setChoice(choice.type === 'unknown' ? null : { type: 'unknown' })}
        />
      </View>
      <SpeciesPickerModal
        isVisible={isPickerVisible}
        onSelect={({ taxonId }) => {
          setChoice({ type: 'species', taxonId });
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

interface ActionProps {
  label: string;
  icon: IconName;
  /** Makes the action a toggle. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  onPress: () => void;
}

function Action({ label, icon, isChecked, isHighlighted = isChecked, onPress }: ActionProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.action, isHighlighted && styles.highlighted]}
    >
      <Icon name={icon} color="primary" />
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  highlighted: { backgroundColor: colors.inset },
}));
