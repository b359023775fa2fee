import { useTranslation } from 'react-i18next';

import { getFallbackCoordinate } from '@/components/forms/itemFormParams';
import { ItemDraftLoader } from '@/components/forms/ItemDraftLoader';
import { ReportForm } from '@/components/reports/ReportForm';
import { reportDraftSchema } from '@/drafts/itemDrafts';
import type { RootScreenProps } from '@/navigation/types';

export function ReportFormScreen({ route: { params = {} } }: RootScreenProps<'ReportForm'>) {
  const { t } = useTranslation('reports');
  return (
    <ItemDraftLoader
      kind="report"
      title={t(params.queueItemId ? 'form.editTitle' : 'form.title')}
      queueItemId={params.queueItemId}
      draftSchema={reportDraftSchema}
    >
      {(context) => (
        <ReportForm context={context} fallbackCoordinate={getFallbackCoordinate(params)} />
      )}
    </ItemDraftLoader>
  );
}
