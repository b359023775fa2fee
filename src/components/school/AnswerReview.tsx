import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Icon, Text } from '@/components/base';
import { useLanguage } from '@/hooks';
import { spacing } from '@/styles';

function AnswerLine({ answer, isCorrect }: { answer: string; isCorrect: boolean }) {
  const { t } = useTranslation('school');
  const color = isCorrect ? 'primary' : 'error';
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={t(isCorrect ? 'result.correctAnswer' : 'result.wrongAnswer', { answer })}
      style={styles.line}
    >
      <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={20} color={color} />
      <Text variant="label" color={color} style={styles.answer}>
        {answer}
      </Text>
    </View>
  );
}

interface AnswerReviewProps {
  question: Schemas['LessonQuestion'];
  answer: Schemas['GradedAnswer'];
}

export function AnswerReview({ question, answer }: AnswerReviewProps) {
  const language = useLanguage();
  const { optionIndex, correctOptionIndex, explanation } = answer;
  const chosenOption = question.options[optionIndex];
  const correctOption = question.options[correctOptionIndex];
  return (
    <Card style={styles.card}>
      <Text variant="button">{question.text[language]}</Text>
      {chosenOption && optionIndex !== correctOptionIndex && (
        <AnswerLine answer={chosenOption[language]} isCorrect={false} />
      )}
      {correctOption && <AnswerLine answer={correctOption[language]} isCorrect />}
      <Text variant="caption">{explanation[language]}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1 },
});
