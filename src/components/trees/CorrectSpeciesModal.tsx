import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tree } from '@/api/trees';
import { OptionRow, SectionHeader } from '@/components/base';
import { SpeciesOptions } from '@/components/species/SpeciesOptions';
import { SpeciesPickerModal } from '@/components/species/SpeciesPickerModal';
import { useSetSpeciesMutation } from '@/hooks/trees/treeMutations';
import { spacing } from '@/styles';

interface CorrectSpeciesModalProps {
  isVisible: boolean;
  tree: Tree;
  onClose: () => void;
}

/** Stays open after a failed request, with the search that the user typed. */
export function CorrectSpeciesModal({ isVisible, tree, onClose }: CorrectSpeciesModalProps) {
  const { t } = useTranslation(['trees', 'species']);
  const correction = useSetSpeciesMutation(tree.id);
  const setSpecies = (taxonId: string | null) => {
    if (!correction.isPending) correction.mutate(taxonId, { onSuccess: onClose });
  };
  const suggestions = tree.suggestions ?? [];
  const selectedTaxonId = correction.isPending ? correction.variables : tree.speciesTaxonId;

  return (
    <SpeciesPickerModal
      isVisible={isVisible}
      title={t('species.correct')}
      header={
        <View style={{ gap: spacing.sm }}>
          {suggestions.length > 0 && (
            <SpeciesOptions
              options={suggestions}
              selectedTaxonId={selectedTaxonId}
              onSelect={setSpecies}
            />
          )}
          <OptionRow
            icon="help"
            title={t('species:unknown')}
            isSelected={selectedTaxonId === null}
            onPress={() => setSpecies(null)}
          />
          <SectionHeader variant="overline" title={t('species.all')} />
        </View>
      }
      onSelect={({ taxonId }) => setSpecies(taxonId)}
      onClose={onClose}
    />
  );
}
