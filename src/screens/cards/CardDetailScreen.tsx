import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteCard } from '@/api/cards';
import { isRefusal } from '@/api/errors';
import {
  Button,
  IconButton,
  Notice,
  QueryState,
  Screen,
  SkeletonList,
  Text,
} from '@/components/base';
import { CardFace } from '@/components/cards/CardFace';
import { CardReveal } from '@/components/cards/CardReveal';
import { useApiClient, useFormat } from '@/hooks';
import { useCardQuery } from '@/hooks/cards/useCards';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { RootScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

export function CardDetailScreen({ navigation, route }: RootScreenProps<'CardDetail'>) {
  const { cardId, isNew = false } = route.params;
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const client = useApiClient();
  const { formatDate } = useFormat();
  const cardQuery = useCardQuery(cardId);
  const deletion = useConfirmedDeletion({
    texts: t('delete', { returnObjects: true }),
    deleteItem: () => deleteCard(client, cardId),
    onDeleted: navigation.goBack,
  });
  const shownCard = isRefusal(cardQuery.error) ? undefined : cardQuery.data;

  function renderFooter() {
    if (!shownCard) return null;
    if (isNew) {
      return (
        <Button label={t('detail.openCollection')} onPress={() => navigation.replace('Cards')} />
      );
    }
    return (
      shownCard.isTreeAvailable && (
        <Button
          icon="tree"
          label={t('detail.openTree')}
          onPress={() => navigation.navigate('TreeDetail', { treeId: shownCard.treeId })}
        />
      )
    );
  }

  return (
    <Screen
      title={t(isNew ? 'detail.newTitle' : 'detail.title')}
      headerRight={
        shownCard && (
          <IconButton
            icon={deletion.icon}
            accessibilityLabel={deletion.label}
            onPress={deletion.onPress}
          />
        )
      }
      footer={renderFooter()}
    >
      <QueryState query={cardQuery} skeleton={<SkeletonList rowCount={1} rowHeight={400} />}>
        {(card) => (
          <View style={styles.content}>
            <View style={styles.card}>
              {isNew ? <CardReveal card={card} /> : <CardFace card={card} isLarge />}
            </View>
            <View style={styles.texts}>
              <Text variant="label" align="center">
                {t('detail.craftedOn', { date: formatDate(card.craftedAt) })}
              </Text>
              <Text variant="caption" align="center">
                {t(`rarityMeaning.${card.rarity}`)}
              </Text>
            </View>
            {!card.isTreeAvailable && <Notice tone="neutral" message={t('detail.treeGone')} />}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  card: { alignSelf: 'center', width: '84%', maxWidth: 340 },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.md },
}));
