import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/base/Notice';

import { GuestApiError } from './guestApi';

function getErrorMessage(t: TFunction<['games', 'common']>, error: unknown): string {
  if (!(error instanceof GuestApiError)) return t('common:errors.NO_CONNECTION');
  if (error.status >= 500) return t('common:serverError', { status: error.status });
  switch (error.code) {
    case 'RATE_LIMITED':
      return t('guest.busy');
    case 'CHALLENGE_EXPIRED':
    case 'RUN_INVALID':
    case 'RUN_NOT_FOUND':
    case 'RUN_TOO_FAST':
      return t(`errors.${error.code}`);
    default:
      return t('errors.CHALLENGE_NOT_FOUND');
  }
}

interface ErrorNoticeProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorNotice({ error, title, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation(['games', 'common']);
  if (error === undefined) return null;
  const isFinal = error instanceof GuestApiError && error.status < 500 && error.status !== 429;
  const canRetry = onRetry && !isFinal;
  return (
    <View role="alert">
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={title}
        message={getErrorMessage(t, error)}
        action={
          canRetry ? { label: t('common:retry'), icon: 'refresh', onPress: onRetry } : undefined
        }
      />
    </View>
  );
}
