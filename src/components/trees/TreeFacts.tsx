import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTreePinImageName, LeafDrawing } from '@/components/art';
import { Card, ListGroup, ListRow, Text } from '@/components/base';
import { LocationPreview } from '@/components/map/LocationPreview';
import { useFormat, useLanguage } from '@/hooks';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { createStyles } from '@/styles';

export function TreeFacts({ tree }: { tree: TreeView }) {
  const { t } = useTranslation(['trees', 'species', 'cards']);
  const styles = useStyles();
  const language = useLanguage();
  const { formatNumber, formatPercent } = useFormat();
  const species = useSpeciesCatalogue().getSpecies(tree.speciesTaxonId);
  const { stored, confidence } = tree;

  const statistics = [
    {
      label: t('overview.co2'),
      value: stored && t('overview.kilograms', { count: stored.co2KgPerYear }),
    },
    { label: t('overview.rarity'), value: stored?.rarity && t(`cards:rarity.${stored.rarity}`) },
    { label: t('species:match'), value: confidence ? formatPercent(confidence) : null },
  ].filter(({ value }) => value);
  const pinImageName = getTreePinImageName(species?.crownForm ?? null, Boolean(stored?.guardianId));

  return (
    <>
      {(statistics.length > 0 || species) && (
        <Card padding="none">
          {statistics.length > 0 && (
            <View style={styles.statistics}>
              {statistics.map(({ label, value }, index) => (
                <View
                  key={label}
                  accessible
                  style={[styles.statistic, index > 0 && styles.leftDivider]}
                >
                  <Text variant="subtitle" align="center">
                    {value}
                  </Text>
                  <Text variant="caption" align="center">
                    {label}
                  </Text>
                </View>
              ))}
            </View>
          )}
          {species && (
            <View style={[styles.hint, statistics.length > 0 && styles.topDivider]}>
              <LeafDrawing leafType={species.leafType} />
              <View style={styles.hintTexts}>
                <Text role="heading" variant="button">
                  {t('species:howToSpot')}
                </Text>
                <Text variant="caption">{species.hints[language]}</Text>
              </View>
            </View>
          )}
        </Card>
      )}
      {stored?.sourceName ? (
        <ListGroup>
          {stored.plantingYear !== null && (
            <ListRow
              icon="sprout-outline"
              title={t('overview.planted')}
              value={String(stored.plantingYear)}
            />
          )}
          {stored.circumferenceCm !== null && (
            <ListRow
              icon="tape-measure"
              title={t('overview.circumference')}
              value={`${formatNumber(stored.circumferenceCm, 0)}\u00a0cm`}
            />
          )}
          <ListRow
            icon="database-outline"
            title={t('overview.source')}
            subtitle={stored.sourceName}
          />
        </ListGroup>
      ) : null}
      <LocationPreview coordinate={tree} pinImageName={tree.isUnsent ? 'queued' : pinImageName} />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingVertical: spacing.ms,
  },
  statistic: { flexGrow: 1, paddingHorizontal: spacing.xs },
  leftDivider: { borderLeftWidth: 1, borderColor: colors.border },
  topDivider: { borderTopWidth: 1, borderColor: colors.border },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  hintTexts: { flex: 1, gap: 2 },
}));
