import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SectionHeader,
  Sheet,
  SkeletonList,
} from '@/components/base';
import { AddFriendForm } from '@/components/friends/AddFriendForm';
import { BoostCard } from '@/components/friends/BoostCard';
import { FriendRow } from '@/components/friends/FriendRow';
import { InviteCard } from '@/components/friends/InviteCard';
import { useBoostQuery, useFriendsQuery } from '@/hooks/friends/useFriends';
import type { RootScreenProps } from '@/navigation/types';

export function FriendsScreen({ navigation, route }: RootScreenProps<'Friends'>) {
  const { t } = useTranslation('friends');
  const friendsQuery = useFriendsQuery();
  const { data: boost, isLoading: isBoostLoading, refetch: refetchBoost } = useBoostQuery();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const linkedCode = route.params?.inviteCode;

  function closeSheet() {
    setIsEnteringCode(false);
    navigation.setParams({ inviteCode: undefined });
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      hasPadding={false}
      footer={
        <Button label={t('add.open')} icon="account-plus" onPress={() => setIsEnteringCode(true)} />
      }
    >
      <PagedList
        query={friendsQuery}
        isGrouped
        refetchHeader={refetchBoost}
        keyExtractor={(friend) => friend.user.id}
        renderItem={({ item }) => <FriendRow friend={item} />}
        header={
          <>
            <InviteCard />
            {isBoostLoading && <SkeletonList rowCount={1} rowHeight={168} />}
            {boost && <BoostCard boost={boost} />}
            {boost && boost.friendCount > 0 && (
              <SectionHeader
                variant="subtitle"
                title={t('slots')}
                detail={t('friendCount', { count: boost.friendCount })}
              />
            )}
          </>
        }
        skeleton={<SkeletonList rowCount={3} rowHeight={60} />}
        empty={
          <EmptyState
            isCompact
            illustration="friends"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      <Sheet
        isVisible={isEnteringCode || linkedCode !== undefined}
        title={t('add.title')}
        onClose={closeSheet}
      >
        <AddFriendForm initialCode={linkedCode} onAdded={closeSheet} />
      </Sheet>
    </Screen>
  );
}
