import { useTranslation } from 'react-i18next';

import { EitCoin } from '@/components/art/EitCoin';
import { Icon } from '@/components/base/Icon';
import { GameHud, HudPill } from '@/games/frame/GameHud';
import type { GameViewProps } from '@/games/frame/types';

import { PopIn } from './PopIn';
import { countCorrect } from './quizState';
import { QuizText } from './QuizText';
import { TimerBar } from './TimerBar';
import type { QuizProgress } from './useQuizRun';

type QuizGame = Pick<
  GameViewProps<'waste' | 'leaf' | 'size'>,
  'setup' | 'earnableEit' | 'target' | 'onPause'
>;

/** The EIT earned so far or, in a run that earns none, the score to beat. */
function GoalPill({ game, correctCount }: { game: QuizGame; correctCount: number }) {
  const { t } = useTranslation('quiz');
  if (game.earnableEit) {
    const earnedEit = Math.min(correctCount, game.earnableEit);
    return (
      <HudPill accessibilityLabel={t('eitEarned', { amount: earnedEit })}>
        <PopIn key={earnedEit}>
          <EitCoin size={22} />
        </PopIn>
        <QuizText variant="button">{`+${earnedEit}`}</QuizText>
      </HudPill>
    );
  }
  if (!game.target) return null;
  const { kind, score } = game.target;
  return (
    <HudPill accessibilityLabel={t('scoreToBeat', { score })}>
      <Icon name={kind === 'challenge' ? 'sword-cross' : 'trophy'} size={20} color="rewardText" />
      <QuizText variant="button">{score}</QuizText>
    </HudPill>
  );
}

export function QuizHud({ game, progress }: { game: QuizGame; progress: QuizProgress }) {
  const { t } = useTranslation('quiz');
  const correctCount = countCorrect(progress.outcomes);
  return (
    <>
      <GameHud
        score={correctCount * game.setup.pointsPerAnswer}
        label={t('score')}
        onPause={game.onPause}
        trailing={<GoalPill game={game} correctCount={correctCount} />}
      />
      <TimerBar timer={progress.questionTimer} />
    </>
  );
}
