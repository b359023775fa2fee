import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow, ProgressBar, Text } from '@/components/base';
import { useFormat, useLanguage } from '@/hooks';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { createStyles, useHasLargeText } from '@/styles';

import { LeafTile } from './LeafTile';

export interface SpeciesOption {
  taxonId: string;
  /** Omitted for a species that the user found by search. */
  confidence?: number;
  /** Shown until the catalogue has loaded. */
  name?: string;
}

interface SpeciesOptionsProps {
  options: readonly SpeciesOption[];
  selectedTaxonId: string | null;
  onSelect: (taxonId: string) => void;
}

export function SpeciesOptions({ options, selectedTaxonId, onSelect }: SpeciesOptionsProps) {
  const { t } = useTranslation('species');
  const styles = useStyles();
  const language = useLanguage();
  const { formatPercent } = useFormat();
  const isStacked = useHasLargeText();
  const { getSpecies } = useSpeciesCatalogue();

  return (
    <View role="radiogroup" accessibilityLabel={t('suggestions')} style={styles.list}>
      {options.map(({ taxonId, confidence, name }) => {
        const species = getSpecies(taxonId);
        const isSelected = taxonId === selectedTaxonId;
        const percentage = confidence === undefined ? undefined : formatPercent(confidence);
        const leaf = <LeafTile species={species} isOnTint={isSelected} />;
        return (
          <OptionRow
            key={taxonId}
            title={species?.names[language] ?? name ?? t('tree')}
            description={[species?.scientificName, isStacked && percentage]
              .filter(Boolean)
              .join(' · ')}
            isDescriptionItalic
            value={isStacked ? undefined : percentage}
            leading={leaf}
            isSelected={isSelected}
            onPress={() => onSelect(taxonId)}
          >
            {confidence !== undefined && (
              <View aria-hidden style={styles.bar}>
                <ProgressBar
                  value={confidence}
                  accessibilityLabel={t('match')}
                  tone={isSelected ? 'primary' : 'secondary'}
                />
              </View>
            )}
            {isStacked && <View style={styles.bar}>{leaf}</View>}
            {species && (
              <Text variant="caption" color="text" style={styles.hint}>
                {species.hints[language]}
              </Text>
            )}
          </OptionRow>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  bar: { marginTop: spacing.xs },
  hint: { marginTop: spacing.xs, fontSize: 12, lineHeight: 16 },
}));
