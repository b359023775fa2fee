import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { createStyles } from '@/styles';

import type { Challenge, RunScore } from './types';

interface ScoreSummaryProps {
  run: RunScore;
  challenge?: Challenge;
}

/** The score of a run, beside the challenger's in a challenge. */
export function ScoreSummary({ run, challenge }: ScoreSummaryProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <View style={challenge && styles.summary}>
      {challenge ? (
        <View style={styles.row}>
          <PlayerScore
            name={t('challenge.you')}
            score={run.score}
            isAhead={run.score > challenge.challengerScore}
          />
          <PlayerScore
            name={challenge.challenger.displayName ?? t('challenge.unnamed')}
            score={challenge.challengerScore}
            isAhead={challenge.challengerScore > run.score}
          />
        </View>
      ) : (
        <Text variant="display" align="center" style={styles.score}>
          {run.score}
        </Text>
      )}
      <Text variant="caption" align="center">
        {t(`result.detail.${run.game}`, { count: run.correctCount, roundCount: run.roundCount })}
      </Text>
    </View>
  );
}

function PlayerScore({ name, score, isAhead }: { name: string; score: number; isAhead: boolean }) {
  const styles = useStyles();
  return (
    <Card
      padding="ms"
      accessibilityLabel={`${name}: ${score}`}
      style={[styles.player, isAhead && styles.leadingPlayer]}
    >
      <Text variant="display" color={isAhead ? 'rewardText' : 'heading'}>
        {score}
      </Text>
      <Text variant="label" align="center" numberOfLines={2}>
        {name}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: { gap: spacing.sm },
  score: { fontSize: 52, lineHeight: 62 },
  row: { flexDirection: 'row', gap: spacing.sm },
  player: { flex: 1, alignItems: 'center' },
  leadingPlayer: { borderColor: colors.reward, backgroundColor: colors.rewardTint },
}));
