import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TreeSummary } from '@/api/trees';
import { ChipRow, Icon, PressableScale, SectionHeader, Text } from '@/components/base';
import { TreePhoto } from '@/components/trees/TreePhoto';
import type { Coordinate } from '@/geo/coordinate';
import { useFormat } from '@/hooks';
import { useNearbyTreesQuery } from '@/hooks/trees/treeQueries';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { createStyles } from '@/styles';

interface NearbyTreesRowProps {
  position: Coordinate | null;
  selectedTreeId: string | null;
  /** Null when the selected tree is pressed again. */
  onSelect: (tree: TreeSummary | null) => void;
}

/** Optional, so it shows nothing while it loads, offline or after an error. */
export function NearbyTreesRow({ position, selectedTreeId, onSelect }: NearbyTreesRowProps) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { formatDistance } = useFormat();
  const getTreeName = useTreeName();
  const { data: nearbyTrees = [] } = useNearbyTreesQuery(position);

  if (nearbyTrees.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader variant="overline" title={t('nearby.title')} detail={t('nearby.detail')} />
      <ChipRow>
        {nearbyTrees.map(({ tree, distanceMetres }) => {
          const isSelected = tree.id === selectedTreeId;
          const distance = t('nearby.distance', { distance: formatDistance(distanceMetres) });
          return (
            <PressableScale
              key={tree.id}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={`${getTreeName(tree)}, ${distance}`}
              onPress={() => onSelect(isSelected ? null : tree)}
              style={[styles.tree, isSelected && styles.selected]}
            >
              <TreePhoto
                isThumbnail
                photoKey={tree.photoKey}
                speciesTaxonId={tree.speciesTaxonId}
                style={styles.photo}
              />
              <View>
                <Text variant="captionStrong">{getTreeName(tree)}</Text>
                <Text variant="caption">{distance}</Text>
              </View>
              {isSelected && <Icon name="check-circle" size={20} color="primary" />}
            </PressableScale>
          );
        })}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  section: { gap: 6 },
  tree: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 5,
    paddingRight: spacing.ms,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.row,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.inset },
  photo: { width: 40, height: 40, borderRadius: 10 },
}));
