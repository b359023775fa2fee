import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CollectibleCard, Rarity } from '@/api/cards';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  PressableScale,
  Screen,
  Skeleton,
} from '@/components/base';
import { CardFace } from '@/components/cards/CardFace';
import { useFormat, useNow } from '@/hooks';
import { useCardsQuery, useCollectionSummaryQuery, useOpenCard } from '@/hooks/cards/useCards';
import { useTreeName } from '@/hooks/trees/useTreeName';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles, useTheme } from '@/styles';

const RARITIES: Rarity[] = ['common', 'uncommon', 'rare'];
const NEW_CARD_AGE_MS = 24 * 60 * 60 * 1000;
/** In a narrower window, at a font scale of 1, species names do not fit two columns. */
const MIN_TWO_COLUMN_WIDTH = 260;

export function CardsScreen({ navigation }: RootScreenProps<'Cards'>) {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const [rarity, setRarity] = useState<Rarity>();
  const cardsQuery = useCardsQuery(rarity);
  const { data: summary } = useCollectionSummaryQuery();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;

  const hasCards = summary !== undefined && summary.cardCount > 0;
  const summaryText = hasCards
    ? `${t('cardCount', { count: summary.cardCount })} · ${t('speciesCount', { count: summary.speciesCount })}`
    : undefined;
  const emptyState = rarity ? (
    <EmptyState
      illustration="search"
      title={t('emptyFilter.title')}
      message={t('emptyFilter.message')}
      action={{ label: t('emptyFilter.action'), onPress: () => setRarity(undefined) }}
    />
  ) : (
    <EmptyState
      illustration="cards"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );

  return (
    <Screen title={t('title')} detail={summaryText} isScrollable={false} hasPadding={false}>
      {hasCards && (
        <ChipRow isInsidePadding={false}>
          <Chip label={t('all')} isSelected={!rarity} onPress={() => setRarity(undefined)} />
          {RARITIES.map((option) => (
            <Chip
              key={option}
              label={`${t(`rarity.${option}`)} · ${formatNumber(summary.rarityCounts[option])}`}
              isSelected={option === rarity}
              onPress={() => setRarity(option)}
            />
          ))}
        </ChipRow>
      )}
      {/* Each cell's padding is half the gap, which this margin takes back at the edges. */}
      <View style={styles.grid}>
        <PagedList
          key={`${rarity}/${columnCount}`}
          query={cardsQuery}
          numColumns={columnCount}
          ItemSeparatorComponent={null}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardCell card={item} isNewest={index === 0 && !rarity} />
          )}
          skeleton={<GridSkeleton />}
          empty={emptyState}
        />
      </View>
    </Screen>
  );
}

function CardCell({ card, isNewest }: { card: CollectibleCard; isNewest: boolean }) {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const openCard = useOpenCard();
  const name = useTreeName()(card);
  const isRecent = useNow(NEW_CARD_AGE_MS) - Date.parse(card.craftedAt) < NEW_CARD_AGE_MS;
  return (
    <PressableScale
      accessibilityLabel={`${name}, ${t(`rarity.${card.rarity}`)}`}
      onPress={() => openCard(card)}
      style={styles.cell}
    >
      <CardFace card={card} isNew={isNewest && isRecent} />
    </PressableScale>
  );
}

function GridSkeleton() {
  const { t } = useTranslation();
  const { radii } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel={t('loading')} style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height={236} radius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flex: 1, marginHorizontal: -spacing.ms / 2 },
  cell: { flexGrow: 1, paddingHorizontal: spacing.ms / 2, paddingBottom: spacing.ms },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
}));
