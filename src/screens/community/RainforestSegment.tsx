import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SectionHeader, SkeletonList } from '@/components/base';
import { MemberRow } from '@/components/rainforest/MemberRow';
import { OasisCard } from '@/components/rainforest/OasisCard';
import { useRefetchOnFocus } from '@/hooks';
import { useProgressQuery, useRainforestQuery } from '@/hooks/progress/progressQueries';

export function RainforestSegment() {
  const { t } = useTranslation('community');
  const { data: progress, isLoading, refetch: refetchProgress } = useProgressQuery();
  const membersQuery = useRainforestQuery();
  useRefetchOnFocus(membersQuery.refetch);

  return (
    <PagedList
      query={membersQuery}
      isGrouped
      refetchHeader={refetchProgress}
      keyExtractor={(member) => member.user.id}
      renderItem={({ item }) => <MemberRow member={item} />}
      header={
        <>
          {isLoading && <SkeletonList rowCount={1} rowHeight={320} />}
          {progress && <OasisCard progress={progress} />}
          {Boolean(membersQuery.data?.length) && <SectionHeader title={t('rainforest.members')} />}
        </>
      }
      empty={
        <EmptyState
          isCompact
          illustration="planting"
          title={t('rainforest.emptyTitle')}
          message={t('rainforest.emptyMessage')}
        />
      }
    />
  );
}
