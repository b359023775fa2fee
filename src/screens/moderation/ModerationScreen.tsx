import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueSection } from '@/api/moderation';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SkeletonList,
} from '@/components/base';
import { QueueEntryCard } from '@/components/moderation/QueueEntryCard';
import { useRefetchOnFocus } from '@/hooks';
import { useQueueCountsQuery, useQueueEntriesQuery } from '@/hooks/moderation/moderationQueries';
import type { TabScreenProps } from '@/navigation/types';

const SECTIONS: QueueSection[] = ['flagged', 'openReports', 'duplicates', 'verifiedReports'];

export function ModerationScreen({ navigation }: TabScreenProps<'Moderation'>) {
  const { t } = useTranslation('moderation');
  const [selectedSection, setSelectedSection] = useState<QueueSection>('flagged');
  const entriesQuery = useQueueEntriesQuery(selectedSection);
  const { data: counts } = useQueueCountsQuery();
  useRefetchOnFocus(entriesQuery.refetch);

  return (
    <Screen
      isTab
      title={t('queue.title')}
      isScrollable={false}
      hasPadding={false}
      headerRight={
        <IconButton
          icon="history"
          accessibilityLabel={t('decisions.title')}
          onPress={() => navigation.navigate('Decisions')}
        />
      }
    >
      <ChipRow isInsidePadding={false}>
        {SECTIONS.map((section) => (
          <Chip
            key={section}
            label={[t(`queue.sections.${section}`), counts?.[section]].filter(Boolean).join(' · ')}
            isSelected={section === selectedSection}
            onPress={() => setSelectedSection(section)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={selectedSection}
        query={entriesQuery}
        keyExtractor={({ item }) => `${item.itemType}/${item.id}`}
        renderItem={({ item: entry }) => <QueueEntryCard entry={entry} />}
        skeleton={<SkeletonList rowCount={2} rowHeight={280} />}
        empty={
          <EmptyState
            illustration="moderation"
            title={t(`queue.empty.${selectedSection}.title`)}
            message={t(`queue.empty.${selectedSection}.description`)}
          />
        }
      />
    </Screen>
  );
}
