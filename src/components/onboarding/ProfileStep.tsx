import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ControlledField } from '@/components/base';
import { useErrorMessage } from '@/hooks';
import { useDisplayNameMutation } from '@/hooks/account/useProfileMutations';
import { useAddFriendMutation } from '@/hooks/friends/useFriends';
import {
  createDisplayNameSchema,
  createInviteCodeSchema,
  DISPLAY_NAME_LENGTH,
} from '@/session/accountSchemas';

export function ProfileStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['onboarding', 'common', 'friends']);
  const getErrorMessage = useErrorMessage();
  const saveName = useDisplayNameMutation();
  const addFriend = useAddFriendMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(
      z.object({
        displayName: createDisplayNameSchema(t('profile.invalidName', DISPLAY_NAME_LENGTH)),
        inviteCode: createInviteCodeSchema(t('friends:invalidCode'), { isOptional: true }),
      }),
    ),
    defaultValues: { displayName: '', inviteCode: '' },
  });

  const submitProfile = handleSubmit(({ displayName, inviteCode }) => {
    const submitInviteCode = () =>
      addFriend.mutate(inviteCode, {
        onSuccess: onDone,
        onError: (error) => setError('inviteCode', { message: getErrorMessage(error) }),
      });
    saveName.mutate(displayName, {
      onSuccess: inviteCode ? submitInviteCode : onDone,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    });
  });

  return (
    <>
      <ControlledField
        control={control}
        name="displayName"
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        maxCharacters={DISPLAY_NAME_LENGTH.max}
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('inviteCode')}
      />
      <ControlledField
        control={control}
        name="inviteCode"
        label={t('profile.inviteLabel')}
        hint={t('profile.inviteHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitProfile()}
      />
      <Button
        label={t('common:continue')}
        isLoading={saveName.isPending || addFriend.isPending}
        onPress={submitProfile}
      />
    </>
  );
}
