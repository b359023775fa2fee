import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, FieldError, Icon, IconBadge, Text } from '@/components/base';
import { SpeciesPickerModal } from '@/components/species/SpeciesPickerModal';
import { TreePhoto } from '@/components/trees/TreePhoto';
import type { PlantFields } from '@/drafts/itemDrafts';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { createStyles, useHasLargeText } from '@/styles';

const PORTRAIT_SIZE = 64;

type PlantedSpecies = Pick<PlantFields, 'speciesName' | 'speciesTaxonId'>;

interface SpeciesFieldProps {
  value: PlantedSpecies;
  error: string | undefined;
  onChange: (species: PlantedSpecies) => void;
}

export function SpeciesField({ value, error, onChange }: SpeciesFieldProps) {
  const { t } = useTranslation('plantings');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { getSpecies, getSpeciesName } = useSpeciesCatalogue();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { speciesName, speciesTaxonId } = value;
  const title = getSpeciesName(speciesTaxonId) ?? (speciesName || t('form.chooseSpecies'));
  const scientificName = getSpecies(speciesTaxonId)?.scientificName;
  const picture = speciesName ? (
    <TreePhoto speciesTaxonId={speciesTaxonId} style={styles.portrait} />
  ) : (
    <IconBadge icon="sprout" tone="planting" shape="square" size={PORTRAIT_SIZE} />
  );

  function selectSpecies(species: PlantedSpecies) {
    setIsPickerVisible(false);
    onChange(species);
  }

  return (
    <View style={styles.field}>
      <Text variant="overline">{t('form.species')}</Text>
      <Card
        padding="ms"
        accessibilityLabel={speciesName ? `${t('form.species')} ${title}` : title}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.card, speciesName !== '' && styles.selected]}
      >
        {!hasLargeText && picture}
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          {scientificName && (
            <Text variant="caption" isItalic>
              {scientificName}
            </Text>
          )}
          {!speciesName && <Text variant="caption">{t('form.chooseSpeciesHint')}</Text>}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Card>
      <FieldError message={error} />
      <SpeciesPickerModal
        isVisible={isPickerVisible}
        onSelect={(species) =>
          selectSpecies({ speciesName: species.scientificName, speciesTaxonId: species.taxonId })
        }
        onSelectFreeText={(name) => selectSpecies({ speciesName: name, speciesTaxonId: null })}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, borderWidth: 1.5 },
  selected: { borderColor: colors.planting, backgroundColor: colors.plantingTint },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, borderRadius: radii.control },
  texts: { flex: 1 },
}));
