import { useTranslation } from 'react-i18next';

import type { Candidate } from '@/api/votes';

/** Names the tree's guardian or else its finder. An imported tree may have neither. */
export function useCandidateCaption({ guardian, creator }: Candidate): string | undefined {
  const { t } = useTranslation('votes');
  if (guardian?.displayName) return t('guardedBy', { name: guardian.displayName });
  return creator?.displayName ? t('foundBy', { name: creator.displayName }) : undefined;
}
