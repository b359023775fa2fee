import { useTranslation } from 'react-i18next';

import { deleteReport, type Report } from '@/api/reports';
import { Notice, Text } from '@/components/base';
import { ItemDetailLayout } from '@/components/details/ItemDetailLayout';
import { ItemDetailLoader } from '@/components/details/ItemDetailLoader';
import { RagweedAid } from '@/components/reports/RagweedAid';
import { ReportMission } from '@/components/reports/ReportMission';
import { useApiClient, useFormat } from '@/hooks';
import { useReportQuery } from '@/hooks/reports/useReportQueries';
import { useConfirmedDeletion } from '@/hooks/useConfirmedDeletion';
import type { RootScreenProps } from '@/navigation/types';

export function ReportDetailScreen({ navigation, route }: RootScreenProps<'ReportDetail'>) {
  const { reportId } = route.params;
  const { t } = useTranslation('reports');
  const client = useApiClient();
  const { formatDate } = useFormat();
  const { query, unsentItem } = useReportQuery(reportId);
  const deleteAction = useConfirmedDeletion({
    texts: t('delete', { returnObjects: true }),
    deleteItem: () => deleteReport(client, reportId),
    onDeleted: navigation.goBack,
  });

  function describeOrigin({ author, capturedAt, isOwn }: Report): string {
    const date = formatDate(capturedAt);
    if (isOwn) return t('detail.reportedByYou', { date });
    const name = author?.displayName;
    return name ? t('detail.reportedBy', { name, date }) : t('detail.reportedOn', { date });
  }

  return (
    <ItemDetailLoader screenTitle={t('detail.title')} query={query}>
      {(report) => (
        <ItemDetailLayout
          screenTitle={t('detail.title')}
          record={report}
          sharedItem={{
            type: 'report',
            id: report.id,
            title: t(`types.${report.type}.title`),
            description: report.note || t(`types.${report.type}.description`),
            photoKey: report.photoKey,
          }}
          artName={report.type}
          subtitle={<Text variant="caption">{describeOrigin(report)}</Text>}
          isOnMap={report.status !== 'rejected'}
          unsentItem={unsentItem}
          deleteAction={deleteAction}
        >
          {report.note !== '' && <Text selectable>{report.note}</Text>}
          {!unsentItem && <ReportMission status={report.status} />}
          {report.type === 'ragweed' && <RagweedAid />}
          {report.isOwn && (
            <Notice tone="neutral" icon="lock-outline" message={t('detail.privacy')} />
          )}
        </ItemDetailLayout>
      )}
    </ItemDetailLoader>
  );
}
