import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintBubble } from '@/games/quiz/HintBubble';
import { useIsCompact } from '@/games/quiz/layout';
import { QuizText } from '@/games/quiz/QuizText';
import { spacing } from '@/styles';

import type { SizeRound } from './estimate';

interface SizeQuestionProps {
  subject: SizeRound['subject'];
  isRevealed: boolean;
}

/** After the reveal it adds a fact, which replaces the question where there is no room for both. */
export function SizeQuestion({ subject, isRevealed }: SizeQuestionProps) {
  const { t } = useTranslation('quiz');
  const isCompact = useIsCompact();
  return (
    <View aria-live="polite" style={[styles.question, isCompact && styles.compactQuestion]}>
      {!(isCompact && isRevealed) && (
        <QuizText role="heading" variant={isCompact ? 'subtitle' : 'section'} align="center">
          {t(`size.subjects.${subject}.question`)}
        </QuizText>
      )}
      {isRevealed && <HintBubble text={t(`size.subjects.${subject}.fact`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 132,
    padding: spacing.md,
    paddingBottom: 0,
  },
  compactQuestion: { minHeight: 56, paddingTop: spacing.sm },
});
