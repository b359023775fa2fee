import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp, useReducedMotion } from 'react-native-reanimated';

import type { DailyLesson } from '@/api/school';
import { Button, Card, Screen, Tag, Text } from '@/components/base';
import { useLanguage } from '@/hooks';
import { spacing } from '@/styles';

import { LessonIllustration } from './LessonIllustration';
import { StepProgress } from './StepProgress';

/** The window height that the header, a card's text and the footer need. */
const RESERVED_HEIGHT = 490;
const MIN_ILLUSTRATION_HEIGHT = 120;
const MAX_ILLUSTRATION_HEIGHT = 350;

interface LessonCardsPageProps {
  lesson: DailyLesson;
  onFinish: () => void;
}

export function LessonCardsPage({ lesson, onFinish }: LessonCardsPageProps) {
  const { t } = useTranslation('school');
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const cardCount = lesson.cards.length;
  const illustrationHeight = clamp(
    height - RESERVED_HEIGHT,
    MIN_ILLUSTRATION_HEIGHT,
    MAX_ILLUSTRATION_HEIGHT,
  );

  function showNextCard() {
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
  }

  const footerAction =
    cardIndex < cardCount - 1
      ? { label: t('next'), onPress: showNextCard }
      : { label: t('startQuestions'), onPress: onFinish };

  return (
    <Screen title={t('title')} hasPadding={false} footer={<Button {...footerAction} />}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="section" color="primary" style={styles.title}>
            {lesson.title[language]}
          </Text>
          {lesson.hasPassedToday && <Tag icon="check-circle" label={t('passedToday')} />}
        </View>
        <StepProgress
          label={t('cardOf', { number: cardIndex + 1, total: cardCount })}
          stepIndex={cardIndex}
          stepCount={cardCount}
        />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        focusable
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setCardIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.pager}
      >
        {lesson.cards.map((card, index) => (
          <View key={index} aria-hidden={index !== cardIndex} style={[styles.page, { width }]}>
            <Card padding="none" style={styles.card}>
              <LessonIllustration name={card.illustration} height={illustrationHeight} />
              <View style={styles.cardTexts}>
                <Text role="heading" variant="section">
                  {card.title[language]}
                </Text>
                <Text>{card.body[language]}</Text>
              </View>
            </Card>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  pager: { flexGrow: 0 },
  page: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  card: { flexGrow: 1 },
  cardTexts: { gap: spacing.xs, padding: spacing.md },
});
