import { useTranslation } from 'react-i18next';

import { FlagSheet } from '@/components/moderation/FlagSheet';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { useUserName } from '@/hooks';
import type { PostActions } from '@/hooks/posts/usePostActions';

/** Mount it once per screen, outside the list, whose cells are recycled. */
export function PostSheets({ actions: { openSheet, closeSheet } }: { actions: PostActions }) {
  const { t } = useTranslation('posts');
  const getUserName = useUserName();
  if (!openSheet) return null;

  const { id, author, text, photoKey } = openSheet.post;
  if (openSheet.name === 'flag') {
    return <FlagSheet isVisible itemType="post" itemId={id} onClose={closeSheet} />;
  }
  const title = t('byAuthor', { name: getUserName(author) });
  return (
    <ShareSheet
      isVisible
      item={{ type: 'post', id, title, description: text, photoKey }}
      onClose={closeSheet}
    />
  );
}
