import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Friend } from '@/api/friends';
import { Avatar } from '@/components/art';
import { IconButton, ListRow, Tag } from '@/components/base';
import { useConfirm, useFeedback, useUserName } from '@/hooks';
import { useRemoveFriendMutation } from '@/hooks/friends/useFriends';
import { createStyles } from '@/styles';

export function FriendRow({ friend }: { friend: Friend }) {
  const { t } = useTranslation(['friends', 'common', 'progress']);
  const styles = useStyles();
  const confirm = useConfirm();
  const { showError } = useFeedback();
  const removeFriend = useRemoveFriendMutation();
  const name = useUserName()(friend.user);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeFriend.mutateAsync(friend.user.id).catch(showError);
  }

  return (
    <ListRow
      leading={<Avatar userId={friend.user.id} />}
      title={name}
      subtitle={t(`progress:ranks.${friend.rank}`)}
      trailing={
        <View style={styles.trailing}>
          <Tag
            icon="lightning-bolt"
            tone={friend.slotBoostPct > 0 ? 'report' : 'neutral'}
            label={t('boost.value', { percentage: friend.slotBoostPct })}
            style={styles.slot}
          />
          <IconButton
            icon="account-minus-outline"
            variant="plain"
            accessibilityLabel={t('remove.label', { name })}
            isDisabled={removeFriend.isPending}
            onPress={confirmRemoval}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.ms },
  slot: { alignSelf: 'center' },
}));
