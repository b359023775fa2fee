import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FoundSpecies } from '@/api/progress';
import { EmptyState, ListCell, QueryState, Screen, Text } from '@/components/base';
import { LeafTile } from '@/components/species/LeafTile';
import { useFormat, useScanAction } from '@/hooks';
import { useFoundSpeciesQuery } from '@/hooks/progress/progressQueries';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { createStyles } from '@/styles';

export function FoundSpeciesScreen() {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const scanAction = useScanAction();
  const speciesQuery = useFoundSpeciesQuery();
  const count = speciesQuery.data?.length ?? 0;

  return (
    <Screen
      title={t('species.title')}
      detail={count > 0 ? t('species.count', { count }) : undefined}
      isScrollable={false}
      hasPadding={false}
    >
      <FlashList
        data={speciesQuery.data}
        keyExtractor={(found) => found.taxonId}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === count - 1}>
            <FoundSpeciesRow found={item} />
          </ListCell>
        )}
        ListEmptyComponent={
          <QueryState query={speciesQuery}>
            {() => (
              <EmptyState
                illustration="search"
                title={t('species.emptyTitle')}
                message={t('species.emptyMessage')}
                action={scanAction}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

function FoundSpeciesRow({ found }: { found: FoundSpecies }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { getSpecies, getSpeciesName } = useSpeciesCatalogue();
  const species = getSpecies(found.taxonId);

  return (
    <View accessible style={styles.row}>
      <LeafTile species={species} />
      <View style={styles.texts}>
        <Text variant="button">{getSpeciesName(found.taxonId)}</Text>
        <Text variant="caption" isItalic>
          {species?.scientificName}
        </Text>
        <Text variant="caption">
          {t('species.detail', { count: found.treeCount, date: formatDate(found.firstFoundAt) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  texts: { flex: 1 },
}));
