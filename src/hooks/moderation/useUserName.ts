import { useTranslation } from 'react-i18next';

import type { PublicUser } from '@/api/moderation';

/** Returns a function that also names a user who has no display name or no account any more. */
export function useUserName(): (user: PublicUser | null) => string {
  const { t } = useTranslation('moderation');
  return (user) => user?.displayName ?? t('unnamedUser');
}
