import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Skeleton, Text } from '@/components/base';
import { GameStage } from '@/games/frame/GameStage';
import { getVerdict } from '@/games/frame/getVerdict';
import { ScoreSummary } from '@/games/frame/ScoreSummary';
import type { Challenge, GameId } from '@/games/frame/types';
import { useIsCompact } from '@/games/quiz/layout';
import { useErrorMessage } from '@/hooks';
import { useCreateChallengeMutation } from '@/hooks/games/useChallenges';
import type { useSubmitRunMutation } from '@/hooks/games/useRunMutations';
import { spacing } from '@/styles';

import { ResultDetails } from './ResultDetails';

interface GameResultProps {
  game: GameId;
  challenge?: Challenge;
  submission: ReturnType<typeof useSubmitRunMutation>;
  isStarting: boolean;
  onPlayAgain: () => void;
  onClose: () => void;
}

export function GameResult(props: GameResultProps) {
  const { game, challenge, submission, isStarting, onPlayAgain, onClose } = props;
  const { t } = useTranslation('games');
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompact();
  const createChallenge = useCreateChallengeMutation();
  const { data: result, error } = submission;
  const isRetrying = submission.isPending && (submission.isPaused || submission.failureCount > 0);
  const isGrading = submission.isPending && !isRetrying;
  const verdict = result && getVerdict(result, challenge);

  function getTitle(): string {
    if (verdict) return t(`result.title.${verdict.titleKey}`);
    if (error) return t('result.refusedTitle');
    return t(isRetrying ? 'result.title.good' : 'result.counting');
  }

  return (
    <GameStage
      game={game}
      overline={t(`names.${game}`)}
      title={getTitle()}
      isCelebrating={verdict?.isCelebrating}
      onClose={onClose}
      footer={
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>
          {(result || isGrading) && (
            <Button
              label={t('challenge.action')}
              icon={isCompact ? undefined : 'sword-cross'}
              style={styles.button}
              isDisabled={isGrading}
              isLoading={createChallenge.isPending}
              onPress={() => result && createChallenge.mutate(result.id)}
            />
          )}
          <Button
            label={t('playAgain')}
            icon={isCompact ? undefined : 'replay'}
            style={styles.button}
            variant={result || isGrading ? 'secondary' : 'primary'}
            isDisabled={isGrading}
            isLoading={isStarting}
            onPress={onPlayAgain}
          />
        </View>
      }
    >
      {result && (
        <>
          <ScoreSummary run={result} challenge={challenge} />
          <ResultDetails result={result} isChallenge={challenge !== undefined} />
          <Text variant="caption" align="center">
            {t('challenge.hint')}
          </Text>
        </>
      )}
      {isGrading && (
        <>
          <Skeleton height={80} />
          <Skeleton height={80} />
        </>
      )}
      {isRetrying && (
        <Notice
          icon="cloud-upload-outline"
          title={t('result.keptTitle')}
          message={t('result.kept')}
        />
      )}
      {error && (
        <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(error)} />
      )}
    </GameStage>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  compactButtons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
