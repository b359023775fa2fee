import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Candidate } from '@/api/votes';
import { Button, Card, Icon, PressableScale, Text } from '@/components/base';
import { TreePhoto } from '@/components/trees/TreePhoto';
import { useTreeName } from '@/hooks/trees/useTreeName';
import { useCandidateCaption } from '@/hooks/votes/useCandidateCaption';
import { useVoteMutation } from '@/hooks/votes/useVotes';
import { createStyles } from '@/styles';

/** At a font scale of 1. With less room, the button moves to a line of its own. */
const MIN_SUMMARY_WIDTH = 156;

interface CandidateRowProps {
  candidate: Candidate;
  isVoted: boolean;
}

export function CandidateRow({ candidate, isVoted }: CandidateRowProps) {
  const { t } = useTranslation('votes');
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const vote = useVoteMutation();
  const name = useTreeName()(candidate);
  const caption = useCandidateCaption(candidate);
  const { treeId, photoKey, speciesTaxonId, voteCount } = candidate;
  const voteCountText = t('voteCount', { count: voteCount });

  return (
    <Card padding="sm" style={[styles.card, isVoted && styles.voted]}>
      <PressableScale
        accessibilityLabel={[name, caption, voteCountText].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TreeDetail', { treeId })}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <TreePhoto
          isThumbnail
          photoKey={photoKey}
          speciesTaxonId={speciesTaxonId}
          style={styles.photo}
        />
        <View style={styles.texts}>
          <Text variant="button">{name}</Text>
          {caption && <Text variant="caption">{caption}</Text>}
          <View style={styles.voteCount}>
            <Icon name="heart" size={15} color="primary" />
            <Text variant="captionStrong" color="primary">
              {voteCountText}
            </Text>
          </View>
        </View>
      </PressableScale>
      {/* It stays enabled after a vote, so that the server's refusal can explain the limit. */}
      <Button
        size="small"
        variant={isVoted ? 'primary' : 'secondary'}
        icon={isVoted ? 'heart' : 'heart-outline'}
        label={t(isVoted ? 'voted' : 'vote')}
        accessibilityLabel={t(isVoted ? 'votedFor' : 'voteFor', { name })}
        isLoading={vote.isPending}
        onPress={() => vote.mutate(treeId)}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  voted: { borderColor: colors.primary },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  photo: { width: 64, height: 64, borderRadius: radii.control },
  texts: { flex: 1, gap: 1 },
  voteCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { marginRight: spacing.xs },
}));
