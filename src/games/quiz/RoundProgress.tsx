import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { createStyles } from '@/styles';

import { countCorrect, type Outcome } from './quizState';
import { QuizText } from './QuizText';
import type { QuizProgress } from './useQuizRun';

const MARK_SIZE = 15;

interface RoundProgressProps {
  progress: QuizProgress;
  /** Adds a mark for each round, which needs a whole row. */
  hasMarks?: boolean;
  style?: StyleProp<ViewStyle>;
}

function OutcomeMark({ outcome }: { outcome: Outcome | undefined }) {
  if (outcome === undefined) return <Icon name="circle-small" size={MARK_SIZE} color="accent" />;
  if (outcome === 'correct') return <Icon name="leaf" size={MARK_SIZE} color="accent" />;
  return <Icon name="close" size={MARK_SIZE} color="rewardOnDeep" />;
}

export function RoundProgress({ progress, hasMarks = false, style }: RoundProgressProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const { roundIndex, roundCount, outcomes } = progress;
  const position = { number: roundIndex + 1, total: roundCount };
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={t('roundSummary', { ...position, correctCount: countCorrect(outcomes) })}
      style={[styles.pill, style]}
    >
      {hasMarks && (
        <View style={styles.marks}>
          {Array.from({ length: roundCount }, (_, index) => (
            <OutcomeMark key={index} outcome={outcomes[index]} />
          ))}
        </View>
      )}
      <QuizText variant="captionStrong" color="onDeep">
        {t('roundOf', position)}
      </QuizText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.round,
    backgroundColor: colors.deepGreen,
  },
  marks: { flexDirection: 'row', gap: 2 },
}));
