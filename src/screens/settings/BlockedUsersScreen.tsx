import { useTranslation } from 'react-i18next';

import type { PublicUser } from '@/api/moderation';
import { Avatar } from '@/components/art';
import { Button, EmptyState, ListRow, PagedList, Screen } from '@/components/base';
import { useUserName } from '@/hooks';
import { useBlockedUsersQuery, useBlockMutation } from '@/hooks/moderation/useBlocks';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  const blockedUsersQuery = useBlockedUsersQuery();
  return (
    <Screen title={t('blocks.title')} isScrollable={false} hasPadding={false}>
      <PagedList
        query={blockedUsersQuery}
        isGrouped
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        empty={
          <EmptyState
            illustration="moderation"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation('moderation');
  const name = useUserName()(user);
  const unblock = useBlockMutation('unblock');
  return (
    <ListRow
      leading={<Avatar userId={user.id} />}
      title={name}
      trailing={
        <Button
          label={t('blocks.unblock')}
          accessibilityLabel={t('blocks.unblockUser', { name })}
          variant="secondary"
          size="small"
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(user)}
        />
      }
    />
  );
}
