import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isMissing = isRefusal(error) && (error.status === 404 || error.status === 410);
  return (
    <EmptyState
      illustration={isMissing ? 'deleted' : 'error'}
      title={t(isMissing ? 'notFound' : 'loadFailed')}
      message={getErrorMessage(error)}
      action={isMissing ? undefined : { label: t('retry'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
