import { useTranslation } from 'react-i18next';

import { QueryState, Screen, SkeletonList } from '@/components/base';
import { Lesson } from '@/components/school/Lesson';
import { useDailyLessonQuery } from '@/hooks/school/useLessonQueries';
import type { RootScreenProps } from '@/navigation/types';

export function EcoSchoolScreen({ navigation }: RootScreenProps<'EcoSchool'>) {
  const { t } = useTranslation('school');
  const lessonQuery = useDailyLessonQuery();
  const lesson = lessonQuery.data;

  // Each page of a lesson has its own header and footer, so it replaces the whole screen.
  if (lesson) {
    return (
      <Lesson
        key={lesson.slug}
        lesson={lesson}
        onPlayFlight={() => navigation.popTo('Game', { game: 'flight' })}
      />
    );
  }
  return (
    <Screen title={t('title')}>
      <QueryState query={lessonQuery} skeleton={<SkeletonList rowCount={1} rowHeight={440} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
