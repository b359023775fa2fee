import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';

/** Returns a function that names a user, including one without a name or an account. */
export function useUserName(): (user: Schemas['PublicUser'] | null) => string {
  const { t } = useTranslation();
  return (user) => user?.displayName ?? t('unnamedUser');
}
