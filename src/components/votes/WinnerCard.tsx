import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Candidate } from '@/api/votes';
import { Scene, TreePortrait } from '@/components/art';
import { Card, Icon, RemotePhoto, SummaryCard, Tag, Text } from '@/components/base';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { useCandidateCaption } from '@/hooks/votes/useCandidateCaption';
import { createStyles } from '@/styles';

export const WINNER_PICTURE_HEIGHT = 214;

export function WinnerCard({ winner }: { winner: Candidate }) {
  const { t } = useTranslation('votes');
  const styles = useStyles();
  const navigation = useNavigation();
  const crownForm = useSpeciesCatalogue().getSpecies(winner.speciesTaxonId)?.crownForm ?? null;
  const name = useTreeName()(winner);
  const caption = useCandidateCaption(winner);
  const voteCountText = t('voteCount', { count: winner.voteCount });

  return (
    <Card
      padding="none"
      accessibilityLabel={[t('winner'), name, caption, voteCountText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TreeDetail', { treeId: winner.treeId })}
    >
      <RemotePhoto
        photoKey={winner.photoKey}
        fallback={
          <Scene name="night">
            <TreePortrait crownForm={crownForm} style={styles.portrait} />
          </Scene>
        }
        style={styles.picture}
      />
      <View style={styles.ribbon}>
        <Icon name="crown" size={16} color="onReward" />
        <Text
          variant="small"
          color="onReward"
          maxFontSizeMultiplier={1.3}
          style={styles.ribbonText}
        >
          {t('winner')}
        </Text>
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="section">{name}</Text>
          {caption && <Text variant="caption">{caption}</Text>}
        </View>
        <Tag tone="reward" icon="heart" label={voteCountText} style={styles.voteCount} />
      </View>
    </Card>
  );
}

export function NoWinnerCard() {
  const { t } = useTranslation('votes');
  return (
    <SummaryCard picture={<Icon name="crown-outline" size={32} color="rewardOnDeep" />}>
      <Text variant="button" color="onDeep">
        {t('noWinner.title')}
      </Text>
      <Text variant="caption" color="onDeepMuted">
        {t('noWinner.message')}
      </Text>
    </SummaryCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  picture: { height: WINNER_PICTURE_HEIGHT },
  portrait: { flex: 1, marginTop: spacing.md },
  ribbon: {
    position: 'absolute',
    top: spacing.ms,
    left: spacing.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '90%',
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.reward,
  },
  ribbonText: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  voteCount: { alignSelf: 'center' },
}));
