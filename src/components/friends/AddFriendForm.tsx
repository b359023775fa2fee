import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ControlledField } from '@/components/base';
import { useErrorMessage, useFeedback, useUserName } from '@/hooks';
import { useAddFriendMutation } from '@/hooks/friends/useFriends';
import { createInviteCodeSchema } from '@/session/accountSchemas';

interface AddFriendFormProps {
  /** The code of an invite link. The user still confirms it. */
  initialCode?: string;
  onAdded: () => void;
}

export function AddFriendForm({ initialCode = '', onAdded }: AddFriendFormProps) {
  const { t } = useTranslation('friends');
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const getUserName = useUserName();
  const addFriend = useAddFriendMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ inviteCode: createInviteCodeSchema(t('invalidCode')) })),
    values: { inviteCode: initialCode },
  });

  const submitCode = handleSubmit(({ inviteCode }) =>
    addFriend.mutate(inviteCode, {
      onSuccess: (friend) => {
        showSuccess(t('add.done', { name: getUserName(friend.user) }));
        onAdded();
      },
      onError: (error) => setError('inviteCode', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <ControlledField
        control={control}
        name="inviteCode"
        label={t('add.label')}
        hint={t('add.hint')}
        autoFocus={initialCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitCode()}
      />
      <Button label={t('add.submit')} isLoading={addFriend.isPending} onPress={submitCode} />
    </>
  );
}
