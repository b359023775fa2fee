import { useState } from 'react';

import type { DailyLesson } from '@/api/school';
import { useSubmitLessonMutation } from '@/hooks/school/useLessonQueries';

import { LessonCardsPage } from './LessonCardsPage';
import { LessonQuestionsPage } from './LessonQuestionsPage';
import { LessonResultPage } from './LessonResultPage';

/** Leads from the cards through the questions to the result. A retry starts at the questions. */
export function Lesson({
  lesson,
  onPlayFlight,
}: {
  lesson: DailyLesson;
  onPlayFlight: () => void;
}) {
  const [hasReadCards, setHasReadCards] = useState(false);
  const submission = useSubmitLessonMutation();

  if (submission.data) {
    return (
      <LessonResultPage
        lesson={lesson}
        result={submission.data}
        onRetry={submission.reset}
        onPlayFlight={onPlayFlight}
      />
    );
  }
  if (!hasReadCards) {
    return <LessonCardsPage lesson={lesson} onFinish={() => setHasReadCards(true)} />;
  }
  return (
    <LessonQuestionsPage
      lesson={lesson}
      isSubmitting={submission.isPending}
      onSubmit={(optionIndices) => submission.mutate({ lessonSlug: lesson.slug, optionIndices })}
      onShowCards={() => setHasReadCards(false)}
    />
  );
}
