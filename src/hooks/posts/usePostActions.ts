import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/posts';
import { type MenuAction, useActionMenu, useConfirm, useUserName } from '@/hooks';
import { useConfirmedBlock } from '@/hooks/moderation/useBlocks';

import { useDeletePostMutation } from './postQueries';

export interface PostActions {
  /** What `PostSheets` shows. */
  openSheet: { name: 'share' | 'flag'; post: Post } | null;
  closeSheet: () => void;
  sharePost: (post: Post) => void;
  openMenu: (post: Post) => void;
}

/** `onPostGone` runs after the user deletes the post or blocks its author. */
export function usePostActions(onPostGone?: () => void): PostActions {
  const { t } = useTranslation(['posts', 'moderation', 'common']);
  const showActionMenu = useActionMenu();
  const confirm = useConfirm();
  const getUserName = useUserName();
  const confirmBlock = useConfirmedBlock(onPostGone);
  const deletion = useDeletePostMutation();
  const [openSheet, setOpenSheet] = useState<PostActions['openSheet']>(null);

  async function confirmDeletion(post: Post) {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(post.id, { onSuccess: onPostGone });
  }

  function listMenuActions(post: Post): MenuAction[] {
    if (post.isOwn) {
      const onPress = () => void confirmDeletion(post);
      return [{ label: t('delete'), icon: 'delete-outline', isDestructive: true, onPress }];
    }
    return [
      {
        label: t('flag'),
        icon: 'flag-outline',
        onPress: () => setOpenSheet({ name: 'flag', post }),
      },
      {
        label: t('moderation:blocks.blockUser', { name: getUserName(post.author) }),
        icon: 'account-cancel-outline',
        isDestructive: true,
        onPress: () => void confirmBlock(post.author),
      },
    ];
  }

  return {
    openSheet,
    closeSheet: () => setOpenSheet(null),
    sharePost: (post) => setOpenSheet({ name: 'share', post }),
    openMenu: (post) => showActionMenu({ actions: listMenuActions(post) }),
  };
}
