import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Tag, Text } from '@/components/base';
import { getDistanceMetres } from '@/geo/coordinate';
import { useFormat } from '@/hooks';
import { useUserLocation } from '@/hooks/map/useUserLocation';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { createStyles } from '@/styles';

/** Within this distance, a figure would mostly show GPS error. */
const MIN_SHOWN_DISTANCE_METRES = 10;

/** At a font scale of 1. With less room, the votes move below the name. */
const MIN_TEXT_WIDTH = 190;

export function TreeHeading({ tree, name }: { tree: TreeView; name: string }) {
  const { t } = useTranslation('trees');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatDistance, formatPercent } = useFormat();
  const { userLocation } = useUserLocation(false);
  const species = useSpeciesCatalogue().getSpecies(tree.speciesTaxonId);

  const getDistanceText = () => {
    if (!userLocation) return null;
    const distanceMetres = getDistanceMetres(userLocation, tree);
    if (distanceMetres < MIN_SHOWN_DISTANCE_METRES) return t('nearYou');
    return t('distance', { distance: formatDistance(distanceMetres) });
  };
  const distanceText = getDistanceText();

  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Text variant="caption">
          {species && (
            <Text variant="caption" isItalic>
              {species.scientificName}
            </Text>
          )}
          {species && distanceText ? ' · ' : ''}
          {distanceText}
        </Text>
        {tree.speciesState === 'suggested' && (
          <Tag
            tone="reward"
            icon="help-circle-outline"
            label={t('species.unconfirmed', { confidence: formatPercent(tree.confidence ?? 0) })}
            style={styles.tag}
          />
        )}
      </View>
      {tree.stored && (
        <View style={styles.votes}>
          <Icon
            name={tree.stored.voteCount > 0 ? 'heart' : 'heart-outline'}
            size={16}
            color="primary"
          />
          <Text variant="captionStrong">{t('votes', { count: tree.stored.voteCount })}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  tag: { marginTop: spacing.sm },
  votes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
