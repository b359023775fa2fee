import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DailyLesson } from '@/api/school';
import { Button, Card, OptionRow, Screen, Text } from '@/components/base';
import { useIsCompact } from '@/games/quiz/layout';
import { useLanguage } from '@/hooks';
import { spacing } from '@/styles';

import { LessonIllustration } from './LessonIllustration';
import { StepProgress } from './StepProgress';

const ILLUSTRATION_HEIGHT_SHARE = 0.22;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LessonQuestionsPageProps {
  lesson: DailyLesson;
  isSubmitting: boolean;
  onSubmit: (optionIndices: number[]) => void;
  onShowCards: () => void;
}

export function LessonQuestionsPage(props: LessonQuestionsPageProps) {
  const { lesson, isSubmitting, onSubmit, onShowCards } = props;
  const { t } = useTranslation('school');
  const language = useLanguage();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const [questionIndex, setQuestionIndex] = useState(0);
  // It has no gaps, because a question must be answered before the next one opens.
  const [optionIndices, setOptionIndices] = useState<number[]>([]);
  const questionCount = lesson.questions.length;
  const question = lesson.questions[questionIndex];
  const card = lesson.cards[questionIndex];
  const selectedIndex = optionIndices[questionIndex];

  // Every way of going back leads to the previous page, so the answers are not lost by accident.
  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (questionIndex > 0) setQuestionIndex(questionIndex - 1);
    else onShowCards();
  });

  if (!question) return null;

  function selectOption(optionIndex: number) {
    const updatedIndices = [...optionIndices];
    updatedIndices[questionIndex] = optionIndex;
    setOptionIndices(updatedIndices);
  }

  const footerAction =
    questionIndex < questionCount - 1
      ? { label: t('next'), onPress: () => setQuestionIndex(questionIndex + 1) }
      : { label: t('submit'), onPress: () => onSubmit(optionIndices) };

  return (
    <Screen
      // Each question starts scrolled to the top.
      key={questionIndex}
      title={t('title')}
      footer={
        <Button
          {...footerAction}
          isLoading={isSubmitting}
          isDisabled={selectedIndex === undefined}
        />
      }
    >
      <StepProgress
        label={t('questionOf', { number: questionIndex + 1, total: questionCount })}
        stepIndex={questionIndex}
        stepCount={questionCount}
      />
      {card && !isCompact && (
        <Card padding="none">
          <LessonIllustration
            name={card.illustration}
            height={height * ILLUSTRATION_HEIGHT_SHARE}
          />
        </Card>
      )}
      <Text role="heading" variant="section">
        {question.text[language]}
      </Text>
      <View role="radiogroup" accessibilityLabel={question.text[language]} style={styles.options}>
        {question.options.map((option, optionIndex) => (
          <OptionRow
            key={optionIndex}
            title={option[language]}
            isSelected={optionIndex === selectedIndex}
            onPress={() => selectOption(optionIndex)}
          />
        ))}
      </View>
      <Text variant="caption" align="center">
        {t('passRule', { required: lesson.requiredCorrectCount })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
