import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, QrCode, Text } from '@/components/base';
import { useFeedback } from '@/hooks';
import { useBuildLink } from '@/hooks/sharing/useBuildLink';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { useServices } from '@/services';
import { spacing } from '@/styles';

export function TreeQrCard({ tree }: { tree: TreeView }) {
  const { t } = useTranslation(['trees', 'common']);
  const { clipboard } = useServices();
  const { showError, showSuccess } = useFeedback();
  const link = useBuildLink()('tree', tree.id);

  if (tree.isUnsent) return <Notice tone="neutral" icon="qrcode" message={t('qr.unsent')} />;
  const copyLink = () =>
    clipboard.copyText(link).then(() => showSuccess(t('common:copied')), showError);
  return (
    <Card style={{ gap: spacing.ms }}>
      <QrCode value={link} accessibilityLabel={t('qr.label')} />
      <Text variant="caption" align="center">
        {t('qr.explanation')}
      </Text>
      <Button
        label={t('qr.copy')}
        icon="content-copy"
        variant="secondary"
        size="small"
        onPress={() => void copyLink()}
      />
    </Card>
  );
}
