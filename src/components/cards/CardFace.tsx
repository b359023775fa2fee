import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CollectibleCard, Rarity } from '@/api/cards';
import { Gradient, Icon, Text } from '@/components/base';
import { TreePhoto } from '@/components/trees/TreePhoto';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { createStyles, useTheme } from '@/styles';
import { FOIL_SHEEN_COLOR, rarityColors } from '@/styles/tokens/cardColors';

const STAR_COUNTS: Record<Rarity, number> = { common: 1, uncommon: 2, rare: 3 };
const FRAME_WIDTH = 6;

interface CardFaceProps {
  card: CollectibleCard;
  isLarge?: boolean;
  isNew?: boolean;
}

export function CardFace({ card, isLarge = false, isNew = false }: CardFaceProps) {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { frame, plate, badge } = rarityColors[useTheme().isDark ? 'dark' : 'light'][card.rarity];
  const name = useTreeName()(card);

  return (
    <View style={styles.frame}>
      <Gradient colors={frame} direction="diagonal" />
      <View style={[styles.face, { backgroundColor: plate }]}>
        <View style={styles.picture}>
          <TreePhoto
            photoKey={card.photoKey}
            speciesTaxonId={card.speciesTaxonId}
            isThumbnail={!isLarge}
            style={styles.photo}
          />
          {card.rarity === 'rare' && <View style={styles.sheen} />}
          {isNew && (
            <View style={styles.newTag}>
              <Text variant="small" color="onDeep">
                {t('new')}
              </Text>
            </View>
          )}
        </View>
        <View style={[styles.badge, { backgroundColor: badge, borderColor: plate }]}>
          <View style={styles.stars}>
            {Array.from({ length: STAR_COUNTS[card.rarity] }, (_, index) => (
              <Icon key={index} name="star-four-points" size={12} color="onDeep" />
            ))}
          </View>
          <Text variant="small" color="onDeep" align="center" style={styles.badgeText}>
            {t(`rarity.${card.rarity}`)}
          </Text>
        </View>
        <View style={[styles.names, isLarge && styles.largeNames]}>
          <Text variant={isLarge ? 'section' : 'button'} align="center">
            {name}
          </Text>
          {name !== card.speciesName && (
            <Text variant={isLarge ? 'body' : 'caption'} color="muted" align="center" isItalic>
              {card.speciesName}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    flexGrow: 1,
    padding: FRAME_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.card,
    ...shadows.card,
  },
  face: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.card - FRAME_WIDTH },
  picture: { aspectRatio: 1, overflow: 'hidden' },
  photo: { flex: 1 },
  sheen: {
    position: 'absolute',
    top: '-25%',
    left: '22%',
    width: '22%',
    height: '150%',
    borderLeftWidth: 14,
    borderRightWidth: 5,
    borderColor: FOIL_SHEEN_COLOR,
    transform: [{ rotate: '32deg' }],
  },
  newTag: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.deepGreen,
  },
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    columnGap: spacing.xs,
    maxWidth: '96%',
    marginTop: -14,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.row,
  },
  stars: { flexDirection: 'row' },
  badgeText: { flexShrink: 1 },
  names: { paddingTop: spacing.xs, paddingBottom: 10, paddingHorizontal: spacing.sm },
  largeNames: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.ms },
}));
