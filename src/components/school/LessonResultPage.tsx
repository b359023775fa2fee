import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import graduationCap from '@assets/games/school/graduation-cap.png';
import openBook from '@assets/games/school/open-book.png';

import type { DailyLesson, LessonResult } from '@/api/school';
import { Button, Card, Screen, SectionHeader, Text } from '@/components/base';
import { Picture } from '@/games/quiz/Picture';
import { PopIn } from '@/games/quiz/PopIn';
import { createStyles } from '@/styles';

import { AnswerReview } from './AnswerReview';

interface LessonResultPageProps {
  lesson: DailyLesson;
  result: LessonResult;
  onRetry: () => void;
  onPlayFlight: () => void;
}

function getMessageKey({ isPassed, hasPassedToday }: LessonResult) {
  if (isPassed) return 'result.passedMessage';
  return hasPassedToday ? 'result.earlierPassMessage' : 'result.failedMessage';
}

export function LessonResultPage({ lesson, result, onRetry, onPlayFlight }: LessonResultPageProps) {
  const { t } = useTranslation('school');
  const styles = useStyles();
  const { isPassed, correctCount, answers } = result;
  const footer = isPassed ? (
    <Button label={t('result.playFlight')} icon="bird" onPress={onPlayFlight} />
  ) : (
    <Button label={t('result.retry')} icon="replay" onPress={onRetry} />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Card variant="deep" padding="lg">
        <View style={styles.summary}>
          <PopIn style={styles.medal}>
            <Picture source={isPassed ? graduationCap : openBook} size={64} />
          </PopIn>
          <Text role="heading" variant="title" color="onDeep" align="center">
            {t(isPassed ? 'result.passed' : 'result.failed')}
          </Text>
          <Text variant="subtitle" color="rewardOnDeep" align="center">
            {t('result.score', { correctCount, total: answers.length })}
          </Text>
          <Text color="onDeepMuted" align="center">
            {t(getMessageKey(result), { required: lesson.requiredCorrectCount })}
          </Text>
        </View>
      </Card>
      <SectionHeader title={t('result.answers')} />
      {lesson.questions.map((question, index) => {
        const answer = answers[index];
        return answer && <AnswerReview key={index} question={question} answer={answer} />;
      })}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  summary: { alignItems: 'center', gap: spacing.xs },
  medal: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.rewardOnDeep,
  },
}));
